import { FileError, MediaError, PlaybackError } from '@/lib/errors';
import type { VideoItem } from '@/lib/library/types';
import type { DecoderCapabilities, MediaInfo, PlayableSource, Size } from '@/lib/media/types';
import type { Services } from '@/services';
import type { PrepareOptions } from '@/services/playableSources';
import type { LoadResult, VideoPlayer } from '@/services/videoPlayer';
import type { CoreStores } from '@/stores/coreStores';

import type { LoadedVideo } from './types';

export interface LoadContext {
  player: VideoPlayer;
  services: Pick<Services, 'playableSources' | 'videoPlayer'>;
  stores: Pick<CoreStores, 'mediaInfos' | 'preferences' | 'thumbnails'>;
}

interface LoadedFile {
  loadedVideo: LoadedVideo;
  durationMs: number;
  videoSize: Size;
}

/** The player opens some files that the probe rejects, so only a file error or an empty file rejects here. */
async function probeVideo({ stores }: LoadContext, video: VideoItem): Promise<MediaInfo | MediaError> {
  try {
    return await stores.mediaInfos.loadInfo(video);
  } catch (error) {
    if (error instanceof MediaError && error.code !== 'empty_file') return error;
    throw error;
  }
}

/** Only the lock screen shows the artwork, so playback waits for it only when background audio is on. */
async function loadArtworkUri({ stores }: LoadContext, video: VideoItem): Promise<string | undefined> {
  const { preferences, thumbnails } = stores;
  const isRequired = preferences.values$.peek().backgroundAudio;
  return (isRequired ? await thumbnails.loadUri(video) : thumbnails.getCachedUri(video)) ?? undefined;
}

/** The player shows black with no error for a video track that it cannot decode. */
function checkTracks(
  { mediaInfo, source }: LoadedVideo,
  result: LoadResult,
  capabilities: DecoderCapabilities,
): void {
  const codec = mediaInfo?.videoCodec;
  const isCodecMissing =
    codec === 'unknown' ? result.width === 0 : codec && !capabilities.videoCodecs.includes(codec);
  if (!result.isVideoSupported || isCodecMissing) {
    throw new PlaybackError('unsupported_video_codec', `No decoder for videoCodec=${codec}`);
  }
  if (codec === null && !source.audioTracks.some(Boolean)) {
    throw new PlaybackError('no_playable_track', `No decodable track in uri=${source.uri}`);
  }
}

/** Probes the file, prepares it for this phone and hands it to the player. Resolves with null once aborted. */
export async function loadVideo(
  context: LoadContext,
  video: VideoItem,
  options: Required<PrepareOptions>,
): Promise<LoadedFile | null> {
  const { player, services } = context;
  const [probeResult, artworkUri] = await Promise.all([
    probeVideo(context, video),
    loadArtworkUri(context, video),
  ]);
  if (options.signal.aborted) return null;

  const mediaInfo = probeResult instanceof MediaError ? null : probeResult;
  const source: PlayableSource = mediaInfo
    ? await services.playableSources.prepare(video.uri, mediaInfo, options)
    : { uri: video.uri, audioTracks: [] };
  if (options.signal.aborted) return null;

  const result = await player.load({ uri: source.uri, title: video.title, artworkUri }).catch((error) => {
    // The probe names the damage more precisely than the player does.
    throw probeResult instanceof MediaError && !(error instanceof FileError) ? probeResult : error;
  });
  if (options.signal.aborted) return null;

  const loadedVideo = { video, mediaInfo, source };
  checkTracks(loadedVideo, result, services.videoPlayer.capabilities);
  const { width, height } = mediaInfo?.width ? mediaInfo : result;
  return {
    loadedVideo,
    durationMs: Math.round(result.durationMs || mediaInfo?.durationMs || video.durationMs),
    videoSize: { width, height },
  };
}
