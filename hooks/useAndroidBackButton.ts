import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onPress` is given, Android's back button calls it instead of leaving the screen. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
