import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@/contexts/StoresContext';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';

import { EndCard } from './EndCard';
import { HeaderActions } from './HeaderActions';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { ResumeOffer } from './ResumeOffer';
import { ResumePrompt } from './ResumePrompt';
import { TransportButtons } from './TransportButtons';

const COMPACT_SHORT_SIDE = 375;

interface PlayerControlsProps {
  layout: PlayerLayout;
  onRotate: () => void;
  onFooterHeightChange: (height: number) => void;
}

export function PlayerControls({ layout, onRotate, onFooterHeightChange }: PlayerControlsProps): ReactNode {
  const { isLandscape, windowSize } = layout;
  const { controls, resume, transport } = useStores().playback;
  const isEnded = useSelector(transport.isEnded$);
  const isAsking = useSelector(() => resume.offer$.get()?.isBlocking === true);
  const isDragging = useSelector(controls.isDragging$);
  const isCompact = Math.min(windowSize.width, windowSize.height) < COMPACT_SHORT_SIDE;

  function renderCenter(): ReactNode {
    if (isDragging) return null;
    if (isAsking) return <ResumePrompt />;
    if (isEnded) return <EndCard />;
    return isLandscape && <TransportButtons isOnPicture isCompact={isCompact} />;
  }

  /** Sees every touch on a control without claiming it. */
  function restartAutoHide(): boolean {
    controls.show();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={restartAutoHide} style={styles.column}>
      <PlayerHeader isLandscape={isLandscape}>
        <HeaderActions isLandscape={isLandscape} />
      </PlayerHeader>
      <View style={[styles.column, styles.center]}>
        {renderCenter()}
        <ResumeOffer />
      </View>
      <PlayerFooter
        isLandscape={isLandscape}
        isCompact={isCompact}
        onRotate={onRotate}
        onHeightChange={onFooterHeightChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, pointerEvents: 'box-none' },
  center: { zIndex: 1, alignItems: 'center', justifyContent: 'center' },
});
