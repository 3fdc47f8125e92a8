import { applyOverrides, DEFAULT_ASS_STYLE, type OverrideState } from './assText';
import type { CueContent, CueSpan } from './types';

/** An HTML-like tag, a WebVTT timestamp, ASS overrides, or a MicroDVD code such as `{y:i}`. */
const TAG_PATTERN = /(<\/?[a-z][a-z\d]*(?:[\s./][^<>]*)?>|<\d+:[\d:.]+>|\{(?:\\|[cfsy]:)[^{}]*\})/i;
const NAMED_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
  ['nbsp', '\u00a0'],
  ['lrm', '\u200e'],
  ['rlm', '\u200f'],
]);
const MAX_CODE_POINT = 0x10ffff;

function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) return NAMED_ENTITIES.get(name.toLowerCase()) ?? entity;
  const codePoint = Number(`0${name.slice(1)}`);
  return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

/** WebVTT's `line` setting counts lines from the top unless it is negative, or is a percentage of the height. */
function hasTopSetting(settings: string): boolean {
  const match = /(?:^|\s)line:(-?[\d.]+)(%?)/.exec(settings);
  if (!match) return false;
  return match[2] ? Number(match[1]) < 50 : Number(match[1]) >= 0;
}

/** Parses the text of an SRT or WebVTT cue. `settings` is what follows the times. */
export function parseMarkup(text: string, settings = ''): CueContent {
  const state: OverrideState = {
    ...DEFAULT_ASS_STYLE,
    isTopAligned: hasTopSetting(settings),
    isDrawing: false,
  };
  const spans: CueSpan[] = [];
  let isRubyText = false;

  function addText(part: string): void {
    if (state.isDrawing || isRubyText) return;
    const plainText = part.replace(/&(#?\w{2,7});/g, decodeEntity);
    spans.push({ text: plainText, isItalic: state.isItalic, isBold: state.isBold });
  }

  function applyTag(tag: string): void {
    const isOpening = tag[1] !== '/';
    const name = /\w+/.exec(tag)?.[0].toLowerCase();
    if (name === 'i' || name === 'em') state.isItalic = isOpening;
    else if (name === 'b' || name === 'strong') state.isBold = isOpening;
    else if (name === 'rt' || name === 'ruby') isRubyText = name === 'rt' && isOpening;
    else if (name === 'br') addText('\n');
  }

  text.split(TAG_PATTERN).forEach((part, index) => {
    if (index % 2 === 0) addText(part);
    else if (part.startsWith('<')) applyTag(part);
    else applyOverrides(state, part, DEFAULT_ASS_STYLE);
  });
  return { spans, isTopAligned: state.isTopAligned };
}
