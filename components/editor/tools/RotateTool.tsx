import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useRecipe } from '@/hooks/useRecipe';
import { rotatePicture } from '@/lib/editor/orientation';
import type { EditorStore } from '@/stores/editor/editor';

import { ToolTile } from './ToolTile';

const ICON_SIZE = 32;
const ROTATIONS = [
  { direction: -1, label: 'Left', description: 'Rotate left', icon: 'rotate-left' },
  { direction: 1, label: 'Right', description: 'Rotate right', icon: 'rotate-right' },
] as const;
const FLIPS = [
  { field: 'flipH', label: 'Mirror', description: 'Mirror left to right', icon: 'flip-horizontal' },
  { field: 'flipV', label: 'Flip', description: 'Flip top to bottom', icon: 'flip-vertical' },
] as const;

export function RotateTool({ editor }: { editor: EditorStore }): ReactNode {
  const recipe = useRecipe(editor);

  return (
    <View style={styles.row}>
      {ROTATIONS.map(({ direction, label, description, icon }) => (
        <ToolTile
          key={label}
          label={label}
          aria-label={description}
          onPress={() => editor.applyChange(rotatePicture(recipe, direction))}
          style={styles.tile}
        >
          <Icon name={icon} size={ICON_SIZE} />
        </ToolTile>
      ))}
      {FLIPS.map(({ field, label, description, icon }) => (
        <ToolTile
          key={label}
          role="switch"
          label={label}
          aria-label={description}
          isSelected={recipe[field]}
          onPress={() => editor.applyChange({ [field]: !recipe[field] })}
          style={styles.tile}
        >
          <Icon name={icon} size={ICON_SIZE} color={recipe[field] ? 'accent' : 'text'} />
        </ToolTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
