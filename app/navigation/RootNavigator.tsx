import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { colors } from '@/constants/theme';
import { ErrorBoundary } from '../startup/ErrorBoundary';
import { navigationRef } from './navigationRef';
import { pushedScreens } from './routes';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

const NAVIGATION_THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.screen } };

// A contained modal stays inside the app's root view, under the toasts and the lock screen.
const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'containedTransparentModal', animation: 'fade' };

const SHEET_ROUTE_NAMES = Object.entries(pushedScreens).flatMap(([name, { isSheet }]) => (isSheet ? name : []));

/** iOS would put a card behind an open sheet, so a screen that is opened from a sheet is a modal too. */
function getPresentation(routes: readonly { key: string; name: string }[], routeKey: string) {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const earlierRoutes = routeIndex === -1 ? routes : routes.slice(0, routeIndex);
  return earlierRoutes.some(({ name }) => SHEET_ROUTE_NAMES.includes(name)) ? 'containedModal' : 'card';
}

export function RootNavigator() {
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <RootStack.Navigator
        screenOptions={({ route, navigation }) => ({
          headerShown: false,
          presentation: getPresentation(navigation.getState().routes, route.key),
        })}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onBack={navigation.goBack}>{children}</ErrorBoundary>
        )}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(pushedScreens).map(([name, { component, isSheet }]) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={isSheet ? SHEET_OPTIONS : undefined}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
