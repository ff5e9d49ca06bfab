import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
} from '../helpers/screens/app';

const STEP_DURATION_MS = 400;
const MAX_STEP_COUNT = 50;

let serialPort;
let meterMaster;

/** Returns within STEP_DURATION_MS of the dialog's opening or closing. */
async function waitForDialog(expectedIsOpen: boolean) {
  const isDialogOpen = () => screen.queryByText('Send anyway') !== null;
  for (let step = 0; step < MAX_STEP_COUNT && isDialogOpen() !== expectedIsOpen; step++) {
    await advanceTime(STEP_DURATION_MS);
  }
  expect(isDialogOpen()).toBe(expectedIsOpen);
}

/** Repeats a write from the Terminal until the dialog opens over its Stop button. */
async function repeatUntilDialogOpens() {
  await enterText('Message', '01 06 00 00 00 01');
  await pressControls('Append CRC', 'Repeat', 'Start');
  meterMaster.startPolling();
  await waitForDialog(true);
}

beforeEach(async () => {
  const platform = await renderApp({
    profiles: [buildProfile([0])],
    settings: { inputMode: 'hex' },
  });
  ({ serialPort } = platform);
  ({ meterMaster } = platform.simulator);
  await connectUsbAdapter('CP210x');
});

it.each([
  ['ignores Send anyway just after the dialog has opened', 0, false],
  ['accepts Send anyway 500 ms later', 500, true],
])('%s', async (_title, delayMs, expectedHasSent) => {
  await repeatUntilDialogOpens();
  const writeCount = serialPort.writes.entries.length;
  await advanceTime(delayMs);

  await pressControl('Send anyway');
  await advanceTime(2000);

  expect(serialPort.writes.entries.length > writeCount).toBe(expectedHasSent);
});

it('does not restart Repeat with a tap that was meant for a withdrawn dialog', async () => {
  await pressControls('Profiles tab', 'Monitor Boiler', 'Record', 'Start recording');
  await pressControl('Terminal tab');
  await repeatUntilDialogOpens();
  meterMaster.stopPolling();
  await waitForDialog(false);

  await pressControl('Start');

  expect(screen.getByText('Repeat stopped: another master was using the bus.')).toBeVisible();
});

it('accepts a tap that immediately follows an answer', async () => {
  await repeatUntilDialogOpens();
  await advanceTime(500);

  await pressControls('Don’t send', 'Profiles tab');

  expect(getControl('Profiles tab')).toBeSelected();
});
