import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { getFullName } from '@/domain/payroll/employment';
import type { CalculatedWage, PayrollTax, WageLine } from '@/domain/payroll/types';
import type { RuleYear } from '@/domain/tax/ruleYears';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatMoney, formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  tax: PayrollTax;
  wages: CalculatedWage[];
  ruleYear: RuleYear;
  onClose: () => void;
}

function formatFormula({ baseMinor, ratePercent }: WageLine): string {
  return `${formatMoney(baseMinor)} × ${formatPercent(ratePercent)}`;
}

/** How calculated, for one tax on a month's wages. */
export function PayrollTaxSheet({ tax, wages, ruleYear, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useDateFormats();
  const { kind, period, amountMinor, dueDate, safePaymentDate, latestDate } = tax;
  const limits = { minWage: formatMoney(ruleYear.minWage), maxBase: formatMoney(ruleYear.wages.esvMaxBase) };

  return (
    <BottomSheet
      title={t('tax.calculation.title')}
      subtitle={t('tax.titleWithPeriod', { title: t(`reports.payroll.taxes.${kind}`), period: formatPeriod(period) })}
      onClose={onClose}
    >
      <Card>
        {wages.map(({ employee, shortfallEsv, [kind]: line }) => (
          <Fragment key={employee.id}>
            <ValueRow label={getFullName(employee)} note={formatFormula(line)} value={formatMoney(line.resultMinor)} />
            {kind === 'esv' && shortfallEsv && (
              <ValueRow
                label={t('reports.payroll.shortfall')}
                note={formatFormula(shortfallEsv)}
                value={formatMoney(shortfallEsv.resultMinor)}
              />
            )}
            <Divider />
          </Fragment>
        ))}
        <ValueRow isTotal label={t('tax.calculation.result')} value={formatMoney(amountMinor)} />
      </Card>
      <AppText variant="note" color="muted">
        {kind === 'esv' ? t('reports.payroll.esvRule', limits) : t('reports.payroll.withholdingRule')}
      </AppText>
      <RowGroup>
        <ListRow
          title={t('tax.calculation.dueDate')}
          value={formatDate(dueDate)}
          subtitle={t('reports.payroll.deadlineRule', { date: formatDate(latestDate) })}
        />
        {safePaymentDate !== dueDate && (
          <ListRow title={t('tax.calculation.safeDate')} value={formatDate(safePaymentDate)} />
        )}
        <ListRow
          title={t('tax.calculation.ruleYear')}
          value={String(ruleYear.year)}
          subtitle={ruleYear.legalReferences.wages}
        />
      </RowGroup>
    </BottomSheet>
  );
}
