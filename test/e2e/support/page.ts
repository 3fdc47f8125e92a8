import type { Page } from 'playwright-core';

import { pressControl, TRANSITION_MS } from '@/dev/browser/pressControl';

type CapturableVideo = HTMLVideoElement & { captureStream(): MediaStream };

export async function playVideo(page: Page, title: string) {
  await pressControl(page, 'All videos', 'tab');
  await pressControl(page, new RegExp(`^${title},`));
  await waitUntilPlaying(page);
}

/** Resolves with the duration of the file that plays. */
export async function waitUntilPlaying(page: Page) {
  const handle = await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].find((video) => !video.paused && video.currentTime > 0.1),
  );
  return handle.evaluate((video) => video!.duration * 1000);
}

/** Pauses as a media key does, since the controls may have hidden by now. Pausing shows them again. */
export async function pauseVideo(page: Page) {
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
}

/** Taps the backdrop above the sheet. */
export async function closeSheet(page: Page) {
  await page.getByRole('button', { name: 'Close', exact: true }).click({ position: { x: 20, y: 20 } });
}

/** Drags the trim's end handle to `ratio` of the timeline's width, and resolves with the end that is shown. */
export async function dragTrimEnd(page: Page, ratio: number) {
  const { x, y, width, height } = (await page.getByTestId('timeline').boundingBox())!;
  await page.mouse.move(x + width - 24, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * ratio, y + height / 2, { steps: 8 });
  await page.mouse.up();
  const field = page.getByRole('button', { name: 'End one frame earlier' }).locator('..');
  return Number(/0:(\d\d\.\d\d)/.exec(await field.innerText())![1]) * 1000;
}

/** Taps the seek bar of the open panel. */
export async function tapSeekBar(page: Page, ratio: number) {
  await page.waitForTimeout(TRANSITION_MS);
  const seekBar = page.getByTestId('seek bar').last();
  const { width, height } = (await seekBar.boundingBox())!;
  await seekBar.click({ position: { x: width * ratio, y: height / 2 } });
}

/** The strongest frequency in the video element's sound, to the nearest 20 Hz. */
export function measureFrequencyHz(page: Page) {
  return page.locator('video').evaluate(async (video: CapturableVideo) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 16384, smoothingTimeConstant: 0 });
    context.createMediaStreamSource(video.captureStream()).connect(analyser);
    while (context.currentTime < 0.8) await new Promise((resolve) => setTimeout(resolve, 50));
    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levelsDb);
    await context.close();
    const peakIndex = levelsDb.indexOf(Math.max(...levelsDb));
    return Math.round((peakIndex * context.sampleRate) / analyser.fftSize / 20) * 20;
  });
}

/** Resolves with the target of each of the video element's next `seekCount` seeks. */
export function recordSeeksMs(page: Page, seekCount: number) {
  return page.locator('video').evaluate(async (video: HTMLVideoElement, count) => {
    const targetsMs: number[] = [];
    while (targetsMs.length < count) {
      await new Promise((resolve) => video.addEventListener('seeking', resolve, { once: true }));
      targetsMs.push(Math.round(video.currentTime * 1000));
    }
    return targetsMs;
  }, seekCount);
}
