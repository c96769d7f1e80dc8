import type { AccountDependencies } from '@/services/account/dependencies';
import type { DevContext } from '../devContext';

export function createAccountStandIns({ core }: DevContext) {
  const dependencies: AccountDependencies = { accountState: { entitlement: { tier: 'free' } } };
  return {
    dependencies,
    /** Grants or ends the paid package without a store, for tests, demos and screenshots. */
    async setPaidAccess(isPaid: boolean): Promise<void> {
      dependencies.accountState.entitlement = { tier: isPaid ? 'paid' : 'free' };
      core.dataChanges.notify();
    },
  };
}
