import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';

import { PlaybackMenu } from '@/components/player/panels/PlaybackMenu';
import { FileError } from '@/lib/errors';
import { FIRST_VIDEO, SECOND_VIDEO } from '@/test/stores/player/support';
import { advancePlayback, openPanel, pressSystemBack, waitForAutoHide } from '@/test/support/player';
import { playVideo, pressControl, renderApp, runAndSettle } from '@/test/support/renderApp';

import { LANDSCAPE, PORTRAIT, renderPlayer, setWindowSize } from './renderPlayer';

const HIDDEN = { includeHiddenElements: true };
const queryButton = (name: string) => screen.queryByRole('button', { name });

const testOnAndroid = Platform.OS === 'android' ? test : () => {};

describe('controls', () => {
  test('skip 10 s each way', async () => {
    const { player } = await renderPlayer();

    await pressControl('Forward 10 seconds');
    await pressControl('Forward 10 seconds');
    await pressControl('Back 10 seconds');

    expect(player.state.positionMs).toBe(10_000);
  });

  test('move to the next video of the list', async () => {
    await renderPlayer();

    await pressControl('Next video');

    expect(screen.getByText('Camera · 2 of 3')).toBeOnTheScreen();
  });

  test('hide during playback', async () => {
    await renderPlayer();

    await waitForAutoHide();

    expect(queryButton('Pause')).toBeNull();
  });

  test('return and stay when the system pauses playback', async () => {
    const { player } = await renderPlayer();
    await waitForAutoHide();

    await runAndSettle(player.pause);
    await waitForAutoHide();

    expect(queryButton('Play')).toBeOnTheScreen();
  });

  test('stay once a screen reader has asked for them', async () => {
    await renderPlayer();
    fireEvent(screen.getByLabelText('Show controls'), 'accessibilityAction');

    await waitForAutoHide();

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('unlock on a hold and not on a tap', async () => {
    await renderPlayer();
    await pressControl('Lock controls');

    await pressControl('Hold to unlock');
    expect(queryButton('Pause')).toBeNull();

    await runAndSettle(() => fireEvent(screen.getByLabelText('Hold to unlock'), 'longPress'));
    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('ignore the system back while locked', async () => {
    const { playback } = await renderPlayer();
    await pressControl('Lock controls');

    await pressSystemBack();

    expect(playback.presentation$.get()).toBe('full');
  });

  test('show the time left at the current speed after a tap on the duration', async () => {
    const { player } = await renderPlayer({ preferences: { speed: 2 } });
    advancePlayback(player, 60_000);

    await pressControl('Duration: 10:00');

    expect(screen.getByText('−4:00')).toBeOnTheScreen();
  });

  test('rotate the screen until the player is minimized', async () => {
    const { services } = await renderPlayer();

    await pressControl('Rotate screen');
    await pressControl('Minimize player');

    expect(services.display.setOrientationLock.mock.calls.flat()).toEqual(['sensor', 'landscape', 'default']);
  });
});

describe.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('menu in %s', (_, windowSize) => {
  test('steps the speed and shows it as a chip that reopens the menu', async () => {
    const { player } = await renderPlayer({ windowSize });
    await pressControl('Playback menu');
    await pressControl('Increase speed');
    await pressControl('Close');

    await pressControl('Speed: 1.25×');

    expect(player.state.speed).toBe(1.25);
    expect(screen.getByRole('radio', { name: '1.25×' })).toBeChecked();
  });

  test('closes on the system back, before the player does', async () => {
    const { playback } = await renderPlayer({ windowSize });
    await pressControl('Playback menu');

    await pressSystemBack();

    expect([playback.controls.panel$.get().isOpen, playback.presentation$.get()]).toEqual([false, 'full']);
  });

  testOnAndroid('returns from one of its pages on the back button', async () => {
    await renderPlayer({ windowSize });
    await pressControl('Playback menu');
    await pressControl('Sleep timer: Off');

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Playback' })).toBeOnTheScreen();
  });

  test('removes the gestures of the picture while it is open', async () => {
    await renderPlayer({ windowSize });

    await pressControl('Playback menu');

    expect(screen.queryByLabelText('Show controls', HIDDEN)).toBeNull();
  });

  test('applies and remembers the scaling', async () => {
    const { stores } = await renderPlayer({ windowSize });
    await pressControl('Playback menu');

    await pressControl('100%', 'radio');

    expect(screen.getByTestId('picture', HIDDEN)).toHaveStyle({ width: 960, height: 540 });
    expect(stores.preferences.values$.get().scaleMode).toBe('original');
  });
});

describe('panels', () => {
  test('says why B is refused', async () => {
    await renderPlayer();
    await openPanel('A-B repeat: Off');

    await pressControl('Set A');
    await pressControl('Set B');

    expect(screen.getByRole('alert')).toHaveTextContent('B must be at least 1 second after A.');
  });

  test('shows the extended sleep timer in the menu', async () => {
    await renderPlayer();
    await openPanel('Sleep timer: Off');

    await pressControl('30 min', 'radio');
    await pressControl('Add 15 min');
    await pressControl('Back to menu');

    expect(queryButton('Sleep timer: 45 min left')).toBeOnTheScreen();
  });

  test('counts the sleep timer down during a pause', async () => {
    const { services } = await renderPlayer();
    await pressControl('Pause');
    await openPanel('Sleep timer: Off');
    await pressControl('15 min', 'radio');

    await runAndSettle(() => services.clock.advance(90_000), 1_000);

    expect(screen.getByText('13:30')).toBeOnTheScreen();
  });

  test('position updates do not render the menu', async () => {
    const onRender = jest.fn();
    const { player, playback } = await renderPlayer({
      children: (
        <Profiler id="menu" onRender={onRender}>
          <PlaybackMenu />
        </Profiler>
      ),
    });
    await runAndSettle(() => playback.sleepTimer.start(30));
    onRender.mockClear();

    advancePlayback(player, 20_000);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('states', () => {
  test('asks before resuming', async () => {
    const { playback, player, stores } = await renderPlayer({ preferences: { resumeMode: 'ask' } });
    await runAndSettle(() => {
      stores.watchHistory.savePosition(SECOND_VIDEO.id, 200_000, 600_000);
      return playback.open(SECOND_VIDEO);
    });
    expect(screen.getByText('You stopped at 3:20 of 10:00')).toBeOnTheScreen();

    await pressControl('Resume');

    expect(player.state).toMatchObject({ positionMs: 200_000, isPlaying: true });
  });

  test('offers the next video at the end', async () => {
    const { player } = await renderPlayer();
    advancePlayback(player, 600_000);

    await pressControl('Play next');

    expect(player.state).toMatchObject({ isPlaying: true, source: { title: 'Second' } });
  });

  test('gives the reason and Info for a file that cannot be played', async () => {
    await renderPlayer({ mediaInfos: { [FIRST_VIDEO.id]: { videoCodec: 'prores' } } });
    expect(screen.getByText("This file can't be played")).toBeOnTheScreen();
    expect(screen.getByText(/no decoder for the file's picture/)).toBeOnTheScreen();

    await pressControl('Info');

    expect(screen.getByText(/ProRes/)).toBeOnTheScreen();
  });

  test.each([
    ['file_not_found', 'This file is gone'],
    ['permission_denied', 'No access to this file'],
  ] as const)('shows its own message for %s during playback', async (code, title) => {
    const { player } = await renderPlayer();

    await runAndSettle(() => player.emit('error', { error: new FileError(code, '') }));

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('shows the progress of a copy, which Cancel aborts', async () => {
    const { playback, services } = await renderPlayer();
    const prepare = jest
      .spyOn(services.playableSources, 'prepare')
      .mockImplementation((_uri, _info, options) => {
        options?.onProgress?.(0.4);
        return new Promise(() => {});
      });
    await pressControl('Next video');
    expect(screen.getByText('40%')).toBeOnTheScreen();

    await pressControl('Cancel');

    expect([prepare.mock.calls[0][2]?.signal?.aborted, playback.presentation$.get()]).toEqual([
      true,
      'closed',
    ]);
  });
});

describe('in the app', () => {
  beforeEach(() => setWindowSize(PORTRAIT));

  test('one video view plays on through minimizing and expanding', async () => {
    const { player } = await renderApp();
    const videoView = screen.getByTestId('video-view', HIDDEN);
    await playVideo();
    const onPlayingChange = jest.fn();
    player.addListener('playingChange', onPlayingChange);

    await pressControl('Minimize player');
    await pressControl('Expand player: Canyon road');

    expect(screen.getByTestId('video-view', HIDDEN) === videoView).toBe(true);
    expect(onPlayingChange).not.toHaveBeenCalled();
  });

  test('position updates do not render the list behind the mini player', async () => {
    const { player } = await renderApp();
    await playVideo();
    await pressControl('Minimize player');
    // A host element gets a new props object whenever its parent renders.
    const getRowProps = () => screen.getByRole('button', { name: /^Canyon road,/ }).props;
    const rowProps = getRowProps();

    advancePlayback(player, 4_000);

    expect(screen.getByText('0:04 / 10:00')).toBeOnTheScreen();
    expect(getRowProps()).toBe(rowProps);
  });

  test('"Edit this part" closes the player and opens the editor trimmed to the loop', async () => {
    const { player } = await renderApp();
    await playVideo();
    await openPanel('A-B repeat: Off');
    advancePlayback(player, 10_000);
    await pressControl('Set A');
    advancePlayback(player, 15_000);
    await pressControl('Set B');

    await pressControl('Edit this part');
    await runAndSettle();

    expect(player.state.source).toBeNull();
    expect(screen.getByText('0:10.00')).toBeOnTheScreen();
    expect(screen.getByText('0:25.00')).toBeOnTheScreen();
  });
});
