import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidths, type ColorName, radii, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** `overlay` is for a button that lies on a picture. */
  variant?: 'plain' | 'outlined' | 'overlay';
  color?: ColorName;
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = TOUCH_TARGET,
  iconSize,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const variantStyles = {
    plain: null,
    outlined: {
      borderWidth: borderWidths.control,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    overlay: { backgroundColor: colors.overlay },
  };
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size }, variantStyles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
