import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import type { StatementGap } from '@/domain/tax/statementGaps';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getIncomeCompleteness } from '@/services/tax/getIncomeCompleteness';
import { findCashOnlyStartDate } from '@/services/tax/isCashOnly';
import { formatDateRange } from '@/utils/format';
import { Notice } from '../ui/Notice';
import { CashOnlyNotice } from './CashOnlyNotice';

type Cause = 'gaps' | 'missingRates' | 'unreviewed';

interface Props {
  range: DateRange;
  causes?: Cause[];
}

const MAX_LISTED_GAP_COUNT = 3;

/** Why the income of `range` may be wrong, each cause with the way to fix it. Renders nothing when all is known. */
export function CompletenessNotices({ range, causes = ['gaps', 'missingRates', 'unreviewed'] }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const { gaps, missingRateCount, unreviewedCount } = useDataQuery(getIncomeCompleteness, profileId, range);
  const cashStartDate = useDataQuery(findCashOnlyStartDate, profileId);
  const showsGaps = causes.includes('gaps') && gaps.length > 0;

  function describeGap(gap: StatementGap): string {
    const dates = formatDateRange(gap);
    return gap.sourceName
      ? t('tax.completeness.sourceGap', { source: gap.sourceName, dates })
      : t('tax.completeness.gap', { dates });
  }

  const gapLines = gaps.slice(0, MAX_LISTED_GAP_COUNT).map(describeGap);
  if (gaps.length > gapLines.length)
    gapLines.push(t('tax.completeness.moreGaps', { gapCount: gaps.length - gapLines.length }));

  return (
    <>
      {showsGaps && cashStartDate && <CashOnlyNotice range={range} cashStartDate={cashStartDate} />}
      {showsGaps && !cashStartDate && (
        <Notice
          tone="warning"
          title={t('tax.completeness.gapsTitle')}
          message={gapLines.join('\n')}
          action={{ label: t('tax.completeness.gapsAction'), onPress: () => navigation.navigate('Banks') }}
        />
      )}
      {causes.includes('missingRates') && missingRateCount > 0 && (
        <Notice
          tone="warning"
          title={t('tax.completeness.missingRateTitle')}
          message={t('tax.completeness.missingRate', { count: missingRateCount })}
          action={{
            label: t('tax.completeness.missingRateAction'),
            onPress: () =>
              navigation.navigate('TransactionList', {
                title: t('tax.completeness.missingRateAction'),
                filter: { range, hasMissingRate: true },
              }),
          }}
        />
      )}
      {causes.includes('unreviewed') && unreviewedCount > 0 && (
        <Notice
          tone="accent"
          icon="help-circle"
          message={t('tax.completeness.unreviewed', { count: unreviewedCount })}
          action={{ label: t('tax.completeness.unreviewedAction'), onPress: () => navigation.navigate('ReviewQueue') }}
        />
      )}
    </>
  );
}
