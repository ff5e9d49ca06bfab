import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { parseHex } from '../../models/text/hex';
import { RecordingStorage } from '../recording/RecordingStorage';
import { createSavedDataStores } from '../storage/savedDataStores';
import { LogCapture } from './LogCapture';
import { TrafficLog } from './TrafficLog';

const TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]{12}[+-]\d\d:\d\d /gm;

async function startCapture() {
  const bus = await connectFakeBus();
  const { platform } = bus;
  const trafficLog = new TrafficLog(bus);
  trafficLog.applySettings({ logLimit: 100 });
  const storage = new RecordingStorage(platform);
  const capture = new LogCapture({ ...bus, trafficLog }, storage, createSavedDataStores().settings);
  capture.start();

  /** Returns the file without its timestamps. */
  async function readCapture() {
    await platform.fakeClock.advanceTime(0);
    const [{ name }] = await storage.listRecordings();
    return (await platform.recordingFiles.readText(name)).replace(TIME_PATTERN, '');
  }
  const receiveText = (text) => platform.serialPort.receiveBytes(new TextEncoder().encode(text));
  return { ...bus, ...platform, storage, capture, receiveText, readCapture };
}

it('writes text as it arrived, frames as hex, and an unfinished line', async () => {
  const { requestQueue, fakeClock, capture, receiveText, readCapture } = await startCapture();
  receiveText('\x1b[32m25°C\x1b[0m\r\n');
  await fakeClock.runUntilSettled(
    requestQueue.send({ slaveId: 1, fc: 3, address: 0, quantity: 1, values: null }),
  );
  receiveText('login: ');

  capture.stop();

  expect((await readCapture()).split('\n')).toEqual([
    'INFO Capture started: CH340 at 9600 8N1',
    '← RX \x1b[32m25°C\x1b[0m\r',
    '→ TX 01 03 00 00 00 01 84 0A | Slave 1, read 1 holding register at 0',
    '← RX 01 03 02 00 FD 79 C5 | Slave 1, value 253',
    '← RX login: ',
    'INFO Capture ended',
    '',
  ]);
});

it.each(['E0 81 90', 'ED A0 80', 'F0 80 81 82', 'F4 90 80 80'])(
  'writes %s, which resembles UTF-8 but is invalid, as hex',
  async (hex) => {
    const { serialPort, capture, readCapture } = await startCapture();
    serialPort.receiveBytes(parseHex(hex));

    capture.stop();

    expect(await readCapture()).toContain(`← RX ${hex}\n`);
  },
);

it('keeps every line beyond the log limit', async () => {
  const { capture, receiveText, readCapture } = await startCapture();
  const lines = Array.from({ length: 1000 }, (_, index) => `line ${index}`);

  receiveText(`${lines.join('\n')}\n`);
  capture.stop();

  expect((await readCapture()).match(/line \d+/g)).toEqual(lines);
});

it('saves its buffered lines when the app enters the background', async () => {
  const { lifecycle, receiveText, readCapture } = await startCapture();
  receiveText('last words\n');

  lifecycle.enterBackground();

  expect(await readCapture()).toContain('last words');
});

it('saves a line without a line ending after a silence, without waiting for more data', async () => {
  const { fakeClock, receiveText, readCapture } = await startCapture();
  for (const text of ['Brownout ', 'detector ', 'was trig']) {
    receiveText(text);
    await fakeClock.advanceTime(900);
  }

  await fakeClock.advanceTime(2000);

  expect(await readCapture()).toContain('← RX Brownout detector was trig\n');
});

it('continues in the same file after an unplug and Reconnect', async () => {
  const { serialPort, connection, capture, receiveText, readCapture } = await startCapture();
  serialPort.unplugAdapter();
  serialPort.replugAdapter();
  await connection.reconnect();

  receiveText('booted\n');
  capture.stop();

  expect(await readCapture()).toMatch(/Capture started.*unplugged.*booted/s);
});

it('ends with Disconnect, and is listed with its duration', async () => {
  const { connection, fakeClock, storage } = await startCapture();
  await fakeClock.advanceTime(5000);

  await connection.disconnect();
  await fakeClock.advanceTime(0);

  expect(await storage.listRecordings()).toMatchObject([
    { kind: 'capture', profileName: 'CH340 capture', durationMs: 5000, isOpen: false },
  ]);
});
