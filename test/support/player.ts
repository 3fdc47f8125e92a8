import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FakeVideoPlayer } from '@/test/fakes/videoPlayer';

import { pressControl, runAndSettle } from './renderApp';

export type GestureEvent = Record<string, number>;

/** Lets playback time pass without advancing JavaScript timers. */
export function advancePlayback(player: FakeVideoPlayer, elapsedMs: number) {
  act(() => player.advance(elapsedMs));
}

export async function waitForAutoHide() {
  await runAndSettle(undefined, 3_500);
  await runAndSettle();
}

export async function openPanel(tileName: string) {
  await pressControl('Playback menu');
  await pressControl(tileName);
}

export async function exitPlayer() {
  await pressControl('Minimize player');
  await pressControl('Close player');
}

/** Android's back button or gesture, and on iOS, which has neither, VoiceOver's escape gesture. */
export function pressSystemBack() {
  return runAndSettle(() =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent(screen.getAllByRole('button').slice(-1)[0], 'accessibilityEscape'),
  );
}

/** Gives the topmost seek bar a width, since Jest has no layout engine. */
export function layOutSeekBar(width: number) {
  const [seekBar] = screen.getAllByTestId('seek bar').slice(-1);
  return runAndSettle(() => fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width } } }));
}

/**
 * Sends a gesture's native events up to the point where the finger is still down, which `fireGestureHandler`
 * cannot stop at. The events are the touch, the activation and then the moves. Resolves with the release.
 */
export async function holdGesture(
  testId: string,
  [beginEvent = {}, startEvent = beginEvent, ...moveEvents]: GestureEvent[] = [],
) {
  const { handlerTag } = getByGestureTestId(testId);
  const emitEvent = (name: string, event: GestureEvent) =>
    runAndSettle(() => DeviceEventEmitter.emit(name, { handlerTag, ...event }), 20);
  const changeState = (oldState: State, state: State, event: GestureEvent) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state, ...event });

  await changeState(State.UNDETERMINED, State.BEGAN, beginEvent);
  await changeState(State.BEGAN, State.ACTIVE, startEvent);
  for (const event of moveEvents) await emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...event });

  return async (endState: State = State.END) => {
    await changeState(State.ACTIVE, endState, moveEvents.at(-1) ?? startEvent);
    await runAndSettle();
  };
}
