import type { Page } from 'playwright-core';

import { pressControl, TRANSITION_MS } from '@/dev/browser/pressControl';
import type { CaptureOptions, ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const DARK: CaptureOptions = { isAlwaysDark: true };
const ALL_ORIENTATIONS: CaptureOptions = { isAlwaysDark: true, screens: ['portrait', 'small', 'landscape'] };
const TWO_TRACK_FILM = 'Movies/The Lighthouse Keeper.mkv';

/** Drags from the centre of a slider or a knob. */
async function dragSlider(page: Page, name: string, deltaX: number, deltaY: number): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  await page.waitForTimeout(TRANSITION_MS);
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) throw new Error(`The slider with name=${name} has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, { steps: 8 });
  await page.mouse.up();
}

async function openAudioTool(page: Page): Promise<void> {
  await pressControl(page, 'Pause');
  await pressControl(page, 'Edit video');
  await pressControl(page, 'Audio', 'tab');
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'equalizer',
    scenario: { openWith: 'Camera/Last night at the pier.mp4' },
    async run({ page, capture }) {
      await pressControl(page, 'Pause');
      await pressControl(page, 'Playback menu');
      await pressControl(page, /^Equalizer/);
      await capture('equalizer-off', DARK);
      await pressControl(page, 'Voice', 'radio');
      await capture('equalizer-voice', DARK);
      await dragSlider(page, '31 Hz', 0, -80);
      await dragSlider(page, 'Bass', 0, -36);
      await dragSlider(page, 'Treble', -22, 0);
      await capture('equalizer-custom', ALL_ORIENTATIONS);
    },
  },
  {
    name: 'panel',
    scenario: { openWith: TWO_TRACK_FILM },
    async run({ page, capture }) {
      await pressControl(page, 'Pause');
      await pressControl(page, 'Audio');
      await pressControl(page, 'Increase audio delay');
      await dragSlider(page, 'Boost', 20, 0);
      await capture('delay-and-boost', ALL_ORIENTATIONS);
    },
  },
  {
    name: 'failure',
    scenario: { openWith: TWO_TRACK_FILM, audioDecoder: 'failing' },
    async run({ page, capture }) {
      await pressControl(page, 'Pause');
      await pressControl(page, 'Playback menu');
      await pressControl(page, /^Equalizer/);
      await pressControl(page, 'Voice', 'radio');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('equalizer-failed', ALL_ORIENTATIONS);
    },
  },
  {
    name: 'tool',
    scenario: { openWith: 'Camera/Canyon road at sunrise.mp4' },
    async run({ page, capture }) {
      await openAudioTool(page);
      await dragSlider(page, 'Volume', 20, 0);
      await dragSlider(page, 'Fade in', -15, 0);
      await dragSlider(page, 'Fade out', 50, 0);
      await dragSlider(page, 'Delay', 16, 0);
      await pressControl(page, 'Normalize', 'switch');
      await pressControl(page, /^Equalizer/);
      await pressControl(page, 'Bass boost', 'radio');
      await capture('tool-equalizer', DARK);
      await page.mouse.click(195, 150);
      await capture('tool', { ...DARK, screens: ['portrait', 'small', 'tablet'] });
      await pressControl(page, 'Mute', 'switch');
      await capture('tool-muted', DARK);
    },
  },
  {
    name: 'tracks',
    scenario: { openWith: TWO_TRACK_FILM },
    async run({ page, capture }) {
      await openAudioTool(page);
      await capture('tool-two-tracks', DARK);
      await pressControl(page, /^Track/);
      await capture('tool-track-sheet', DARK);
    },
  },
  {
    name: 'no-sound',
    scenario: { openWith: 'Camera/Tulip fields timelapse.mp4' },
    async run({ page, capture }) {
      await openAudioTool(page);
      await capture('tool-no-sound', DARK);
    },
  },
];
