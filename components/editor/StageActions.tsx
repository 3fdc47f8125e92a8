import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { getColorMatrix, isIdentityColorMatrix } from '@/lib/editor/colorMatrix';
import type { EditorStore } from '@/stores/editor/editor';

import { ResetButton } from './ResetButton';
import { ZoomButtons } from './timeline/ZoomButtons';

/** The row along the bottom of the picture. */
export function StageActions({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const tool = useSelector(editor.tool$);
  const hasColorChanges = useSelector(() => !isIdentityColorMatrix(getColorMatrix(editor.recipe$.get())));

  return (
    <View style={styles.row}>
      <ResetButton editor={editor} />
      <View style={styles.end}>
        {tool === 'trim' && <ZoomButtons timeline={editor.timeline} />}
        {(tool === 'filter' || tool === 'adjust') && hasColorChanges && (
          <Text variant="caption" style={[styles.hint, { backgroundColor: colors.overlay }]}>
            Hold picture to compare
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  end: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  hint: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    pointerEvents: 'none',
  },
});
