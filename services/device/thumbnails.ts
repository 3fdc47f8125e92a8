import { OffcutMedia } from '@/modules/offcut-media';
import type { ThumbnailService } from '@/services/thumbnails';

import { callNative } from './errors';
import { toNativeUri } from './uris';

export const thumbnails: ThumbnailService = {
  createThumbnail: (request) =>
    callNative('playback_failure', () =>
      OffcutMedia.createThumbnail({ ...request, sourceUri: toNativeUri(request.sourceUri) }),
    ),
};
