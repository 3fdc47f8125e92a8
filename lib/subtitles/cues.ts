import type { TimeRange } from '@/lib/media/types';

import type { Cue, CueContent, CueSpan, TextStyle } from './types';

export const PLAIN_STYLE: TextStyle = { isItalic: false, isBold: false };
export const ALL_TIME: TimeRange = { startMs: 0, endMs: Infinity };

const TIMESTAMP_PATTERN = /^(-?)(?:(\d{1,3}): ?)?(\d{1,3}): ?(\d{1,3})(?: ?[,.:] ?(\d{1,9}))?$/;

/** Parses `1:02:03,456`, where the hours and the fraction are optional and a dot or colon may replace the comma. */
export function parseTimestampMs(text: string): number | undefined {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const totalSeconds = Number(match[2] ?? 0) * 3600 + Number(match[3]) * 60 + Number(match[4]);
  const timeMs = totalSeconds * 1000 + Math.round(Number(`0.${match[5] ?? 0}`) * 1000);
  return match[1] ? -timeMs : timeMs;
}

function collapseWhitespace(whitespace: string): string {
  return /[\r\n]/.test(whitespace) ? '\n' : ' ';
}

/** Joins spans of one style, and removes the doubled and outer whitespace that removing tags leaves. */
function normalizeSpans(spans: readonly CueSpan[]): CueSpan[] {
  const result: CueSpan[] = [];
  let pendingWhitespace = '';
  for (const span of spans) {
    const words = span.text.trim();
    const wordsIndex = words ? span.text.indexOf(words[0]) : span.text.length;
    pendingWhitespace += span.text.slice(0, wordsIndex);
    if (!words) continue;

    const text = words.replace(/[ \t\r\n]{2,}|[\t\r]/g, collapseWhitespace);
    const previous = result.at(-1);
    if (previous && pendingWhitespace) previous.text += collapseWhitespace(pendingWhitespace);
    if (previous?.isItalic === span.isItalic && previous.isBold === span.isBold) previous.text += text;
    else result.push({ text, isItalic: span.isItalic, isBold: span.isBold });
    pendingWhitespace = span.text.slice(wordsIndex + words.length);
  }
  return result;
}

/** Undefined for a cue that would never show anything. */
export function createCue({ startMs, endMs }: TimeRange, content: CueContent): Cue | undefined {
  const spans = normalizeSpans(content.spans);
  const visibleStartMs = Math.max(startMs, 0);
  if (spans.length === 0 || endMs <= visibleStartMs) return undefined;
  return { startMs: visibleStartMs, endMs, spans, isTopAligned: content.isTopAligned };
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && first.endMs > second.startMs;
}

/** The cues that overlap `range`, in the order of their start. */
export function selectCues(cues: readonly (Cue | undefined)[], range: TimeRange): Cue[] {
  return cues
    .filter((cue): cue is Cue => cue !== undefined && isOverlapping(cue, range))
    .sort((first, second) => first.startMs - second.startMs);
}

export function getCueText({ spans }: Pick<CueContent, 'spans'>): string {
  return spans.map((span) => span.text).join('');
}
