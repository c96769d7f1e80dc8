import type { Database } from '@/db/database';
import { createDataChanges } from '@/services/dataChanges';
import type { AppDependencies, CoreDependencies } from '@/services/dependencies';
import type { DeviceDependencies } from '@/services/device';
import type { Notifier } from '@/services/reminders/notifier';
import { prepareStorage } from '@/services/prepareStorage';
import { createAccountStandIns } from './account/standIns';
import { createBankStandIns } from './banks/standIns';
import { createCabinetStandIns } from './cabinet/standIns';
import { createRateStandIns } from './rates/standIns';
import { createRegisterStandIns } from './register/standIns';
import type { DevContext } from './devContext';
import type { DevClock } from './device/clock';
import { createFakeNetwork } from './network';
import type { DevStorage } from './storage';

interface EnvironmentOptions {
  database: Database;
  device: DeviceDependencies & { clock: DevClock };
  notifier: Notifier;
  storage: DevStorage;
  /** Replaces stand-ins, such as the in-memory account service with the emulator's. */
  createOverrides?: (context: DevContext) => Partial<AppDependencies>;
}

/** The real services and clients over fake servers. The dev entry, tests and benchmarks all run on it. */
export async function createEnvironment({ database, device, notifier, storage, createOverrides }: EnvironmentOptions) {
  const network = createFakeNetwork(storage);
  const core: CoreDependencies = { ...device, database, notifier, dataChanges: createDataChanges() };
  const context: DevContext = { core, network, storage };
  const account = createAccountStandIns(context);
  const banks = createBankStandIns(context);
  const cabinet = createCabinetStandIns(context);
  const rates = createRateStandIns(context);
  const register = createRegisterStandIns(context);

  const dependencies: AppDependencies = {
    ...core,
    ...account.dependencies,
    ...banks.dependencies,
    ...cabinet.dependencies,
    ...rates.dependencies,
    ...register.dependencies,
    ...createOverrides?.(context),
  };
  await prepareStorage(dependencies);
  return { dependencies, clock: device.clock, network, storage, account, banks, cabinet, rates, register };
}

export type DevEnvironment = Awaited<ReturnType<typeof createEnvironment>>;
