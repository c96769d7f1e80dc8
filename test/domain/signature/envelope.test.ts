import { compat } from 'gost89';
import jkurwa from 'jkurwa';
import { getRandomBytes } from '@/dev/cabinet/testCertificates';
import { getTaxServiceCredential, getTestCredentials, signAsTaxService } from '@/dev/cabinet/testKeys';
import { FREELANCER } from '@/dev/demo/profiles';
import { concatBytes, decodeUtf8, encodeHex, encodeUtf8 } from '@/domain/bytes';
import {
  decodeTransportBlocks,
  encodeTransportBlock,
  encodeTransportHeader,
  openTransportContainer,
  sealSignedData,
} from '@/domain/cabinet/transport';
import { createEnvelopeCipher } from '@/domain/signature/envelope';

const CONTENT = encodeUtf8('Квитанція №2');
const payer = getTestCredentials(FREELANCER).agreement;
const cabinet = getTaxServiceCredential({ purpose: 'agreement' });
const payerCipher = createEnvelopeCipher(payer, getRandomBytes);
const cabinetCipher = createEnvelopeCipher(cabinet, getRandomBytes);

it('encrypts an envelope that only its recipient opens', () => {
  const envelope = payerCipher.encryptContent(CONTENT, cabinet.certificate);

  expect(decodeUtf8(cabinetCipher.decryptEnvelope(envelope, [payer.certificate]))).toBe('Квитанція №2');
  expect(() => payerCipher.decryptEnvelope(envelope, [payer.certificate])).toThrow('not addressed');
});

it("encrypts an envelope that jkurwa's own reader opens", () => {
  const message = new jkurwa.models.Message(Buffer.from(payerCipher.encryptContent(CONTENT, cabinet.certificate)));
  const privateKey = jkurwa.pkey('DSTU_PB_431', cabinet.privateKey.scalarHex, 'hex');
  const findSender = () => jkurwa.Certificate.from_asn1(Buffer.from(payer.certificate.der));

  expect(message.decrypt(privateKey, compat.algos(), findSender).toString()).toBe('Квитанція №2');
});

it('uses an ephemeral key for a recipient on another curve', () => {
  const recipient = getTaxServiceCredential({ purpose: 'agreement', degree: 257 });
  const envelope = payerCipher.encryptContent(CONTENT, recipient.certificate);

  expect(decodeUtf8(createEnvelopeCipher(recipient, getRandomBytes).decryptEnvelope(envelope, []))).toBe(
    'Квитанція №2',
  );
});

describe('transport container', () => {
  const signedData = signAsTaxService(CONTENT, new Date('2026-10-12'));
  const sealedBlocks = sealSignedData(signedData, cabinetCipher, payer.certificate);
  const header = encodeTransportHeader({ FILENAME: 'receipt.KVT' });

  it('starts a block with its tag, a zero byte and a little-endian length', () => {
    expect(encodeHex(encodeTransportBlock('UA1_SIGN', new Uint8Array(300)).subarray(0, 13))).toBe(
      '5541315f5349474e002c010000',
    );
  });

  it('refuses a truncated block', () => {
    expect(() => decodeTransportBlocks(sealedBlocks.subarray(0, -1))).toThrow('UA1_CRYPT is truncated');
  });

  it.each([
    ['header and envelope', concatBytes(header, sealedBlocks)],
    [
      'an outer signature',
      concatBytes(header, encodeTransportBlock('UA1_SIGN', signAsTaxService(sealedBlocks, new Date('2026-10-12')))),
    ],
    ['bare signed CMS', signedData],
    ['a bare CMS envelope', cabinetCipher.encryptContent(signedData, payer.certificate)],
  ])('opens %s', (_name, container) => {
    expect(decodeUtf8(openTransportContainer(container, payerCipher, cabinet.certificate))).toBe('Квитанція №2');
  });
});
