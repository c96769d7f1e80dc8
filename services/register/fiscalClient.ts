import { AppError, hasErrorCode } from '@/domain/errors';
import type { OfflineCredentials, RegisterDetails, ShiftTotals } from '@/domain/register/types';
import type { Signer } from '../signature/signer';

export const MAX_PACKAGE_DOCUMENT_COUNT = 100;

export interface RegisterState {
  nextLocalNumber: number;
  /** Null when no shift is open. */
  openShift: { openingFiscalNo: string; isTest: boolean; hasZReport: boolean } | null;
  offlineCredentials: OfflineCredentials | null;
  monthOfflineMs: number;
}

export interface ServerShift {
  openedAt: Date;
  zNumber: string | null;
  totals: ShiftTotals;
}

export interface Ticket {
  fiscalNo: string;
  /** Issued with the opening of a shift. */
  offlineCredentials: OfflineCredentials | null;
}

interface PackageResult {
  sentCount: number;
  /** Issued when the package ended the offline session. */
  offlineCredentials: OfflineCredentials | null;
}

/** The tax service's fiscal server. Every failure is an `AppError`; see `isConnectionFailure`. */
export interface FiscalClient {
  /** Needs no signature and times out quickly, so it also serves as the connection check. */
  fetchServerTime(): Promise<Date>;
  fetchRegisters(signer: Signer): Promise<RegisterDetails[]>;
  /** `offlineSession` is the session that the register is returning from; `time` is now on the server's clock. */
  fetchRegisterState(
    signer: Signer,
    registerNumber: string,
    request: { offlineSession: OfflineCredentials | null; time: number },
  ): Promise<RegisterState>;
  fetchOpenShift(signer: Signer, registerNumber: string): Promise<ServerShift>;
  /** Identifies a document that the server has registered. */
  fetchDocumentIds(
    signer: Signer,
    registerNumber: string,
    localNumber: number,
  ): Promise<{ uid: string; fiscalNo: string }>;
  sendDocument(signer: Signer, xml: Uint8Array): Promise<Ticket>;
  /** Sends as many of the leading `documents` as fit in one package, awaiting `onSigned` after each signature. */
  sendPackage(
    signer: Signer,
    documents: readonly Uint8Array[],
    onSigned?: (documentIndex: number) => Promise<void>,
  ): Promise<PackageResult>;
}

/** True when the server gave no verdict, so a document that was being sent may or may not be registered. */
export function isConnectionFailure(error: unknown): boolean {
  return hasErrorCode(error, 'common.errors.offline', 'common.errors.timeout', 'register.errors.serverUnavailable');
}

/** True when the server's local number or shift state is not what the document assumed. */
export function isStateConflict(error: unknown): boolean {
  return hasErrorCode(error, 'register.errors.stateConflict');
}

function hasServerCode(error: unknown, ...serverCodes: number[]): boolean {
  return error instanceof AppError && serverCodes.includes(Number(error.params.serverCode));
}

/** True for the server's `DocumentValidationError`. */
export function isInvalidDocument(error: unknown): boolean {
  return hasServerCode(error, 9);
}

/** True for the server's `CheckLocalNumberInvalid` and `PackageValidationError`. */
export function isInvalidSequence(error: unknown): boolean {
  return hasServerCode(error, 7, 10);
}
