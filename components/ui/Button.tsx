import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { borderWidths, type ColorName, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { RaisedTouchable } from './RaisedTouchable';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary', border: 'buttonOutline' },
  secondary: { text: 'text', fill: 'surface', border: 'outline' },
  danger: { text: 'onPrimary', fill: 'error', border: 'outline' },
  link: { text: 'primaryText' },
  muted: { text: 'textMuted' },
} satisfies Record<string, { text: ColorName; fill?: ColorName; border?: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const palette = VARIANTS[variant];
  const faceStyle = [
    styles.face,
    isCompact && styles.compact,
    'fill' in palette
      ? { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] }
      : styles.borderless,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={palette.text} />}
      <Text variant="button" color={palette.text} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (variant === 'primary' && !isDisabled) {
    return (
      <RaisedTouchable aria-label={label} onPress={onPress} style={style} faceStyle={faceStyle}>
        {content}
      </RaisedTouchable>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={[faceStyle, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: borderWidths.card,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, borderWidth: borderWidths.control },
  borderless: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm, borderWidth: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
