import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useCopyText } from '@/hooks/payments/useCopyText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  /** What is copied. */
  value: string;
  displayValue?: string;
}

export function CopyRow({ label, value, displayValue = value }: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Touchable
      aria-label={t('payments.pay.copyField', { label, value: displayValue })}
      onPress={() => copyText(value)}
      style={styles.row}
    >
      <View style={styles.body}>
        <AppText variant="note" color="muted">
          {label}
        </AppText>
        <AppText>{displayValue}</AppText>
      </View>
      <Icon name="copy" color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
});
