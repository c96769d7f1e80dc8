import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatKyivTime, getKyivDate } from '@/domain/dates';
import { getNetTakings } from '@/domain/register/totals';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { ShiftSummary } from '@/services/register/queries';
import { formatMoney } from '@/utils/format';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

interface Props {
  summary: ShiftSummary;
}

export function ShiftRow({ summary: { shift, totals } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormats();
  const openDate = getKyivDate(shift.openedAt);
  const hours = [shift.openedAt, shift.closedAt].flatMap((instant) =>
    instant ? formatKyivTime(instant, getKyivDate(instant) === openDate ? 'HH:mm' : 'HH:mm\u00a0(dd.MM)') : [],
  );

  return (
    <ListRow
      title={formatDate(openDate)}
      subtitle={`${hours.join('–')} · ${t('register.shift.saleCount', { count: totals.sales.receiptCount })}`}
      value={formatMoney(getNetTakings(totals))}
      onPress={() => navigation.navigate('ShiftReport', { shiftId: shift.id })}
    >
      {shift.status === 'open' && <Badge tone="success" icon="unlock" label={t('register.shift.openBadge')} />}
      {shift.isTest && <Badge tone="warning" icon="tool" label={t('register.testMode.title')} />}
    </ListRow>
  );
}
