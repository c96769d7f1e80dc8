import type { DateRange } from '@/domain/dates';
import type { DerivedExpenseGroup } from '@/domain/insights/expenses';
import type { FigureName } from '@/domain/insights/performance';
import type { Period } from '@/domain/insights/periods';
import type { ScreenRegistry } from '../navigation/screenRegistry';
import { DerivedExpensesScreen } from './DerivedExpensesScreen';
import { FigureCalculationScreen } from './FigureCalculationScreen';
import { LedgerScreen } from './LedgerScreen';
import { LimitForecastScreen } from './LimitForecastScreen';
import { PerformanceScreen } from './PerformanceScreen';

export type InsightRoutes = {
  Performance: undefined;
  FigureCalculation: { name: FigureName; period: Period };
  DerivedExpenses: { group: DerivedExpenseGroup; range: DateRange };
  Ledger: undefined;
  LimitForecast: { year: number };
};

export const insightScreens: ScreenRegistry<InsightRoutes> = {
  Performance: { component: PerformanceScreen },
  FigureCalculation: { component: FigureCalculationScreen, isSheet: true },
  DerivedExpenses: { component: DerivedExpensesScreen },
  Ledger: { component: LedgerScreen },
  LimitForecast: { component: LimitForecastScreen },
};
