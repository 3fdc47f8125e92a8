import type { SyncedPlayerEvents } from '@/lib/audio/syncController';
import { mapOutputToSourceMs, mapSourceToOutputMs } from '@/lib/editor/timeMapping';
import type { Clock } from '@/services/system';
import type { Preview } from '@/stores/editor/preview';
import type { EditorCore } from '@/stores/editor/types';
import { createEmitter } from '@/utils/emitter';

import type { RoutedPlayer } from './audioRouter';

const FORWARDED_EVENT_NAMES = ['timeUpdate', 'playingChange', 'seek', 'speedChange', 'ended'] as const;

export interface PreviewingEditor extends EditorCore {
  preview: Pick<Preview, 'positionMs$' | 'isPlaying$'>;
}

/**
 * The editor's preview as one player. A reversed preview is a series of seeks on a paused player, which this
 * presents as continuous playback.
 */
export function createPreviewPlayer(
  { player, preview, recipe$ }: PreviewingEditor,
  clock: Clock,
): RoutedPlayer & { close(): void } {
  const emitter = createEmitter<SyncedPlayerEvents>();
  const isReversed = (): boolean => recipe$.peek().reverse;
  let lastStepTimeMs = clock.getTimeMs();

  const subscriptions = [
    ...FORWARDED_EVENT_NAMES.map((name) =>
      player.addListener(name, (payload) => {
        if (!isReversed()) emitter.emit(name, payload);
      }),
    ),
    preview.positionMs$.onChange(() => {
      lastStepTimeMs = clock.getTimeMs();
      if (isReversed()) emitter.emit('timeUpdate', undefined);
    }),
    preview.isPlaying$.onChange(() => {
      lastStepTimeMs = clock.getTimeMs();
      if (isReversed()) emitter.emit('playingChange', undefined);
    }),
  ];

  return {
    addListener: emitter.addListener,
    getSpeed: () => player.getSpeed(),
    setVolume: (volume) => player.setVolume(volume),
    isPlaying: () => (isReversed() ? preview.isPlaying$.peek() : player.isPlaying()),
    getPositionMs() {
      if (!isReversed()) return player.getPositionMs();
      const recipe = recipe$.peek();
      const stepOutputMs = mapSourceToOutputMs(recipe, preview.positionMs$.peek());
      const elapsedMs = preview.isPlaying$.peek() ? clock.getTimeMs() - lastStepTimeMs : 0;
      return mapOutputToSourceMs(recipe, stepOutputMs + elapsedMs);
    },
    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
