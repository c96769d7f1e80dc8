import { sendRequest } from '@/api/http';

const REQUEST_URL = 'https://bank.example/statement/secret-account';

it('returns an error status with its body', async () => {
  const response = await sendRequest(async () => new Response('no', { status: 403 }), REQUEST_URL);

  expect([response.status, Buffer.from(response.bytes).toString()]).toEqual([403, 'no']);
});

it('reports a failed connection as offline without naming the path', async () => {
  const request = sendRequest(() => Promise.reject(new TypeError('Network request failed')), REQUEST_URL);

  await expect(request).rejects.toMatchObject({
    code: 'common.errors.offline',
    message: 'sendRequest: connection to bank.example failed',
  });
});

it('reports a body that the timeout cut short', async () => {
  const fetchUntilAborted = async (_url, { signal }) => ({
    status: 200,
    arrayBuffer: () => new Promise((resolve) => signal.addEventListener('abort', () => resolve(new ArrayBuffer(1)))),
  });

  await expect(sendRequest(fetchUntilAborted, REQUEST_URL, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'common.errors.timeout',
  });
});

it('aborts a request after timeoutMs', async () => {
  const fetchUntilAborted = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(sendRequest(fetchUntilAborted, REQUEST_URL, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'common.errors.timeout',
  });
});
