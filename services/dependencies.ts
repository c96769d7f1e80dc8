import type { Database } from '@/db/database';
import type { AccountDependencies } from './account/dependencies';
import type { BankDependencies } from './banks/dependencies';
import type { CabinetDependencies } from './cabinet/dependencies';
import type { RateDependencies } from './rates/dependencies';
import type { RegisterDependencies } from './register/dependencies';
import type { DataChanges } from './dataChanges';
import type { DeviceDependencies } from './device';
import type { Notifier } from './reminders/notifier';

/** Storage and the phone: everything that needs no outside service. */
export interface CoreDependencies extends DeviceDependencies {
  database: Database;
  dataChanges: DataChanges;
  notifier: Notifier;
}

/** Built by an entry and passed as the first argument of every service function. */
export type AppDependencies = CoreDependencies &
  AccountDependencies &
  BankDependencies &
  CabinetDependencies &
  RateDependencies &
  RegisterDependencies;
