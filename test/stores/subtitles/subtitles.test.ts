import { FileError } from '@/lib/errors';
import { probeMedia } from '@/lib/media/probe';
import { getCueText } from '@/lib/subtitles/cues';
import type { Stores } from '@/stores';
import { createVideo } from '@/test/fakes/data';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';
import { createMemorySource } from '@/test/support/byteSources';
import { createMatroskaBytes } from '@/test/support/matroska';
import { launchStores } from '@/test/support/stores';

const film = createVideo({ title: 'Film' });
const sequel = createVideo({ title: 'Sequel' });
const EMBEDDED = { kind: 'embedded', index: 0 } as const;
const PICKED_URI = 'file:///picker/Mine.srt';
const CUES = [
  { startMs: 1000, endMs: 3000, text: 'First' },
  { startMs: 19_000, endMs: 21_000, text: 'Across two windows' },
  { startMs: 400_000, endMs: 402_000, text: 'Late' },
];

const createSrt = (text: string) => `1\n00:00:00,000 --> 00:00:05,000\n${text}\n`;
const settle = () => new Promise((resolve) => setImmediate(resolve));

async function openVideo(services: FakeServices, video = film) {
  const context = await launchStores(services);
  await context.stores.playback.open(video);
  await settle();
  const { subtitles } = context.stores;
  async function getVisibleTexts() {
    await settle();
    return subtitles.visibleCues$.peek().map(getCueText);
  }
  function pickFile(content: string | Uint8Array) {
    services.fileSystem.setFile(PICKED_URI, content);
    services.fileSystem.state.pickedUri = PICKED_URI;
    return subtitles.pickFile();
  }
  return { ...context, subtitles, getVisibleTexts, pickFile };
}

async function openFilm({ codecId = 'S_TEXT/UTF8', siblings = {} as Record<string, string> } = {}) {
  const bytes = createMatroskaBytes({ cues: CUES, codecId, frameBytes: 5000 });
  const mediaInfo = await probeMedia(createMemorySource(bytes));
  const services = createFakeServices({
    videos: [film, sequel],
    mediaInfos: { [film.id]: mediaInfo, [sequel.id]: mediaInfo },
  });
  for (const { uri } of [film, sequel]) services.fileSystem.setFile(uri, bytes);
  for (const [name, text] of Object.entries(siblings))
    services.fileSystem.setFile(`file:///videos/${name}`, text);
  return openVideo(services);
}

async function relaunch({ services, stores }: { services: FakeServices; stores: Stores }, video = film) {
  await stores.persistence.flush();
  return openVideo(services, video);
}

describe('timing', () => {
  test.each([
    [999, []],
    [1000, ['First']],
    [3000, []],
    [20_500, ['Across two windows']],
    [401_000, ['Late']],
  ])('after a seek to %d ms shows %j', async (positionMs, expectedTexts) => {
    const { subtitles, player, getVisibleTexts } = await openFilm();
    await subtitles.select(EMBEDDED);

    player.seekTo(positionMs);

    expect(await getVisibleTexts()).toEqual(expectedTexts);
  });

  test('follows media time at 4× speed, with the next window already loaded', async () => {
    const { subtitles, player } = await openFilm();
    await subtitles.select(EMBEDDED);
    await settle();

    player.setSpeed(4);
    player.advance(5100);

    expect(subtitles.visibleCues$.peek().map(getCueText)).toEqual(['Across two windows']);
  });

  test('shows a cue later with a positive delay', async () => {
    const { subtitles, player, getVisibleTexts } = await openFilm();
    await subtitles.select(EMBEDDED);
    player.seekTo(61_000);

    subtitles.setDelayMs(60_000);

    expect(await getVisibleTexts()).toEqual(['First']);
  });

  test('limits the delay to 60 s', async () => {
    const { subtitles } = await openFilm();

    subtitles.setDelayMs(-64_000);

    expect(subtitles.delayMs$.peek()).toBe(-60_000);
  });

  test('publishes a cue once while it stays visible', async () => {
    const { subtitles, player } = await openFilm();
    await subtitles.select(EMBEDDED);
    await settle();
    const listener = jest.fn();
    subtitles.visibleCues$.onChange(listener);

    player.advance(2900);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('selection', () => {
  test('applies the later of two overlapping choices', async () => {
    const { subtitles } = await openFilm();

    await Promise.all([subtitles.select(EMBEDDED), subtitles.select({ kind: 'off' })]);

    expect(subtitles.active$.peek().choice).toEqual({ kind: 'off' });
  });

  test('hands a bitmap track to the player', async () => {
    const { subtitles, player } = await openFilm({ codecId: 'S_HDMV/PGS' });

    await subtitles.select(EMBEDDED);

    expect([subtitles.active$.peek().reader, player.state.subtitleTrack?.trackId]).toEqual([null, 4]);
  });

  test('stays off when the player refuses a bitmap track', async () => {
    const { subtitles, player } = await openFilm({ codecId: 'S_HDMV/PGS' });
    player.selectSubtitleTrack.mockResolvedValueOnce(false);

    await subtitles.select(EMBEDDED);

    expect([subtitles.active$.peek().choice.kind, subtitles.errorCode$.peek()]).toEqual([
      'off',
      'subtitle_unsupported_format',
    ]);
  });

  test('hands a text track to the player only during picture-in-picture', async () => {
    const { subtitles, player } = await openFilm();
    await subtitles.select(EMBEDDED);

    player.emit('pictureInPictureChange', { isActive: true });
    expect(player.state.subtitleTrack?.trackId).toBe(4);
    player.emit('pictureInPictureChange', { isActive: false });
    expect(player.state.subtitleTrack).toBeNull();
  });

  test('turns off and says so when a read fails during playback', async () => {
    const { subtitles, player, services, stores } = await openFilm();
    await subtitles.select(EMBEDDED);
    jest.spyOn(services.fileSystem, 'readRange').mockRejectedValue(new FileError('io_failure', 'uri=film'));

    player.seekTo(400_000);
    await settle();

    expect(subtitles.active$.peek().choice.kind).toBe('off');
    expect(stores.notifications.current$.peek()?.text).toBe("Subtitles are off. The file couldn't be read.");
  });
});

describe('files', () => {
  test('starts with the file that has the name of the video', async () => {
    const { getVisibleTexts } = await openFilm({
      siblings: { 'Film.srt': createSrt('Beside'), 'Other.srt': '' },
    });

    expect(await getVisibleTexts()).toEqual(['Beside']);
  });

  test('keeps the current subtitles when the picked file has no cues', async () => {
    const { subtitles, pickFile } = await openFilm();
    await subtitles.select(EMBEDDED);

    await pickFile('Shopping list');

    expect([subtitles.active$.peek().choice, subtitles.errorCode$.peek()]).toEqual([
      EMBEDDED,
      'subtitle_without_cues',
    ]);
  });

  test('keeps the cues and says so when the chosen encoding yields none', async () => {
    const { subtitles, stores, pickFile, getVisibleTexts } = await openFilm();
    await pickFile(createSrt('Hello'));

    await subtitles.setEncoding('utf-16le');

    expect(await getVisibleTexts()).toEqual(['Hello']);
    expect(stores.notifications.current$.peek()?.text).toBe("This file isn't in Unicode (UTF-16 LE).");
  });

  test('reads a picked file once', async () => {
    const { services, pickFile } = await openFilm();
    const readRange = jest.spyOn(services.fileSystem, 'readRange');

    await pickFile(createSrt('Mine'));

    expect(readRange.mock.calls.map(([uri]) => uri)).toEqual([PICKED_URI]);
  });

  test('keeps one copy when a second file is picked', async () => {
    const { services, pickFile, getVisibleTexts } = await openFilm();
    await pickFile(createSrt('Old'));

    await pickFile(createSrt('New'));

    expect(await services.fileSystem.listFiles('subtitles')).toHaveLength(1);
    expect(await getVisibleTexts()).toEqual(['New']);
  });
});

describe('memory', () => {
  test('restores a picked file and its encoding after the original is gone', async () => {
    const context = await openFilm();
    await context.pickFile(new Uint8Array(Buffer.from(createSrt('\xe1\xe2'), 'latin1')));
    await context.subtitles.setEncoding('windows-1253');
    context.services.fileSystem.files.delete(PICKED_URI);

    const { getVisibleTexts } = await relaunch(context);

    expect(await getVisibleTexts()).toEqual(['αβ']);
  });

  test.each([
    ['the same video', film, 300],
    ['another video', sequel, 0],
  ])('opens %s with its own delay', async (_, video, expectedDelayMs) => {
    const context = await openFilm();
    context.subtitles.setDelayMs(300);

    const { subtitles } = await relaunch(context, video);

    expect(subtitles.delayMs$.peek()).toBe(expectedDelayMs);
  });

  test('starts a new video in the language last chosen', async () => {
    const context = await openFilm();
    await context.subtitles.select(EMBEDDED);

    const { subtitles } = await relaunch(context, sequel);

    expect(subtitles.active$.peek().choice).toEqual(EMBEDDED);
  });

  test('says so when the remembered file is gone', async () => {
    const context = await openFilm({ siblings: { 'Film.de.srt': createSrt('Hallo') } });
    await context.subtitles.select({ kind: 'sibling', name: 'Film.de.srt' });
    context.services.fileSystem.files.delete('file:///videos/Film.de.srt');

    const { stores } = await relaunch(context);

    expect(stores.notifications.current$.peek()?.text).toBe('Subtitles are off. This file is gone.');
  });
});
