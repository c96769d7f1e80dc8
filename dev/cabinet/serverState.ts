import type { DevStorage } from '../storage';

export const CABINET_FAULTS = {
  none: 'None',
  rejectFiling: 'Reject a return in receipt 2',
  databaseError: 'Refuse a return with ERROR_DB',
  schemaError: 'Refuse a return with ERROR_XSD',
  dropAfterStoring: 'Drop the connection after storing a return',
  dropBeforeStoring: 'Drop the connection before storing a return',
  unavailable: 'Answer everything with an HTML 503',
  revokedKey: 'Treat the key as revoked',
  rotatedCertificate: 'Rotate the certificate',
  staleCertificate: 'Rotate the certificate, but publish the old one',
  expiredCertificate: 'Publish an expired certificate',
};

export const BALANCE_SCENARIOS = {
  settled: 'No debt, ЄСВ shown as overpaid',
  debt: 'Debt, penalty and another tax',
  empty: 'No accounts yet',
};

export const AUTHORITY_FAULTS = {
  none: 'None',
  unreachable: 'Unreachable',
  gostOnly: 'Refuse Kupyna time stamps',
};

export type CabinetFault = keyof typeof CABINET_FAULTS;
export type BalanceScenario = keyof typeof BALANCE_SCENARIOS;

interface ServerSettings {
  fault: CabinetFault;
  authorityFault: keyof typeof AUTHORITY_FAULTS;
  balanceScenario: BalanceScenario;
  hasOtherGroup: boolean;
  /** How many polls of a new filing return receipt 1 alone. */
  pendingPollCount: number;
}

export interface StoredFiling {
  id: string;
  taxId: string;
  fileName: string;
  formCode: string;
  periodYear: number;
  periodMonth: number;
  sequenceNumber: number;
  /** Epoch milliseconds. */
  receivedTime: number;
  isAccepted: boolean;
  rejectionReason?: string;
  /** Receipt 2 exists once this is negative. */
  remainingPollCount: number;
  files: { fileName: string; xml: string }[];
}

const SETTINGS_KEY = 'cabinet.settings';
const FILINGS_KEY = 'cabinet.filings';
const DEFAULT_SETTINGS: ServerSettings = {
  fault: 'none',
  authorityFault: 'none',
  balanceScenario: 'settled',
  hasOtherGroup: false,
  pendingPollCount: 1,
};

/** The state and the switches of the fake cabinet and the fake issuer. */
export function createServerState(storage: DevStorage) {
  const getSettings = () => storage.readValue(SETTINGS_KEY, DEFAULT_SETTINGS);
  const updateSettings = (changes: Partial<ServerSettings>) =>
    storage.writeValue(SETTINGS_KEY, { ...getSettings(), ...changes });
  const listFilings = () => storage.readValue<StoredFiling[]>(FILINGS_KEY, []);

  return {
    getSettings,
    updateSettings,
    setFault: (fault: CabinetFault) => updateSettings({ fault }),
    setPendingPollCount: (pendingPollCount: number) => updateSettings({ pendingPollCount }),
    listFilings,
    addFiling: (filing: StoredFiling) => storage.writeValue(FILINGS_KEY, [...listFilings(), filing]),
    /** Counts one poll of each matching filing, and returns those filings. */
    pollFilings(isMatch: (filing: StoredFiling) => boolean): StoredFiling[] {
      const filings = listFilings().map((filing) =>
        isMatch(filing) ? { ...filing, remainingPollCount: filing.remainingPollCount - 1 } : filing,
      );
      storage.writeValue(FILINGS_KEY, filings);
      return filings.filter(isMatch);
    },
  };
}

export type ServerState = ReturnType<typeof createServerState>;
