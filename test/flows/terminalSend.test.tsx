import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  doubleTapControl,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  recreateActivity,
  renderApp,
  restartApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';

let serialPort;

beforeEach(async () => {
  ({ serialPort } = await renderApp({ settings: { inputMode: 'hex' } }));
  await connectUsbAdapter();
  await enterText('Message', '01');
});

it('disables Send without a connection', async () => {
  await runAction(() => serialPort.unplugAdapter());

  expect(getControl('Send')).toBeDisabled();
  expect(screen.getByText('Not connected')).toBeVisible();
});

it('disables Send for invalid hex', async () => {
  await enterText('Message', '1 3');

  expect(getControl('Send')).toBeDisabled();
  expect(screen.getByText('Invalid hex')).toBeVisible();
});

it('converts pasted bytes with one tap', async () => {
  await enterText('Message', '0x01, 0x03');

  await pressControl('Convert to 01 03');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('01 03');
});

it('shows the CRC that it will append', async () => {
  await enterText('Message', '01 03 00 00 00 01');

  await pressControl('Append CRC');

  expect(screen.getByText('8 bytes, with CRC 84 0A')).toBeVisible();
});

it('sends the same bytes from the history, regardless of the current input mode', async () => {
  await enterText('Message', '01 03 00 00 00 01');
  await pressControl('Append CRC');
  await pressControl('Send');
  await pressControl('Append CRC');
  await pressControl('Input mode: Text');

  await selectOption('Send history', '01 03 00 00 00 01');
  await pressControl('Send');
  await advanceTime(200);

  expect(serialPort.writes.getHexStrings()).toEqual([
    '01 03 00 00 00 01 84 0A',
    '01 03 00 00 00 01 84 0A',
  ]);
});

it('keeps the line ending of Text when a hex message is recalled', async () => {
  await pressControls('Send', 'Input mode: Text');
  await selectOption('Line ending', 'LF');

  await selectOption('Send history', '01');
  await pressControl('Input mode: Text');

  expect(getControl('Line ending')).toHaveAccessibilityValue({ text: 'LF' });
});

it.each([150, 450])('sends no bare line ending for a double tap of %i ms', async (gapMs) => {
  await pressControl('Input mode: Text');

  await doubleTapControl('Send', 'Send', gapMs);
  await advanceTime(200);

  expect(serialPort.writes.getHexStrings()).toEqual(['30 31 0D 0A']);
});

describe('the Send key of the keyboard', () => {
  async function pressSendKey(durationMs = 200) {
    await runAction(() => fireEvent(screen.getByLabelText('Message'), 'submitEditing'));
    await advanceTime(durationMs);
  }

  beforeEach(() => pressControl('Input mode: Text'));

  it('sends no bare line ending for a double tap', async () => {
    await pressSendKey();
    await pressSendKey();

    expect(serialPort.writes.getHexStrings()).toEqual(['30 31 0D 0A']);
  });

  it('sends a bare line ending after a pause', async () => {
    await pressSendKey(600);
    await pressSendKey();

    expect(serialPort.writes.getHexStrings()).toEqual(['30 31 0D 0A', '0D 0A']);
  });

  it('sends text that is typed immediately after a send', async () => {
    await pressSendKey();
    await enterText('Message', '01');
    await pressSendKey();

    expect(serialPort.writes.entries).toHaveLength(2);
  });

  it('sends each of two quick bare line endings', async () => {
    await enterText('Message', '');

    await pressSendKey();
    await pressSendKey();

    expect(serialPort.writes.getHexStrings()).toEqual(['0D 0A', '0D 0A']);
  });
});

it('saves a sent line as a macro, which one tap sends from the Terminal', async () => {
  await pressControls('Send', 'Send history', 'Save 01 as a quick message', 'Save');

  await pressControl('Send 01');
  await advanceTime(200);

  expect(screen.getAllByText(/→ TX 01$/)).toHaveLength(2);
});

describe('when Android recreates the activity', () => {
  beforeEach(async () => {
    await pressControl('Send');
    await enterText('Message', '02');
    await recreateActivity();
  });

  it('keeps the typed text', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('02');
  });

  it('keeps the send history', async () => {
    await enterText('Message', '');
    await selectOption('Send history', '01');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('01');
  });
});

it('locks the message and its options during a repeat', async () => {
  await pressControls('Repeat', 'Start');

  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
  for (const name of ['Send', 'Input mode: Text', 'Line ending', 'Append CRC']) {
    expect(getControl(name)).toBeDisabled();
  }
});

it('keeps the repeat interval while Repeat is switched off', async () => {
  await pressControl('Repeat');
  await enterText('Repeat interval', '250');

  await pressControls('Repeat', 'Repeat');

  expect(screen.getByLabelText('Repeat interval')).toHaveDisplayValue('250');
});

it('restores the input text when the write fails', async () => {
  serialPort.writes.failNextWrite();

  await pressControl('Send');
  await advanceTime(100);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('01');
});

it('rejects a repeat interval below 50 ms', async () => {
  await pressControl('Repeat');

  await enterText('Repeat interval', '49');

  expect(getControl('Start')).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/50/);
});

it.each([
  ['the user leaves the screen', () => openTab('Connect')],
  ['Repeat is switched off', () => pressControl('Repeat')],
  [
    'the connection drops',
    async () => {
      await runAction(() => serialPort.unplugAdapter());
      await runAction(() => serialPort.replugAdapter());
      await pressControl('Reconnect');
    },
  ],
])('stops repeating when %s', async (_title, interruptRepeat) => {
  await pressControl('Repeat');
  await pressControl('Start');

  await interruptRepeat();
  await advanceTime(5000);

  expect(serialPort.writes.getHexStrings()).toEqual(['01']);
});

it('changes the baud rate and DTR while connected', async () => {
  await pressControl(/^Connected · USB/);

  await selectOption('Baud rate', '115200');
  await pressControl('DTR');

  expect(serialPort.config.baudRate).toBe(115200);
  expect(serialPort.controlLines).toEqual({ dtr: true, rts: false });
});

it('persists the display mode, the input mode and the line ending', async () => {
  await pressControl('Display: ASCII');
  await pressControl('Input mode: Text');
  await selectOption('Line ending', 'LF');

  await restartApp();
  await openTab('Terminal');

  expect(getControl('Display: ASCII')).toBeChecked();
  expect(getControl('Input mode: Text')).toBeChecked();
  expect(getControl('Line ending')).toHaveAccessibilityValue({ text: 'LF' });
});

describe('a single send of 4096 bytes', () => {
  beforeEach(async () => {
    await enterText('Message', '55'.repeat(4096));
    await pressControl('Send');
  });

  it('transmits no further slice after Stop', async () => {
    await advanceTime(1000);
    const sliceCount = serialPort.writes.entries.length;

    await pressControl('Stop sending');
    await advanceTime(1000);

    expect(serialPort.writes.entries).toHaveLength(sliceCount);
    expect(screen.getByText(/^Interrupted\./)).toBeOnTheScreen();
  });

  it('offers no Stop once it has ended', async () => {
    await advanceTime(5000);

    expect(screen.queryByLabelText('Stop sending')).toBeNull();
  });
});

it('warns that a write may have arrived if the link drops before its response', async () => {
  await enterText('Message', '63 06 00 00 00 01');
  await pressControls('Append CRC', 'Send');
  await advanceTime(100);

  await runAction(() => serialPort.unplugAdapter());

  expect(screen.getByText(/^Interrupted\. The device may have received/)).toBeOnTheScreen();
});
