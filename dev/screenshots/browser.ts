import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { chromium, type Browser, type Page, type ViewportSize } from 'playwright-core';

import { STRIP_HEIGHT, STRIP_LABEL } from '../app/panelTheme';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
/** Includes Metro's first bundle with a cold cache. */
const STARTUP_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 15_000;
const STATUS_POLL_INTERVAL_MS = 200;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--system-font-family=Roboto',
];
/** In a browser only, an animated SVG, such as a progress ring, passes this Android prop to the DOM. */
const SVG_ATTRIBUTE_WARNING = /non-boolean attribute.*collapsable/s;

interface DevAppOptions {
  /** A dev server that already listens on this port is reused and left running. */
  port?: number;
  /** The size of the app, without the simulator strip. */
  viewport?: ViewportSize;
}

/**
 * Opens the dev app in Chromium with no saved data and calls drivePage. Returns the page errors and
 * console errors, which are also printed as they occur.
 */
export async function runInDevApp(
  { port = 8081, viewport = { width: 412, height: 915 } }: DevAppOptions,
  drivePage: (page: Page) => Promise<void>,
): Promise<string[]> {
  const stopServer = await startDevServer(port);
  let browser: Browser | undefined;
  try {
    browser = await chromium.launch({
      executablePath: findChromium(),
      args: CHROMIUM_FLAGS,
    });
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const errors = collectErrors(page);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await setAppViewport(page, viewport);
    await page.goto(`http://localhost:${port}`, { timeout: STARTUP_TIMEOUT_MS });
    await page.getByRole('button', { name: STRIP_LABEL, exact: true }).waitFor();
    await drivePage(page);
    return errors;
  } finally {
    await browser?.close();
    await stopServer();
  }
}

export async function setAppViewport(page: Page, { width, height }: ViewportSize): Promise<void> {
  await page.setViewportSize({ width, height: height + STRIP_HEIGHT });
}

/** Saves a PNG of the app without the simulator strip. */
export async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  const [width, height] = await page.evaluate(() => [window.innerWidth, window.innerHeight]);
  const clip = { x: 0, y: 0, width, height: height - STRIP_HEIGHT };
  await page.screenshot({ path: filePath, clip });
}

/** Opens the simulator panel, presses the control named label and closes the panel. */
export async function pressSimulatorControl(page: Page, label: string): Promise<void> {
  const strip = page.getByRole('button', { name: STRIP_LABEL, exact: true });
  await strip.click();
  await strip.locator('..').getByLabel(label, { exact: true }).click();
  await strip.click();
}

/** Returns a function that stops the server if this call started it. */
async function startDevServer(port: number): Promise<() => Promise<void>> {
  if (await isServerRunning(port)) {
    return async () => {};
  }
  const expoArguments = ['start', DEV_DIRECTORY, '--go', '--offline', '--port', String(port)];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serverExit = once(server, 'exit');
  const stopServer = async (): Promise<void> => {
    server.kill();
    await serverExit;
  };
  const deadlineMs = performance.now() + STARTUP_TIMEOUT_MS;
  while (!(await isServerRunning(port))) {
    if (server.exitCode !== null || performance.now() > deadlineMs) {
      await stopServer();
      throw new Error(`the dev server did not start on port ${port}`);
    }
    await waitForTimeout(STATUS_POLL_INTERVAL_MS);
  }
  return stopServer;
}

function isServerRunning(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    async (response) => (await response.text()) === 'packager-status:running',
    () => false,
  );
}

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`none of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  const recordError = (text: string): void => {
    errors.push(text);
    console.error(`Browser error: ${text}`);
  };
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !SVG_ATTRIBUTE_WARNING.test(message.text())) {
      recordError(message.text());
    }
  });
  return errors;
}
