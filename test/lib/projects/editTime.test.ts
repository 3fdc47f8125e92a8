import { describeEditTime } from '@/lib/projects/editTime';
import { START_TIME_MS } from '@/test/fakes/data';

test.each([
  [0.5, 'Edited just now'],
  [5, 'Edited 5 min ago'],
  [125, 'Edited 2 hours ago'],
  [1_440, 'Edited yesterday'],
  [14_400, 'Edited 5 Mar'],
])('an edit %d minutes ago reads "%s"', (minuteCount, expected) => {
  expect(describeEditTime(new Date(START_TIME_MS - minuteCount * 60_000).toISOString(), START_TIME_MS)).toBe(
    expected,
  );
});
