import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { borderWidths, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useRecipe } from '@/hooks/useRecipe';
import { getAspectRatio, selectAspect } from '@/lib/editor/crop';
import { getOrientedSize } from '@/lib/editor/orientation';
import { type Aspect, ASPECTS } from '@/lib/editor/recipe';
import type { EditorStore } from '@/stores/editor/editor';

import { TILE_WIDTH, TileRow } from './TileRow';
import { ToolTile } from './ToolTile';

const SHAPE_SIZE = 38;
const LABELS: Partial<Record<Aspect, string>> = { free: 'Free', original: 'Original' };

export function AspectTool({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const recipe = useRecipe(editor);
  const selectedAspect = recipe.aspect ?? 'free';
  const bounds = getOrientedSize(editor.mediaInfo, recipe.rotation);

  return (
    <TileRow label="Aspect ratio" selectedIndex={ASPECTS.indexOf(selectedAspect)}>
      {ASPECTS.map((aspect) => {
        const ratio = getAspectRatio(aspect, bounds);
        const color = aspect === selectedAspect ? 'accent' : 'text';
        return (
          <ToolTile
            key={aspect}
            role="radio"
            label={LABELS[aspect] ?? aspect}
            isSelected={aspect === selectedAspect}
            onPress={() => editor.applyChange(selectAspect(recipe, aspect, editor.mediaInfo))}
            style={styles.tile}
          >
            {ratio === null ? (
              <Icon name="crop-free" size={SHAPE_SIZE} color={color} />
            ) : (
              <View
                style={[
                  styles.shape,
                  {
                    width: SHAPE_SIZE * Math.min(ratio, 1),
                    height: SHAPE_SIZE / Math.max(ratio, 1),
                    borderColor: colors[color],
                  },
                ]}
              >
                {aspect === 'original' && <Icon name="image" size={14} color={color} />}
              </View>
            )}
          </ToolTile>
        );
      })}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.card,
    borderRadius: radii.tag,
  },
});
