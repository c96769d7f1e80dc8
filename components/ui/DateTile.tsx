import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { useDateFormats } from '@/hooks/useDateFormats';
import { AppText } from './AppText';

interface Props {
  date: IsoDate;
}

/** The day and month, in the position of a row's `IconTile`. */
export function DateTile({ date }: Props) {
  const { formatShortMonth } = useDateFormats();
  return (
    <View style={styles.tile}>
      <AppText variant="strong" color="accentText">
        {Number(date.slice(-2))}
      </AppText>
      <AppText variant="tab" color="accentText">
        {formatShortMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tile.row,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
