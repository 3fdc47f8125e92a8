import { observe, opaqueObject } from '@legendapp/state';

import { type EqualizerSettings, getGains } from '@/lib/audio/equalizerSettings';
import {
  audioDelaySchema,
  DEFAULT_PLAYER_AUDIO_SETTINGS,
  type PlayerAudioSettings,
  playerAudioSettingsSchema,
} from '@/lib/audio/playerAudioSettings';
import { type AudioProgram, UNEDITED_TIMING } from '@/lib/audio/program';
import type { TrackReference } from '@/lib/media/types';
import type { Services } from '@/services';
import type { CoreStores } from '@/stores/coreStores';
import type { PlaybackCore } from '@/stores/player/types';
import { createVideoNotifications } from '@/stores/player/videoNotifications';
import { createState, type ReadonlyState } from '@/stores/state';
import type { Unsubscribe } from '@/utils/emitter';

import { type AudioOutputMode, createAudioRouter } from './audioRouter';
import type { AudioTracksStore } from './audioTracks';
import { createEditorAudio, type EditorAudio } from './editorAudio';
import type { PreviewingEditor } from './previewPlayer';

/** `noTrack` also covers a file whose tracks the probe could not read. */
export type EffectsStatus = 'available' | 'noTrack' | 'failed';

export interface AudioStore {
  settings$: ReadonlyState<PlayerAudioSettings>;
  mode$: ReadonlyState<AudioOutputMode>;
  /** The delay of the loaded video. Tracked inside `useSelector`, as `getEffectsStatus` is. */
  getDelayMs(): number;
  getEffectsStatus(): EffectsStatus;
  setDelayMs(delayMs: number): void;
  setEqualizer(equalizer: EqualizerSettings): void;
  /** From 1 to 2. */
  setBoost(boost: number): void;
  retryEffects(): void;

  editorAudio$: ReadonlyState<EditorAudio | null>;
  /** Takes over the volume and the audio track of the editor's player. */
  attachEditor(editor: PreviewingEditor): Unsubscribe;
}

interface AudioDependencies extends Pick<CoreStores, 'persistence' | 'notifications'> {
  playback: Pick<PlaybackCore, 'player' | 'loadedVideo$' | 'fadeGain$'>;
  audioTracks: Pick<AudioTracksStore, 'selectedIndex$'>;
}

export function createAudioStore(
  services: Pick<Services, 'audioDecoder' | 'audioOutput' | 'clock'>,
  { persistence, notifications, playback, audioTracks }: AudioDependencies,
): AudioStore {
  const settings = persistence.createSettings(
    'audio',
    playerAudioSettingsSchema,
    DEFAULT_PLAYER_AUDIO_SETTINGS,
  );
  const delays = persistence.createVideoCollection('audioDelays', audioDelaySchema);
  const router = createAudioRouter(
    services,
    createVideoNotifications(notifications, playback),
    playback.player,
  );
  const editorAudio$ = createState<EditorAudio | null>(null);

  function getDelayMs(): number {
    const videoId = playback.loadedVideo$.get()?.video.id;
    return videoId === undefined ? 0 : (delays.getRecord(videoId)?.delayMs ?? 0);
  }

  function getSelectedTrack(): { uri: string; track: TrackReference } | null {
    const source = playback.loadedVideo$.get()?.source;
    const index = audioTracks.selectedIndex$.get();
    const track = index === null ? null : source?.audioTracks[index];
    return source && track ? { uri: source.uri, track } : null;
  }

  function createProgram({ equalizer, boost }: PlayerAudioSettings): AudioProgram | null {
    const selectedTrack = getSelectedTrack();
    const delayMs = getDelayMs();
    if (!selectedTrack || (!equalizer.enabled && boost === 1 && delayMs === 0)) return null;
    return { source: { ...selectedTrack, timing: UNEDITED_TIMING }, delayMs, fadeInMs: 0, fadeOutMs: 0 };
  }

  observe(() => {
    const values = settings.values$.get();
    router.setRoute({
      program: createProgram(values),
      settings: { equalizer: values.equalizer, volume: values.boost },
      outputGain: playback.fadeGain$.get(),
    });
  });

  return {
    settings$: settings.values$,
    mode$: router.mode$,
    editorAudio$,
    getDelayMs,
    retryEffects: router.retryProcessing,
    setBoost: (boost) => settings.update({ boost }),

    getEffectsStatus() {
      if (router.hasFailed$.get()) return 'failed';
      return playback.loadedVideo$.get() && !getSelectedTrack() ? 'noTrack' : 'available';
    },

    setEqualizer(equalizer) {
      settings.update(
        equalizer.preset === 'custom' ? { equalizer, customGains: getGains(equalizer) } : { equalizer },
      );
    },

    setDelayMs(delayMs) {
      const videoId = playback.loadedVideo$.peek()?.video.id;
      if (videoId === undefined) return;
      if (delayMs === 0) delays.removeRecords([videoId]);
      else delays.setRecord(videoId, { videoId, delayMs });
    },

    attachEditor(editor) {
      const editorAudio = opaqueObject(createEditorAudio(services, notifications, editor));
      editorAudio$.set(editorAudio);
      return () => {
        editorAudio.close();
        if (editorAudio$.peek() === editorAudio) editorAudio$.set(null);
      };
    },
  };
}
