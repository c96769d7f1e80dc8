import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Print from 'expo-print';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as StoreReview from 'expo-store-review';
import { Platform } from 'react-native';
import type { DeviceDependencies, Printer } from '@/services/device';
import { biometrics } from './biometrics';
import { files } from './files';
import { random } from './random';
import { secureStore } from './secureStore';

/** Logs the error's name and stack frames. The message is left out: a database error quotes the row's values. */
function logError(error: unknown): void {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  // eslint-disable-next-line no-console -- the one place that writes to the system log.
  console.error([name, ...frames].join('\n'));
}

const printer: Printer = {
  async renderPdf(html, pageSize) {
    const { uri } = await Print.printToFileAsync({ html, ...pageSize });
    const file = new File(uri);
    return file.bytes().finally(() => file.delete());
  },
  printHtml: (html) => Print.printAsync({ html }),
};

export const device: DeviceDependencies = {
  appVersion: Constants.expoConfig?.version ?? '',
  logError,
  clock: {
    getNow: () => new Date(),
    sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
  },
  random,
  secureStore,
  cache: AsyncStorage,
  files,
  printer,
  clipboard: {
    copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    readText: () => Clipboard.getStringAsync(),
  },
  links: {
    openUrl: (url) =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
  },
  haptics: {
    signalSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logError),
  },
  biometrics,
  appSwitcher: {
    // Android takes its preview before the app can draw a cover, so it needs FLAG_SECURE, which blocks screenshots too.
    async setPreviewHidden(isHidden) {
      if (Platform.OS === 'android') await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    },
  },
  storeReview: {
    async requestReview() {
      if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview();
    },
  },
};
