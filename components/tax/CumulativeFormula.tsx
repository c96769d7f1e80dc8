import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { CumulativeTrace, RateLine } from '@/domain/tax/types';
import { formatDateRange, formatMoney, formatPercent } from '@/utils/format';
import { Divider } from '../ui/Divider';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  trace: CumulativeTrace;
}

export function CumulativeFormula({ trace }: Props) {
  const { t } = useTranslation();
  const { lines, incomeRange, quarterIncomeMinor, yearToDateMinor, filedYearToDateMinor, previousMinor } = trace;
  const hasSeveralRates = lines.length > 1;
  const isFiled = filedYearToDateMinor !== undefined;

  function getBaseLabel({ base, ratePercent }: RateLine): string {
    if (base === 'income' && hasSeveralRates)
      return t('tax.calculation.incomeAtRate', { rate: formatPercent(ratePercent) });
    return t(`tax.calculation.bases.${base}`);
  }

  return (
    <>
      {previousMinor !== 0 && (
        <>
          <ValueRow label={t('home.periodCard.income')} value={formatMoney(quarterIncomeMinor)} />
          <Divider />
        </>
      )}
      {lines.map((line) => (
        <Fragment key={line.ratePercent}>
          <ValueRow
            label={getBaseLabel(line)}
            note={formatDateRange(incomeRange)}
            value={formatMoney(line.baseMinor)}
          />
          <ValueRow label={t('tax.calculation.rate')} value={`× ${formatPercent(line.ratePercent)}`} />
          {hasSeveralRates && (
            <>
              <ValueRow label={t('tax.calculation.lineResult')} value={formatMoney(line.resultMinor)} />
              <Divider />
            </>
          )}
        </Fragment>
      ))}
      {(previousMinor !== 0 || isFiled || hasSeveralRates) && (
        <ValueRow label={t('tax.calculation.yearToDate')} value={formatMoney(yearToDateMinor)} />
      )}
      {isFiled && <ValueRow label={t('tax.calculation.filedYearToDate')} value={formatMoney(filedYearToDateMinor)} />}
      {previousMinor !== 0 && <ValueRow label={t('tax.calculation.previous')} value={formatMoney(-previousMinor)} />}
    </>
  );
}
