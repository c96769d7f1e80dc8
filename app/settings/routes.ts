import type { ScreenRegistry } from '../navigation/screenRegistry';
import { DisclaimerScreen } from './DisclaimerScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RemindersScreen } from './RemindersScreen';

export type SettingsRoutes = { Reminders: undefined; Disclaimer: undefined; Privacy: undefined };

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {
  Reminders: { component: RemindersScreen },
  Disclaimer: { component: DisclaimerScreen },
  Privacy: { component: PrivacyScreen },
};
