import { createNbuClient, NBU_RATES_URL } from '@/api/nbu/createNbuClient';
import { createFxProvider } from '@/services/rates/createFxProvider';
import type { RateDependencies } from '@/services/rates/dependencies';
import type { DevContext } from '../devContext';
import { handleNbuRequest } from './nbuServer';

export function createRateStandIns({ core, network }: DevContext) {
  network.addServer(new URL(NBU_RATES_URL).hostname, handleNbuRequest);
  // An empty table keeps results the same whether or not `npm run rates:update` has been run.
  const fxProvider = createFxProvider(core.database, createNbuClient(network.fetch), () => ({}));
  const dependencies: RateDependencies = { fxProvider };
  return { dependencies };
}
