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
import { logError } from './logError';
import { printer } from './printer';
import { random } from './random';
import { secureStore } from './secureStore';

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
