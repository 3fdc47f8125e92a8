import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';

import { HEADER_HEIGHT, PlayerHeader } from './controls/PlayerHeader';
import { PlaybackFailure } from './PlaybackFailure';
import { PreparingState } from './PreparingState';

/** Fills the player while there is no picture: opening, preparing or failed. */
export function LoadStatus({ layout }: { layout: PlayerLayout }): ReactNode {
  const { isLandscape, sidePanelWidth } = layout;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { controls, loader } = useStores().playback;
  const state = useSelector(loader.state$);
  const isPanelOpen = useSelector(() => controls.panel$.get().isOpen);
  const isCoveredBySheet = isPanelOpen && !isLandscape;

  return (
    <View style={[StyleSheet.absoluteFill, isPanelOpen && isLandscape && { marginRight: sidePanelWidth }]}>
      <PlayerHeader isLandscape={isLandscape} />
      <ScrollView
        style={isCoveredBySheet && styles.hidden}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: isLandscape ? insets.bottom : insets.bottom + HEADER_HEIGHT },
        ]}
      >
        {state.status === 'loading' && (
          <ActivityIndicator size="large" color={colors.accent} aria-label="Opening video" />
        )}
        {state.status === 'preparing' && <PreparingState progress={state.progress} isCompact={isLandscape} />}
        {state.status === 'failed' && <PlaybackFailure errorCode={state.errorCode} isCompact={isLandscape} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  hidden: { opacity: 0 },
});
