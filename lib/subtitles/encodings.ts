import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

const BYTES_PER_TASK = 262_144;
/** Detection takes time for every byte, and a few pages of dialogue settle it. */
const SAMPLE_BYTES = 16_384;
/** chardet's score for valid UTF-8 with few accents, which English prose in a legacy encoding would outscore. */
const VALID_UTF8_CONFIDENCE = 80;

/** The encodings that the user can choose, by their WHATWG name. */
export const ENCODING_NAMES = {
  'utf-8': 'Unicode (UTF-8)',
  'utf-16le': 'Unicode (UTF-16 LE)',
  'utf-16be': 'Unicode (UTF-16 BE)',
  'windows-1256': 'Arabic (Windows-1256)',
  'iso-8859-6': 'Arabic (ISO 8859-6)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-1250': 'Central European (Windows-1250)',
  'iso-8859-2': 'Central European (ISO 8859-2)',
  gb18030: 'Chinese, Simplified (GB18030)',
  big5: 'Chinese, Traditional (Big5)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'koi8-r': 'Cyrillic (KOI8-R)',
  'iso-8859-5': 'Cyrillic (ISO 8859-5)',
  'windows-1253': 'Greek (Windows-1253)',
  'iso-8859-7': 'Greek (ISO 8859-7)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'iso-8859-8': 'Hebrew (ISO 8859-8)',
  shift_jis: 'Japanese (Shift JIS)',
  'euc-jp': 'Japanese (EUC-JP)',
  'iso-2022-jp': 'Japanese (ISO-2022-JP)',
  'euc-kr': 'Korean (EUC-KR)',
  'windows-874': 'Thai (Windows-874)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1258': 'Vietnamese (Windows-1258)',
  'windows-1252': 'Western (Windows-1252)',
  macintosh: 'Western (Mac Roman)',
};

export type Encoding = keyof typeof ENCODING_NAMES;

function isEncoding(name: unknown): name is Encoding {
  return typeof name === 'string' && Object.hasOwn(ENCODING_NAMES, name);
}

export const ENCODINGS = Object.keys(ENCODING_NAMES).filter(isEncoding);

async function findNonAsciiIndex(bytes: Uint8Array): Promise<number> {
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_TASK) {
    if (offset > 0) await yieldToEventLoop();
    const index = bytes.subarray(offset, offset + BYTES_PER_TASK).findIndex((byte) => byte > 0x7f);
    if (index >= 0) return offset + index;
  }
  return -1;
}

export async function detectEncoding(bytes: Uint8Array): Promise<Encoding> {
  // ASCII says nothing about the encoding, so the sample is the one around the first other byte.
  const firstIndex = await findNonAsciiIndex(bytes);
  const startIndex = Math.max(firstIndex - SAMPLE_BYTES / 2, 0) & ~1;
  const matches = analyse(bytes.subarray(startIndex, startIndex + SAMPLE_BYTES));
  if (matches.some(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE))
    return 'utf-8';
  return matches.map((match) => normalizeEncoding(match.name)).find(isEncoding) ?? 'utf-8';
}

export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  return new TextDecoder(encoding).decode(bytes);
}

/** Like `decodeText`, in several tasks: on Hermes the decoder is JavaScript. */
export async function decodeLongText(bytes: Uint8Array, encoding: Encoding): Promise<string> {
  const decoder = new TextDecoder(encoding);
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_TASK) {
    if (offset > 0) await yieldToEventLoop();
    parts.push(decoder.decode(bytes.subarray(offset, offset + BYTES_PER_TASK), { stream: true }));
  }
  return parts.join('') + decoder.decode();
}
