import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VideoThumbnail } from '@/components/library/VideoThumbnail';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { formatTime } from '@/utils/format';

import { PromptCard } from './PromptCard';

/** Offers the next video of the list, or the way out after the last one. */
export function EndCard(): ReactNode {
  const { loader, queue, transport, openAdjacent, close } = useStores().playback;
  const nextVideo = useSelector(() => queue.getAdjacentVideo(1));
  const currentVideo = useSelector(loader.video$);
  const video = nextVideo ?? currentVideo;
  if (!video) return null;

  return (
    <PromptCard
      title={nextVideo ? 'Up next' : 'Finished'}
      primaryAction={
        nextVideo
          ? { label: 'Play next', onPress: () => void openAdjacent(1) }
          : { label: 'Done', onPress: close }
      }
      secondaryAction={{ label: 'Replay', onPress: transport.play }}
    >
      <View style={styles.row}>
        <VideoThumbnail video={video} style={styles.thumbnail} />
        <View style={styles.labels}>
          <Text variant="rowTitle" numberOfLines={2}>
            {video.title}
          </Text>
          <Text variant="detail" color="textMuted" isTabular>
            {formatTime(video.durationMs)}
          </Text>
        </View>
      </View>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 96, height: 54 },
  labels: { flex: 1 },
});
