import type { ScreenRegistry } from '../navigation/screenRegistry';
import { CabinetBalanceScreen } from './CabinetBalanceScreen';
import { ImportKeyScreen } from './ImportKeyScreen';
import { SignatureKeyScreen } from './SignatureKeyScreen';

export type CabinetRoutes = {
  SignatureKey: undefined;
  ImportKey: undefined;
  CabinetBalance: undefined;
};

export const cabinetScreens: ScreenRegistry<CabinetRoutes> = {
  SignatureKey: { component: SignatureKeyScreen },
  ImportKey: { component: ImportKeyScreen },
  CabinetBalance: { component: CabinetBalanceScreen },
};
