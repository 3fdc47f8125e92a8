import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import type { MediaInfo } from '@/lib/media/types';
import type { PreviewingEditor } from '@/stores/audio/previewPlayer';
import { createState } from '@/stores/state';
import { createVideo } from '@/test/fakes/data';
import { createFakeClock } from '@/test/fakes/system';
import { createFakeVideoPlayer } from '@/test/fakes/videoPlayer';

/** An open edit on a fake player, with no undo history. */
export async function createEditorCore(
  mediaInfo: MediaInfo,
  changes: Partial<Recipe> = {},
  uri = 'file:///clip.mkv',
) {
  const player = createFakeVideoPlayer(createFakeClock(), () => ({ ...mediaInfo, isVideoSupported: true }));
  const recipe$ = createState({ ...createDefaultRecipe(mediaInfo), ...changes });
  const applyChange = (nextChanges: Partial<Recipe>) =>
    void recipe$.set({ ...recipe$.peek(), ...nextChanges });
  await player.load({ uri, title: 'Clip' });
  player.setTimeUpdateIntervalMs(100);

  return {
    video: createVideo(),
    mediaInfo,
    source: { uri, audioTracks: mediaInfo.audioTracks.map(({ index, trackId }) => ({ index, trackId })) },
    player,
    recipe$,
    preview: { positionMs$: createState(0), isPlaying$: createState(false) },
    applyChange,
    previewChange: applyChange,
    commitChange() {},
  } satisfies PreviewingEditor;
}
