import { z } from 'zod';
import { sendRequest, type Fetch } from '@/api/http';
import { novaPayCredentialSchema } from '@/domain/banks/credentials';
import { decodeBase64, decodeUtf8 } from '@/domain/bytes';
import { AppError } from '@/domain/errors';
import { parseJson } from '@/domain/json';
import { parseXml, writeXml } from '@/domain/xml';
import type { CredentialStore } from '@/services/banks/statementProvider';
import type { Clock, RandomSource } from '@/services/device';
import { createStatusError, createUnexpectedReplyError, decodeJson, parseReply } from '../replies';
import { ARRAY_ELEMENT_NAMES, envelopeSchema, jwtClaimsSchema, outcomeSchema, signInSchema } from './schemas';

const SERVICE_URL = 'https://business.novapay.ua/Services/ClientAPIService.svc';
const SERVICE_NAMESPACE = 'http://tempuri.org/';
/** Calls take up to a minute or more. */
const CALL_TIMEOUT_MS = 120_000;
/** A sign-in whose reply is not received voids the credential, so this only ends a connection that is dead. */
const SIGN_IN_TIMEOUT_MS = 600_000;
const JWT_EXPIRY_MARGIN_MS = 5000;

type ReadMethod = 'GetClientsList' | 'GetAccountsList' | 'GetPaymentsList';
type Method = ReadMethod | 'UserAuthenticationJWT';
type Fields = Record<string, string>;

interface Reply {
  result: unknown;
  /** Present when the service reports a logical error. */
  errorTitle?: string;
}

export function parseDocument<Document>(schema: z.ZodType<Document>, xml: string): Document {
  let document: unknown;
  try {
    document = parseXml(xml, ARRAY_ELEMENT_NAMES);
  } catch {
    throw createUnexpectedReplyError('novapay', 'malformed XML');
  }
  return parseReply('novapay', schema, document);
}

function writeEnvelope(method: Method, fields: Fields): string {
  const request = Object.fromEntries(Object.entries(fields).map(([name, value]) => [`tem:${name}`, value]));
  return writeXml({
    'soapenv:Envelope': {
      '@xmlns:soapenv': 'http://schemas.xmlsoap.org/soap/envelope/',
      '@xmlns:tem': SERVICE_NAMESPACE,
      'soapenv:Header': '',
      'soapenv:Body': { [`tem:${method}`]: { 'tem:request': request } },
    },
  });
}

function readEnvelope(method: Method, xml: string): Reply {
  const body = parseDocument(envelopeSchema, xml).Envelope.Body;
  if ('Fault' in body) throw new AppError('banks.errors.unavailable', `novapay: SOAP Fault from method=${method}`);
  const result = parseReply('novapay', z.looseObject({}), body[`${method}Response`])[`${method}Result`];
  const outcome = parseReply('novapay', outcomeSchema, result);
  const errorTitle = outcome.error ? outcome.error.title : undefined;
  return { result, errorTitle: errorTitle ?? (outcome.result === 'error' ? '' : undefined) };
}

function readResult<Result>(method: Method, schema: z.ZodType<Result>, { result, errorTitle }: Reply): Result {
  if (errorTitle === undefined) return parseReply('novapay', schema, result);
  if (/refresh token (does not apply|expired)/i.test(errorTitle)) {
    throw new AppError('banks.errors.credentialRefused', 'novapay: refresh_token refused');
  }
  if (/not access to account/i.test(errorTitle)) {
    throw new AppError('banks.errors.accountUnavailable', `novapay: account_id refused by method=${method}`);
  }
  throw createUnexpectedReplyError('novapay', `logical error from method=${method}`);
}

/** A JWT with no readable `exp` claim is used until the service refuses it. */
function getExpiryTime(jwt: string): number {
  const claims = jwtClaimsSchema.safeParse(decodeJson(decodeBase64(jwt.split('.')[1] ?? '')));
  return claims.success ? claims.data.exp * 1000 - JWT_EXPIRY_MARGIN_MS : Infinity;
}

/** The read methods of NovaPay's SOAP service. It signs in when it has no valid JWT. */
export function createNovaPayClient(
  fetch: Fetch,
  clock: Clock,
  random: RandomSource,
  credentialStore: CredentialStore,
) {
  let jwt: string | undefined;

  async function sendCall(method: Method, fields: Fields, timeoutMs = CALL_TIMEOUT_MS): Promise<Reply> {
    const { status, bytes } = await sendRequest(fetch, SERVICE_URL, {
      method: 'POST',
      headers: {
        'Content-Type': 'text/xml; charset=utf-8',
        SOAPAction: `${SERVICE_NAMESPACE}IClientAPIService/${method}`,
      },
      body: writeEnvelope(method, { request_ref: random.createId(), ...fields }),
      timeoutMs,
    });
    if (status !== 200) throw createStatusError('novapay', status);
    return readEnvelope(method, decodeUtf8(bytes));
  }

  /** The service voids the stored token and certificate, so their replacements are saved before anything else. */
  async function signIn(): Promise<string> {
    const credential = novaPayCredentialSchema.safeParse(parseJson(await credentialStore.readCredential())).data;
    if (!credential) throw new AppError('banks.errors.credentialRefused', 'novapay: malformed stored credential');
    const { login, token, certificate } = credential;
    const fields = { refresh_token: token, login, public_certificate: certificate };
    const reply = await sendCall('UserAuthenticationJWT', fields, SIGN_IN_TIMEOUT_MS);
    const result = readResult('UserAuthenticationJWT', signInSchema, reply);
    await credentialStore.saveCredential(
      JSON.stringify({ login, token: result.refresh_token, certificate: result.public_certificate }),
    );
    if (!result.jwt) throw createUnexpectedReplyError('novapay', 'the sign-in has no jwt');
    return result.jwt;
  }

  return {
    async callMethod<Result>(method: ReadMethod, fields: Fields, schema: z.ZodType<Result>): Promise<Result> {
      if (jwt === undefined || getExpiryTime(jwt) <= clock.getNow().getTime()) jwt = await signIn();
      let reply = await sendCall(method, { jwt, ...fields });
      if (/not logged in/i.test(reply.errorTitle ?? '')) {
        jwt = await signIn();
        reply = await sendCall(method, { jwt, ...fields });
      }
      return readResult(method, schema, reply);
    },
  };
}

export type NovaPayClient = ReturnType<typeof createNovaPayClient>;
