import { isEqualizerAudible } from '@/lib/audio/equalizerSettings';
import { getColorMatrix, isIdentityColorMatrix } from '@/lib/editor/colorMatrix';
import { RESOLUTION_SHORT_SIDES, getCropRect, getShortSide } from '@/lib/editor/geometry';
import type { Recipe } from '@/lib/editor/recipe';
import { getKeptDurationMs } from '@/lib/editor/timeMapping';
import { REMUXABLE_CONTAINERS } from '@/lib/media/remux/formats';
import type { MediaInfo } from '@/lib/media/types';

export { snapToKeyframes } from '@/lib/media/remux/keyframes';

interface BlockingEdit {
  /** Completes "Lossless can't …". */
  text: string;
  isApplied(recipe: Recipe, mediaInfo: MediaInfo): boolean;
}

const BLOCKING_EDITS: BlockingEdit[] = [
  {
    text: 'cut parts out',
    isApplied: (recipe) => getKeptDurationMs(recipe) < recipe.trimEndMs - recipe.trimStartMs,
  },
  { text: 'crop', isApplied: isCropped },
  { text: 'rotate or flip', isApplied: ({ rotation, flipH, flipV }) => rotation !== 0 || flipH || flipV },
  { text: 'change colours', isApplied: (recipe) => !isIdentityColorMatrix(getColorMatrix(recipe)) },
  { text: 'change the speed', isApplied: ({ speed }) => speed !== 1 },
  { text: 'reverse', isApplied: ({ reverse }) => reverse },
  { text: 'change the sound', isApplied: hasAudioEdit },
  { text: 'fit to a size', isApplied: ({ targetSizeBytes }) => targetSizeBytes !== undefined },
  {
    text: 'lower the resolution',
    isApplied: ({ resolution }, mediaInfo) => RESOLUTION_SHORT_SIDES[resolution] < getShortSide(mediaInfo),
  },
  { text: 'lower the quality', isApplied: ({ quality }) => quality !== 'high' },
];

export function isLosslessSource(mediaInfo: MediaInfo, audioTrackIndex: number): boolean {
  const { container, videoCodec, audioTracks } = mediaInfo;
  const isAudioCopyable = audioTracks.length === 0 || audioTracks[audioTrackIndex]?.codec === 'aac';
  return REMUXABLE_CONTAINERS.includes(container) && videoCodec === 'h264' && isAudioCopyable;
}

/** The reason, in the user's words, why this recipe cannot be a stream copy. */
export function findLosslessBlocker(recipe: Recipe, mediaInfo: MediaInfo): string | null {
  if (!isLosslessSource(mediaInfo, recipe.audioTrackIndex)) {
    return 'Lossless needs H.264 video with AAC sound, in an MP4, MOV, MKV or TS file.';
  }
  const edit = BLOCKING_EDITS.find(({ isApplied }) => isApplied(recipe, mediaInfo));
  return edit ? `Lossless can't ${edit.text}. It can only trim.` : null;
}

/** A later edit overrides `isLossless` without clearing it, so that undoing the edit restores the choice. */
export function isLosslessExport(recipe: Recipe, mediaInfo: MediaInfo): boolean {
  return recipe.isLossless && findLosslessBlocker(recipe, mediaInfo) === null;
}

function isCropped(recipe: Recipe, mediaInfo: MediaInfo): boolean {
  const { w, h } = getCropRect(recipe, mediaInfo);
  return w !== mediaInfo.width || h !== mediaInfo.height;
}

function hasAudioEdit(recipe: Recipe): boolean {
  const { volume, fadeInMs, fadeOutMs, normalize, eq, audioDelayMs } = recipe;
  const isFaded = fadeInMs > 0 || fadeOutMs > 0;
  return volume !== 1 || isFaded || normalize || isEqualizerAudible(eq) || audioDelayMs !== 0;
}
