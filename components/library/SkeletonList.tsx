import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { rowStyles, useRowThumbnailSize } from './rowLayout';

const TITLE_WIDTHS = ['80%', '55%', '70%', '85%', '50%', '75%', '60%', '65%'] as const;

export function SkeletonList(): ReactNode {
  const thumbnailSize = useRowThumbnailSize();
  return (
    <View accessible role="progressbar" aria-label="Loading videos" style={styles.list}>
      <Skeleton style={styles.heading} />
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={rowStyles.row}>
          <Skeleton style={thumbnailSize} />
          <View style={styles.lines}>
            <Skeleton style={[styles.line, { width }]} />
            <Skeleton style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  heading: { width: 88, height: 14, margin: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 14 },
  shortLine: { width: '40%' },
});
