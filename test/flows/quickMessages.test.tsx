import { screen } from '@testing-library/react-native';

import { createMessage, READ_REQUEST, WRITE_REQUEST } from '../quickMessageFixtures';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  longPressControl,
  openTab,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  rotateScreen,
  selectOption,
} from '../renderApp';

const SEQUENCE = createMessage('Start pump', [
  { modbus: READ_REQUEST, delayAfterMs: 2000 },
  { modbus: WRITE_REQUEST },
]);

async function openConnectedList(quickMessages) {
  const platform = await renderApp({ quickMessages });
  await connectUsbAdapter();
  await openTab('Quick');
  return platform;
}

it('saves the Builder’s request, and reopens it after a restart with its type and frame', async () => {
  await renderApp();
  await openTab('Modbus');
  await selectOption('Function', '06 Write one register');
  await selectOption('Data type', 'int16');
  await enterText('Value', '-5');
  await pressControl('Save as quick message');
  await enterText('Name', 'Offset');
  await pressControl('Save');

  await restartApp();
  await openTab('Quick');
  await longPressControl('Send Offset');
  await pressControl('Edit');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('-5');
  expect(screen.getByText('01 06 00 00 FF FB 89 B9')).toBeVisible();
});

it('shows the progress of a sequence, and sends nothing after Stop', async () => {
  const { serialPort } = await openConnectedList([SEQUENCE]);
  await pressControl('Send Start pump');
  await advanceTime(1000);
  expect(screen.getByText('Step 2 of 2')).toBeVisible();

  await pressControl('Stop Start pump');
  await advanceTime(5000);

  expect(screen.getByText('Stopped, 1 of 2 sent')).toBeVisible();
  expect(serialPort.writes.entries).toHaveLength(1);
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

it('names a failed step and the write that was not sent', async () => {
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

it('keeps a new order of messages after a restart', async () => {
  await renderApp({
    quickMessages: ['A', 'B', 'C'].map((text) => createMessage(text, [{ text }])),
  });
  await openTab('Quick');

  await selectOption('Options for C', 'Move up');
  await restartApp();
  await openTab('Quick');

  expect(screen.getAllByText(/^[ABC]$/).map(({ props }) => props.children)).toEqual([
    'A',
    'C',
    'B',
  ]);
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

describe('a new message with the payload "0x01, 0x03"', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Quick');
    await pressControl('Add quick message');
    await enterText('Payload', '0x01, 0x03');
  });

  it('cannot be saved', () => {
    expect(getControl('Save')).toBeDisabled();
  });

  it('can be saved after one tap converts it', async () => {
    await pressControl('Convert to 01 03');

    expect(getControl('Save')).toBeEnabled();
  });

  it('is discarded only after confirmation', async () => {
    await pressAndroidBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
