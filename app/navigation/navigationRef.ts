import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** Lets tests and screenshot flows open a screen directly. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
