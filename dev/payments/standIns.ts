import type { PaymentDependencies } from '@/services/payments/dependencies';
import type { DevContext } from '../devContext';

export function createPaymentStandIns(_context: DevContext) {
  const dependencies: PaymentDependencies = {};
  return { dependencies };
}
