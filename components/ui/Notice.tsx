import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Inline';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress: () => void };
}

const ICONS: Record<Tone, IconName> = {
  accent: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Notice({ message, title, tone = 'neutral', icon = ICONS[tone], action }: Props) {
  const { foreground, background } = tones[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText variant="note" color="secondary">
          {message}
        </AppText>
        {action && (
          <Inline gap="xs" style={styles.action}>
            <AppText variant="link" color={foreground}>
              {action.label}
            </AppText>
            <Icon name="arrow-right" size="small" color={foreground} />
          </Inline>
        )}
      </View>
    </>
  );

  if (action)
    return (
      <Touchable onPress={() => action.onPress()} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1, gap: spacing.xs },
  action: { marginTop: spacing.xxs },
});
