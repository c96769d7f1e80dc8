import type { ScreenRegistry } from '../navigation/screenRegistry';

export type RegisterRoutes = {
  ShiftHistory: undefined;
};

export const registerScreens: ScreenRegistry<RegisterRoutes> = {};
