import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useMediaInfo } from '@/hooks/useMediaInfo';
import { formatErrorText } from '@/lib/errorText';
import type { VideoItem } from '@/lib/library/types';
import { listAudioRows, listInfoFacts, listSubtitleRows } from '@/lib/media/infoRows';

import { VideoInfoFacts } from './VideoInfoFacts';
import { VideoInfoTracks } from './VideoInfoTracks';

export function VideoInfo({ video }: { video: VideoItem }): ReactNode {
  const { library } = useStores();
  const { mediaInfo, errorCode } = useMediaInfo(video);
  const directoryPath = useSelector(() => library.snapshot$.get().foldersById.get(video.folderId)?.path);
  const errorText = errorCode && formatErrorText(errorCode);

  return (
    <View style={styles.content}>
      <Text variant="title" numberOfLines={2}>
        {video.title}
      </Text>
      {errorText && <Notice tone="error" text={errorText} />}
      {mediaInfo || errorText ? (
        <VideoInfoFacts facts={listInfoFacts(video, mediaInfo)} />
      ) : (
        <View accessible role="progressbar" aria-label="Reading the file" style={styles.content}>
          <Skeleton style={styles.factsPlaceholder} />
          <Skeleton style={styles.trackPlaceholder} />
        </View>
      )}
      {mediaInfo && (
        <>
          <VideoInfoTracks title="Audio tracks" icon="music-note" rows={listAudioRows(mediaInfo)} />
          <VideoInfoTracks
            title="Subtitle tracks"
            icon="subtitles-outline"
            rows={listSubtitleRows(mediaInfo)}
          />
        </>
      )}
      <Field label="Path">
        <Text variant="detail" color="textMuted" selectable>
          {directoryPath ? `${directoryPath.replace(/\/$/, '')}/${video.fileName}` : video.fileName}
        </Text>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  factsPlaceholder: { height: 216 },
  trackPlaceholder: { height: 62 },
});
