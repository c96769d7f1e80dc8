import type { ScreenRegistry } from '../navigation/screenRegistry';

export type ImportRoutes = {
  ImportFile: undefined;
};

export const importScreens: ScreenRegistry<ImportRoutes> = {};
