import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '../helpers/screens/app';
import { openMonitor, startRecording } from '../helpers/screens/monitor';

const PROFILE = buildProfile(SENSOR_REGISTERS, { pollMs: 2000 });
const TWO_ROW_PATTERN = /^\uFEFFTime,Temperature \(°C\),Humidity \(%\)\r\n(\S+,25.3,48\r\n){2}$/;

async function openRecordings() {
  await pressControl('Monitor menu');
  await pressControl('Recordings');
}

it('shows a battery warning before recording', async () => {
  await openMonitor(PROFILE);

  await pressControl('Record');

  expect(screen.getByText(/the phone powers the adapter/)).toBeOnTheScreen();
});

it('shows REC and a notification, and lets the screen turn off', async () => {
  const { display, foregroundService } = await startRecording([PROFILE], 3500);

  expect(screen.getByText('REC')).toBeVisible();
  expect(foregroundService.notification.title).toBe('Recording Boiler');
  expect(display.isKeptAwake()).toBe(false);
});

describe('an ended recording', () => {
  let platform;

  beforeEach(async () => {
    platform = await startRecording([PROFILE], 3500);
    await pressControls('End recording', 'Open recordings');
  });

  it('is listed with its duration and size', () => {
    expect(screen.getByText('2 s')).toBeVisible();
    expect(screen.getByText('118 B')).toBeVisible();
  });

  it('is shared with every row', async () => {
    await pressControl('Share Boiler');

    expect(platform.shareSheet.sharedFiles[0].text).toMatch(TWO_ROW_PATTERN);
  });

  it('is deleted with all of its files', async () => {
    await pressControls('Delete Boiler', 'Delete');

    expect(screen.getByText('No recordings yet')).toBeVisible();
    expect(platform.recordingFiles.getTexts()).toEqual({});
  });
});

it('offers Delete only after the recording has ended', async () => {
  await startRecording([PROFILE], 3500);
  await openRecordings();
  expect(screen.queryByText('Delete')).toBeNull();

  await pressControl('End recording Boiler');

  expect(screen.getByText('Delete')).toBeVisible();
});

describe('a full disk while another tab is open', () => {
  let platform;

  beforeEach(async () => {
    platform = await startRecording([PROFILE], 3500);
    await openTab('Connect');
    platform.recordingFiles.isDiskFull = true;
    await advanceTime(2000);
  });

  it('is reported on that tab', () => {
    expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
  });

  it('keeps the rows that were already written', async () => {
    await pressControls('Close', 'Profiles tab');
    await openRecordings();
    await pressControl('Share Boiler');

    expect(platform.shareSheet.sharedFiles[0].text).toMatch(TWO_ROW_PATTERN);
  });
});

it('shares a recording that a crash truncated, up to its last complete row', async () => {
  const { recordingFiles } = await startRecording([PROFILE], 3500);
  recordingFiles.crashAtOperation(1);
  await advanceTime(2000);
  recordingFiles.recoverFromCrash();

  const { shareSheet } = await restartApp();
  await openTab('Profiles');
  await pressControl('Monitor Boiler');
  await openRecordings();
  await pressControl('Share Boiler');

  const [{ name, text }] = shareSheet.sharedFiles;
  expect(await recordingFiles.readText(name)).toMatch(/\d$/);
  expect(text).toMatch(TWO_ROW_PATTERN);
});

it('opens the recorded Monitor from REC on another tab', async () => {
  await startRecording([PROFILE], 3500);
  await openTab('Terminal');

  await pressControl('Recording, open Monitor');

  expect(getControl('End recording')).toBeVisible();
});

it('opens Recordings from the Profiles tab without a profile', async () => {
  await renderApp();

  await pressControls('Profiles tab', 'Recordings');

  expect(screen.getByText('No recordings yet')).toBeVisible();
});

it('does not show Recording saved for a recording that has since been deleted', async () => {
  await startRecording([PROFILE], 3500);
  await openRecordings();

  await pressControls('End recording Boiler', 'Delete Boiler', 'Delete', 'Back');

  expect(screen.queryByText(/Recording saved/)).toBeNull();
});
