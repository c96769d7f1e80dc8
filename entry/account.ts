import type { Fetch } from '@/api/http';
import type { AccountDependencies } from '@/services/account/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createAccountDependencies(_core: CoreDependencies, _fetch: Fetch): AccountDependencies {
  return { accountState: { entitlement: { tier: 'free' } } };
}
