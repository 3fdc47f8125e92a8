import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRowThumbnailSize } from '@/components/library/rowLayout';
import { VideoThumbnail } from '@/components/library/VideoThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { borderWidths, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { ProjectSource } from '@/hooks/useProjectSource';

const WIDTH_RATIO = 0.82;

export function ProjectThumbnail({ source: { video, problem } }: { source: ProjectSource }): ReactNode {
  const colors = useColors();
  const { width, height } = useRowThumbnailSize();
  const size = { width: width * WIDTH_RATIO, height };

  if (video) return <VideoThumbnail video={video} style={size} />;
  if (!problem) return <Skeleton style={size} />;
  return (
    <View
      style={[
        styles.missing,
        size,
        { borderColor: colors.textMuted, backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Icon name={problem === 'missing' ? 'file-question-outline' : 'lock-outline'} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.control,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
