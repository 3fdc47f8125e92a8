import fc from 'fast-check';

import { SubtitleError } from '@/lib/errors';
import { ALL_TIME } from '@/lib/subtitles/cues';
import { readSubtitleCues } from '@/lib/subtitles/readCues';
import { parseSubtitleFile } from '@/lib/subtitles/subtitleFile';
import { createCountingSource, createMemorySource } from '@/test/support/byteSources';

const SRT = '1\n00:00:01,000 --> 00:00:02,500\nCafé\nau lait\n\n2\n00:00:03,000 --> 00:00:04,000\n1984\n';
const CUES = [
  { startMs: 1000, endMs: 2500, text: 'Café\nau lait' },
  { startMs: 3000, endMs: 4000, text: '1984' },
];
const ASS_HEADER = `[Script Info]
PlayResY: 720
[V4+ Styles]
Format: Name, Bold, Italic, Alignment
Style: Default,0,0,2
Style: Sign,-1,0,8
[Events]
Format: Layer, Start, End, Style, Text
`;

const readCues = (content: string | Uint8Array) => readSubtitleCues(createMemorySource(content));
const readTexts = async (content: string | Uint8Array) => (await readCues(content)).map((cue) => cue.text);
const parseCues = async (...parameters: Parameters<typeof parseSubtitleFile>) =>
  (await parseSubtitleFile(...parameters)).reader.readCues(ALL_TIME);
const parseFirstCue = async (text: string) => (await parseCues(new Uint8Array(Buffer.from(text))))[0];
const createSrt = (text: string) => `1\n00:00:01,000 --> 00:00:02,000\n${text}\n`;
const createAss = (text: string, style = 'Default') =>
  `${ASS_HEADER}Dialogue: 0,0:00:01.00,0:00:02.00,${style},${text}`;

describe('SRT as people save it', () => {
  test.each([
    ['no change', SRT],
    ['CRLF', SRT.replaceAll('\n', '\r\n')],
    ['CR', SRT.replaceAll('\n', '\r')],
    ['a doubled CR', SRT.replaceAll('\n', '\r\r\n')],
    ['double spacing', SRT.replaceAll('\n', '\n\n')],
    ['a BOM', `\ufeff${SRT}`],
    ['UTF-16 LE', Buffer.from(`\ufeff${SRT}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\ufeff${SRT}`, 'utf16le').swap16()],
    ['UTF-16 without a BOM', Buffer.from(SRT, 'utf16le')],
    ['no numbers', SRT.replace(/^\d\n/gm, '')],
    ['no blank lines', SRT.replace('\n\n', '\n')],
    ['neither numbers nor blank lines', SRT.replace(/^\d?\n/gm, '')],
    ['dots for commas', SRT.replaceAll(',', '.')],
    ['trailing spaces', SRT.replaceAll('\n', '  \n')],
    ['a dash in the arrow', SRT.replaceAll('-->', '—>')],
    ['no spaces at the arrow', SRT.replaceAll(' --> ', '-->')],
    ['coordinates', SRT.replace('02,500', '02,500 X1:10 X2:20')],
    ['unordered cues', SRT.split('\n\n').reverse().join('\n\n')],
    ['control codes', `${SRT.replace('Café', '\x1b[32mCafé\0')}\x1a`],
    ['a title', `Subtitles by a friend\n\n${SRT}`],
  ])('gives the same cues with %s', async (_, content) => {
    expect(await readCues(content)).toEqual(CUES);
  });

  test.each([
    ['no timing line', '2\nLost'],
    ['no end time', '2\n00:00:02,000 -->\nLost'],
    ['no number and no start time', '--> 00:00:02,000\nLost'],
    ['letters in a time', '2\n00:0O:02,000 --> 00:00:03,000\nLost'],
    ['an end before its start', '2\n00:00:09,000 --> 00:00:03,000\nLost'],
  ])('loses only the cue with %s', async (_, brokenCue) => {
    const text = `${createSrt('First')}\n${brokenCue}\n\n3\n00:00:05,000 --> 00:00:06,000\nLast`;

    expect(await readTexts(text)).toEqual(['First', 'Last']);
  });

  test.each(['Left --> right', '10:30 - 11:30', '3 < 5 and 7 > 6', 'Rock & roll {sic}'])(
    'keeps the dialogue %s',
    async (text) => {
      expect(await readTexts(createSrt(text))).toEqual([text]);
    },
  );

  test('detects Windows-1251', async () => {
    const text = 'Послушай, мы должны следовать нашим желаниям, потому что это наша жизнь';
    const bytes = Array.from(createSrt(text), (letter) => letter.charCodeAt(0)).map((code) =>
      code >= 0x410 ? code - 0x350 : code,
    );

    expect(await readTexts(Uint8Array.from(bytes))).toEqual([text]);
  });

  test('detects UTF-8 whose only non-ASCII letter comes after 100 KB', async () => {
    const text = `${createSrt('This is one of the lines in the film').repeat(2000)}${createSrt('Café')}`;

    expect((await readTexts(text)).at(-1)).toBe('Café');
  });

  test('decodes with the encoding that the user chose', async () => {
    const bytes = new Uint8Array(Buffer.from(createSrt('\xe1\xe2'), 'latin1'));

    const [cue] = await parseCues(bytes, 'windows-1253');

    expect(cue.spans[0].text).toBe('αβ');
  });
});

describe('markup', () => {
  test('keeps italics and bold as styles', async () => {
    expect((await parseFirstCue(createSrt('A <I>b <b>c</b></I>'))).spans).toEqual([
      { text: 'A ', isItalic: false, isBold: false },
      { text: 'b ', isItalic: true, isBold: false },
      { text: 'c', isItalic: true, isBold: true },
    ]);
  });

  test.each([
    ['<font color="#ff0000">Red</font>', 'Red'],
    ['<v Anna><c.loud>Hi</c> <00:00:01.500>you', 'Hi you'],
    ['{\\fad(1,2)}{y:i}Soft', 'Soft'],
    ['One<br/>two', 'One\ntwo'],
    ['&lt;b&gt; &amp; &#233;&#x21;', '<b> & é!'],
    ['<ruby>漢<rt>kan</rt></ruby>字', '漢字'],
  ])('shows %s as plain text', async (markup, expectedText) => {
    expect(await readTexts(createSrt(markup))).toEqual([expectedText]);
  });

  test('aligns an SRT cue with {\\an8} to the top', async () => {
    expect((await parseFirstCue(createSrt('{\\an8}Top'))).isTopAligned).toBe(true);
  });
});

describe('WebVTT', () => {
  test('skips comments, styles and cue identifiers', async () => {
    const text =
      'WEBVTT\n\nSTYLE\n::cue { color: red }\n\nintro\n00:01.000 --> 00:02.000\nOne\n\nNOTE x\ny\n\noutro\n00:03.000 --> 00:04.000\nTwo';

    expect(await readTexts(text)).toEqual(['One', 'Two']);
  });

  test.each([
    ['line:0', true],
    ['align:start line:10%', true],
    ['line:90%', false],
    ['line:-1', false],
  ])('sets isTopAligned for the settings %s to %s', async (settings, isTopAligned) => {
    expect((await parseFirstCue(`WEBVTT\n\n00:01.000 --> 00:02.000 ${settings}\nText`)).isTopAligned).toBe(
      isTopAligned,
    );
  });
});

describe('ASS', () => {
  test('keeps commas and line breaks, and drops overrides and comments', async () => {
    expect(await readCues(createAss('{\\blur2\\c&H00FF&}Yes, {note}sir\\NNo'))).toEqual([
      { startMs: 1000, endMs: 2000, text: 'Yes, sir\nNo' },
    ]);
  });

  test('applies the style of the event', async () => {
    expect(await parseFirstCue(createAss('Exit', 'Sign'))).toMatchObject({
      isTopAligned: true,
      spans: [{ isBold: true }],
    });
  });

  test('returns to the style of the event after \\r', async () => {
    const { spans } = await parseFirstCue(createAss('{\\i1\\bord1}One{\\r}Two'));

    expect(spans.map((span) => [span.isItalic, span.isBold])).toEqual([
      [true, false],
      [false, false],
    ]);
  });

  test('aligns a cue positioned in the upper half to the top', async () => {
    expect((await parseFirstCue(createAss('{\\pos(640,100)}Sign'))).isTopAligned).toBe(true);
  });

  test('never shows a vector drawing as text', async () => {
    expect(await readTexts(createAss('{\\p1}m 0 0 l 9 9{\\p0}Label'))).toEqual(['Label']);
  });

  test('loses only the event with a damaged time', async () => {
    expect(await readTexts(`${createAss('Kept')}\nDialogue: 0,??,0:00:05.00,Default,Lost`)).toEqual(['Kept']);
  });
});

describe('bad input', () => {
  test.each(['', 'Just some notes', 'WEBVTT\n', ASS_HEADER])('rejects %j as having no cues', async (text) => {
    await expect(readCues(text)).rejects.toMatchObject({ code: 'subtitle_without_cues' });
  });

  test('rejects a file over 20 MB without reading it', async () => {
    const source = createCountingSource({ ...createMemorySource(SRT), sizeBytes: 20_000_001 });

    await expect(readSubtitleCues(source)).rejects.toMatchObject({ code: 'subtitle_too_large' });
    expect(source.totals.requestedBytes).toBe(2048);
  });

  test('gives ordered cues no larger than the input, or a SubtitleError, for any mix of fragments', async () => {
    const fragments = [
      SRT,
      createAss('x'),
      'WEBVTT\n',
      '\n',
      '\r',
      '-->',
      '00:01,',
      '<i',
      '>',
      '{\\p1',
      '}',
      '&#0;',
      ',',
    ];
    const partArbitrary = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' }));
    const property = fc.asyncProperty(
      fc.array(partArbitrary, { maxLength: 40 }),
      fc.nat(),
      async (parts, cutIndex) => {
        const bytes = new Uint8Array(Buffer.from(parts.join(''))).subarray(0, cutIndex);
        try {
          const cues = await parseCues(bytes);
          const startsMs = cues.map((cue) => cue.startMs);
          expect(startsMs).toEqual([...startsMs].sort((first, second) => first - second));
          expect(cues.flatMap((cue) => cue.spans.map((span) => span.text)).join('').length).toBeLessThan(
            bytes.length,
          );
        } catch (error) {
          if (!(error instanceof SubtitleError)) throw error;
        }
      },
    );

    await fc.assert(property, { seed: 20_270_110, numRuns: 300 });
  });

  test.each(['<', '<a ', '{', '{\\', '\r', ' ', '1:', '&', '<i>a</i>b'])(
    'finishes a cue that repeats %j 100,000 times',
    async (fragment) => {
      const text = `x${fragment.repeat(100_000)}x`;

      expect(await readCues(createSrt(text))).toHaveLength(1);
      expect(await readCues(createAss(text))).toHaveLength(1);
    },
  );
});

describe('a large file', () => {
  test('lets a pending timer run before it is parsed', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await readCues(createSrt('Line').repeat(1_000));

    expect(onTimeout).toHaveBeenCalled();
  });

  test('keeps the characters that span two decoded slices', async () => {
    const text = '語'.repeat(200_000);

    expect(await readTexts(createSrt(text))).toEqual([text]);
  });

  test('detects an encoding whose first accent follows 300 KB of ASCII', async () => {
    const text = createSrt('Plain dialogue. '.repeat(20_000)) + createSrt('Déjà vu au café');

    expect((await readTexts(Buffer.from(text, 'latin1')))[1]).toBe('Déjà vu au café');
  });
});
