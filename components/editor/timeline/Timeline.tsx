import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Waveform } from '@/components/audio/Waveform';
import { spacing } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { isCropTool } from '@/lib/editor/tools';
import type { EditorStore } from '@/stores/editor/editor';

import { Filmstrip } from './Filmstrip';
import { COMPACT_STRIP_HEIGHT, RULER_HEIGHT, STRIP_HEIGHT, TRACK_INSET } from './metrics';
import { Playhead } from './Playhead';
import { RangeFrames } from './RangeFrames';
import { RemovedRanges } from './RemovedRanges';
import { Ruler } from './Ruler';
import { ScrollIndicator } from './ScrollIndicator';

const WAVEFORM_HEIGHT = 26;
const AUDIO_TOOL_WAVEFORM_HEIGHT = 44;
const DRAG_MIN_DISTANCE = 3;

export function Timeline({ editor }: { editor: EditorStore }): ReactNode {
  const { timeline, mediaInfo } = editor;
  const { isCompact } = useEditorLayout();
  const tool = useSelector(editor.tool$);
  const viewport = useSelector(() => timeline.viewport$.get());
  const stripHeight = isCompact ? COMPACT_STRIP_HEIGHT : STRIP_HEIGHT;
  const showsWaveform = mediaInfo.audioTracks.length > 0 && (tool === 'audio' || !isCompact);

  const pan = Gesture.Pan()
    .withTestId('timeline drag')
    .runOnJS(true)
    .minDistance(DRAG_MIN_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y }) => timeline.beginDrag(x - TRACK_INSET, y < RULER_HEIGHT))
    .onUpdate(({ x }) => timeline.updateDrag(x - TRACK_INSET))
    .onFinalize(({ velocityX }, isSuccess) => timeline.endDrag(isSuccess ? velocityX : 0));
  const tap = Gesture.Tap()
    .withTestId('timeline tap')
    .runOnJS(true)
    .onEnd(({ x }) => timeline.tapAt(x - TRACK_INSET, tool === 'trim'));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => timeline.zoomBy(scaleChange, focalX - TRACK_INSET));

  // In a short window, the crop frame and the presets need the height more.
  if (isCompact && (isCropTool(tool) || tool === 'compress')) return null;

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(pan, tap))}>
      <View
        testID="timeline"
        collapsable={false}
        onLayout={({ nativeEvent }) => timeline.setWidth(nativeEvent.layout.width - 2 * TRACK_INSET)}
        style={styles.timeline}
      >
        {viewport.width > 0 && (
          <View>
            <View aria-hidden style={styles.layers}>
              <Ruler viewport={viewport} />
              <View style={{ height: stripHeight }}>
                <Filmstrip editor={editor} viewport={viewport} />
                <RemovedRanges editor={editor} viewport={viewport} height={stripHeight} />
                <RangeFrames editor={editor} viewport={viewport} />
              </View>
              {showsWaveform && (
                <View style={styles.waveform}>
                  <Waveform
                    editor={editor}
                    visibleRange={viewport}
                    width={viewport.width}
                    height={tool === 'audio' && !isCompact ? AUDIO_TOOL_WAVEFORM_HEIGHT : WAVEFORM_HEIGHT}
                    showsFades={tool === 'audio'}
                  />
                </View>
              )}
              <ScrollIndicator viewport={viewport} durationMs={mediaInfo.durationMs} />
            </View>
            <Playhead preview={editor.preview} viewport={viewport} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: {
    minHeight: RULER_HEIGHT + COMPACT_STRIP_HEIGHT,
    paddingHorizontal: TRACK_INSET,
    paddingBottom: spacing.sm,
  },
  layers: { pointerEvents: 'none' },
  waveform: { marginTop: spacing.xs },
});
