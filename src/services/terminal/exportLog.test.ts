import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { exportLog } from './exportLog';

const EPOCH_MS = new Date(2026, 0, 15, 23, 59, 59, 7).getTime();
const USB_LINK = { device: 'CH340 (USB)', serialSettings: '9600 8N1' };

async function exportText(entries) {
  const platform = createFakePlatform();
  platform.fakeClock.setEpochMs(EPOCH_MS + 5000);
  await platform.fakeClock.runUntilSettled(exportLog(platform, entries, 'zeroBased'));
  return platform.cacheFiles.readText('Twinlead-log-2026-01-16-000004.txt');
}

it('states the date, the device and the serial settings above the lines', async () => {
  const text = await exportText([
    { id: 0, ts: EPOCH_MS, dir: 'tx', bytes: 'AT\r\n', link: USB_LINK },
    { id: 1, ts: EPOCH_MS + 1000, dir: 'info', bytes: '', note: 'Slave 1: Timeout' },
  ]);

  expect(text.split('\n')).toEqual([
    'Twinlead terminal log',
    'Exported: 2026-01-16 00:00:04',
    'Device: CH340 (USB)',
    'Serial settings: 9600 8N1',
    '',
    '2026-01-15 23:59:59.007 → TX 41 54 0D 0A | AT<CR><LF>',
    '2026-01-16 00:00:00.007 INFO Slave 1: Timeout',
    '',
  ]);
});

it('reports each device once, with serial settings only for USB', async () => {
  const links = [
    USB_LINK,
    { ...USB_LINK, serialSettings: '115200 8N1' },
    { device: 'HMSoft (BLE)', serialSettings: '' },
  ];

  const text = await exportText(
    links.map((link, id) => ({ id, ts: EPOCH_MS, dir: 'rx', bytes: 'a', link })),
  );

  expect(text).toContain(
    'Device: CH340 (USB)\nSerial settings: 9600 8N1, 115200 8N1\nDevice: HMSoft (BLE)\n\n',
  );
});

it('writes every line of a log that takes several batches', async () => {
  const notes = Array.from({ length: 2500 }, (_, index) => `line ${index}`);

  const text = await exportText(
    notes.map((note, id) => ({ id, ts: EPOCH_MS, dir: 'info', bytes: '', note })),
  );

  expect(text.match(/line \d+/g)).toEqual(notes);
});
