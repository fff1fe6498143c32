import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** The padding that keeps a screen's last item clear of the home indicator and the tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? bottom + sizes.tabBar + 2 * spacing.gutter : bottom + spacing.lg;
}
