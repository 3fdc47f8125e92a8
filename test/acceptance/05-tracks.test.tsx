import { screen, within } from '@testing-library/react-native';

import { MediaError } from '@/lib/errors';
import { probeMedia } from '@/lib/media/probe';
import type { MediaInfo } from '@/lib/media/types';
import { createAudioTrack, createVideo } from '@/test/fakes/data';
import { createFakeServices } from '@/test/fakes/services';
import { createMemorySource } from '@/test/support/byteSources';
import { createMatroskaBytes } from '@/test/support/matroska';
import {
  playVideo,
  pressControl,
  renderApp,
  renderAppWith,
  runAndSettle,
  runVideoAction,
} from '@/test/support/renderApp';

const film = createVideo({ title: 'Film', fileName: 'Film.mkv' });
const CUES = [
  { startMs: 0, endMs: 2000, text: 'The tide turns in <i>ten</i> minutes.' },
  { startMs: 0, endMs: 2000, text: '{\\an8}Harbour' },
];

async function renderLibrary({ codecId = 'S_TEXT/UTF8', overrides = {} as Partial<MediaInfo> } = {}) {
  const bytes = createMatroskaBytes({ cues: CUES, codecId });
  const mediaInfo = { ...(await probeMedia(createMemorySource(bytes))), ...overrides };
  const services = createFakeServices({ videos: [film], mediaInfos: { [film.id]: mediaInfo } });
  services.fileSystem.setFile(film.uri, bytes);
  return renderAppWith(services);
}

async function openPanel(name: 'Audio' | 'Subtitles', options?: Parameters<typeof renderLibrary>[0]) {
  const context = await renderLibrary(options);
  await playVideo('Film');
  await pressControl(name);
  return context;
}

const queryCue = (edge: 'top' | 'bottom') => {
  const stack = screen.queryByTestId(`${edge}-subtitles`, { includeHiddenElements: true });
  return stack && within(stack).getByTestId('subtitle-text', { includeHiddenElements: true });
};

test('acceptance 5: switching to audio track 2 changes the track that plays', async () => {
  const { player } = await openPanel('Audio');

  await pressControl('Japanese · AAC 5.1 · Commentary', 'radio');

  expect(player.state).toMatchObject({ audioTrack: { index: 1, trackId: 3 }, isPlaying: true });
  expect(screen.getByRole('radio', { name: 'Japanese · AAC 5.1 · Commentary' })).toBeChecked();
});

test('acceptance 5: enabling subtitles renders the cues of the file for as long as they last', async () => {
  const { player } = await openPanel('Subtitles');

  await pressControl(/^English/, 'radio');

  expect(queryCue('bottom')).toHaveTextContent('The tide turns in ten minutes.');
  expect(queryCue('top')).toHaveTextContent('Harbour');
  await runAndSettle(() => player.advance(2000));
  expect(queryCue('bottom')).toBeNull();
});

test('the size and colour set in the panel apply to the visible cue', async () => {
  await openPanel('Subtitles');
  await pressControl(/^English/, 'radio');

  await pressControl('Increase subtitle size');
  await pressControl('Yellow', 'radio');

  expect(queryCue('bottom')).toHaveStyle({ fontSize: 20, color: '#FFE14D' });
});

test('the panel says that adjustments do not apply to a bitmap track', async () => {
  await openPanel('Subtitles', { codecId: 'S_HDMV/PGS' });

  await pressControl(/^English/, 'radio');

  expect(screen.getByText(/size, colour and delay don't apply/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Increase subtitle delay' })).toBeNull();
});

test('the panel marks an audio track that the phone cannot decode', async () => {
  await openPanel('Audio', { overrides: { audioTracks: [createAudioTrack({ codec: 'dts' })] } });

  expect(screen.getByRole('radio', { name: /DTS Stereo/, checked: false })).toHaveTextContent(
    /Can't be played/,
  );
});

test('Video info lists the format, the tracks and the path', async () => {
  await renderLibrary();

  await runVideoAction('Info', 'Film');

  for (const text of [
    'MKV',
    'H.264',
    '1920 × 1080',
    'Japanese · AAC 5.1 · Commentary',
    'SRT',
    'Camera/Film.mkv',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Video info gives the cause and the size for an unreadable file', async () => {
  await renderApp({
    videos: [film],
    mediaInfos: { [film.id]: new MediaError('corrupt_container', 'No moov box') },
  });

  await runVideoAction('Info', 'Film');

  expect(screen.getByText(/^This file is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('900 MB')).toBeOnTheScreen();
});
