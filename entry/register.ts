import type { Fetch } from '@/api/http';
import type { RegisterDependencies } from '@/services/register/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createRegisterDependencies(_core: CoreDependencies, _fetch: Fetch): RegisterDependencies {
  return {};
}
