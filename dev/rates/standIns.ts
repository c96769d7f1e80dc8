import type { RateDependencies } from '@/services/rates/dependencies';
import type { DevContext } from '../devContext';

export function createRateStandIns(_context: DevContext) {
  const dependencies: RateDependencies = {};
  return { dependencies };
}
