import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { MediaInfo } from '@/lib/media/types';
import { createAudioTrack, createVideo } from '@/test/fakes/data';
import { dragGesture, renderEditor } from '@/test/support/editorScreen';
import { playVideo, pressControl, renderApp, runAndSettle, runVideoAction } from '@/test/support/renderApp';

const getSlider = (name: string) => screen.getByRole('adjustable', { name });

function expectValue(name: string, text: string) {
  expect(getSlider(name)).toHaveAccessibilityValue({ text });
}

function adjustSlider(name: string, actionName: 'increment' | 'decrement' = 'increment') {
  return runAndSettle(() =>
    fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Seven pixels are one decibel. */
const dragUp = (name: string, distance: number) =>
  dragGesture(`${name} drag`, { x: 0, y: 0 }, { x: 0, y: -distance });

describe('in the player', () => {
  async function openEqualizer() {
    const app = await renderApp();
    await playVideo();
    await pressControl('Playback menu');
    await pressControl(/^Equalizer/);
    return app;
  }

  test('moving a slider turns the equalizer on and selects Custom', async () => {
    await openEqualizer();

    await dragUp('1 kHz', 28);

    expectValue('1 kHz', '+4 dB');
    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Equalizer' })).toBeChecked();
  });

  test('Custom survives trying another preset', async () => {
    await openEqualizer();
    await dragUp('Bass', 500);

    await pressControl('Voice', 'radio');
    await pressControl('Custom', 'radio');

    expectValue('Bass', '+12 dB');
  });

  test('a drag snaps to 0 dB with a haptic tick', async () => {
    const { services } = await openEqualizer();
    await dragUp('Treble', 21);
    services.haptics.trigger.mockClear();

    await dragUp('Treble', -16);

    expectValue('Treble', '0 dB');
    expect(services.haptics.trigger.mock.calls).toEqual([['selection']]);
  });

  test('a double tap resets a band', async () => {
    await openEqualizer();
    await pressControl('Voice', 'radio');

    await runAndSettle(() => fireGestureHandler(getByGestureTestId('31 Hz reset')));

    expectValue('31 Hz', '0 dB');
  });

  test('the equalizer offers a retry after the sound could not be processed', async () => {
    const { services } = await openEqualizer();
    services.audioDecoder.error = new Error('Corrupt packet');

    await pressControl('Voice', 'radio');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('the delay moves in steps of 50 ms', async () => {
    await renderApp();
    await playVideo();
    await pressControl('Audio');

    await pressControl('Decrease audio delay');
    await pressControl('Decrease audio delay');

    expect(screen.getAllByText('−100 ms').at(-1)).toBeOnTheScreen();
  });
});

describe('in the editor', () => {
  async function openAudioTool(mediaInfo: Partial<MediaInfo> = {}) {
    const video = createVideo({ durationMs: 2_000 });
    const { services } = await renderApp({ videos: [video], mediaInfos: { [video.id]: mediaInfo } });
    await runVideoAction('Edit');
    await pressControl('Audio', 'tab');
    return services.videoPlayer.getPlayer('editor');
  }

  test('unmuting restores the previous volume', async () => {
    const player = await openAudioTool();
    await adjustSlider('Volume', 'decrement');
    await pressControl('Mute', 'switch');
    expect(player.state.volume).toBe(0);

    await pressControl('Mute', 'switch');

    expect(player.state.volume).toBe(0.9);
  });

  test('one undo reverts an equalizer drag', async () => {
    await openAudioTool();
    await pressControl('Equalizer, Off');
    await dragUp('250 Hz', 35);
    expectValue('250 Hz', '+5 dB');

    await pressControl('Close');
    await pressControl('Undo');

    await pressControl('Equalizer, Off');
    expectValue('250 Hz', '0 dB');
  });

  test('Custom survives trying another preset', async () => {
    await openAudioTool();
    await pressControl('Equalizer, Off');
    await adjustSlider('8 kHz');

    await pressControl('Flat', 'radio');
    await pressControl('Custom', 'radio');

    expectValue('8 kHz', '+1 dB');
  });

  test('normalize shows its gain', async () => {
    await openAudioTool();

    await pressControl('Normalize', 'switch');

    expect(screen.getByText('−3 dB')).toBeOnTheScreen();
  });

  test('a fade longer than the clip says that it is shortened', async () => {
    await openAudioTool();

    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await adjustSlider('Fade in');

    expect(screen.getByText('Fading is shortened to 2.0 s to fit the clip.')).toBeOnTheScreen();
  });

  test('choosing a track switches the preview', async () => {
    const audioTracks = [
      createAudioTrack({ language: 'en' }),
      createAudioTrack({ index: 1, language: 'es' }),
    ];
    const player = await openAudioTool({ audioTracks });

    await pressControl(/^Track, English/);
    await pressControl(/^Spanish/, 'radio');

    expect(player.state.audioTrack).toMatchObject({ index: 1 });
  });

  test('a video with no sound shows an empty state', async () => {
    await openAudioTool({ audioTracks: [] });

    expect(screen.getByRole('heading', { name: 'No sound' })).toBeOnTheScreen();
  });

  test('the waveform shows a fade', async () => {
    await renderEditor();
    await pressControl('Audio', 'tab');

    await adjustSlider('Fade in');

    const envelope = screen.getByTestId('waveform-envelope', { includeHiddenElements: true });
    expect(envelope.props.d).toBe('M0.0 42.8L5.0 1.3L600.0 1.3');
  });
});
