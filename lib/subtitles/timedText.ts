import type { TimeRange } from '@/lib/media/types';

import { parseTimestampMs, splitLines } from './cues';
import { parseMarkup } from './markup';
import type { UnparsedCue } from './types';

const TIMING_PATTERN =
  /^(-?\d[\d:,. ]{2,24}?)\s{0,40}(?:[-–—][-–— ]{0,3}>|→)\s{0,40}(-?\d(?:[\d:,.]|(?<=[:,]) ){2,24})(?:\s(.*))?$/;
/** A damaged timing line, unlike dialogue with an arrow in it, still has a clock time or nothing else. */
const DAMAGED_TIMING_PATTERN =
  /^-?\d+:\d+:\d+[,.]\d|^[\w?:,.-]{0,16} ?--> ?(?:\d+:\d|$)|^\d+:\d\S{0,16} ?-->/;
const COUNTER_PATTERN = /^\d{1,9}$/;
const WEBVTT_HEADER_PATTERN = /^\s*WEBVTT/;
const WEBVTT_COMMENT_PATTERN = /^NOTE(\s|$)/;

interface CueBlock {
  range: TimeRange;
  settings: string;
  lines: string[];
}

function isTimingLine(line = ''): boolean {
  return TIMING_PATTERN.test(line) || DAMAGED_TIMING_PATTERN.test(line);
}

function parseTimingLine(line: string): CueBlock | undefined {
  const match = TIMING_PATTERN.exec(line);
  const startMs = match ? parseTimestampMs(match[1]) : undefined;
  const endMs = match ? parseTimestampMs(match[2]) : undefined;
  if (startMs === undefined || endMs === undefined) return undefined;
  return { range: { startMs, endMs }, settings: match?.[3] ?? '', lines: [] };
}

interface LineContext {
  followsBlankLine: boolean;
  precedesTiming: boolean;
  /** The open block already has text. */
  hasText: boolean;
}

/** A line of digits is either the next cue's number or dialogue, such as a year. */
function isCounter(line: string, context: LineContext, previousCounter: number): boolean {
  if (!COUNTER_PATTERN.test(line)) return false;
  const isInSequence = Number(line) === previousCounter + 1;
  const { followsBlankLine, precedesTiming, hasText } = context;
  if (followsBlankLine) return precedesTiming || hasText || isInSequence;
  return precedesTiming && (hasText || isInSequence);
}

/** After a blank line, WebVTT has only comments and cue identifiers. In SRT the text may continue. */
function isWebVttMetadata(line: string, { followsBlankLine, precedesTiming, hasText }: LineContext): boolean {
  return followsBlankLine && (hasText || precedesTiming || WEBVTT_COMMENT_PATTERN.test(line));
}

/**
 * Parses SRT and WebVTT. Only a timing line starts a cue, so numbers and blank lines may be missing, and the text
 * under a damaged timing line is dropped instead of joining the cue before it.
 */
export function parseTimedText(text: string): UnparsedCue[] {
  const isWebVtt = WEBVTT_HEADER_PATTERN.test(text);
  const lines = splitLines(text);
  const timingFlags = lines.map(isTimingLine);
  const blocks: CueBlock[] = [];
  let openBlock: CueBlock | undefined;
  let previousCounter = NaN;

  lines.forEach((line, index) => {
    if (line === '') return;
    if (timingFlags[index]) {
      openBlock = parseTimingLine(line);
      if (openBlock) blocks.push(openBlock);
      return;
    }
    const context = {
      followsBlankLine: !lines[index - 1],
      precedesTiming: timingFlags[index + 1],
      hasText: openBlock?.lines.length !== 0,
    };
    if (isCounter(line, context, previousCounter)) {
      previousCounter = Number(line);
      openBlock = undefined;
    } else if (isWebVtt && isWebVttMetadata(line, context)) openBlock = undefined;
    else openBlock?.lines.push(line);
  });
  return blocks.map(({ range, lines: cueLines, settings }) => ({
    ...range,
    parseContent: () => parseMarkup(cueLines.join('\n'), settings),
  }));
}
