import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { borderWidths, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { VideoItem } from '@/lib/library/types';

import { VideoThumbnail } from './VideoThumbnail';

interface SheetVideoHeaderProps {
  video?: VideoItem;
  title: string;
  detail: string;
}

/** Names what the commands of a sheet apply to. */
export function SheetVideoHeader({ video, title, detail }: SheetVideoHeaderProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.header, { borderColor: colors.divider }]}>
      {video && <VideoThumbnail video={video} style={styles.thumbnail} />}
      <View style={styles.labels}>
        <Text variant="title" role="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="detail" color="textMuted" isTabular>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: borderWidths.control,
  },
  thumbnail: { width: 88, height: 54 },
  labels: { flex: 1, gap: 2 },
});
