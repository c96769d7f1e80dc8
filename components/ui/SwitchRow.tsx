import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '@/constants/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_COLORS = { thumbColor: colors.card, activeThumbColor: colors.card };

/** The whole row toggles, because the switch alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, leading, value, onChange, isDisabled }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} trackColor={{ false: colors.controlBorder, true: colors.accent }} {...THUMB_COLORS} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
