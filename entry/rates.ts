import type { Fetch } from '@/api/http';
import type { RateDependencies } from '@/services/rates/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createRateDependencies(_core: CoreDependencies, _fetch: Fetch): RateDependencies {
  return {};
}
