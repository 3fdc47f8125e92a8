import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/browser/chromium';
import { openPhone, type Phone } from '@/dev/browser/phone';
import type { CaptureOptions, ScreenshotFlow } from '@/dev/browser/screenshotFlow';
import { ROOT_DIRECTORY } from '@/dev/directories';
import { startPreview } from '@/dev/preview';
import { ensureSamples } from '@/dev/samples/generate';

const FLOW_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** Longer than the app's transitions. */
const SETTLE_MS = 500;

interface FeatureFlow extends ScreenshotFlow {
  feature: string;
}

/** A filter is a feature, or the start of `feature/flow`. */
async function loadFlows(filters: string[]): Promise<FeatureFlow[]> {
  const isSelected = (id: string): boolean =>
    filters.length === 0 || filters.some((filter) => id.startsWith(filter) || filter.startsWith(`${id}/`));
  const features = readdirSync(FLOW_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const featureFlows: FeatureFlow[] = [];
  for (const feature of features.filter(isSelected)) {
    const { flows = [] }: { flows?: ScreenshotFlow[] } = await import(
      path.join(FLOW_DIRECTORY, `${feature}.ts`)
    );
    featureFlows.push(...flows.map((flow) => ({ ...flow, feature })));
  }
  return featureFlows.filter(({ feature, name }) => isSelected(`${feature}/${name}`));
}

async function captureVariants(phone: Phone, pathPrefix: string, options: CaptureOptions): Promise<void> {
  const { screens = ['portrait', 'small'], isAlwaysDark } = options;
  for (const screen of screens) {
    await phone.setScreen(screen);
    for (const colorScheme of isAlwaysDark ? (['dark'] as const) : (['dark', 'light'] as const)) {
      await phone.page.emulateMedia({ colorScheme });
      await phone.page.waitForTimeout(SETTLE_MS);
      await phone.page.screenshot({ path: `${pathPrefix}-${screen}-${colorScheme}.png` });
    }
  }
}

/** Resolves with the flow's problems. */
async function runFlow(browser: Browser, previewUrl: string, flow: FeatureFlow): Promise<string[]> {
  const { feature, scenario, screen = 'portrait' } = flow;
  const phone = await openPhone(browser, { previewUrl, scenario, screen, deviceScaleFactor: 2 });
  try {
    await flow.run({
      ...phone,
      async capture(name, options = {}) {
        await phone.waitUntilIdle();
        await captureVariants(phone, path.join(OUTPUT_DIRECTORY, feature, name), options);
        await phone.setScreen(screen);
      },
    });
    return phone.problems;
  } catch (error) {
    await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, feature, `${flow.name}-failure.png`) });
    return [...phone.problems, String(error)];
  } finally {
    await phone.close();
  }
}

async function runFlows(flows: FeatureFlow[], previewUrl: string): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const flow of flows) {
      const problems = new Set(await runFlow(browser, previewUrl, flow));
      console.log(`${problems.size === 0 ? 'ok  ' : 'FAIL'} ${flow.feature}/${flow.name}`);
      for (const problem of problems) console.log(`     ${problem}`);
      if (problems.size > 0) process.exitCode = 1;
    }
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { url: { type: 'string' } }, allowPositionals: true });
  const flows = await loadFlows(positionals);
  if (flows.length === 0) throw new Error(`No flow matches filters=${positionals.join(', ')}`);
  if (values.url) return runFlows(flows, values.url);
  const preview = await startPreview({
    port: 0,
    mediaDirectory: await ensureSamples(),
    isInteractive: false,
  });
  await runFlows(flows, preview.url).finally(preview.stop);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
