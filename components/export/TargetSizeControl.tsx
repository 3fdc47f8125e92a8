import { type ReactNode, useState } from 'react';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { BYTES_PER_MEGABYTE } from '@/lib/export/targetSize';
import { formatSize } from '@/utils/format';

import { TargetSizeInput } from './TargetSizeInput';

export const PRESET_SIZES_BYTES = [10, 25, 50, 100].map((megabytes) => megabytes * BYTES_PER_MEGABYTE);

interface TargetSizeControlProps {
  sizeBytes: number;
  minSizeBytes: number;
  /** Receives null while the typed text is not a size. */
  onChange: (sizeBytes: number | null) => void;
}

export function TargetSizeControl({ sizeBytes, minSizeBytes, onChange }: TargetSizeControlProps): ReactNode {
  const [isTyped, setIsTyped] = useState(!PRESET_SIZES_BYTES.includes(sizeBytes));
  const presetSegments = PRESET_SIZES_BYTES.map((value) => ({
    value,
    label: formatSize(value),
    isDisabled: value < minSizeBytes,
  }));

  function selectSegment(value: number | 'typed'): void {
    setIsTyped(value === 'typed');
    if (value !== 'typed') onChange(value);
  }

  return (
    <Field label="Size">
      <SegmentedControl<number | 'typed'>
        label="Size"
        segments={[...presetSegments, { value: 'typed', label: 'Other' }]}
        value={isTyped ? 'typed' : sizeBytes}
        onChange={selectSegment}
      />
      {isTyped && <TargetSizeInput initialSizeBytes={sizeBytes} onChange={onChange} />}
    </Field>
  );
}
