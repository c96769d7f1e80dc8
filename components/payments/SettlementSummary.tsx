import { useTranslation } from 'react-i18next';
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

  return (
    <Card testID="settlement-summary">
      <Stack>
        <ObligationStatusBadge obligation={obligation} />
        <ValueRow label={t('tax.calculation.dueDate')} value={formatNumericDate(dueDate)} />
        {isTaxKind(kind) && (
          <>
            <ValueRow label={t('tax.calculation.result')} value={formatMoney(amountMinor)} />
            <ValueRow label={t('payments.settlement.allocated')} value={formatMoney(paidMinor)} />
            <Divider />
            <ValueRow
              isTotal
              label={t(status === 'uncovered' ? 'payments.settlement.unverified' : 'payments.settlement.remaining')}
              value={formatMoney(remainingMinor)}
            />
          </>
        )}
      </Stack>
    </Card>
  );
}
