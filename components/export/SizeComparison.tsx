import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { OutputEstimate } from '@/lib/export/estimate';
import { describeSizeChange } from '@/lib/export/sheetText';
import type { MediaInfo } from '@/lib/media/types';
import { formatResolution, formatSize, formatTime } from '@/utils/format';

export function SizeComparison({
  mediaInfo,
  estimate,
}: {
  mediaInfo: MediaInfo;
  estimate: OutputEstimate;
}): ReactNode {
  const colors = useColors();
  return (
    <Card isRaised style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      <View accessible>
        <Text variant="section" color="textMuted">
          Original
        </Text>
        <Text variant="sheetTitle" isTabular>
          {formatSize(mediaInfo.sizeBytes)}
        </Text>
        <Text variant="detail" color="textMuted" isTabular>
          {formatResolution(mediaInfo)} · {formatTime(mediaInfo.durationMs)}
        </Text>
      </View>
      <Icon name="arrow-right-thick" size={20} color="textMuted" />
      <View accessible aria-live="polite" style={styles.estimate}>
        <Text variant="section" color="textMuted">
          Estimated
        </Text>
        <Text variant="screenTitle" color="accent" isTabular maxFontSizeMultiplier={1}>
          {formatSize(estimate.estimatedBytes)}
        </Text>
        <Text variant="detail" color="textMuted" isTabular style={styles.change}>
          {formatResolution(estimate)} · {describeSizeChange(mediaInfo.sizeBytes, estimate.estimatedBytes)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    marginBottom: spacing.xs,
  },
  estimate: { flexShrink: 1, alignItems: 'flex-end' },
  change: { textAlign: 'right' },
});
