import { PlaybackError } from '@/lib/errors';
import type { DecoderCapabilities } from '@/lib/media/types';
import type { VideoPlayer, VideoPlayerEvents } from '@/services/videoPlayer';
import { createEmitter } from '@/utils/emitter';
import { clamp } from '@/utils/math';

import { type DecodableFile, openFile } from './decoders';
import { callServer, getHttpUrl } from './serverClient';
import { addForegroundListener } from './system';
import type { PreviewVolume } from './systemVolume';
import {
  createVideoElement,
  getElementError,
  loadElement,
  showTextTrack,
  unloadElement,
} from './videoElement';

export interface BrowserPlayer extends VideoPlayer {
  element: HTMLVideoElement;
}

interface LoadedSource {
  uri: string;
  file: DecodableFile;
  audioIndex: number | null;
  subtitleIndex: number | null;
}

function getDefaultAudioIndex({ audioTracks, decodableAudioIndices }: DecodableFile): number | null {
  return (
    decodableAudioIndices.find((index) => audioTracks[index].isDefault) ?? decodableAudioIndices[0] ?? null
  );
}

/** Chromium cannot switch audio tracks, so each track is a separate file that the element swaps in. */
export function createBrowserPlayer(
  capabilities: DecoderCapabilities,
  systemVolume: PreviewVolume,
): BrowserPlayer {
  const emitter = createEmitter<VideoPlayerEvents>();
  const element = createVideoElement();
  let source: LoadedSource | null = null;
  /** Aborts the load or the track switch in progress. */
  let controller = new AbortController();
  /** The position while the element has no file ready, and otherwise null. */
  let heldPositionMs: number | null = 0;
  let isPlaying = false;
  let isBackgroundEnabled = false;
  let volume = 1;
  let systemLevel = 1;
  let timeUpdateTimer: ReturnType<typeof setInterval> | undefined;

  const getPositionMs = (): number => heldPositionMs ?? element.currentTime * 1000;

  function setPlaying(shouldPlay: boolean): void {
    if (shouldPlay === isPlaying) return;
    isPlaying = shouldPlay;
    applyPlayState();
    emitter.emit('playingChange', { isPlaying });
  }

  function applyPlayState(): void {
    if (heldPositionMs !== null) return;
    if (!isPlaying) return element.pause();
    // A phone's player stays at the end, where the element would start over.
    if (element.currentTime >= element.duration) return queueMicrotask(handleEnded);
    element.play().catch((error: DOMException) => {
      // The autoplay policy refuses to play before the first click. Other rejections arrive as events too.
      if (error.name === 'NotAllowedError') setPlaying(false);
    });
  }

  function handleEnded(): void {
    setPlaying(false);
    emitter.emit('ended', undefined);
  }

  /** Follows the media keys and the picture-in-picture window's button. */
  function handlePlayStateChange(): void {
    if (heldPositionMs === null && !element.ended) setPlaying(!element.paused);
  }

  function restartController(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    return controller.signal;
  }

  async function attachSource({ uri, file, audioIndex }: LoadedSource, signal: AbortSignal): Promise<void> {
    const browserUri = await callServer('getBrowserVideo', uri, {
      hasVideo: file.isVideoDecodable,
      audioIndex,
    });
    if (signal.aborted) return;
    heldPositionMs = getPositionMs();
    await loadElement(element, getHttpUrl(browserUri), signal);
    if (signal.aborted) return;
    if (heldPositionMs > 0) element.currentTime = heldPositionMs / 1000;
    heldPositionMs = null;
    applyPlayState();
  }

  function clearSource(): AbortSignal {
    source = null;
    heldPositionMs = 0;
    unloadElement(element);
    setPlaying(false);
    return restartController();
  }

  element.onplay = handlePlayStateChange;
  element.onpause = handlePlayStateChange;
  element.onended = handleEnded;
  element.onerror = () => {
    if (heldPositionMs === null) emitter.emit('error', { error: getElementError(element) });
  };
  element.onenterpictureinpicture = () => emitter.emit('pictureInPictureChange', { isActive: true });
  element.onleavepictureinpicture = () => emitter.emit('pictureInPictureChange', { isActive: false });

  const subscriptions = [
    systemVolume.observeLevel((level) => {
      systemLevel = level;
      element.volume = volume * systemLevel;
    }),
    addForegroundListener((isForeground) => {
      const canContinue = isForeground || isBackgroundEnabled || document.pictureInPictureElement === element;
      if (!canContinue) setPlaying(false);
    }),
  ];

  return {
    element,
    addListener: emitter.addListener,

    async load({ uri, title, artworkUri }) {
      const signal = clearSource();
      const file = await openFile(uri, capabilities);
      const loadedSource = { uri, file, audioIndex: getDefaultAudioIndex(file), subtitleIndex: null };
      const { video, isVideoDecodable, durationMs } = file;
      if (isVideoDecodable || loadedSource.audioIndex !== null) await attachSource(loadedSource, signal);
      else if (!video) throw new PlaybackError('no_playable_track', `No decoder reads a track of ${uri}`);
      if (!signal.aborted) {
        source = loadedSource;
        const artwork = artworkUri ? [{ src: artworkUri }] : [];
        navigator.mediaSession.metadata = new MediaMetadata({ title, artwork });
      }
      return {
        durationMs,
        width: video?.width ?? 0,
        height: video?.height ?? 0,
        isVideoSupported: !video || isVideoDecodable,
      };
    },
    unload: async () => void clearSource(),
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    isPlaying: () => isPlaying,
    getPositionMs,
    seekTo(targetMs) {
      const positionMs = clamp(targetMs, 0, source?.file.durationMs ?? Infinity);
      if (heldPositionMs === null) element.currentTime = positionMs / 1000;
      else heldPositionMs = positionMs;
      emitter.emit('seek', { positionMs });
    },
    getSpeed: () => element.defaultPlaybackRate,
    setSpeed(speed) {
      // Loading a file resets `playbackRate` to the default rate.
      element.defaultPlaybackRate = speed;
      element.playbackRate = speed;
      emitter.emit('speedChange', { speed });
    },
    setVolume(level) {
      volume = level;
      element.volume = volume * systemLevel;
    },
    setTimeUpdateIntervalMs(intervalMs) {
      clearInterval(timeUpdateTimer);
      if (intervalMs === 0) return;
      timeUpdateTimer = setInterval(() => {
        if (isPlaying) emitter.emit('timeUpdate', { positionMs: getPositionMs() });
      }, intervalMs);
    },

    async selectAudioTrack({ index }) {
      if (!source?.file.decodableAudioIndices.includes(index)) return false;
      if (index === source.audioIndex) return true;
      source.audioIndex = index;
      await attachSource(source, restartController());
      return true;
    },
    async selectSubtitleTrack(track) {
      const selectedSource = source;
      if (!selectedSource) return false;
      selectedSource.subtitleIndex = track?.index ?? null;
      element.replaceChildren();
      if (!track) return true;
      // ffmpeg cannot turn a bitmap track into text, so the preview reports such a track as undecodable.
      const uri = await callServer('getWebVtt', selectedSource.uri, track.index).catch(() => null);
      const isCurrent = source === selectedSource && source.subtitleIndex === track.index;
      if (uri && isCurrent) showTextTrack(element, getHttpUrl(uri));
      return uri !== null;
    },
    setBackgroundPlayback(isEnabled) {
      isBackgroundEnabled = isEnabled;
    },
    async startPictureInPicture() {
      await element.requestPictureInPicture();
    },
    release() {
      clearSource();
      clearInterval(timeUpdateTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
