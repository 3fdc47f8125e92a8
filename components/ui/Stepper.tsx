import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRepeatingPress } from '@/hooks/useRepeatingPress';
import { clamp, roundToStep } from '@/utils/math';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Lower case. The buttons are labelled "Decrease …" and "Increase …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Called when a tap or a hold ends. */
  onCommit?: () => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  onCommit,
  isDisabled,
}: StepperProps): ReactNode {
  const canDecrease = !isDisabled && value > min;
  const canIncrease = !isDisabled && value < max;
  const addToValue = (delta: number): void => onChange(clamp(roundToStep(value + delta, step), min, max));
  const decreaseHandlers = useRepeatingPress(canDecrease, () => addToValue(-step), onCommit);
  const increaseHandlers = useRepeatingPress(canIncrease, () => addToValue(step), onCommit);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="outlined"
        disabled={!canDecrease}
        {...decreaseHandlers}
      />
      <Text
        variant="title"
        color={isDisabled ? 'textMuted' : 'text'}
        isTabular
        aria-live="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        variant="outlined"
        disabled={!canIncrease}
        {...increaseHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 68, textAlign: 'center' },
});
