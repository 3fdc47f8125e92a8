import { DEFAULT_EQUALIZER } from '@/lib/audio/equalizerSettings';
import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { findLosslessBlocker, isLosslessSource } from '@/lib/export/lossless';
import type { MediaInfo } from '@/lib/media/types';
import { createAudioTrack, createMediaInfo } from '@/test/fakes/data';

const mediaInfo = createMediaInfo({ container: 'mkv' });
const findBlocker = (changes: Partial<Recipe>) =>
  findLosslessBlocker({ ...createDefaultRecipe(mediaInfo), ...changes }, mediaInfo);

test.each<[string, Partial<MediaInfo>, boolean]>([
  ['H.264 with AAC in MKV', { container: 'mkv' }, true],
  ['H.264 with no sound', { audioTracks: [] }, true],
  ['HEVC', { videoCodec: 'hevc' }, false],
  ['FLV', { container: 'flv' }, false],
  [
    'a selected AC-3 track beside AAC',
    { audioTracks: [createAudioTrack({ codec: 'ac3' }), createAudioTrack({ index: 1 })] },
    false,
  ],
])('isLosslessSource for %s', (_, changes, expected) => {
  expect(isLosslessSource(createMediaInfo(changes), 0)).toBe(expected);
});

test.each<Partial<Recipe>>([
  { trimStartMs: 1_000, trimEndMs: 5_000 },
  { trimEndMs: 5_000, cutRanges: [{ startMs: 6_000, endMs: 7_000 }] },
  { crop: { x: 0, y: 0, w: 1920, h: 1080 }, aspect: '16:9' },
  { eq: { ...DEFAULT_EQUALIZER, bassDb: 6 } },
  { resolution: '1080p' },
])('%j does not block a lossless export', (changes) => {
  expect(findBlocker(changes)).toBeNull();
});

test.each<[Partial<Recipe>, string]>([
  [{ cutRanges: [{ startMs: 1_000, endMs: 2_000 }] }, 'cut parts out'],
  [{ crop: { x: 0, y: 0, w: 1080, h: 1080 } }, 'crop'],
  [{ flipV: true }, 'rotate or flip'],
  [{ filter: 'mono' }, 'change colours'],
  [{ contrast: 0.1 }, 'change colours'],
  [{ speed: 2 }, 'change the speed'],
  [{ reverse: true }, 'reverse'],
  [{ volume: 0 }, 'change the sound'],
  [{ fadeOutMs: 500 }, 'change the sound'],
  [{ audioDelayMs: -50 }, 'change the sound'],
  [{ targetSizeBytes: 25_000_000 }, 'fit to a size'],
  [{ resolution: '720p' }, 'lower the resolution'],
  [{ quality: 'low' }, 'lower the quality'],
])('%j blocks it and says why', (changes, reason) => {
  expect(findBlocker(changes)).toBe(`Lossless can't ${reason}. It can only trim.`);
});
