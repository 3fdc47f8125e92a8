import type { VideoPlayer as ExpoPlayer, VideoView } from 'expo-video';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';

import { PlaybackError } from '@/lib/errors';
import type { ColorMatrix } from '@/lib/export/types';
import { OffcutMedia } from '@/modules/offcut-media';
import type { PlayerRole, VideoPlayer } from '@/services/videoPlayer';

import { ignoreFailure, toCodedError } from '../errors';

const PICTURE_IN_PICTURE_TIMEOUT_MS = 2_000;

/** What a player and its view share beyond the `VideoPlayer` interface. */
export interface ViewBinding {
  expoPlayer: ExpoPlayer;
  role: PlayerRole;
  setView(view: VideoView | null): void;
  setColorMatrix(colorMatrix: ColorMatrix | null): void;
  /** iOS attaches the matrix to the current item, so every new source needs it again. */
  applyColorMatrix(): void;
  setPictureInPictureActive(isActive: boolean): void;
  startPictureInPicture(): Promise<void>;
  /** Waits for the view to unmount, because a view that renders with a released player throws. */
  releasePlayer(): void;
}

const bindingsByPlayer = new WeakMap<VideoPlayer, ViewBinding>();

export function registerViewBinding(player: VideoPlayer, binding: ViewBinding): void {
  bindingsByPlayer.set(player, binding);
}

export function getViewBinding(player: VideoPlayer): ViewBinding {
  const binding = bindingsByPlayer.get(player);
  if (!binding) throw new Error('player was not created by the device VideoPlayerService');
  return binding;
}

/**
 * Android ignores the request, with no error, when the user has turned picture-in-picture off for the app.
 * A request that succeeds moves the app to the background.
 */
async function startPictureInPictureOnAndroid(view: VideoView): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      const message = `The app is still active after timeoutMs=${PICTURE_IN_PICTURE_TIMEOUT_MS}`;
      subscription = AppState.addEventListener('change', () => resolve());
      timeout = setTimeout(() => reject(new Error(message)), PICTURE_IN_PICTURE_TIMEOUT_MS);
      view.startPictureInPicture().catch(reject);
    });
  } finally {
    subscription?.remove();
    clearTimeout(timeout);
  }
}

export function createViewBinding(
  expoPlayer: ExpoPlayer,
  role: PlayerRole,
  onPictureInPictureChange: (isActive: boolean) => void,
): ViewBinding {
  let view: VideoView | null = null;
  let colorMatrix: ColorMatrix | null = null;
  let isPictureInPictureActive = false;
  let isReleaseRequested = false;

  function applyColorMatrix(): void {
    if (Platform.OS === 'ios' && role === 'editor' && !isReleaseRequested) {
      ignoreFailure(OffcutMedia.setPlayerColorMatrix(expoPlayer, colorMatrix));
    }
  }

  function setPictureInPictureActive(isActive: boolean): void {
    if (isActive === isPictureInPictureActive) return;
    isPictureInPictureActive = isActive;
    onPictureInPictureChange(isActive);
  }

  function releaseIfUnused(): void {
    if (isReleaseRequested && !view) expoPlayer.release();
  }

  return {
    expoPlayer,
    role,
    setView(newView) {
      view = newView;
      releaseIfUnused();
    },
    setColorMatrix(newColorMatrix) {
      colorMatrix = newColorMatrix;
      applyColorMatrix();
    },
    applyColorMatrix,
    setPictureInPictureActive,
    async startPictureInPicture() {
      if (!view) throw new PlaybackError('playback_failure', 'Picture-in-picture needs a mounted view');
      // Android reports the app as in the background first, which a listener would take for leaving it.
      if (Platform.OS === 'android') setPictureInPictureActive(true);
      try {
        await (Platform.OS === 'android'
          ? startPictureInPictureOnAndroid(view)
          : view.startPictureInPicture());
      } catch (error) {
        setPictureInPictureActive(false);
        throw toCodedError(error, 'playback_failure');
      }
    },
    releasePlayer() {
      isReleaseRequested = true;
      releaseIfUnused();
    },
  };
}
