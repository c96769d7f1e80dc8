import type { RegisterDependencies } from '@/services/register/dependencies';
import type { DevContext } from '../devContext';

export function createRegisterStandIns(_context: DevContext) {
  const dependencies: RegisterDependencies = {};
  return { dependencies };
}
