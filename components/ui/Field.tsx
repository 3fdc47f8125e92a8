import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text, type TextProps } from './Text';

interface FieldProps {
  label: string;
  labelVariant?: TextProps['variant'];
  /** Puts the control beside the label instead of below it. */
  isInline?: boolean;
  children: ReactNode;
}

/** A labelled control. */
export function Field({ label, labelVariant = 'section', isInline, children }: FieldProps): ReactNode {
  return (
    <View style={[styles.field, isInline && styles.inline]}>
      <Text variant={labelVariant} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
