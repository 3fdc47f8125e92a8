import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { borderWidths, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import type { VideoItem } from '@/lib/library/types';
import type { ThumbnailOptions } from '@/stores/library/thumbnails';

interface VideoThumbnailProps {
  video: VideoItem;
  options?: ThumbnailOptions;
  /** Sets the size, and may override the border. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function VideoThumbnail({ video, options, style, children }: VideoThumbnailProps): ReactNode {
  const colors = useColors();
  const [unreadableVideoId, setUnreadableVideoId] = useState<string>();
  const uri = useThumbnailUri(video, options, unreadableVideoId === video.id);
  return (
    <View
      style={[styles.frame, { borderColor: colors.outline, backgroundColor: colors.surfaceVariant }, style]}
    >
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          accessible={false}
          onError={() => setUnreadableVideoId(video.id)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <Icon name={video.isCloudOnly ? 'cloud-outline' : 'filmstrip'} size={28} color="textMuted" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
});
