import { OffcutMedia } from '@/modules/offcut-media';
import type { Transcoder } from '@/services/exporter';

import { callNative, ignoreFailure } from './errors';
import { toNativeUri } from './uris';

export const transcoder: Transcoder = {
  async transcode(request, onProgress) {
    const subscription = OffcutMedia.addListener('onTranscodeProgress', ({ progress }) =>
      onProgress(progress),
    );
    try {
      await callNative('encoder_failure', () =>
        OffcutMedia.transcode({ ...request, sourceUri: toNativeUri(request.sourceUri) }),
      );
    } finally {
      subscription.remove();
    }
  },
  cancel: () => ignoreFailure(OffcutMedia.cancelTranscode()),
};
