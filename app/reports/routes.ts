import type { IsoDate } from '@/domain/dates';
import type { ReturnKind } from '@/domain/tax/kinds';
import type { ScreenRegistry } from '../navigation/screenRegistry';
import { EmployeeScreen } from './EmployeeScreen';
import { FilingDetailsScreen } from './FilingDetailsScreen';
import { FilingScreen } from './FilingScreen';
import { PayrollMonthScreen } from './PayrollMonthScreen';
import { PayrollScreen } from './PayrollScreen';

export type ReportRoutes = {
  Filing: { obligationId: string };
  /** `kind` decides which details are required. */
  FilingDetails: { kind: ReturnKind };
  Payroll: undefined;
  PayrollMonth: { monthStart: IsoDate };
  /** Adds an employee, or edits the one named by `employeeId`. */
  Employee: { employeeId?: string };
};

export const reportScreens: ScreenRegistry<ReportRoutes> = {
  Filing: { component: FilingScreen },
  FilingDetails: { component: FilingDetailsScreen },
  Payroll: { component: PayrollScreen },
  PayrollMonth: { component: PayrollMonthScreen },
  Employee: { component: EmployeeScreen },
};
