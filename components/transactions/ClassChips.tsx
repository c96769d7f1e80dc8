import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { CLASSES_BY_DIRECTION, getDirection } from '@/domain/transactions/directions';
import type { Transaction, TransactionClass } from '@/domain/transactions/types';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { Chip } from '../ui/Chip';

interface Props {
  transaction: Transaction;
  onSelect: (klass: TransactionClass) => void;
}

export function ClassChips({ transaction, onSelect }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  return (
    <View role="radiogroup" aria-label={t('transactions.details.klass')} style={styles.chips}>
      {CLASSES_BY_DIRECTION[getDirection(transaction)].map((klass) => (
        <View key={klass} style={[styles.cell, isCompact && styles.compactCell]}>
          <Chip
            label={t(`transactions.classes.${klass}`)}
            isSelected={klass === transaction.klass}
            onPress={() => onSelect(klass)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { flexGrow: 1, minWidth: '50%', paddingHorizontal: spacing.xs },
  // Still at most two in a row, but a long label may take more than half.
  compactCell: { minWidth: '34%' },
});
