import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listCredentialFields } from '@/domain/banks/credentials';
import { BANK_PROVIDERS, type BankProvider } from '@/domain/banks/types';
import { useFeedback } from '@/hooks/useFeedback';
import { refreshInBackground } from '@/services/refreshInBackground';
import { getActiveProfile } from '@/services/profiles/profiles';
import { FREELANCER } from '../demo/profiles';
import type { DevMenuProps } from '../menu/devMenuProps';
import { getCustomerName } from './data/accounts';
import { FAULTS } from './fakeBank';

const PROVIDER_OPTIONS = BANK_PROVIDERS.map((value) => ({ value, label: value }));

export function BankMenu({ preview, applyChange }: DevMenuProps) {
  const { showSuccess } = useFeedback();
  const [provider, setProvider] = useState<BankProvider>('monobank');
  const bank = preview.banks[provider];
  const { taxId } = getActiveProfile(preview.dependencies) ?? FREELANCER;
  const customerName = getCustomerName(taxId);
  const credential = bank.getCredential(customerName);

  async function copyValue(value: string) {
    // NovaPay serves only the client with the profile's tax ID, which onboarding may have set to anything.
    bank.setTaxId(customerName, taxId);
    await preview.dependencies.clipboard.copyText(value);
    showSuccess('Copied');
  }

  function receivePayment() {
    bank.addOperation({ customerName, amountMinor: 10_000_00 });
    showSuccess('It appears after the next sync');
  }

  return (
    <Section title="Banks" variant="label">
      <SegmentedControl label="Bank" options={PROVIDER_OPTIONS} value={provider} onChange={setProvider} />
      <RowGroup>
        {listCredentialFields(provider).map((name) => (
          <ListRow
            key={name}
            title={`Copy the ${name}`}
            subtitle={credential[name]}
            actionIcon="copy"
            onPress={() => applyChange(() => copyValue(credential[name]))}
          />
        ))}
        <ListRow
          title="Receive 10,000 UAH now"
          actionIcon="plus"
          isDisabled={bank.listAccounts(customerName).length === 0}
          onPress={() => applyChange(receivePayment)}
        />
        <ListRow
          title="Revoke the token"
          titleColor="danger"
          subtitle="The next sync is refused. A new token appears above."
          actionIcon="x-circle"
          onPress={() => applyChange(() => bank.revokeCredential(customerName))}
        />
        <ListRow
          title="Run the background task"
          actionIcon="play"
          onPress={() => applyChange(() => refreshInBackground(preview.dependencies))}
        />
      </RowGroup>
      <Inline gap="xs" isWrapping>
        {[undefined, ...FAULTS[provider]].map((fault) => (
          <Chip
            key={fault ?? 'working'}
            label={fault ?? 'working'}
            isSelected={fault === bank.getFault()}
            onPress={() => applyChange(() => bank.setFault(fault))}
          />
        ))}
      </Inline>
    </Section>
  );
}
