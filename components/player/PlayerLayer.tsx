import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DarkTheme } from '@/components/ui/DarkTheme';
import { darkColors } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { TRANSITION, usePlayerLayout } from '@/hooks/usePlayerLayout';
import { interpolateRect } from '@/lib/player/layout';

import { AnimatedLayer } from './AnimatedLayer';
import { FullScreenPlayer } from './FullScreenPlayer';
import { MiniPlayer } from './MiniPlayer';
import { VideoSurface } from './VideoSurface';

interface PlayerLayerProps {
  /** Docks the mini player above the tab bar instead of at the bottom of the window. */
  hasTabBar: boolean;
}

/** Lies over the navigator. While closed it waits below the window, so the video view is never remounted. */
export function PlayerLayer({ hasTabBar }: PlayerLayerProps): ReactNode {
  const presentation = useSelector(useStores().playback.presentation$);
  const layout = usePlayerLayout(hasTabBar);
  const { windowSize, miniBarRect, expansion } = layout;
  const isClosed = presentation === 'closed';

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isClosed ? windowSize.height : withTiming(0, TRANSITION) }],
  }));
  const backgroundStyle = useAnimatedStyle(() =>
    interpolateRect(miniBarRect, { left: 0, top: 0, ...windowSize }, expansion.get()),
  );

  return (
    <DarkTheme>
      <View style={[styles.layer, isClosed && styles.closed]}>
        <AnimatedLayer style={slideStyle}>
          <Animated.View style={[styles.background, backgroundStyle]} />
          {presentation === 'mini' && <MiniPlayer layout={layout} />}
          <VideoSurface layout={layout} />
          {presentation === 'full' && <FullScreenPlayer layout={layout} />}
        </AnimatedLayer>
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  closed: { opacity: 0, pointerEvents: 'none' },
  background: { position: 'absolute', backgroundColor: darkColors.videoBackground },
});
