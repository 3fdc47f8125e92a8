import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';
import { getMiniPictureRect, getPictureRect, getPictureSize, interpolateRect } from '@/lib/player/layout';

import { SoundOnlyArtwork } from './SoundOnlyArtwork';

/** The app's one main video view, anywhere between the mini player's frame and the full screen. */
export function VideoSurface({ layout }: { layout: PlayerLayout }): ReactNode {
  const colors = useColors();
  const { VideoView } = useServices().videoPlayer;
  const { player, loader, presentation$ } = useStores().playback;
  const status = useSelector(() => loader.state$.get().status);
  const isMini = useSelector(() => presentation$.get() === 'mini');
  const { windowSize, pictureOptions, miniFrameRect, expansion, viewport, zoom, pan } = layout;
  const isAudioOnly = status === 'ready' && pictureOptions.videoSize.width === 0;
  const miniPictureRect = getMiniPictureRect(pictureOptions.videoSize, miniFrameRect);
  // Resizing a native video surface is slow, so it keeps its full-screen size and only its transform animates.
  const surfaceSize = getPictureSize(pictureOptions, windowSize);

  const frameStyle = useAnimatedStyle(() =>
    interpolateRect(miniFrameRect, { left: 0, top: 0, ...viewport.get() }, expansion.get()),
  );
  const surfaceStyle = useAnimatedStyle(() => {
    const fullRect = getPictureRect(pictureOptions, viewport.get(), zoom.get(), pan.get());
    const rect = interpolateRect(miniPictureRect, fullRect, expansion.get());
    const frameOffsetRatio = 1 - expansion.get();
    return {
      transform: [
        {
          translateX:
            rect.left - miniFrameRect.left * frameOffsetRatio + (rect.width - surfaceSize.width) / 2,
        },
        {
          translateY:
            rect.top - miniFrameRect.top * frameOffsetRatio + (rect.height - surfaceSize.height) / 2,
        },
        { scaleX: rect.width / surfaceSize.width },
        { scaleY: rect.height / surfaceSize.height },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.videoBackground }, frameStyle]}
    >
      <Animated.View testID="picture" style={[styles.surface, surfaceSize, surfaceStyle]}>
        <VideoView player={player} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {(status !== 'ready' || isAudioOnly) && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.videoBackground }]}>
          {isAudioOnly && <SoundOnlyArtwork />}
          {isMini && status === 'failed' && <Icon name="alert-circle-outline" color="errorText" />}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  surface: { position: 'absolute', left: 0, top: 0 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
