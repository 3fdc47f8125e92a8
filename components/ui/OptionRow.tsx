import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { RowLabels } from './RowLabels';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Shown at the end of the row in place of the check mark. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** One choice in a single-choice list. */
export function OptionRow({
  label,
  detail,
  isSelected,
  isDisabled,
  accessory,
  onPress,
}: OptionRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
      ]}
    >
      <RowLabels label={label} detail={detail} numberOfLines={2} />
      {accessory ?? (isSelected && <Icon name="check-bold" size={20} color="primaryText" />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: borderWidths.control,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
});
