import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionState } from '@/hooks/banks/useConnectionState';
import { useSyncText } from '@/hooks/banks/useSyncText';
import type { ConnectionSummary } from '@/services/banks/listSources';
import { useSyncStore } from '@/store/syncStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Inline } from '../ui/Inline';
import { Notice } from '../ui/Notice';
import { AccountRow } from './AccountRow';
import { BankMonogram } from './BankMonogram';
import { ConnectionSheet } from './ConnectionSheet';
import { SyncProgressBar } from './SyncProgressBar';

interface Props {
  connection: ConnectionSummary;
}

export function ConnectionCard({ connection }: Props) {
  const { t } = useTranslation();
  const { getLastSyncText } = useSyncText();
  const { problem, action } = useConnectionState(connection);
  const progress = useSyncStore((state) => state[connection.id]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { provider } = connection;
  const bank = t(`banks.providers.${provider}.name`);

  return (
    <Card>
      <Inline gap="md">
        <BankMonogram provider={provider} />
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            {bank}
          </AppText>
          <AppText variant="note" color="muted">
            {progress ? t('banks.sync.running') : getLastSyncText(connection.lastSyncAt)}
          </AppText>
        </View>
        <IconButton
          icon="more-horizontal"
          label={t('banks.actions.manage', { bank })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Inline>
      {connection.hasChosenAccounts && <Divider />}
      {connection.accounts
        .filter((account) => account.sourceId)
        .map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      {progress && <Divider />}
      {progress ? (
        <SyncProgressBar provider={provider} progress={progress} />
      ) : (
        <>
          {problem && <Notice {...problem} />}
          <Button {...action} isCompact variant={problem?.tone === 'danger' ? 'primary' : 'tinted'} />
        </>
      )}
      {isSheetOpen && <ConnectionSheet connection={connection} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
