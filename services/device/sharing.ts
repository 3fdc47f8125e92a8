import { OffcutMedia } from '@/modules/offcut-media';
import type { Sharing } from '@/services/system';

import { callNative } from './errors';
import { toNativeUri } from './uris';

export const sharing: Sharing = {
  shareVideo: ({ uri, mimeType }) =>
    callNative('io_failure', () => OffcutMedia.shareFile(toNativeUri(uri), mimeType || 'video/*')),
};
