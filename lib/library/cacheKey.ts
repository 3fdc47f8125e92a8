import { hashText } from '@/utils/hash';

import type { VideoItem } from './types';

/** A file-name-safe key that changes when the video's file changes. */
export function getCacheKey({ id, sizeBytes, dateModified }: VideoItem): string {
  return hashText(`${id}|${sizeBytes}|${dateModified}`);
}
