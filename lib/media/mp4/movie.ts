import { type ByteReader, decodeUtf8, ignoreMediaError } from '../byteReader';
import { toRotation } from '../containerInfo';
import type { ByteSource, Rotation } from '../types';
import {
  type Box,
  findBox,
  getRequiredBox,
  listBoxes,
  parseBoxes,
  readFields,
  readFullBoxHeader,
} from './boxes';

const MP4_EPOCH_MS = Date.UTC(1904, 0);
const SUBTITLE_HANDLERS = ['sbtl', 'subt', 'text', 'subp'];
/** Most muxers write their own name in the handler, not the track's. */
const GENERIC_HANDLER_NAME = /handle|media|gpac|[#@\u0000-\u001f]|^(sound?|audio|text|subtitles?)$/i;
/** QuickTime's language codes from 0, which predate ISO 639 codes in the same field. */
const MACINTOSH_LANGUAGES =
  'en fr de it nl sv es da pt no he ja ar fi el is mt tr hr zh ur hi th ko lt pl hu et lv se fo fa ru zh'.split(
    ' ',
  );

export interface Mp4Track {
  trackId: number;
  handler: string;
  language?: string;
  name?: string;
  isEnabled: boolean;
  hasForcedRole: boolean;
  rotation: Rotation;
  /** Width ÷ height of the track header, before rotation. */
  displayAspect: number;
  timescale: number;
  durationMs: number;
  chapterTrackIds: number[];
  sampleEntry: { type: string; payload: Uint8Array };
  sampleTables: Box[];
  editBox?: Box;
}

export interface Mp4Movie {
  /** Empty for a QuickTime file that predates the `ftyp` box. */
  brand: string;
  box: Box;
  timescale: number;
  durationMs: number;
  creationTimeMs: number;
  /** Present in a fragmented file. */
  extendsBox?: Box;
  /** Excludes chapter tracks, which look like subtitles or video. */
  tracks: Mp4Track[];
}

/** Reads the start that `mvhd` and `mdhd` share. */
function readTiming(reader: ByteReader): { creationTimeMs: number; timescale: number; durationMs: number } {
  const { timeBytes } = readFullBoxHeader(reader);
  const creationTimeMs = MP4_EPOCH_MS + reader.readUint(timeBytes) * 1000;
  const timescale = reader.skip(timeBytes).readUint(4) || 1;
  const durationTicks = reader.readUint(timeBytes);
  const isUnknown = durationTicks >= 256 ** timeBytes - 1;
  return { creationTimeMs, timescale, durationMs: isUnknown ? 0 : (durationTicks * 1000) / timescale };
}

function readTrackHeader(
  reader: ByteReader,
): Pick<Mp4Track, 'trackId' | 'isEnabled' | 'rotation' | 'displayAspect'> {
  const { timeBytes, flags } = readFullBoxHeader(reader);
  const trackId = reader.skip(2 * timeBytes).readUint(4);
  const cosine = reader.skip(timeBytes + 20).readInt(4);
  const sine = reader.readInt(4);
  return {
    trackId,
    isEnabled: (flags & 1) === 1,
    rotation: toRotation((Math.atan2(sine, cosine) * 180) / Math.PI),
    displayAspect: reader.skip(28).readUint(4) / reader.readUint(4),
  };
}

function decodeLanguage(code: number): string | undefined {
  if (code < 0x400) return MACINTOSH_LANGUAGES[code];
  return String.fromCharCode(...[10, 5, 0].map((shift) => ((code >> shift) & 0x1f) + 0x60));
}

async function readChildPayloads(source: ByteSource, box?: Box): Promise<Map<string, Uint8Array>> {
  return box ? parseBoxes((await readFields(source, box)).bytes) : new Map();
}

async function readChapterTrackIds(source: ByteSource, referenceBox?: Box): Promise<number[]> {
  const chapterBox = findBox(await listBoxes(source, referenceBox), 'chap');
  const reader = chapterBox && (await readFields(source, chapterBox));
  return reader ? Array.from({ length: reader.remainingBytes >> 2 }, () => reader.readUint(4)) : [];
}

async function readTrack(source: ByteSource, trackBox: Box): Promise<Mp4Track> {
  const boxes = await listBoxes(source, trackBox);
  const header = readTrackHeader(await readFields(source, getRequiredBox(boxes, 'tkhd')));
  const mediaBoxes = await listBoxes(source, getRequiredBox(boxes, 'mdia'));
  const mediaHeader = await readFields(source, getRequiredBox(mediaBoxes, 'mdhd'));
  const { timescale, durationMs } = readTiming(mediaHeader);
  const handler = await readFields(source, getRequiredBox(mediaBoxes, 'hdlr'));
  const handlerName = decodeUtf8(handler.bytes.subarray(24));

  const informationBoxes = await listBoxes(source, getRequiredBox(mediaBoxes, 'minf'));
  const sampleTables = await listBoxes(source, getRequiredBox(informationBoxes, 'stbl'));
  const descriptions = await readFields(source, getRequiredBox(sampleTables, 'stsd'));
  const [[type, payload] = ['', new Uint8Array(0)]] = parseBoxes(descriptions.bytes.subarray(8));
  const userData = await readChildPayloads(source, findBox(boxes, 'udta'));
  const getUserText = (boxType: string, offset: number): string =>
    decodeUtf8(userData.get(boxType)?.subarray(offset) ?? new Uint8Array(0));

  return {
    ...header,
    handler: handler.skip(8).readFourCc(),
    language: decodeLanguage(mediaHeader.readUint(2)),
    name:
      getUserText('name', 0) ||
      getUserText('titl', 6) ||
      (GENERIC_HANDLER_NAME.test(handlerName) ? undefined : handlerName),
    hasForcedRole: new TextDecoder().decode(userData.get('kind')).includes('forced-subtitle'),
    timescale,
    durationMs,
    chapterTrackIds: await readChapterTrackIds(source, findBox(boxes, 'tref')),
    sampleEntry: { type, payload },
    sampleTables,
    editBox: findBox(boxes, 'edts'),
  };
}

/** Reads the descriptive boxes only. The sample tables, which grow with the duration, are left in the file. */
export async function readMovie(source: ByteSource): Promise<Mp4Movie> {
  const fileBoxes = await listBoxes(source, { startOffset: 0, endOffset: source.sizeBytes }, 'moov');
  const typeBox = findBox(fileBoxes, 'ftyp');
  const box = getRequiredBox(fileBoxes, 'moov');
  const boxes = await listBoxes(source, box);
  const timing = readTiming(await readFields(source, getRequiredBox(boxes, 'mvhd')));

  const tracks: Mp4Track[] = [];
  for (const trackBox of boxes.filter(({ type }) => type === 'trak')) {
    const track = await readTrack(source, trackBox).catch(ignoreMediaError);
    if (track) tracks.push(track);
  }
  const chapterTrackIds = new Set(tracks.flatMap((track) => track.chapterTrackIds));
  return {
    ...timing,
    brand: typeBox ? (await readFields(source, typeBox)).readFourCc() : '',
    box,
    extendsBox: findBox(boxes, 'mvex'),
    tracks: tracks.filter((track) => !chapterTrackIds.has(track.trackId)),
  };
}

export function listSubtitleTracks(movie: Mp4Movie): Mp4Track[] {
  return movie.tracks.filter((track) => SUBTITLE_HANDLERS.includes(track.handler));
}
