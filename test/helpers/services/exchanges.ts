import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { executeRequest } from '../../../dev/simulator/executeRequest';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { appendCrc } from '../../../src/modbus/framing/crc';
import { formatHex, parseHex } from '../../../src/models/text/hex';

/**
 * Sends each exchange's request on one new connection, and delivers its chunks atMs after every
 * write of that request. pauseMs follows its result. A check that the queue adds is answered after
 * the chunks that are still due, as by a slave that works in order, and echoed if hasEcho is true.
 * Returns the results and the frames that were written for the requests themselves.
 */
export async function replayExchanges({
  exchanges,
  baudRate = 9600,
  transport = 'usb',
  timeoutMs = 300,
  driverName = 'CdcAcmSerialDriver',
  hasEcho = false,
  answersChecks = true,
}) {
  const { platform, requestQueue } = await connectFakeBus({
    baudRate,
    transport,
    slaves: [],
    adapter: { driverName, vendorId: 0x2e8a },
  });
  const { fakeClock } = platform;
  const port = transport === 'usb' ? platform.serialPort : platform.bleSerial;
  let lastDueMs = 0;

  function scheduleBytes(bytes, delayMs: number) {
    lastDueMs = Math.max(lastDueMs, fakeClock.getMonotonicMs() + delayMs);
    fakeClock.setTimer(() => port.receiveBytes(bytes), delayMs);
  }

  function answerCheck(frame: Uint8Array) {
    const delayMs = Math.max(0, lastDueMs - fakeClock.getMonotonicMs()) + 30;
    if (hasEcho) {
      scheduleBytes(frame, 8);
    }
    if (answersChecks) {
      const pdu = executeRequest(createSimpleSlave(frame[0]), frame.subarray(1, -2), 0);
      scheduleBytes(appendCrc([frame[0], ...pdu]), delayMs);
    }
  }

  const results = [];
  const writtenFrames = [];
  for (const { request, chunks, pauseMs = 0 } of exchanges) {
    const unsubscribe = requestQueue.on('transmit', (frame, transmittedRequest) => {
      if (transmittedRequest === request) {
        writtenFrames.push(formatHex(frame));
        chunks.forEach(({ atMs, hex }) => scheduleBytes(parseHex(hex), atMs));
      } else {
        answerCheck(frame);
      }
    });
    results.push(await fakeClock.runUntilSettled(requestQueue.send(request, { timeoutMs })));
    unsubscribe();
    await fakeClock.advanceTime(pauseMs);
  }
  return { results, writtenFrames };
}
