import { screen } from '@testing-library/react-native';

import { createMessage } from '../helpers/data/quickMessages';
import { READ_REQUEST, WRITE_REQUEST } from '../helpers/data/requests';
import {
  advanceTime,
  connectUsbAdapter,
  getControl,
  longPressControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  rotateScreen,
  selectOption,
} from '../helpers/screens/app';
import { openConnectedBuilder, readDriveSetpoint } from '../helpers/screens/builder';

const SEQUENCE = createMessage('Start pump', [
  { modbus: READ_REQUEST, delayAfterMs: 2000 },
  { modbus: WRITE_REQUEST },
]);

async function openConnectedList(quickMessages, settings) {
  const platform = await renderApp({ quickMessages, settings });
  await connectUsbAdapter();
  await openTab('Quick');
  return platform;
}

describe('a sequence in its delay', () => {
  let serialPort;

  beforeEach(async () => {
    ({ serialPort } = await openConnectedList([SEQUENCE]));
    await pressControl('Send Start pump');
    await advanceTime(1000);
  });

  it('shows its progress on its card', () => {
    expect(getControl('Send Start pump')).toHaveTextContent(/Step 2 of 2/);
  });

  it('sends no further step after Stop', async () => {
    await pressControl('Stop Start pump');
    await advanceTime(5000);

    expect(screen.getByText('Stopped, 1 of 2 sent')).toBeVisible();
    expect(serialPort.writes.entries).toHaveLength(1);
  });
});

it('sends and stops a message from the panel beside the Terminal', async () => {
  const { serialPort } = await renderApp({ quickMessages: [SEQUENCE] });
  await connectUsbAdapter();
  await rotateScreen();

  await pressControl('Send Start pump');
  await advanceTime(1000);
  await pressControl('Stop Start pump');
  await advanceTime(5000);

  expect(serialPort.writes.getHexStrings()).toEqual(['01 03 00 00 00 01 84 0A']);
});

it('opens the editor on a long press in the panel beside the Terminal', async () => {
  await renderApp({ quickMessages: [SEQUENCE] });
  await connectUsbAdapter();
  await rotateScreen();

  await longPressControl('Send Start pump');

  expect(screen.getByText('Edit quick message')).toBeVisible();
});

it('shows a failed step and the write that was not sent', async () => {
  const { bus } = await openConnectedList([SEQUENCE]);
  bus.faults.dropNextResponse();

  await pressControl('Send Start pump');
  await advanceTime(5000);

  expect(screen.getByText('Step 1 failed: Timeout')).toBeVisible();
  expect(screen.getByText(/Step 2 was not sent\.$/)).toBeVisible();
});

it('stops a running message when it is deleted', async () => {
  const { serialPort } = await openConnectedList([SEQUENCE]);
  await pressControl('Send Start pump');

  await longPressControl('Send Start pump');
  await pressControl('Delete');
  await pressControl('Delete');
  await advanceTime(5000);

  expect(screen.getByText('No quick messages yet')).toBeVisible();
  expect(serialPort.writes.entries).toHaveLength(1);
});

it('sends steps in their new order', async () => {
  const { serialPort } = await openConnectedList([
    createMessage('Pair', [{ payloadHex: '01' }, { payloadHex: '02' }]),
  ]);
  await selectOption('Options for Pair', 'Edit');
  await selectOption('Options for Step 1', 'Move down');
  await pressControl('Save');

  await pressControl('Send Pair');
  await advanceTime(100);

  expect(serialPort.writes.getHexStrings()).toEqual(['02', '01']);
});

it('dismisses a finished result', async () => {
  await openConnectedList([createMessage('Hello', [{ text: 'AT' }])]);
  await pressControl('Send Hello');
  await advanceTime(100);

  await pressControl('Dismiss the result of Hello');

  expect(screen.queryByText('Sent')).toBeNull();
});

it.each([
  ['Cancel', 0],
  ['Send', 1],
])(
  'asks for confirmation if configured, and after %s has sent %d frames',
  async (name, frameCount) => {
    const { serialPort } = await openConnectedList([createMessage('Reset', [{ text: 'ATZ' }])]);
    await pressControls('Options for Reset', 'Edit', 'Ask before sending', 'Save');

    await pressControls('Send Reset', name);
    await advanceTime(100);

    expect(serialPort.writes.entries).toHaveLength(frameCount);
  },
);

it.each([
  [
    'a 100 KB step',
    { text: 'x'.repeat(100_000) },
    'Step 1: This is 100000 bytes. Send at most 4096 at a time.',
  ],
  [
    'a broadcast that Settings does not allow',
    { modbus: { ...WRITE_REQUEST, slaveId: 0 } },
    'Step 1: To use slave ID 0, allow it in Settings.',
  ],
])('loads a stored message with %s, but does not send it', async (_title, step, notice) => {
  const { serialPort } = await openConnectedList([createMessage('Old', [step])]);

  await pressControl('Send Old');
  await advanceTime(100);

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(serialPort.writes.entries).toEqual([]);
});

it('sends no broadcast of a running sequence after its setting is turned off', async () => {
  const steps = [
    { modbus: READ_REQUEST, delayAfterMs: 2000 },
    { modbus: { ...WRITE_REQUEST, slaveId: 0 } },
  ];
  const { serialPort } = await openConnectedList([createMessage('All on', steps)], {
    allowReservedSlaveIds: true,
  });
  await pressControl('Send All on');
  await advanceTime(500);

  await pressControls('Settings', /^Allow slave IDs/);
  await advanceTime(5000);

  expect(serialPort.writes.getHexStrings()).toEqual(['01 03 00 00 00 01 84 0A']);
});

describe('a float read that is saved from the Builder', () => {
  beforeEach(async () => {
    await openConnectedBuilder();
    await readDriveSetpoint();
    await selectOption('Show as', 'float32');
    await pressControls('Save as quick message', 'Save', 'Quick tab', 'Send Message 1');
    await advanceTime(200);
  });

  it('shows its value as a float', () => {
    expect(screen.getByText('Slave 3: 42.5 as float32')).toBeVisible();
  });

  it('opens its whole response on a tap', async () => {
    await pressControl(/Show the whole response/);

    expect(getControl('Address 0: 42.5')).toBeVisible();
  });
});

it.each([
  [200, 2],
  [700, 3],
])(
  'after a tap on a macro %d ms after its Stop has become Send, has sent %d frames',
  async (delayMs, frameCount) => {
    const { serialPort } = await renderApp({ quickMessages: [SEQUENCE] });
    await connectUsbAdapter();
    await pressControl('Send Start pump');
    await advanceTime(2100);
    await advanceTime(delayMs);

    await pressControl('Send Start pump');
    await advanceTime(200);

    expect(serialPort.writes.entries).toHaveLength(frameCount);
  },
);

it('removes the earlier result of a message that cannot be sent again', async () => {
  await openConnectedList([createMessage('Hello', [{ text: 'AT' }])]);
  await pressControl('Send Hello');
  await advanceTime(100);
  await pressControls('Connect tab', 'Disconnect', 'Quick tab');

  await pressControl('Send Hello');

  expect(screen.queryByText('Sent')).toBeNull();
});

it('opens the editor on a long press on a macro while disconnected', async () => {
  await renderApp({ quickMessages: [SEQUENCE] });
  await openTab('Terminal');

  await longPressControl('Send Start pump');

  expect(screen.getByText('Edit quick message')).toBeVisible();
});
