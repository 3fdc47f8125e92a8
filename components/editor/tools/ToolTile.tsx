import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export const TILE_HEIGHT = 68;

interface ToolTileProps extends Pick<TouchableProps, 'role' | 'style' | 'aria-label'> {
  label: string;
  /** Undefined for a tile that is an action and has no state. */
  isSelected?: boolean;
  onPress: () => void;
  /** The picture above the label. */
  children: ReactNode;
}

export function ToolTile({
  label,
  isSelected,
  onPress,
  style,
  children,
  ...props
}: ToolTileProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      hasHaptics
      onPress={onPress}
      style={[styles.tile, style]}
      {...props}
    >
      <View
        style={[styles.picture, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
      >
        {children}
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.border,
            isSelected
              ? { borderColor: colors.accent, borderWidth: borderWidths.card }
              : { borderColor: colors.outline },
          ]}
        />
      </View>
      <Text
        variant="label"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  picture: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  border: { borderWidth: borderWidths.control, borderRadius: radii.control },
  label: { textAlign: 'center' },
});
