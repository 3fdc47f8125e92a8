import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radii, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  /** A value that no segment has selects none. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: colors.outline }]}>
      {segments.map((segment, index) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            hasHaptics
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              index > 0 && [styles.divided, { borderColor: colors.outline }],
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 2 },
  divided: { borderLeftWidth: borderWidths.control },
  label: { textAlign: 'center' },
});
