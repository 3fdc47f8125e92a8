import { flushPromises, reactNative, setPlatform } from './support/phone';

import * as expoBrightness from 'expo-brightness';
import * as expoHaptics from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync } from 'expo-screen-orientation';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createBrightness } from '@/services/device/brightness';
import { createDisplay } from '@/services/device/display';
import { haptics } from '@/services/device/haptics';
import { createLifecycle, runSystemDialog } from '@/services/device/lifecycle';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Confirm: 'confirm' },
  NotificationFeedbackType: { Success: 'success' },
  performAndroidHapticsAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { DEFAULT: 'DEFAULT', PORTRAIT_UP: 'PORTRAIT_UP', LANDSCAPE: 'LANDSCAPE' },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({}));

async function setAppState(state: string) {
  reactNative.AppState.emitter.emit('change', state);
  await flushPromises();
}

describe('brightness', () => {
  let screenLevel: number;

  beforeEach(() => {
    setPlatform('ios');
    screenLevel = 0.3;
    jest.mocked(expoBrightness.getBrightnessAsync).mockImplementation(async () => screenLevel);
    jest.mocked(expoBrightness.setBrightnessAsync).mockImplementation(async (level) => {
      screenLevel = level;
    });
  });

  test('on iOS, restores the level from before the first of several changes', async () => {
    const brightness = createBrightness();

    await Promise.all([brightness.setLevel(0.8), brightness.setLevel(0.9), brightness.restoreLevel()]);

    expect(screenLevel).toBe(0.3);
  });

  test('on iOS, restoreLevel with no change leaves the screen alone', async () => {
    await createBrightness().restoreLevel();

    expect(expoBrightness.setBrightnessAsync).not.toHaveBeenCalled();
  });

  test("on iOS, the user's level applies while the app is inactive", async () => {
    await createBrightness().setLevel(0.8);

    await setAppState('inactive');
    expect(screenLevel).toBe(0.3);

    await setAppState('active');
    expect(screenLevel).toBe(0.8);
  });

  test('on Android, restoreLevel hands the window back to the system', async () => {
    setPlatform('android');

    await createBrightness().restoreLevel();

    expect(expoBrightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  });
});

describe('display', () => {
  beforeEach(() => {
    jest.mocked(preventAutoHideAsync).mockResolvedValue(true);
    jest.mocked(lockAsync).mockResolvedValue();
  });

  test.each([
    [390, 'PORTRAIT_UP'],
    [820, 'DEFAULT'],
  ])('the default lock on a screen %d dp wide is %s', (width, expectedLock) => {
    reactNative.Dimensions.get.mockReturnValue({ width, height: 1180 });

    createDisplay().setOrientationLock('default');

    expect(lockAsync).toHaveBeenCalledWith(expectedLock);
  });

  test.each([
    ['android', [[true]]],
    ['ios', []],
  ] as const)('on %s, setImmersive makes the navigation bar calls %j', (os, expectedCalls) => {
    setPlatform(os);

    createDisplay().setImmersive(true);

    expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual(expectedCalls);
  });
});

test.each([
  ['android', expoHaptics.performAndroidHapticsAsync, 'confirm'],
  ['ios', expoHaptics.notificationAsync, 'success'],
] as const)("on %s, a haptic uses the platform's own effect", (os, performEffect, expectedEffect) => {
  setPlatform(os);
  jest.mocked(performEffect).mockResolvedValue();

  haptics.trigger('success');

  expect(performEffect).toHaveBeenCalledWith(expectedEffect);
});

describe('lifecycle', () => {
  test('inactive counts as the foreground', async () => {
    const listener = jest.fn();
    createLifecycle().addForegroundListener(listener);

    for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) await setAppState(state);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test("Android's background state under a permission dialog is not reported", async () => {
    const listener = jest.fn();
    createLifecycle().addForegroundListener(listener);

    await runSystemDialog(() => setAppState('background'));
    await setAppState('active');

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the launch file once, however often a listener is added', async () => {
    reactNative.Linking.getInitialURL.mockResolvedValue('content://files/1');
    const lifecycle = createLifecycle();
    const listener = jest.fn();

    lifecycle.addOpenFileListener(listener)();
    lifecycle.addOpenFileListener(listener);
    lifecycle.addOpenFileListener(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['content://files/1']]);
  });

  test('delivers the launch file of a new Android activity in the running process', async () => {
    reactNative.Linking.getInitialURL.mockResolvedValue('content://files/1');
    const listener = jest.fn();
    createLifecycle().addOpenFileListener(listener);
    await setAppState('active');

    reactNative.Linking.getInitialURL.mockResolvedValue('content://files/2');
    await setAppState('active');

    expect(listener.mock.calls).toEqual([['content://files/1'], ['content://files/2']]);
  });

  test('delivers file URIs only', () => {
    reactNative.Linking.getInitialURL.mockResolvedValue(null);
    const listener = jest.fn();
    createLifecycle().addOpenFileListener(listener);

    for (const url of ['offcut://home', 'https://example.com/a.mp4', 'file:///a.mkv']) {
      reactNative.Linking.emitter.emit('url', { url });
    }

    expect(listener.mock.calls).toEqual([['file:///a.mkv']]);
  });
});
