import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RaisedTouchable } from '@/components/ui/RaisedTouchable';
import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useOpenVideoActions } from '@/contexts/VideoActionsContext';
import { useColors } from '@/hooks/useColors';
import { getFolderIds } from '@/lib/library/folders';
import type { VideoItem } from '@/lib/library/types';
import { formatRoundedDuration } from '@/utils/format';

import { ResumeBar } from './ResumeBar';
import { VideoThumbnail } from './VideoThumbnail';

export function ContinueWatchingCard({
  video,
  remainingMs,
}: {
  video: VideoItem;
  remainingMs: number;
}): ReactNode {
  const colors = useColors();
  const { library, playback } = useStores();
  const openActions = useOpenVideoActions();
  const timeLeft = `${formatRoundedDuration(remainingMs)} left`;

  /** The queue is the video's folder in name order, so that Next is the next episode. */
  function playVideo(): void {
    const videos = library.snapshot$
      .peek()
      .videos.filter((other) => getFolderIds(other).includes(video.folderId));
    void playback.open(video, { name: library.getFolderName(video.folderId) ?? '', videos });
  }

  return (
    <RaisedTouchable
      aria-label={`Continue ${video.title}, ${timeLeft}`}
      onPress={playVideo}
      onLongPress={() => openActions(video)}
      shadowColor="primary"
      borderRadius={radii.card}
      faceStyle={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <VideoThumbnail video={video} style={styles.thumbnail}>
        <ResumeBar videoId={video.id} />
      </VideoThumbnail>
      <View style={styles.footer}>
        <View style={styles.labels}>
          <Text variant="rowTitle" numberOfLines={1}>
            {video.title}
          </Text>
          <Text variant="detail" color="textMuted" isTabular>
            {timeLeft}
          </Text>
        </View>
        <View style={[styles.playBadge, { backgroundColor: colors.primary }]}>
          <Icon name="play" size={22} color="onPrimary" />
        </View>
      </View>
    </RaisedTouchable>
  );
}

const styles = StyleSheet.create({
  card: { width: 222, overflow: 'hidden', borderWidth: borderWidths.card },
  thumbnail: { height: 116, borderWidth: 0, borderRadius: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  playBadge: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
});
