import type { ScreenRegistry } from '../navigation/screenRegistry';

export type PaymentRoutes = {
  Pay: { obligationId: string };
  /** The payments that settle an obligation, with the manual corrections. */
  Settlement: { obligationId: string };
  RecipientAccounts: undefined;
};

export const paymentScreens: ScreenRegistry<PaymentRoutes> = {};
