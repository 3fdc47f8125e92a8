import { getCueText } from './cues';
import type { Cue, CueSpan } from './types';

export const MAX_DELAY_MS = 60_000;
export const DELAY_STEP_MS = 100;
/** Typeset signs and karaoke can put hundreds of cues on one frame. */
const MAX_VISIBLE_CUE_COUNT = 6;
const MAX_VISIBLE_CHARACTER_COUNT = 600;
const RIGHT_TO_LEFT_MARK = '\u200f';
const RIGHT_TO_LEFT_LETTERS = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LEFT_TO_RIGHT_LETTERS = /[a-z\u00c0-\u052f]/gi;

/** The cues to show at `timeMs`. ASS files repeat a line on several layers for effects; it is shown once. */
export function findVisibleCues(cues: readonly Cue[], timeMs: number): Cue[] {
  const cuesByText = new Map<string, Cue>();
  for (const cue of cues) {
    if (cue.startMs <= timeMs && timeMs < cue.endMs) cuesByText.set(getCueText(cue), cue);
  }
  // The longest-lasting text is usually a sign, and the most recent is the dialogue.
  return [...cuesByText.values()].slice(-MAX_VISIBLE_CUE_COUNT);
}

function truncateSpans(spans: readonly CueSpan[]): CueSpan[] {
  const result: CueSpan[] = [];
  let remainingCount = MAX_VISIBLE_CHARACTER_COUNT;
  for (const span of spans) {
    if (remainingCount <= 0) break;
    result.push({ ...span, text: span.text.slice(0, remainingCount) });
    remainingCount -= span.text.length;
  }
  return result;
}

/**
 * Platforms take a line's direction from its first letter, which misorders an Arabic or Hebrew line that starts
 * with a Latin name. A mark at the start of each line makes it follow most of the cue's letters.
 */
export function layOutSpans(allSpans: readonly CueSpan[]): { spans: CueSpan[]; direction: 'ltr' | 'rtl' } {
  const spans = truncateSpans(allSpans);
  const countLetters = (pattern: RegExp): number => getCueText({ spans }).match(pattern)?.length ?? 0;
  if (countLetters(RIGHT_TO_LEFT_LETTERS) <= countLetters(LEFT_TO_RIGHT_LETTERS))
    return { spans, direction: 'ltr' };
  return {
    direction: 'rtl',
    spans: spans.map((span, index) => ({
      ...span,
      text: (index === 0 ? RIGHT_TO_LEFT_MARK : '') + span.text.replaceAll('\n', `\n${RIGHT_TO_LEFT_MARK}`),
    })),
  };
}
