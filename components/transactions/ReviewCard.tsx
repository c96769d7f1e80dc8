import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { ClassificationReason } from '@/domain/classification/types';
import { canHavePercentRule, type PercentSetting } from '@/domain/transactions/counterpartyRules';
import type { AmountIssue, Transaction, TransactionClass } from '@/domain/transactions/types';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { ClassChips } from './ClassChips';
import { PercentSheet } from './PercentSheet';
import { TaxableAmountSheet } from './TaxableAmountSheet';
import { TransactionRow } from './TransactionRow';

interface Props {
  transaction: Transaction;
  onDecide: (klass: TransactionClass) => void;
}

/** A row with one of these reasons is in the queue for its amount alone. */
const CERTAIN_REASONS: ClassificationReason[] = [
  'defaultCredit',
  'fromDistributionAccount',
  'counterpartyRule',
  'cashEntry',
  'registerReceipt',
];

const SETTINGS_BY_ISSUE: Partial<Record<AmountIssue, PercentSetting>> = {
  feeNotStated: 'feePercent',
  vatNotStated: 'vatPercent',
};

export function ReviewCard({ transaction, onDecide }: Props) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { klass, reason, amountIssue } = transaction;
  const setting = amountIssue && canHavePercentRule(transaction) ? SETTINGS_BY_ISSUE[amountIssue] : undefined;
  const editLabel = setting ? t(`transactions.${setting}.action`) : t('transactions.amount.edit');
  const closeSheet = () => setIsEditing(false);

  return (
    <Card isPadded={false}>
      <TransactionRow isDetailed transaction={transaction} />
      <Divider />
      <Stack gap="sm" style={styles.decision}>
        {!CERTAIN_REASONS.includes(reason) && (
          <>
            <AppText variant="note" color="secondary">
              {t(`transactions.reasons.${reason}`)}
            </AppText>
            <ClassChips transaction={transaction} onSelect={onDecide} />
          </>
        )}
        {amountIssue && (
          <Notice
            tone="warning"
            message={t(`transactions.amountIssues.${amountIssue}`)}
            action={{ label: editLabel, onPress: () => setIsEditing(true) }}
          />
        )}
        <Button
          isCompact
          variant="tinted"
          icon="check"
          label={t('transactions.review.confirm')}
          onPress={() => onDecide(klass)}
        />
      </Stack>
      {isEditing && setting && <PercentSheet transaction={transaction} setting={setting} onClose={closeSheet} />}
      {isEditing && !setting && <TaxableAmountSheet transaction={transaction} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  decision: { padding: spacing.md },
});
