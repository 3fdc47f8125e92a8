import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VideoThumbnail } from '@/components/library/VideoThumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useShareVideo } from '@/hooks/useShareVideo';
import type { SavedVideo } from '@/services/mediaStore';
import { formatSize } from '@/utils/format';

import { OutdatedNotice } from './OutdatedNotice';

interface ExportSuccessProps {
  projectId: string;
  output: SavedVideo;
  onClose: () => void;
}

export function ExportSuccess({
  projectId,
  output: { video, isInAlbum },
  onClose,
}: ExportSuccessProps): ReactNode {
  const { playback } = useStores();
  const shareVideo = useShareVideo();

  function playVideo(): void {
    onClose();
    void playback.open(video);
  }

  return (
    <>
      <Card isRaised style={styles.card}>
        <VideoThumbnail video={video} style={styles.thumbnail} />
        <View style={styles.row}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.fill}>
            {video.title}
          </Text>
          <Text variant="sheetTitle" color="accent" isTabular>
            {formatSize(video.sizeBytes)}
          </Text>
        </View>
      </Card>
      <View style={styles.status}>
        <Icon name="check-circle" color="success" />
        <Text role="alert" style={styles.fill}>
          {isInAlbum
            ? 'Saved to your Offcut album.'
            : 'Saved to your gallery. The Offcut album needs access to all videos.'}
        </Text>
      </View>
      <OutdatedNotice projectId={projectId} />
      <View style={styles.actions}>
        <Button
          label="Share"
          icon="share-variant-outline"
          variant="secondary"
          onPress={() => shareVideo(video)}
          style={styles.action}
        />
        <Button label="Play" icon="play" onPress={playVideo} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  thumbnail: { height: 168, borderWidth: 0, borderRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flexGrow: 1 },
});
