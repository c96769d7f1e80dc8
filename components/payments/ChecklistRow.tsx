import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import type { Obligation, ObligationStatus } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { capitalizeText, formatMoney, formatNumericDate } from '@/utils/format';
import { OBLIGATION_ICONS, ObligationRow } from '../tax/ObligationRow';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { describeAllocation } from './describeAllocation';
import { OpenReturnBadge } from './OpenReturnBadge';

interface Props {
  obligation: Obligation;
}

const STATUS_TONES: Record<ObligationStatus, Tone> = {
  due: 'accent',
  partly: 'warning',
  overdue: 'danger',
  paid: 'success',
  uncovered: 'neutral',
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
  const tile = <IconTile icon={status === 'paid' ? 'check' : OBLIGATION_ICONS[kind]} tone={STATUS_TONES[status]} />;
  const openItem = () => navigation.navigate(getRouteName(obligation), { obligationId });

  if (status !== 'paid' || !lastAllocation) {
    const badge = isTaxKind(kind) ? undefined : <OpenReturnBadge obligation={obligation} />;
    return <ObligationRow obligation={obligation} leading={tile} status={badge} onPress={openItem} />;
  }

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
