import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Shown opposite the title, or under it when both do not fit. */
  value?: string;
  valueColor?: ColorName;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Extra lines under the subtitle, such as a `Badge`. */
  children?: ReactNode;
  onPress?: () => void;
  /** The icon at the end of a pressable row that has no `trailing`. Defaults to a chevron, where there is room. */
  actionIcon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  leading,
  trailing,
  children,
  onPress,
  actionIcon,
  isDisabled,
  accessibilityLabel,
  testID,
}: Props) {
  const isCompact = useIsCompactLayout();
  const endIcon = actionIcon ?? (isCompact && leading ? undefined : 'chevron-right');
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="strong" color={valueColor}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle ? (
          <AppText variant="note" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && endIcon && <Icon name={endIcon} color="muted" />)}
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
