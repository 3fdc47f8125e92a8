import type { PcmChunk, PcmRequest, PcmStream } from '@/lib/audio/types';
import { FRAMES_PER_MS } from '@/lib/audio/units';
import { getErrorCode, PlaybackError } from '@/lib/errors';
import { OffcutMedia } from '@/modules/offcut-media';
import type { AudioDecoder } from '@/services/audioDecoder';

import { callNative, ignoreFailure } from './errors';
import { toNativeUri } from './uris';

/** Each channel gets a buffer of its own, because native audio code may ignore a view's offset. */
function splitChannels(bytes: Uint8Array): PcmChunk {
  const channelBytes = bytes.length / 2;
  return {
    left: new Float32Array(bytes.slice(0, channelBytes).buffer),
    right: new Float32Array(bytes.slice(channelBytes).buffer),
  };
}

async function openStream(request: PcmRequest): Promise<PcmStream> {
  let readFrameCount = 0;
  let isClosed = false;
  let streamId = await openNativeStream();

  function openNativeStream(): Promise<number> {
    const startMs = request.startMs + readFrameCount / FRAMES_PER_MS;
    return callNative('audio_decode_failure', () =>
      OffcutMedia.openPcmStream({ ...request, uri: toNativeUri(request.uri), startMs }),
    );
  }

  function closeNativeStream(): void {
    ignoreFailure(OffcutMedia.closePcmStream(streamId));
  }

  /** iOS invalidates a decoder during a call or when the app is suspended, and a new one works. */
  async function readBytes(frameCount: number): Promise<Uint8Array> {
    try {
      return await callNative('audio_decode_failure', () => OffcutMedia.readPcmStream(streamId, frameCount));
    } catch (error) {
      if (getErrorCode(error, 'audio_decode_failure') !== 'export_interrupted') throw error;
    }
    closeNativeStream();
    streamId = await openNativeStream();
    if (isClosed) closeNativeStream();
    return OffcutMedia.readPcmStream(streamId, frameCount).catch((cause: unknown) => {
      throw new PlaybackError('audio_decode_failure', `The reopened stream of uri=${request.uri} failed`, {
        cause,
      });
    });
  }

  return {
    async read(frameCount) {
      const bytes = await readBytes(frameCount);
      if (bytes.length === 0) return null;
      const chunk = splitChannels(bytes);
      readFrameCount += chunk.left.length;
      return chunk;
    },
    close() {
      isClosed = true;
      closeNativeStream();
    },
  };
}

export const audioDecoder: AudioDecoder = {
  openStream,
  measureLevels: (request) =>
    callNative('audio_decode_failure', () =>
      OffcutMedia.measureLevels({ ...request, uri: toNativeUri(request.uri) }),
    ),
};
