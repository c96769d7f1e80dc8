import { useTranslation } from 'react-i18next';
import type { ExpenseCategory } from '@/domain/transactions/expenseCategories';
import type { TransactionClass } from '@/domain/transactions/types';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import {
  resetTransactionClass,
  setExpenseCategory,
  setTransactionClass,
} from '@/services/transactions/editTransaction';
import type { TransactionDetails } from '@/services/transactions/getTransactionDetails';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { CategoryField } from './CategoryField';
import { ClassChips } from './ClassChips';
import { CounterpartyRuleSwitch } from './CounterpartyRuleSwitch';

interface Props {
  details: TransactionDetails;
}

/** Each choice is saved at once. */
export function ClassSection({ details }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { transaction, source } = details;
  const options = { successMessage: t('common.saved') };
  const saveClass = useAction(
    (klass: TransactionClass) => setTransactionClass(dependencies, transaction, klass),
    options,
  );
  const resetClass = useAction(() => resetTransactionClass(dependencies, transaction), options);
  const saveCategory = useAction(
    (category: ExpenseCategory) => setExpenseCategory(dependencies, transaction, category),
    options,
  );

  return (
    <Section title={t('transactions.details.klass')}>
      <Card>
        <ClassChips transaction={transaction} onSelect={saveClass.run} />
        {source.provider !== 'manual' && (
          <AppText variant="note" color="secondary">
            {t(`transactions.reasons.${transaction.reason}`)}
          </AppText>
        )}
        {transaction.klass === 'expense' && transaction.category && (
          <CategoryField value={transaction.category} onChange={saveCategory.run} />
        )}
        {transaction.needsReview && (
          <Button
            isCompact
            variant="tinted"
            icon="check"
            label={t('transactions.review.confirm')}
            onPress={() => saveClass.run(transaction.klass)}
          />
        )}
        {transaction.klassManual && source.provider !== 'manual' && (
          <Button isCompact variant="secondary" label={t('transactions.details.resetClass')} onPress={resetClass.run} />
        )}
      </Card>
      <CounterpartyRuleSwitch details={details} />
    </Section>
  );
}
