import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For navigation that no screen starts, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
