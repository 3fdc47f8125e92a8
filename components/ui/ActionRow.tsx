import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { RowLabels } from './RowLabels';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One command in a sheet or a card. */
export function ActionRow({
  icon,
  label,
  detail,
  color = 'text',
  isDisabled,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <RowLabels label={label} detail={detail} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
