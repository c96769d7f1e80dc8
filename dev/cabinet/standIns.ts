import type { CabinetDependencies } from '@/services/cabinet/dependencies';
import type { DevContext } from '../devContext';

export function createCabinetStandIns(_context: DevContext) {
  const dependencies: CabinetDependencies = {};
  return { dependencies };
}
