import type { ScreenRegistry } from '../navigation/screenRegistry';

export type CabinetRoutes = {
  SignatureKey: undefined;
  CabinetBalance: undefined;
};

export const cabinetScreens: ScreenRegistry<CabinetRoutes> = {};
