import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Allocation, Obligation } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { unlinkPayment, unmarkObligation } from '@/services/payments/corrections';
import { getTaxTransfers } from '@/services/payments/getTaxTransfers';
import { formatMoney, formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { describeAllocation } from './describeAllocation';

interface Props {
  obligation: Obligation;
  allocation: Allocation;
}

/** One payment, mark or credit of an obligation, with the action that undoes it. */
export function AllocationCard({ obligation, allocation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const { payments } = useDataQuery(getTaxTransfers, profile.id);
  const payment = payments.find(({ transactionId }) => transactionId === allocation.transactionId);
  const undoKey = payment ? 'unlink' : 'unmark';
  const undoMessage = isTaxKind(obligation.kind)
    ? t(`payments.${undoKey}.message`)
    : t('payments.unmark.returnMessage', { date: formatNumericDate(obligation.dueDate) });
  // The badge above this card already says that the return is not required.
  const rowText =
    allocation.origin === 'notRequired'
      ? {
          title: t('payments.settlement.noAccruals'),
          subtitle: t('payments.settlement.markedOn', { date: formatNumericDate(allocation.date) }),
        }
      : {
          title: describeAllocation(t, obligation.kind, allocation),
          subtitle: payment && (payment.description || payment.counterparty),
        };

  const undoAllocation = useAction(
    () =>
      payment
        ? unlinkPayment(dependencies, profile.id, payment.transactionId)
        : unmarkObligation(dependencies, profile.id, obligation.id),
    { successMessage: t(`payments.${undoKey}.done`) },
  );

  return (
    <>
      <RowGroup>
        <ListRow
          {...rowText}
          value={isTaxKind(obligation.kind) ? formatMoney(allocation.amountMinor) : undefined}
          onPress={
            payment &&
            (() => navigation.navigate('Transaction', { transactionId: payment.transactionId }, { pop: true }))
          }
        >
          {payment && payment.amountMinor > allocation.amountMinor && (
            <AppText variant="note" color="secondary">
              {t('payments.settlement.partOfPayment', { amount: formatMoney(payment.amountMinor) })}
            </AppText>
          )}
        </ListRow>
        {(payment || allocation.origin === 'manual' || allocation.origin === 'notRequired') && (
          <Button
            isCompact
            variant="text"
            label={t(`payments.${undoKey}.action`)}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t(`payments.${undoKey}.title`)}
          message={undoMessage}
          confirmLabel={t(`payments.${undoKey}.action`)}
          onConfirm={undoAllocation.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
