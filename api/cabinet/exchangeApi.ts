import { z } from 'zod';
import { concatBytes, decodeBase64, encodeBase64, encodeUtf8 } from '@/domain/bytes';
import { parseReceipt, reconcileOutcome, type ParsedReceipt } from '@/domain/cabinet/receipts';
import { encodeTransportHeader, openTransportContainer, sealSignedData } from '@/domain/cabinet/transport';
import type { FilingReceipt } from '@/domain/cabinet/types';
import { AppError, hasErrorCode } from '@/domain/errors';
import { isValidAt, parseCertificateFile } from '@/domain/signature/certificate';
import type { EnvelopeCipher } from '@/domain/signature/envelope';
import type { Certificate } from '@/domain/signature/types';
import { foldText } from '@/domain/text';
import type { ErrorCode } from '@/locales/types';
import type { ReportFile, SubmissionResult } from '@/services/cabinet/cabinetClient';
import type { DeviceDependencies } from '@/services/device';
import type { Signer } from '@/services/signature/signer';
import { readJsonBody, type CabinetConnection } from './connection';

const BASE_PATH = '/cabinet/public/api/exchange';
const CERTIFICATE_PATH = '/ws/api/crypto/public_sign/data/EK_C_NEW.cer';
const TAX_SERVICE_ORGANIZATION_ID = 'NTRUA-43005393';
/** Tells the cabinet's certificate from those of the tax service's other channels. */
const CABINET_SUBJECT_MARKER = 'отримано ек';
const PROGRAM_NAME = 'Lichba';
const REPORT_TIMEOUT_MS = 120_000;

const REFUSAL_CODES: Record<string, ErrorCode | undefined> = {
  ERROR_DECRYPT: 'cabinet.errors.reportNotDecrypted',
  ERROR_SERTIF: 'cabinet.errors.signatureRefused',
  ERROR_SERTIF_ORG: 'cabinet.errors.signerRefused',
  ERROR_STRUCT_REPORT: 'cabinet.errors.reportMalformed',
  ERROR_XSD: 'cabinet.errors.reportMalformed',
  ERROR_LINKED_DOCS: 'cabinet.errors.reportMalformed',
  ERROR_DB: 'cabinet.errors.reportNotStored',
  ERROR: 'cabinet.errors.reportNotStored',
};
const RECEIVED_STATUSES = ['OK', 'NOT_KVT'];
const FINAL_OUTCOMES: Record<number, FilingReceipt['outcome'] | undefined> = { 1: 'accepted', [-1]: 'rejected' };

const receiptEntrySchema = z.object({
  finalKvt: z.number().nullish(),
  status: z.number().nullish(),
  kvtBase64: z.string().nullish(),
});
const resultSchema = z.object({
  id: z.string().nullish(),
  status: z.string().regex(/^[A-Z_]+$/),
  message: z.string().nullish(),
  kvt1Base64: z.string().nullish(),
  kvtList: z.array(receiptEntrySchema).nullish(),
});
/** A reply may hold one result for each file. The first is the main form's, whose receipts decide the package. */
const replySchema = z.union([resultSchema, z.tuple([resultSchema], resultSchema).transform(([result]) => result)]);

/** The two ends of an encrypted exchange. */
interface Channel {
  cipher: EnvelopeCipher;
  cabinetCertificate: Certificate;
}

/** Only the key agreement finds that the certificate's point is not on its curve. */
function sealForCabinet(signedData: Uint8Array, { cipher, cabinetCertificate }: Channel): Uint8Array {
  try {
    return sealSignedData(signedData, cipher, cabinetCertificate);
  } catch (cause) {
    const message = `sealForCabinet: cannot encrypt to the key of ${CERTIFICATE_PATH}`;
    throw new AppError('cabinet.errors.cabinetCertificateInvalid', message, { cause });
  }
}

export function createExchangeApi(
  { requestBytes, getAuthorizedHeaders }: CabinetConnection,
  { clock, appVersion, logError }: DeviceDependencies,
) {
  /** Downloads the cabinet's certificate every time, so that its rotation needs no app update. */
  async function openChannel({ envelopeCipher }: Signer): Promise<Channel> {
    if (!envelopeCipher) {
      throw new AppError('cabinet.errors.signingOnlyKey', 'openChannel: signer has no key agreement certificate');
    }
    const cabinetCertificate = parseCertificateFile(await requestBytes(CERTIFICATE_PATH)).find(
      (certificate) =>
        certificate.organizationId === TAX_SERVICE_ORGANIZATION_ID &&
        foldText(certificate.ownerName).includes(CABINET_SUBJECT_MARKER) &&
        certificate.canAgreeKeys &&
        isValidAt(certificate, clock.getNow()),
    );
    if (!cabinetCertificate) {
      throw new AppError(
        'cabinet.errors.cabinetCertificateInvalid',
        `openChannel: ${CERTIFICATE_PATH} has the wrong subject, key usage or validity`,
      );
    }
    return { cipher: envelopeCipher, cabinetCertificate };
  }

  /** A receipt that does not open must not hide the status that came with it. */
  function decryptReceipt(base64: string, { cipher, cabinetCertificate }: Channel): ParsedReceipt | undefined {
    try {
      return parseReceipt(openTransportContainer(decodeBase64(base64), cipher, cabinetCertificate));
    } catch (error) {
      logError(error);
      return undefined;
    }
  }

  function readReceipts({ kvtList, kvt1Base64 }: z.infer<typeof resultSchema>, channel: Channel): FilingReceipt[] {
    const entries = kvt1Base64 && !kvtList?.length ? [{ kvtBase64: kvt1Base64 }] : (kvtList ?? []);
    return entries.map(({ finalKvt, status, kvtBase64 }: z.infer<typeof receiptEntrySchema>) => {
      const parsedReceipt = kvtBase64 ? decryptReceipt(kvtBase64, channel) : undefined;
      const isFinal = finalKvt === 1;
      const outcome = reconcileOutcome(isFinal ? FINAL_OUTCOMES[status ?? 0] : undefined, parsedReceipt);
      return { number: isFinal ? 2 : 1, text: '', ...parsedReceipt?.receipt, outcome };
    });
  }

  async function encodeReport(signer: Signer, files: ReportFile[], channel: Channel): Promise<string> {
    const entries = [];
    for (const { fileName, bytes } of files) {
      await clock.sleep(0);
      const header = {
        FILENAME: fileName,
        EDRPOU: signer.ownerTaxId,
        PRG_TYPE: PROGRAM_NAME,
        PRG_VER: appVersion,
        STTYPE: '1',
      };
      const blocks = sealForCabinet(await signer.signWithTimestamp(bytes), channel);
      entries.push({
        fname: fileName,
        contentBase64: encodeBase64(concatBytes(encodeTransportHeader(header), blocks)),
      });
    }
    return JSON.stringify(entries);
  }

  async function submitReport(signer: Signer, files: ReportFile[]): Promise<SubmissionResult> {
    const channel = await openChannel(signer);
    const body = await encodeReport(signer, files, channel);
    const headers = getAuthorizedHeaders(signer);
    try {
      const reply = await requestBytes(`${BASE_PATH}/report`, {
        method: 'POST',
        headers,
        body,
        timeoutMs: REPORT_TIMEOUT_MS,
      });
      const result = readJsonBody(reply, replySchema);
      const errorCode = REFUSAL_CODES[result.status];
      if (errorCode) return { outcome: 'refused', errorCode, message: result.message ?? '' };
      if (!result.id || !RECEIVED_STATUSES.includes(result.status)) return { outcome: 'unknown' };
      return { outcome: 'received', submissionId: result.id, receipts: readReceipts(result, channel) };
    } catch (error) {
      const isRefusal =
        error instanceof AppError &&
        hasErrorCode(error, 'cabinet.errors.accessDenied', 'cabinet.errors.requestRefused');
      // A dropped connection, a gateway's 5xx or an unreadable reply can all follow a stored filing.
      return isRefusal ? { outcome: 'refused', errorCode: error.code, message: '' } : { outcome: 'unknown' };
    }
  }

  async function fetchReceipts(signer: Signer, submissionId: string): Promise<FilingReceipt[]> {
    const channel = await openChannel(signer);
    const signedId = signer.signContent(encodeUtf8(submissionId));
    // Bytes, because `fetch` would give a string a Content-Type, which the known clients do not send.
    const body = encodeUtf8(encodeBase64(sealForCabinet(signedId, channel)));
    const result = readJsonBody(await requestBytes(`${BASE_PATH}/kvt_by_id`, { method: 'POST', body }), replySchema);
    if (result.status in REFUSAL_CODES) {
      throw new AppError(
        'cabinet.errors.unavailable',
        `fetchReceipts: the cabinet replied with status=${result.status}`,
      );
    }
    return readReceipts(result, channel);
  }

  return { submitReport, fetchReceipts };
}
