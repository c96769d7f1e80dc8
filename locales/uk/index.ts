import { account } from './account';
import { banks } from './banks';
import { cabinet } from './cabinet';
import { common } from './common';
import { home } from './home';
import { imports } from './imports';
import { insights } from './insights';
import { onboarding } from './onboarding';
import { payments } from './payments';
import { profile } from './profile';
import { register } from './register';
import { reminders } from './reminders';
import { reports } from './reports';
import { settings } from './settings';
import { tax } from './tax';
import { transactions } from './transactions';

export const uk = {
  account,
  banks,
  cabinet,
  common,
  home,
  imports,
  insights,
  onboarding,
  payments,
  profile,
  register,
  reminders,
  reports,
  settings,
  tax,
  transactions,
};
