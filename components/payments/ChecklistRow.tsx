import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Obligation, ObligationStatus } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { formatNumericDate } from '@/utils/format';
import { ObligationRow } from '../tax/ObligationRow';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { describeAllocation } from './describeAllocation';

interface Props {
  obligation: Obligation;
}

const STATUS_TILES: Record<ObligationStatus, ComponentProps<typeof IconTile>> = {
  due: { icon: 'square', tone: 'accent' },
  partly: { icon: 'minus-square', tone: 'warning' },
  overdue: { icon: 'square', tone: 'danger' },
  paid: { icon: 'check', tone: 'success' },
  uncovered: { icon: 'help-circle', tone: 'neutral' },
};

function getRouteName({ kind, status }: Obligation) {
  if (status === 'paid' || status === 'uncovered') return 'Settlement';
  return isTaxKind(kind) ? 'Pay' : 'Filing';
}

export function ChecklistRow({ obligation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: obligationId, kind, status, allocations, paidMinor } = obligation;
  const isTicked = status === 'paid' && allocations.length > 0;

  function describeSettlement(): string {
    const lastAllocation = allocations[allocations.length - 1];
    if (allocations.length === 1) return describeAllocation(t, kind, lastAllocation);
    return t('payments.checklist.severalPayments', {
      count: allocations.length,
      date: formatNumericDate(lastAllocation.date),
    });
  }

  return (
    <ObligationRow
      // A ticked item shows what was paid, which exceeds the calculated amount when its income has no statement.
      obligation={isTicked ? { ...obligation, amountMinor: paidMinor } : obligation}
      leading={<IconTile {...STATUS_TILES[status]} />}
      status={
        isTicked ? (
          <AppText variant="caption" color="success">
            {describeSettlement()}
          </AppText>
        ) : undefined
      }
      onPress={() => navigation.navigate(getRouteName(obligation), { obligationId })}
    />
  );
}
