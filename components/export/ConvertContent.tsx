import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useMediaInfo } from '@/hooks/useMediaInfo';
import { getErrorText } from '@/lib/errorText';
import type { VideoItem } from '@/lib/library/types';

import { ConvertFlow } from './ConvertFlow';

const SKELETON_HEIGHTS = [96, 48, 44, 52];

export function ConvertContent({ video, onClose }: { video: VideoItem; onClose: () => void }): ReactNode {
  const { mediaInfo, errorCode: probeErrorCode } = useMediaInfo(video);
  const errorCode = mediaInfo?.videoCodec === null ? 'no_video_track' : probeErrorCode;
  if (errorCode) {
    const { title, detail } = getErrorText(errorCode);
    return (
      <EmptyState icon="movie-remove-outline" title={title} message={detail} isCompact>
        <Button label="Close" variant="secondary" onPress={onClose} />
      </EmptyState>
    );
  }
  if (mediaInfo) return <ConvertFlow video={video} mediaInfo={mediaInfo} onClose={onClose} />;
  return (
    <View accessible role="progressbar" aria-label="Reading the video" style={styles.skeletons}>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} style={{ height }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
