import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useStores } from '@/contexts/StoresContext';
import { clamp } from '@/utils/math';

import { FramePreview } from './FramePreview';
import { LoopMarker } from './LoopMarker';
import { SeekTrack } from './SeekTrack';

interface Drag {
  target: 'playhead' | 'marker';
  positionMs: number;
}

interface SeekBarProps {
  /** False in a panel, which would clip the frame preview. A paused picture then follows the drag. */
  hasPreview?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SeekBar({ hasPreview = true, style }: SeekBarProps): ReactNode {
  const { abRepeat, controls, loader, transport } = useStores().playback;
  const loadedVideo = useSelector(loader.loadedVideo$);
  const durationMs = useSelector(() => Math.max(loader.durationMs$.get(), 1));
  const { startMs, endMs } = useSelector(abRepeat.markers$);
  const [trackWidth, setTrackWidth] = useState(1);
  const [drag, setDrag] = useState<Drag | null>(null);
  const getPositionMs = (x: number): number => clamp(x / trackWidth, 0, 1) * durationMs;

  // A rotation or the next video can remove the bar under the finger, and the drag then never ends.
  useEffect(() => () => controls.setDragging(false), [controls]);

  function updateDrag(target: Drag['target'], positionMs: number | null): void {
    setDrag(positionMs === null ? null : { target, positionMs });
    controls.setDragging(positionMs !== null);
    const shouldShowFrame = !hasPreview && positionMs !== null && !transport.isPlaying$.peek();
    if (shouldShowFrame) transport.seekTo(positionMs);
  }

  const pan = Gesture.Pan()
    .withTestId('seek bar drag')
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onUpdate(({ x }) => updateDrag('playhead', getPositionMs(x)))
    .onEnd(({ x }, isSuccess) => {
      if (isSuccess) transport.seekTo(getPositionMs(x));
      updateDrag('playhead', null);
    });
  const tap = Gesture.Tap()
    .withTestId('seek bar tap')
    .runOnJS(true)
    .onStart(({ x }) => transport.seekTo(getPositionMs(x)));
  const markerProps = {
    durationMs,
    trackWidth,
    onDrag: (positionMs: number | null) => updateDrag('marker', positionMs),
  };

  return (
    <View
      testID="seek bar"
      style={style}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View>
          <SeekTrack
            width={trackWidth}
            dragPositionMs={drag?.target === 'playhead' ? drag.positionMs : null}
          />
        </View>
      </GestureDetector>
      {startMs !== null && <LoopMarker name="A" positionMs={startMs} {...markerProps} />}
      {endMs !== null && <LoopMarker name="B" positionMs={endMs} {...markerProps} />}
      {hasPreview && drag && loadedVideo && (
        <FramePreview
          loadedVideo={loadedVideo}
          positionMs={drag.positionMs}
          durationMs={durationMs}
          trackWidth={trackWidth}
        />
      )}
    </View>
  );
}
