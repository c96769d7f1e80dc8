import { useTranslation } from 'react-i18next';
import type { FixedTrace } from '@/domain/tax/types';
import { formatMoney, formatPercent } from '@/utils/format';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  trace: FixedTrace;
  isQuarterly: boolean;
}

const QUARTER_MONTH_COUNT = 3;

export function FixedFormula({ trace: { line, rateOrigin, monthCount }, isQuarterly }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <ValueRow label={t(`tax.calculation.bases.${line.base}`)} value={formatMoney(line.baseMinor)} />
      <ValueRow
        label={t('tax.calculation.rate')}
        note={rateOrigin && t(`tax.calculation.rateOrigins.${rateOrigin}`)}
        value={`× ${formatPercent(line.ratePercent)}`}
      />
      {isQuarterly && (
        <>
          <ValueRow label={t('tax.calculation.monthlyAmount')} value={formatMoney(line.resultMinor)} />
          <ValueRow
            label={t('tax.calculation.monthCount')}
            note={monthCount < QUARTER_MONTH_COUNT ? t('tax.calculation.registrationMonth') : undefined}
            value={`× ${monthCount}`}
          />
        </>
      )}
    </>
  );
}
