import type { Page } from 'playwright-core';

/** A click on a sheet that is still sliding in would scroll its container. */
export const TRANSITION_MS = 400;

/** Clicks the last control with this accessible name, which is the one on top when a sheet is open. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.getByRole(role, { name, exact: true }).last().click();
}
