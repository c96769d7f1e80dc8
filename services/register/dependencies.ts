import type { FiscalClient } from './fiscalClient';

export interface RegisterDependencies {
  fiscalClient: FiscalClient;
}
