import type { AudioTrackInfo } from '@/lib/media/types';
import { createAudioTrack, createVideo } from '@/test/fakes/data';
import { createTestStores, flushPromises, launchStores } from '@/test/support/stores';

const film = createVideo({ title: 'Film' });
const sequel = createVideo({ title: 'Sequel' });
const BILINGUAL = [{ language: 'en', isDefault: true }, { language: 'ja' }];

const createTracks = (overrides: Partial<AudioTrackInfo>[]) =>
  overrides.map((entry, index) => createAudioTrack({ ...entry, index }));

async function openFilm(filmTracks: Partial<AudioTrackInfo>[], sequelTracks: Partial<AudioTrackInfo>[] = []) {
  const tracks = createTracks(filmTracks);
  const context = await createTestStores({
    videos: [film, sequel],
    mediaInfos: {
      [film.id]: { audioTracks: tracks },
      [sequel.id]: { audioTracks: createTracks(sequelTracks) },
    },
  });
  await context.stores.playback.open(film);
  await flushPromises();
  return { ...context, tracks, audioTracks: context.stores.audioTracks };
}

test('starts with the default track', async () => {
  const { audioTracks, player } = await openFilm([{}, { isDefault: true }]);

  expect([audioTracks.selectedIndex$.peek(), player.state.audioTrack?.index]).toEqual([1, 1]);
});

test('keeps position, speed and play state across a switch', async () => {
  const { audioTracks, player, tracks } = await openFilm(BILINGUAL);
  player.setSpeed(2);
  player.advance(5000);

  await audioTracks.selectTrack(tracks[1]);

  expect(player.state).toMatchObject({
    audioTrack: { index: 1 },
    positionMs: 10_000,
    speed: 2,
    isPlaying: true,
  });
});

test('restores the track of a video after a relaunch', async () => {
  const { audioTracks, services, stores, tracks } = await openFilm([{}, {}]);
  await audioTracks.selectTrack(tracks[1]);
  await stores.persistence.flush();

  const relaunched = await launchStores(services);
  await relaunched.stores.playback.open(film);
  await flushPromises();

  expect(relaunched.player.state.audioTrack?.index).toBe(1);
});

test('starts a new video in the language last chosen, but not with its commentary', async () => {
  const sequelTracks = [
    { language: 'en', isDefault: true },
    { language: 'ja', name: 'Commentary' },
    { language: 'ja' },
  ];
  const { audioTracks, stores, tracks } = await openFilm(BILINGUAL, sequelTracks);
  await audioTracks.selectTrack(tracks[1]);

  await stores.playback.open(sequel);
  await flushPromises();

  expect(audioTracks.selectedIndex$.peek()).toBe(2);
});

test('plays a decodable track in place of an undecodable default, and says so', async () => {
  const { audioTracks, stores } = await openFilm([{ codec: 'dts', isDefault: true }, { language: 'en' }]);

  expect(audioTracks.selectedIndex$.peek()).toBe(1);
  expect(stores.notifications.current$.peek()?.text).toBe(
    "This phone can't play DTS sound. Playing English · AAC Stereo instead.",
  );
});

test('says why there is no sound when no track is decodable', async () => {
  const { audioTracks, stores } = await openFilm([{ codec: 'dts' }, { codec: 'truehd' }]);

  expect(audioTracks.selectedIndex$.peek()).toBeNull();
  expect(stores.notifications.current$.peek()?.text).toBe(
    "No sound. This phone can't play DTS or TrueHD sound.",
  );
});

test('lets the player try a codec that the probe does not know', async () => {
  const { audioTracks } = await openFilm([{ codec: 'unknown' }]);

  expect([audioTracks.selectedIndex$.peek(), audioTracks.undecodableIndices$.peek()]).toEqual([0, []]);
});

test('keeps the current track and marks the one that the player refuses', async () => {
  const { audioTracks, player, tracks } = await openFilm(BILINGUAL);
  player.selectAudioTrack.mockResolvedValueOnce(false);

  await audioTracks.selectTrack(tracks[1]);

  expect([audioTracks.selectedIndex$.peek(), audioTracks.undecodableIndices$.peek()]).toEqual([0, [1]]);
});

test('ignores a switch that finishes after another video has opened', async () => {
  const { audioTracks, player, stores, tracks } = await openFilm(BILINGUAL, [{}, {}]);
  let finishSwitch = (_isSelected: boolean) => {};
  player.selectAudioTrack.mockReturnValueOnce(new Promise((resolve) => (finishSwitch = resolve)));
  void audioTracks.selectTrack(tracks[1]);
  await stores.playback.open(sequel);

  finishSwitch(true);
  await flushPromises();

  expect(audioTracks.selectedIndex$.peek()).toBe(0);
});

describe('when the next video opens', () => {
  test('the notification about an undecodable track is dismissed', async () => {
    const { stores } = await openFilm([{ codec: 'dts' }], [{}]);
    expect(stores.notifications.current$.peek()?.text).toMatch(/^No sound/);

    await stores.playback.open(sequel);

    expect(stores.notifications.current$.peek()).toBeNull();
  });

  test('a notification about something else stays', async () => {
    const { stores } = await openFilm([{ codec: 'dts' }], [{}]);
    stores.notifications.show('Export finished');

    await stores.playback.open(sequel);

    expect(stores.notifications.current$.peek()?.text).toBe('Export finished');
  });
});
