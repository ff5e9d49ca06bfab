import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { exportLog } from './exportLog';

const EPOCH_MS = new Date(2026, 0, 15, 23, 59, 59, 7).getTime();

async function exportText(entries, transport = 'usb') {
  const { platform, connection } = await connectFakeBus({ transport });
  platform.fakeClock.setEpochMs(EPOCH_MS + 5000);
  await platform.fakeClock.runUntilSettled(
    exportLog(platform, entries, connection.getState(), 'zeroBased'),
  );
  return platform.cacheFiles.readText('Twinlead-log-2026-01-16-000004.txt');
}

it('states the date, the device and the serial settings above the lines', async () => {
  const text = await exportText([
    { id: 0, ts: EPOCH_MS, dir: 'tx', bytes: 'AT\r\n' },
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

it('omits the serial settings for BLE', async () => {
  expect(await exportText([], 'ble')).toMatch(/Device: HMSoft \(BLE\)\n\n$/);
});

it('writes every line of a log that takes several batches', async () => {
  const notes = Array.from({ length: 2500 }, (_, index) => `line ${index}`);

  const text = await exportText(
    notes.map((note, id) => ({ id, ts: EPOCH_MS, dir: 'info', bytes: '', note })),
  );

  expect(text.match(/line \d+/g)).toEqual(notes);
});
