import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BalanceRow } from '@/components/cabinet/BalanceRow';
import { CabinetNotices } from '@/components/cabinet/CabinetNotices';
import { ComparisonCard } from '@/components/cabinet/ComparisonCard';
import { DebtSummary } from '@/components/cabinet/DebtSummary';
import { RefreshCabinetButton } from '@/components/cabinet/RefreshCabinetButton';
import { RegistrationCard } from '@/components/cabinet/RegistrationCard';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { TAX_CABINET_URL } from '@/constants/links';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useOpenLink } from '@/hooks/useOpenLink';
import { getCabinetOverview } from '@/services/cabinet/getCabinetOverview';

export function CabinetBalanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const keyStatus = useKeyStatus();
  const overview = useDataQuery(getCabinetOverview, useActiveProfile().id);

  return (
    <Screen title={t('cabinet.balance.screenTitle')} actions={<RefreshCabinetButton />}>
      <Stack>
        {keyStatus.state === 'absent' && (
          <MessageCard
            icon="key"
            title={t('cabinet.balance.notFetchedTitle')}
            message={t('cabinet.balance.estimateMessage')}
          >
            <Button label={t('cabinet.key.add')} onPress={() => navigation.navigate('SignatureKey')} />
          </MessageCard>
        )}
        {overview && <DebtSummary owedMinor={overview.owedMinor} fetchedAt={overview.fetchedAt} />}
        <CabinetNotices overview={overview} />
        {overview?.comparisons.map((comparison) => (
          <ComparisonCard key={comparison.kind} comparison={comparison} />
        ))}
      </Stack>
      {overview && overview.otherAccounts.length > 0 && (
        <Section title={t('cabinet.balance.otherTaxes')}>
          <RowGroup>
            {overview.otherAccounts.map((account, index) => (
              <BalanceRow key={index} title={account.name} balance={account} note={account.taxOfficeName} />
            ))}
          </RowGroup>
        </Section>
      )}
      {overview && <RegistrationCard payerCard={overview.payerCard} />}
      <Button
        variant="secondary"
        icon="external-link"
        label={t('cabinet.balance.openCabinet')}
        onPress={() => openLink(TAX_CABINET_URL)}
      />
    </Screen>
  );
}
