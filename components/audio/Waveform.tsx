import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { useWaveform } from '@/hooks/useWaveform';
import { getSourceEnvelope, getSourcePoints } from '@/lib/audio/waveformEnvelope';
import type { TimeRange } from '@/lib/media/types';
import type { EditorCore } from '@/stores/editor/types';

const MIN_BAR_PITCH = 3;
const BAR_WIDTH_RATIO = 0.55;
const MIN_BAR_HEIGHT = 2;
const ENVELOPE_STROKE_WIDTH = 2.5;
/** Bars are scaled to the loudest one on screen, but not so far that near silence looks loud. */
const MIN_FULL_SCALE_LEVEL = 0.05;
/** Lifts quiet passages, which a linear scale would flatten. */
const LEVEL_EXPONENT = 0.7;

interface WaveformProps {
  editor: EditorCore;
  /** In source time, across `width`. */
  visibleRange: TimeRange;
  width: number;
  height: number;
  showsFades: boolean;
}

export function Waveform({ editor, visibleRange, width, height, showsFades }: WaveformProps): ReactNode {
  const colors = useColors();
  const recipe = useSelector(editor.recipe$);
  const buckets = useWaveform(editor, visibleRange, width / MIN_BAR_PITCH);
  const pixelsPerMs = width / (visibleRange.endMs - visibleRange.startMs);
  const formatX = (timeMs: number): string => ((timeMs - visibleRange.startMs) * pixelsPerMs).toFixed(1);
  const isMuted = recipe.volume === 0;
  const fullScaleLevel = Math.max(MIN_FULL_SCALE_LEVEL, ...buckets.map(({ level }) => level ?? 0));
  const barWidth =
    buckets.length > 0 ? (buckets[0].endMs - buckets[0].startMs) * pixelsPerMs * BAR_WIDTH_RATIO : 0;

  const centersMs = buckets.map(({ startMs, endMs }) => (startMs + endMs) / 2);
  const bars = getSourcePoints(recipe, centersMs).map(({ timeMs, gain, isKept }, index) => {
    const { level } = buckets[index];
    const isAudible = level !== null && isKept && !isMuted;
    const ratio = ((level ?? 0) / fullScaleLevel) ** LEVEL_EXPONENT * (isAudible ? gain : 1);
    const barHeight = Math.max(ratio * (height - 2 * ENVELOPE_STROKE_WIDTH), MIN_BAR_HEIGHT);
    return {
      isAudible,
      path: `M${formatX(timeMs)} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`,
    };
  });
  const joinBars = (isAudible: boolean): string =>
    bars.map((bar) => (bar.isAudible === isAudible ? bar.path : '')).join('');

  const envelope = showsFades && !isMuted ? getSourceEnvelope(recipe) : [];
  const envelopePoints = envelope.map(
    ({ timeMs, gain }) =>
      `${formatX(timeMs)} ${(ENVELOPE_STROKE_WIDTH / 2 + (1 - gain) * (height - ENVELOPE_STROKE_WIDTH)).toFixed(1)}`,
  );

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={joinBars(false)} stroke={colors.outline} strokeWidth={barWidth} />
      <Path testID="waveform-bars" d={joinBars(true)} stroke={colors.secondaryText} strokeWidth={barWidth} />
      {envelope.length > 0 && (
        <Path
          testID="waveform-envelope"
          d={`M${envelopePoints.join('L')}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={ENVELOPE_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
