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

/** A label up to this length needs less than the share of the row that a wrapping label reserves. */
const SHORT_LABEL_LENGTH = 11;

/** A label and its value on one line, for breakdowns inside a padded `Card`. */
export function ValueRow({ label, value, note, valueColor, isTotal }: Props) {
  // A single word or a total's larger type would break mid-word, so there the value wraps instead of the label.
  const canLabelWrap = !isTotal && label.includes(' ') && label.length > SHORT_LABEL_LENGTH;

  return (
    <View accessible>
      <View style={styles.row}>
        <AppText
          variant={isTotal ? 'section' : 'body'}
          color={isTotal ? 'text' : 'secondary'}
          style={canLabelWrap && styles.wrappingLabel}
        >
          {label}
        </AppText>
        <AppText variant={isTotal ? 'section' : 'strong'} color={valueColor} style={styles.value}>
          {value}
        </AppText>
      </View>
      {note ? (
        <AppText variant="note" color="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
  wrappingLabel: { flexGrow: 1, flexBasis: '45%' },
  value: { marginLeft: 'auto' },
});
