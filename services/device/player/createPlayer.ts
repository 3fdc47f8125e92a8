import { createVideoPlayer } from 'expo-video';

import { OffcutMedia } from '@/modules/offcut-media';
import type {
  LoadResult,
  PlayerRole,
  VideoPlayer,
  VideoPlayerEvents,
  VideoSource,
} from '@/services/videoPlayer';
import { createEmitter } from '@/utils/emitter';
import { clamp } from '@/utils/math';

import { callNative, ignoreFailure } from '../errors';
import { diagnoseFailure, loadSource } from './loadSource';
import { createPlayhead } from './playhead';
import { createTransport } from './transport';
import { createViewBinding, registerViewBinding } from './viewBinding';

/** Android's default of about 140 MB is on the Java heap, which an export shares and which may hold only 192 MB. */
const MAX_BUFFER_BYTES = 64_000_000;

export function createPlayer(role: PlayerRole): VideoPlayer {
  const expoPlayer = createVideoPlayer(null);
  expoPlayer.audioMixingMode = 'doNotMix';
  expoPlayer.preservesPitch = true;
  expoPlayer.bufferOptions = { maxBufferBytes: MAX_BUFFER_BYTES };
  ignoreFailure(OffcutMedia.configurePlayer(expoPlayer));

  const emitter = createEmitter<VideoPlayerEvents>();
  const playhead = createPlayhead(expoPlayer);
  const transport = createTransport(expoPlayer, (isPlaying) => emitter.emit('playingChange', { isPlaying }));
  const binding = createViewBinding(expoPlayer, role, (isActive) =>
    emitter.emit('pictureInPictureChange', { isActive }),
  );
  let loadController = new AbortController();
  /** Null until `load` resolves. Native events are ignored then: Android reports an empty player as ended. */
  let loadedSource: { uri: string; durationMs: number } | null = null;
  let isReleased = false;
  let isBackgroundEnabled = false;
  /** Stays true from one video to the next, so that Android's foreground service keeps running. */
  let hasNowPlayingItem = false;

  const getRate = (): number => (transport.isPlaying() ? transport.getSpeed() : 0);

  async function reportFailure(message?: string): Promise<void> {
    const failedSource = loadedSource;
    if (!failedSource) return;
    transport.pause();
    const error = await diagnoseFailure(failedSource.uri, message);
    if (loadedSource === failedSource) emitter.emit('error', { error });
  }

  const subscriptions = [
    expoPlayer.addListener('timeUpdate', ({ currentTime }) => {
      if (!loadedSource) return;
      emitter.emit('timeUpdate', { positionMs: playhead.getEventPositionMs(currentTime, getRate()) });
    }),
    expoPlayer.addListener('playingChange', () => {
      if (loadedSource) transport.synchronize();
    }),
    expoPlayer.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') void reportFailure(error?.message);
      // A pause from the lock screen during buffering sends no `playingChange`.
      else if (loadedSource && status === 'readyToPlay') transport.synchronize();
    }),
    expoPlayer.addListener('playToEnd', () => {
      if (!loadedSource) return;
      // Android would otherwise resume at the next seek.
      transport.pause();
      emitter.emit('ended', undefined);
    }),
  ];

  /** expo-video would leave the lock-screen controls of an unloaded video in place. */
  function updateNowPlaying(): void {
    const isShown = isBackgroundEnabled && hasNowPlayingItem;
    if (expoPlayer.showNowPlayingNotification !== isShown) expoPlayer.showNowPlayingNotification = isShown;
  }

  function discardSource(): void {
    loadController.abort();
    loadController = new AbortController();
    transport.pause();
    loadedSource = null;
  }

  async function load(source: VideoSource): Promise<LoadResult> {
    discardSource();
    const { signal } = loadController;
    const result = await loadSource(expoPlayer, source, signal);
    if (signal.aborted) return result;

    // iOS turns on the subtitle track that a file enables by default.
    await callNative('playback_failure', () => OffcutMedia.selectSubtitleTrack(expoPlayer, null));
    if (signal.aborted) return result;
    loadedSource = { uri: source.uri, durationMs: result.durationMs };
    playhead.reset();
    binding.applyColorMatrix();
    hasNowPlayingItem = true;
    updateNowPlaying();
    return result;
  }

  async function selectTrack(select: () => Promise<boolean>): Promise<boolean> {
    return loadedSource !== null && callNative('playback_failure', select);
  }

  const player: VideoPlayer = {
    addListener: emitter.addListener,
    load,
    async unload() {
      if (isReleased) return;
      discardSource();
      hasNowPlayingItem = false;
      updateNowPlaying();
      await callNative('playback_failure', () => expoPlayer.replaceAsync(null));
    },
    play() {
      if (loadedSource) transport.play();
    },
    pause() {
      if (loadedSource) transport.pause();
    },
    isPlaying: transport.isPlaying,
    getPositionMs: () => (loadedSource ? playhead.getPositionMs(getRate()) : 0),
    seekTo(positionMs, options) {
      if (!loadedSource) return;
      const targetMs = clamp(positionMs, 0, loadedSource.durationMs || Infinity);
      playhead.seekTo(targetMs, options?.isScrubbing ?? false);
      emitter.emit('seek', { positionMs: targetMs });
    },
    getSpeed: transport.getSpeed,
    setSpeed(speed) {
      transport.setSpeed(speed);
      emitter.emit('speedChange', { speed });
    },
    setVolume(volume) {
      if (!isReleased) expoPlayer.volume = volume;
    },
    setTimeUpdateIntervalMs: transport.setTimeUpdateIntervalMs,
    selectAudioTrack: (track) => selectTrack(() => OffcutMedia.selectAudioTrack(expoPlayer, track)),
    selectSubtitleTrack: (track) => selectTrack(() => OffcutMedia.selectSubtitleTrack(expoPlayer, track)),
    setBackgroundPlayback(isEnabled) {
      if (isReleased) return;
      expoPlayer.staysActiveInBackground = isEnabled;
      isBackgroundEnabled = isEnabled;
      updateNowPlaying();
    },
    startPictureInPicture: binding.startPictureInPicture,
    release() {
      if (isReleased) return;
      isReleased = true;
      discardSource();
      for (const subscription of subscriptions) subscription.remove();
      binding.releasePlayer();
    },
  };
  registerViewBinding(player, binding);
  return player;
}
