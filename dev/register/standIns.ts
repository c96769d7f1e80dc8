import { FISCAL_SERVER_URL } from '@/api/fiscal/fiscalClient';
import { selectProfiles } from '@/db/profiles';
import { createRegisterDependencies } from '@/entry/register';
import { isVatPayer } from '@/services/register/queries';
import type { DevContext } from '../devContext';
import { createFiscalServer } from './fiscalServer';

// Loaded on first use, so that a test that signs nothing does not pay for the signature code.
const loadSignedData = () => require('@/domain/signature/signedData') as typeof import('@/domain/signature/signedData');
const loadTestKeys = () => require('../cabinet/testKeys') as typeof import('../cabinet/testKeys');

export function createRegisterStandIns({ core, network, storage }: DevContext) {
  const server = createFiscalServer({
    storage,
    clock: core.clock,
    isVatPayer: (taxId) =>
      selectProfiles(core.database).some((profile) => profile.taxId === taxId && isVatPayer(core, profile.id)),
    verifySignature: (signedBytes) => loadSignedData().verifySignedData(signedBytes),
    signTicket: (content, now) => loadTestKeys().signAsTaxService(content, now),
  });
  network.addServer(new URL(FISCAL_SERVER_URL).hostname, server.fetch);
  return { dependencies: createRegisterDependencies(core, network.fetch), server };
}
