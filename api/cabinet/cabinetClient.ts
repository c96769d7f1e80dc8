import type { CabinetClient } from '@/services/cabinet/cabinetClient';
import type { DeviceDependencies } from '@/services/device';
import type { Fetch } from '../http';
import { createCabinetConnection } from './connection';

/** Both halves load on first use, which keeps the signature code and the XML parser out of start-up. */
export function createCabinetClient(fetch: Fetch, device: DeviceDependencies): CabinetClient {
  const connection = createCabinetConnection(fetch);
  const loadReadApi = () => (require('./readApi') as typeof import('./readApi')).createReadApi(connection);
  const loadExchangeApi = () =>
    (require('./exchangeApi') as typeof import('./exchangeApi')).createExchangeApi(connection, device);

  return {
    fetchPayerCard: (...args) => loadReadApi().fetchPayerCard(...args),
    fetchTaxAccounts: (...args) => loadReadApi().fetchTaxAccounts(...args),
    findReceipts: (...args) => loadReadApi().findReceipts(...args),
    fetchFiledDocuments: (...args) => loadReadApi().fetchFiledDocuments(...args),
    fetchFiledXml: (...args) => loadReadApi().fetchFiledXml(...args),
    submitReport: (...args) => loadExchangeApi().submitReport(...args),
    fetchReceipts: (...args) => loadExchangeApi().fetchReceipts(...args),
  };
}
