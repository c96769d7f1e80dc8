import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCredentialFormSchema } from '@/domain/banks/credentials';
import type { BankProvider } from '@/domain/banks/types';
import { hasErrorCode } from '@/domain/errors';
import { withErrorCode } from '@/domain/formFields';
import { trackEvent } from '@/services/analytics/trackEvent';
import { connectBank } from '@/services/banks/connectBank';
import { createMemoryCredentialStore } from '@/services/banks/credentials';
import type { CredentialStore } from '@/services/banks/statementProvider';
import { useAction } from '../useAction';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';
import { useFeedback } from '../useFeedback';
import { useBankConnections } from './useBankConnections';
import { useStartSync } from './useStartSync';

/** `connection` is set once the bank has accepted the credential. `connectionId` names one whose credential it replaces. */
export function useConnectBank(provider: BankProvider, connectionId: string | undefined) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { showSuccess } = useFeedback();
  const startSync = useStartSync();
  const [connectedId, setConnectedId] = useState<string>();
  const connection = useBankConnections().find(({ id }) => id === connectedId);
  // A failed attempt can use up NovaPay's single-use values, so the same input continues from their replacement.
  const [storesByInput] = useState(() => new Map<string, CredentialStore>());
  const form = useForm({
    resolver: zodResolver(getCredentialFormSchema(provider)),
    defaultValues: { login: '', token: '', certificate: '' },
  });

  const { run, isRunning } = useAction(async ({ credential }: { credential: string }) => {
    const credentialStore = storesByInput.get(credential) ?? createMemoryCredentialStore(credential);
    storesByInput.set(credential, credentialStore);
    try {
      const id = await connectBank(dependencies, { profileId, provider, connectionId, credentialStore });
      if (!connectionId) trackEvent(dependencies, 'bankConnected');
      showSuccess(t('banks.connect.accepted'));
      startSync(id);
      setConnectedId(id);
    } catch (error) {
      if (!hasErrorCode(error, 'banks.errors.credentialRefused')) throw error;
      form.setError('token', withErrorCode('banks.errors.credentialRefused'), { shouldFocus: true });
    }
  });

  return { form, submitForm: form.handleSubmit(run), isRunning, connection };
}
