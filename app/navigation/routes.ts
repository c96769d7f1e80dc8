import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, type AccountRoutes } from '../account/routes';
import { bankScreens, type BankRoutes } from '../banks/routes';
import { cabinetScreens, type CabinetRoutes } from '../cabinet/routes';
import { homeScreens, type HomeRoutes } from '../home/routes';
import { importScreens, type ImportRoutes } from '../imports/routes';
import { insightScreens, type InsightRoutes } from '../insights/routes';
import { paymentScreens, type PaymentRoutes } from '../payments/routes';
import { profileScreens, type ProfileRoutes } from '../profile/routes';
import { registerScreens, type RegisterRoutes } from '../register/routes';
import { reportScreens, type ReportRoutes } from '../reports/routes';
import { settingsScreens, type SettingsRoutes } from '../settings/routes';
import { transactionScreens, type TransactionRoutes } from '../transactions/routes';
import type { ScreenRegistry } from './screenRegistry';

export type TabRoutes = {
  Home: undefined;
  Transactions: undefined;
  Reports: undefined;
  Register: undefined;
  Settings: undefined;
};

type PushedRoutes = AccountRoutes &
  BankRoutes &
  CabinetRoutes &
  HomeRoutes &
  ImportRoutes &
  InsightRoutes &
  PaymentRoutes &
  ProfileRoutes &
  RegisterRoutes &
  ReportRoutes &
  SettingsRoutes &
  TransactionRoutes;

export type RootRoutes = PushedRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

/** One stack lies over the tabs, so any tab can open any screen and the tab bar is hidden meanwhile. */
export const pushedScreens: ScreenRegistry<PushedRoutes> = {
  ...accountScreens,
  ...bankScreens,
  ...cabinetScreens,
  ...homeScreens,
  ...importScreens,
  ...insightScreens,
  ...paymentScreens,
  ...profileScreens,
  ...registerScreens,
  ...reportScreens,
  ...settingsScreens,
  ...transactionScreens,
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this merge types useNavigation.
    interface RootParamList extends RootRoutes {}
  }
}
