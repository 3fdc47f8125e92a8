import { createOutputFileName } from '@/lib/export/fileName';

test.each([
  ['keeps letters and emoji', "Zoë's 🎬 trip", "Zoë's 🎬 trip (Offcut).mp4"],
  ['replaces what file systems reject', 'a/b\\c: "d"?\n*e', 'a b c d e (Offcut).mp4'],
  ['removes leading dots and dashes', '../-.hidden', 'hidden (Offcut).mp4'],
  ['removes an unpaired surrogate', 'cut\ud83c', 'cut (Offcut).mp4'],
  ['names a title with nothing usable', '???', 'Video (Offcut).mp4'],
  ['does not repeat its suffix', 'Trip (Offcut) (2)', 'Trip (Offcut).mp4'],
  ['shortens a long title between characters', `x${'🎬'.repeat(63)}`, `x${'🎬'.repeat(49)} (Offcut).mp4`],
])('%s', (_, title, expectedFileName) => {
  expect(createOutputFileName(title)).toBe(expectedFileName);
});
