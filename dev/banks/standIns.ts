import type { BankDependencies } from '@/services/banks/dependencies';
import type { DevContext } from '../devContext';

export function createBankStandIns(_context: DevContext) {
  const dependencies: BankDependencies = {};
  return { dependencies };
}
