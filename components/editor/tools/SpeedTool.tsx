import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { useRecipe } from '@/hooks/useRecipe';
import { getKeptDurationMs, getOutputDurationMs } from '@/lib/editor/timeMapping';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '@/lib/player/speed';
import type { EditorStore } from '@/stores/editor/editor';
import { formatPreciseTime, formatSpeed } from '@/utils/format';

import { ToolHint } from './ToolHint';

const PRESETS = [0.5, 1, 1.5, 2, 4].map((value) => ({ value, label: formatSpeed(value) }));

export function SpeedTool({ editor }: { editor: EditorStore }): ReactNode {
  const recipe = useRecipe(editor);
  const keptText = formatPreciseTime(getKeptDurationMs(recipe));
  const outputText = formatPreciseTime(getOutputDurationMs(recipe));

  return (
    <>
      <Slider
        label="Speed"
        value={recipe.speed}
        min={MIN_SPEED}
        max={MAX_SPEED}
        step={SPEED_STEP}
        origin={1}
        detent={1}
        formatValue={formatSpeed}
        onChange={(speed) => editor.previewChange({ speed })}
        onCommit={editor.commitChange}
      />
      <SegmentedControl
        label="Speed presets"
        segments={PRESETS}
        value={recipe.speed}
        onChange={(speed) => editor.applyChange({ speed })}
      />
      <ToolHint
        text={
          recipe.speed === 1
            ? `Length ${keptText}. Voices keep their pitch.`
            : `New length ${outputText}, was ${keptText}`
        }
      />
    </>
  );
}
