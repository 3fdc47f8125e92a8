import type { MediaInfo } from '@/lib/media/types';
import { formatCount, formatRoundedDuration } from '@/utils/format';

const MIN_PROGRESS_FOR_ESTIMATE = 0.03;

/** `93% smaller`, `12% larger`, `3.4× larger` or `same size`. */
export function describeSizeChange(sourceBytes: number, outputBytes: number): string {
  const ratio = outputBytes / Math.max(sourceBytes, 1);
  const percent = Math.round((ratio - 1) * 100);
  if (percent === 0) return 'same size';
  if (percent < 0) return `${Math.min(-percent, 99)}% smaller`;
  return ratio < 2 ? `${percent}% larger` : `${Number(ratio.toFixed(1))}× larger`;
}

/** An export holds one audio track and no subtitles. Null when the source has nothing more. */
export function describeOmittedTracks({ audioTracks, subtitleTracks }: MediaInfo): string | null {
  const parts = [
    subtitleTracks.length > 0 && formatCount(subtitleTracks.length, 'subtitle track'),
    audioTracks.length > 1 && formatCount(audioTracks.length - 1, 'other audio track'),
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')} will be left out.` : null;
}

export function describeTimeLeft(progress: number, elapsedMs: number): string {
  if (progress < MIN_PROGRESS_FOR_ESTIMATE || elapsedMs <= 0) return 'Working out the time left';
  return `About ${formatRoundedDuration(Math.max((elapsedMs * (1 - progress)) / progress, 1))} left`;
}
