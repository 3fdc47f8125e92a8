import type { Recipe } from '@/lib/editor/recipe';
import type { MediaInfo } from '@/lib/media/types';
import { createEditorStore } from '@/stores/editor/editor';
import { createMediaInfo, createVideo } from '@/test/fakes/data';

import { createTestStores } from './stores';

/** One point of the timeline is 100 ms of the default 60 s video. */
const TIMELINE_WIDTH = 600;

/** An open editor on a 60 s 1080p video at 30 fps, unless `mediaInfo` says otherwise. */
export async function createTestEditor(
  options: { recipe?: Partial<Recipe>; mediaInfo?: Partial<MediaInfo> } = {},
) {
  const mediaInfo = createMediaInfo({ durationMs: 60_000, ...options.mediaInfo });
  const video = createVideo({ durationMs: mediaInfo.durationMs });
  const { services, stores } = await createTestStores({ videos: [video] });
  services.videoPlayer.createPlayer('editor');
  const player = services.videoPlayer.getPlayer('editor');
  await player.load(video);
  const source = { uri: video.uri, audioTracks: mediaInfo.audioTracks };
  const editor = createEditorStore(services, stores.projects, {
    video,
    mediaInfo,
    source,
    player,
    initialRecipe: options.recipe,
  });
  editor.timeline.setWidth(TIMELINE_WIDTH);
  return { editor, player, services, stores, getRecipe: () => editor.recipe$.peek() };
}
