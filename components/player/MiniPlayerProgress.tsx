import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStores } from '@/contexts/StoresContext';
import { MINI_PROGRESS_HEIGHT } from '@/hooks/usePlayerLayout';
import { roundToStep } from '@/utils/math';

const PROGRESS_STEP = 0.002;

export function MiniPlayerProgress(): ReactNode {
  const { loader, positionMs$ } = useStores().playback;
  const progress = useSelector(() =>
    roundToStep(positionMs$.get() / Math.max(loader.durationMs$.get(), 1), PROGRESS_STEP),
  );
  return <ProgressBar progress={progress} style={styles.bar} />;
}

const styles = StyleSheet.create({
  bar: { height: MINI_PROGRESS_HEIGHT },
});
