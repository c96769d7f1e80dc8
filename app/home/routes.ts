import type { ScreenRegistry } from '../navigation/screenRegistry';
import { HowCalculatedScreen } from './HowCalculatedScreen';

export type HomeRoutes = { HowCalculated: { obligationId: string } };

export const homeScreens: ScreenRegistry<HomeRoutes> = {
  HowCalculated: { component: HowCalculatedScreen, isSheet: true },
};
