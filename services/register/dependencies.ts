import type { KeyedMutex } from '@/utils/keyedMutex';
import type { FiscalClient } from './fiscalClient';

export interface RegisterDependencies {
  fiscalClient: FiscalClient;
  /** Held by profile id while local numbers are assigned or compared with the server's. */
  numberingMutex: KeyedMutex;
  /** Held by profile id for a whole upload, during which sales continue. Acquire it before `numberingMutex`. */
  uploadMutex: KeyedMutex;
}
