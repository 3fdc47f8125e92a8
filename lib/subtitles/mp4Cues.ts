import { SubtitleError } from '@/lib/errors';
import { ByteReader, decodeUtf8, parseOptional } from '@/lib/media/byteReader';
import { readPrefix } from '@/lib/media/byteSource';
import { parseBoxes } from '@/lib/media/mp4/boxes';
import { listSubtitleTracks, type Mp4Track, readMovie } from '@/lib/media/mp4/movie';
import { readSamples } from '@/lib/media/mp4/samples';
import type { ByteSource } from '@/lib/media/types';

import { createCue, isOverlapping, selectCues } from './cues';
import { getRequiredTrack, MAX_SAMPLE_BYTES } from './embeddedTrack';
import { decodeText } from './encodings';
import { parseMarkup } from './markup';
import type { Cue, CueContent, CueReader, CueSpan } from './types';

const FACE_FLAGS = { bold: 1, italic: 2 };
const DEFAULT_FACE_OFFSET = 32;
const STYLE_RECORD_BYTES = 12;
/** The sample between two cues holds only a text length of 0. */
const EMPTY_SAMPLE_BYTES = 2;

/** Converters leave SRT's tags in the text, so each run is parsed as markup too. */
function parseRun(characters: string[], face: number): CueSpan[] {
  return parseMarkup(characters.join('')).spans.map(({ text, isBold, isItalic }) => ({
    text,
    isBold: isBold || (face & FACE_FLAGS.bold) !== 0,
    isItalic: isItalic || (face & FACE_FLAGS.italic) !== 0,
  }));
}

/** Parses a sample of 3GPP timed text: the text, then boxes that style ranges of its characters. */
function parseTimedTextSample(sample: Uint8Array, defaultFace: number): CueContent {
  const reader = new ByteReader(sample);
  const textBytes = reader.readBytes(reader.readUint(2));
  const text = decodeText(textBytes, textBytes[0] === 0xfe ? 'utf-16be' : 'utf-8');
  const characters = Array.from(text);
  const styles = new ByteReader(
    parseBoxes(sample.subarray(reader.offset)).get('styl') ?? new Uint8Array(0),
    2,
  );

  const spans: CueSpan[] = [];
  let index = 0;
  while (styles.remainingBytes >= STYLE_RECORD_BYTES) {
    const startIndex = Math.max(styles.readUint(2), index);
    const endIndex = Math.max(styles.readUint(2), startIndex);
    spans.push(...parseRun(characters.slice(index, startIndex), defaultFace));
    spans.push(...parseRun(characters.slice(startIndex, endIndex), styles.skip(2).readUint(1)));
    styles.skip(5);
    index = endIndex;
  }
  spans.push(...parseRun(characters.slice(index), defaultFace));
  return { spans, isTopAligned: parseMarkup(text).isTopAligned };
}

function parseWebVttSample(sample: Uint8Array): CueContent {
  const noBytes = new Uint8Array(0);
  const boxes = parseBoxes(parseBoxes(sample).get('vttc') ?? noBytes);
  return parseMarkup(decodeUtf8(boxes.get('payl') ?? noBytes), decodeUtf8(boxes.get('sttg') ?? noBytes));
}

function createSampleParser({ sampleEntry }: Mp4Track): ((sample: Uint8Array) => CueContent) | undefined {
  if (sampleEntry.type === 'wvtt') return parseWebVttSample;
  if (sampleEntry.type === 'text') return (sample) => parseTimedTextSample(sample, 0);
  if (sampleEntry.type !== 'tx3g') return undefined;
  return (sample) => parseTimedTextSample(sample, sampleEntry.payload[DEFAULT_FACE_OFFSET]);
}

export async function openMp4Cues(source: ByteSource, trackIndex: number): Promise<CueReader> {
  const movie = await readMovie(source);
  const track = getRequiredTrack(listSubtitleTracks(movie), trackIndex);
  const parseSample = createSampleParser(track);
  if (!parseSample || movie.extendsBox) {
    throw new SubtitleError(
      'subtitle_unsupported_format',
      `trackIndex=${trackIndex} of type=${track.sampleEntry.type} is not text, or is stored in movie fragments`,
    );
  }
  const samples = (await readSamples(source, movie, track)).filter(
    ({ startOffset, endOffset }) => endOffset - startOffset > EMPTY_SAMPLE_BYTES,
  );

  return {
    async readCues(range) {
      const cues: (Cue | undefined)[] = [];
      for (const sample of samples.filter((entry) => isOverlapping(entry, range))) {
        const bytes = await readPrefix(source, sample, MAX_SAMPLE_BYTES);
        cues.push(parseOptional(() => createCue(sample, parseSample(bytes))));
      }
      return selectCues(cues, range);
    },
  };
}
