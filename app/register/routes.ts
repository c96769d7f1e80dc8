import type { CashMovementKind } from '@/domain/register/types';
import type { ScreenRegistry } from '../navigation/screenRegistry';
import { CashMovementScreen } from './CashMovementScreen';
import { ChooseRegisterScreen } from './ChooseRegisterScreen';
import { NewReceiptScreen } from './NewReceiptScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { RefundScreen } from './RefundScreen';
import { RegisterSettingsScreen } from './RegisterSettingsScreen';
import { ShiftHistoryScreen } from './ShiftHistoryScreen';
import { ShiftReceiptsScreen } from './ShiftReceiptsScreen';
import { ShiftReportScreen } from './ShiftReportScreen';

export type RegisterRoutes = {
  ChooseRegister: undefined;
  RegisterSettings: undefined;
  NewReceipt: undefined;
  Receipt: { receiptId: string; isNew?: boolean };
  Refund: { saleId: string };
  CashMovement: { kind: CashMovementKind; shiftId: string };
  ShiftReport: { shiftId: string };
  ShiftReceipts: { shiftId: string };
  ShiftHistory: undefined;
};

export const registerScreens: ScreenRegistry<RegisterRoutes> = {
  ChooseRegister: { component: ChooseRegisterScreen },
  RegisterSettings: { component: RegisterSettingsScreen },
  NewReceipt: { component: NewReceiptScreen },
  Receipt: { component: ReceiptScreen },
  Refund: { component: RefundScreen },
  CashMovement: { component: CashMovementScreen },
  ShiftReport: { component: ShiftReportScreen },
  ShiftReceipts: { component: ShiftReceiptsScreen },
  ShiftHistory: { component: ShiftHistoryScreen },
};
