import { dragTimeline, runVideoAction } from '@/dev/browser/editorActions';
import type { ScreenName } from '@/dev/browser/phone';
import { pressControl } from '@/dev/browser/pressControl';
import type { FlowContext, ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const ALL_SCREENS: ScreenName[] = ['portrait', 'small', 'tablet', 'landscape'];

function createFlow(name: string, title: string, run: ScreenshotFlow['run']): ScreenshotFlow {
  return {
    name,
    async run(context) {
      const capture: FlowContext['capture'] = (stateName, captureOptions) =>
        context.capture(stateName, { isAlwaysDark: true, ...captureOptions });
      await runVideoAction(context.page, title, 'Edit');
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
