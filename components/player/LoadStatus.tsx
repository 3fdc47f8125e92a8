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
  // An open panel leaves the space beside it in landscape, and the space above it in portrait.
  const besidePanelStyle = isLandscape ? { marginRight: sidePanelWidth } : styles.aboveSheet;
  const isCompact = isLandscape || isPanelOpen;

  return (
    <View style={[StyleSheet.absoluteFill, isPanelOpen && besidePanelStyle]}>
      <PlayerHeader isLandscape={isLandscape} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: isCompact ? insets.bottom : insets.bottom + HEADER_HEIGHT },
        ]}
      >
        {state.status === 'loading' && (
          <ActivityIndicator size="large" color={colors.accent} aria-label="Opening video" />
        )}
        {state.status === 'preparing' && <PreparingState progress={state.progress} isCompact={isCompact} />}
        {state.status === 'failed' && <PlaybackFailure errorCode={state.errorCode} isCompact={isCompact} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  aboveSheet: { bottom: '50%' },
});
