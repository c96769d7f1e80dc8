import type { ScreenRegistry } from '../navigation/screenRegistry';
import { AccountScreen } from './AccountScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { PaywallScreen } from './PaywallScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AccountRoutes = {
  Account: undefined;
  Paywall: undefined;
  SignIn: undefined;
  SignInCode: { email: string; resendDelaySeconds: number };
  SignUp: { email: string };
  PasswordReset: { email: string };
};

export const accountScreens: ScreenRegistry<AccountRoutes> = {
  Account: { component: AccountScreen },
  Paywall: { component: PaywallScreen },
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
  SignUp: { component: SignUpScreen },
  PasswordReset: { component: PasswordResetScreen },
};
