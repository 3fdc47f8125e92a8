import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStores } from '@/contexts/StoresContext';
import { clampZoom, MIN_ZOOM, roundZoom } from '@/lib/player/gestures';
import { clampPan, getPictureSize, scaleSize } from '@/lib/player/layout';

import type { PlayerLayout } from './usePlayerLayout';

/** Zooms around the fingers: the point of the picture that was between them stays between them. */
export function usePlayerPinch({ windowSize, pictureOptions, zoom, pan }: PlayerLayout): PinchGesture {
  const { updateZoom, endGesture } = useStores().playback.gestures;
  /** `x` and `y` locate the pinched point relative to the centre of the picture at a zoom of 1. */
  const start = useSharedValue({ zoom: MIN_ZOOM, x: 0, y: 0 });
  const pictureSize = getPictureSize(pictureOptions, windowSize);

  return Gesture.Pinch()
    .withTestId('player pinch')
    .onStart(({ focalX, focalY }) => {
      'worklet';
      const offset = clampPan(pan.get(), scaleSize(pictureSize, zoom.get()), windowSize);
      start.set({
        zoom: zoom.get(),
        x: (focalX - windowSize.width / 2 - offset.x) / zoom.get(),
        y: (focalY - windowSize.height / 2 - offset.y) / zoom.get(),
      });
    })
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      'worklet';
      // When one finger lifts first, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const nextZoom = clampZoom(start.get().zoom * scale);
      zoom.set(nextZoom);
      pan.set({
        x: focalX - windowSize.width / 2 - start.get().x * nextZoom,
        y: focalY - windowSize.height / 2 - start.get().y * nextZoom,
      });
      scheduleOnRN(updateZoom, nextZoom);
    })
    .onEnd(() => {
      'worklet';
      // A zoom that displays as 1.0× has no reset chip, so it must not remain.
      if (roundZoom(zoom.get()) === MIN_ZOOM) zoom.set(MIN_ZOOM);
      scheduleOnRN(endGesture);
    });
}
