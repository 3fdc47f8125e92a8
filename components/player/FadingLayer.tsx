import type { ReactNode } from 'react';
import { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';

import { AnimatedLayer } from './AnimatedLayer';

/** Unmounts its children while it is hidden, so that hidden controls cost nothing. */
export function FadingLayer({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactNode {
  const opacity = useDerivedValue<number>(() => withTiming(isShown ? 1 : 0, { duration: durationsMs.press }));
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isOnScreen = useIsOnScreen(isShown, opacity);
  return <AnimatedLayer style={opacityStyle}>{isOnScreen && children}</AnimatedLayer>;
}
