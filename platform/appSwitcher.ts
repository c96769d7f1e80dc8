import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcher } from '@/services/device';

/** Android takes its preview before the app can draw a cover, so it needs FLAG_SECURE, which blocks screenshots too. */
export const appSwitcher: AppSwitcher = {
  async setPreviewHidden(isHidden) {
    if (Platform.OS !== 'android') return;
    // The library ignores a repeated request, although a recreated activity has lost the flag.
    await allowScreenCaptureAsync();
    if (isHidden) await preventScreenCaptureAsync();
  },
};
