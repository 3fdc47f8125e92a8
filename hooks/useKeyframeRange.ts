import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Recipe } from '@/lib/editor/recipe';
import { isLosslessExport, snapToKeyframes } from '@/lib/export/lossless';
import type { MediaInfo, TimeRange } from '@/lib/media/types';
import { openByteSource } from '@/services/fileSystem';

/** The range that a lossless export of a trimmed recipe keeps. Null for any other recipe, and until it is known. */
export function useKeyframeRange(uri: string, recipe: Recipe, mediaInfo: MediaInfo): TimeRange | null {
  const { fileSystem } = useServices();
  const [result, setResult] = useState<{ trim: TimeRange; range: TimeRange }>();
  const { trimStartMs: startMs, trimEndMs: endMs } = recipe;
  const isSnapped =
    isLosslessExport(recipe, mediaInfo) && (startMs > 0 || endMs < Math.round(mediaInfo.durationMs));

  useEffect(() => {
    if (!isSnapped) return;
    const trim = { startMs, endMs };
    openByteSource(fileSystem, uri)
      .then((source) => snapToKeyframes(source, trim))
      .then((range) => setResult({ trim, range }))
      // The export reads the same keyframes and reports the failure.
      .catch(() => undefined);
  }, [fileSystem, uri, isSnapped, startMs, endMs]);

  return isSnapped && result?.trim.startMs === startMs && result.trim.endMs === endMs ? result.range : null;
}
