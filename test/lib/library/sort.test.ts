import fc from 'fast-check';

import { applySortOrder, sortByName } from '@/lib/library/sort';
import { createVideo } from '@/test/fakes/data';

const sortNames = (names: string[]) => sortByName(names, (name) => name);

test('sorts numbers in names by value', () => {
  expect(sortNames(['Episode 10', 'Episode 2', 'Episode 001', 'Episode'])).toEqual([
    'Episode',
    'Episode 001',
    'Episode 2',
    'Episode 10',
  ]);
});

test('sorts names without regard to case and accents', () => {
  expect(sortNames(['Zebra', 'école', 'Eagle', 'Øl', 'apple'])).toEqual([
    'apple',
    'Eagle',
    'école',
    'Øl',
    'Zebra',
  ]);
});

test('sorts a number before a letter', () => {
  expect(sortNames(['a', '20240101120000', '7'])).toEqual(['7', '20240101120000', 'a']);
});

const VIDEOS_BY_NAME = [
  createVideo({ title: 'A', sizeBytes: 20, durationMs: 3, dateModified: '2026-01-01T00:00:00.000Z' }),
  createVideo({
    title: 'B',
    sizeBytes: 80_000_000_000,
    durationMs: 1,
    dateModified: '2025-01-01T00:00:00.000Z',
  }),
  createVideo({ title: 'C', sizeBytes: 0, durationMs: 2, dateModified: '2027-01-01T00:00:00.000Z' }),
];

test.each([
  ['name', 'ascending', 'ABC'],
  ['name', 'descending', 'CBA'],
  ['date', 'ascending', 'BAC'],
  ['date', 'descending', 'CAB'],
  ['size', 'ascending', 'CAB'],
  ['size', 'descending', 'BAC'],
  ['duration', 'ascending', 'BCA'],
  ['duration', 'descending', 'ACB'],
] as const)('sorts by %s, %s, as %s', (field, direction, expected) => {
  const titles = applySortOrder(VIDEOS_BY_NAME, { field, direction }).map((video) => video.title);

  expect(titles.join('')).toBe(expected);
});

test('orders any sizes as a stable comparison sort does', () => {
  const property = fc.property(fc.array(fc.nat({ max: 2 ** 31 - 1 })), (sizes) => {
    const videos = sizes.map((size, index) =>
      createVideo({ title: String(index), sizeBytes: (size % 50) * 2 ** 30 }),
    );

    expect(applySortOrder(videos, { field: 'size', direction: 'ascending' })).toEqual(
      [...videos].sort((first, second) => first.sizeBytes - second.sizeBytes),
    );
  });

  fc.assert(property, { seed: 1 });
});
