import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Inline } from '../ui/Inline';
import { ScreenLayout } from '../ui/ScreenLayout';
import { Stack } from '../ui/Stack';

interface Props {
  stepIndex: number;
  stepCount: number;
  title: string;
  subtitle: string;
  children: ReactNode;
  footer: ReactNode;
  headerAction?: ReactNode;
  onBack?: () => void;
}

export function StepLayout({ stepIndex, stepCount, title, subtitle, children, footer, headerAction, onBack }: Props) {
  const { t } = useTranslation();
  useAndroidBackButton(onBack);

  const header = (
    <Inline gap="lg">
      {onBack ? (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      ) : (
        <AppLogo size={sizes.touchTarget} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step: stepIndex + 1, stepCount })}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      {headerAction}
    </Inline>
  );

  return (
    <ScreenLayout key={stepIndex} header={header} footer={footer}>
      <Stack gap="sm">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="label" color="muted">
          {subtitle}
        </AppText>
      </Stack>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.accentPale },
  reached: { backgroundColor: colors.accent },
});
