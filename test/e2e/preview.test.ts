import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/browser/chromium';
import { openPhone, type Phone } from '@/dev/browser/phone';
import { pressControl } from '@/dev/browser/pressControl';
import { runProgram } from '@/dev/node/runProgram';
import { type Preview, startPreview } from '@/dev/preview';

import { createFixtures, FRAME_RATE } from './support/fixtures';
import {
  closeSheet,
  dragTrimEnd,
  measureFrequencyHz,
  pauseVideo,
  playVideo,
  recordSeeksMs,
  tapSeekBar,
  waitUntilPlaying,
} from './support/page';

/** Covers Metro's first bundle on an empty cache. */
const SETUP_TIMEOUT_MS = 360_000;
const EXPORT_TIMEOUT_MS = 60_000;

const testDirectory = mkdtempSync(path.join(tmpdir(), 'offcut-e2e-'));
const mediaDirectory = path.join(testDirectory, 'Camera');
let preview: Preview;
let browser: Browser;
let phone: Phone;

beforeAll(async () => {
  await createFixtures(mediaDirectory);
  const cacheDirectory = path.join(testDirectory, 'cache');
  preview = await startPreview({ port: 0, mediaDirectory, cacheDirectory, isInteractive: false });
  browser = await launchChromium();
}, SETUP_TIMEOUT_MS);

beforeEach(async () => {
  phone = await openPhone(browser, {
    previewUrl: preview.url,
    scenario: { permissionStatus: 'undetermined' },
  });
  await pressControl(phone.page, 'Allow all videos');
  await pressControl(phone.page, 'Allow all');
}, SETUP_TIMEOUT_MS);

afterEach(async () => {
  await phone.close();
  expect(phone.problems).toEqual([]);
});

afterAll(async () => {
  await browser?.close();
  await preview?.stop();
  rmSync(testDirectory, { recursive: true });
});

function hashFile(filePath: string) {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

async function probeFile(filePath: string) {
  const options = '-of json -show_entries format=duration:stream=codec_name'.split(' ');
  const { format, streams } = JSON.parse(String(await runProgram('ffprobe', [...options, filePath])));
  const codecs = streams.map((stream: { codec_name: string }) => stream.codec_name);
  return { codecs, durationMs: format.duration * 1000 };
}

test('exports a trim as a playable H.264 and AAC file of the trimmed length, and keeps the source', async () => {
  const { page } = phone;
  const sourcePath = path.join(mediaDirectory, 'Clip.mp4');
  const sourceHash = hashFile(sourcePath);

  await playVideo(page, 'Clip');
  await pauseVideo(page);
  await pressControl(page, 'Edit video');
  const trimmedMs = await dragTrimEnd(page, 0.3);
  await pressControl(page, 'Export');
  await page.getByText('MP4 (H.264 / AAC)').waitFor();
  await pressControl(page, 'Export');
  await page.getByText('Saved to your Offcut album.').waitFor({ timeout: EXPORT_TIMEOUT_MS });
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Share')]);
  const output = await probeFile(await download.path());
  await pressControl(page, 'Play');
  const playedMs = await waitUntilPlaying(page);

  expect(trimmedMs).toBeLessThan(15_000);
  expect(output.codecs).toEqual(['h264', 'aac']);
  expect(Math.abs(output.durationMs - trimmedMs)).toBeLessThanOrEqual(1000 / FRAME_RATE);
  expect(Math.abs(playedMs - trimmedMs)).toBeLessThanOrEqual(1000 / FRAME_RATE);
  expect(hashFile(sourcePath)).toBe(sourceHash);
});

test('plays the sound of the selected audio track', async () => {
  const { page } = phone;
  await playVideo(page, 'Film');
  expect(await measureFrequencyHz(page)).toBe(440);

  await pauseVideo(page);
  await pressControl(page, 'Audio');
  await pressControl(page, /Spanish/, 'radio');
  await page.getByRole('radio', { name: /Spanish/, checked: true }).waitFor();
  await phone.waitUntilIdle();
  await closeSheet(page);
  await pressControl(page, 'Play');
  await waitUntilPlaying(page);

  expect(await measureFrequencyHz(page)).toBe(880);
});

test('shows the cue of the selected subtitle track', async () => {
  const { page } = phone;
  await playVideo(page, 'Film');
  await pauseVideo(page);
  const cue = page.getByTestId('subtitle-text');
  expect(await cue.isVisible()).toBe(false);

  await pressControl(page, 'Subtitles');
  await pressControl(page, /French/, 'radio');

  expect(await cue.innerText()).toBe('Bonjour à tous');
});

test('returns to A each time playback reaches B', async () => {
  const { page } = phone;
  await playVideo(page, 'Clip');
  await pauseVideo(page);
  await pressControl(page, 'Playback menu');
  await pressControl(page, /^A-B repeat/);
  await tapSeekBar(page, 10 / 30);
  await pressControl(page, 'Set A');
  await tapSeekBar(page, 12 / 30);
  await pressControl(page, 'Set B');

  const [seeksMs] = await Promise.all([recordSeeksMs(page, 3), pressControl(page, 'Play')]);

  expect(seeksMs.map((targetMs) => Math.round(targetMs / 1000))).toEqual([10, 10, 10]);
});
