import { ExportError, type ErrorCode, getErrorCode, MediaError, PlaybackError } from '@/lib/errors';
import type { MediaInfo } from '@/lib/media/types';
import type { Services } from '@/services';
import type { Stores } from '@/stores';

import { createEditorStore, type EditorOptions, type EditorStore } from './editor';

export type EditorRequest = Pick<EditorOptions, 'video' | 'projectId' | 'initialRecipe'>;

export type SessionState =
  | { status: 'loading' }
  /** A copy that the phone can decode is being made. `progress` is from 0 to 1. */
  | { status: 'preparing'; progress: number }
  | { status: 'ready'; editor: EditorStore }
  /** `projectId` names the project that holds the edits made before the failure. */
  | { status: 'failed'; errorCode: ErrorCode; projectId?: string };

function assertEditable({ videoCodec, width, height, durationMs }: MediaInfo): void {
  if (videoCodec === null) throw new ExportError('no_video_track', 'videoCodec is null');
  if (!(width > 0 && height > 0)) {
    throw new MediaError('corrupt_container', `Invalid width=${width} or height=${height}`);
  }
  if (durationMs === 0) throw new ExportError('unknown_duration', 'The container states no durationMs');
}

/** Opens `request` on a player of its own. Returns the function that cancels the opening or closes the editor. */
export function openEditorSession(
  services: Services,
  {
    playback,
    mediaInfos,
    notifications,
    projects,
  }: Pick<Stores, 'playback' | 'mediaInfos' | 'notifications' | 'projects'>,
  request: EditorRequest,
  onStateChange: (state: SessionState) => void,
): () => void {
  const { video } = request;
  const controller = new AbortController();
  const { signal } = controller;
  let editor: EditorStore | undefined;

  function publishState(state: SessionState): void {
    if (!signal.aborted) onStateChange(state);
  }

  function reportFailure(error: unknown): void {
    editor?.preview.pause();
    editor?.commitChange();
    publishState({
      status: 'failed',
      errorCode: getErrorCode(error, 'playback_failure'),
      projectId: editor?.projectId$.peek() ?? request.projectId,
    });
  }

  // Phones have few hardware decoders, so the root player gives up its own first.
  playback.close();
  const player = services.videoPlayer.createPlayer('editor');
  const removeErrorListener = player.addListener('error', ({ error }) => reportFailure(error));

  async function loadEditor(): Promise<void> {
    const mediaInfo = await mediaInfos.loadInfo(video);
    if (signal.aborted) return;
    assertEditable(mediaInfo);
    const source = await services.playableSources.prepare(video.uri, mediaInfo, {
      signal,
      onProgress: (progress) => publishState({ status: 'preparing', progress }),
    });
    if (signal.aborted) return;
    const { isVideoSupported } = await player.load({ uri: source.uri, title: video.title });
    if (signal.aborted) return;
    if (!isVideoSupported) {
      throw new PlaybackError('unsupported_video_codec', `No decoder for videoCodec=${mediaInfo.videoCodec}`);
    }
    editor = createEditorStore(services, projects, { ...request, mediaInfo, source, player });
    publishState({ status: 'ready', editor });
    if (editor.hasSourceChanged)
      notifications.show('The video has changed, so the edit was adjusted to fit it.');
  }

  loadEditor().catch(reportFailure);

  return () => {
    controller.abort();
    removeErrorListener();
    editor?.dispose();
    // React cleans up the editor's components after this, and they may still call the player.
    queueMicrotask(() => player.release());
  };
}
