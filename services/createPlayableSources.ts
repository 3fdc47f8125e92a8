import { PlaybackError } from '@/lib/errors';
import { filterCopyableAudioTracks } from '@/lib/media/remux/audioCopy';
import { REMUXABLE_CONTAINERS } from '@/lib/media/remux/formats';
import type {
  AudioTrackInfo,
  ByteSource,
  DecoderCapabilities,
  MediaInfo,
  PlayableSource,
} from '@/lib/media/types';
import { hashText } from '@/utils/hash';

import { openByteSource, type FileSystemService } from './fileSystem';
import type { PlayableSources, PrepareOptions } from './playableSources';
import { createPlaybackCache } from './playbackCache';
import { remuxFile } from './remuxFile';

const FINGERPRINT_BYTES = 4096;
/** The copy's video track has ID 1. */
const FIRST_AUDIO_TRACK_ID = 2;
/**
 * The summed duration of all tracks above which a copy is fragmented. A film with several tracks has millions of
 * packets, whose index would not fit in memory.
 */
const MAX_UNFRAGMENTED_TRACK_MS = 1_200_000;

interface PlayableSourcesDependencies {
  fileSystem: FileSystemService;
  capabilities: DecoderCapabilities;
}

export function createPlayableSources({
  fileSystem,
  capabilities,
}: PlayableSourcesDependencies): PlayableSources {
  const cache = createPlaybackCache(fileSystem);
  const isDecodable = ({ codec }: AudioTrackInfo): boolean => capabilities.audioCodecs.includes(codec);

  async function prepareCopy(
    uri: string,
    mediaInfo: MediaInfo,
    options: PrepareOptions,
  ): Promise<PlayableSource> {
    const source = await openByteSource(fileSystem, uri);
    const copyableTracks = await filterCopyableAudioTracks(source, mediaInfo.audioTracks);
    const audioTrackIndices = copyableTracks.filter(isDecodable).map(({ index }) => index);
    const copyUri = await cache.ensureFile(
      {
        key: await createCacheKey(uri, source, audioTrackIndices),
        expectedBytes: source.sizeBytes,
        writeFile: (outputUri, signal, onProgress) =>
          remuxFile(fileSystem, source, outputUri, {
            mediaInfo,
            range: { startMs: 0, endMs: mediaInfo.durationMs },
            audioTrackIndices,
            isFragmented: mediaInfo.durationMs * (1 + audioTrackIndices.length) > MAX_UNFRAGMENTED_TRACK_MS,
            signal,
            onProgress,
          }),
      },
      options,
    );
    return {
      uri: copyUri,
      audioTracks: mediaInfo.audioTracks.map((track) => {
        const index = audioTrackIndices.indexOf(track.index);
        return index < 0 ? null : { index, trackId: FIRST_AUDIO_TRACK_ID + index };
      }),
    };
  }

  async function prepare(
    uri: string,
    mediaInfo: MediaInfo,
    options: PrepareOptions = {},
  ): Promise<PlayableSource> {
    const { container, videoCodec } = mediaInfo;
    const isOpenable = capabilities.containers.includes(container);
    if (!isOpenable && !REMUXABLE_CONTAINERS.includes(container)) {
      throw new PlaybackError('unsupported_container', `No demuxer for container=${container}`);
    }
    // The decoder itself judges a codec that the probe does not know.
    if (videoCodec !== null && videoCodec !== 'unknown' && !capabilities.videoCodecs.includes(videoCodec)) {
      throw new PlaybackError('unsupported_video_codec', `No decoder for videoCodec=${videoCodec}`);
    }
    if (!isOpenable) return prepareCopy(uri, mediaInfo, options);

    const audioTracks = mediaInfo.audioTracks.map((track) =>
      isDecodable(track) ? { index: track.index, trackId: track.trackId } : null,
    );
    return { uri, audioTracks };
  }

  return { prepare };
}

/** The first bytes tell a replaced file of the same size from the one that was copied. */
async function createCacheKey(uri: string, source: ByteSource, audioTrackIndices: number[]): Promise<string> {
  const fingerprint = await source.readRange(0, FINGERPRINT_BYTES);
  return hashText([uri, source.sizeBytes, audioTrackIndices.join(), fingerprint.join()].join('\n'));
}
