import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { TimeRange } from '@/lib/media/types';
import { formatTime } from '@/utils/format';

interface CutChipProps {
  range: TimeRange;
  width: number;
  isSelected: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function CutChip({ range, width, isSelected, onPress, onRemove }: CutChipProps): ReactNode {
  const colors = useColors();
  const startText = formatTime(range.startMs);
  const endText = formatTime(range.endMs);
  const description = `from ${startText} to ${endText}`;
  const contentColor = isSelected ? 'onAccent' : 'text';

  return (
    <View style={[styles.chip, { width }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.face,
          isSelected
            ? { backgroundColor: colors.errorText, borderColor: colors.errorText }
            : { backgroundColor: colors.surface, borderColor: colors.error },
        ]}
      />
      <Touchable
        aria-label={`Cut ${description}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.times}
      >
        <Text variant="label" color={contentColor} isTabular numberOfLines={1} maxFontSizeMultiplier={1}>
          {startText}–{endText}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        color={contentColor}
        label={`Remove the cut ${description}`}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { height: TOUCH_TARGET, flexDirection: 'row' },
  face: { borderWidth: borderWidths.control, borderRadius: radii.control },
  times: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingLeft: spacing.xs },
});
