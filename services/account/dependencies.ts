import type { IsoDate } from '@/domain/dates';

export interface AccountDependencies {
  /** The entitlement in force, held in memory so that services can check it synchronously. */
  accountState: { entitlement: { tier: 'free' | 'trial' | 'paid'; until?: IsoDate } };
}
