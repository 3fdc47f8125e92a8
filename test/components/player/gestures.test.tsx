import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advancePlayback, type GestureEvent, holdGesture, layOutSeekBar } from '@/test/support/player';
import { pressControl, runAndSettle } from '@/test/support/renderApp';

import { renderPlayer } from './renderPlayer';

const createDrag = (x: number, deltaX: number, deltaY: number): GestureEvent[] => {
  const start = { x: x + Math.sign(deltaX) * 12, y: 400 + Math.sign(deltaY) * 12 };
  return [{ x, y: 400 }, start, { x: start.x + deltaX, y: start.y + deltaY, velocityY: 0 }];
};
const createPinch = (scale: number) =>
  [1, 1, scale].map((value) => ({ scale: value, focalX: 200, focalY: 400, numberOfPointers: 2 }));

const GESTURES = {
  brightness: ['player drag', createDrag(60, 0, -90)],
  volume: ['player drag', createDrag(340, 0, 60)],
  seek: ['player drag', createDrag(100, 100, 0)],
  zoom: ['player pinch', createPinch(2)],
  boost: ['player long press', []],
  doubleTap: ['player double tap', [{ x: 340 }]],
} satisfies Record<string, [string, GestureEvent[]]>;
const GESTURE_NAMES = Object.keys(GESTURES);
const NO_GESTURES = {
  brightness: false,
  volume: false,
  seek: false,
  zoom: false,
  boost: false,
  doubleTap: false,
};

/** The events are the touch, the activation and then the moves. */
function fireGesture(testId: string, [beginEvent = {}, ...laterEvents]: GestureEvent[] = []) {
  const activeEvents = laterEvents.length > 0 ? laterEvents : [beginEvent];
  const events = [
    { ...beginEvent, state: State.BEGAN },
    ...activeEvents.map((event) => ({ ...event, state: State.ACTIVE })),
    { ...activeEvents.at(-1), state: State.END },
  ];
  return runAndSettle(() => fireGestureHandler(getByGestureTestId(testId), events));
}

const getPictureTransform = () =>
  Object.assign(
    {},
    ...(getAnimatedStyle(screen.getByTestId('picture', { includeHiddenElements: true }))
      .transform as object[]),
  );

describe('levels', () => {
  test('a drag up the left side raises the brightness', async () => {
    const { services } = await renderPlayer();

    await holdGesture(...GESTURES.brightness);

    expect([services.brightness.state.level, services.systemVolume.state.level]).toEqual([0.8, 0.5]);
    expect(screen.getByText('80%')).toBeOnTheScreen();
  });

  test('a drag down the right side lowers the system volume', async () => {
    const { services } = await renderPlayer();

    await holdGesture(...GESTURES.volume);

    expect([services.brightness.state.level, services.systemVolume.state.level]).toEqual([0.5, 0.3]);
    expect(screen.getByText('30%')).toBeOnTheScreen();
  });

  test('a level drag that turns sideways never scrubs', async () => {
    const { player } = await renderPlayer();

    await holdGesture('player drag', [...createDrag(60, 0, -30), { x: 350, y: 380 }]);

    expect(player.state).toMatchObject({ positionMs: 0, isPlaying: true });
  });
});

describe('scrub', () => {
  test('shows the target time and the offset', async () => {
    const { player } = await renderPlayer();
    advancePlayback(player, 60_000);

    await holdGesture(...GESTURES.seek);
    await runAndSettle();

    expect(screen.getByText('1:30')).toBeOnTheScreen();
    expect(screen.getByText('+0:30')).toBeOnTheScreen();
  });

  test.each([
    ['released', State.END, 90_000],
    ['cancelled', State.CANCELLED, 60_000],
  ])('plays on when %s', async (_, endState, positionMs) => {
    const { player } = await renderPlayer();
    advancePlayback(player, 60_000);

    const release = await holdGesture(...GESTURES.seek);
    await release(endState);

    expect(player.state).toMatchObject({ positionMs, isPlaying: true });
  });
});

describe('zoom', () => {
  test.each([
    [2.5, 2.5],
    [9, 4],
    [0.3, 1],
    [1.04, 1],
  ])('a pinch by %d scales the picture by %d', async (scale, expectedScale) => {
    await renderPlayer();

    await fireGesture('player pinch', createPinch(scale));

    expect(getPictureTransform().scaleX).toBe(expectedScale);
  });

  test('a drag pans the zoomed picture instead of scrubbing', async () => {
    const { player } = await renderPlayer();
    await fireGesture(...GESTURES.zoom);

    await fireGesture('player drag', createDrag(200, 50, 0));

    expect([getPictureTransform().translateX, player.state.positionMs]).toEqual([50, 0]);
  });

  test('the zoom chip resets it', async () => {
    await renderPlayer();
    await fireGesture(...GESTURES.zoom);

    await pressControl('Zoom: 2.0× · Reset');

    expect(getPictureTransform().scaleX).toBe(1);
  });
});

test('a cancelled long press restores the speed', async () => {
  const { player } = await renderPlayer({ preferences: { speed: 1.5 } });

  const release = await holdGesture('player long press');
  await release(State.CANCELLED);

  expect(player.state.speed).toBe(1.5);
});

describe('double tap', () => {
  test.each([
    [40, { positionMs: 50_000, isPlaying: true }],
    [200, { positionMs: 60_000, isPlaying: false }],
    [360, { positionMs: 70_000, isPlaying: true }],
  ])('at x=%d leaves %o', async (x, expectedState) => {
    const { player } = await renderPlayer();
    advancePlayback(player, 60_000);

    await fireGesture('player double tap', [{ x }]);

    expect(player.state).toMatchObject(expectedState);
  });

  test('adds up repeated skips in its indicator', async () => {
    await renderPlayer();

    await fireGesture(...GESTURES.doubleTap);
    await fireGesture(...GESTURES.doubleTap);

    expect(screen.getByText('+20 s')).toBeOnTheScreen();
  });
});

test.each([
  [200, 'mini'],
  [40, 'full'],
])('a swipe down by %d leaves the player %s and playing', async (distance, presentation) => {
  const { playback, player } = await renderPlayer();

  await fireGesture('player drag', createDrag(200, 0, distance));

  expect([playback.presentation$.get(), player.state.isPlaying]).toEqual([presentation, true]);
});

describe('availability', () => {
  /** Fires every gesture. Each one that takes effect gives haptic feedback. */
  async function listActiveGestures({ services }: Awaited<ReturnType<typeof renderPlayer>>) {
    const activeNames = [];
    for (const [name, [testId, events]] of Object.entries(GESTURES)) {
      services.haptics.trigger.mockClear();
      await fireGesture(testId, events);
      if (services.haptics.trigger.mock.calls.length > 0) activeNames.push(name);
    }
    return activeNames;
  }

  test.each(GESTURE_NAMES)('the %s setting turns on that gesture only', async (name) => {
    const gestures = { ...NO_GESTURES, [name]: true };

    expect(await listActiveGestures(await renderPlayer({ preferences: { gestures } }))).toEqual([name]);
  });

  test('locked controls turn every gesture off', async () => {
    const context = await renderPlayer();

    await pressControl('Lock controls');

    expect(await listActiveGestures(context)).toEqual([]);
  });
});

describe('seek bar', () => {
  test('previews the frame under the finger and seeks on release', async () => {
    const { player, services } = await renderPlayer();
    await layOutSeekBar(300);

    const release = await holdGesture('seek bar drag', [{ x: 10 }, { x: 12 }, { x: 150 }]);
    expect(services.thumbnails.createThumbnail).toHaveBeenCalledWith(
      expect.objectContaining({ positionMs: 300_000 }),
    );
    expect(screen.getByTestId('frame preview')).toBeOnTheScreen();
    expect(player.state.positionMs).toBe(0);

    await release();
    expect(player.state.positionMs).toBe(300_000);
  });

  test('seeks to a tap', async () => {
    const { player } = await renderPlayer();
    await layOutSeekBar(300);

    await fireGesture('seek bar tap', [{ x: 75 }]);

    expect(player.state.positionMs).toBe(150_000);
  });

  test('moves a dragged marker', async () => {
    const { playback } = await renderPlayer();
    await layOutSeekBar(300);
    await runAndSettle(() => playback.abRepeat.setMarkerAtPlayhead('A'));

    await fireGesture('marker A', [{ translationX: 0 }, { translationX: 0 }, { translationX: 30 }]);

    expect(playback.abRepeat.markers$.get().startMs).toBe(60_000);
  });

  test('is adjustable by a screen reader', async () => {
    const { player } = await renderPlayer();

    fireEvent(screen.getByLabelText('Seek bar'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(player.state.positionMs).toBe(10_000);
  });
});

test('a tap hides the controls and another shows them', async () => {
  await renderPlayer();

  await fireGesture('player tap');
  await runAndSettle();
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();

  await fireGesture('player tap');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
