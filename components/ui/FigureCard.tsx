import { StyleSheet } from 'react-native';
import { spacing, type ColorName, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FittedText } from './FittedText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  note?: string;
  noteColor?: ColorName;
  onPress: () => void;
}

/** A key figure. Inside a wrapping `Inline`, these lay out in two columns. */
export function FigureCard({ icon, tone, label, value, note, noteColor = 'muted', onPress }: Props) {
  return (
    <Touchable onPress={() => onPress()} style={styles.cell}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size="small" />
        <AppText variant="caption" color="muted" style={styles.label}>
          {label}
        </AppText>
        <FittedText variant="header">{value}</FittedText>
        {note ? (
          <FittedText variant="caption" color={noteColor}>
            {note}
          </FittedText>
        ) : null}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
  card: { flexGrow: 1, gap: spacing.xxs },
  label: { marginTop: spacing.sm },
});
