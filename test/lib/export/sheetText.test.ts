import { describeOmittedTracks, describeSizeChange, describeTimeLeft } from '@/lib/export/sheetText';
import { parseTargetSizeBytes } from '@/lib/export/targetSize';
import { createAudioTrack, createMediaInfo, createSubtitleTrack } from '@/test/fakes/data';

test.each([
  [7, '93% smaller'],
  [0.1, '99% smaller'],
  [100.2, 'same size'],
  [112, '12% larger'],
  [340, '3.4× larger'],
])('describes %d bytes from 100 as "%s"', (outputBytes, expected) => {
  expect(describeSizeChange(100, outputBytes)).toBe(expected);
});

test('names the subtitle and audio tracks that an export leaves out', () => {
  const mediaInfo = createMediaInfo({
    audioTracks: [createAudioTrack(), createAudioTrack({ index: 1 })],
    subtitleTracks: [createSubtitleTrack(), createSubtitleTrack({ index: 1 })],
  });

  expect(describeOmittedTracks(mediaInfo)).toBe(
    '2 subtitle tracks and 1 other audio track will be left out.',
  );
});

test('extrapolates the time left from the progress so far', () => {
  expect(describeTimeLeft(0.25, 10_000)).toBe('About 30 s left');
});

test.each([
  ['8', 8_000_000],
  ['12.5', 12_500_000],
  [' 12,5 ', 12_500_000],
  ['0', null],
  ['', null],
  ['1,000', null],
  ['1e3', null],
])('reads the typed size "%s" as %s bytes', (text, expected) => {
  expect(parseTargetSizeBytes(text)).toBe(expected);
});
