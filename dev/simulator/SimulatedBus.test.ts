import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { formatHex, parseHex } from '../../src/models/text/hex';
import { FakeClock } from '../fakes/FakeClock';
import { createSimpleSlave } from './simpleSlave';
import { SimulatedBus } from './SimulatedBus';

const READ_REQUEST = '01 03 00 00 00 01 84 0A';
const READ_RESPONSE = '01 03 02 00 FD 79 C5';

function createBus(slaveOptions = {}, portOptions = {}) {
  const clock = new FakeClock();
  const slave = createSimpleSlave(1, { ranges: [[0, 99]], ...slaveOptions });
  slave.holdingRegisters.setValues(0, [253]);
  const bus = new SimulatedBus(clock, [slave]);
  const openPort = (options = {}) => {
    const chunks = [];
    const port = bus.openPort({
      config: DEFAULT_SERIAL_CONFIG,
      latencyTimerMs: 0,
      packetSize: 62,
      onData: (bytes) => chunks.push({ bytes, timeMs: clock.getMonotonicMs() }),
      ...options,
    });
    const writeHex = (hex) => port.write(parseHex(hex));
    const takeHex = () =>
      formatHex(Uint8Array.from(chunks.splice(0).flatMap(({ bytes }) => [...bytes])));
    const sendRequest = async (hex) => {
      writeHex(hex);
      await clock.advanceTime(500);
      return takeHex();
    };
    return { chunks, writeHex, takeHex, sendRequest };
  };
  return { clock, bus, slave, openPort, ...openPort(portOptions) };
}

describe('timing', () => {
  it('ends a response after 15 characters and the turnaround', async () => {
    const { clock, chunks, writeHex } = createBus({ turnaroundMs: 20 });
    writeHex(READ_REQUEST);
    await clock.advanceTime(100);

    expect(chunks.at(-1).timeMs).toBeCloseTo(35.625);
    expect(clock.getPendingTimerCount()).toBe(0);
  });

  it('buffers bytes until the latency timer expires', async () => {
    const { clock, chunks, writeHex } = createBus({ turnaroundMs: 20 }, { latencyTimerMs: 16 });
    writeHex(READ_REQUEST);
    await clock.advanceTime(100);

    expect(chunks.map(({ timeMs, bytes }) => `${bytes.length} at ${timeMs}`)).toEqual([
      '3 at 32',
      '4 at 48',
    ]);
  });

  it('concatenates writes that are less than a frame gap apart', async () => {
    const { writeHex, sendRequest } = createBus();
    writeHex('01 03 00');

    expect(await sendRequest('00 00 01 84 0A')).toBe(READ_RESPONSE);
  });

  it.each([
    [false, READ_RESPONSE],
    [true, `${READ_RESPONSE} ${READ_RESPONSE}`],
  ])(
    'with queuesRequests=%s, answers a request while busy: %s',
    async (queuesRequests, expected) => {
      const { clock, bus, writeHex, sendRequest } = createBus({ queuesRequests });
      bus.faults.delayNextResponse(300);
      writeHex(READ_REQUEST);
      await clock.advanceTime(100);

      expect(await sendRequest(READ_REQUEST)).toBe(expected);
    },
  );
});

describe('the shared wire', () => {
  it('drops a response and a request that collide', async () => {
    const { clock, writeHex, sendRequest } = createBus();
    writeHex(READ_REQUEST);
    await clock.advanceTime(18);

    expect(await sendRequest(READ_REQUEST)).toBe('');
  });

  it('corrupts the responses of two slaves with one ID', async () => {
    const { bus, sendRequest } = createBus();
    bus.slaves.push(createSimpleSlave(1, { turnaroundMs: 12.5 }));

    expect(await sendRequest(READ_REQUEST)).toMatch(/^01 03 (?!02)/);
  });

  it('ignores a request at other serial settings', async () => {
    const { sendRequest } = createBus({
      serialConfig: { ...DEFAULT_SERIAL_CONFIG, parity: 'even' },
    });

    expect(await sendRequest(READ_REQUEST)).toBe('');
  });

  it('delivers both directions to a listener', async () => {
    const { openPort, sendRequest } = createBus();
    const listener = openPort();

    await sendRequest(READ_REQUEST);

    expect(listener.takeHex()).toBe(`${READ_REQUEST} ${READ_RESPONSE}`);
  });

  it('delivers corrupted bytes to a listener at another baud rate', async () => {
    const { openPort, sendRequest } = createBus();
    const listener = openPort({ config: { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 } });

    await sendRequest(READ_REQUEST);

    expect(listener.takeHex()).toBe('83 F2 CF 84 B9 8A 13 F0 83 F2 8B 84 1F DA 31');
  });

  it('executes a broadcast without answering', async () => {
    const { slave, sendRequest } = createBus();

    expect(await sendRequest('00 06 00 05 12 34 95 6D')).toBe('');
    expect(slave.holdingRegisters.getValue(5)).toBe(0x1234);
  });
});

describe('faults', () => {
  it.each([
    ['corruptNextCrc', [], '01 03 02 00 FC 79 C5'],
    ['dropNextResponse', [], ''],
    ['truncateNextResponse', [3], '01 03 02'],
    ['rejectNextRequest', [4], '01 83 04 40 F3'],
    ['addLeadingNoise', [], `00 FF ${READ_RESPONSE}`],
    ['addTrailingByte', [], `${READ_RESPONSE} 00`],
    ['sendOtherSlaveFrameFirst', [], `02 03 02 00 FC FC 05 ${READ_RESPONSE}`],
  ])('applies %s to one response', async (name, parameters, expected) => {
    const { bus, sendRequest } = createBus();
    bus.faults[name](...parameters);

    expect(await sendRequest(READ_REQUEST)).toBe(expected);
    expect(await sendRequest(READ_REQUEST)).toBe(READ_RESPONSE);
  });

  it('echoes the request before the response', async () => {
    const { bus, sendRequest } = createBus();
    bus.faults.hasEcho = true;

    expect(await sendRequest(READ_REQUEST)).toBe(`${READ_REQUEST} ${READ_RESPONSE}`);
  });
});
