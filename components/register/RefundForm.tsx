import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRefundQuantity } from '@/domain/register/forms';
import { calculateRefund, getRefundableQuantities } from '@/domain/register/refunds';
import type { Receipt } from '@/domain/register/types';
import { useReceiptAction } from '@/hooks/register/useReceiptAction';
import { issueRefund } from '@/services/register/receipts';
import { formatMoney } from '@/utils/format';
import { formatQuantityInput } from '@/utils/registerText';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { RefundItemCard } from './RefundItemCard';

interface Props {
  sale: Receipt;
  refunds: Receipt[];
}

export function RefundForm({ sale, refunds }: Props) {
  const { t } = useTranslation();
  // The new refund is stored before the server answers, and must not count against its own form.
  const [earlierRefunds] = useState(refunds);
  const limits = getRefundableQuantities(sale, earlierRefunds);
  const [texts, setTexts] = useState(limits.map(formatQuantityInput));
  const refundAction = useReceiptAction(issueRefund);

  const parsedQuantities = texts.map((text, index) => parseRefundQuantity(text, limits[index]));
  const quantities = parsedQuantities.map((qty) => qty ?? 0);
  const { totalMinor } = calculateRefund(sale, earlierRefunds, quantities);

  const footer = (
    <>
      <Button
        icon="corner-up-left"
        label={t('register.refund.submit', { amount: formatMoney(totalMinor) })}
        isDisabled={totalMinor <= 0 || parsedQuantities.includes(undefined)}
        isLoading={refundAction.isRunning}
        onPress={() => refundAction.run({ saleId: sale.id, quantities })}
      />
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen
      title={t('register.kinds.refund')}
      subtitle={t('register.receipt.number', { number: sale.fiscalNo })}
      footer={footer}
    >
      <Stack>
        <Notice message={t(`register.refund.${sale.payment}Hint`)} />
        {sale.items.map(
          (item, index) =>
            limits[index] > 0 && (
              <RefundItemCard
                key={index}
                item={item}
                refundableQty={limits[index]}
                text={texts[index]}
                onChangeText={(newText) =>
                  setTexts(texts.map((text, textIndex) => (textIndex === index ? newText : text)))
                }
              />
            ),
        )}
      </Stack>
    </Screen>
  );
}
