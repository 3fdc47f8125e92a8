import { Platform } from 'react-native';

import { getErrorCode } from '@/lib/errors';
import { probeMedia } from '@/lib/media/probe';
import { snapToKeyframes } from '@/lib/media/remux/keyframes';
import { OffcutMedia } from '@/modules/offcut-media';
import { openByteSource } from '@/services/fileSystem';
import { remuxFile } from '@/services/remuxFile';
import type { ThumbnailRequest, ThumbnailService } from '@/services/thumbnails';
import { hashText } from '@/utils/hash';
import { clamp } from '@/utils/math';

import { callNative } from './errors';
import { fileSystem } from './fileSystem';
import { toNativeUri } from './uris';

/** Longer than a frame, so that the excerpt is never empty. */
const MIN_EXCERPT_MS = 100;

function decodeThumbnail(request: ThumbnailRequest): Promise<void> {
  return callNative('playback_failure', () =>
    OffcutMedia.createThumbnail({ ...request, sourceUri: toNativeUri(request.sourceUri) }),
  );
}

/** iOS cannot open MKV or TS, so the frames between the two nearest keyframes are copied into an MP4 first. */
async function decodeThumbnailFromExcerpt(request: ThumbnailRequest): Promise<void> {
  const source = await openByteSource(fileSystem, request.sourceUri);
  const mediaInfo = await probeMedia(source);
  const startMs = clamp(request.positionMs, 0, Math.max(0, mediaInfo.durationMs - MIN_EXCERPT_MS));
  const range = await snapToKeyframes(source, { startMs, endMs: startMs + MIN_EXCERPT_MS });
  const excerptUri = fileSystem.getFileUri('exports', `excerpt-${hashText(request.outputUri)}.mp4`);
  try {
    await remuxFile(fileSystem, source, excerptUri, {
      mediaInfo,
      range,
      audioTrackIndices: [],
      isFragmented: false,
      signal: new AbortController().signal,
      onProgress: () => undefined,
    });
    await decodeThumbnail({ ...request, sourceUri: excerptUri, positionMs: startMs - range.startMs });
  } finally {
    await fileSystem.deleteFile(excerptUri);
  }
}

export const thumbnails: ThumbnailService = {
  async createThumbnail(request) {
    try {
      await decodeThumbnail(request);
    } catch (error) {
      if (Platform.OS !== 'ios' || getErrorCode(error, 'io_failure') !== 'unsupported_container') throw error;
      await decodeThumbnailFromExcerpt(request);
    }
  },
};
