import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { formatTime } from '@/utils/format';

export function SleepCountdown(): ReactNode {
  const colors = useColors();
  const { sleepTimer } = useStores().playback;
  const time = useSelector(() => formatTime(Math.ceil(sleepTimer.remainingMs$.get() / 1000) * 1000));
  return (
    <View
      accessible
      role="timer"
      style={[styles.card, { backgroundColor: colors.surfaceVariant, borderColor: colors.accent }]}
    >
      <Icon name="sleep" size={28} color="accent" />
      <Text variant="screenTitle" isTabular>
        {time}
      </Text>
      <Text variant="detail" color="textMuted" style={styles.label}>
        until playback pauses
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: borderWidths.control,
    borderRadius: radii.card,
  },
  label: { flex: 1 },
});
