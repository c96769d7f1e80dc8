import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Obligation, ObligationStatus } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { capitalizeText, formatMoney, formatNumericDate } from '@/utils/format';
import { ObligationRow } from '../tax/ObligationRow';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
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

function getRouteName({ kind, status, remainingMinor }: Obligation) {
  if (status === 'paid' || status === 'uncovered') return 'Settlement';
  if (!isTaxKind(kind)) return 'Filing';
  return remainingMinor > 0 ? 'Pay' : 'HowCalculated';
}

export function ChecklistRow({ obligation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle, getPeriodName } = useObligationText();
  const { id: obligationId, kind, status, allocations, paidMinor } = obligation;
  const lastAllocation = allocations.at(-1);
  const tile = <IconTile {...STATUS_TILES[status]} />;
  const openItem = () => navigation.navigate(getRouteName(obligation), { obligationId });

  if (status !== 'paid' || !lastAllocation)
    return <ObligationRow obligation={obligation} leading={tile} onPress={openItem} />;

  return (
    <ListRow
      testID={obligationId}
      leading={tile}
      title={getTitle(obligation)}
      subtitle={capitalizeText(getPeriodName(obligation))}
      // What was paid exceeds the calculated amount when the period's income has no statement.
      value={isTaxKind(kind) ? formatMoney(paidMinor) : undefined}
      valueColor="muted"
      onPress={openItem}
    >
      <AppText variant="caption" color="success">
        {allocations.length === 1
          ? describeAllocation(t, kind, lastAllocation)
          : t('payments.checklist.severalPayments', {
              count: allocations.length,
              date: formatNumericDate(lastAllocation.date),
            })}
      </AppText>
    </ListRow>
  );
}
