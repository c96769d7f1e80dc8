import { answerCabinetRequest } from '@/dev/cabinet/fakeCabinet';
import { CABINET_HOST } from '@/dev/cabinet/hosts';
import { getTaxServiceCredential } from '@/dev/cabinet/testKeys';
import { createJsonReply, createReply } from '@/dev/replies';
import { decodeBase64, decodeUtf8 } from '@/domain/bytes';
import { decodeTransportBlocks } from '@/domain/cabinet/transport';
import { buildReportFile, createKeyEnvironment } from '../../support/cabinet';

const FILE = buildReportFile();

/** Answers the path that ends with `pathSuffix` with `reply`, and leaves the rest to the fake. */
function overrideReply({ network, dependencies, cabinet }, pathSuffix, reply) {
  network.addServer(CABINET_HOST, async (url, request) =>
    url.endsWith(pathSuffix) ? reply : answerCabinetRequest(dependencies, cabinet.server, new URL(url), request),
  );
}

const listReportRequests = ({ network }) => network.requests.filter(({ url }) => url.endsWith('/report'));

it.each(['gost', 'kupyna'])('files with a %s key and polls until receipt 2 accepts', async (hashName) => {
  const { client, signer } = await createKeyEnvironment({ hashName });

  const result = await client.submitReport(signer, [FILE]);

  expect(result).toMatchObject({
    outcome: 'received',
    submissionId: '2650000000000000001',
    receipts: [{ number: 1, outcome: 'pending' }],
  });
  expect(await client.fetchReceipts(signer, result.submissionId)).toHaveLength(1);
  expect((await client.fetchReceipts(signer, result.submissionId))[1]).toMatchObject({
    number: 2,
    outcome: 'accepted',
    registrationNumber: '9000000001',
  });
});

it('sends the header outside the envelope and the document only inside it', async () => {
  const environment = await createKeyEnvironment();
  await environment.client.submitReport(environment.signer, [FILE]);

  const container = decodeBase64(JSON.parse(listReportRequests(environment)[0].body)[0].contentBase64);
  const blocks = decodeTransportBlocks(container);
  expect(Object.keys(blocks)).toEqual(['TRANSPORTABLE', 'CERTCRYPT', 'UA1_CRYPT']);
  expect(decodeUtf8(blocks.TRANSPORTABLE)).toBe(
    `FILENAME=${FILE.fileName}\r\nEDRPOU=9900000114\r\nPRG_TYPE=Lichba\r\nPRG_VER=1.0.0\r\nSTTYPE=1\r\n`,
  );
  expect(decodeUtf8(container)).not.toContain('DECLAR');
});

it('sends the main form and its annex in one request', async () => {
  const { client, signer, cabinet } = await createKeyEnvironment();
  const annex = buildReportFile({ subtype: '331' });

  await client.submitReport(signer, [buildReportFile({ linkedFileName: annex.fileName }), annex]);

  expect(cabinet.server.listFilings()).toMatchObject([
    { files: [{ fileName: FILE.fileName }, { fileName: annex.fileName }] },
  ]);
});

it('reports the rejection of a second original with its reason', async () => {
  const { client, signer, cabinet } = await createKeyEnvironment();
  cabinet.server.setPendingPollCount(0);
  await client.submitReport(signer, [FILE]);
  const { submissionId } = await client.submitReport(signer, [FILE]);

  expect((await client.fetchReceipts(signer, submissionId))[1]).toMatchObject({
    outcome: 'rejected',
    text: expect.stringContaining('уже подано'),
  });
});

it('has no receipts for an unknown submission', async () => {
  const { client, signer } = await createKeyEnvironment();

  expect(await client.fetchReceipts(signer, '42')).toEqual([]);
});

it.each([
  ['rotatedCertificate', { outcome: 'received' }],
  ['staleCertificate', { outcome: 'refused', errorCode: 'cabinet.errors.reportNotDecrypted' }],
  ['revokedKey', { outcome: 'refused', errorCode: 'cabinet.errors.signatureRefused' }],
  ['schemaError', { outcome: 'refused', errorCode: 'cabinet.errors.reportMalformed' }],
  ['databaseError', { outcome: 'refused', errorCode: 'cabinet.errors.reportNotStored', message: 'Помилка бази даних' }],
  ['dropBeforeStoring', { outcome: 'unknown' }],
  ['dropAfterStoring', { outcome: 'unknown' }],
])('sends once under the fault %s', async (fault, expectedResult) => {
  const environment = await createKeyEnvironment();
  environment.cabinet.server.setFault(fault);

  expect(await environment.client.submitReport(environment.signer, [FILE])).toMatchObject(expectedResult);
  expect(listReportRequests(environment)).toHaveLength(1);
});

it.each([
  ["another person's return", buildReportFile({ taxId: '9900010220' }), 'cabinet.errors.signerRefused'],
  ['a misnamed file', { ...FILE, fileName: 'report.xml' }, 'cabinet.errors.reportMalformed'],
  ['a missing annex', buildReportFile({ linkedFileName: 'annex.xml' }), 'cabinet.errors.reportMalformed'],
])('is refused for %s', async (_name, file, errorCode) => {
  const { client, signer } = await createKeyEnvironment();

  expect(await client.submitReport(signer, [file])).toMatchObject({ outcome: 'refused', errorCode });
});

it.each([
  ['a gateway timeout', createJsonReply(504, ''), { outcome: 'unknown' }],
  ['an unreadable success', createJsonReply(200, '<html>'), { outcome: 'unknown' }],
  ['a success without an id', createJsonReply(200, { status: 'OK' }), { outcome: 'unknown' }],
  ['a 403', createJsonReply(403, ''), { outcome: 'refused', errorCode: 'cabinet.errors.accessDenied' }],
  ['an array of results', createJsonReply(200, [{ id: 7, status: 'OK' }]), { outcome: 'received', submissionId: '7' }],
])('classifies %s', async (_name, reply, expectedResult) => {
  const environment = await createKeyEnvironment();
  overrideReply(environment, '/report', reply);

  expect(await environment.client.submitReport(environment.signer, [FILE])).toMatchObject(expectedResult);
});

it.each([
  ['an expired', { validTo: new Date('2026-01-01') }],
  ['a signing', { purpose: 'signing' }],
  ["another organization's", { organizationId: 'NTRUA-99000502' }],
  ["another channel's", { name: 'Державна податкова служба України. "ОТРИМАНО"' }],
])('sends nothing to %s certificate', async (_name, overrides) => {
  const environment = await createKeyEnvironment();
  overrideReply(
    environment,
    '.cer',
    createReply(200, getTaxServiceCredential({ purpose: 'agreement', ...overrides }).certificate.der),
  );

  await expect(environment.client.submitReport(environment.signer, [FILE])).rejects.toMatchObject({
    code: 'cabinet.errors.cabinetCertificateInvalid',
  });
  expect(listReportRequests(environment)).toEqual([]);
});

it('sends nothing with a signing-only key', async () => {
  const { client, signer, network } = await createKeyEnvironment({ isSigningOnly: true });

  await expect(client.submitReport(signer, [FILE])).rejects.toMatchObject({ code: 'cabinet.errors.signingOnlyKey' });
  expect(network.requests).toEqual([]);
});

it('keeps the status of a receipt that cannot be decrypted', async () => {
  const environment = await createKeyEnvironment();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  overrideReply(
    environment,
    '/kvt_by_id',
    createJsonReply(200, { status: 'OK', kvtList: [{ finalKvt: 1, status: -1, kvtBase64: 'MAA=' }] }),
  );

  expect(await environment.client.fetchReceipts(environment.signer, '7')).toEqual([
    { number: 2, outcome: 'rejected', text: '' },
  ]);
  consoleError.mockRestore();
});
