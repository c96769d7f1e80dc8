import type { FiledDocument, FilingReceipt, PayerCard, TaxAccount } from '@/domain/cabinet/types';
import type { ErrorCode } from '@/locales/types';
import type { Signer } from '../signature/signer';

export interface ReportFile {
  /** The standard name, with `.xml`. */
  fileName: string;
  /** The encoded XML, which is signed byte for byte. */
  bytes: Uint8Array;
}

export type SubmissionResult =
  /** Delivered, not yet accepted. `receipts` usually holds receipt 1. */
  | { outcome: 'received'; submissionId: string; receipts: FilingReceipt[] }
  /** Not filed. `errorCode` says what to do; `message` is the cabinet's own text and may be empty. */
  | { outcome: 'refused'; errorCode: ErrorCode; message: string }
  /** The request may have arrived. Look for the filing with `findReceipts` before sending it again. */
  | { outcome: 'unknown' };

/** The tax service's electronic cabinet. A failed call throws an `AppError`. */
export interface CabinetClient {
  fetchPayerCard(signer: Signer): Promise<PayerCard>;
  fetchTaxAccounts(signer: Signer, year: number): Promise<TaxAccount[]>;
  /** Signs, encrypts and sends the main form, which comes first, and its annexes. Throws only if nothing was sent. */
  submitReport(signer: Signer, files: ReportFile[]): Promise<SubmissionResult>;
  /** The receipts issued so far, oldest first. */
  fetchReceipts(signer: Signer, submissionId: string): Promise<FilingReceipt[]>;
  /** Searches the inbox for the receipts of the main form `fileName`, sent at `sentAt` with an unknown outcome. */
  findReceipts(signer: Signer, fileName: string, sentAt: Date): Promise<FilingReceipt[]>;
  /** The registered returns whose period ends in `month` (1 to 12) of `year`, whichever program filed them. */
  fetchFiledDocuments(signer: Signer, period: { year: number; month: number }): Promise<FiledDocument[]>;
  /** The filed XML, decoded. */
  fetchFiledXml(signer: Signer, document: FiledDocument): Promise<string>;
}
