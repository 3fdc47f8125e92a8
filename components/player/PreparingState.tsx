import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';

interface PreparingStateProps {
  /** From 0 to 1. */
  progress: number;
  isCompact: boolean;
}

export function PreparingState({ progress, isCompact }: PreparingStateProps): ReactNode {
  const { playback } = useStores();
  const percent = Math.round(progress * 100);
  return (
    <EmptyState
      icon="movie-cog-outline"
      title="Preparing video"
      message="Offcut is making a copy that this phone can play. The original stays as it is."
      isCompact={isCompact}
    >
      <View style={styles.column}>
        <View
          accessible
          role="progressbar"
          aria-label="Preparing"
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.row}
        >
          <ProgressBar progress={progress} style={styles.bar} />
          <Text variant="label" isTabular style={styles.percent}>
            {`${percent}%`}
          </Text>
        </View>
        <Button label="Cancel" variant="secondary" isCompact={isCompact} onPress={playback.close} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  column: { width: 260, gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1, height: 8, borderRadius: radii.tag },
  percent: { minWidth: 48, textAlign: 'right' },
});
