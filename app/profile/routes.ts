import type { ScreenRegistry } from '../navigation/screenRegistry';

export type ProfileRoutes = { ProfileDetails: undefined; TaxRegimes: undefined };

export const profileScreens: ScreenRegistry<ProfileRoutes> = {};
