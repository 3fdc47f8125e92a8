import * as v from 'valibot';

import { orderAudioTracks } from '@/lib/media/audioTrackOrder';
import { formatAudioTrack, formatUndecodableAudio } from '@/lib/media/labels';
import type { AudioTrackInfo, TrackReference } from '@/lib/media/types';
import type { CoreStores } from '@/stores/coreStores';
import type { LoadedVideo, PlaybackCore } from '@/stores/player/types';
import { createVideoNotifications } from '@/stores/player/videoNotifications';
import { createState, type ReadonlyState } from '@/stores/state';

const choiceSchema = v.object({ videoId: v.string(), index: v.pipe(v.number(), v.integer(), v.minValue(0)) });
const settingsSchema = v.object({ lastLanguage: v.nullable(v.string()) });

export interface AudioTracksStore {
  /** The index in `MediaInfo.audioTracks` of the track that plays, or null when none does. */
  selectedIndex$: ReadonlyState<number | null>;
  /** The tracks of the loaded video that this phone cannot decode. */
  undecodableIndices$: ReadonlyState<readonly number[]>;
  /** The language of the track that plays, or of the one that is about to. */
  getLanguage(): string | undefined;
  /** Never rejects: a failure leaves the current track playing, and shows a notification. */
  selectTrack(track: AudioTrackInfo): Promise<void>;
}

/** Null for a track that this phone cannot decode. Only the player can judge a codec that the probe does not know. */
function getPlayerTrack({ video, source }: LoadedVideo, track: AudioTrackInfo): TrackReference | null {
  return (
    source.audioTracks[track.index] ?? (track.codec === 'unknown' && source.uri === video.uri ? track : null)
  );
}

export function createAudioTracksStore(stores: CoreStores & { playback: PlaybackCore }): AudioTracksStore {
  const { persistence, playback } = stores;
  const notifications = createVideoNotifications(stores.notifications, playback);
  const choices = persistence.createVideoCollection('audioTrackChoices', choiceSchema);
  const settings = persistence.createSettings<v.InferOutput<typeof settingsSchema>>(
    'audioTrackSettings',
    settingsSchema,
    {
      lastLanguage: null,
    },
  );
  const selectedIndex$ = createState<number | null>(null);
  const undecodableIndices$ = createState<readonly number[]>([]);
  // One switch runs at a time, so that the last one to succeed is both what plays and what is shown.
  let switchQueue = Promise.resolve();

  function enqueueSwitch(runSwitch: () => Promise<void>): Promise<void> {
    switchQueue = switchQueue
      .then(runSwitch)
      .catch((error) => notifications.showError(error, 'playback_failure'));
    return switchQueue;
  }

  function listCandidates({ video, mediaInfo }: LoadedVideo): AudioTrackInfo[] {
    return orderAudioTracks(mediaInfo?.audioTracks ?? [], {
      rememberedIndex: choices.getRecord(video.id)?.index,
      lastLanguage: settings.values$.peek().lastLanguage,
    });
  }

  async function switchTrack(
    loadedVideo: LoadedVideo,
    track: AudioTrackInfo,
  ): Promise<'playing' | 'undecodable' | 'superseded'> {
    const isSuperseded = (): boolean => playback.loadedVideo$.peek() !== loadedVideo;
    if (isSuperseded()) return 'superseded';
    const reference = getPlayerTrack(loadedVideo, track);
    const isPlaying = reference ? await playback.player.selectAudioTrack(reference) : false;
    if (isSuperseded()) return 'superseded';
    if (isPlaying) selectedIndex$.set(track.index);
    else undecodableIndices$.set([...new Set([...undecodableIndices$.peek(), track.index])]);
    return isPlaying ? 'playing' : 'undecodable';
  }

  async function selectInitialTrack(loadedVideo: LoadedVideo): Promise<void> {
    const candidates = listCandidates(loadedVideo);
    for (const track of candidates) {
      const result = await switchTrack(loadedVideo, track);
      if (result === 'playing' && track !== candidates[0]) {
        const label = formatAudioTrack(track, candidates);
        notifications.show(`${formatUndecodableAudio([candidates[0]])} Playing ${label} instead.`);
      }
      if (result !== 'undecodable') return;
    }
    if (candidates.length > 0) notifications.show(`No sound. ${formatUndecodableAudio(candidates)}`);
  }

  playback.loadedVideo$.onChange(({ value: loadedVideo }) => {
    const tracks = loadedVideo?.mediaInfo?.audioTracks ?? [];
    const undecodableTracks = tracks.filter((track) => loadedVideo && !getPlayerTrack(loadedVideo, track));
    selectedIndex$.set(null);
    undecodableIndices$.set(undecodableTracks.map(({ index }) => index));
    switchQueue = Promise.resolve();
    if (loadedVideo) void enqueueSwitch(() => selectInitialTrack(loadedVideo));
  });

  return {
    selectedIndex$,
    undecodableIndices$,

    getLanguage() {
      const loadedVideo = playback.loadedVideo$.peek();
      const candidates = loadedVideo ? listCandidates(loadedVideo) : [];
      return candidates.find(({ index }) => !undecodableIndices$.peek().includes(index))?.language;
    },

    async selectTrack(track) {
      const loadedVideo = playback.loadedVideo$.peek();
      if (!loadedVideo) return;
      await enqueueSwitch(async () => {
        const result = await switchTrack(loadedVideo, track);
        if (result === 'undecodable') notifications.show(formatUndecodableAudio([track]));
        if (result !== 'playing') return;
        choices.setRecord(loadedVideo.video.id, { videoId: loadedVideo.video.id, index: track.index });
        if (track.language) settings.update({ lastLanguage: track.language });
      });
    },
  };
}
