import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import type { IconName } from '@/components/ui/Icon';
import { useNotificationNavigation } from '@/hooks/reminders/useNotificationNavigation';
import { HomeScreen } from '../home/HomeScreen';
import { RegisterScreen } from '../register/RegisterScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ErrorBoundary } from '../startup/ErrorBoundary';
import { TransactionsScreen } from '../transactions/TransactionsScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Transactions: 'list',
  Reports: 'file-text',
  Register: 'shopping-bag',
  Settings: 'settings',
};

export function TabNavigator() {
  const { t } = useTranslation();
  useNotificationNavigation();

  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} icons={TAB_ICONS} />}
      screenOptions={({ route }) => ({ headerShown: false, freezeOnBlur: true, title: t(`common.tabs.${route.name}`) })}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Transactions" component={TransactionsScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Register" component={RegisterScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
