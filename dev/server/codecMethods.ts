import { createFfmpegAudioDecoder } from '@/dev/node/ffmpegAudioDecoder';
import { createFfmpegTranscoder } from '@/dev/node/ffmpegTranscoder';
import type { AudioLevels } from '@/lib/audio/types';
import { PlaybackError } from '@/lib/errors';
import type { LevelRequest, PcmRequest, PcmStream } from '@/services/audioDecoder';
import type { Transcoder, TranscodeRequest } from '@/services/exporter';

import { getFileUrl, prepareOutputPath } from './fileMethods';
import type { PathResolver } from './paths';

/** A transcode is identified by its `outputUri`. */
export interface CodecMethods {
  transcode(request: TranscodeRequest): Promise<void>;
  /** Null when no such transcode is running. */
  getTranscodeProgress(outputUri: string): Promise<number | null>;
  cancelTranscode(outputUri: string): Promise<void>;

  /** Resolves with a stream identifier. */
  openPcmStream(request: PcmRequest): Promise<number>;
  /** 32-bit floats: all left samples, then all right samples. Empty after the end of the track. */
  readPcmStream(streamId: number, frameCount: number): Promise<Uint8Array>;
  closePcmStream(streamId: number): Promise<void>;
  measureLevels(request: LevelRequest): Promise<AudioLevels>;
}

interface TranscodeJob {
  transcoder: Transcoder;
  progress: number;
  completion?: Promise<void>;
}

/** A closed tab never closes its stream, so the oldest one is evicted above this count. */
const MAX_STREAM_COUNT = 16;

export function createCodecMethods(paths: PathResolver): CodecMethods {
  const audioDecoder = createFfmpegAudioDecoder();
  const jobsByUri = new Map<string, TranscodeJob>();
  const streamsById = new Map<number, PcmStream>();
  let lastStreamId = 0;

  const getSourceUrl = (uri: string): string => getFileUrl(paths.getReadablePath(uri));

  async function closePcmStream(streamId: number): Promise<void> {
    streamsById.get(streamId)?.close();
    streamsById.delete(streamId);
  }

  return {
    async transcode({ sourceUri, outputUri, plan }) {
      const outputPath = await prepareOutputPath(outputUri, paths);
      const request = { sourceUri: getSourceUrl(sourceUri), outputUri: getFileUrl(outputPath), plan };
      // A reloaded page leaves its transcode running, and a retry writes to the same file.
      const abandonedJob = jobsByUri.get(outputUri);
      abandonedJob?.transcoder.cancel();
      await Promise.allSettled([abandonedJob?.completion]);

      const job: TranscodeJob = { transcoder: createFfmpegTranscoder(), progress: 0 };
      jobsByUri.set(outputUri, job);
      job.completion = job.transcoder
        .transcode(request, (progress) => (job.progress = progress))
        .finally(() => jobsByUri.delete(outputUri));
      await job.completion;
    },
    getTranscodeProgress: async (outputUri) => jobsByUri.get(outputUri)?.progress ?? null,
    cancelTranscode: async (outputUri) => jobsByUri.get(outputUri)?.transcoder.cancel(),

    async openPcmStream(request) {
      const stream = await audioDecoder.openStream({ ...request, uri: getSourceUrl(request.uri) });
      const [oldestStreamId] = streamsById.keys();
      if (streamsById.size >= MAX_STREAM_COUNT) void closePcmStream(oldestStreamId);
      lastStreamId += 1;
      streamsById.set(lastStreamId, stream);
      return lastStreamId;
    },
    async readPcmStream(streamId, frameCount) {
      const stream = streamsById.get(streamId);
      if (!stream) throw new PlaybackError('audio_decode_failure', `streamId=${streamId} is not open`);
      const chunk = await stream.read(frameCount);
      if (!chunk) return new Uint8Array();
      const samples = new Float32Array(chunk.left.length * 2);
      samples.set(chunk.left);
      samples.set(chunk.right, chunk.left.length);
      return new Uint8Array(samples.buffer);
    },
    closePcmStream,
    measureLevels: (request) => audioDecoder.measureLevels({ ...request, uri: getSourceUrl(request.uri) }),
  };
}
