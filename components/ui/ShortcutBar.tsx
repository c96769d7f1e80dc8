import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  shortcuts: { icon: IconName; label: string; onPress: () => void; isDisabled?: boolean }[];
}

/** A card with up to four round actions. */
export function ShortcutBar({ shortcuts }: Props) {
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable key={label} disabled={isDisabled} onPress={() => onPress()} style={styles.shortcut}>
          <IconTile icon={icon} size="large" isOutlined />
          <AppText variant="caption" color="secondary" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  // Columns are equal unless a label needs more than its share.
  shortcut: { flexGrow: 1, minWidth: '21%', alignItems: 'center', gap: spacing.sm },
});
