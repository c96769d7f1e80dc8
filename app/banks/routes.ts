import type { BankProvider } from '@/domain/banks/types';
import type { ScreenRegistry } from '../navigation/screenRegistry';
import { BankAccountsScreen } from './BankAccountsScreen';
import { BanksScreen } from './BanksScreen';
import { ConnectBankScreen } from './ConnectBankScreen';

export type BankRoutes = {
  Banks: undefined;
  /** With `connectionId`, replaces that connection's credential. */
  ConnectBank: { provider: BankProvider; connectionId?: string };
  BankAccounts: { connectionId: string };
};

export const bankScreens: ScreenRegistry<BankRoutes> = {
  Banks: { component: BanksScreen },
  ConnectBank: { component: ConnectBankScreen },
  BankAccounts: { component: BankAccountsScreen },
};
