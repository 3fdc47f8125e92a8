import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';
import { CONTAINER_NAMES, joinLabels, VIDEO_CODEC_NAMES } from '@/lib/media/labels';
import { formatResolution, formatRoundedDuration, formatTime } from '@/utils/format';

const COUNTDOWN_INTERVAL_MS = 1_000;

/** `1:52 – 3:14`, `From 1:52` while B is missing, or null when A-B repeat is off. */
export function useAbRepeatSummary(): string | null {
  const { startMs, endMs } = useSelector(useStores().playback.abRepeat.markers$);
  if (startMs === null) return null;
  return endMs === null ? `From ${formatTime(startMs)}` : `${formatTime(startMs)} – ${formatTime(endMs)}`;
}

/** `28 min` or `End of video`, or null when the timer is off. */
export function useSleepTimerSummary(suffix = ''): string | null {
  const { sleepTimer } = useStores().playback;
  return useSelector(() => {
    const choice = sleepTimer.choice$.get();
    if (choice === null) return null;
    if (choice === 'endOfVideo') return 'End of video';
    return formatRoundedDuration(sleepTimer.remainingMs$.get()) + suffix;
  });
}

/** `H.264 · 1080p`. */
export function useInfoSummary(): string {
  const mediaInfo = useSelector(useStores().playback.loadedVideo$)?.mediaInfo;
  if (!mediaInfo) return 'File details';
  if (!mediaInfo.videoCodec) return joinLabels(CONTAINER_NAMES[mediaInfo.container], 'Sound only');
  return joinLabels(VIDEO_CODEC_NAMES[mediaInfo.videoCodec], formatResolution(mediaInfo));
}

/** Keeps the displayed countdown running during a pause, when the player sends no time events. */
export function usePausedSleepCountdown(): void {
  const { sleepTimer, transport } = useStores().playback;
  const isRequired = useSelector(() => sleepTimer.choice$.get() !== null && !transport.isPlaying$.get());

  useEffect(() => {
    if (!isRequired) return;
    sleepTimer.update();
    const interval = setInterval(sleepTimer.update, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRequired, sleepTimer]);
}
