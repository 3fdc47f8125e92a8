import { useEffect, useEffectEvent, useState } from 'react';

import { useStores } from '@/contexts/StoresContext';
import { getCacheKey } from '@/lib/library/cacheKey';
import type { VideoItem } from '@/lib/library/types';
import type { ThumbnailOptions } from '@/stores/library/thumbnails';

/** Undefined while the thumbnail loads, and null when the frame cannot be decoded. */
export function useThumbnailUri(video: VideoItem, options?: ThumbnailOptions): string | null | undefined {
  const { thumbnails } = useStores();
  const [result, setResult] = useState<{ requestKey: string; uri: string | null }>();
  const requestKey = getCacheKey(video) + JSON.stringify(options);
  const loadUri = useEffectEvent((signal: AbortSignal) => thumbnails.loadUri(video, options, signal));

  useEffect(() => {
    const controller = new AbortController();
    void loadUri(controller.signal).then((uri) => {
      if (!controller.signal.aborted) setResult({ requestKey, uri });
    });
    return () => controller.abort();
  }, [requestKey]);

  return result?.requestKey === requestKey
    ? result.uri
    : (thumbnails.getCachedUri(video, options) ?? undefined);
}
