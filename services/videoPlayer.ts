import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CodedError } from '@/lib/errors';
import type { ColorMatrix } from '@/lib/export/types';
import type { DecoderCapabilities, TrackReference } from '@/lib/media/types';
import type { EventSource } from '@/utils/emitter';

export interface VideoSource {
  uri: string;
  /** Shown on the lock screen, with `artworkUri`. */
  title: string;
  artworkUri?: string;
}

export interface LoadResult {
  durationMs: number;
  /** The decoder's frame size, for files that the probe cannot read. 0 when there is no video track. */
  width: number;
  height: number;
  /** False when the file has a video track that the decoder rejects. */
  isVideoSupported: boolean;
}

export interface VideoPlayerEvents {
  /** Fires during playback, on a locked phone too. It may stop while paused. */
  timeUpdate: { positionMs: number };
  /** Also fires for lock-screen controls, calls and unplugged headphones, but not for buffering after a seek. */
  playingChange: { isPlaying: boolean };
  /** Fires synchronously from `seekTo`. */
  seek: { positionMs: number };
  /** Fires synchronously from `setSpeed`. */
  speedChange: { speed: number };
  /** The end was reached. The player is paused there. */
  ended: undefined;
  /** A failure after `load` resolved. */
  error: { error: CodedError };
  pictureInPictureChange: { isActive: boolean };
}

export interface VideoPlayer extends EventSource<VideoPlayerEvents> {
  /**
   * Replaces the source, paused at 0 with subtitles off. Rejects with `PlaybackError` or `FileError`. A call that
   * a later `load` or `unload` supersedes still settles, and its result must be ignored.
   */
  load(source: VideoSource): Promise<LoadResult>;
  unload(): Promise<void>;
  play(): void;
  pause(): void;
  isPlaying(): boolean;
  /** Reads the player's clock now. After `seekTo` it returns the target, never an earlier position. */
  getPositionMs(): number;
  /** Frame-exact, unless `isScrubbing` trades exactness for speed during a drag. */
  seekTo(positionMs: number, options?: { isScrubbing: boolean }): void;
  getSpeed(): number;
  /** Preserves pitch, and never starts a paused player. */
  setSpeed(speed: number): void;
  /** From 0 to 1. At 0 the player keeps audio focus. */
  setVolume(volume: number): void;
  /** In wall-clock time, at every speed. */
  setTimeUpdateIntervalMs(intervalMs: number): void;
  /** Keeps position, speed and play state. Resolves with false when the player has no such decodable track. */
  selectAudioTrack(track: TrackReference): Promise<boolean>;
  /** Has the player draw an embedded track itself; null turns that off. Resolves as `selectAudioTrack` does. */
  selectSubtitleTrack(track: TrackReference | null): Promise<boolean>;
  /** Continues the sound in the background, with lock-screen controls. */
  setBackgroundPlayback(isEnabled: boolean): void;
  startPictureInPicture(): Promise<void>;
  release(): void;
}

export interface VideoViewProps {
  /** Constant for the life of the view. */
  player: VideoPlayer;
  /** The picture is stretched to the view's bounds, so the caller sizes the view. */
  style?: StyleProp<ViewStyle>;
  /** Applies to the view of an `editor` player only. */
  colorMatrix?: ColorMatrix;
}

/** An `editor` player's view can be rotated, clipped and recoloured. A `main` player's view keeps HDR. */
export type PlayerRole = 'main' | 'editor';

export interface VideoPlayerService {
  capabilities: DecoderCapabilities;
  supportsPictureInPicture: boolean;
  /** The screen stays awake while a player plays. */
  createPlayer(role: PlayerRole): VideoPlayer;
  VideoView: ComponentType<VideoViewProps>;
}
