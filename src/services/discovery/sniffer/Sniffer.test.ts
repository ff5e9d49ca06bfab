import { connectFakeBus } from '../../../../dev/fakes/connectFakeBus';
import { SecondMaster } from '../../../../dev/simulator/SecondMaster';
import { playTraffic, type TrafficStep } from '../../../../test/helpers/services/listening';
import { appendCrc } from '../../../modbus/framing/crc';
import { getLatestValues } from '../../../models/discovery/busTraffic';
import { Sniffer } from './Sniffer';

const READ_0 = '01 03 00 00 00 01';
const READ_9 = '01 03 00 09 00 01';
const VALUE_253 = '01 03 02 00 FD';
const READ_24_COILS = '05 01 00 00 00 18';
/** Also a valid read of 5 coils at 0x0305. */
const VALUES_24_COILS = '05 01 03 05 00 05';
const WRITE = '01 06 00 05 00 07';

async function startSniffer() {
  const services = await connectFakeBus();
  const { fakeClock, bus } = services.platform;
  const sniffer = new Sniffer(services);
  await sniffer.start();
  const receiveTraffic = async (...steps: TrafficStep[]) => {
    await playTraffic(services.platform, [...steps, 6000]);
    return sniffer.getState().entries.map(({ status }) => status);
  };
  const getValuesByAddress = () =>
    Object.fromEntries(
      sniffer.getState().slaves[0].ranges.map((range) => [range.address, getLatestValues(range)]),
    );
  const startMaster = (baudRate: number, parity: 'even' | 'odd') =>
    new SecondMaster(fakeClock, bus, { baudRate, dataBits: 8, parity, stopBits: 1 }, [
      { slaveId: 1, fc: 3, address: 0, quantity: 2, values: null },
    ]).startPolling();
  return { ...services, sniffer, receiveTraffic, getValuesByAddress, startMaster };
}

it.each([
  ['a read and its response', [READ_0, VALUE_253], ['ok']],
  ['a slow response', [READ_0, 1300, VALUE_253], ['ok']],
  ['an exception', [READ_0, '01 83 02'], ['exception']],
  ['a request without a response', [READ_0], ['unanswered']],
  ['a response without a request', [VALUE_253], ['unpaired']],
  ['another slave’s response', [READ_0, '02 03 02 00 FD'], ['unpaired', 'unanswered']],
  [
    'a response after the master’s next request',
    [READ_0, 500, READ_24_COILS, VALUE_253],
    ['unanswered', 'late', 'unanswered'],
  ],
  ['a bad CRC', [READ_0, [1, 3, 2, 0, 0xfd, 0x79, 0xc4]], ['corrupt']],
  ['a write and its confirmation', [WRITE, 20, WRITE], ['ok']],
  [
    'writes to two addresses by a master with a short timeout',
    [500, WRITE, 100, '01 06 00 06 00 01'],
    ['unanswered', 'unanswered'],
  ],
  ['a write and its retry', [500, WRITE, 500, WRITE], ['unanswered', 'unanswered']],
  [
    'a write and two retries',
    [500, WRITE, 500, WRITE, 500, WRITE, 500, READ_0, VALUE_253],
    ['unanswered', 'unanswered', 'unanswered', 'ok'],
  ],
  ['a write and its confirmed retry', [500, WRITE, 500, WRITE, 20, WRITE], ['unanswered', 'ok']],
  [
    'a slow copy of a write, after which the master does not wait',
    [500, WRITE, 300, WRITE, 20, READ_0, VALUE_253],
    ['uncertain', 'ok'],
  ],
  ['a broadcast after a response', [READ_0, VALUE_253, '00 06 00 05 00 07'], ['ok', 'broadcast']],
  ['a read and its answered retry', [READ_0, 500, READ_0, VALUE_253], ['unanswered', 'ok']],
  ['a coil response of request length', ['01 01 00 00 00 18', '01 01 03 05 00 01'], ['ok']],
  [
    'the retry of a coil read that resembles its response',
    ['01 01 03 00 00 18', 300, '01 01 03 00 00 18'],
    ['unanswered', 'unanswered'],
  ],
  ['24 coils that read as a request, after 80 ms', [READ_24_COILS, 80, VALUES_24_COILS], ['ok']],
  [
    '24 coils from a slave that is known to be slow',
    ['05 03 00 00 00 01', 400, '05 03 02 00 FD', READ_24_COILS, 420, VALUES_24_COILS],
    ['ok', 'ok'],
  ],
  [
    'the same bytes as a request that has been answered before',
    [VALUES_24_COILS, '05 01 01 1F', READ_24_COILS, 100, VALUES_24_COILS, '05 01 01 1F'],
    ['ok', 'unanswered', 'ok'],
  ],
  ['the first slow response of 24 coils', [READ_24_COILS, 400, VALUES_24_COILS], ['uncertain']],
  [
    'the first slow response of 24 coils, and the next exchange',
    [READ_24_COILS, 400, VALUES_24_COILS, 20, READ_0, VALUE_253],
    ['uncertain', 'ok'],
  ],
  [
    'the first slow response of 24 coils, and a stray byte',
    [READ_24_COILS, 400, VALUES_24_COILS, [0xff]],
    ['uncertain', 'unreadable'],
  ],
  [
    'the same bytes after a timeout, as a request that is then answered',
    [READ_24_COILS, 400, VALUES_24_COILS, 20, '05 01 01 1F'],
    ['unanswered', 'ok'],
  ],
  ['a truncated response', [READ_0, [1, 3, 2, 0, 0xfd]], ['truncated']],
  ['a response of three bytes', [READ_0, [1, 3, 2], 250, READ_9, VALUE_253], ['truncated', 'ok']],
  ['a corrupt exception', [READ_0, [1, 0x83, 2, 0, 0]], ['corrupt']],
  ['a vendor function code', ['01 42', '01 42'], ['ok']],
  ['a stray byte before a response', [READ_0, [0xff], VALUE_253], ['unreadable', 'ok']],
])('classifies %s', async (_, steps, expected) => {
  const { receiveTraffic } = await startSniffer();

  expect(await receiveTraffic(...steps)).toEqual(expected);
});

it('does not attribute a late response to the next read of the same length', async () => {
  const { receiveTraffic, getValuesByAddress } = await startSniffer();

  await receiveTraffic(READ_0, 500, READ_9, VALUE_253, READ_0, '01 03 02 00 09');

  expect(getValuesByAddress()).toEqual({ 0: [], 9: [] });
});

it('does not attribute the response to a corrupt request to the request before it', async () => {
  const { receiveTraffic, getValuesByAddress } = await startSniffer();

  await receiveTraffic(READ_0, 500, [1, 3, 0, 9, 0, 1, 0x55, 0x55], VALUE_253);

  expect(getValuesByAddress()).toEqual({ 0: [] });
});

it('does not count a corrupt or truncated response as answered', async () => {
  const { receiveTraffic, sniffer } = await startSniffer();

  await receiveTraffic(READ_0, [1, 3, 2, 0, 0xfd, 0, 0], READ_0, [1, 3, 2, 0], READ_0, VALUE_253);

  expect(sniffer.getState().slaves).toMatchObject([
    { requestCount: 3, responseCount: 1, corruptCount: 2 },
  ]);
});

it('keeps the latest values of each range', async () => {
  const { receiveTraffic, getValuesByAddress } = await startSniffer();

  await receiveTraffic(READ_0, VALUE_253, READ_9, VALUE_253, READ_0, '01 03 02 00 FE', READ_9);

  expect(getValuesByAddress()).toEqual({ 0: [254], 9: [253] });
});

describe('after 10,500 different reads', () => {
  const requests = Array.from({ length: 10_500 }, (_, address) => [
    ...appendCrc([1, 4, address >> 8, address & 0xff, 0, 100]),
  ]);

  it('limits the log to 5000 entries', async () => {
    const { receiveTraffic } = await startSniffer();

    expect(await receiveTraffic(...requests)).toHaveLength(5000);
  });

  it('limits the summary to 500 ranges', async () => {
    const { sniffer, receiveTraffic } = await startSniffer();

    await receiveTraffic(...requests);

    expect(sniffer.getState().slaves[0].ranges).toHaveLength(500);
  });
});

it('blocks every transmission', async () => {
  const { requestQueue, platform } = await startSniffer();

  expect(await requestQueue.sendRaw(Uint8Array.of(1))).toMatchObject({ reason: 'locked' });
  expect(platform.serialPort.writes.entries).toEqual([]);
});

it('pairs requests and responses in the background', async () => {
  const { platform, receiveTraffic } = await startSniffer();

  platform.lifecycle.enterBackground();
  await receiveTraffic(READ_0, VALUE_253);
  platform.lifecycle.enterForeground();

  expect(await receiveTraffic()).toEqual(['ok']);
});

it('detects a master that uses ASCII framing, and pairs its reads and writes', async () => {
  const { sniffer, platform, getValuesByAddress } = await startSniffer();
  const { fakeClock, bus } = platform;
  const config = { baudRate: 9600, dataBits: 7, parity: 'even', stopBits: 1 };
  const requests = [
    { slaveId: 4, fc: 6, address: 0x2001, quantity: null, values: [4200] },
    { slaveId: 4, fc: 3, address: 0x2102, quantity: 2, values: null },
  ];
  new SecondMaster(fakeClock, bus, config, requests, 'ascii').startPolling();

  const detectedConfig = await fakeClock.runUntilSettled(sniffer.detectConfig());
  await fakeClock.advanceTime(2000);

  expect(detectedConfig).toEqual({ ...config, framing: 'ascii' });
  expect(sniffer.getState().entries.slice(-4)).toMatchObject(Array(4).fill({ status: 'ok' }));
  expect(getValuesByAddress()).toEqual({ 0x2102: [4200, 4200] });
});

it('detects the serial settings without transmitting', async () => {
  const { sniffer, platform, startMaster } = await startSniffer();
  startMaster(57600, 'odd');

  const config = await platform.fakeClock.runUntilSettled(sniffer.detectConfig());

  expect(config).toMatchObject({ baudRate: 57600, parity: 'odd' });
  expect(config).toMatchObject(platform.serialPort.config);
  expect(platform.serialPort.writes.entries).toEqual([]);
});

it('detects ASCII at the present serial settings within 3 s', async () => {
  const { sniffer, platform, clock } = await startSniffer();
  platform.simulator.asciiMaster.startPolling();
  const startMs = clock.getMonotonicMs();

  const config = await platform.fakeClock.runUntilSettled(sniffer.detectConfig());

  expect(config).toMatchObject({ baudRate: 9600, dataBits: 8, framing: 'ascii' });
  expect(clock.getMonotonicMs() - startMs).toBeLessThan(3000);
});

it('restores the settings when detection finds none', async () => {
  const { sniffer, platform, startMaster } = await startSniffer();
  startMaster(250000, 'even');

  expect(await platform.fakeClock.runUntilSettled(sniffer.detectConfig())).toBe('notFound');
  expect(platform.serialPort.config).toMatchObject({ baudRate: 9600, parity: 'none' });
  expect(sniffer.getState().status).toBe('listening');
});

it('stops, with the settings restored and no timer, at an unplug during detection', async () => {
  const { sniffer, connection, platform, startMaster } = await startSniffer();
  startMaster(57600, 'odd');
  const detection = sniffer.detectConfig();
  await platform.fakeClock.advanceTime(3000);

  platform.serialPort.unplugAdapter();
  await platform.fakeClock.advanceTime(100);

  expect(await detection).toBe('cancelled');
  expect(sniffer.getState().status).toBe('stopped');
  expect(connection.getState().config).toMatchObject({ baudRate: 9600, parity: 'none' });
  expect(platform.clock.getPendingTimerCount()).toBe(0);
});
