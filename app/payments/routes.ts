import type { TaxKind } from '@/domain/tax/kinds';
import type { ScreenRegistry } from '../navigation/screenRegistry';
import { ChecklistScreen } from './ChecklistScreen';
import { PayScreen } from './PayScreen';
import { RecipientAccountScreen } from './RecipientAccountScreen';
import { RecipientAccountsScreen } from './RecipientAccountsScreen';
import { SettlementScreen } from './SettlementScreen';

export type PaymentRoutes = {
  Checklist: undefined;
  Pay: { obligationId: string };
  /** The payments that settle an obligation, with the manual corrections. */
  Settlement: { obligationId: string };
  RecipientAccounts: undefined;
  RecipientAccount: { kind: TaxKind };
};

export const paymentScreens: ScreenRegistry<PaymentRoutes> = {
  Checklist: { component: ChecklistScreen },
  Pay: { component: PayScreen, isSheet: true },
  Settlement: { component: SettlementScreen },
  RecipientAccounts: { component: RecipientAccountsScreen },
  RecipientAccount: { component: RecipientAccountScreen },
};
