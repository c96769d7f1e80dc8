import { FISCAL_SERVER_URL } from '@/api/fiscal/fiscalClient';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { getOpenShift, getReceiptDetails, getRegister } from '@/services/register/queries';
import { issueSale } from '@/services/register/receipts';
import { connectRegister, fetchOwnRegisters } from '@/services/register/setup';
import { openShift } from '@/services/register/shifts';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { createTestEnvironment } from './environment';

export const COFFEE = { name: 'Кава', unit: 'шт', qty: 1, priceMinor: 55_00, vatPercent: null };
export const COOKIES = { name: 'Печиво', unit: 'кг', qty: 0.33, priceMinor: 186_00, vatPercent: null };

/** "Signs" by returning the content. */
export const FAST_SIGNER = { signContent: (content) => content, signWithTimestamp: async (content) => content };

/** Replaces the signature code in the app and in the fake server, for tests that are not about signatures. */
export function mockSignatures() {
  const signedData = require('@/domain/signature/signedData');
  const signatureKey = require('@/services/signature/signatureKey');
  const certificate = { taxId: SHOP_OWNER.taxId, ownerName: SHOP_OWNER.name };
  jest.spyOn(signedData, 'readSignedContent').mockImplementation((content) => content);
  jest
    .spyOn(signedData, 'verifySignedData')
    .mockImplementation((content) => ({ content, certificate, certificateCount: 1, hasTimestamp: false }));
  jest.spyOn(require('@/dev/cabinet/testKeys'), 'signAsTaxService').mockImplementation((content) => content);
  jest.spyOn(signatureKey, 'loadSigner').mockResolvedValue(FAST_SIGNER);
  jest.spyOn(signatureKey, 'getKeyStatus').mockReturnValue({ state: 'valid' });
}

/** A shop with a key and a connected register. */
export async function createShop({ isTestMode = false, ...profileOptions } = {}) {
  const environment = await createTestEnvironment({ ...SHOP_OWNER, ...profileOptions });
  const { dependencies, profile, cabinet } = environment;
  if (getKeyStatus(dependencies, profile.id).state === 'absent') await cabinet.installTestKey(profile.id);
  const [details] = await fetchOwnRegisters(dependencies, profile.id);
  connectRegister(dependencies, profile.id, { details, isTestMode });
  return environment;
}

export async function createOpenShop(options = {}) {
  const environment = await createShop(options);
  await openShift(environment.dependencies, environment.profile.id);
  return { ...environment, shiftId: getOpenShift(environment.dependencies, environment.profile.id).id };
}

export function createReceiptKey({ dependencies, profile }) {
  return { profileId: profile.id, receiptId: dependencies.random.createId() };
}

/** One coffee for 55.00 in cash, unless overridden. */
export function sellItems(environment, overrides = {}) {
  const sale = { items: [COFFEE], payment: 'cash', ...overrides };
  return issueSale(environment.dependencies, createReceiptKey(environment), sale);
}

export function reloadReceipt({ dependencies }, { id }) {
  return getReceiptDetails(dependencies, id)?.receipt;
}

export function listServerDocuments({ dependencies, profile, register }) {
  return register.server.listDocuments(getRegister(dependencies, profile.id).details.fiscalNumber);
}

export function listServerKinds(environment) {
  return listServerDocuments(environment).map(({ kind, isRevoked }) => (isRevoked ? `revoked ${kind}` : kind));
}

/** Routes each request through `handleRequest(forwardRequest, bodyText)`. */
export function interceptRequests({ network, register }, handleRequest) {
  network.addServer(new URL(FISCAL_SERVER_URL).hostname, (url, request) =>
    handleRequest(() => register.server.fetch(url, request), Buffer.from(request.body).toString('latin1')),
  );
}
