import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerSection } from '@/domain/insights/ledger';
import { useDateFormats } from '@/hooks/useDateFormats';
import { capitalizeText, formatMoney } from '@/utils/format';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { LedgerDayRow } from './LedgerDayRow';

interface Props {
  section: LedgerSection;
  isInitiallyExpanded: boolean;
}

export function LedgerMonth({ section: { range, days, totalMinor }, isInitiallyExpanded }: Props) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasDays = days.length > 0;

  return (
    <RowGroup>
      <ListRow
        title={capitalizeText(formatPeriod(range))}
        subtitle={hasDays ? t('insights.ledger.dayCount', { count: days.length }) : t('insights.ledger.noDays')}
        value={formatMoney(totalMinor)}
        actionIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={hasDays ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && days.map((day) => <LedgerDayRow key={day.date} day={day} />)}
    </RowGroup>
  );
}
