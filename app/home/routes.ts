import type { ScreenRegistry } from '../navigation/screenRegistry';

export type HomeRoutes = { HowCalculated: { obligationId: string } };

export const homeScreens: ScreenRegistry<HomeRoutes> = {};
