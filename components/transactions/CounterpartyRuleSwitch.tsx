import { useTranslation } from 'react-i18next';
import { getRuleDirections, RULE_EXEMPT_REASONS } from '@/domain/transactions/counterpartyRules';
import { getDirection } from '@/domain/transactions/directions';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { setCounterpartyClassRule } from '@/services/transactions/counterpartyRules';
import { MAX_RULE_TARGET_COUNT, type TransactionDetails } from '@/services/transactions/getTransactionDetails';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface Props {
  details: TransactionDetails;
}

export function CounterpartyRuleSwitch({ details: { transaction, rule, ruleTargetCount } }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const saveRule = useAction((isEnabled: boolean) => setCounterpartyClassRule(dependencies, transaction, isEnabled), {
    successMessage: t('common.saved'),
  });
  const { klass, reason, category, categoryManual, counterpartyKey, isCash } = transaction;
  if (isCash || counterpartyKey === null || RULE_EXEMPT_REASONS.includes(reason)) return null;

  const directions = getRuleDirections(klass, getDirection(transaction));
  const rowCount = ruleTargetCount < MAX_RULE_TARGET_COUNT ? ruleTargetCount : `${ruleTargetCount}+`;
  const scopeText =
    ruleTargetCount > 0 ? t('transactions.rule.scope', { rowCount }) : t('transactions.rule.futureScope');
  return (
    <RowGroup>
      <SwitchRow
        title={t(`transactions.rule.${directions.length > 1 ? 'both' : directions[0]}`)}
        subtitle={saveRule.isRunning ? t('transactions.rule.applying') : scopeText}
        value={rule?.klass === klass && (!categoryManual || rule.category === category)}
        isDisabled={saveRule.isRunning}
        onChange={saveRule.run}
      />
    </RowGroup>
  );
}
