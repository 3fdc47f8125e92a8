import { type AudioSettings, createAudioParameters } from '@/lib/audio/parameters';
import type { AudioProgram } from '@/lib/audio/program';
import { createSyncController, type SyncController, type SyncedPlayer } from '@/lib/audio/syncController';
import type { Services } from '@/services';
import type { NotificationsStore } from '@/stores/notifications';
import { createState, type ReadonlyState } from '@/stores/state';

export type AudioOutputMode = 'direct' | 'processed';

export interface RoutedPlayer extends SyncedPlayer {
  setVolume(volume: number): void;
}

export interface AudioRoute {
  /** Null selects direct output. */
  program: AudioProgram | null;
  settings: AudioSettings;
  /** From 0 to 1. Applies in both modes. */
  outputGain: number;
}

/** Chooses between the player's own output and processed output, and owns the player's volume. */
export interface AudioRouter {
  mode$: ReadonlyState<AudioOutputMode>;
  /** True after processing failed, until the route has no program or another track. */
  hasFailed$: ReadonlyState<boolean>;
  setRoute(route: AudioRoute): void;
  retryProcessing(): void;
  close(): void;
}

function getTrackKey({ program }: AudioRoute): string | null {
  return program && `${program.source.track.index}:${program.source.uri}`;
}

export function createAudioRouter(
  { audioDecoder, audioOutput }: Pick<Services, 'audioDecoder' | 'audioOutput'>,
  notifications: NotificationsStore,
  player: RoutedPlayer,
): AudioRouter {
  const mode$ = createState<AudioOutputMode>('direct');
  const hasFailed$ = createState(false);
  let route: AudioRoute = { program: null, settings: { volume: 1 }, outputGain: 1 };
  let controller: SyncController | null = null;

  function setMode(mode: AudioOutputMode): void {
    mode$.set(mode);
    player.setVolume(mode === 'processed' ? 0 : Math.min(route.settings.volume, 1) * route.outputGain);
  }

  function closeController(): void {
    controller?.close();
    controller = null;
  }

  function fallBackToDirect(): void {
    hasFailed$.set(true);
    applyRoute();
    notifications.showError(null, 'audio_decode_failure');
  }

  function applyProgram(program: AudioProgram): void {
    controller ??= createSyncController({
      player,
      program,
      decoder: audioDecoder,
      output: audioOutput,
      onStart: () => setMode('processed'),
      onError: fallBackToDirect,
    });
    controller.setParameters(createAudioParameters(route.settings), route.outputGain);
    // During playback the player stays audible until processed sound is ready, so the switch leaves no gap.
    setMode(player.isPlaying() ? mode$.peek() : 'processed');
    controller.setProgram(program);
  }

  function applyRoute(): void {
    if (!route.program || hasFailed$.peek()) {
      closeController();
      return setMode('direct');
    }
    try {
      applyProgram(route.program);
    } catch {
      fallBackToDirect();
    }
  }

  return {
    mode$,
    hasFailed$,
    close: closeController,
    setRoute(nextRoute) {
      if (getTrackKey(nextRoute) !== getTrackKey(route)) hasFailed$.set(false);
      route = nextRoute;
      applyRoute();
    },
    retryProcessing() {
      hasFailed$.set(false);
      applyRoute();
    },
  };
}
