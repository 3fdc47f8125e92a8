import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '@/contexts/StoresContext';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { getEnclosingTiles, getSpanMs, mapTimeToX, type Viewport } from '@/lib/editor/viewport';
import type { TimeRange } from '@/lib/media/types';
import type { EditorCore } from '@/stores/editor/types';
import type { ThumbnailOptions } from '@/stores/library/thumbnails';

const TILE_SIZE_PX = 240;
const TILE_GAP = 1;
/** Shorter tiles would repeat a keyframe, so they take the slower exact frame. */
const MIN_KEYFRAME_TILE_MS = 5_000;

function getThumbnailOptions(tile: TimeRange, sourceUri: string): ThumbnailOptions {
  return {
    positionMs: Math.round(tile.startMs),
    isExact: getSpanMs(tile) < MIN_KEYFRAME_TILE_MS,
    maxSizePx: TILE_SIZE_PX,
    sourceUri,
  };
}

interface FilmstripTileProps {
  editor: EditorCore;
  tile: TimeRange;
  viewport: Viewport;
}

export function FilmstripTile({ editor, tile, viewport }: FilmstripTileProps): ReactNode {
  const { video, source, mediaInfo } = editor;
  const { thumbnails } = useStores();
  const left = mapTimeToX(viewport, tile.startMs);
  const width = mapTimeToX(viewport, tile.endMs) - left - TILE_GAP;

  /** While its own frame loads, a tile shows the one that was there before the zoom. */
  function findPlaceholderUri(): string | null {
    for (const enclosingTile of getEnclosingTiles(tile, mediaInfo.durationMs)) {
      const cachedUri = thumbnails.getCachedUri(video, getThumbnailOptions(enclosingTile, source.uri));
      if (cachedUri) return cachedUri;
    }
    return null;
  }

  const uri = useThumbnailUri(video, getThumbnailOptions(tile, source.uri)) ?? findPlaceholderUri();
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
