import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CenteredLayout } from '@/components/ui/CenteredLayout';
import { Stack } from '@/components/ui/Stack';
import { sizes } from '@/constants/theme';
import { useAppLock } from '@/hooks/useAppLock';

interface Props {
  children: ReactNode;
}

/** Covers the screens while the app is locked or in the app switcher. They stay mounted, so no input is lost. */
export function LockGate({ children }: Props) {
  const { t } = useTranslation();
  const { isLocked, isContentHidden, unlockApp } = useAppLock();

  return (
    <>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          <CenteredLayout>
            <Stack gap="lg" style={styles.heading}>
              <AppLogo size={sizes.tile.hero} />
              <AppText role="heading" variant="figure" align="center">
                {t(isLocked ? 'settings.lock.locked' : 'common.appName')}
              </AppText>
            </Stack>
            {isLocked && <Button label={t('settings.lock.unlock')} icon="unlock" onPress={unlockApp} />}
          </CenteredLayout>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  heading: { alignItems: 'center' },
});
