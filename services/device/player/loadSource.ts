import type { SourceLoadEventPayload, VideoPlayer as ExpoPlayer } from 'expo-video';

import { PlaybackError, type CodedError } from '@/lib/errors';
import { OffcutMedia } from '@/modules/offcut-media';
import type { LoadResult, VideoSource } from '@/services/videoPlayer';

import { callNative } from '../errors';
import { fileSystem } from '../fileSystem';
import { toNativeUri } from '../uris';

const SUPERSEDED_RESULT: LoadResult = { durationMs: 0, width: 0, height: 0, isVideoSupported: false };

function toLoadResult({ duration, availableVideoTracks }: SourceLoadEventPayload): LoadResult {
  const track = availableVideoTracks.find(({ isSupported }) => isSupported) ?? availableVideoTracks.at(0);
  return {
    // An unknown duration is negative on Android and NaN on iOS.
    durationMs: duration > 0 ? Math.round(duration * 1000) : 0,
    width: track?.size?.width ?? 0,
    height: track?.size?.height ?? 0,
    isVideoSupported: track?.isSupported ?? true,
  };
}

/** expo-video gives only a message, so a deleted or forbidden file is recognized by opening it again. */
export function diagnoseFailure(uri: string, message = 'The player failed'): Promise<CodedError> {
  return fileSystem.getSizeBytes(uri).then(
    () => new PlaybackError('playback_failure', `${message} (uri=${uri})`),
    (fileError: CodedError) => fileError,
  );
}

/** Resolves when the tracks are known, or with an empty result as soon as `signal` aborts. */
export async function loadSource(
  expoPlayer: ExpoPlayer,
  source: VideoSource,
  signal: AbortSignal,
): Promise<LoadResult> {
  const uri = await callNative('io_failure', () => OffcutMedia.resolveOfflineUri(toNativeUri(source.uri)));
  if (signal.aborted) return SUPERSEDED_RESULT;

  const subscriptions: { remove(): void }[] = [];
  try {
    // `replaceAsync` resolves before the file is opened, so only these events tell the outcome.
    return await new Promise<LoadResult>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve(SUPERSEDED_RESULT));
      subscriptions.push(
        expoPlayer.addListener('sourceLoad', (event) => {
          const loadedUri = typeof event.videoSource === 'object' ? event.videoSource?.uri : undefined;
          if (loadedUri === uri) resolve(toLoadResult(event));
        }),
        expoPlayer.addListener('statusChange', ({ status, error }) => {
          if (status === 'error') reject(new Error(error?.message));
        }),
      );
      const metadata = { title: source.title, ...(source.artworkUri && { artwork: source.artworkUri }) };
      expoPlayer.replaceAsync({ uri, metadata }).catch(reject);
    });
  } catch (error) {
    throw await diagnoseFailure(source.uri, String(error));
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}
