import type { Fetch } from '@/api/http';
import { selectProfile } from '@/db/profiles';
import { createCabinetDependencies } from '@/entry/cabinet';
import { saveSignatureKey } from '@/services/signature/signatureKey';
import type { DevContext } from '../devContext';
import { createReply, getBodyBytes } from '../replies';
import { CABINET_HOST, ISSUER_HOST, TIMESTAMP_HOST } from './hosts';
import { createServerState } from './serverState';
import type { TestKeyOptions } from './testKeys';

// Loaded on first use, so that a test that signs nothing does not pay for the signature code.
const loadFakeCabinet = () => require('./fakeCabinet') as typeof import('./fakeCabinet');
const loadFakeAuthority = () => require('./fakeAuthority') as typeof import('./fakeAuthority');
const loadTestKeys = () => require('./testKeys') as typeof import('./testKeys');

export function createCabinetStandIns({ core, network, storage }: DevContext) {
  const server = createServerState(storage);

  function createAuthorityHandler(answerRequest: (request: Uint8Array) => Uint8Array): Fetch {
    return async (_url, { body }) => {
      if (server.getSettings().authorityFault === 'unreachable') throw new TypeError('Network request failed');
      return createReply(200, answerRequest(getBodyBytes(body)));
    };
  }

  network.addServer(CABINET_HOST, async (url, request) =>
    loadFakeCabinet().answerCabinetRequest(core, server, new URL(url), request),
  );
  network.addServer(
    ISSUER_HOST,
    createAuthorityHandler((request) => loadFakeAuthority().answerCertificateLookup(request)),
  );
  network.addServer(
    TIMESTAMP_HOST,
    createAuthorityHandler((request) => {
      const isGostOnly = server.getSettings().authorityFault === 'gostOnly';
      return loadFakeAuthority().answerTimestampRequest(request, core.clock.getNow(), isGostOnly);
    }),
  );

  return {
    dependencies: createCabinetDependencies(core, network.fetch),
    server,
    /** Stores a key for the profile's name and tax ID, with `TEST_KEY_PASSWORD`, without building a container. */
    async installTestKey(profileId: string, options?: TestKeyOptions): Promise<void> {
      const { getTestCredentials, TEST_KEY_PASSWORD } = loadTestKeys();
      const credentials = getTestCredentials(selectProfile(core.database, profileId), options);
      await saveSignatureKey(core, profileId, credentials, TEST_KEY_PASSWORD);
    },
  };
}
