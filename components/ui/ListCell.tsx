import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that adjacent cells look like a `RowGroup`. */
export function ListCell({ isFirst, isLast, children }: Props) {
  return <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.divider,
  },
  firstCell: { borderTopColor: colors.border, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
