import { type AssScript, DEFAULT_SCRIPT_HEIGHT, isTopAlignment, parseAssText } from './assText';
import { parseTimestampMs } from './cues';
import { forEachLine } from './lines';
import type { CueContent, UnparsedCue } from './types';

const DEFAULT_EVENT_FIELDS = 'layer,start,end,style,name,marginl,marginr,marginv,effect,text'.split(',');
/** A Matroska block has the times outside its text. */
const BLOCK_FIELDS = 'readorder,layer,style,name,marginl,marginr,marginv,effect,text'.split(',');
const MAX_FIELD_COUNT = 32;

type Fields = (name: string) => string;

/** The last field takes the rest of the line, commas included. A missing field is an empty string. */
function parseFields(line: string, fieldNames: readonly string[]): Fields {
  const values = line.split(',');
  return (name) => {
    const index = fieldNames.indexOf(name);
    return index === fieldNames.length - 1 ? values.slice(index).join(',') : (values[index] ?? '').trim();
  };
}

function addStyle(script: AssScript, getField: Fields, isLegacy: boolean): void {
  script.stylesByName.set(getField('name').toLowerCase(), {
    isBold: Boolean(Number(getField('bold'))),
    isItalic: Boolean(Number(getField('italic'))),
    isTopAligned: isTopAlignment(Number(getField('alignment')), isLegacy),
  });
}

function parseEventText(getField: Fields, script: AssScript): CueContent {
  return parseAssText(getField('text'), getField('style'), script);
}

function parseEvent(line: string, fieldNames: readonly string[], script: AssScript): UnparsedCue | undefined {
  const getField = parseFields(line, fieldNames);
  const startMs = parseTimestampMs(getField('start'));
  const endMs = parseTimestampMs(getField('end'));
  if (startMs === undefined || endMs === undefined) return undefined;
  return { startMs, endMs, parseContent: () => parseEventText(parseFields(line, fieldNames), script) };
}

export function isAssText(text: string): boolean {
  return /^\ufeff?[ \t]*(\[(script info|events)\]|dialogue: ?(marked=)?\d+,\d+:)/im.test(text);
}

/** Parses an ASS or SSA file, or the header that Matroska stores for such a track. */
export async function parseAss(text: string): Promise<{ script: AssScript; cues: UnparsedCue[] }> {
  const script: AssScript = { stylesByName: new Map(), height: DEFAULT_SCRIPT_HEIGHT };
  const cues: (UnparsedCue | undefined)[] = [];
  let styleFields: string[] = [];
  let eventFields = DEFAULT_EVENT_FIELDS;
  let isLegacy = false;

  await forEachLine(text, (line) => {
    const colonIndex = line.indexOf(':');
    const key = (colonIndex < 0 ? line : line.slice(0, colonIndex)).trim().toLowerCase();
    const value = line.slice(colonIndex + 1);
    if (key === 'dialogue') cues.push(parseEvent(value, eventFields, script));
    else if (key === 'style') addStyle(script, parseFields(value, styleFields), isLegacy);
    else if (key === 'playresy') script.height = Number(value) || DEFAULT_SCRIPT_HEIGHT;
    else if (key === '[v4 styles]') isLegacy = true;
    else if (key === 'format') {
      const fieldNames = value
        .toLowerCase()
        .split(',', MAX_FIELD_COUNT)
        .map((name) => name.trim());
      if (fieldNames.includes('text')) eventFields = fieldNames;
      else styleFields = fieldNames;
    }
  });
  return { script, cues: cues.filter((cue) => cue !== undefined) };
}

export function parseAssBlock(block: string, script: AssScript): CueContent {
  return parseEventText(parseFields(block, BLOCK_FIELDS), script);
}
