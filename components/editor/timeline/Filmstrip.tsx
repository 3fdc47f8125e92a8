import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { getVisibleTiles, type Viewport } from '@/lib/editor/viewport';
import type { EditorCore } from '@/stores/editor/types';

import { FilmstripTile } from './FilmstripTile';

export function Filmstrip({ editor, viewport }: { editor: EditorCore; viewport: Viewport }): ReactNode {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.strip, { backgroundColor: colors.surfaceVariant }]}>
      {getVisibleTiles(viewport, editor.mediaInfo.durationMs).map((tile) => (
        <FilmstripTile key={tile.startMs} editor={editor} tile={tile} viewport={viewport} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', borderRadius: radii.tag },
});
