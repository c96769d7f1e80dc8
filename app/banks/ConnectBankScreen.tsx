import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialFields } from '@/components/banks/CredentialFields';
import { CredentialInstructions } from '@/components/banks/CredentialInstructions';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useConnectBank } from '@/hooks/banks/useConnectBank';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { BankRoutes } from './routes';

export function ConnectBankScreen({ route }: ScreenProps<BankRoutes['ConnectBank']>) {
  const { provider, connectionId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitForm, isRunning, connection } = useConnectBank(provider, connectionId);

  const newConnectionId = connection?.hasChosenAccounts ? undefined : connection?.id;
  useEffect(() => {
    if (newConnectionId) navigation.dispatch(StackActions.replace('BankAccounts', { connectionId: newConnectionId }));
  }, [navigation, newConnectionId]);

  const footer = (
    <>
      {isRunning && provider === 'novapay' && <Notice icon="clock" message={t('banks.connect.slowCheck')} />}
      <Button label={t('banks.connect.submit')} isLoading={isRunning} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      title={t(`banks.providers.${provider}.name`)}
      subtitle={t(connectionId ? 'banks.connect.replaceSubtitle' : 'banks.connect.subtitle')}
      footer={footer}
    >
      <ReadOnlyNotice />
      <CredentialInstructions provider={provider} />
      <CredentialFields provider={provider} form={form} />
      <Notice
        tone={provider === 'novapay' ? 'warning' : 'neutral'}
        icon="shield"
        title={t('banks.connect.scopeTitle')}
        message={`${t(`banks.providers.${provider}.scope`)} ${t('banks.connect.storage')}`}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !connection} isSaved={connection?.hasChosenAccounts} />
    </Screen>
  );
}
