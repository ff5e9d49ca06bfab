import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectBleModule,
  getCommitCount,
  getControl,
  openTab,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';

let platform;

beforeEach(async () => {
  platform = await renderApp({ settings: { logLimit: 100 } });
  await connectBleModule('ESP32 Logger');
  await selectOption('Terminal menu', 'Capture to a file');
});

describe('after five minutes in the background', () => {
  let commitCount;

  async function endCapture() {
    await runAction(() => platform.lifecycle.enterForeground());
    await pressControls('Capturing, open Recordings', /^End capture/);
  }

  beforeEach(async () => {
    await runAction(() => platform.lifecycle.enterBackground());
    commitCount = getCommitCount();
    await advanceTime(300_000);
  });

  it('renders nothing', () => {
    expect(getCommitCount()).toBe(commitCount);
  });

  it('shares a text file with every received line', async () => {
    await endCapture();
    await pressControls(/^Share/);

    const [{ mimeType, text }] = platform.shareSheet.sharedFiles;
    expect(mimeType).toBe('text/plain');
    expect(text.match(/← RX/g)).toHaveLength(300);
  });

  it('removes the notification when the capture ends', async () => {
    await endCapture();

    expect(platform.foregroundService.notification).toBeNull();
  });
});

it('opens the Terminal from the notification', async () => {
  await openTab('Quick');

  await runAction(() => platform.foregroundService.pressNotification());

  expect(getControl('Terminal menu')).toBeVisible();
});

it('ends with a message when the storage is full', async () => {
  await advanceTime(2000);

  platform.recordingFiles.isDiskFull = true;
  await advanceTime(3000);

  expect(screen.getByText(/storage is full.*lines saved so far are in Recordings/)).toBeVisible();
  expect(platform.foregroundService.notification).toBeNull();
});

it('confirms End capture once the last lines are saved', async () => {
  await selectOption('Terminal menu', 'End capture');

  expect(screen.getByText('The capture is in Recordings.')).toBeOnTheScreen();
});

it('does not confirm End capture if the last lines cannot be saved', async () => {
  platform.recordingFiles.isDiskFull = true;

  await selectOption('Terminal menu', 'End capture');

  expect(
    screen.queryByText('The capture is in Recordings.', { includeHiddenElements: true }),
  ).toBeNull();
});

it.each([
  ['Disconnect', ['Disconnect']],
  ['another module', ['Connect to HMSoft']],
  ['an adapter', ['Connection type: USB', 'Connect to CH340']],
])('asks before %s ends the capture', async (_title, names) => {
  await pressControls('Connect tab', ...names, 'Keep capturing');

  expect(getControl('Capturing, open Recordings')).toBeVisible();
});

it('ends the capture and disconnects after confirmation', async () => {
  await pressControls('Connect tab', 'Disconnect', 'End and continue');

  expect(getControl('Reconnect')).toBeVisible();
  expect(platform.foregroundService.notification).toBeNull();
});

it('resumes without confirmation on the same module', async () => {
  await runAction(() => platform.bleSerial.dropLink());

  await pressControls('Connect tab', 'Connect to ESP32 Logger');
  await advanceTime(platform.bleSerial.connectDelayMs);

  expect(getControl(/^Connected/)).toBeVisible();
  expect(getControl('Capturing, open Recordings')).toBeVisible();
});
