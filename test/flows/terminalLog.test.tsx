import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  openTab,
  pressAndroidBack,
  pressControl,
  rotateScreen,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openTerminalLog, receiveText } from '../helpers/screens/terminal';

let platform;

beforeEach(async () => {
  platform = await openTerminalLog();
});

it('shows only the bytes in the Hex display', async () => {
  await pressControl('Display: Hex');

  expect(screen.getByText(/← RX 66 69 72 73 74 0A$/)).toBeVisible();
  expect(screen.queryByText(/first/)).toBeNull();
});

it('shows an empty state when no line has the chosen direction', async () => {
  await pressControl('Filter');
  await pressControl('TX only');

  expect(screen.getByText('No matching lines')).toBeVisible();
});

it('closes the filter on Android Back', async () => {
  await pressControl('Filter');

  await pressAndroidBack();

  expect(screen.queryByLabelText('Filter by text or hex')).toBeNull();
  expect(screen.getByText(/first/)).toBeVisible();
});

it('keeps the filter when Android Back closes a screen above the Terminal', async () => {
  await pressControl('Filter');
  await pressControl('Settings');

  await pressAndroidBack();

  expect(screen.getByLabelText('Filter by text or hex')).toBeVisible();
});

it('copies the line on which a long press began', async () => {
  await runAction(() => fireEvent(screen.getByText(/first/), 'pressIn'));
  await receiveText(platform, 'second\n');

  await runAction(() => fireEvent(screen.getByText(/second/), 'longPress'));

  expect(platform.clipboard.text).toMatch(/^[\d:.]{12} ← RX 66 69 72 73 74 0A \| first<LF>$/);
});

describe('in a long log', () => {
  beforeEach(async () => {
    await receiveText(
      platform,
      Array.from({ length: 90 }, (_, index) => `line ${index};\n`).join(''),
    );
    await pressControl('Filter');
    await enterText('Filter by text or hex', 'line 50;');
    await runAction(() => fireEvent.press(screen.getByText(/line 50;/)));
    await advanceTime(0);
  });

  it('shows a tapped match with its adjacent lines', () => {
    expect(screen.getByText(/line 49;/)).toBeVisible();
    expect(screen.getByText(/line 51;/)).toBeVisible();
    expect(screen.queryByLabelText('Filter by text or hex')).toBeNull();
  });

  it('keeps the line through a change of display and a filter that does not match it', async () => {
    await pressControl('Display: ASCII');
    await pressControl('Filter');
    await enterText('Filter by text or hex', 'line 2;');
    await pressControl('Close filter');
    await advanceTime(0);

    expect(screen.getByText(/line 50;/)).toBeVisible();
  });

  it('keeps the line through a rotation', async () => {
    await rotateScreen();
    await advanceTime(0);

    expect(screen.getByText(/line 50;/)).toBeVisible();
  });
});

it('shows a received line as its text alone without timestamps and line endings', async () => {
  await pressControl('Display: ASCII');

  await selectOption('Terminal menu', 'Timestamps');
  await selectOption('Terminal menu', 'Line endings');

  expect(screen.getByText('first')).toBeVisible();
});

it('records without rendering while another tab is open', async () => {
  await openTab('Connect');
  await receiveText(platform, 'second\n');
  expect(screen.queryByText(/second/, { includeHiddenElements: true })).toBeNull();

  await openTab('Terminal');

  expect(screen.getByText(/second/)).toBeVisible();
});

it('keeps the log and the typed text through a rotation', async () => {
  await enterText('Message', 'AT+NA');

  await rotateScreen();

  expect(screen.getByText(/first/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('AT+NA');
});

it('moves the toolbar into the menu in a 200 dp high pane', async () => {
  const nativeEvent = { layout: { width: 640, height: 200 } };
  await runAction(() => fireEvent(screen.getByTestId('terminal-panes'), 'layout', { nativeEvent }));
  expect(screen.queryByLabelText('Display: ASCII')).toBeNull();

  await pressControl('Terminal menu');
  await pressControl('Display: ASCII');

  expect(screen.queryByText('66 69 72 73 74 0A')).toBeNull();
});

it('keeps the toolbar beside the log on a phone in landscape', async () => {
  const nativeEvent = { layout: { width: 640, height: 200 } };

  await rotateScreen();
  await runAction(() => fireEvent(screen.getByTestId('terminal-panes'), 'layout', { nativeEvent }));

  expect(screen.getByLabelText('Pause autoscroll')).toBeVisible();
});

it('shows the summary of a Modbus frame without its ASCII', async () => {
  await connectUsbAdapter('CP210x');
  await openTab('Modbus');
  await selectOption('Function', /^04 /);
  await enterText('Quantity', '2');
  await pressControl('Send');
  await advanceTime(1000);

  await openTab('Terminal');

  expect(screen.getAllByText(/^Slave 1, values/)[0]).toBeVisible();
  // The response's ASCII would start with three dots and the C (0x43) of a mains voltage.
  expect(screen.queryByText(/\.{3}C/)).toBeNull();
});

it.each([
  ['an incomplete colour sequence', 'T=25\x1b[0', /T=25<ESC>\[0$/],
  ['a cursor movement', 'T=25\x1b[2;10H60\n', /T=25 60<LF>$/],
  ['a cleared screen', 'T=25\x1b[2J60\n', /T=25 60<LF>$/],
  ['an erased line', 'T=25\x1b[2K60\n', /T=25 60<LF>$/],
  ['a restored cursor', 'T=25\x1b860\n', /T=25 60<LF>$/],
])('adds no digits to a number beside %s', async (_title, text, expectedPattern) => {
  await receiveText(platform, text);

  expect(screen.getByText(/T=25/)).toHaveTextContent(expectedPattern);
});

it('filters by the name of a control character', async () => {
  await pressControl('Filter');
  await enterText('Filter by text or hex', 'first<LF>');

  expect(screen.getByText(/first<LF>/)).toBeVisible();
});

it.each([
  ['a cursor movement', 'T=25\x1b[2;10H60\n', '25 60'],
  ['an erase to the end of the line', 'T=\x1b[31m\x1b[K25\n', 'T=25'],
])('filters by the displayed text across %s', async (_title, text, query) => {
  await receiveText(platform, text);

  await pressControl('Filter');
  await enterText('Filter by text or hex', query);

  expect(screen.getByText(/T=25/)).toBeVisible();
});
