import { z } from 'zod';
import { TAX_CABINET_URL } from '@/constants/links';
import { decodeUtf8, encodeBase64, encodeUtf8 } from '@/domain/bytes';
import { AppError } from '@/domain/errors';
import { parseJson } from '@/domain/json';
import { foldText } from '@/domain/text';
import type { Signer } from '@/services/signature/signer';
import { sendRequest, type Fetch, type HttpResponse } from '../http';

/** Identifiers are int64, which `JSON.parse` would round. */
const NUMERIC_ID_PATTERN = /("(?:id|codRegdoc)"\s*:\s*)(\d+)/g;

const errorBodySchema = z.object({ error_description: z.string() });

/** Undefined for a body that is not JSON, such as a proxy's HTML page. */
function decodeBody(bytes: Uint8Array): unknown {
  return parseJson(decodeUtf8(bytes).replace(NUMERIC_ID_PATTERN, '$1"$2"'));
}

export function readJsonBody<Output>(bytes: Uint8Array, schema: z.ZodType<Output>): Output {
  const result = schema.safeParse(decodeBody(bytes));
  if (result.success) return result.data;
  throw new AppError('cabinet.errors.unexpectedReply', `readJsonBody: ${z.prettifyError(result.error)}`);
}

function createStatusError({ status, bytes }: HttpResponse): AppError {
  const description = errorBodySchema.safeParse(decodeBody(bytes)).data?.error_description ?? '';
  const message = `requestBytes: the cabinet replied with status=${status}`;
  if (status === 401 || status === 403 || foldText(description).includes('підпис')) {
    return new AppError('cabinet.errors.accessDenied', message);
  }
  return new AppError(
    status === 400 || status === 404 ? 'cabinet.errors.requestRefused' : 'cabinet.errors.unavailable',
    message,
  );
}

export function createCabinetConnection(fetch: Fetch) {
  const authorizations = new WeakMap<Signer, string>();

  /** The signed tax ID. It has no nonce, so it is as sensitive as a password. One signature serves a signer's run. */
  function getAuthorization(signer: Signer): string {
    const authorization = authorizations.get(signer) ?? encodeBase64(signer.signContent(encodeUtf8(signer.ownerTaxId)));
    authorizations.set(signer, authorization);
    return authorization;
  }

  /** Resolves to the body of a successful reply. Redirects are refused, so `Authorization` reaches no other host. */
  async function requestBytes(path: string, request: Parameters<typeof sendRequest>[2] = {}): Promise<Uint8Array> {
    const response = await sendRequest(fetch, TAX_CABINET_URL + path, { ...request, redirect: 'error' });
    if (response.status !== 200 && response.status !== 201) throw createStatusError(response);
    return response.bytes;
  }

  return {
    requestBytes,
    getAuthorizedHeaders: (signer: Signer) => ({
      Authorization: getAuthorization(signer),
      'Content-Type': 'application/json',
    }),
  };
}

export type CabinetConnection = ReturnType<typeof createCabinetConnection>;
