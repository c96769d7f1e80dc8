import { openEncryptedDatabase } from '@/platform/database';
import { device } from '@/platform/device';
import { createUncachedFetch } from '@/platform/fetch';
import { deleteTemporaryFiles } from '@/platform/files';
import { notifier } from '@/platform/notifier';
import { createDataChanges } from '@/services/dataChanges';
import type { AppDependencies, CoreDependencies } from '@/services/dependencies';
import { prepareStorage } from '@/services/prepareStorage';
import { createAccountDependencies } from './account';
import { createBankDependencies } from './banks';
import { createCabinetDependencies } from './cabinet';
import { createRateDependencies } from './rates';
import { createRegisterDependencies } from './register';

async function createDependencies(): Promise<AppDependencies> {
  deleteTemporaryFiles();
  const fetch = createUncachedFetch();
  const core: CoreDependencies = {
    ...device,
    notifier,
    database: await openEncryptedDatabase(),
    dataChanges: createDataChanges(),
  };
  const dependencies = {
    ...core,
    ...createAccountDependencies(core, fetch),
    ...createBankDependencies(core, fetch),
    ...createCabinetDependencies(core, fetch),
    ...createRateDependencies(core, fetch),
    ...createRegisterDependencies(core, fetch),
  };
  await prepareStorage(dependencies);
  return dependencies;
}

let dependenciesPromise: Promise<AppDependencies> | undefined;

/** The screens and background work share one instance. A failed attempt is not kept, so it can be retried. */
export function loadProductionDependencies(): Promise<AppDependencies> {
  dependenciesPromise ??= createDependencies().catch((error: unknown) => {
    dependenciesPromise = undefined;
    throw error;
  });
  return dependenciesPromise;
}
