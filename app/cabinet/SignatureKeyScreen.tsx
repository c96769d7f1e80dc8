import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyDetailsCard } from '@/components/cabinet/KeyDetailsCard';
import { KeyExpiryNotice } from '@/components/cabinet/KeyExpiryNotice';
import { KeyIntro } from '@/components/cabinet/KeyIntro';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { removeSignatureKey } from '@/services/signature/signatureKey';

export function SignatureKeyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const status = useKeyStatus();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removeKey = useAction(() => removeSignatureKey(dependencies, profileId), {
    successMessage: t('cabinet.key.removed'),
  });
  const openImport = () => navigation.navigate('ImportKey');

  if (status.state === 'absent') {
    return (
      <Screen title={t('cabinet.key.title')} footer={<Button label={t('cabinet.key.add')} onPress={openImport} />}>
        <KeyIntro />
      </Screen>
    );
  }
  return (
    <Screen title={t('cabinet.key.title')}>
      <Stack>
        <KeyExpiryNotice />
        {!status.canFile && (
          <Notice
            tone="warning"
            title={t('cabinet.key.signingOnlyTitle')}
            message={t('cabinet.key.signingOnlyMessage')}
          />
        )}
        <KeyDetailsCard status={status} />
        <RowGroup>
          <ListRow
            leading={<IconTile icon="database" size="medium" />}
            title={t('cabinet.key.benefits.balance.title')}
            onPress={() => navigation.navigate('CabinetBalance')}
          />
          <ListRow
            leading={<IconTile icon="repeat" size="medium" />}
            title={t('cabinet.key.replace')}
            onPress={openImport}
          />
          <ListRow
            leading={<IconTile icon="trash-2" size="medium" tone="danger" />}
            title={t('cabinet.key.remove')}
            titleColor="danger"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </RowGroup>
        <Notice icon="lock" message={t('cabinet.key.introMessage')} />
      </Stack>
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('cabinet.key.removeTitle')}
          message={t('cabinet.key.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={removeKey.run}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
