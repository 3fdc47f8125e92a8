import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useStores } from '@/contexts/StoresContext';
import { usePlayerDrag } from '@/hooks/usePlayerDrag';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';
import { usePlayerPinch } from '@/hooks/usePlayerPinch';
import { getZone } from '@/lib/player/gestures';

const BOOST_DELAY_MS = 450;
const DOUBLE_TAP_TIMEOUT_MS = 250;
const MAX_TAP_DISTANCE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Receives every touch on the picture that no control takes. The first gesture to activate wins. */
export function GestureSurface({ layout }: { layout: PlayerLayout }): ReactNode {
  const { playback, preferences } = useStores();
  const { toggleVisibility, pin, isLocked$ } = playback.controls;
  const { startBoost, endGesture, handleDoubleTap } = playback.gestures;
  const enabledGestures = useSelector(() => preferences.values$.get().gestures);
  const isUnlocked = !useSelector(isLocked$);
  const { width, height } = layout.windowSize;

  const drag = usePlayerDrag(layout, enabledGestures).enabled(isUnlocked);
  const pinch = usePlayerPinch(layout).enabled(isUnlocked && enabledGestures.zoom);
  const longPress = Gesture.LongPress()
    .withTestId('player long press')
    .enabled(isUnlocked && enabledGestures.boost)
    .minDuration(BOOST_DELAY_MS)
    // An early move activates the drag instead, and a later one must not end the boost.
    .maxDistance(width + height)
    .onStart(() => {
      'worklet';
      scheduleOnRN(startBoost);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(endGesture);
    });
  const doubleTap = Gesture.Tap()
    .withTestId('player double tap')
    .enabled(isUnlocked && enabledGestures.doubleTap)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .onStart(({ x }) => {
      'worklet';
      scheduleOnRN(handleDoubleTap, getZone(x, width));
    });
  const tap = Gesture.Tap()
    .withTestId('player tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => {
      'worklet';
      scheduleOnRN(toggleVisibility);
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, longPress, Gesture.Exclusive(doubleTap, tap))}>
      <View
        accessible
        role="button"
        aria-label="Show controls"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={pin}
        onAccessibilityTap={pin}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
