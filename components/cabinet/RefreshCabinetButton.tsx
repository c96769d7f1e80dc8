import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes } from '@/constants/theme';
import { useCabinetCheck } from '@/hooks/cabinet/useCabinetCheck';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import { IconButton } from '../ui/IconButton';

export function RefreshCabinetButton() {
  const { t } = useTranslation();
  const { isRunning, startCheck } = useCabinetCheck();
  const { state } = useKeyStatus();

  if (state !== 'valid') return null;
  if (isRunning)
    return (
      <ActivityIndicator
        aria-label={t('cabinet.balance.refreshing')}
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  return <IconButton icon="refresh-cw" label={t('cabinet.balance.refresh')} onPress={startCheck} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
