import { batch, opaqueObject } from '@legendapp/state';

import { type ErrorCode, getErrorCode } from '@/lib/errors';
import { getErrorText } from '@/lib/errorText';
import {
  chooseInitialSubtitles,
  getChoiceKey,
  type SubtitleChoice,
  type SubtitleFile,
} from '@/lib/subtitles/choice';
import { MAX_DELAY_MS } from '@/lib/subtitles/display';
import { type Encoding, ENCODING_NAMES } from '@/lib/subtitles/encodings';
import type { Cue } from '@/lib/subtitles/types';
import type { Services } from '@/services';
import type { AudioTracksStore } from '@/stores/audio/audioTracks';
import type { CoreStores } from '@/stores/coreStores';
import type { LoadedVideo, PlaybackCore } from '@/stores/player/types';
import { createVideoNotifications } from '@/stores/player/videoNotifications';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp } from '@/utils/math';

import { createCueFeed } from './cueFeed';
import { type ActiveSubtitles, createFileSubtitles, NO_SUBTITLES, openSubtitles } from './openSubtitles';
import { createSubtitleFiles } from './subtitleFiles';
import { createSubtitleMemory } from './subtitleMemory';

/** Its methods never reject: a failure sets `errorCode$` and leaves the current subtitles playing. */
export interface SubtitlesStore {
  /** What plays. It changes only once a choice has been opened. */
  active$: ReadonlyState<ActiveSubtitles>;
  pendingChoice$: ReadonlyState<SubtitleChoice | null>;
  /** True from the choice of a file in the picker until its cues are read. */
  isImporting$: ReadonlyState<boolean>;
  errorCode$: ReadonlyState<ErrorCode | null>;
  files$: ReadonlyState<readonly SubtitleFile[]>;
  /** A positive delay shows cues later. */
  delayMs$: ReadonlyState<number>;
  visibleCues$: ReadonlyState<readonly Cue[]>;
  select(choice: SubtitleChoice): Promise<void>;
  /** Reads the active file again, in `encoding` or else in the detected one. */
  setEncoding(encoding?: Encoding): Promise<void>;
  pickFile(): Promise<void>;
  setDelayMs(delayMs: number): void;
}

interface ChoiceRequest {
  choice: SubtitleChoice;
  encoding?: Encoding;
  /** Set for a file that was just imported, which is not parsed again. */
  openedSubtitles?: ActiveSubtitles;
}

export function createSubtitlesStore(
  services: Services,
  stores: CoreStores & { playback: PlaybackCore; audioTracks: AudioTracksStore },
): SubtitlesStore {
  const { fileSystem } = services;
  const { audioTracks, persistence, playback } = stores;
  const notifications = createVideoNotifications(stores.notifications, playback);
  const { player } = playback;
  const memory = createSubtitleMemory(persistence);
  const subtitleFiles = createSubtitleFiles(services, memory);
  const active$ = createState(NO_SUBTITLES);
  const pendingChoice$ = createState<SubtitleChoice | null>(null);
  const isImporting$ = createState(false);
  const errorCode$ = createState<ErrorCode | null>(null);
  const files$ = createState<readonly SubtitleFile[]>([]);
  const delayMs$ = createState(0);
  const feed = createCueFeed((error) => {
    activate(NO_SUBTITLES);
    announceError(getErrorCode(error, 'subtitle_unreadable'));
  });
  let requestCount = 0;

  const isLoaded = (loadedVideo: LoadedVideo): boolean => playback.loadedVideo$.peek() === loadedVideo;

  /** For a failure that no tap in the panel caused, so that the panel is probably closed. */
  function announceError(errorCode: ErrorCode): void {
    errorCode$.set(errorCode);
    notifications.show(`Subtitles are off. ${getErrorText(errorCode).title}.`);
  }

  /** The overlay is not part of the picture-in-picture window, so there the player draws text tracks too. */
  function updatePlayerTrack(): void {
    if (!playback.loadedVideo$.peek()) return;
    const { track = null, reader } = active$.peek();
    player
      .selectSubtitleTrack(!reader || playback.isPictureInPicture$.peek() ? track : null)
      .catch((error: unknown) => notifications.showError(error, 'playback_failure'));
  }

  function activate(subtitles: ActiveSubtitles): void {
    active$.set(opaqueObject({ ...subtitles }));
    feed.setReader(subtitles.reader);
    updatePlayerTrack();
  }

  async function applyChoice(
    loadedVideo: LoadedVideo,
    { choice, encoding, openedSubtitles }: ChoiceRequest,
  ): Promise<'applied' | 'failed' | 'superseded'> {
    requestCount += 1;
    const requestNumber = requestCount;
    const isCurrent = (): boolean => requestNumber === requestCount && isLoaded(loadedVideo);
    errorCode$.set(null);
    pendingChoice$.set(choice);
    try {
      const context = { fileSystem, player, loadedVideo, files: files$.peek(), isCurrent };
      const subtitles = openedSubtitles ?? (await openSubtitles(context, choice, encoding));
      if (!isCurrent()) return 'superseded';
      activate(subtitles);
      return 'applied';
    } catch (error) {
      if (!isCurrent()) return 'superseded';
      errorCode$.set(getErrorCode(error, 'subtitle_unreadable'));
      updatePlayerTrack();
      return 'failed';
    } finally {
      if (isCurrent()) pendingChoice$.set(null);
    }
  }

  async function refreshFiles(loadedVideo: LoadedVideo): Promise<void> {
    const files = await subtitleFiles.listFiles(loadedVideo.video);
    if (isLoaded(loadedVideo)) files$.set(files);
  }

  async function restoreChoice(loadedVideo: LoadedVideo): Promise<void> {
    const initialRequestCount = requestCount;
    await refreshFiles(loadedVideo);
    if (!isLoaded(loadedVideo) || requestCount !== initialRequestCount) return;
    const record = memory.getRecord(loadedVideo.video.id);
    const choice =
      record.choice ??
      chooseInitialSubtitles({
        tracks: loadedVideo.mediaInfo?.subtitleTracks ?? [],
        files: files$.peek(),
        lastLanguage: memory.getLastLanguage(),
        audioLanguage: audioTracks.getLanguage(),
      });
    const result = await applyChoice(loadedVideo, { choice, encoding: record.encoding });
    if (result === 'failed') announceError(errorCode$.peek() ?? 'subtitle_unreadable');
  }

  async function selectAndRemember(request: ChoiceRequest): Promise<void> {
    const { choice, encoding } = request;
    const loadedVideo = playback.loadedVideo$.peek();
    if (!loadedVideo || (await applyChoice(loadedVideo, request)) !== 'applied') return;
    memory.updateRecord(loadedVideo.video.id, { choice, encoding });
    const language = choice.kind === 'off' ? 'off' : active$.peek().language;
    if (language) memory.setLastLanguage(language);
    // Untagged subtitles name no language, but they do end a preference for none.
    else if (memory.getLastLanguage() === 'off') memory.setLastLanguage(null);
  }

  async function setEncoding(encoding?: Encoding): Promise<void> {
    await selectAndRemember({ choice: active$.peek().choice, encoding });
    if (!encoding || errorCode$.peek() !== 'subtitle_without_cues') return;
    // The file is fine, and the panel's notice is out of view from the long list of encodings.
    errorCode$.set(null);
    notifications.show(`This file isn't in ${ENCODING_NAMES[encoding]}.`);
  }

  async function importPickedFile(loadedVideo: LoadedVideo): Promise<void> {
    const entry = await fileSystem.pickFile();
    if (!entry) return;
    isImporting$.set(true);
    const parsedFile = await subtitleFiles
      .importFile(loadedVideo.video, entry)
      .finally(() => isImporting$.set(false));
    await refreshFiles(loadedVideo);
    const choice = { kind: 'picked', name: entry.name } as const;
    const openedSubtitles = createFileSubtitles(choice, parsedFile);
    if (isLoaded(loadedVideo)) await selectAndRemember({ choice, openedSubtitles });
    else memory.updateRecord(loadedVideo.video.id, { choice, encoding: undefined });
  }

  const updateTime = (): void => feed.setTimeMs(playback.positionMs$.peek() - delayMs$.peek());
  playback.positionMs$.onChange(updateTime);
  delayMs$.onChange(updateTime);
  playback.isPictureInPicture$.onChange(updatePlayerTrack);
  playback.loadedVideo$.onChange(({ value: loadedVideo }) => {
    batch(() => {
      activate(NO_SUBTITLES);
      pendingChoice$.set(null);
      errorCode$.set(null);
      files$.set([]);
      delayMs$.set(loadedVideo ? memory.getRecord(loadedVideo.video.id).delayMs : 0);
    });
    if (!loadedVideo) return;
    restoreChoice(loadedVideo).catch((error: unknown) => announceError(getErrorCode(error, 'io_failure')));
  });

  return {
    active$,
    pendingChoice$,
    isImporting$,
    errorCode$,
    files$,
    delayMs$,
    visibleCues$: feed.visibleCues$,
    setEncoding,

    select(choice) {
      const active = active$.peek();
      const isActive = getChoiceKey(choice) === getChoiceKey(active.choice);
      return selectAndRemember({ choice, encoding: isActive ? active.encodings?.chosen : undefined });
    },

    async pickFile() {
      const loadedVideo = playback.loadedVideo$.peek();
      if (!loadedVideo || isImporting$.peek()) return;
      errorCode$.set(null);
      await importPickedFile(loadedVideo).catch((error: unknown) => {
        if (isLoaded(loadedVideo)) errorCode$.set(getErrorCode(error, 'io_failure'));
      });
    },

    setDelayMs(requestedMs) {
      const videoId = playback.loadedVideo$.peek()?.video.id;
      if (videoId === undefined) return;
      const delayMs = clamp(requestedMs, -MAX_DELAY_MS, MAX_DELAY_MS);
      delayMs$.set(delayMs);
      memory.updateRecord(videoId, { delayMs });
    },
  };
}
