import type { Page } from 'playwright-core';

import { pressControl } from '@/dev/browser/pressControl';
import type { CaptureOptions, FlowContext, ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const ALL_SCREENS: CaptureOptions = { isAlwaysDark: true, screens: ['portrait', 'small', 'landscape'] };
const STYLED_SRT = [
  '{\\an8}<b>North Harbour, 1962</b>',
  'The tide turns in <i>ten minutes</i>, and nobody on this side of the bay has a boat.',
  'Tom, مرحبا بك في المنارة!',
]
  .map((text) => `00:00:00,000 --> 00:10:00,000\n${text}\n`)
  .join('\n');

async function closeSheet(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .last()
    .click({ position: { x: 20, y: 20 } });
}

async function pickFile(page: Page, name: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Open subtitle file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function captureTracks({ page, capture }: FlowContext): Promise<void> {
  await page.getByTestId('subtitle-text').waitFor();
  await pressControl(page, 'Pause');
  await pressControl(page, 'Audio');
  await pressControl(page, /^Spanish/, 'radio');
  await capture('audio-tracks', ALL_SCREENS);
  await closeSheet(page);

  await pressControl(page, 'Subtitles');
  await capture('panel', ALL_SCREENS);
  await pickFile(page, 'Notes.srt', 'Not a subtitle file');
  await page.getByRole('alert').waitFor();
  await capture('file-error', ALL_SCREENS);
  await pickFile(page, 'The.Lighthouse.Keeper.2026.1080p.Directors.Cut.Festival.Edition.en.srt', STYLED_SRT);
  await pressControl(page, 'Increase subtitle delay');
  await pressControl(page, 'Yellow', 'radio');
  await capture('adjustments', ALL_SCREENS);
  await pressControl(page, /^Text encoding/);
  await pressControl(page, 'Unicode (UTF-8)', 'radio');
  await capture('encodings', { isAlwaysDark: true });
  await closeSheet(page);
  await capture('above-controls', ALL_SCREENS);
}

async function captureInfo({ page, capture }: FlowContext): Promise<void> {
  await pressControl(page, 'All videos', 'tab');
  for (const [name, title] of [
    ['info', 'The Lighthouse Keeper'],
    ['info-unreadable', 'Harbour concert (incomplete)'],
  ]) {
    await pressControl(page, `More for ${title}`);
    await pressControl(page, 'Info');
    await capture(name);
    await closeSheet(page);
  }
}

export const flows: ScreenshotFlow[] = [
  { name: 'tracks', scenario: { openWith: 'Movies/The Lighthouse Keeper.mkv' }, run: captureTracks },
  { name: 'info', run: captureInfo },
];
