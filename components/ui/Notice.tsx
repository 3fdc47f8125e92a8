import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { borderWidths, type ColorName, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: {
    fill: 'primaryContainer',
    border: 'outline',
    iconColor: 'primaryText',
    icon: 'information-outline',
  },
  warning: { fill: 'surfaceVariant', border: 'warning', iconColor: 'text', icon: 'alert-outline' },
  error: { fill: 'surfaceVariant', border: 'error', iconColor: 'errorText', icon: 'alert-circle-outline' },
} satisfies Record<string, { fill: ColorName; border: ColorName; iconColor: ColorName; icon: IconName }>;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  /** Takes the icon's space in the row. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays for as long as its cause does. */
export function Notice({ text, tone = 'info', action, style }: NoticeProps): ReactNode {
  const colors = useColors();
  const { fill, border, icon, iconColor } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}>
      {!action && <Icon name={icon} size={20} color={iconColor} />}
      <Text
        variant={action ? 'label' : 'detail'}
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="section" color="primaryText" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '56%', justifyContent: 'center' },
  actionLabel: { letterSpacing: 0.4, textAlign: 'right' },
});
