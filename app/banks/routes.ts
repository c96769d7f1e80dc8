import type { ScreenRegistry } from '../navigation/screenRegistry';

export type BankRoutes = {
  Banks: undefined;
};

export const bankScreens: ScreenRegistry<BankRoutes> = {};
