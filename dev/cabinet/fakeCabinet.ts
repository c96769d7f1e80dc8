import type { HttpRequest } from '@/api/http';
import { decodeUtf8 } from '@/domain/bytes';
import { getKyivInstant } from '@/domain/dates';
import { createEnvelopeCipher, type EnvelopeCipher } from '@/domain/signature/envelope';
import type { Credential } from '@/domain/signature/types';
import type { CoreDependencies } from '@/services/dependencies';
import { createHtmlReply, createReply, getBodyBytes, type Reply } from '../replies';
import { answerExchangeRequest } from './fakeExchangeApi';
import { answerReadRequest } from './fakeReadApi';
import type { CabinetFault, ServerState } from './serverState';
import { getRandomBytes } from './testCertificates';
import { getTaxServiceCredential } from './testKeys';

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
  if (fault === 'unavailable') return createHtmlReply(503, 'Service Temporarily Unavailable');
  if (url.pathname.startsWith('/ws/public_api/'))
    return answerReadRequest(core, state, url, request.headers?.Authorization);
  if (url.pathname === '/ws/api/crypto/public_sign/data/EK_C_NEW.cer') {
    return createReply(200, getAgreementCredential(fault === 'staleCertificate' ? 'none' : fault).certificate.der);
  }
  const context = { state, cipher: getCipher(getAgreementCredential(fault)), now: core.clock.getNow() };
  return answerExchangeRequest(context, url.pathname, decodeUtf8(getBodyBytes(request.body)));
}
