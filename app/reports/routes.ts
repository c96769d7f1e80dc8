import type { ScreenRegistry } from '../navigation/screenRegistry';

export type ReportRoutes = {
  Filing: { obligationId: string };
};

export const reportScreens: ScreenRegistry<ReportRoutes> = {};
