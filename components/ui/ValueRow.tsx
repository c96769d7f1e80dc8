import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  note?: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A label and its value on one line, for breakdowns inside a padded `Card`. */
export function ValueRow({ label, value, note, valueColor, isTotal }: Props) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant={isTotal ? 'section' : 'body'} color={isTotal ? 'text' : 'secondary'}>
          {label}
        </AppText>
        {note ? (
          <AppText variant="note" color="muted">
            {note}
          </AppText>
        ) : null}
      </View>
      <AppText variant={isTotal ? 'section' : 'strong'} color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
