import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ChipProps {
  icon: IconName;
  /** Read by screen readers before the text. */
  name: string;
  text: string;
  isActive?: boolean;
  onPress: () => void;
}

export function Chip({ icon, name, text, isActive = true, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const color = isActive ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={`${name}: ${text}`}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isActive ? colors.accent : colors.overlay }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} isTabular>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.control,
  },
});
