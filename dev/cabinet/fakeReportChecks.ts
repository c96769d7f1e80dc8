import { z } from 'zod';
import { decodeBase64 } from '@/domain/bytes';
import { decodeTransportBlocks } from '@/domain/cabinet/transport';
import { isValidAt, parseCertificate } from '@/domain/signature/certificate';
import type { EnvelopeCipher } from '@/domain/signature/envelope';
import { verifySignedData } from '@/domain/signature/signedData';
import { decodeXml, decodeXmlText } from '@/domain/xml';

/** A refusal, which the exchange API reports with HTTP 200. */
export class Refusal extends Error {
  constructor(
    readonly status: string,
    message: string,
  ) {
    super(message);
  }
}

const FILE_NAME_WIDTHS = {
  C_REG: 2,
  C_RAJ: 2,
  TIN: 10,
  C_DOC: 3,
  C_DOC_SUB: 3,
  C_DOC_VER: 2,
  C_DOC_STAN: 1,
  C_DOC_TYPE: 2,
  C_DOC_CNT: 7,
  PERIOD_TYPE: 1,
  PERIOD_MONTH: 2,
  PERIOD_YEAR: 4,
  C_STI_ORIG: 4,
};

const linkedDocumentsSchema = z.object({ DOC: z.array(z.object({ FILENAME: z.string() })) });
const documentSchema = z.object({
  DECLAR: z.object({ DECLARHEAD: z.record(z.string(), z.unknown()), DECLARBODY: z.unknown().optional() }),
});

/** Runs `check`, and refuses with `status` when it throws or returns nothing. */
function requireResult<Result>(status: string, message: string, check: () => Result | undefined | false): Result {
  try {
    const result = check();
    if (result) return result;
  } catch {
    // The refusal below stands for any parsing or cryptographic failure.
  }
  throw new Refusal(status, message);
}

/** Decrypts a client's container and verifies the signature inside it. */
export function openClientContainer(base64: string, cipher: EnvelopeCipher, now: Date) {
  const { sender, plaintext } = requireResult('ERROR_DECRYPT', 'Не вдалося розшифрувати документ', () => {
    const { CERTCRYPT, UA1_CRYPT } = decodeTransportBlocks(decodeBase64(base64));
    const certificate = CERTCRYPT && parseCertificate(CERTCRYPT);
    return (
      certificate && UA1_CRYPT && { sender: certificate, plaintext: cipher.decryptEnvelope(UA1_CRYPT, [certificate]) }
    );
  });
  const { content, certificate } = requireResult('ERROR_SERTIF', 'Помилка перевірки підпису', () => {
    const { TRANSPORTABLE, UA1_SIGN } = decodeTransportBlocks(plaintext);
    const verified = !TRANSPORTABLE && UA1_SIGN && verifySignedData(UA1_SIGN);
    return verified && isValidAt(verified.certificate, now) && verified;
  });
  return { sender, content, signerTaxId: certificate.taxId };
}

export function checkDocument(fileName: string, content: Uint8Array, signerTaxId: string | undefined) {
  const { DECLARHEAD: header, DECLARBODY: body } = requireResult(
    'ERROR_STRUCT_REPORT',
    'Документ не є звітом у форматі XML',
    () => documentSchema.parse(decodeXml(content, ['DOC'])).DECLAR,
  );
  const nameParts = Object.entries(FILE_NAME_WIDTHS).map(([name, width]) => String(header[name]).padStart(width, '0'));
  if (fileName !== `${nameParts.join('')}.xml`)
    throw new Refusal('ERROR_STRUCT_REPORT', 'Ім’я файлу не відповідає заголовку документа');
  if (header.TIN !== signerTaxId) throw new Refusal('ERROR_SERTIF_ORG', 'Сертифікат не належить платнику');
  if (!body) throw new Refusal('ERROR_XSD', 'Відсутній елемент DECLARBODY');

  return {
    fileName,
    xml: decodeXmlText(content),
    linkedFileNames:
      linkedDocumentsSchema.safeParse(header.LINKED_DOCS).data?.DOC.map(({ FILENAME }) => FILENAME) ?? [],
    identity: {
      taxId: String(header.TIN),
      formCode: nameParts.slice(3, 6).join(''),
      periodYear: Number(header.PERIOD_YEAR),
      periodMonth: Number(header.PERIOD_MONTH),
    },
    sequenceNumber: Number(header.C_DOC_CNT),
  };
}

export type CheckedDocument = ReturnType<typeof checkDocument>;

export function checkLinkedDocuments(documents: CheckedDocument[]): void {
  const fileNames = documents.map(({ fileName }) => fileName);
  const missingName = documents
    .flatMap(({ linkedFileNames }) => linkedFileNames)
    .find((name) => !fileNames.includes(name));
  if (missingName) throw new Refusal('ERROR_LINKED_DOCS', `Відсутній пов’язаний документ ${missingName}`);
}
