import type { Fetch } from '@/api/http';
import type { PaymentDependencies } from '@/services/payments/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createPaymentDependencies(_core: CoreDependencies, _fetch: Fetch): PaymentDependencies {
  return {};
}
