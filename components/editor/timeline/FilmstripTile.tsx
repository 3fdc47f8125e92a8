import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import type { EditorCore } from '@/stores/editor/types';

const TILE_SIZE_PX = 240;

interface FilmstripTileProps {
  editor: EditorCore;
  positionMs: number;
  isExact: boolean;
  left: number;
  width: number;
}

export function FilmstripTile({ editor, positionMs, isExact, left, width }: FilmstripTileProps): ReactNode {
  const uri = useThumbnailUri(editor.video, {
    positionMs,
    isExact,
    maxSizePx: TILE_SIZE_PX,
    sourceUri: editor.source.uri,
  });
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="cover"
      accessible={false}
      style={[styles.tile, { left, width }]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, bottom: 0 },
});
