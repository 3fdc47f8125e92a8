import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStores } from '@/contexts/StoresContext';
import {
  classifyDrag,
  type DragKind,
  getLevelOffset,
  type Point,
  shouldMinimize,
} from '@/lib/player/gestures';
import { clampPan, getPictureSize, isPannable, scaleSize } from '@/lib/player/layout';
import type { Preferences } from '@/lib/settings/preferences';
import { clamp } from '@/utils/math';

import { type PlayerLayout, TRANSITION } from './usePlayerLayout';

const MIN_DRAG_DISTANCE = 12;

interface ActiveDrag {
  kind: DragKind;
  start: Point;
  startPan: Point;
}

/** Every one-finger drag on the picture. One handler serves them all, so two can never be active at once. */
export function usePlayerDrag(layout: PlayerLayout, enabledGestures: Preferences['gestures']): PanGesture {
  const { playback } = useStores();
  const { minimize } = playback;
  const { startLevelDrag, updateLevelDrag, startScrub, updateScrub, endGesture } = playback.gestures;
  const { windowSize, pictureOptions, miniBarRect, expansion, zoom, pan } = layout;
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const pictureSize = getPictureSize(pictureOptions, windowSize);

  return Gesture.Pan()
    .withTestId('player drag')
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => {
      'worklet';
      origin.set({ x, y });
    })
    .onStart(({ x, y }) => {
      'worklet';
      const kind = classifyDrag({
        origin: origin.get(),
        position: { x, y },
        windowSize,
        isPannable: isPannable(pictureOptions, windowSize, zoom.get()),
        enabledGestures,
      });
      const startPan = clampPan(pan.get(), scaleSize(pictureSize, zoom.get()), windowSize);
      activeDrag.set(kind && { kind, start: { x, y }, startPan });
      if (kind === 'scrub') scheduleOnRN(startScrub);
      if (kind === 'brightness' || kind === 'volume') scheduleOnRN(startLevelDrag, kind);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const drag = activeDrag.get();
      if (!drag) return;
      const deltaX = x - drag.start.x;
      const deltaY = y - drag.start.y;
      if (drag.kind === 'scrub') scheduleOnRN(updateScrub, deltaX / windowSize.width);
      else if (drag.kind === 'pan') pan.set({ x: drag.startPan.x + deltaX, y: drag.startPan.y + deltaY });
      else if (drag.kind === 'minimize') expansion.set(clamp(1 - deltaY / miniBarRect.top, 0, 1));
      else scheduleOnRN(updateLevelDrag, getLevelOffset(deltaY, windowSize));
    })
    .onEnd(({ y, velocityY }, isSuccess) => {
      'worklet';
      const drag = activeDrag.get();
      activeDrag.set(null);
      if (!drag) return;
      if (drag.kind !== 'minimize') scheduleOnRN(endGesture, !isSuccess);
      else if (isSuccess && shouldMinimize(y - drag.start.y, velocityY)) scheduleOnRN(minimize);
      else expansion.set(withTiming(1, TRANSITION));
    });
}
