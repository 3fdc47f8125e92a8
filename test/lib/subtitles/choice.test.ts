import { chooseInitialSubtitles, getFileLanguage, isSiblingSubtitle } from '@/lib/subtitles/choice';
import { createSubtitleTrack } from '@/test/fakes/data';

const tracks = [
  createSubtitleTrack({ index: 0, language: 'en', isForced: true }),
  createSubtitleTrack({ index: 1, language: 'en' }),
  createSubtitleTrack({ index: 2, language: 'de', isDefault: true }),
];
const createFile = (name: string) => ({ kind: 'sibling', name, uri: name }) as const;
const context = { tracks, files: [], lastLanguage: null, audioLanguage: 'en' };

test('prefers the full track in the last language to the forced and the default one', () => {
  expect(chooseInitialSubtitles({ ...context, lastLanguage: 'en' })).toEqual({ kind: 'embedded', index: 1 });
});

test('prefers a file in the last language to the default track', () => {
  const choice = chooseInitialSubtitles({
    ...context,
    files: [createFile('Film.fr.srt')],
    lastLanguage: 'fr',
  });

  expect(choice).toEqual({ kind: 'sibling', name: 'Film.fr.srt' });
});

test('takes the default track when nothing has the last language', () => {
  expect(chooseInitialSubtitles({ ...context, lastLanguage: 'ja' })).toEqual({ kind: 'embedded', index: 2 });
});

test('keeps the forced track of the audio language after Off was chosen', () => {
  expect(chooseInitialSubtitles({ ...context, lastLanguage: 'off' })).toEqual({ kind: 'embedded', index: 0 });
});

test('ignores a forced track in another language than the audio', () => {
  expect(chooseInitialSubtitles({ ...context, lastLanguage: 'off', audioLanguage: 'de' })).toEqual({
    kind: 'off',
  });
});

test('takes a file without a language when no track is flagged', () => {
  const choice = chooseInitialSubtitles({ ...context, tracks: [], files: [createFile('Film.srt')] });

  expect(choice).toEqual({ kind: 'sibling', name: 'Film.srt' });
});

test.each([
  ['Film.srt', true],
  ['FILM.en.forced.ASS', true],
  ['Film (German).vtt', true],
  ['Film 2.srt', false],
  ['Filmmaker.srt', false],
  ['Film.txt', false],
])('isSiblingSubtitle for %s beside Film.mkv is %s', (fileName, expected) => {
  expect(isSiblingSubtitle(fileName, 'Film.mkv')).toBe(expected);
});

test.each([
  ['Film.de.srt', 'de'],
  ['Film_ger.sdh.srt', 'de'],
  ['Film.pt-BR.srt', 'pt'],
  ['Film (German).srt', 'de'],
  ['Let it be.srt', undefined],
  ['Film.new.srt', undefined],
])('getFileLanguage for %s is %s', (fileName, expected) => {
  expect(getFileLanguage(fileName)).toBe(expected);
});
