import type { ScreenRegistry } from '../navigation/screenRegistry';

export type SettingsRoutes = { Reminders: undefined };

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {};
