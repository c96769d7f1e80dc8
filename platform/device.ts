import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as StoreReview from 'expo-store-review';
import type { DeviceDependencies } from '@/services/device';
import { appSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { files } from './files';
import { printer } from './printer';
import { random } from './random';
import { secureStore } from './secureStore';

/** Logs the error's name and stack frames. The message is left out: a database error quotes the row's values. */
function logError(error: unknown): void {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  // eslint-disable-next-line no-console -- the one place that writes to the system log.
  console.error([name, ...frames].join('\n'));
}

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
  appSwitcher,
  storeReview: {
    async requestReview() {
      if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview();
    },
  },
};
