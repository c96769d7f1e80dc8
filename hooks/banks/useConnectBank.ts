import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BankProvider } from '@/domain/banks/types';
import { trackEvent } from '@/services/analytics/trackEvent';
import { connectBank } from '@/services/banks/connectBank';
import { createMemoryCredentialStore } from '@/services/banks/credentials';
import type { CredentialStore } from '@/services/banks/statementProvider';
import { useAction } from '../useAction';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';
import { useBankConnections } from './useBankConnections';
import { useStartSync } from './useStartSync';

/** `connection` is set once the bank has accepted the credential. `connectionId` names the one being repaired. */
export function useConnectBank(provider: BankProvider, connectionId: string | undefined) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const startSync = useStartSync();
  const [connectedId, setConnectedId] = useState<string>();
  // A failed attempt can use up NovaPay's single-use values, so the same input continues from their replacement.
  const [storesByInput] = useState(() => new Map<string, CredentialStore>());

  const action = useAction(
    async ({ credential }: { credential: string }) => {
      const credentialStore = storesByInput.get(credential) ?? createMemoryCredentialStore(credential);
      storesByInput.set(credential, credentialStore);
      const id = await connectBank(dependencies, { profileId, provider, connectionId, credentialStore });
      if (!connectionId) trackEvent(dependencies, 'bankConnected');
      startSync(id);
      setConnectedId(id);
    },
    { errorDisplay: 'inline', successMessage: t('banks.connect.accepted') },
  );

  return { ...action, connection: useBankConnections().find(({ id }) => id === connectedId) };
}
