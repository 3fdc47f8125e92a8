import type { TimeRange } from '@/lib/media/types';

export interface TextStyle {
  isItalic: boolean;
  isBold: boolean;
}

/** Plain text in one style. It may hold line breaks. */
export interface CueSpan extends TextStyle {
  text: string;
}

export interface CueContent {
  spans: CueSpan[];
  isTopAligned: boolean;
}

export interface Cue extends TimeRange, CueContent {}

/** A cue of a subtitle file. Its text is parsed on demand, since that is most of the work in a large file. */
export interface UnparsedCue extends TimeRange {
  parseContent(): CueContent;
}

export interface CueReader {
  /** The cues that overlap `range`, in the order of their start. */
  readCues(range: TimeRange): Promise<Cue[]>;
}
