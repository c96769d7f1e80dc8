import type { ScreenRegistry } from '../navigation/screenRegistry';

export type InsightRoutes = {
  Performance: undefined;
  Ledger: undefined;
  LimitForecast: { year: number };
};

export const insightScreens: ScreenRegistry<InsightRoutes> = {};
