import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { createFakePlatform } from './createFakePlatform';

function collectChunks(transport) {
  const chunks = [];
  transport.on('data', (bytes) => chunks.push(Buffer.from(bytes)));
  return chunks;
}

it('reads 25.3 °C from the sensor through the CH340 at 19200 baud', async () => {
  const { serialPort, fakeClock } = createFakePlatform();
  const chunks = collectChunks(serialPort);
  await serialPort.open(serialPort.getDeviceId(), { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 });

  await serialPort.write(Uint8Array.of(0x01, 0x03, 0x00, 0x00, 0x00, 0x01, 0x84, 0x0a));
  await fakeClock.advanceTime(100);

  expect(Buffer.concat(chunks).toString('hex')).toBe('01030200fd79c5');
});

it('reads the sensor through the HM-10 while the app is in the background', async () => {
  const { bleSerial, simulator, fakeClock, lifecycle } = createFakePlatform();
  const chunks = collectChunks(bleSerial);
  await bleSerial.connect(simulator.bleModules.hm10.id);

  await bleSerial.write(Uint8Array.of(0x01, 0x03, 0x00, 0x00, 0x00, 0x01, 0x84, 0x0a));
  lifecycle.enterBackground();
  await fakeClock.advanceTime(100);

  expect(Buffer.concat(chunks).toString('hex')).toBe('01030200fd79c5');
});

it('answers AT on the NUS module', async () => {
  const { bleSerial, simulator, fakeClock } = createFakePlatform();
  const chunks = collectChunks(bleSerial);
  await bleSerial.connect(simulator.bleModules.nus.id);

  await bleSerial.write(Uint8Array.of(0x41, 0x54, 0x0d, 0x0a));
  await fakeClock.advanceTime(100);

  expect(chunks.map(String)).toEqual(['OK\r\n']);
});

it('stops the log of the ESP32 when the link is lost', async () => {
  const { bleSerial, simulator, fakeClock } = createFakePlatform();
  const chunks = collectChunks(bleSerial);
  await bleSerial.connect(simulator.bleModules.esp32.id);

  await fakeClock.advanceTime(100);
  bleSerial.dropLink();

  expect(chunks.map(String)).toEqual([
    '\x1b[0;32mI (50) sensor: temperature 25°C, humidity 48%\x1b[0m\r\n',
  ]);
  expect(fakeClock.getPendingTimerCount()).toBe(0);
});

it('receives the exchanges of the second master on the FTDI adapter', async () => {
  const { serialPort, simulator, fakeClock } = createFakePlatform();
  const chunks = collectChunks(serialPort);
  const config = { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 };
  await serialPort.open(serialPort.getDeviceId('ftdi'), config);

  simulator.secondMaster.startPolling();
  await fakeClock.advanceTime(400);

  expect(Buffer.concat(chunks).toString('hex')).toMatch(/^250400010002.{4}25040400fd.{8}$/);
});

it('leaves a truncated file when the store crashes in a write', async () => {
  const { documentFiles } = createFakePlatform();
  documentFiles.crashAtOperation(2);

  await documentFiles.writeText('first', 'abcd');
  await expect(documentFiles.writeText('second', 'abcd')).rejects.toThrow('crash');
  await expect(documentFiles.deleteFile('first')).rejects.toThrow('crash');

  expect(documentFiles.getTexts()).toEqual({ first: 'abcd', second: 'ab' });
});
