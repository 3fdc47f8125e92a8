import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { EditorStore } from '@/stores/editor/editor';

import { ToolHint } from './ToolHint';

export function ReverseTool({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const isReversed = useSelector(() => editor.recipe$.get().reverse);

  return (
    <>
      <Switch
        label="Play backwards"
        detail="Picture and sound, up to 10 min"
        value={isReversed}
        onChange={(reverse) => editor.applyChange({ reverse })}
        style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      />
      <ToolHint text="The preview moves in steps. The export is smooth." />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderWidth: borderWidths.control, borderRadius: radii.control },
});
