import { parseTimestampMs } from './cues';
import { forEachLine } from './lines';
import { parseMarkup } from './markup';
import type { CueContent, UnparsedCue } from './types';

const TIMING_PATTERN =
  /^(-?\d[\d:,. ]{2,24}?)\s{0,40}(?:[-–—][-–— ]{0,3}>|→)\s{0,40}(-?\d(?:[\d:,.]|(?<=[:,]) ){2,24})(?:\s(.*))?$/;
/** A damaged timing line, unlike dialogue with an arrow in it, still has a clock time or nothing else. */
const DAMAGED_TIMING_PATTERN =
  /^-?\d+:\d+:\d+[,.]\d|^[\w?:,.-]{0,16} ?--> ?(?:\d+:\d|$)|^\d+:\d\S{0,16} ?-->/;
const COUNTER_PATTERN = /^\d{1,9}$/;
const WEBVTT_HEADER_PATTERN = /^\s*WEBVTT/;
const WEBVTT_COMMENT_PATTERN = /^NOTE(\s|$)/;

/** A class, so that the cues of a large file share one `parseContent` instead of holding a closure each. */
class CueBlock implements UnparsedCue {
  text = '';

  constructor(
    readonly startMs: number,
    readonly endMs: number,
    private readonly settings: string,
  ) {}

  addLine(line: string): void {
    this.text = this.text ? `${this.text}\n${line}` : line;
  }

  parseContent(): CueContent {
    return parseMarkup(this.text, this.settings);
  }
}

interface Line {
  text: string;
  timingMatch: RegExpExecArray | null;
  /** True for a damaged timing line too. */
  isTiming: boolean;
}

function classifyLine(text: string): Line {
  const timingMatch = TIMING_PATTERN.exec(text);
  return { text, timingMatch, isTiming: timingMatch !== null || DAMAGED_TIMING_PATTERN.test(text) };
}

function parseTimingLine({ timingMatch: match }: Line): CueBlock | undefined {
  const startMs = match ? parseTimestampMs(match[1]) : undefined;
  const endMs = match ? parseTimestampMs(match[2]) : undefined;
  if (startMs === undefined || endMs === undefined) return undefined;
  return new CueBlock(startMs, endMs, match?.[3] ?? '');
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
export async function parseTimedText(text: string): Promise<UnparsedCue[]> {
  const isWebVtt = WEBVTT_HEADER_PATTERN.test(text);
  const blocks: CueBlock[] = [];
  let openBlock: CueBlock | undefined;
  let previousCounter = NaN;

  function handleLine(previous: Line, line: Line, next: Line): void {
    if (line.text === '') return;
    if (line.isTiming) {
      openBlock = parseTimingLine(line);
      if (openBlock) blocks.push(openBlock);
      return;
    }
    const context = {
      followsBlankLine: previous.text === '',
      precedesTiming: next.isTiming,
      hasText: openBlock?.text !== '',
    };
    if (isCounter(line.text, context, previousCounter)) {
      previousCounter = Number(line.text);
      openBlock = undefined;
    } else if (isWebVtt && isWebVttMetadata(line.text, context)) openBlock = undefined;
    else openBlock?.addLine(line.text);
  }

  const blankLine = classifyLine('');
  let previousLine = blankLine;
  let currentLine = blankLine;
  await forEachLine(text, (lineText) => {
    const nextLine = classifyLine(lineText);
    handleLine(previousLine, currentLine, nextLine);
    previousLine = currentLine;
    currentLine = nextLine;
  });
  handleLine(previousLine, currentLine, blankLine);
  return blocks;
}
