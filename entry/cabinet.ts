import type { Fetch } from '@/api/http';
import type { CabinetDependencies } from '@/services/cabinet/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createCabinetDependencies(_core: CoreDependencies, _fetch: Fetch): CabinetDependencies {
  return {};
}
