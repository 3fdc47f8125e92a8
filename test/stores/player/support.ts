import type { Preferences } from '@/lib/settings/preferences';
import { createVideo } from '@/test/fakes/data';
import type { FakeServicesOptions } from '@/test/fakes/services';
import { createTestStores } from '@/test/support/stores';

export const VIDEOS = ['First', 'Second', 'Third'].map((title) => createVideo({ title }));
export const [FIRST_VIDEO, SECOND_VIDEO, THIRD_VIDEO] = VIDEOS;
export const QUEUE = { name: 'Camera', videos: VIDEOS };

/** A library of three 10-minute videos, with the player closed. */
export async function createPlayback(preferences: Partial<Preferences> = {}, options?: FakeServicesOptions) {
  const context = await createTestStores({ videos: VIDEOS, ...options });
  const { playback, watchHistory } = context.stores;
  context.stores.preferences.update(preferences);
  const getSavedPositionMs = (video = FIRST_VIDEO) => watchHistory.getPlaybackState(video.id)?.positionMs;
  return { ...context, playback, getSavedPositionMs };
}

/** The same library, with its first video playing. */
export async function startPlayback(preferences?: Partial<Preferences>, options?: FakeServicesOptions) {
  const context = await createPlayback(preferences, options);
  await context.playback.open(FIRST_VIDEO, QUEUE);
  return context;
}

export async function startLoop(startMs: number, endMs: number, preferences?: Partial<Preferences>) {
  const context = await startPlayback(preferences);
  const { playback, player } = context;
  player.seekTo(startMs);
  playback.abRepeat.setMarkerAtPlayhead('A');
  player.seekTo(endMs);
  playback.abRepeat.setMarkerAtPlayhead('B');
  player.seekTo(startMs);
  return context;
}

export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
