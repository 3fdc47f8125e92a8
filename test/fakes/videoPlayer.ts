import { createElement } from 'react';

import type { DecoderCapabilities, TrackReference } from '@/lib/media/types';
import type {
  LoadResult,
  PlayerRole,
  VideoPlayer,
  VideoPlayerEvents,
  VideoPlayerService,
  VideoSource,
} from '@/services/videoPlayer';
import { createEmitter } from '@/utils/emitter';
import { clamp } from '@/utils/math';

import type { FakeClock } from './system';

export const ANDROID_CAPABILITIES: DecoderCapabilities = {
  containers: ['mp4', 'mov', '3gp', 'mkv', 'webm', 'ts', 'ps', 'avi', 'flv'],
  videoCodecs: ['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'h263'],
  audioCodecs: ['aac', 'mp3', 'opus', 'vorbis', 'flac', 'amr', 'pcm'],
};

type DescribeSource = (uri: string) => LoadResult;

/** Time passes only through `advance`, with no timer, as on a locked Android phone. */
export function createFakeVideoPlayer(clock: FakeClock, describeSource: DescribeSource) {
  const emitter = createEmitter<VideoPlayerEvents>();
  const state = {
    source: null as VideoSource | null,
    durationMs: 0,
    positionMs: 0,
    isPlaying: false,
    speed: 1,
    volume: 1,
    timeUpdateIntervalMs: 0,
    audioTrack: null as TrackReference | null,
    subtitleTrack: null as TrackReference | null,
    isBackgroundPlaybackEnabled: false,
    isReleased: false,
  };

  function setIsPlaying(isPlaying: boolean) {
    if (state.isPlaying === isPlaying) return;
    state.isPlaying = isPlaying;
    emitter.emit('playingChange', { isPlaying });
  }

  function resetSource(source: VideoSource | null) {
    setIsPlaying(false);
    Object.assign(state, { source, durationMs: 0, positionMs: 0, audioTrack: null, subtitleTrack: null });
  }

  function advanceOneStep(stepMs: number) {
    clock.advance(stepMs);
    if (!state.isPlaying) return;
    state.positionMs = Math.min(state.positionMs + stepMs * state.speed, state.durationMs);
    if (state.positionMs >= state.durationMs) {
      setIsPlaying(false);
      emitter.emit('ended', undefined);
    } else if (state.timeUpdateIntervalMs > 0) {
      emitter.emit('timeUpdate', { positionMs: state.positionMs });
    }
  }

  /** Lets wall-clock time pass, one time-update interval at a time. */
  function advance(elapsedMs: number) {
    let remainingMs = elapsedMs;
    while (remainingMs > 0) {
      const stepMs = Math.min(remainingMs, state.timeUpdateIntervalMs || remainingMs);
      advanceOneStep(stepMs);
      remainingMs -= stepMs;
    }
  }

  const player = {
    addListener: emitter.addListener,
    load: jest.fn(async (source: VideoSource) => {
      resetSource(source);
      const result = describeSource(source.uri);
      state.durationMs = result.durationMs;
      return result;
    }),
    unload: async () => resetSource(null),
    play: () => setIsPlaying(state.source !== null),
    pause: () => setIsPlaying(false),
    isPlaying: () => state.isPlaying,
    getPositionMs: () => state.positionMs,
    seekTo(positionMs: number, _options?: { isScrubbing: boolean }) {
      state.positionMs = clamp(positionMs, 0, state.durationMs);
      emitter.emit('seek', { positionMs: state.positionMs });
    },
    getSpeed: () => state.speed,
    setSpeed(speed) {
      state.speed = speed;
      emitter.emit('speedChange', { speed });
    },
    setVolume: (volume) => void (state.volume = volume),
    setTimeUpdateIntervalMs: (intervalMs) => void (state.timeUpdateIntervalMs = intervalMs),
    selectAudioTrack: jest.fn(async (track: TrackReference) => {
      state.audioTrack = track;
      return true as boolean;
    }),
    selectSubtitleTrack: jest.fn(async (track: TrackReference | null) => {
      state.subtitleTrack = track;
      return true as boolean;
    }),
    setBackgroundPlayback: (isEnabled) => void (state.isBackgroundPlaybackEnabled = isEnabled),
    startPictureInPicture: async () => emitter.emit('pictureInPictureChange', { isActive: true }),
    release: () => void (state.isReleased = true),
  } satisfies VideoPlayer;

  return { ...player, state, advance, emit: emitter.emit };
}

export type FakeVideoPlayer = ReturnType<typeof createFakeVideoPlayer>;

export function createFakeVideoPlayerService(
  clock: FakeClock,
  capabilities: DecoderCapabilities,
  describeSource: DescribeSource,
) {
  const playersByRole = new Map<PlayerRole, FakeVideoPlayer>();
  const service: VideoPlayerService = {
    capabilities,
    supportsPictureInPicture: true,
    createPlayer(role) {
      const player = createFakeVideoPlayer(clock, describeSource);
      playersByRole.set(role, player);
      return player;
    },
    VideoView: ({ style, colorMatrix }) =>
      createElement('VideoView', { testID: 'video-view', style, colorMatrix }),
  };

  /** The most recently created player of a role. */
  function getPlayer(role: PlayerRole = 'main') {
    const player = playersByRole.get(role);
    if (!player) throw new Error(`No player with role=${role} was created`);
    return player;
  }

  return { ...service, getPlayer };
}
