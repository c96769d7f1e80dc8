import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear, shiftMonths } from '@/domain/dates';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import { getRuleYear } from '@/domain/tax/ruleYears';
import { canHavePercentRule, type PercentSetting } from '@/domain/transactions/counterpartyRules';
import { canAffectIncome } from '@/domain/transactions/directions';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import type { TransactionDetails } from '@/services/transactions/getTransactionDetails';
import { formatNumericDate, formatPercent } from '@/utils/format';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { AmountBreakdown } from './AmountBreakdown';
import { PercentSheet } from './PercentSheet';
import { TaxableAmountSheet } from './TaxableAmountSheet';

interface Props {
  details: TransactionDetails;
}

/** Repayable aid that is not returned within this term becomes income (ПКУ 292.11). */
const AID_TERM_MONTH_COUNT = 12;

export function TaxableSection({ details: { transaction, rule } }: Props) {
  const { t } = useTranslation();
  const { taxRegimes, regDate } = useActiveProfile();
  const [editedField, setEditedField] = useState<'amount' | PercentSetting>();
  const { klass, date, amountMinor, amountIssue } = transaction;
  const percentSettings: PercentSetting[] = getTaxRegime(taxRegimes, date).vatPayer
    ? ['feePercent', 'vatPercent']
    : ['feePercent'];
  const closeSheet = () => setEditedField(undefined);

  return (
    <Section title={t('transactions.amount.title')}>
      {amountIssue && <Notice tone="warning" message={t(`transactions.amountIssues.${amountIssue}`)} />}
      <AmountBreakdown transaction={transaction} />
      {canAffectIncome(transaction) && (date < regDate || !getRuleYear(getYear(date))) && (
        <Notice
          message={t(date < regDate ? 'transactions.amount.beforeRegistration' : 'transactions.amount.noRules')}
        />
      )}
      {klass === 'loan' && amountMinor > 0 && (
        <Notice
          message={t('transactions.amount.aidTerm', {
            date: formatNumericDate(shiftMonths(date, AID_TERM_MONTH_COUNT)),
          })}
        />
      )}
      {canAffectIncome(transaction) && (
        <RowGroup>
          <ListRow title={t('transactions.amount.edit')} onPress={() => setEditedField('amount')} />
          {canHavePercentRule(transaction) &&
            percentSettings.map((setting) => (
              <ListRow
                key={setting}
                title={t(`transactions.${setting}.title`)}
                value={rule?.[setting] ? formatPercent(rule[setting]) : undefined}
                onPress={() => setEditedField(setting)}
              />
            ))}
        </RowGroup>
      )}
      {editedField === 'amount' && <TaxableAmountSheet transaction={transaction} onClose={closeSheet} />}
      {editedField && editedField !== 'amount' && (
        <PercentSheet
          transaction={transaction}
          setting={editedField}
          savedPercent={rule?.[editedField]}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
