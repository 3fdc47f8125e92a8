import { getCueText, PLAIN_STYLE } from '@/lib/subtitles/cues';
import { findVisibleCues, layOutSpans } from '@/lib/subtitles/display';

const createSpans = (text: string) => [{ ...PLAIN_STYLE, text }];
const createCue = (startMs: number, endMs: number, text: string) => ({
  startMs,
  endMs,
  spans: createSpans(text),
  isTopAligned: false,
});

test('shows a cue from its start up to but excluding its end', () => {
  const cues = [createCue(0, 1000, 'Ended'), createCue(0, 2000, 'Long'), createCue(1000, 2000, 'New')];

  expect(findVisibleCues(cues, 1000).map(getCueText)).toEqual(['Long', 'New']);
});

test('shows a line that repeats on several layers once', () => {
  expect(findVisibleCues([createCue(0, 9, 'Sign'), createCue(0, 9, 'Sign')], 0)).toHaveLength(1);
});

test('shows at most 6 cues at once', () => {
  const cues = Array.from({ length: 100 }, (_, index) => createCue(0, 9, `Syllable ${index}`));

  expect(findVisibleCues(cues, 0)).toHaveLength(6);
});

test('lays out a Hebrew cue that starts with a Latin name from right to left on every line', () => {
  expect(layOutSpans(createSpans('Tom, שלום לך חבר\nOK!'))).toMatchObject({
    direction: 'rtl',
    spans: [{ text: '\u200fTom, שלום לך חבר\n\u200fOK!' }],
  });
});

test('lays out an English cue with one Hebrew word from left to right', () => {
  expect(layOutSpans(createSpans('He said שלום')).direction).toBe('ltr');
});

test('lays out at most 600 characters of a cue', () => {
  expect(getCueText(layOutSpans(createSpans('a'.repeat(10_000))))).toHaveLength(600);
});
