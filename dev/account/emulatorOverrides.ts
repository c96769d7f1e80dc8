import type { AccountDependencies } from '@/services/account/dependencies';
import type { DevContext } from '../devContext';

export function createEmulatorOverrides(_context: DevContext): Partial<AccountDependencies> {
  return {};
}
