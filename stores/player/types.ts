import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo, PlayableSource } from '@/lib/media/types';
import type { VideoPlayer } from '@/services/videoPlayer';
import type { ReadonlyState } from '@/stores/state';

export interface LoadedVideo {
  video: VideoItem;
  /** Null for a file that the player opens but the probe cannot read. */
  mediaInfo: MediaInfo | null;
  source: PlayableSource;
}

/** The list that previous, next and autoplay move through. */
export interface PlayQueue {
  name: string;
  videos: VideoItem[];
}

/** The part of the playback store that other features use. */
export interface PlaybackCore {
  player: VideoPlayer;
  /** Set once the player has loaded a file, before it starts to play. Null while loading, closed or failed. */
  loadedVideo$: ReadonlyState<LoadedVideo | null>;
  positionMs$: ReadonlyState<number>;
  /** From 0 to 1: the sleep timer's fade. The audio store applies it, as the only caller of `setVolume`. */
  fadeGain$: ReadonlyState<number>;
  isPictureInPicture$: ReadonlyState<boolean>;
  /** `closed` shows nothing, `mini` the docked bar, and `full` the full-screen player. */
  presentation$: ReadonlyState<'closed' | 'mini' | 'full'>;
  /** Opens the full-screen player. Never rejects: a failure shows in the player. */
  open(video: VideoItem, queue?: PlayQueue): Promise<void>;
  /** Saves the position and unloads the source. */
  close(): void;
}
