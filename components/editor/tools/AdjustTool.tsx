import type { ReactNode } from 'react';

import { Slider } from '@/components/ui/Slider';
import { useRecipe } from '@/hooks/useRecipe';
import type { EditorStore } from '@/stores/editor/editor';
import { formatSigned } from '@/utils/format';

const ADJUSTMENTS = [
  { field: 'brightness', label: 'Brightness' },
  { field: 'contrast', label: 'Contrast' },
  { field: 'saturation', label: 'Saturation' },
] as const;

export function AdjustTool({ editor }: { editor: EditorStore }): ReactNode {
  const recipe = useRecipe(editor);
  return ADJUSTMENTS.map(({ field, label }) => (
    <Slider
      key={field}
      label={label}
      value={recipe[field]}
      min={-1}
      max={1}
      step={0.01}
      origin={0}
      detent={0}
      formatValue={(value) => formatSigned(value * 100)}
      onChange={(value) => editor.previewChange({ [field]: value })}
      onCommit={editor.commitChange}
    />
  ));
}
