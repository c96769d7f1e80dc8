import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { formatMoney, formatNumericDate } from '@/utils/format';
import { ObligationStatusBadge } from '../tax/ObligationStatusBadge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  obligation: Obligation;
}

export function SettlementSummary({ obligation }: Props) {
  const { t } = useTranslation();
  const { kind, status, dueDate, amountMinor, paidMinor, remainingMinor } = obligation;
  const isPaid = status === 'paid';
  const remainderKey = status === 'uncovered' ? 'unverified' : 'remaining';

  return (
    <Card testID="settlement-summary">
      <ObligationStatusBadge obligation={obligation} showsRemainder={false} />
      {isTaxKind(kind) && (
        <>
          <Stack accessible gap="xxs">
            <AppText color="secondary">{t(`payments.settlement.${isPaid ? 'allocated' : remainderKey}`)}</AppText>
            <FittedText variant="title">{formatMoney(isPaid ? paidMinor : remainingMinor)}</FittedText>
          </Stack>
          <Divider />
          <ValueRow label={t('tax.calculation.result')} value={formatMoney(amountMinor)} />
          {!isPaid && <ValueRow label={t('payments.settlement.allocated')} value={formatMoney(paidMinor)} />}
        </>
      )}
      <ValueRow label={t('tax.calculation.dueDate')} value={formatNumericDate(dueDate)} />
    </Card>
  );
}
