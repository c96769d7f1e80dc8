import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AllocationList } from '@/components/payments/AllocationList';
import { IncomeNotices } from '@/components/payments/IncomeNotices';
import { MissingObligationCard } from '@/components/payments/MissingObligationCard';
import { SettlementActions } from '@/components/payments/SettlementActions';
import { SettlementSummary } from '@/components/payments/SettlementSummary';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { isOutstanding } from '@/domain/payments/checklist';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { findObligation } from '@/services/payments/getObligations';
import { capitalizeText, formatMoney } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

export function SettlementScreen({ route }: ScreenProps<{ obligationId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle, getPeriodName } = useObligationText();
  const obligation = useDataQuery(findObligation, useActiveProfile().id, route.params.obligationId);

  if (!obligation) {
    return (
      <Screen title={t('payments.checklist.title')}>
        <MissingObligationCard />
      </Screen>
    );
  }

  const isPayment = isTaxKind(obligation.kind);
  const isUncovered = obligation.status === 'uncovered';
  const isPaymentUnseen = isUncovered || (obligation.status === 'overdue' && !obligation.isCoveredByStatements);
  const footer = isOutstanding(obligation) && (
    <Button
      variant={isUncovered ? 'secondary' : 'primary'}
      label={
        isPayment
          ? t('tax.calculation.pay', { amount: formatMoney(obligation.remainingMinor) })
          : t('payments.settlement.openReturn')
      }
      onPress={() => navigation.navigate(isPayment ? 'Pay' : 'Filing', route.params, { pop: true })}
    />
  );

  return (
    <Screen title={getTitle(obligation)} subtitle={capitalizeText(getPeriodName(obligation))} footer={footer}>
      <SettlementSummary obligation={obligation} />
      {isPaymentUnseen && isPayment && (
        <Notice
          message={t(isUncovered ? 'payments.settlement.uncovered' : 'payments.settlement.unseenPayment')}
          action={{ label: t('payments.checklist.addStatement'), onPress: () => navigation.navigate('Banks') }}
        />
      )}
      {isUncovered && !isPayment && <Notice message={t('payments.settlement.unknownFiling')} />}
      {!isUncovered && <IncomeNotices obligation={obligation} />}
      <AllocationList obligation={obligation} />
      <SettlementActions obligation={obligation} />
    </Screen>
  );
}
