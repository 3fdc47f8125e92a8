import { ExportError, PlaybackError } from '@/lib/errors';
import { REMUXABLE_CONTAINERS } from '@/lib/media/remux/formats';
import type { DecoderCapabilities } from '@/lib/media/types';
import type { AudioDecoder, PcmRequest } from '@/services/audioDecoder';
import type { Transcoder } from '@/services/exporter';
import type { ThumbnailService } from '@/services/thumbnails';

import { openFile } from './decoders';
import { delay } from './delay';
import type { Scenario } from './scenario';
import { callServer } from './serverClient';

const POLL_INTERVAL_MS = 100;
const SLOW_ENCODER_MS = 30_000;

export function createThumbnailService(capabilities: DecoderCapabilities): ThumbnailService {
  // The phone's service remuxes an excerpt of a container that its decoders cannot open.
  const containers = [...capabilities.containers, ...REMUXABLE_CONTAINERS];
  return {
    async createThumbnail({ sourceUri, outputUri, ...options }) {
      if (!(await openFile(sourceUri, { ...capabilities, containers })).isVideoDecodable) {
        throw new PlaybackError('unsupported_video_codec', `No decoder reads the video of ${sourceUri}`);
      }
      await callServer('createThumbnail', sourceUri, outputUri, options);
    },
  };
}

export function createAudioDecoder(scenario: Scenario, capabilities: DecoderCapabilities): AudioDecoder {
  async function assertDecodable({ uri, track }: PcmRequest): Promise<void> {
    const { decodableAudioIndices } = await openFile(uri, capabilities);
    if (scenario.audioDecoder === 'failing' || !decodableAudioIndices.includes(track.index)) {
      throw new PlaybackError(
        'audio_decode_failure',
        `No decoder reads audio track ${track.index} of ${uri}`,
      );
    }
  }

  return {
    async openStream(request) {
      await assertDecodable(request);
      const streamId = await callServer('openPcmStream', request);
      return {
        async read(frameCount) {
          const samples = new Float32Array((await callServer('readPcmStream', streamId, frameCount)).buffer);
          const length = samples.length / 2;
          return length > 0 ? { left: samples.slice(0, length), right: samples.slice(length) } : null;
        },
        close: () => void callServer('closePcmStream', streamId),
      };
    },
    async measureLevels(request) {
      await assertDecodable(request);
      return callServer('measureLevels', request);
    },
  };
}

export function createTranscoder({ encoder }: Scenario, capabilities: DecoderCapabilities): Transcoder {
  const minDurationMs = encoder === 'slow' ? SLOW_ENCODER_MS : 0;
  let isCancelled = false;

  return {
    async transcode(request, onProgress) {
      const { sourceUri, outputUri } = request;
      const startMs = Date.now();
      isCancelled = false;
      if (!(await openFile(sourceUri, capabilities)).isVideoDecodable) {
        throw new ExportError('unsupported_video_codec', `No decoder reads the video of ${sourceUri}`);
      }
      if (encoder === 'failing') throw new ExportError('encoder_failure', 'The scenario has encoder=failing');

      const getTimeRatio = (): number => (Date.now() - startMs + 1) / minDurationMs;
      const job = callServer('transcode', request);
      let isSettled = false;
      void Promise.allSettled([job]).then(() => (isSettled = true));
      while (!isSettled || (getTimeRatio() < 1 && !isCancelled)) {
        // Repeated, since a first request to cancel can reach the server before the job does.
        if (isCancelled) await callServer('cancelTranscode', outputUri);
        const progress = isSettled ? 1 : await callServer('getTranscodeProgress', outputUri);
        if (progress !== null && !isCancelled) onProgress(Math.min(progress, getTimeRatio()));
        await delay(POLL_INTERVAL_MS);
      }
      await job;
      if (isCancelled) throw new ExportError('cancelled', `The transcode to ${outputUri} was cancelled`);
    },
    cancel() {
      isCancelled = true;
    },
  };
}
