import type { ReactNode } from 'react';

import { Slider } from '@/components/ui/Slider';
import { useRecipe } from '@/hooks/useRecipe';
import { getCropFrame } from '@/lib/editor/crop';
import { MIN_CROP_SIDE_PX } from '@/lib/editor/validation';
import type { EditorStore } from '@/stores/editor/editor';

import { ToolHint } from './ToolHint';

const DIMENSIONS = [
  { dimension: 'width', label: 'Width', field: 'w' },
  { dimension: 'height', label: 'Height', field: 'h' },
] as const;

export function CropTool({ editor }: { editor: EditorStore }): ReactNode {
  const recipe = useRecipe(editor);
  const { rect, bounds, ratio } = getCropFrame(recipe, editor.mediaInfo);
  const shapeName = recipe.aspect === 'original' ? 'the original shape' : recipe.aspect;

  return (
    <>
      {DIMENSIONS.map(({ dimension, label, field }) => (
        <Slider
          key={dimension}
          label={label}
          value={rect[field]}
          min={Math.min(MIN_CROP_SIDE_PX, bounds[dimension])}
          max={bounds[dimension]}
          step={1}
          formatValue={(lengthPx) => `${lengthPx} px`}
          onChange={(lengthPx) => editor.crop.setLength(dimension, lengthPx)}
          onCommit={editor.commitChange}
        />
      ))}
      <ToolHint
        text={
          ratio === null ? 'Drag the frame, its corners or its edges.' : `Locked to ${shapeName} in Aspect.`
        }
      />
    </>
  );
}
