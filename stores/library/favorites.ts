import * as v from 'valibot';

import { type Clock, getTimestamp } from '@/services/system';
import type { Persistence } from '@/stores/persistence/persistence';
import type { ReadonlyState } from '@/stores/state';

const favoriteSchema = v.object({ videoId: v.string(), addedAt: v.pipe(v.string(), v.isoTimestamp()) });

export interface FavoritesStore {
  favorites$: ReadonlyState<ReadonlyMap<string, v.InferOutput<typeof favoriteSchema>>>;
  isFavorite(videoId: string): boolean;
  setFavorite(videoId: string, isFavorite: boolean): void;
}

export function createFavoritesStore(persistence: Persistence, clock: Clock): FavoritesStore {
  const favorites = persistence.createVideoCollection('favorites', favoriteSchema);
  return {
    favorites$: favorites.records$,
    isFavorite: (videoId) => favorites.getRecord(videoId) !== undefined,
    setFavorite(videoId, isFavorite) {
      if (isFavorite) favorites.setRecord(videoId, { videoId, addedAt: getTimestamp(clock) });
      else favorites.removeRecords([videoId]);
    },
  };
}
