import path from 'node:path';

import type { Page } from 'playwright-core';

import { pressSimulatorControl, runInDevApp, saveScreenshot, setAppViewport } from './browser';
import { enterText, pressControls } from './controls';

const OUTPUT_DIRECTORY = process.argv[2] ?? path.resolve(__dirname, '../../docs/images');
const SERVER_PORT = 8099;
const VIEWPORT = { width: 390, height: 844 };
/** Fills most of the one-minute chart. */
const TREND_DURATION_MS = 50_000;
/** Covers a read of the drive's 1,901 settings on a busy machine. */
const TASK_TIMEOUT_MS = 90_000;

async function captureScreen(page: Page, name: string): Promise<void> {
  // The pointer would leave a hover highlight on the last control.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(500);
  await saveScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`Saved ${name}.png`);
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .waitFor({ timeout: TASK_TIMEOUT_MS });
}

async function captureTerminal(page: Page): Promise<void> {
  await pressControls(page, 'Connection type: BLE', 'Scan', 'Connect to ESP32 Logger');
  await page.waitForTimeout(12_000);
  await pressControls(page, 'Display: ASCII');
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

async function captureRecognition(page: Page): Promise<void> {
  await pressControls(page, 'Find devices', 'What is this device?', 'Start');
  await waitForText(page, 'Not your device?');
  await captureScreen(page, 'recognition');
}

async function captureMonitor(page: Page): Promise<void> {
  await pressControls(page, /^Monitor: Eastron SDM630/);
  await page.waitForTimeout(TREND_DURATION_MS);
  await captureScreen(page, 'monitor');
  await pressControls(
    page,
    /^Voltage L1, /,
    'Time span: 1 min',
    'Overlay',
    'Voltage L2',
    'Voltage L3',
    'Done',
  );
  await captureScreen(page, 'trend');
  await pressControls(page, 'Back', 'Stop polling', 'Back');
}

async function captureListen(page: Page): Promise<void> {
  await pressSimulatorControl(page, 'Meter master on CP2102');
  await pressControls(page, 'Modbus tab', 'Listen', 'Start');
  await waitForText(page, 'Slave 3: No response');
  await setAppViewport(page, { width: VIEWPORT.height, height: VIEWPORT.width });
  await page.waitForTimeout(1000);
  await captureScreen(page, 'listen');
  await setAppViewport(page, VIEWPORT);
}

/** Stands in for the absent meter that Listen has found. */
async function captureActAsDevice(page: Page): Promise<void> {
  await pressControls(page, 'Show slave 3', 'Act as this device, slave 3', 'Eastron SDM120');
  await pressControls(page, 'Start answering', 'View: Requests');
  await waitForText(page, /^\d+ times/);
  await captureScreen(page, 'act-as-device');
  await pressControls(page, 'Stop', 'Back', 'Back');
}

async function captureDeviceScan(page: Page): Promise<void> {
  await pressControls(page, 'Connect tab', 'Connect to CH340');
  await pressControls(page, 'Modbus tab', 'Find devices', 'Start');
  await waitForText(page, /^Slave 3$/);
  await page.waitForTimeout(3000);
  await captureScreen(page, 'find-devices');
  await pressControls(page, 'Back');
}

async function captureDrive(page: Page): Promise<void> {
  await pressSimulatorControl(page, 'Whole drive map');
  await pressControls(page, 'Profiles tab', 'Monitor Simulated drive', 'Start polling');
  await pressControls(page, 'Polling could be faster', 'Not now');
  await page.waitForTimeout(2000);
  await captureScreen(page, 'drive');
  await pressControls(page, 'Stop polling');
}

async function captureComparison(page: Page): Promise<void> {
  await pressControls(page, 'Monitor menu', 'Settings snapshots', 'Save a snapshot');
  await enterText(page, 'Name', 'Supply fan');
  await pressControls(page, 'Save');
  await waitForText(page, /^\d+ values$/);
  await pressSimulatorControl(page, 'Fresh drive');
  await pressControls(page, 'Compare Supply fan');
  await waitForText(page, /^\d+ differences$/);
  await pressControls(page, /^23 Ramps/, 'Show 23 Ramps');
  await captureScreen(page, 'compare');
  await pressControls(page, 'Back', 'Back', 'Back');
}

async function captureRecording(page: Page): Promise<void> {
  await pressSimulatorControl(page, 'Add a 12-hour recording');
  await pressControls(page, 'Recordings', 'Open Plant room');
  await page.getByLabel(/^Chart over/).waitFor({ timeout: TASK_TIMEOUT_MS });
  await captureScreen(page, 'recording');
}

async function captureScreens(): Promise<void> {
  const errors = await runInDevApp({ port: SERVER_PORT, viewport: VIEWPORT }, async (page) => {
    await captureTerminal(page);
    await captureBuilder(page);
    await captureRecognition(page);
    await captureMonitor(page);
    await captureListen(page);
    await captureActAsDevice(page);
    await captureDeviceScan(page);
    await captureDrive(page);
    await captureComparison(page);
    await captureRecording(page);
  });
  if (errors.length > 0) {
    throw new Error(`the page reported ${errors.length} errors`);
  }
}

void captureScreens();
