import { useTranslation } from 'react-i18next';
import { sumBy } from '@/domain/collections';
import type { Receipt } from '@/domain/register/types';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';
import { ReceiptStatusBadge } from './ReceiptStatusBadge';

interface Props {
  receipt: Receipt;
  refunds: Receipt[];
  isTest: boolean;
}

/** What the cashier needs at a glance: the amount, the change and whether the server has the receipt. */
export function ReceiptSummary({ receipt: { status, totalMinor, providedMinor, fiscalNo }, refunds, isTest }: Props) {
  const { t } = useTranslation();
  const refundedMinor = sumBy(refunds, (refund) => refund.totalMinor);

  return (
    <Card testID="receipt-summary">
      <Stack gap="xs">
        <ReceiptStatusBadge status={status} />
        <FittedText variant="title">{formatMoney(totalMinor)}</FittedText>
        {fiscalNo !== null && (
          <AppText selectable color="secondary">
            {t(isTest ? 'register.receipt.testNumber' : 'register.receipt.number', { number: fiscalNo })}
          </AppText>
        )}
        {status !== 'fiscal' && (
          <AppText variant="note" color="muted">
            {t(`register.receipt.${status}Hint`)}
          </AppText>
        )}
      </Stack>
      {providedMinor !== null && (
        <ValueRow
          isTotal
          label={t('register.sale.change')}
          value={formatMoney(providedMinor - totalMinor)}
          valueColor="accentText"
        />
      )}
      {refundedMinor > 0 && (
        <ValueRow label={t('register.refund.refunded')} value={formatMoney(refundedMinor)} valueColor="danger" />
      )}
    </Card>
  );
}
