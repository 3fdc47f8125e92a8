import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const MINUS_SIGN = '−';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `3:20` or `1:42:07`. */
export function formatTime(timeMs: number): string {
  const totalSeconds = Math.floor(Math.max(timeMs, 0) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `0:16.40`. */
export function formatPreciseTime(timeMs: number): string {
  return `${formatTime(timeMs)}.${padTwoDigits(Math.floor(Math.max(timeMs, 0) / 10) % 100)}`;
}

/** `45 s`, `11 min` or `1 h 5 min`, rounded up. */
export function formatRoundedDuration(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Decimal units: `20.1 MB`, `412 MB`, `1.1 GB`. */
export function formatSize(sizeBytes: number): string {
  let value = sizeBytes / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const digitCount = value < 100 && unitIndex > 0 ? 1 : 0;
  return `${Number(value.toFixed(digitCount)) || Math.ceil(value)} ${SIZE_UNITS[unitIndex]}`;
}

/** `Today`, `Yesterday`, `4 Jan` or `28 Dec 2025`. */
export function formatDay(date: string | number, nowMs: number): string {
  if (isSameDay(date, nowMs)) return 'Today';
  if (isSameDay(date, subDays(nowMs, 1))) return 'Yesterday';
  return format(date, isSameYear(date, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

export function formatSpeed(speed: number): string {
  return `${speed}×`;
}

/** `+4`, `−0.3` or `0`. */
export function formatSigned(value: number, digitCount = 0): string {
  const magnitude = Math.abs(value).toFixed(digitCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** `1 video` or `10,000 videos`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

const RESOLUTION_CLASSES = [
  { label: '8K', longSide: 7680, shortSide: 4320 },
  { label: '4K', longSide: 3840, shortSide: 2160 },
  { label: '1440p', longSide: 2560, shortSide: 1440 },
  { label: '1080p', longSide: 1920, shortSide: 1080 },
  { label: '720p', longSide: 1280, shortSide: 720 },
];

/** `4K` or `1080p`. A letterboxed film such as 1920 × 800 counts by its long side. */
export function formatResolution({ width, height }: { width: number; height: number }): string {
  const longSide = Math.max(width, height);
  const shortSide = Math.min(width, height);
  const match = RESOLUTION_CLASSES.find(
    (entry) => longSide >= entry.longSide || shortSide >= entry.shortSide,
  );
  return match?.label ?? `${shortSide}p`;
}
