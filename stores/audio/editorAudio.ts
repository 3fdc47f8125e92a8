import { observe } from '@legendapp/state';

import { type EqualizerGains, FLAT_GAINS, getGains } from '@/lib/audio/equalizerSettings';
import { getFadeDurations } from '@/lib/audio/parameters';
import type { AudioProgram } from '@/lib/audio/program';
import type { Recipe } from '@/lib/editor/recipe';
import type { TrackReference } from '@/lib/media/types';
import type { Services } from '@/services';
import type { NotificationsStore } from '@/stores/notifications';
import { createState, type ReadonlyState } from '@/stores/state';

import { createAudioRouter } from './audioRouter';
import { createNormalization, type Normalization } from './normalization';
import { createPreviewPlayer, type PreviewingEditor } from './previewPlayer';

/** Makes the audio edits of one open editor audible. */
export interface EditorAudio {
  normalization: Normalization;
  /** The Custom preset, kept while another preset is selected. */
  customGains$: ReadonlyState<EqualizerGains>;
  close(): void;
}

/** The player's own volume covers a level up to 100%. */
function needsProcessing(recipe: Recipe): boolean {
  const { volume, fadeInMs, fadeOutMs, audioDelayMs, normalize, eq, reverse } = recipe;
  const hasTimingEdit = fadeInMs > 0 || fadeOutMs > 0 || audioDelayMs !== 0 || reverse;
  const hasLevelEdit = volume > 1 || normalize || eq?.enabled === true;
  return volume > 0 && (hasTimingEdit || hasLevelEdit);
}

/** A recipe's fades and delay are in output time, which the speed converts to program time. */
function createRecipeProgram(uri: string, track: TrackReference, recipe: Recipe): AudioProgram {
  const { trimStartMs, trimEndMs, cutRanges, speed, reverse } = recipe;
  const { fadeInMs, fadeOutMs } = getFadeDurations(recipe);
  return {
    source: { uri, track, timing: { trimStartMs, trimEndMs, cutRanges, speed: 1, reverse } },
    delayMs: recipe.audioDelayMs * speed,
    fadeInMs: fadeInMs * speed,
    fadeOutMs: fadeOutMs * speed,
  };
}

export function createEditorAudio(
  services: Pick<Services, 'audioDecoder' | 'audioOutput' | 'clock'>,
  notifications: NotificationsStore,
  editor: PreviewingEditor,
): EditorAudio {
  const { player, source, recipe$ } = editor;
  const previewPlayer = createPreviewPlayer(editor, services.clock);
  const router = createAudioRouter(services, notifications, previewPlayer);
  const normalization = createNormalization(services.audioDecoder);
  const customGains$ = createState(FLAT_GAINS);
  let selectedTrack: TrackReference | null = null;

  const getTrack = (recipe: Recipe): TrackReference | null =>
    source.audioTracks[recipe.audioTrackIndex] ?? null;

  function selectPlayerTrack(track: TrackReference): void {
    selectedTrack = track;
    player.selectAudioTrack(track).catch((error) => notifications.showError(error, 'playback_failure'));
  }

  const disposers = [
    observe(() => {
      const recipe = recipe$.get();
      const track = getTrack(recipe);
      if (track && track.index !== selectedTrack?.index) selectPlayerTrack(track);
      if (recipe.eq?.preset === 'custom') customGains$.set(getGains(recipe.eq));
      normalization.setInput(track && recipe.normalize ? { uri: source.uri, track, recipe } : null);
    }),
    observe(() => {
      const recipe = recipe$.get();
      const track = getTrack(recipe);
      router.setRoute({
        program: track && needsProcessing(recipe) ? createRecipeProgram(source.uri, track, recipe) : null,
        settings: { equalizer: recipe.eq, volume: recipe.volume, normalizeGain: normalization.gain$.get() },
        // The player would go on playing another track in place of one that it cannot decode.
        outputGain: track ? 1 : 0,
      });
    }),
  ];

  return {
    normalization,
    customGains$,
    close() {
      for (const dispose of disposers) dispose();
      normalization.setInput(null);
      router.close();
      previewPlayer.close();
    },
  };
}
