import { screen } from '@testing-library/react-native';

import {
  connectUsbAdapter,
  enterText,
  openTab,
  pressControl,
  pressControls,
  selectOption,
} from '../helpers/screens/app';
import { openTerminalLog, receiveText, scrollLog } from '../helpers/screens/terminal';

let platform;

beforeEach(async () => {
  platform = await openTerminalLog();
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
  await receiveText(platform, 'flood\n'.repeat(500));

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
  await receiveText(platform, '25°');
  await pressControl('Pause autoscroll');
  await receiveText(platform, 'C\r\n');

  await selectOption('Terminal menu', 'Export received text');

  expect(platform.shareSheet.sharedFiles[0].text).toBe('first\n25°C\r\n');
});

it('counts only received lines in the notice of a text export', async () => {
  await selectOption('Terminal menu', 'Export received text');

  expect(screen.getByText('Exporting 1 line…')).toBeOnTheScreen();
});

it.each([
  ['Disconnect', ['Connect tab', 'Disconnect', 'Terminal tab']],
  ['a change of the baud rate', [/^Connected · USB/, 'Baud rate', '19200', 'Close']],
])('names the link of a line that was incomplete at %s', async (_title, names) => {
  await pressControls('Terminal menu', 'Clear log', 'Clear');
  await receiveText(platform, 'login: ');

  await pressControls(...names, 'Terminal menu', 'Export log');

  expect(platform.shareSheet.sharedFiles[0].text).toContain(
    'Device: CH340 (USB)\nSerial settings: 9600 8N1',
  );
});
