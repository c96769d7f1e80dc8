import type { ScreenRegistry } from '../navigation/screenRegistry';

export type AccountRoutes = {
  Account: undefined;
  Paywall: undefined;
};

export const accountScreens: ScreenRegistry<AccountRoutes> = {};
