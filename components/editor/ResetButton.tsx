import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { EditorStore } from '@/stores/editor/editor';

import { TOOL_DISPLAY } from './toolDisplay';

/** Resets the selected tool. Shown only while that tool has changed something. */
export function ResetButton({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const tool = useSelector(editor.tool$);
  const hasChanges = useSelector(() => editor.hasToolChanges(editor.tool$.get()));
  if (!hasChanges) return null;

  return (
    <Touchable
      aria-label={`Reset ${TOOL_DISPLAY[tool].label.toLowerCase()}`}
      onPress={() => editor.resetTool(tool)}
      style={styles.button}
    >
      <View style={[styles.face, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="restore" size={16} />
        <Text variant="tag">Reset</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  face: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
