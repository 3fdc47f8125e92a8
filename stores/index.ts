import type { Services } from '@/services';

import { type AudioStore, createAudioStore } from './audio/audio';
import { type AudioTracksStore, createAudioTracksStore } from './audio/audioTracks';
import { type CoreStores, createCoreStores } from './coreStores';
import { createExportsStore, type ExportsStore } from './export/exports';
import { createPlaybackStore, type PlaybackStore } from './player/playback';
import { type CacheStore, createCacheStore } from './settings/cache';
import { createSubtitlesStore, type SubtitlesStore } from './subtitles/subtitles';

export interface Stores extends CoreStores {
  audio: AudioStore;
  audioTracks: AudioTracksStore;
  cache: CacheStore;
  exports: ExportsStore;
  playback: PlaybackStore;
  subtitles: SubtitlesStore;
}

export function createStores(services: Services): Stores {
  const coreStores = createCoreStores(services);
  const playback = createPlaybackStore(services, coreStores);
  const exportsStore = createExportsStore(services, { ...coreStores, playback });
  const audioTracks = createAudioTracksStore({ ...coreStores, playback });
  return {
    ...coreStores,
    audio: createAudioStore(services, { ...coreStores, playback, audioTracks }),
    audioTracks,
    cache: createCacheStore(services.fileSystem, { ...coreStores, exports: exportsStore, playback }),
    exports: exportsStore,
    playback,
    subtitles: createSubtitlesStore(services, { ...coreStores, playback, audioTracks }),
  };
}

const startupsByStores = new WeakMap<Stores, Promise<void>>();

async function runStartup({ exports, library, persistence, playback }: Stores): Promise<void> {
  await persistence.load();
  playback.start();
  await Promise.all([library.start(), exports.recoverInterruptedExports()]);
}

/**
 * Starts `stores` once, however often it is called. Rejects when stored data cannot be read: nothing has been
 * written then, and the next call tries again.
 */
export function startStores(stores: Stores): Promise<void> {
  const startup =
    startupsByStores.get(stores) ??
    runStartup(stores).catch((error: unknown) => {
      startupsByStores.delete(stores);
      throw error;
    });
  startupsByStores.set(stores, startup);
  return startup;
}
