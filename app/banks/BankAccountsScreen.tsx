import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BankMonogram } from '@/components/banks/BankMonogram';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { getAccountLabel } from '@/domain/banks/getAccountLabel';
import { getSyncRange } from '@/domain/banks/syncState';
import { useBankConnections } from '@/hooks/banks/useBankConnections';
import { useStartSync } from '@/hooks/banks/useStartSync';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useToday';
import { chooseBankAccounts } from '@/services/banks/accounts';
import { formatNumericDate } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { BankRoutes } from './routes';
import { formatIban } from '@/utils/formatIban';

export function BankAccountsScreen({ route }: ScreenProps<BankRoutes['BankAccounts']>) {
  const { connectionId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const startSync = useStartSync();
  const { startDate } = getSyncRange(useActiveProfile().regDate, useToday());
  const connection = useBankConnections().find(({ id }) => id === connectionId);
  const accounts = connection?.accounts ?? [];
  const [chosenIds, setChosenIds] = useState(() =>
    accounts.filter(({ sourceId }) => sourceId || !connection?.hasChosenAccounts).map(({ id }) => id),
  );

  const { run: saveChoice } = useAction(() => {
    chooseBankAccounts(dependencies, connectionId, chosenIds);
    startSync(connectionId);
    dependencies.haptics.signalSuccess();
    navigation.goBack();
  });
  if (!connection) return null;

  return (
    <Screen
      title={t('banks.accounts.title')}
      footer={<Button label={t('banks.accounts.submit')} isDisabled={chosenIds.length === 0} onPress={saveChoice} />}
    >
      <RowGroup>
        <ListRow
          title={connection.ownerName}
          subtitle={t(`banks.providers.${connection.provider}.name`)}
          leading={<BankMonogram provider={connection.provider} />}
        />
      </RowGroup>
      <RowGroup>
        {accounts.map(({ id, iban, currency }) => (
          <CheckboxRow
            key={id}
            title={getAccountLabel({ currency, iban })}
            subtitle={formatIban(iban)}
            value={chosenIds.includes(id)}
            onChange={(isChosen) =>
              setChosenIds(isChosen ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
            }
          />
        ))}
      </RowGroup>
      {chosenIds.length < accounts.length && <Notice tone="warning" message={t('banks.accounts.omitted')} />}
      <AppText variant="note" color="muted">
        {t('banks.accounts.hint', { date: formatNumericDate(startDate) })}
      </AppText>
    </Screen>
  );
}
