import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Slider } from '@/components/ui/Slider';
import { formatDelay, formatFade } from '@/lib/audio/labels';
import { MAX_AUDIO_DELAY_MS } from '@/lib/editor/recipe';
import type { EditorCore } from '@/stores/editor/types';
import { roundToStep } from '@/utils/math';

const MAX_FADE_MS = 10_000;
const FADE_STEP_MS = 100;
const DELAY_STEP_MS = 10;

/** The scale is quadratic, because most corrections are small and a linear track would be 50 ms a pixel. */
function convertPositionToDelayMs(position: number): number {
  return roundToStep(position * Math.abs(position) * MAX_AUDIO_DELAY_MS, DELAY_STEP_MS);
}

function convertDelayToPosition(delayMs: number): number {
  return Math.sign(delayMs) * Math.sqrt(Math.abs(delayMs) / MAX_AUDIO_DELAY_MS);
}

/** Fade in, fade out and delay. */
export function TimingSliders({ editor }: { editor: EditorCore }): ReactNode {
  const recipe = useSelector(editor.recipe$);
  const sharedProps = { isDisabled: recipe.volume === 0, onCommit: editor.commitChange };
  const fadeProps = { ...sharedProps, min: 0, max: MAX_FADE_MS, step: FADE_STEP_MS, formatValue: formatFade };

  return (
    <>
      <Slider
        label="Fade in"
        value={recipe.fadeInMs}
        onChange={(fadeInMs) => editor.previewChange({ fadeInMs })}
        {...fadeProps}
      />
      <Slider
        label="Fade out"
        value={recipe.fadeOutMs}
        onChange={(fadeOutMs) => editor.previewChange({ fadeOutMs })}
        {...fadeProps}
      />
      <Slider
        label="Delay"
        value={convertDelayToPosition(recipe.audioDelayMs)}
        min={-1}
        max={1}
        step={0.01}
        origin={0}
        detent={0}
        formatValue={(position) => formatDelay(convertPositionToDelayMs(position))}
        onChange={(position) => editor.previewChange({ audioDelayMs: convertPositionToDelayMs(position) })}
        {...sharedProps}
      />
    </>
  );
}
