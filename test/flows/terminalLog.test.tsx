import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  openTab,
  pressControl,
  renderApp,
  rotateScreen,
  runAction,
  selectOption,
} from '../helpers/screens/app';

let platform;

async function receiveText(text) {
  await runAction(() => platform.serialPort.receiveBytes(new TextEncoder().encode(text)));
  await advanceTime(100);
}

function scrollLog(offset) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 400, height: 2000 },
    layoutMeasurement: { width: 400, height: 600 },
  };
  return runAction(() => fireEvent.scroll(screen.getByLabelText('Log'), { nativeEvent }));
}

beforeEach(async () => {
  platform = await renderApp({ settings: { logLimit: 100 } });
  await connectUsbAdapter();
  await receiveText('first\n');
});

it('shows only the bytes in the Hex display', async () => {
  await pressControl('Display: Hex');

  expect(screen.getByText(/← RX 66 69 72 73 74 0A$/)).toBeVisible();
  expect(screen.queryByText(/first/)).toBeNull();
});

it('pauses autoscroll after a scroll, until Newest is tapped', async () => {
  await scrollLog(200);
  await receiveText('second\n');
  expect(screen.queryByText(/second/)).toBeNull();

  await pressControl('Go to newest');

  expect(screen.getByText(/second/)).toBeVisible();
});

it('adds no rows after Pause autoscroll', async () => {
  await pressControl('Pause autoscroll');

  await receiveText('second\n');

  expect(screen.queryByText(/second/)).toBeNull();
});

it('resumes autoscroll when scrolled back to the newest row', async () => {
  await scrollLog(200);
  await receiveText('second\n');

  await scrollLog(0);

  expect(screen.getByText(/second/)).toBeVisible();
});

it('filters the paused rows, even after the log limit has evicted them', async () => {
  await scrollLog(200);
  await receiveText('flood\n'.repeat(500));

  await pressControl('Filter');
  await enterText('Filter by text or hex', 'FIRST');
  await scrollLog(0);

  expect(screen.getByText(/first/)).toBeVisible();
  expect(screen.queryByText(/flood|Connected to/)).toBeNull();
});

it('shows an empty state when no line has the chosen direction', async () => {
  await pressControl('Filter');
  await pressControl('TX only');

  expect(screen.getByText('No matching lines')).toBeVisible();
});

it('copies the line on which a long press began', async () => {
  await runAction(() => fireEvent(screen.getByText(/first/), 'pressIn'));
  await receiveText('second\n');

  await runAction(() => fireEvent(screen.getByText(/second/), 'longPress'));

  expect(platform.clipboard.text).toMatch(/^[\d:.]{12} ← RX 66 69 72 73 74 0A \| first<LF>$/);
});

it('clears a paused log', async () => {
  await pressControl('Pause autoscroll');

  await pressControl('Terminal menu');
  await pressControl('Clear log');
  await pressControl('Clear');

  expect(screen.getByText('No traffic yet')).toBeVisible();
});

it('exports the log through the share sheet', async () => {
  await pressControl('Terminal menu');
  await pressControl('Export log');

  expect(platform.shareSheet.sharedFiles).toMatchObject([
    { mimeType: 'text/plain', text: expect.stringContaining('| first<LF>\n') },
  ]);
});

it('exports the paused lines that the log limit has evicted, and marks the gap', async () => {
  await scrollLog(200);
  await receiveText('flood\n'.repeat(500));

  await selectOption('Terminal menu', 'Export log');

  expect(platform.shareSheet.sharedFiles[0].text).toMatch(
    /first<LF>\n.* INFO The log limit dropped 400 lines here\n(.*flood<LF>\n){100}$/,
  );
});

it('omits a device that never connected from the export', async () => {
  platform.serialPort.isPermissionDenied = true;
  await connectUsbAdapter('CP210x');
  await openTab('Terminal');

  await selectOption('Terminal menu', 'Export log');

  expect(platform.shareSheet.sharedFiles[0].text.match(/^Device: .*/gm)).toEqual([
    'Device: CH340 (USB)',
  ]);
});

it('exports the text as received, without duplicating a line that was incomplete at the pause', async () => {
  await enterText('Message', 'AT');
  await pressControl('Send');
  await receiveText('25°');
  await pressControl('Pause autoscroll');
  await receiveText('C\r\n');

  await selectOption('Terminal menu', 'Export received text');

  expect(platform.shareSheet.sharedFiles[0].text).toBe('first\n25°C\r\n');
});

it('finds a line that was sent after the pause', async () => {
  await pressControl('Pause autoscroll');
  await enterText('Message', 'ping');
  await pressControl('Send');
  await advanceTime(200);

  await pressControl('Filter');
  await enterText('Filter by text or hex', 'ping');

  expect(screen.getByText(/→ TX ping/)).toBeVisible();
});

it('shows the first traffic of a log that was paused while empty', async () => {
  await selectOption('Terminal menu', 'Clear log');
  await pressControl('Clear');
  await pressControl('Pause autoscroll');

  await receiveText('second\n');

  expect(screen.getByText(/second/)).toBeVisible();
});

it('counts the lines that have arrived since the pause', async () => {
  await pressControl('Pause autoscroll');

  await receiveText('second\nthird\n');

  expect(screen.getByText('2 new')).toBeVisible();
});

describe('in a long log', () => {
  beforeEach(async () => {
    await receiveText(Array.from({ length: 90 }, (_, index) => `line ${index};\n`).join(''));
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
});

it('shows a received line as its text alone without timestamps and line endings', async () => {
  await pressControl('Display: ASCII');

  await selectOption('Terminal menu', 'Timestamps');
  await selectOption('Terminal menu', 'Line endings');

  expect(screen.getByText('first')).toBeVisible();
});

it('records without rendering while another tab is open', async () => {
  await openTab('Connect');
  await receiveText('second\n');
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
