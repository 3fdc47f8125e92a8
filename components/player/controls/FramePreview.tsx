import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import type { LoadedVideo } from '@/stores/player/types';
import { formatTime } from '@/utils/format';
import { clamp } from '@/utils/math';

const WIDTH = 148;
const IMAGE_SIZE_PX = 320;
/** Bounds the frames that one video adds to the thumbnail cache, and lets a second drag reuse them. */
const MAX_FRAME_COUNT = 80;
const MIN_FRAME_INTERVAL_MS = 1_000;

interface FramePreviewProps {
  loadedVideo: LoadedVideo;
  positionMs: number;
  durationMs: number;
  trackWidth: number;
}

export function FramePreview({
  loadedVideo,
  positionMs,
  durationMs,
  trackWidth,
}: FramePreviewProps): ReactNode {
  const colors = useColors();
  const intervalMs = Math.max(Math.round(durationMs / MAX_FRAME_COUNT), MIN_FRAME_INTERVAL_MS);
  const uri = useThumbnailUri(loadedVideo.video, {
    positionMs: Math.floor(positionMs / intervalMs) * intervalMs,
    maxSizePx: IMAGE_SIZE_PX,
    sourceUri: loadedVideo.source.uri,
  });
  // The previous frame stays until the next one is decoded.
  const [shownUri, setShownUri] = useState(uri);
  if (uri !== undefined && uri !== shownUri) setShownUri(uri);
  const left = clamp((positionMs / durationMs) * trackWidth - WIDTH / 2, 0, trackWidth - WIDTH);

  return (
    <View style={[styles.preview, { left, borderColor: colors.text, backgroundColor: colors.background }]}>
      {shownUri !== null && (
        <Image
          testID="frame preview"
          source={shownUri ? { uri: shownUri } : null}
          cachePolicy="memory"
          contentFit="contain"
          accessible={false}
          style={[styles.image, { backgroundColor: colors.surfaceVariant }]}
        />
      )}
      <Text variant="label" isTabular style={styles.time}>
        {formatTime(positionMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    bottom: TOUCH_TARGET + spacing.md,
    width: WIDTH,
    overflow: 'hidden',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  image: { width: '100%', aspectRatio: 16 / 9 },
  time: { paddingVertical: spacing.xs, textAlign: 'center' },
});
