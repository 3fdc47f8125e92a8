import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { borderWidths, createShadow, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export interface IndicatorCardProps {
  icon: IconName;
  value: string;
  label: string;
  /** From 0 to 1. */
  progress?: number;
}

export function IndicatorCard({ icon, value, label, progress }: IndicatorCardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role="status"
      style={[
        styles.card,
        { backgroundColor: colors.background, borderColor: colors.outline },
        createShadow(colors.primary),
      ]}
    >
      <View style={styles.row}>
        <Icon name={icon} size={28} color="accent" />
        <View>
          <Text variant="title" isTabular style={styles.value}>
            {value}
          </Text>
          <Text variant="detail" color="textMuted" isTabular>
            {label}
          </Text>
        </View>
      </View>
      {progress !== undefined && <ProgressBar progress={progress} style={styles.progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.control,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { fontSize: 20, lineHeight: 24 },
  progress: { minWidth: 152, height: 6, marginBottom: spacing.xs, borderRadius: radii.tag },
});
