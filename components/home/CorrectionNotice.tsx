import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { listIncomeChanges } from '@/services/filings/incomeChanges';
import { formatSignedMoney } from '@/utils/format';
import { Notice } from '../ui/Notice';

/** Leads to the earliest filed declaration that needs a correction. */
export function CorrectionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useDateFormats();
  const change = useDataQuery(listIncomeChanges, useActiveProfile().id).at(0);

  if (!change) return null;
  const { obligationId, reason, period, declaredMinor, currentMinor } = change;
  return (
    <Notice
      tone="warning"
      title={t('tax.calculation.correctionTitle')}
      message={t(`reports.correction.${reason}.summary`, {
        period: formatPeriod(period),
        amount: formatSignedMoney(currentMinor - declaredMinor),
      })}
      action={{
        label: t('payments.settlement.openReturn'),
        onPress: () => navigation.navigate('Filing', { obligationId }),
      }}
    />
  );
}
