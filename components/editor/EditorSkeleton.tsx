import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { spacing, TAB_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { STRIP_HEIGHT } from './timeline/metrics';

export function EditorSkeleton(): ReactNode {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="Opening the editor" style={styles.fill}>
      <View style={[styles.fill, { backgroundColor: colors.videoBackground }]} />
      <View style={styles.controls}>
        <Skeleton style={styles.playButton} />
        <Skeleton style={styles.strip} />
        <View style={styles.fields}>
          <Skeleton style={[styles.fill, styles.control]} />
          <Skeleton style={[styles.fill, styles.control]} />
        </View>
        <Skeleton style={styles.control} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.lg, padding: spacing.lg, marginBottom: TAB_BAR_HEIGHT },
  playButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignSelf: 'center' },
  strip: { height: STRIP_HEIGHT, marginBottom: spacing.xl },
  fields: { flexDirection: 'row', gap: spacing.md },
  control: { height: TOUCH_TARGET },
});
