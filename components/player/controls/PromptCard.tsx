import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface PromptCardProps {
  title: string;
  /** Two buttons, which share the width. */
  actions: ReactNode;
  children: ReactNode;
}

/** A question that lies on the picture while playback waits for the answer. */
export function PromptCard({ title, actions, children }: PromptCardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Text variant="section" role="heading" color="accent">
        {title}
      </Text>
      {children}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '90%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: borderWidths.card,
    borderRadius: radii.card,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs, paddingLeft: 0 },
});
