import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConnectionSummary } from '@/services/banks/listSources';
import { BottomSheet } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { DisconnectChoice } from './DisconnectChoice';

interface Props {
  connection: ConnectionSummary;
  onClose: () => void;
}

export function ConnectionSheet({ connection: { id: connectionId, provider, ownerName }, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const bank = t(`banks.providers.${provider}.name`);

  function openAccounts() {
    onClose();
    navigation.navigate('BankAccounts', { connectionId });
  }

  function openCredentialForm() {
    onClose();
    navigation.navigate('ConnectBank', { provider, connectionId });
  }

  if (isDisconnecting) {
    return (
      <BottomSheet title={t('banks.disconnect.title', { bank })} onClose={onClose}>
        <DisconnectChoice connectionId={connectionId} onCancel={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={bank} subtitle={ownerName} onClose={onClose}>
      <RowGroup>
        <ListRow
          title={t('banks.actions.chooseAccounts')}
          leading={<IconTile icon="check-square" size="medium" />}
          onPress={openAccounts}
        />
        <ListRow
          title={t('banks.actions.enterToken')}
          leading={<IconTile icon="key" size="medium" />}
          onPress={openCredentialForm}
        />
        <ListRow
          title={t('banks.actions.disconnect')}
          titleColor="danger"
          leading={<IconTile icon="x-circle" tone="danger" size="medium" />}
          onPress={() => setIsDisconnecting(true)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
