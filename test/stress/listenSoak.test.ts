import { nat, sample } from 'fast-check';

import { createSimpleSlave, getInitialValue } from '../../dev/simulator/simpleSlave';
import { SimulatedBus } from '../../dev/simulator/SimulatedBus';
import { encodeRequestFrame } from '../../src/modbus/framing/framing';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { startListening } from '../helpers/services/listening';

const REQUEST_COUNT = 3000;
const REQUEST_INTERVAL_MS = 200;
const FAULT_PERIOD = 20;
const MAX_DELAY_MS = 4500;
const SLAVE_IDS = [1, 3];

/** Most reads have one length, so a late response fits the next request. */
const REQUESTS = [
  ...SLAVE_IDS.flatMap((slaveId) => [
    ...[0, 2, 4].map((address) => ({ slaveId, fc: 3, address, quantity: 2, values: null })),
    ...[10, 12].map((address) => ({
      slaveId,
      fc: 23,
      address,
      quantity: 2,
      writeAddress: 90,
      values: [1],
    })),
  ]),
  { slaveId: 0, fc: 6, address: 91, quantity: null, values: [1] },
];

/** The last two of each slave have their parts in two reads, so they must never get a reading. */
const REGISTERS = SLAVE_IDS.flatMap((slaveId) => [
  ...[0, 2, 4, 10, 12].map((address) => ({ slaveId, address, dataType: 'uint32' })),
  { slaveId, address: 1, dataType: 'uint32', label: 'split' },
  { slaveId, address: 0, scaleFactorAddress: 4, label: 'split' },
]);

/** The last two affect only what the listener receives: the slave still gets the whole request. */
const FAULTS = [
  ({ faults }) => faults.corruptNextCrc(),
  ({ faults }) => faults.dropNextResponse(),
  ({ faults }) => faults.addTrailingByte(),
  ({ faults }, random) => faults.addLeadingNoise([random & 0xff, (random >>> 8) & 0xff]),
  ({ faults }, random) => faults.truncateNextResponse(1 + (random % 8)),
  ({ faults }, random) => faults.delayNextResponse(REQUEST_INTERVAL_MS + (random % 400)),
  ({ faults }, random) => faults.delayNextResponse(random % MAX_DELAY_MS),
  (line, random) => (line.damagedByteIndex = random % 8),
  (line, random) => {
    line.damagedByteIndex = random % 8;
    line.faults.delayNextResponse(REQUEST_INTERVAL_MS + (random % 400));
  },
];

async function runSoak(framing, seed) {
  const { platform, profile, readingFeed, startListener } = await startListening(
    REGISTERS,
    framing,
  );
  const { fakeClock, serialPort } = platform;
  // Slave 1 ignores requests while it is busy. Slave 3 queues them, so its delays add up.
  const slaves = SLAVE_IDS.map((id) =>
    createSimpleSlave(id, { framing, queuesRequests: id === 3 }),
  );
  const bus = new SimulatedBus(fakeClock, slaves);
  bus.recordsTraffic = false;
  const line = { faults: bus.faults, damagedByteIndex: -1 };
  const openPort = (onData) =>
    bus.openPort({ config: DEFAULT_SERIAL_CONFIG, latencyTimerMs: 16, packetSize: 64, onData });
  const masterPort = openPort(() => {});
  openPort((bytes) =>
    serialPort.receiveBytes(bytes.map((byte) => (line.damagedByteIndex-- === 0 ? byte ^ 4 : byte))),
  );

  const counts = { valueCount: 0, wrongValueCount: 0 };
  readingFeed.on('readings', (readings) => {
    for (const { registerId, raw } of readings.filter((reading) => reading.raw.length > 0)) {
      const { slaveId, address, label } = profile.registers.find(({ id }) => id === registerId);
      const isRight = raw.every(
        (word, index) => word === getInitialValue(slaveId, 3, address + index),
      );
      counts[isRight && label !== 'split' ? 'valueCount' : 'wrongValueCount']++;
    }
  });
  await startListener();

  const randoms = sample(nat(), { seed, numRuns: 3 * REQUEST_COUNT, unbiased: true });
  for (let index = 0; index < REQUEST_COUNT; index++) {
    const [trigger, faultIndex, parameter] = randoms.slice(3 * index, 3 * index + 3);
    if (trigger % FAULT_PERIOD === 0) {
      FAULTS[faultIndex % FAULTS.length](line, parameter);
    }
    masterPort.write(encodeRequestFrame(REQUESTS[index % REQUESTS.length], framing).bytes);
    await fakeClock.advanceTime(REQUEST_INTERVAL_MS);
  }
  return counts;
}

it.each([
  ['rtu', 1],
  ['rtu', 2],
  ['ascii', 3],
])(
  'shows no wrong value from a master on a faulty %s bus, seed %i',
  async (framing, seed) => {
    const { valueCount, wrongValueCount } = await runSoak(framing, seed);

    expect(wrongValueCount).toBe(0);
    expect(valueCount).toBeGreaterThan(REQUEST_COUNT / 2);
  },
  120_000,
);
