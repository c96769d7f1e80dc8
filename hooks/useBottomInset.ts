import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/theme';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The height at the bottom of the screen that the home bar and the floating tab bar cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + sizes.tabBarInset + sizes.tabBar : bottom;
}
