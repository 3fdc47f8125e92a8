import { listInfoFacts } from '@/lib/media/infoRows';
import { formatAudioTrack, formatSubtitleTrack } from '@/lib/media/labels';
import { getLanguageName, getLanguageVariant, normalizeLanguage } from '@/lib/media/language';
import type { AudioTrackInfo } from '@/lib/media/types';
import { createAudioTrack, createMediaInfo, createSubtitleTrack, createVideo } from '@/test/fakes/data';

function formatTracks(...overrides: Partial<AudioTrackInfo>[]) {
  const tracks = overrides.map((entry, index) => createAudioTrack({ ...entry, index }));
  return tracks.map((track) => formatAudioTrack(track, tracks));
}

test.each([
  ['ru', 'ru'],
  ['rus', 'ru'],
  ['ger', 'de'],
  ['DEU', 'de'],
  ['pt-BR', 'pt'],
  ['fil', 'fil'],
  ['yue', 'yue'],
  ['und', undefined],
  ['```', undefined],
])('normalizes the language tag %s to %s', (tag, expected) => {
  expect(normalizeLanguage(tag)).toBe(expected);
});

test.each([
  ['zh-Hant-TW', 'Traditional'],
  ['pt-BR', 'BR'],
  ['es-419', 'Latin America'],
  ['eng', undefined],
])('describes the variant of the language tag %s as %s', (tag, expected) => {
  expect(getLanguageVariant(tag)).toBe(expected);
});

test.each([
  ['es', 'Spanish'],
  ['el', 'Greek'],
  ['yue', 'Cantonese'],
  ['qaa', 'QAA'],
])('names the language %s as %s', (code, expected) => {
  expect(getLanguageName(code)).toBe(expected);
});

test('labels an audio track with its language, format and name', () => {
  expect(formatTracks({ language: 'ja', channels: 6, name: 'Commentary' })).toEqual([
    'Japanese · AAC 5.1 · Commentary',
  ]);
});

test('numbers untagged audio tracks', () => {
  expect(formatTracks({}, {})).toEqual(['Track 1 · AAC Stereo', 'Track 2 · AAC Stereo']);
});

test('numbers audio tracks that are otherwise identical', () => {
  expect(formatTracks({ language: 'en' }, { language: 'en' })).toEqual([
    'English · AAC Stereo · Track 1',
    'English · AAC Stereo · Track 2',
  ]);
});

test('omits a track name that repeats the language', () => {
  const track = createSubtitleTrack({ language: 'en', name: 'english' });

  expect(formatSubtitleTrack(track, [track])).toBe('English');
});

test('lists the facts of a probed file', () => {
  const mediaInfo = createMediaInfo({ frameRate: 30_000 / 1001, hdrFormat: 'hlg' });

  expect(listInfoFacts(createVideo(), mediaInfo).map(({ label, value }) => `${label}: ${value}`)).toEqual([
    'Container: MP4',
    'Duration: 10:00',
    'Video codec: H.264',
    'Audio codec: AAC',
    'Resolution: 1920 × 1080',
    'Frame rate: 29.97 fps',
    'Bitrate: 12 Mbps',
    'Size: 900 MB',
    'HDR: HLG',
  ]);
});

test('lists only the size of an unreadable file that the system has not indexed', () => {
  expect(listInfoFacts(createVideo({ durationMs: 0, width: 0, height: 0 }))).toEqual([
    { label: 'Size', value: '900 MB' },
  ]);
});
