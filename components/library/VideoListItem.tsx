import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useOpenVideoActions } from '@/contexts/VideoActionsContext';
import { useColors } from '@/hooks/useColors';
import { useNowMs } from '@/hooks/useNowMs';
import type { VideoItem } from '@/lib/library/types';
import type { PlayQueue } from '@/stores/player/types';
import { formatDay, formatSize, formatTime } from '@/utils/format';

import { HighlightedText } from './HighlightedText';
import { ResumeBar } from './ResumeBar';
import { rowStyles, useRowThumbnailSize } from './rowLayout';
import { VideoTags } from './VideoTags';
import { VideoThumbnail } from './VideoThumbnail';

interface VideoListItemProps {
  video: VideoItem;
  queue: PlayQueue;
  /** A search result shows its folder in place of its date. */
  query?: string;
}

export function VideoListItem({ video, queue, query }: VideoListItemProps): ReactNode {
  const colors = useColors();
  const { favorites, library, playback } = useStores();
  const openActions = useOpenVideoActions();
  const thumbnailSize = useRowThumbnailSize();
  const nowMs = useNowMs();
  const folderName = useSelector(() => library.getFolderName(video.folderId) ?? '');
  const isFavorite = useSelector(() => favorites.isFavorite(video.id));
  const duration = video.durationMs > 0 ? formatTime(video.durationMs) : '';
  const size = video.sizeBytes > 0 ? formatSize(video.sizeBytes) : '';
  const origin = query ? folderName : formatDay(video.dateModified, nowMs);
  const labelParts = [
    video.title,
    duration,
    size,
    origin,
    isFavorite && 'favorite',
    video.isCloudOnly && 'only in iCloud',
  ];

  function playVideo(): void {
    Keyboard.dismiss();
    void playback.open(video, queue);
  }

  return (
    <View style={styles.item}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={playVideo}
        onLongPress={() => openActions(video)}
        style={[rowStyles.row, styles.main]}
      >
        <VideoThumbnail video={video} style={thumbnailSize}>
          {duration !== '' && (
            <View style={[styles.duration, { backgroundColor: colors.overlay }]}>
              <Text variant="caption" color="onPrimary" isTabular>
                {duration}
              </Text>
            </View>
          )}
          <ResumeBar videoId={video.id} />
        </VideoThumbnail>
        <View style={rowStyles.labels}>
          <Text variant="rowTitle" numberOfLines={2}>
            <HighlightedText text={video.title} query={query} />
          </Text>
          <Text variant="detail" color="textMuted" numberOfLines={1} isTabular>
            {size !== '' && `${size} · `}
            <HighlightedText text={origin} query={query} />
          </Text>
          <VideoTags video={video} nowMs={nowMs} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`More for ${video.title}`}
        color="textMuted"
        onPress={() => openActions(video)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: 6,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.tag,
  },
});
