import { useTranslation } from 'react-i18next';
import { ConnectionCard } from '@/components/banks/ConnectionCard';
import { FileSection } from '@/components/banks/FileSection';
import { ProviderSection } from '@/components/banks/ProviderSection';
import { UnconnectedSourceSection } from '@/components/banks/UnconnectedSourceSection';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { BANK_PROVIDERS } from '@/domain/banks/types';
import { useBankConnections } from '@/hooks/banks/useBankConnections';
import { usePullToRefresh } from '@/hooks/banks/usePullToRefresh';

export function BanksScreen() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const connections = useBankConnections();
  const otherProviders = BANK_PROVIDERS.filter((provider) => connections.every((item) => item.provider !== provider));

  return (
    <Screen title={t('banks.title')} refresh={refresh}>
      <Stack gap="md">
        <ReadOnlyNotice />
        {connections.length === 0 && (
          <Notice tone="accent" icon="shield" title={t('banks.intro.title')} message={t('banks.intro.message')} />
        )}
        {connections.map((connection) => (
          <ConnectionCard key={connection.id} connection={connection} />
        ))}
      </Stack>
      {otherProviders.length > 0 && <ProviderSection providers={otherProviders} />}
      <FileSection />
      <UnconnectedSourceSection />
    </Screen>
  );
}
