import { createFiscalClient } from '@/api/fiscal/fiscalClient';
import type { Fetch } from '@/api/http';
import type { RegisterDependencies } from '@/services/register/dependencies';
import type { CoreDependencies } from '@/services/dependencies';
import { createKeyedMutex } from '@/utils/keyedMutex';

export function createRegisterDependencies(core: CoreDependencies, fetch: Fetch): RegisterDependencies {
  return {
    fiscalClient: createFiscalClient(fetch, core.random),
    numberingMutex: createKeyedMutex(),
    uploadMutex: createKeyedMutex(),
  };
}
