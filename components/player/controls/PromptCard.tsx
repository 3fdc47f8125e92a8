import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { borderWidths, radii, SHADOW_OFFSET, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Action {
  label: string;
  onPress: () => void;
}

interface PromptCardProps {
  title: string;
  primaryAction: Action;
  secondaryAction: Action;
  children: ReactNode;
}

/** A question that lies on the picture while playback waits for the answer. */
export function PromptCard({ title, primaryAction, secondaryAction, children }: PromptCardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Text variant="section" role="heading" color="accent">
        {title}
      </Text>
      {children}
      <View style={styles.actions}>
        <Button {...secondaryAction} variant="secondary" isCompact style={styles.action} />
        <Button {...primaryAction} isCompact style={styles.action} />
      </View>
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: SHADOW_OFFSET,
    paddingLeft: 0,
  },
  action: { flexGrow: 1 },
});
