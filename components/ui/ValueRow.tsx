import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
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
/** A word that is wider than that share in a compact layout. */
const LONG_WORD_PATTERN = /\S{13}/;

/** A label and its value on one line, for breakdowns inside a padded `Card`. */
export function ValueRow({ label, value, note, valueColor, isTotal }: Props) {
  const isCompact = useIsCompactLayout();
  const hasLongWord = isCompact && LONG_WORD_PATTERN.test(label);
  // A single or long word, or a total's larger type, would break mid-word, so there the value wraps instead.
  const canLabelWrap = !isTotal && !hasLongWord && label.includes(' ') && label.length > SHORT_LABEL_LENGTH;
  const noteText = note ? (
    <AppText variant="note" color="muted">
      {note}
    </AppText>
  ) : null;

  return (
    <View accessible>
      <View style={styles.row}>
        <View style={[styles.label, canLabelWrap && styles.wrappingLabel]}>
          <AppText variant={isTotal ? 'section' : 'body'} color={isTotal ? 'text' : 'secondary'}>
            {label}
          </AppText>
          {/* In a compact layout the value often wraps, and must not separate the note from its label. */}
          {isCompact && noteText}
        </View>
        <AppText variant={isTotal ? 'section' : 'strong'} color={valueColor} style={styles.value}>
          {value}
        </AppText>
      </View>
      {!isCompact && noteText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
  label: { flexShrink: 1 },
  wrappingLabel: { flexGrow: 1, flexBasis: '45%' },
  value: { marginLeft: 'auto' },
});
