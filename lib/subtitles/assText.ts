import { PLAIN_STYLE } from './cues';
import type { CueContent, CueSpan, TextStyle } from './types';

const MIN_BOLD_WEIGHT = 600;
const OVERRIDE_PATTERN =
  /\\ ?(?:(an|[abip]) ?(\d{0,3})(?![a-z\d])|(r)([^\\]*)|(pos|move) ?\([^,()\\]*,([^,()\\]*))/g;

export interface AssStyle extends TextStyle {
  isTopAligned: boolean;
}

export interface AssScript {
  stylesByName: Map<string, AssStyle>;
  /** The height of the coordinate space of `\pos`. */
  height: number;
}

export interface OverrideState extends AssStyle {
  /** Text holds vector commands while this is set. */
  isDrawing: boolean;
}

export const DEFAULT_ASS_STYLE: AssStyle = { ...PLAIN_STYLE, isTopAligned: false };
export const DEFAULT_SCRIPT_HEIGHT = 288;

/** ASS numbers alignments like a keypad. Its predecessor SSA has 5 to 7 at the top. */
export function isTopAlignment(alignment: number, isLegacy: boolean): boolean {
  return isLegacy ? alignment >= 5 && alignment <= 7 : alignment >= 7;
}

/** Applies the tags of one `{…}` block that the overlay keeps. SRT files borrow the same tags. */
export function applyOverrides(
  state: OverrideState,
  block: string,
  lineStyle: AssStyle,
  script?: AssScript,
): void {
  for (const [, name, digits, reset, styleName, position, y] of block.matchAll(OVERRIDE_PATTERN)) {
    const value = Number(digits);
    if (name === 'i') state.isItalic = digits ? value === 1 : lineStyle.isItalic;
    if (name === 'b') state.isBold = digits ? value === 1 || value >= MIN_BOLD_WEIGHT : lineStyle.isBold;
    if (name === 'p') state.isDrawing = value > 0;
    if (name === 'a' || name === 'an') state.isTopAligned = isTopAlignment(value, name === 'a');
    if (position && script) state.isTopAligned = Number(y) < script.height / 2;
    if (reset) {
      const style = script?.stylesByName.get(styleName.trim().toLowerCase()) ?? lineStyle;
      state.isItalic = style.isItalic;
      state.isBold = style.isBold;
    }
  }
}

/** Parses the text field of an ASS or SSA event. */
export function parseAssText(text: string, styleName: string, script: AssScript): CueContent {
  const lineStyle =
    script.stylesByName.get(styleName.trim().replace(/^\*/, '').toLowerCase()) ?? DEFAULT_ASS_STYLE;
  const state: OverrideState = { ...lineStyle, isDrawing: false };
  const spans: CueSpan[] = [];
  text.split(/\{([^{}]*)\}/).forEach((part, index) => {
    if (index % 2 === 1) applyOverrides(state, part, lineStyle, script);
    else if (!state.isDrawing) {
      const plainText = part.replace(/\\n/gi, '\n').replace(/\\h/g, '\u00a0');
      spans.push({ text: plainText, isItalic: state.isItalic, isBold: state.isBold });
    }
  });
  return { spans, isTopAligned: state.isTopAligned };
}
