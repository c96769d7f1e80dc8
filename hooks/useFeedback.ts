import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '@/utils/errorMessages';
import { useDependencies } from './useDependencies';

const VISIBILITY_MS = { success: 2500, error: 6000 };

function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  // Deferred, so that a sheet closed by the same action has unmounted and its toast host is not the one chosen.
  setTimeout(() => Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] }), 50);
  AccessibilityInfo.announceForAccessibility(message);
}

export function useFeedback() {
  const { t } = useTranslation();
  const { haptics } = useDependencies();

  return useMemo(
    () => ({
      showSuccess(message: string) {
        haptics.signalSuccess();
        showToast('success', message);
      },
      showError: (error: unknown) => showToast('error', getErrorMessage(t, error)),
    }),
    [haptics, t],
  );
}
