import type { Page } from 'playwright-core';

import { pressControl } from './pressControl';

const TRACK_INSET = 30;
const FILMSTRIP_Y = 50;

/** Chooses a command from a video's menu in the All videos tab. */
export async function runVideoAction(page: Page, title: string, action: string): Promise<void> {
  await pressControl(page, 'All videos', 'tab');
  await pressControl(page, `More for ${title}`);
  await pressControl(page, action);
}

/** The ratios are positions along the visible track, from 0 to 1. */
export async function dragTimeline(page: Page, fromRatio: number, toRatio: number): Promise<void> {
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
