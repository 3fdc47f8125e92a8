import type { Page } from 'playwright-core';

import type { ScreenName } from '@/dev/browser/phone';
import { pressControl } from '@/dev/browser/pressControl';
import type { FlowContext, ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const TRACK_INSET = 30;
const FILMSTRIP_Y = 50;
const ALL_SCREENS: ScreenName[] = ['portrait', 'small', 'tablet', 'landscape'];

async function openEditor(page: Page, title: string): Promise<void> {
  await pressControl(page, 'All videos', 'tab');
  await page.getByRole('button', { name: `More for ${title}` }).click();
  await pressControl(page, 'Edit');
}

/** The ratios are positions along the visible track, from 0 to 1. */
async function dragTimeline(page: Page, fromRatio: number, toRatio: number): Promise<void> {
  const timeline = page.getByTestId('timeline');
  await timeline.hover();
  const box = await timeline.boundingBox();
  if (!box) throw new Error('The timeline has no bounding box');
  const getX = (ratio: number): number => box.x + TRACK_INSET + ratio * (box.width - 2 * TRACK_INSET);
  await page.mouse.move(getX(fromRatio), box.y + FILMSTRIP_Y);
  await page.mouse.down();
  await page.mouse.move(getX(toRatio), box.y + FILMSTRIP_Y, { steps: 5 });
  await page.mouse.up();
}

function createFlow(
  name: string,
  title: string,
  run: ScreenshotFlow['run'],
  options: Pick<ScreenshotFlow, 'scenario'> = {},
): ScreenshotFlow {
  return {
    name,
    ...options,
    async run(context) {
      const capture: FlowContext['capture'] = (stateName, captureOptions) =>
        context.capture(stateName, { isAlwaysDark: true, ...captureOptions });
      await openEditor(context.page, title);
      await run({ ...context, capture });
    },
  };
}

export const flows: ScreenshotFlow[] = [
  createFlow('trim', 'Canyon road at sunrise', async ({ page, capture }) => {
    await dragTimeline(page, 0, 0.12);
    await dragTimeline(page, 1, 0.86);
    await dragTimeline(page, 0.4, 0.52);
    await pressControl(page, 'Cut out a part');
    await capture('cut');
    await page.getByRole('button', { name: /^Cut from/ }).click();
    await dragTimeline(page, 0.4, 0.33);
    await capture('trim', { screens: ALL_SCREENS });
    await pressControl(page, 'Cut out a part');
    await pressControl(page, 'Zoom the timeline in');
    await capture('zoomed');
    await pressControl(page, 'Zoom the timeline out');
    await pressControl(page, 'Reset trim');
    await dragTimeline(page, 1, 0.005);
    await capture('too-short');
  }),

  createFlow('tools', 'Meadow in May', async ({ page, capture }) => {
    await pressControl(page, 'Aspect', 'tab');
    await pressControl(page, '4:5', 'radio');
    await capture('aspect');
    await pressControl(page, 'Crop', 'tab');
    await capture('crop', { screens: ALL_SCREENS });
    await pressControl(page, 'Rotate', 'tab');
    await pressControl(page, 'Mirror left to right', 'switch');
    await capture('rotate');
    await pressControl(page, 'Filter', 'tab');
    await pressControl(page, 'Golden', 'radio');
    await capture('filter', { screens: ALL_SCREENS });
    await pressControl(page, 'Adjust', 'tab');
    await page.getByLabel('Contrast').click({ position: { x: 130, y: 22 } });
    await capture('adjust');
    await pressControl(page, 'Speed', 'tab');
    await pressControl(page, '1.5×', 'radio');
    await capture('speed');
    await pressControl(page, 'Reverse', 'tab');
    await pressControl(page, 'Play backwards', 'switch');
    await capture('reverse');
    await pressControl(page, 'Audio', 'tab');
    await capture('audio');
    await pressControl(page, 'Compress', 'tab');
    await capture('compress');
  }),

  createFlow('portrait', 'Balloon festival', async ({ page, capture }) => {
    await page.getByTestId('timeline').waitFor();
    await capture('portrait-video');
  }),

  createFlow('long', 'Night train to the coast', async ({ page, capture }) => {
    await dragTimeline(page, 0.3, 0.6);
    for (let count = 0; count < 6; count += 1) await pressControl(page, 'Zoom the timeline in');
    await capture('fully-zoomed');
  }),

  createFlow('damaged', 'Harbour concert (incomplete)', async ({ page, capture }) => {
    await page.getByRole('button', { name: 'Go back' }).waitFor();
    await capture('damaged');
  }),

  createFlow('unsupported', 'Grandma’s garden 2006', async ({ page, capture }) => {
    await page.getByRole('button', { name: 'Go back' }).waitFor();
    await capture('unsupported');
  }),
];
