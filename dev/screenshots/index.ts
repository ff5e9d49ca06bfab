import path from 'node:path';

import type { Page } from 'playwright-core';

import { pressSimulatorControl, runInDevApp, saveScreenshot, setAppViewport } from './browser';
import { enterText, pressControls } from './controls';

const OUTPUT_DIRECTORY = process.argv[2] ?? path.resolve(__dirname, '../../docs/images');
const SERVER_PORT = 8099;
const VIEWPORT = { width: 390, height: 800 };
/** Fills most of the one-minute chart. */
const TREND_DURATION_MS = 50_000;

async function captureScreen(page: Page, name: string): Promise<void> {
  // The pointer would leave a hover highlight on the last control.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(500);
  await saveScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`Saved ${name}.png`);
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function captureTerminal(page: Page): Promise<void> {
  await pressControls(
    page,
    'Connection type: BLE',
    'Scan',
    'Connect to ESP32 Logger',
    'Display: ASCII',
  );
  await page.waitForTimeout(12_000);
  await captureScreen(page, 'terminal');
}

async function captureBuilder(page: Page): Promise<void> {
  await pressControls(
    page,
    'Connect tab',
    'Connection type: USB',
    'Connect to CP210x',
    'Modbus tab',
  );
  await pressControls(page, 'Function', /^04 /);
  await enterText(page, 'Quantity', '4');
  await pressControls(page, 'Send', 'Show as', 'float32');
  await captureScreen(page, 'builder');
}

async function captureMonitor(page: Page): Promise<void> {
  await pressControls(
    page,
    'Profiles tab',
    'Add profile',
    'From a template',
    /SDM630/,
    'Create profile',
    'Start polling',
  );
  await page.waitForTimeout(TREND_DURATION_MS);
  await captureScreen(page, 'monitor');
  await pressControls(
    page,
    /^Voltage L1, /,
    'Time span: 1 min',
    'Compare',
    'Voltage L2',
    'Voltage L3',
    'Done',
  );
  await captureScreen(page, 'trend');
  await pressControls(page, 'Back', 'Stop polling');
}

async function captureDeviceScan(page: Page): Promise<void> {
  await pressControls(
    page,
    'Connect tab',
    'Connect to CH340',
    'Modbus tab',
    'Find devices',
    'Start',
  );
  await waitForText(page, /^Slave 3$/);
  await page.waitForTimeout(6000);
  await captureScreen(page, 'find-devices');
}

async function captureListen(page: Page): Promise<void> {
  await pressControls(page, 'Back', 'Connect tab', 'Connect to FTDI FT232R', 'Modbus tab');
  await pressSimulatorControl(page, 'Second master on FTDI');
  await pressControls(page, 'Listen', 'Start', 'Detect settings');
  await waitForText(page, /Slave 37, read/);
  await setAppViewport(page, { width: VIEWPORT.height, height: VIEWPORT.width });
  // The notice of the detected settings disappears meanwhile.
  await page.waitForTimeout(6000);
  await captureScreen(page, 'listen');
}

async function captureScreens(): Promise<void> {
  const errors = await runInDevApp({ port: SERVER_PORT, viewport: VIEWPORT }, async (page) => {
    await captureTerminal(page);
    await captureBuilder(page);
    await captureMonitor(page);
    await captureDeviceScan(page);
    await captureListen(page);
  });
  if (errors.length > 0) {
    throw new Error(`the page reported ${errors.length} errors`);
  }
}

void captureScreens();
