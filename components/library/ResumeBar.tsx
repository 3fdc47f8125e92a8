import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';

/** Lies along the bottom edge of a thumbnail. */
export function ResumeBar({ videoId }: { videoId: string }): ReactNode {
  const colors = useColors();
  const { watchHistory } = useStores();
  const state = useSelector(() => watchHistory.getPlaybackState(videoId));
  if (!state || state.completed) return null;
  return (
    <ProgressBar
      progress={state.positionMs / state.durationMs}
      style={[styles.bar, { backgroundColor: colors.overlay }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
