import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { READ_REQUEST } from '../../../test/helpers/data/requests';
import { formatEntryText } from '../../models/terminal/logText';
import { parseHex } from '../../models/text/hex';
import { TrafficLog } from './TrafficLog';

const READ_LINE = '→ TX 01 03 00 00 00 01 84 0A | Slave 1, read 1 holding register at 0';
const RESPONSE_LINE = '← RX 01 03 02 00 FD 79 C5 | Slave 1, value 253';

async function createFixture(options = {}) {
  const bus = await connectFakeBus(options);
  const { fakeClock, serialPort, simulator } = bus.platform;
  simulator.slaves.sensor.holdingRegisters.setValues(0, [253]);
  const log = new TrafficLog(bus);
  return {
    ...bus,
    log,
    fakeClock,
    faults: bus.platform.bus.faults,
    receiveText: (text) => serialPort.receiveBytes(new TextEncoder().encode(text)),
    sendRequest: (request) => fakeClock.runUntilSettled(bus.requestQueue.send(request)),
    sendHex: async (hex) => {
      void bus.requestQueue.sendRaw(parseHex(hex));
      await fakeClock.advanceTime(200);
    },
    getLines: (mode = 'hex') =>
      log.getEntries().map((entry) => formatEntryText(entry, mode, 'zeroBased')),
  };
}

describe('Modbus traffic', () => {
  it('summarises a request and its response', async () => {
    const { sendRequest, getLines } = await createFixture();

    await sendRequest(READ_REQUEST);

    expect(getLines()).toEqual([READ_LINE, RESPONSE_LINE]);
  });

  it('keeps a response that contains a line ending on one line', async () => {
    const { platform, sendRequest, getLines } = await createFixture();
    platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [0x410d, 0x0a42]);

    await sendRequest({ ...READ_REQUEST, quantity: 2 });

    expect(getLines().slice(1)).toEqual([expect.stringMatching(/41 0D 0A 42.*16653, 2626$/)]);
  });

  it('separates an echo from the response', async () => {
    const { faults, sendRequest, getLines } = await createFixture();
    faults.hasEcho = true;

    await sendRequest(READ_REQUEST);

    expect(getLines()).toEqual([READ_LINE, '← RX 01 03 00 00 00 01 84 0A | Echo', RESPONSE_LINE]);
  });

  it('marks a frame from the wrong slave as ignored', async () => {
    const { faults, sendRequest, getLines } = await createFixture();
    faults.sendOtherSlaveFrameFirst();

    await sendRequest(READ_REQUEST);

    expect(getLines()).toEqual([
      READ_LINE,
      '← RX 02 03 02 00 FC FC 05 | Ignored: this frame with slave ID 2 answers no request from the app',
      RESPONSE_LINE,
    ]);
  });

  it('shows no values for a response with a bad CRC', async () => {
    const { faults, sendRequest, getLines } = await createFixture();
    faults.corruptNextCrc();

    await sendRequest(READ_REQUEST);

    expect(getLines().slice(1)).toEqual([
      '← RX 01 03 02 00 FC 79 C5',
      expect.stringMatching(/^INFO Slave 1: CRC error\. The response was damaged/),
    ]);
  });

  it('logs the advice for a repeated timeout once', async () => {
    const { faults, sendRequest, getLines } = await createFixture();
    faults.isSilent = true;

    await sendRequest(READ_REQUEST);
    await sendRequest(READ_REQUEST);

    expect(getLines()).toEqual([
      READ_LINE,
      'INFO Slave 1: Timeout. Nothing came back. Check the A/B wiring, the power and the slave ID.',
      READ_LINE,
      'INFO Slave 1: Timeout',
    ]);
  });

  it('reports a late response beside its bytes', async () => {
    const { faults, fakeClock, sendRequest, getLines } = await createFixture();
    faults.delayNextResponse(1300);

    await sendRequest(READ_REQUEST);
    await fakeClock.advanceTime(1000);

    expect(getLines().slice(2)).toEqual([
      expect.stringMatching(
        /^← RX 01 03 02 00 FD 79 C5 \| Slave 1 answered 3\d\d ms after the timeout$/,
      ),
    ]);
  });

  it('summarises a raw send that is a Modbus request, and its response', async () => {
    const { sendHex, getLines } = await createFixture();

    await sendHex('01 03 00 00 00 01 84 0A');

    expect(getLines()).toEqual([READ_LINE, RESPONSE_LINE]);
  });

  it('joins the response to a raw request across a pause, after a chunked echo', async () => {
    const { platform, faults, fakeClock, sendHex, getLines } = await createFixture();
    faults.isSilent = true;
    await sendHex('01 03 00 00 00 01 84 0A');

    for (const hex of ['01 03 00 00 00 01', '84 0A 01 03 02 00 FD 79', 'C5']) {
      platform.serialPort.receiveBytes(parseHex(hex));
      await fakeClock.advanceTime(200);
    }

    expect(getLines()).toEqual([READ_LINE, '← RX 01 03 00 00 00 01 84 0A | Echo', RESPONSE_LINE]);
  });

  it('splits text that follows a raw request into lines', async () => {
    const { faults, fakeClock, sendHex, receiveText, getLines } = await createFixture();
    faults.isSilent = true;
    await sendHex('01 03 00 00 00 01 84 0A');

    receiveText('ERROR\nOK\n');
    await fakeClock.advanceTime(100);

    expect(getLines('ascii').slice(1)).toEqual(['← RX ERROR<LF>', '← RX OK<LF>']);
  });

  it('does not treat the echo of a raw write as its confirmation', async () => {
    const { faults, fakeClock, sendHex, getLines } = await createFixture();
    faults.hasEcho = true;
    faults.isSilent = true;

    await sendHex('01 06 00 01 00 03 98 0B');
    await fakeClock.advanceTime(1000);

    expect(getLines().slice(1)).toEqual([
      '← RX 01 06 00 01 00 03 98 0B | Echo',
      expect.stringMatching(/^INFO Slave 1: Timeout.*Only the adapter’s echo/),
    ]);
  });

  it('splits text into lines again after a scan', async () => {
    const { requestQueue, fakeClock, receiveText, getLines } = await createFixture();
    const lock = await requestQueue.acquireLock('scan');
    await fakeClock.runUntilSettled(lock.sendProbe({ ...READ_REQUEST, slaveId: 99 }));
    lock.release();

    receiveText('a\nb\n');
    await fakeClock.advanceTime(100);

    expect(getLines('ascii').slice(1)).toEqual(['← RX a<LF>', '← RX b<LF>']);
  });
});

describe('entries', () => {
  it('logs each send on its own TX line', async () => {
    const { sendHex, getLines } = await createFixture();

    await sendHex('41');
    await sendHex('42');

    expect(getLines()).toEqual(['→ TX 41', '→ TX 42']);
  });

  it('continues a long send on further lines', async () => {
    const { log, sendHex } = await createFixture({ baudRate: 115200 });

    await sendHex('00'.repeat(600));

    expect(log.getEntries().map(({ bytes }) => bytes.length)).toEqual([256, 256, 88]);
  });

  it('drops the oldest entries beyond the limit', async () => {
    const { log, receiveText, getLines } = await createFixture();
    log.applySettings({ logLimit: 100 });

    receiveText(Array.from({ length: 1000 }, (_, index) => `${index}\n`).join(''));

    const lines = getLines('ascii');
    expect([lines.length, lines[0], lines[99]]).toEqual([100, '← RX 900<LF>', '← RX 999<LF>']);
  });

  it('applies a lower limit immediately', async () => {
    const { log, receiveText } = await createFixture();
    receiveText('x\n'.repeat(300));

    log.applySettings({ logLimit: 100 });

    expect(log.getState()).toHaveLength(100);
  });

  it('clears a line that is still arriving', async () => {
    const { log, receiveText, getLines } = await createFixture();
    receiveText('old');

    log.clear();
    receiveText('new');

    expect(getLines('ascii')).toEqual(['← RX new']);
  });

  it('notifies 10 times in a second of continuous traffic', async () => {
    const { log, fakeClock, receiveText } = await createFixture();
    const listener = jest.fn();
    log.subscribe(listener);

    for (let index = 0; index < 100; index++) {
      receiveText('line\n');
      await fakeClock.advanceTime(10);
    }

    expect(listener).toHaveBeenCalledTimes(10);
  });
});
