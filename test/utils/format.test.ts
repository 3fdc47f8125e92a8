import { START_TIME_MS } from '@/test/fakes/data';
import { getExtension, removeExtension } from '@/utils/fileName';
import {
  formatDay,
  formatPreciseTime,
  formatResolution,
  formatRoundedDuration,
  formatSigned,
  formatSize,
  formatTime,
} from '@/utils/format';

test.each([
  [0, '0:00'],
  [200_999, '3:20'],
  [6_127_000, '1:42:07'],
  [-5, '0:00'],
])('formatTime(%d) is %s', (timeMs, expected) => {
  expect(formatTime(timeMs)).toBe(expected);
});

test('formatPreciseTime shows hundredths of a second', () => {
  expect(formatPreciseTime(16_409)).toBe('0:16.40');
});

test.each([
  [45_000, '45 s'],
  [601_000, '11 min'],
  [3_600_000, '1 h'],
  [3_900_000, '1 h 5 min'],
])('formatRoundedDuration(%d) is %s', (durationMs, expected) => {
  expect(formatRoundedDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [20_104_200, '20.1 MB'],
  [412_400_000, '412 MB'],
  [999_900_000, '1 GB'],
])('formatSize(%d) is %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});

test.each([
  [new Date(2027, 2, 15, 0, 1), 'Today'],
  [new Date(2027, 2, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2025, 11, 28), '28 Dec 2025'],
])('formatDay(%s) is %s', (date, expected) => {
  expect(formatDay(date.toISOString(), START_TIME_MS)).toBe(expected);
});

test('formatSigned gives no sign to a value that rounds to zero', () => {
  expect(formatSigned(-0.04, 1)).toBe('0.0');
});

test.each([
  [2160, 3840, '4K'],
  [1920, 800, '1080p'],
  [854, 480, '480p'],
])('formatResolution(%d × %d) is %s', (width, height, expected) => {
  expect(formatResolution({ width, height })).toBe(expected);
});

test('getExtension returns the last extension in lower case', () => {
  expect(getExtension('Show.S01E02.MKV')).toBe('mkv');
});

test('removeExtension keeps a name that is only an extension', () => {
  expect(removeExtension('.mp4')).toBe('.mp4');
});
