import type { PcmChunk } from '@/lib/audio/types';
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

export const audioDecoder: AudioDecoder = {
  async openStream(request) {
    const streamId = await callNative('audio_decode_failure', () =>
      OffcutMedia.openPcmStream({ ...request, uri: toNativeUri(request.uri) }),
    );
    return {
      async read(frameCount) {
        const bytes = await callNative('audio_decode_failure', () =>
          OffcutMedia.readPcmStream(streamId, frameCount),
        );
        return bytes.length > 0 ? splitChannels(bytes) : null;
      },
      close: () => ignoreFailure(OffcutMedia.closePcmStream(streamId)),
    };
  },
  measureLevels: (request) =>
    callNative('audio_decode_failure', () =>
      OffcutMedia.measureLevels({ ...request, uri: toNativeUri(request.uri) }),
    ),
};
