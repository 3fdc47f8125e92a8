import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SubtitleOverlay } from '@/components/subtitles/SubtitleOverlay';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';
import { getVisiblePictureRect } from '@/lib/player/layout';

/** The heights at the window's top and bottom edges that controls or system areas cover. */
export interface CoveredHeights {
  top: number;
  bottom: number;
}

interface PlayerSubtitlesProps {
  layout: PlayerLayout;
  coveredHeights: CoveredHeights;
}

export function PlayerSubtitles({ layout, coveredHeights }: PlayerSubtitlesProps): ReactNode {
  const { windowSize, pictureOptions, viewport } = layout;
  const areaStyle = useAnimatedStyle(() => getVisiblePictureRect(pictureOptions, viewport.get()));
  const { top, height } = getVisiblePictureRect(pictureOptions, windowSize);
  return (
    <Animated.View style={[styles.area, areaStyle]}>
      <SubtitleOverlay
        topOffset={Math.max(coveredHeights.top - top, 0)}
        bottomOffset={Math.max(coveredHeights.bottom - (windowSize.height - top - height), 0)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'none' },
});
