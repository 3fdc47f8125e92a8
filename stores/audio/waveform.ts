import { opaqueObject } from '@legendapp/state';

import {
  getTileKey,
  listTiles,
  measureTile,
  type TileAddress,
  type WaveformTiles,
} from '@/lib/audio/waveform';
import type { TimeRange, TrackReference } from '@/lib/media/types';
import type { Services } from '@/services';
import { createState, type ReadonlyState } from '@/stores/state';

import { addTile, readCachedTiles, writeCachedTiles } from './waveformCache';

export interface WaveformSource {
  /** Changes when the file does. */
  cacheKey: string;
  uri: string;
  track: TrackReference;
  durationMs: number;
}

/** The levels of one audio track, measured a tile at a time for the range that is on screen. */
export interface WaveformStore {
  tiles$: ReadonlyState<WaveformTiles>;
  /** Replaces the previous request. Resolves when nothing is left to load. A failure leaves tiles missing. */
  requestRange(range: TimeRange, bucketMs: number): Promise<void>;
  cancelRequest(): void;
}

export function createWaveformStore(
  { audioDecoder, fileSystem }: Pick<Services, 'audioDecoder' | 'fileSystem'>,
  source: WaveformSource,
): WaveformStore {
  const fileName = `${source.cacheKey}-${source.track.index}.json`;
  const tiles$ = createState<WaveformTiles>(opaqueObject({}));
  let pendingTiles: TileAddress[] = [];
  let hasReadCache = false;
  let lastLoad = Promise.resolve();

  async function loadPendingTiles(): Promise<void> {
    if (!hasReadCache) tiles$.set(opaqueObject(await readCachedTiles(fileSystem, fileName)));
    hasReadCache = true;

    const initialTiles = tiles$.peek();
    for (let address = pendingTiles.shift(); address; address = pendingTiles.shift()) {
      const key = getTileKey(address);
      if (key in tiles$.peek()) continue;
      // An undecodable part stays flat, and the export reports the error if it matters.
      const levels = await measureTile(audioDecoder, source, address).catch(() => null);
      if (levels) tiles$.set(opaqueObject(addTile(tiles$.peek(), key, levels)));
    }
    if (tiles$.peek() !== initialTiles) await writeCachedTiles(fileSystem, fileName, tiles$.peek());
  }

  return {
    tiles$,
    requestRange({ startMs, endMs }, bucketMs) {
      pendingTiles = listTiles({ startMs, endMs: Math.min(endMs, source.durationMs) }, bucketMs);
      lastLoad = lastLoad.then(loadPendingTiles);
      return lastLoad;
    },
    cancelRequest() {
      pendingTiles = [];
    },
  };
}
