import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalculatedPayroll, PayrollTax } from '@/domain/payroll/types';
import type { RuleYear } from '@/domain/tax/ruleYears';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { formatMoney } from '@/utils/format';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { PayrollTaxSheet } from './PayrollTaxSheet';

interface Props {
  payroll: CalculatedPayroll;
  ruleYear: RuleYear;
  /** The last row of the card. */
  children: ReactNode;
}

export function PayrollTaxes({ payroll, ruleYear, children }: Props) {
  const { t } = useTranslation();
  const { getDeadlineText } = useObligationText();
  const [explainedTax, setExplainedTax] = useState<PayrollTax>();

  function getStatusText(tax: PayrollTax): string {
    const deadline = getDeadlineText(tax);
    if (tax.uncertainty) return t('reports.payroll.unknownRemainderDeadline', { deadline });
    if (tax.paidMinor === 0 || payroll.areTaxesPaid) return t('reports.payroll.deadline', { deadline });
    if (tax.remainingMinor === 0) return t('reports.payroll.paidByStatement');
    return t('reports.payroll.partlyPaid', { amount: formatMoney(tax.remainingMinor), deadline });
  }

  return (
    <Section title={t('reports.payroll.taxesTitle')}>
      <RowGroup>
        {payroll.taxes.map((tax) => (
          <ListRow
            key={tax.kind}
            title={t(`reports.payroll.taxes.${tax.kind}`)}
            value={formatMoney(tax.amountMinor)}
            subtitle={getStatusText(tax)}
            onPress={() => setExplainedTax(tax)}
          />
        ))}
        {children}
      </RowGroup>
      {explainedTax && (
        <PayrollTaxSheet
          tax={explainedTax}
          wages={payroll.wages}
          ruleYear={ruleYear}
          onClose={() => setExplainedTax(undefined)}
        />
      )}
    </Section>
  );
}
