import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { useRepeatingPress } from '@/hooks/useRepeatingPress';
import type { RangeEdge } from '@/lib/editor/ranges';
import type { EditorStore } from '@/stores/editor/editor';
import { formatPreciseTime } from '@/utils/format';

const LABELS = {
  trim: { startMs: 'Start', endMs: 'End' },
  cut: { startMs: 'Cut start', endMs: 'Cut end' },
};

/** An edge of the selected range, between buttons that move it by one frame. */
export function EdgeField({ editor, edge }: { editor: EditorStore; edge: RangeEdge }): ReactNode {
  const { ranges, commitChange } = editor;
  const colors = useColors();
  const { isNarrow } = useEditorLayout();
  const isCut = useSelector(() => ranges.getSelectedId() !== 'trim');
  const timeText = useSelector(() => formatPreciseTime(ranges.getSelectedRange()[edge]));
  const canMoveBack = useSelector(() => ranges.getSelectedRange()[edge] > ranges.getLimits(edge).minMs);
  const canMoveForward = useSelector(() => ranges.getSelectedRange()[edge] < ranges.getLimits(edge).maxMs);
  const backHandlers = useRepeatingPress(canMoveBack, () => ranges.nudgeEdge(edge, -1), commitChange);
  const forwardHandlers = useRepeatingPress(canMoveForward, () => ranges.nudgeEdge(edge, 1), commitChange);
  const label = LABELS[isCut ? 'cut' : 'trim'][edge];

  return (
    <View style={styles.field}>
      <Text variant="section" color={isCut ? 'errorText' : 'textMuted'}>
        {label}
      </Text>
      <View style={[styles.control, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <View style={styles.timeArea}>
          <Text
            variant={isNarrow ? 'label' : 'title'}
            isTabular
            aria-live="polite"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {timeText}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          label={`${label} one frame earlier`}
          disabled={!canMoveBack}
          style={styles.backButton}
          {...backHandlers}
        />
        <IconButton
          icon="chevron-right"
          label={`${label} one frame later`}
          disabled={!canMoveForward}
          style={styles.forwardButton}
          {...forwardHandlers}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xs },
  control: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  // The time lies under the buttons' inner halves, since 1:42:07.25 does not fit between them on a narrow phone.
  timeArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backButton: { paddingRight: spacing.md },
  forwardButton: { paddingLeft: spacing.md },
});
