import { useSelector } from '@legendapp/state/react';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getBucketMs, listBuckets, type WaveformBucket } from '@/lib/audio/waveform';
import { getCacheKey } from '@/lib/library/cacheKey';
import type { TimeRange } from '@/lib/media/types';
import { createWaveformStore } from '@/stores/audio/waveform';
import type { EditorCore } from '@/stores/editor/types';

/** The selected track's levels over `range`, filling in as they are measured. */
export function useWaveform(editor: EditorCore, range: TimeRange, maxBucketCount: number): WaveformBucket[] {
  const services = useServices();
  const { video, source, mediaInfo } = editor;
  const { durationMs } = mediaInfo;
  const trackIndex = useSelector(() => editor.recipe$.get().audioTrackIndex);
  const store = useMemo(() => {
    const track = source.audioTracks[trackIndex];
    if (!track) return null;
    return createWaveformStore(services, {
      cacheKey: getCacheKey(video),
      uri: source.uri,
      track,
      durationMs,
    });
  }, [services, video, source, trackIndex, durationMs]);
  const tiles = useSelector(() => store?.tiles$.get());

  const bucketMs = getBucketMs(range, maxBucketCount);
  const { startMs } = range;
  const endMs = Math.min(range.endMs, durationMs);
  useEffect(() => {
    void store?.requestRange({ startMs, endMs }, bucketMs);
    return () => store?.cancelRequest();
  }, [store, startMs, endMs, bucketMs]);

  return listBuckets(tiles ?? {}, { startMs, endMs }, bucketMs);
}
