import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CumulativeFormula } from '@/components/tax/CumulativeFormula';
import { CumulativeNotices } from '@/components/tax/CumulativeNotices';
import { DeadlineDetails } from '@/components/tax/DeadlineDetails';
import { FixedFormula } from '@/components/tax/FixedFormula';
import { ObligationStatusBadge } from '@/components/tax/ObligationStatusBadge';
import { IncomePreview } from '@/components/transactions/IncomePreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { findObligation } from '@/services/payments/getObligations';
import { formatMoney } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

export function HowCalculatedScreen({ route: { params } }: ScreenProps<{ obligationId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getFullTitle } = useObligationText();
  const obligation = useDataQuery(findObligation, useActiveProfile().id, params.obligationId);

  if (!obligation) {
    return (
      <SheetScreen title={t('tax.calculation.title')}>
        <Notice message={t('tax.status.nothingToPay')} />
      </SheetScreen>
    );
  }

  if (!isTaxKind(obligation.kind)) {
    return (
      <SheetScreen title={t('tax.calculation.title')} subtitle={getFullTitle(obligation)}>
        <DeadlineDetails obligation={obligation} />
      </SheetScreen>
    );
  }

  const { kind, calcTrace, amountMinor, paidMinor, remainingMinor, status } = obligation;
  const payButton = remainingMinor > 0 && (
    <Button
      label={t('tax.calculation.pay', { amount: formatMoney(remainingMinor) })}
      variant={status === 'uncovered' ? 'secondary' : 'primary'}
      onPress={() => navigation.dispatch(StackActions.replace('Pay', params))}
    />
  );
  return (
    <SheetScreen title={t('tax.calculation.title')} subtitle={getFullTitle(obligation)} footer={payButton}>
      <Card testID="formula">
        {calcTrace.formula === 'fixed' && <FixedFormula trace={calcTrace} isQuarterly={kind === 'esv'} />}
        {calcTrace.formula === 'cumulative' && <CumulativeFormula trace={calcTrace} />}
        <Divider />
        <ValueRow isTotal label={t('tax.calculation.result')} value={formatMoney(amountMinor)} />
      </Card>
      {calcTrace.formula === 'cumulative' && <CumulativeNotices obligation={obligation} trace={calcTrace} />}
      <RowGroup>
        <ListRow
          title={t('tax.calculation.payments')}
          value={formatMoney(paidMinor)}
          onPress={() => navigation.navigate('Settlement', params)}
        >
          <ObligationStatusBadge obligation={obligation} />
        </ListRow>
      </RowGroup>
      {calcTrace.formula === 'cumulative' && <IncomePreview range={calcTrace.incomeRange} />}
      <DeadlineDetails obligation={obligation} />
    </SheetScreen>
  );
}
