import type { DevStorage } from '../storage';

const DEFAULT_SWITCHES = {
  outage: 'none' as 'none' | 'unreachable' | 'status503',
  /** Applies to `/doc` and `/pck`. */
  connectionDrop: 'none' as 'none' | 'beforeRegistering' | 'afterRegistering',
  sendsErrorsAsTickets: false,
  quotesNumbers: false,
  requiresTimestamp: false,
  enforcesOfflineLimits: false,
  /** Accepts an offline session that skips one local number. */
  acceptsNumberGap: false,
  /** Undoes the end of an offline session when asked for the state with its ID and seed. */
  rollsBackSessionEnd: true,
  barsOfflineWork: false,
  hasNoRegisters: false,
};

export type FiscalSwitches = typeof DEFAULT_SWITCHES;

export type DocumentKind =
  'sale' | 'refund' | 'deposit' | 'withdrawal' | 'openShift' | 'closeShift' | 'offlineBegin' | 'offlineEnd' | 'zReport';

/** Amounts in minor units by name, such as `sale.sum`, `sale.pay.0` or `refund.vat.А.20`. Zeros are left out. */
export type Counters = Record<string, number>;

export interface DocumentRecord {
  kind: DocumentKind;
  localNumber: number;
  fiscalNo: string;
  time: number;
  isTest: boolean;
  isRevoked: boolean;
  counters: Counters;
  xmlBase64: string;
}

interface ServerSession {
  id: number;
  seed: number;
  nextIndex: number;
  /** Null until the begin document arrives. */
  startTime: number | null;
  /** Of the last document's XML and of its signed bytes; either is accepted. */
  previousHashes: string[];
}

export interface ServerRegister {
  fiscalNumber: string;
  nextLocalNumber: number;
  lastDocumentTime: number;
  shift: {
    openingFiscalNo: string;
    openTime: number;
    isTest: boolean;
    zNumber: string | null;
    counters: Counters;
  } | null;
  session: ServerSession;
  /** The previous session, while its end is the register's last document. */
  endedSession: ServerSession | null;
  offlineMsByMonth: Record<string, number>;
}

/** The fake server's persistent state. Reads return copies, so a rejected request changes nothing. */
export function createServerState(storage: DevStorage) {
  const getDocumentKey = (fiscalNumber: string, localNumber: number) => `fiscal.${fiscalNumber}.${localNumber}`;
  const getSwitches = () => ({ ...DEFAULT_SWITCHES, ...storage.readValue('fiscal.switches', {}) });

  return {
    getSwitches,
    setSwitches: (changes: Partial<FiscalSwitches>) =>
      storage.writeValue('fiscal.switches', { ...getSwitches(), ...changes }),
    readRegister: (fiscalNumber: string) =>
      storage.readValue<ServerRegister>(`fiscal.${fiscalNumber}`, {
        fiscalNumber,
        nextLocalNumber: 1,
        lastDocumentTime: 0,
        shift: null,
        session: { id: 70001, seed: 314159265358979, nextIndex: 1, startTime: null, previousHashes: [] },
        endedSession: null,
        offlineMsByMonth: {},
      }),
    readDocument: (fiscalNumber: string, localNumber: number) =>
      storage.readValue<DocumentRecord | undefined>(getDocumentKey(fiscalNumber, localNumber), undefined),
    saveRegister(register: ServerRegister, records: readonly DocumentRecord[]) {
      storage.writeValue(`fiscal.${register.fiscalNumber}`, register);
      for (const record of records)
        storage.writeValue(getDocumentKey(register.fiscalNumber, record.localNumber), record);
    },
  };
}

export type ServerState = ReturnType<typeof createServerState>;
