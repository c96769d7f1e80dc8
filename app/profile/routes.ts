import type { ScreenRegistry } from '../navigation/screenRegistry';
import { NewProfileScreen } from './NewProfileScreen';
import { ProfileDetailsScreen } from './ProfileDetailsScreen';
import { TaxRegimeScreen } from './TaxRegimeScreen';
import { TaxRegimesScreen } from './TaxRegimesScreen';

export type ProfileRoutes = {
  NewProfile: undefined;
  ProfileDetails: undefined;
  TaxRegimes: undefined;
  TaxRegime: { startDate?: string };
};

export const profileScreens: ScreenRegistry<ProfileRoutes> = {
  NewProfile: { component: NewProfileScreen },
  ProfileDetails: { component: ProfileDetailsScreen },
  TaxRegimes: { component: TaxRegimesScreen },
  TaxRegime: { component: TaxRegimeScreen },
};
