import { execFileSync } from 'node:child_process';

import type { Page } from 'playwright-core';

import { pressControl } from '@/dev/browser/pressControl';
import type { CaptureOptions, FlowContext, ScreenshotFlow } from '@/dev/browser/screenshotFlow';
import type { ErrorBody } from '@/dev/server/server';
import type { Point } from '@/lib/player/gestures';

const ALL_SCREENS: CaptureOptions = { isAlwaysDark: true, screens: ['portrait', 'small', 'landscape'] };
const MOVE_STEP_COUNT = 6;
const HOLD_MS = 1_000;
/** After a rotation the sheet is mounted, measured and slid in again. */
const RELAYOUT_MS = 1_200;
const DOUBLE_TAP_INTERVAL_MS = 400;

async function openVideo(page: Page, title: string): Promise<void> {
  await pressControl(page, 'All videos', 'tab');
  await pressControl(page, new RegExp(`^${title},`));
}

async function openPausedVideo(page: Page, title: string): Promise<void> {
  await openVideo(page, title);
  await pressControl(page, 'Pause');
}

async function getSeekBarPoint(page: Page, ratio: number): Promise<Point> {
  const seekBar = page.getByTestId('seek bar').last();
  await page.waitForTimeout(RELAYOUT_MS);
  const box = await seekBar.boundingBox();
  if (!box) throw new Error('The seek bar has no bounding box');
  return { x: box.x + box.width * ratio, y: box.y + box.height / 2 };
}

async function seekTo(page: Page, ratio: number): Promise<void> {
  const { x, y } = await getSeekBarPoint(page, ratio);
  await page.mouse.click(x, y);
}

/** Moves one finger for each pair of points, and lifts them after `whileHeld`. */
async function dragFingers(
  page: Page,
  paths: [Point, Point][],
  whileHeld: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const ratio = step / MOVE_STEP_COUNT;
    const touchPoints = paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * ratio,
      y: from.y + (to.y - from.y) * ratio,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await whileHeld();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function captureMenu(context: FlowContext): Promise<void> {
  const { page } = context;
  const capture: FlowContext['capture'] = async (name, options) => {
    await context.capture(name, options);
    await page.waitForTimeout(RELAYOUT_MS);
  };

  await openPausedVideo(page, 'Last night at the pier');
  await capture('controls', { ...ALL_SCREENS, screens: ['portrait', 'small', 'landscape', 'tablet'] });
  await pressControl(page, 'Playback menu');
  await pressControl(page, '1.25×', 'radio');
  await pressControl(page, 'A-B repeat: Off');
  await seekTo(page, 0.3);
  await pressControl(page, 'Set A');
  await pressControl(page, 'Set B');
  await capture('repeat-refused', ALL_SCREENS);
  await seekTo(page, 0.6);
  await pressControl(page, 'Set B');
  await seekTo(page, 0.43);
  await capture('repeat', ALL_SCREENS);
  await pressControl(page, 'Back to menu');
  await pressControl(page, 'Sleep timer: Off');
  await capture('sleep-off', ALL_SCREENS);
  await pressControl(page, '30 min', 'radio');
  await capture('sleep', ALL_SCREENS);
  await pressControl(page, 'Back to menu');
  await capture('menu', ALL_SCREENS);
  await page.mouse.click(100, 100);
  await capture('modes', ALL_SCREENS);
  for (const scaleMode of ['fill', 'stretch', 'original']) {
    await pressControl(page, 'Change scaling');
    await capture(`scaling-${scaleMode}`, { isAlwaysDark: true, screens: ['portrait', 'landscape'] });
  }
}

/** The file becomes unreadable while it plays. */
function createAccessFailureFlow(name: string, code: ErrorBody['code']): ScreenshotFlow {
  return {
    name,
    async run({ page, capture }) {
      await openPausedVideo(page, 'Meadow in May');
      const error: ErrorBody = { className: 'FileError', code, message: `The flow injected code=${code}` };
      await page.route(/\/methods\/getSizeBytes/, (route) => route.fulfill({ json: { error } }));
      await page.locator('video').dispatchEvent('error');
      await page.getByRole('button', { name: 'Play', exact: true }).waitFor({ state: 'detached' });
      await capture(name, ALL_SCREENS);
    },
  };
}

async function captureSoundOnly({ page, capture }: FlowContext): Promise<void> {
  const ffmpegArguments = '-v error -f lavfi -i sine=d=30 -c:a aac -f mp4 -movflags empty_moov -'.split(' ');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Import from Files'),
  ]);
  await chooser.setFiles({
    name: 'Lecture.mp4',
    mimeType: 'video/mp4',
    buffer: execFileSync('ffmpeg', ffmpegArguments),
  });
  await page.getByText('Imported 1 video').waitFor();
  await openPausedVideo(page, 'Lecture');
  await page.getByText('Imported 1 video').waitFor({ state: 'detached' });
  await capture('sound-only', ALL_SCREENS);
  await pressControl(page, 'Minimize player');
  await capture('sound-only-mini', { screens: ['portrait'] });
}

function createGestureFlow(screen: 'portrait' | 'landscape', width: number, height: number): ScreenshotFlow {
  const getPoint = (x: number, y: number): Point => ({ x: x * width, y: y * height });
  return {
    name: `gestures-${screen}`,
    screen,
    async run({ page, capture }) {
      const captureState = (name: string): Promise<void> =>
        capture(name, { isAlwaysDark: true, screens: [screen] });
      const captureDrag = (name: string, ...paths: [Point, Point][]): Promise<void> =>
        dragFingers(page, paths, () => captureState(name));

      await openPausedVideo(page, 'Canyon road at sunrise');
      await captureDrag('seek-preview', [await getSeekBarPoint(page, 0.1), await getSeekBarPoint(page, 0.4)]);
      await captureDrag('brightness', [getPoint(0.15, 0.5), getPoint(0.15, 0.42)]);
      await captureDrag('volume', [getPoint(0.85, 0.3), getPoint(0.85, 0.55)]);
      await captureDrag('scrub', [getPoint(0.3, 0.3), getPoint(0.6, 0.3)]);
      await captureDrag('boost', [getPoint(0.5, 0.3), getPoint(0.5, 0.3)]);
      await captureDrag(
        'zoom',
        [getPoint(0.4, 0.3), getPoint(0.2, 0.3)],
        [getPoint(0.6, 0.3), getPoint(0.8, 0.3)],
      );
      await captureState('zoomed');
      await pressControl(page, /^Zoom:/);
      await pressControl(page, 'Lock controls');
      await captureState('locked');
      await page.getByRole('button', { name: 'Hold to unlock' }).click({ delay: HOLD_MS });
      // The indicator of a skip is gone sooner than a capture settles, unless the taps go on.
      const { x, y } = getPoint(0.85, 0.3);
      const interval = setInterval(() => void page.mouse.dblclick(x, y), DOUBLE_TAP_INTERVAL_MS);
      await captureState('skip').finally(() => clearInterval(interval));
    },
  };
}

export const flows: ScreenshotFlow[] = [
  { name: 'menu', run: captureMenu },
  createGestureFlow('portrait', 390, 844),
  createGestureFlow('landscape', 844, 390),
  {
    name: 'resume',
    async run({ page, capture }) {
      await openPausedVideo(page, 'Meadow in May');
      await seekTo(page, 0.4);
      await pressControl(page, 'Minimize player');
      await capture('mini');
      await pressControl(page, 'Close player');
      await openPausedVideo(page, 'Meadow in May');
      await capture('resumed', ALL_SCREENS);
      await pressControl(page, 'Minimize player');
      await pressControl(page, 'Settings');
      await pressControl(page, 'Ask', 'radio');
      await capture('mini-without-tabs', { screens: ['portrait'] });
      await pressControl(page, 'Close player');
      await pressControl(page, 'Back');
      await openVideo(page, 'Meadow in May');
      await capture('resume-prompt', ALL_SCREENS);
      await seekTo(page, 0.98);
      await pressControl(page, 'Play');
      await page.getByText('Up next').waitFor();
      await capture('ended', ALL_SCREENS);
    },
  },
  {
    name: 'portrait-video',
    scenario: { openWith: 'Camera/Balloon festival.mp4' },
    async run({ page, capture }) {
      await pressControl(page, 'Pause');
      await capture('portrait-video', ALL_SCREENS);
      await pressControl(page, 'Playback menu');
      await capture('portrait-video-menu', ALL_SCREENS);
    },
  },
  {
    name: 'unplayable',
    scenario: { openWith: 'Downloads/Grandma’s garden 2006.wmv' },
    async run({ page, capture }) {
      await page.getByText("This file can't be played").waitFor();
      await capture('unplayable', ALL_SCREENS);
      await pressControl(page, 'Info');
      await capture('unplayable-info', ALL_SCREENS);
    },
  },
  createAccessFailureFlow('deleted', 'file_not_found'),
  createAccessFailureFlow('permission-lost', 'permission_denied'),
  { name: 'sound-only', scenario: { os: 'ios' }, run: captureSoundOnly },
  {
    name: 'preparing',
    scenario: { os: 'ios' },
    async run({ page, capture }) {
      await openVideo(page, 'Summer in Lisbon');
      await capture('cloud-only', ALL_SCREENS);
      await pressControl(page, 'Minimize player');
      // A copy whose writes never finish stays in the preparing state.
      await page.route(/\/methods\/writeRange/, () => {});
      await openVideo(page, 'The Lighthouse Keeper');
      await page.getByText('Preparing video').waitFor();
      await capture('preparing', ALL_SCREENS);
    },
  },
];
