import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { useKeyframeRange } from '@/hooks/useKeyframeRange';
import { findRecipeProblem } from '@/lib/editor/validation';
import { estimateOutput, getMinTargetSizeBytes } from '@/lib/export/estimate';
import { isLosslessExport } from '@/lib/export/lossless';
import { describeOmittedTracks } from '@/lib/export/sheetText';
import { BYTES_PER_MEGABYTE } from '@/lib/export/targetSize';

import { LosslessSwitch } from './LosslessSwitch';
import { OutputPresets } from './OutputPresets';
import { SizeComparison } from './SizeComparison';
import { PRESET_SIZES_BYTES, TargetSizeControl } from './TargetSizeControl';
import type { RecipeControlProps } from './types';

export function ExportOptions({
  sourceUri,
  onExport,
  ...controlProps
}: RecipeControlProps & { sourceUri: string; onExport: () => void }): ReactNode {
  const { isCompact } = useEditorLayout();
  const { recipe, mediaInfo, onChange } = controlProps;
  const { targetSizeBytes } = recipe;
  const [isTypedSizeValid, setIsTypedSizeValid] = useState(true);
  const keyframeRange = useKeyframeRange(sourceUri, recipe, mediaInfo);
  const snappedRecipe = keyframeRange
    ? { ...recipe, trimStartMs: keyframeRange.startMs, trimEndMs: keyframeRange.endMs }
    : recipe;
  const estimate = estimateOutput(snappedRecipe, mediaInfo);
  const minSizeBytes = getMinTargetSizeBytes(recipe, mediaInfo);
  const problem = findRecipeProblem(recipe, mediaInfo);
  const omittedTracks = describeOmittedTracks(mediaInfo);
  const hasTargetSize = targetSizeBytes !== undefined;
  const hasInvalidText = hasTargetSize && !isTypedSizeValid;

  function changeTargetSize(sizeBytes: number | null): void {
    setIsTypedSizeValid(sizeBytes !== null);
    if (sizeBytes !== null) onChange({ targetSizeBytes: sizeBytes, isLossless: false });
  }

  function toggleTargetSize(isEnabled: boolean): void {
    const smallestTypedBytes = Math.ceil(minSizeBytes / BYTES_PER_MEGABYTE) * BYTES_PER_MEGABYTE;
    if (isEnabled)
      changeTargetSize(
        PRESET_SIZES_BYTES.find((sizeBytes) => sizeBytes >= minSizeBytes) ?? smallestTypedBytes,
      );
    else onChange({ targetSizeBytes: undefined });
  }

  return (
    <View style={{ gap: isCompact ? spacing.sm : spacing.md }}>
      <SizeComparison mediaInfo={mediaInfo} estimate={estimate} />
      {estimate.estimatedBytes > mediaInfo.sizeBytes && (
        <Notice tone="warning" text="The new file will be larger than the original." />
      )}
      {!hasTargetSize && !isLosslessExport(recipe, mediaInfo) && <OutputPresets {...controlProps} />}
      {hasTargetSize && (
        <TargetSizeControl
          sizeBytes={targetSizeBytes}
          minSizeBytes={minSizeBytes}
          onChange={changeTargetSize}
        />
      )}
      {problem && !hasInvalidText && <Notice tone="error" text={problem.text} />}
      <View>
        <Switch label="Fit to size" value={hasTargetSize} onChange={toggleTargetSize} />
        <LosslessSwitch {...controlProps} keyframeRange={keyframeRange} />
      </View>
      <Field label="Format" isInline>
        <Text variant="rowTitle">MP4 (H.264 / AAC)</Text>
      </Field>
      {omittedTracks !== null && <Notice text={omittedTracks} />}
      <Button label="Export" isDisabled={problem !== null || hasInvalidText} onPress={onExport} />
      <Text variant="detail" color="textMuted" style={styles.footnote}>
        Saves to your Offcut album. The original stays as it is.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
});
