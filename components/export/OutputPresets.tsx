import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Quality, type Recipe, RESOLUTIONS } from '@/lib/editor/recipe';
import { isResolutionAvailable } from '@/lib/export/estimate';
import { isLosslessExport } from '@/lib/export/lossless';

import type { RecipeControlProps } from './types';

const QUALITY_SEGMENTS: { value: Quality; label: string }[] = [
  { value: 'high', label: 'High' },
  { value: 'medium', label: 'Medium' },
  { value: 'low', label: 'Low' },
];

/** No preset is selected while a target size or a lossless copy decides the output. Choosing one ends that. */
export function OutputPresets({ recipe, mediaInfo, onChange }: RecipeControlProps): ReactNode {
  const isOverridden = recipe.targetSizeBytes !== undefined || isLosslessExport(recipe, mediaInfo);
  const selectPreset = (changes: Partial<Recipe>): void =>
    onChange({ ...changes, targetSizeBytes: undefined, isLossless: false });
  const resolution = isResolutionAvailable(recipe.resolution, recipe, mediaInfo)
    ? recipe.resolution
    : 'original';
  const resolutionSegments = RESOLUTIONS.map((value) => ({
    value,
    label: value === 'original' ? 'Original' : value,
    isDisabled: !isResolutionAvailable(value, recipe, mediaInfo),
  }));

  return (
    <>
      <Field label="Resolution">
        <SegmentedControl
          label="Resolution"
          segments={resolutionSegments}
          value={isOverridden ? null : resolution}
          onChange={(value) => selectPreset({ resolution: value })}
        />
      </Field>
      <Field label="Quality">
        <SegmentedControl
          label="Quality"
          segments={QUALITY_SEGMENTS}
          value={isOverridden ? null : recipe.quality}
          onChange={(quality) => selectPreset({ quality })}
        />
      </Field>
    </>
  );
}
