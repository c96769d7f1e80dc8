import type { ScreenRegistry } from '../navigation/screenRegistry';
import { ImportFileScreen } from './ImportFileScreen';
import { ImportHistoryScreen } from './ImportHistoryScreen';

export type ImportRoutes = {
  ImportFile: undefined;
  ImportHistory: undefined;
};

export const importScreens: ScreenRegistry<ImportRoutes> = {
  ImportFile: { component: ImportFileScreen },
  ImportHistory: { component: ImportHistoryScreen },
};
