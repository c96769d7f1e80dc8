import type { Fetch } from '@/api/http';
import type { BankDependencies } from '@/services/banks/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createBankDependencies(_core: CoreDependencies, _fetch: Fetch): BankDependencies {
  return {};
}
