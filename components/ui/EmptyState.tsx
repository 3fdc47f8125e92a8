import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, createShadow, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** For a panel or a short window. */
  isCompact?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const tileSize = isCompact ? 56 : 104;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View
        style={[
          styles.tile,
          {
            width: tileSize,
            height: tileSize,
            backgroundColor: colors.primaryContainer,
            borderColor: colors.outline,
          },
          createShadow(colors.primary),
        ]}
      >
        <Icon name={icon} size={tileSize * 0.54} />
      </View>
      <Text variant="sheetTitle" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  compact: { gap: spacing.xs, padding: spacing.md },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderWidth: borderWidths.card,
    borderRadius: radii.card,
    transform: [{ rotate: '-4deg' }],
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
});
