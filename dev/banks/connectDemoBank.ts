import { selectBankAccounts } from '@/db/bankAccounts';
import { selectProfile } from '@/db/profiles';
import { getCredentialFormSchema } from '@/domain/banks/credentials';
import type { BankProvider } from '@/domain/banks/types';
import { chooseBankAccounts } from '@/services/banks/accounts';
import { connectBank } from '@/services/banks/connectBank';
import { createMemoryCredentialStore } from '@/services/banks/credentials';
import { syncBankConnection } from '@/services/banks/syncBankConnection';
import type { DevEnvironment } from '../environment';
import { getCustomerName } from './data/accounts';

/** Connects the profile to a fake bank and chooses all its accounts, without a sync. Resolves to the connection's id. */
export async function connectFakeBank(
  { dependencies, banks }: DevEnvironment,
  profileId: string,
  provider: BankProvider,
) {
  const { database } = dependencies;
  const formValues = banks[provider].getCredential(getCustomerName(selectProfile(database, profileId).taxId));
  const credentialStore = createMemoryCredentialStore(getCredentialFormSchema(provider).parse(formValues).credential);
  const connectionId = await connectBank(dependencies, { profileId, provider, credentialStore });
  // An account that is chosen anew is read from the start, so a second call finds operations added on old dates.
  chooseBankAccounts(dependencies, connectionId, []);
  chooseBankAccounts(
    dependencies,
    connectionId,
    selectBankAccounts(database, connectionId).map(({ id }) => id),
  );
  return connectionId;
}

/** `connectFakeBank` and a full sync. The bank's rate limit moves the dev clock forward: 42 minutes for monobank. */
export async function connectDemoBank(environment: DevEnvironment, profileId: string, provider: BankProvider) {
  const { dependencies, clock } = environment;
  const { isSkippingWaits } = clock;
  clock.isSkippingWaits = true;
  try {
    const connectionId = await connectFakeBank(environment, profileId, provider);
    await syncBankConnection(dependencies, connectionId);
    return connectionId;
  } finally {
    clock.isSkippingWaits = isSkippingWaits;
  }
}
