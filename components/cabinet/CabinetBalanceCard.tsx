import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { getCabinetOverview } from '@/services/cabinet/getCabinetOverview';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';
import { BalanceRow } from './BalanceRow';
import { CabinetNotices } from './CabinetNotices';
import { EstimateLabel } from './EstimateLabel';
import { RefreshCabinetButton } from './RefreshCabinetButton';

export function CabinetBalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormats();
  const keyStatus = useKeyStatus();
  const overview = useDataQuery(getCabinetOverview, useActiveProfile().id);
  const openDetails = () => navigation.navigate('CabinetBalance');

  if (keyStatus.state === 'absent') return <EstimateLabel />;
  return (
    <Stack testID="cabinet-card">
      <Inline isSpread>
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            {t('cabinet.balance.title')}
          </AppText>
          {overview && (
            <AppText variant="note" color="muted">
              {t('cabinet.balance.fetchedAt', { time: formatDateTime(overview.fetchedAt) })}
            </AppText>
          )}
        </View>
        <RefreshCabinetButton />
      </Inline>
      <CabinetNotices overview={overview} />
      {overview && (
        <RowGroup>
          {overview.comparisons.map(({ kind, balance }) => (
            <BalanceRow key={kind} title={t(`tax.kinds.${kind}`)} kind={kind} balance={balance} onPress={openDetails} />
          ))}
          {overview.otherAccounts.map((account, index) => (
            <BalanceRow key={index} title={account.name} balance={account} onPress={openDetails} />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
