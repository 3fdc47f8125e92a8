import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { getSpanMs, getVisibleTiles, mapTimeToX, type Viewport } from '@/lib/editor/viewport';
import type { EditorCore } from '@/stores/editor/types';

import { FilmstripTile } from './FilmstripTile';

/** Shorter tiles would repeat a keyframe, so they take the slower exact frame. */
const MIN_KEYFRAME_TILE_MS = 5_000;
const TILE_GAP = 1;

export function Filmstrip({ editor, viewport }: { editor: EditorCore; viewport: Viewport }): ReactNode {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.strip, { backgroundColor: colors.surfaceVariant }]}>
      {getVisibleTiles(viewport, editor.mediaInfo.durationMs).map((tile) => {
        const positionMs = Math.round(tile.startMs);
        const left = mapTimeToX(viewport, tile.startMs);
        return (
          <FilmstripTile
            key={positionMs}
            editor={editor}
            positionMs={positionMs}
            isExact={getSpanMs(tile) < MIN_KEYFRAME_TILE_MS}
            left={left}
            width={mapTimeToX(viewport, tile.endMs) - left - TILE_GAP}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', borderRadius: radii.tag },
});
