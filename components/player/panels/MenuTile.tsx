import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import type { PanelName } from '@/stores/player/controls';

interface MenuTileProps {
  panel: PanelName;
  icon: IconName;
  label: string;
  value: string;
  isActive?: boolean;
}

export function MenuTile({ panel, icon, label, value, isActive }: MenuTileProps): ReactNode {
  const colors = useColors();
  const { controls } = useStores().playback;
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => controls.openPanel(panel)}
      style={[
        styles.tile,
        { backgroundColor: colors.surfaceVariant, borderColor: isActive ? colors.accent : colors.outline },
      ]}
    >
      <Icon name={icon} color={isActive ? 'accent' : 'text'} />
      <View style={styles.labels}>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md - 2,
    padding: spacing.xs,
    borderWidth: borderWidths.control,
    borderRadius: radii.card,
  },
  labels: { flex: 1 },
});
