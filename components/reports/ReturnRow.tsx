import { useTranslation } from 'react-i18next';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { TaxReturn } from '@/services/filings/returns';
import { OBLIGATION_ICONS, ObligationRow } from '../tax/ObligationRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ReturnStatusBadge } from './ReturnStatusBadge';

interface Props {
  taxReturn: TaxReturn;
  onPress: () => void;
}

export function ReturnRow({ taxReturn, onPress }: Props) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const { type, period, obligation } = taxReturn;
  const badge = <ReturnStatusBadge taxReturn={taxReturn} />;

  if (obligation) return <ObligationRow obligation={obligation} status={badge} onPress={onPress} />;
  return (
    <ListRow
      leading={<IconTile icon={OBLIGATION_ICONS[type]} />}
      title={t(`tax.kinds.${type}`)}
      subtitle={formatPeriod(period)}
      onPress={onPress}
    >
      {badge}
    </ListRow>
  );
}
