import { encode } from 'iconv-lite';
import { createFiscalClient } from '@/api/fiscal/fiscalClient';
import { readFixture } from '../support/environment';
import { FAST_SIGNER, mockSignatures } from '../support/register';

const ERROR_TEXT = 'Код помилки: 9 DocumentValidationError\r\nСертифікат прострочено';

beforeAll(mockSignatures);

function createClient(status, body) {
  const fetch = jest.fn(async () => new Response(body, { status }));
  return { ...createFiscalClient(fetch, { createId: () => 'uid' }), fetch };
}

it('reads the fiscal number and the offline seed from a ticket', async () => {
  const client = createClient(200, readFixture('fiscal/ticket-open-shift.xml'));

  expect(await client.sendDocument(FAST_SIGNER, new Uint8Array())).toEqual({
    fiscalNo: '9000000001',
    offlineCredentials: { sessionId: '70001', seed: '314159265358979' },
  });
});

it.each([
  ['an error ticket', 200, readFixture('fiscal/ticket-error.xml'), 'stateConflict'],
  ['a bare 401', 401, '', 'accessDenied'],
  ['a 503', 503, '', 'serverUnavailable'],
  ['a proxy’s 408', 408, '', 'serverUnavailable'],
  [
    'an unreachable OCSP service',
    400,
    'Код помилки: 12 CryptographyError\r\nСервер OCSP недоступний',
    'serverUnavailable',
  ],
  ['a late command', 400, 'Код помилки: 11 InvalidQueryParameter\r\nЧас очікування минув', 'serverUnavailable'],
  ['a Wi-Fi login page', 200, '<html><body>Login</body></html>', 'serverUnavailable'],
  ['a ticket without a fiscal number', 200, '<TICKET><ERRORCODE>0</ERRORCODE></TICKET>', 'serverUnavailable'],
])('classifies %s', async (_name, status, body, errorName) => {
  await expect(createClient(status, body).sendDocument(FAST_SIGNER, new Uint8Array())).rejects.toMatchObject({
    code: `register.errors.${errorName}`,
  });
});

it.each(['utf-8', 'windows-1251'])('passes on the reason of a rejection in %s', async (encoding) => {
  const client = createClient(400, encode(ERROR_TEXT, encoding));

  await expect(client.sendDocument(FAST_SIGNER, new Uint8Array())).rejects.toMatchObject({
    code: 'register.errors.rejected',
    params: { reason: 'Сертифікат прострочено' },
  });
});

it('reads a command’s error from JSON', async () => {
  const client = createClient(200, JSON.stringify({ ErrorCode: 2, ErrorMessage: 'Немає доступу' }));

  await expect(client.fetchRegisters(FAST_SIGNER)).rejects.toMatchObject({ code: 'register.errors.accessDenied' });
});

it('reads HTTP 204 as no registers', async () => {
  expect(await createClient(204, null).fetchRegisters(FAST_SIGNER)).toEqual([]);
});

it('does not read a reply that lost its body as no registers', async () => {
  await expect(createClient(200, '').fetchRegisters(FAST_SIGNER)).rejects.toMatchObject({
    code: 'register.errors.serverUnavailable',
  });
});

it('prefixes each document of a package with its little-endian length', async () => {
  const client = createClient(200, 'OK');

  await client.sendPackage(FAST_SIGNER, [Uint8Array.of(7), Uint8Array.of(8, 9)]);

  expect([...client.fetch.mock.calls[0][1].body]).toEqual([1, 0, 0, 0, 7, 2, 0, 0, 0, 8, 9]);
});

it.each([
  [100, 100],
  [3700, 51],
])('fits documents of %i bytes into a package of %i', async (byteCount, expectedCount) => {
  const { sentCount } = await createClient(200, 'OK').sendPackage(
    FAST_SIGNER,
    Array(150).fill(new Uint8Array(byteCount)),
  );

  expect(sentCount).toBe(expectedCount);
});

it('does not take unrelated JSON for the acceptance of a package', async () => {
  const client = createClient(200, '{"message":"maintenance"}');

  await expect(client.sendPackage(FAST_SIGNER, [Uint8Array.of(7)])).rejects.toMatchObject({
    code: 'register.errors.serverUnavailable',
  });
});
