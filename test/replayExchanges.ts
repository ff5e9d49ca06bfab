import { connectFakeBus } from '../dev/fakes/connectFakeBus';
import { parseHex } from '../src/models/text/hex';

/**
 * Sends each exchange's request on one new connection, and delivers its chunks atMs after every
 * write of that request. pauseMs follows its result. Returns the results and the written frames.
 */
export async function replayExchanges({
  exchanges,
  baudRate = 9600,
  transport = 'usb',
  timeoutMs = 300,
  driverName = 'CdcAcmSerialDriver',
}) {
  const { platform, requestQueue } = await connectFakeBus({
    baudRate,
    transport,
    slaves: [],
    adapter: { driverName, vendorId: 0x2e8a },
  });
  const { fakeClock } = platform;
  const port = transport === 'usb' ? platform.serialPort : platform.bleSerial;
  const results = [];
  for (const { request, chunks, pauseMs = 0 } of exchanges) {
    port.writes.onWrite = () => {
      for (const { atMs, hex } of chunks) {
        fakeClock.setTimer(() => port.receiveBytes(parseHex(hex)), atMs);
      }
    };
    results.push(await fakeClock.runUntilSettled(requestQueue.send(request, { timeoutMs })));
    await fakeClock.advanceTime(pauseMs);
  }
  return { results, writtenFrames: port.writes.getHexStrings() };
}
