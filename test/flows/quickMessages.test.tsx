import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createMessage } from '../helpers/data/quickMessages';
import {
  advanceTime,
  enterText,
  getControl,
  longPressControl,
  openTab,
  pressAndroidBack,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/screens/app';
import { readSavedData } from '../helpers/services/storage';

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

it.each([
  ['scrolls to a message saved from the Builder', ['Save as quick message', 'Save'], 1],
  ['does not scroll without a new message', [], 0],
])('%s when the Quick tab first opens', async (_name, controlNames, expectedScrollCount) => {
  await renderApp({ quickMessages: [createMessage('A', [{ text: 'A' }])] });
  await pressControls('Modbus tab', ...controlNames);
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

  await openTab('Quick');
  await advanceTime(500);

  expect(scrollToEnd).toHaveBeenCalledTimes(expectedScrollCount);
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

it('inserts a duplicate right after its original', async () => {
  const platform = await renderApp({
    quickMessages: ['A', 'B'].map((text) => createMessage(text, [{ text }])),
  });
  await openTab('Quick');

  await selectOption('Options for A', 'Duplicate');

  const messages = await readSavedData(platform, 'quickMessages');
  expect(messages.map(({ name }) => name)).toEqual(['A', 'A (2)', 'B']);
});

it('shows the end of a long name', async () => {
  const name = 'Start the second circulation pump of the north boiler house (2)';
  await renderApp({ quickMessages: [createMessage(name, [{ text: 'A' }])] });

  await openTab('Quick');

  expect(screen.getByText('Start the second circulation pump… house (2)')).toBeVisible();
});

describe('a change of type that would remove a payload', () => {
  beforeEach(async () => {
    await renderApp({ quickMessages: [createMessage('Hello', [{ text: 'AT' }])] });
    await openTab('Quick');
    await selectOption('Options for Hello', 'Edit');
    await pressControl('Type: Modbus');
  });

  it('asks for confirmation', () => {
    expect(screen.getByText(/^Step 1 cannot be converted/)).toBeOnTheScreen();
  });

  it('keeps the payload after Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.getByLabelText('Payload')).toHaveDisplayValue('AT');
  });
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
