import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { useMiniPlayerInset } from './useMiniPlayerInset';

/** Keeps the end of scrolling content clear of the mini player, and of the home bar where no tab bar covers it. */
export function useListBottomPadding(): number {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return spacing.lg + useMiniPlayerInset() + (hasTabBar ? 0 : bottom);
}
