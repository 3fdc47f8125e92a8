import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { useRecipe } from '@/hooks/useRecipe';
import { getRange } from '@/lib/editor/ranges';
import type { Viewport } from '@/lib/editor/viewport';
import type { EditorStore } from '@/stores/editor/editor';

import { RangeFrame } from './RangeFrame';

/** The trim's frame, and the selected cut's. Only the selected one has handles. */
export function RangeFrames({ editor, viewport }: { editor: EditorStore; viewport: Viewport }): ReactNode {
  const recipe = useRecipe(editor);
  const selectedId = useSelector(editor.ranges.getSelectedId);
  const selectedCut = selectedId === 'trim' ? undefined : recipe.cutRanges[selectedId];

  return (
    <>
      <RangeFrame
        range={getRange(recipe, 'trim')}
        viewport={viewport}
        color="accent"
        hasHandles={!selectedCut}
      />
      {selectedCut && <RangeFrame range={selectedCut} viewport={viewport} color="errorText" hasHandles />}
    </>
  );
}
