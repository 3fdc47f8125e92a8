import type { Recipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo, PlayableSource } from '@/lib/media/types';
import type { VideoPlayer } from '@/services/videoPlayer';
import type { ReadonlyState } from '@/stores/state';

/** The part of an open edit that its tools use. `player` has `source` loaded. */
export interface EditorCore {
  video: VideoItem;
  mediaInfo: MediaInfo;
  source: PlayableSource;
  /** Runs on source time at the recipe's speed, and seeks over cuts. It stays paused during a reversed preview. */
  player: VideoPlayer;
  recipe$: ReadonlyState<Recipe>;
  /** Changes the recipe during a drag or a hold. The changes up to the next `commitChange` are one undo step. */
  previewChange(changes: Partial<Recipe>): void;
  commitChange(): void;
  /** `previewChange` and `commitChange` together. */
  applyChange(changes: Partial<Recipe>): void;
}
