import type { Fetch } from '@/api/http';
import { createNbuClient } from '@/api/nbu/createNbuClient';
import { loadBundledRateTable } from '@/domain/rates/rateTable';
import type { CoreDependencies } from '@/services/dependencies';
import { createFxProvider } from '@/services/rates/createFxProvider';
import type { RateDependencies } from '@/services/rates/dependencies';

export function createRateDependencies({ database }: CoreDependencies, fetch: Fetch): RateDependencies {
  return { fxProvider: createFxProvider(database, createNbuClient(fetch), loadBundledRateTable) };
}
