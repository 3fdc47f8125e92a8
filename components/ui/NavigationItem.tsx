import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface NavigationItemProps extends Pick<TouchableProps, 'style' | 'onLayout' | 'accessibilityHint'> {
  icon: IconName;
  label: string;
  isSelected: boolean;
  hasBadge?: boolean;
  onPress: () => void;
}

/** An item of the library's tab bar or the editor's tool bar. */
export function NavigationItem({
  icon,
  label,
  isSelected,
  hasBadge,
  onPress,
  style,
  ...props
}: NavigationItemProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      hasHaptics
      onPress={onPress}
      style={[styles.item, style]}
      {...props}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]}>
        <Icon name={icon} color={isSelected ? 'onPrimary' : 'textMuted'} />
        {hasBadge && <View style={[styles.badge, { backgroundColor: colors.accent }]} />}
      </View>
      <Text
        variant="tag"
        color={isSelected ? 'primaryText' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: spacing.xs, paddingVertical: 7 },
  indicator: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  badge: { position: 'absolute', top: 2, right: 4, width: 8, height: 8, borderRadius: 4 },
});
