import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatCount, formatDay } from '@/utils/format';

/** `Edited just now`, `Edited 2 hours ago`, `Edited yesterday` or `Edited 12 Dec`. */
export function describeEditTime(updatedAt: string, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, updatedAt);
  if (minuteCount < 1) return 'Edited just now';
  if (minuteCount < 60) return `Edited ${minuteCount} min ago`;
  const day = formatDay(updatedAt, nowMs);
  if (day === 'Today') return `Edited ${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return `Edited ${day === 'Yesterday' ? 'yesterday' : day}`;
}
