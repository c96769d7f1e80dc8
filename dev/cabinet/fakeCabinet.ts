import type { HttpRequest } from '@/api/http';
import { getKyivInstant } from '@/domain/dates';
import { decodeUtf8, encodeUtf8 } from '@/domain/signature/bytes';
import { createEnvelopeCipher, type EnvelopeCipher } from '@/domain/signature/envelope';
import type { Credential } from '@/domain/signature/types';
import type { CoreDependencies } from '@/services/dependencies';
import { answerExchangeRequest } from './fakeExchangeApi';
import { answerReadRequest } from './fakeReadApi';
import { createBytesReply, getBodyBytes, type Reply } from './replies';
import type { CabinetFault, ServerState } from './serverState';
import { getRandomBytes } from './testCertificates';
import { getTaxServiceCredential } from './testKeys';

const UNAVAILABLE_PAGE = '<html><body><h1>503 Service Temporarily Unavailable</h1></body></html>';

/** Kept between requests for the shared secrets that a cipher caches. */
const ciphers = new Map<Credential, EnvelopeCipher>();

function getAgreementCredential(fault: CabinetFault): Credential {
  const purpose = 'agreement';
  if (fault === 'expiredCertificate')
    return getTaxServiceCredential({ purpose, validTo: getKyivInstant('2024-12-31') });
  if (fault !== 'rotatedCertificate' && fault !== 'staleCertificate') return getTaxServiceCredential({ purpose });
  return getTaxServiceCredential({ purpose, name: 'ДПС України. "ОТРИМАНО ЕК"', hashName: 'kupyna' });
}

function getCipher(credential: Credential): EnvelopeCipher {
  const cipher = ciphers.get(credential) ?? createEnvelopeCipher(credential, getRandomBytes);
  ciphers.set(credential, cipher);
  return cipher;
}

/** The fake of cabinet.tax.gov.ua. It verifies every signature and decrypts every envelope. */
export function answerCabinetRequest(
  core: CoreDependencies,
  state: ServerState,
  url: URL,
  request: HttpRequest,
): Reply {
  const { fault } = state.getSettings();
  if (fault === 'unavailable') return createBytesReply(encodeUtf8(UNAVAILABLE_PAGE), 503);
  if (url.pathname.startsWith('/ws/public_api/'))
    return answerReadRequest(core, state, url, request.headers?.Authorization);
  if (url.pathname === '/ws/api/crypto/public_sign/data/EK_C_NEW.cer') {
    return createBytesReply(getAgreementCredential(fault === 'staleCertificate' ? 'none' : fault).certificate.der);
  }
  const context = { state, cipher: getCipher(getAgreementCredential(fault)), now: core.clock.getNow() };
  return answerExchangeRequest(context, url.pathname, decodeUtf8(getBodyBytes(request.body)));
}
