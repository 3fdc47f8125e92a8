import { batch, observe, opaqueObject } from '@legendapp/state';

import { type ErrorCode, getErrorCode } from '@/lib/errors';
import type { VideoItem } from '@/lib/library/types';
import type { Size } from '@/lib/media/types';
import type { Services } from '@/services';
import type { VideoPlayer } from '@/services/videoPlayer';
import type { CoreStores } from '@/stores/coreStores';
import { createState, type ReadonlyState } from '@/stores/state';

import { loadVideo } from './loadVideo';
import type { LoadedVideo } from './types';

export type LoadState =
  | { status: 'idle' | 'loading' | 'ready' }
  | { status: 'preparing'; progress: number }
  | { status: 'failed'; errorCode: ErrorCode };

export interface LoaderStore {
  /** The requested video, whether it is loading, loaded or failed. */
  video$: ReadonlyState<VideoItem | null>;
  state$: ReadonlyState<LoadState>;
  loadedVideo$: ReadonlyState<LoadedVideo | null>;
  durationMs$: ReadonlyState<number>;
  /** 0 × 0 for a file with sound only. */
  videoSize$: ReadonlyState<Size>;
  /** Leaves the player paused at `startPositionMs`. Resolves with false when it fails or is superseded. */
  load(video: VideoItem, startPositionMs: number): Promise<boolean>;
  unload(): void;
}

export function createLoaderStore(player: VideoPlayer, services: Services, stores: CoreStores): LoaderStore {
  const video$ = createState<VideoItem | null>(null);
  const state$ = createState<LoadState>({ status: 'idle' });
  const loadedVideo$ = createState<LoadedVideo | null>(null);
  const durationMs$ = createState(0);
  const videoSize$ = createState<Size>({ width: 0, height: 0 });
  let abortController = new AbortController();

  /** Supersedes every pending operation on the previous video. */
  function enterState(video: VideoItem | null, state: LoadState): AbortSignal {
    abortController.abort();
    abortController = new AbortController();
    batch(() => {
      loadedVideo$.set(null);
      video$.set(video);
      state$.set(state);
    });
    player.pause();
    return abortController.signal;
  }

  function releaseSource(): void {
    player.unload().catch((error: unknown) => stores.notifications.showError(error, 'playback_failure'));
  }

  function showFailure(errorCode: ErrorCode): void {
    enterState(video$.peek(), { status: 'failed', errorCode });
    releaseSource();
  }

  /** Fails with the file's own error where it has one, and otherwise with `fallbackCode`, if given. */
  async function checkFile({ uri }: VideoItem, fallbackCode?: ErrorCode): Promise<void> {
    const { signal } = abortController;
    const errorCode = await services.fileSystem.getSizeBytes(uri).then(
      () => fallbackCode,
      (error: unknown) => getErrorCode(error, 'io_failure'),
    );
    if (errorCode && !signal.aborted) showFailure(errorCode);
  }

  player.addListener('error', ({ error }) => {
    const video = loadedVideo$.peek()?.video;
    if (!video) return;
    if (error.code === 'playback_failure') void checkFile(video, error.code);
    else showFailure(error.code);
  });

  // A player keeps reading a deleted file through its open descriptor, so the library notices first.
  let listedVideoId: string | undefined;
  observe(() => {
    const video = loadedVideo$.get()?.video;
    const isListed = video !== undefined && stores.library.getVideo(video.id) !== undefined;
    if (video && !isListed && listedVideoId === video.id) void checkFile(video);
    listedVideoId = isListed ? video.id : undefined;
  });

  return {
    video$,
    state$,
    loadedVideo$,
    durationMs$,
    videoSize$,

    async load(video, startPositionMs) {
      const signal = enterState(video, { status: 'loading' });
      const onProgress = (progress: number): void => {
        if (!signal.aborted) state$.set({ status: 'preparing', progress });
      };
      try {
        const file = await loadVideo({ player, services, stores }, video, { signal, onProgress });
        if (!file || signal.aborted) return false;
        // The file may have been replaced by a shorter one since the position was saved.
        if (startPositionMs > 0 && startPositionMs < file.durationMs) player.seekTo(startPositionMs);
        batch(() => {
          durationMs$.set(file.durationMs);
          videoSize$.set(file.videoSize);
          loadedVideo$.set(opaqueObject(file.loadedVideo));
          state$.set({ status: 'ready' });
        });
        return true;
      } catch (error) {
        if (!signal.aborted) showFailure(getErrorCode(error, 'playback_failure'));
        return false;
      }
    },

    unload() {
      enterState(null, { status: 'idle' });
      releaseSource();
    },
  };
}
