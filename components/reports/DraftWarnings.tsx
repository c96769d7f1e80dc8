import { getYear } from '@/domain/dates';
import type { Filing } from '@/domain/filings/types';
import { getYearRange } from '@/domain/periods';
import { useDraftWarnings } from '@/hooks/reports/useDraftWarnings';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { Notice } from '../ui/Notice';

interface Props {
  filing: Filing;
}

export function DraftWarnings({ filing }: Props) {
  const { endDate } = filing.period;
  const yearToDateRange = { ...getYearRange(getYear(endDate)), endDate };

  return useDraftWarnings(filing).map(({ name, message }) =>
    name === 'incompleteIncome' ? (
      <CompletenessNotices key={name} range={yearToDateRange} />
    ) : (
      <Notice key={name} tone="warning" message={message} />
    ),
  );
}
