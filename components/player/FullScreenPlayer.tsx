import { useSelector } from '@legendapp/state/react';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '@/contexts/StoresContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useControlsAutoHide } from '@/hooks/useControlsAutoHide';
import { usePausedSleepCountdown } from '@/hooks/usePlaybackSummary';
import { usePlayerDisplay } from '@/hooks/usePlayerDisplay';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';

import { PlayerControls } from './controls/PlayerControls';
import { HEADER_HEIGHT } from './controls/PlayerHeader';
import { Scrim } from './controls/Scrim';
import { UNLOCK_AREA_HEIGHT, UnlockButton } from './controls/UnlockButton';
import { FadingLayer } from './FadingLayer';
import { GestureIndicator } from './GestureIndicator';
import { GestureSurface } from './GestureSurface';
import { LoadStatus } from './LoadStatus';
import { PlayerPanel } from './panels/PlayerPanel';
import { type CoveredHeights, PlayerSubtitles } from './PlayerSubtitles';

/** The top of the landscape footer, which is empty unless A-B markers show. */
const MARKER_ROW_HEIGHT = 24;

/** Everything that lies over the picture in full screen. */
export function FullScreenPlayer({ layout }: { layout: PlayerLayout }): ReactNode {
  const { isLandscape, expansion } = layout;
  const insets = useSafeAreaInsets();
  const { abRepeat, controls, gestures, loadedVideo$, minimize } = useStores().playback;
  const isLoaded = useSelector(() => loadedVideo$.get() !== null);
  const isLocked = useSelector(controls.isLocked$);
  const isPanelOpen = useSelector(() => controls.panel$.get().isOpen);
  const isVisible = useSelector(() => controls.isVisible$.get() && gestures.indicator$.get() === null);
  const hasMarkers = useSelector(() => abRepeat.markers$.get().startMs !== null);
  const hasControls = isLoaded && isVisible && !isLocked && !isPanelOpen;
  const hasUnlockButton = isLoaded && isVisible && isLocked;
  const [footerHeight, setFooterHeight] = useState(0);
  const headerHeight = insets.top + HEADER_HEIGHT;
  const rotateScreen = usePlayerDisplay(isLandscape);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0.85, 1], [0, 1], 'clamp'),
  }));

  const handleBack = isLoaded && isLocked ? controls.show : minimize;
  useBackHandler(true, handleBack);
  useControlsAutoHide();
  usePausedSleepCountdown();

  function getCoveredHeights(): CoveredHeights {
    const emptyHeight = isLandscape && !hasMarkers ? MARKER_ROW_HEIGHT : 0;
    if (hasControls) return { top: headerHeight, bottom: footerHeight - emptyHeight };
    if (hasUnlockButton) return { top: insets.top, bottom: insets.bottom + UNLOCK_AREA_HEIGHT };
    return { top: insets.top, bottom: isPanelOpen ? 0 : insets.bottom };
  }

  return (
    <Animated.View onAccessibilityEscape={handleBack} style={[StyleSheet.absoluteFill, fadeStyle]}>
      <StatusBar style="light" animated hidden={isLandscape || (isLoaded && !hasControls)} />
      {isLoaded ? (
        <>
          {/* On Android, gestures would be recognized through the side panel's transparent backdrop. */}
          {!isPanelOpen && <GestureSurface layout={layout} />}
          <FadingLayer isShown={hasControls}>
            <Scrim edge="top" height={headerHeight} />
            <Scrim edge="bottom" height={footerHeight} />
          </FadingLayer>
          <PlayerSubtitles layout={layout} coveredHeights={getCoveredHeights()} />
          <GestureIndicator isLandscape={isLandscape} />
        </>
      ) : (
        <LoadStatus layout={layout} />
      )}
      <FadingLayer isShown={hasControls}>
        <PlayerControls layout={layout} onRotate={rotateScreen} onFooterHeightChange={setFooterHeight} />
      </FadingLayer>
      <FadingLayer isShown={hasUnlockButton}>
        <UnlockButton />
      </FadingLayer>
      <PlayerPanel layout={layout} />
    </Animated.View>
  );
}
