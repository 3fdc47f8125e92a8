import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** The line under a tool's controls. */
export function ToolHint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="detail" color="textMuted" isTabular style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm, textAlign: 'center' },
});
