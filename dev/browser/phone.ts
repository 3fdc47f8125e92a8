import type { Browser, Page, Request } from 'playwright-core';

import type { Scenario } from '@/dev/standIns/scenario';

const DEFAULT_PREVIEW_URL = 'http://localhost:8081';

/** Insets are those of an iPhone SE and of an iPhone 14. */
const SCREENS = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  portrait: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};
const SHORT_CALL_PATTERN =
  /\/methods\/(createThumbnail|inspectFile|listVideos|listFiles|getBrowserVideo)|\.jpg$/;
/** react-native-paper asks for the native animation driver, which only a phone has. */
const BROWSER_ONLY_WARNING = 'Animated: `useNativeDriver` is not supported';
const IDLE_INTERVAL_MS = 200;
const ACTION_TIMEOUT_MS = 20_000;
/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

export type ScreenName = keyof typeof SCREENS;

export interface PhoneOptions {
  previewUrl?: string;
  /** `permissionStatus` defaults to `granted` here. */
  scenario?: Partial<Scenario>;
  screen?: ScreenName;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

/** A fresh install of the app in its own browser context. */
export interface Phone {
  page: Page;
  /** Console warnings, console errors and uncaught exceptions so far. */
  problems: string[];
  setScreen(screen: ScreenName): Promise<void>;
  /** Waits until thumbnails and other short calls to the media server have finished. */
  waitUntilIdle(): Promise<void>;
  /** Leaves the app or returns to it. */
  setForeground(isForeground: boolean): Promise<void>;
  /** Kills the app and starts it again with its stored data. */
  relaunch(scenario?: Partial<Scenario>): Promise<void>;
  close(): Promise<void>;
}

/** Returns a function that waits until no short call has been pending for `IDLE_INTERVAL_MS`. */
function watchRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let finishedCount = 0;

  function finishRequest(request: Request): void {
    if (pendingRequests.delete(request)) finishedCount += 1;
  }

  page.on('request', (request) => SHORT_CALL_PATTERN.test(request.url()) && pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async () => {
    const deadlineMs = Date.now() + ACTION_TIMEOUT_MS;
    let previousCount: number;
    do {
      previousCount = finishedCount;
      await page.waitForTimeout(IDLE_INTERVAL_MS);
      // Yields until the page has finished rendering, which may start further calls.
      await page.evaluate('new Promise(requestAnimationFrame)');
    } while ((pendingRequests.size > 0 || finishedCount > previousCount) && Date.now() < deadlineMs);
  };
}

export async function openPhone(browser: Browser, options: PhoneOptions = {}): Promise<Phone> {
  const { previewUrl = DEFAULT_PREVIEW_URL, screen = 'portrait', colorScheme, deviceScaleFactor } = options;
  const context = await browser.newContext({ colorScheme, deviceScaleFactor, hasTouch: true });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // With Metro's sockets left unconnected, an edit to a source file does not reload the page.
  await context.routeWebSocket(/./, () => {});
  const page = await context.newPage();
  const session = await context.newCDPSession(page);

  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !message.text().startsWith(BROWSER_ONLY_WARNING)) problems.push(message.text());
  });

  const waitUntilIdle = watchRequests(page);

  async function setScreen(name: ScreenName): Promise<void> {
    const { insets, ...size } = SCREENS[name];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  }

  async function relaunch(scenario: Partial<Scenario> = {}): Promise<void> {
    const query = new URLSearchParams(Object.entries(scenario).map(([name, value]) => [name, String(value)]));
    await page.goto(`${previewUrl}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
    await page.waitForSelector('html[data-ready]', { state: 'attached' }).catch((cause) => {
      throw new Error(`The app did not hide its splash screen:\n${problems.join('\n')}`, { cause });
    });
  }

  async function setForeground(isForeground: boolean): Promise<void> {
    await page.evaluate((isHidden) => {
      Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, !isForeground);
  }

  await setScreen(screen);
  await relaunch({ permissionStatus: 'granted', ...options.scenario });
  return { page, problems, setScreen, waitUntilIdle, setForeground, relaunch, close: () => context.close() };
}
