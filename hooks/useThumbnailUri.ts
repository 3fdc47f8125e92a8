import { useEffect, useEffectEvent, useState } from 'react';

import { useStores } from '@/contexts/StoresContext';
import { getCacheKey } from '@/lib/library/cacheKey';
import type { VideoItem } from '@/lib/library/types';
import type { ThumbnailOptions } from '@/stores/library/thumbnails';

/**
 * Undefined while the thumbnail loads, and null when the frame cannot be decoded. Setting `isUnreadable` decodes
 * the frame again, for a file that was deleted since it was cached.
 */
export function useThumbnailUri(
  video: VideoItem,
  options?: ThumbnailOptions,
  isUnreadable = false,
): string | null | undefined {
  const { thumbnails } = useStores();
  const [result, setResult] = useState<{ requestKey: string; uri: string | null }>();
  const requestKey = JSON.stringify([getCacheKey(video), options, isUnreadable]);
  const loadUri = useEffectEvent((signal: AbortSignal) => {
    if (isUnreadable) thumbnails.invalidate(video, options);
    return thumbnails.loadUri(video, options, signal);
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadUri(controller.signal).then((uri) => {
      if (!controller.signal.aborted) setResult({ requestKey, uri });
    });
    return () => controller.abort();
  }, [requestKey]);

  if (result?.requestKey === requestKey) return result.uri;
  return isUnreadable ? undefined : (thumbnails.getCachedUri(video, options) ?? undefined);
}
