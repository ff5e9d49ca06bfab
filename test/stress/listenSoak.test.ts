import { nat, sample } from 'fast-check';

import { createSimpleSlave, getInitialValue } from '../../dev/simulator/simpleSlave';
import { SimulatedBus } from '../../dev/simulator/SimulatedBus';
import { encodeRequestFrame } from '../../src/modbus/framing/framing';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { startListening } from '../helpers/services/listening';

const REQUEST_COUNT = 2000;
const MASTER_TIMEOUT_MS = 200;
const CYCLE_PAUSE_MS = 600;
const SLAVE_IDS = [1, 3];

function createReads(slaveId) {
  return [0, 2, 4].map((address) => ({ slaveId, fc: 3, address, quantity: 2, values: null }));
}

/** The requests of one cycle. Most or all have one length, so a late response fits the next request. */
const CYCLES = {
  equal: createReads(3),
  mixed: [
    ...SLAVE_IDS.flatMap((slaveId) => [
      ...createReads(slaveId),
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
  ],
};

/** The last of each slave has its words in two reads, so it must never get a reading. */
const REGISTERS = SLAVE_IDS.flatMap((slaveId) => [
  ...[0, 2, 4, 10, 12].map((address) => ({ slaveId, address, dataType: 'uint32' })),
  { slaveId, address: 1, dataType: 'uint32', label: 'split' },
]);

/** The last two affect only what the listener receives: the slave still gets the whole request. */
const FAULTS = [
  ({ faults }) => faults.corruptNextCrc(),
  ({ faults }) => faults.dropNextResponse(),
  ({ faults }) => faults.addTrailingByte(),
  ({ faults }, random) => faults.addLeadingNoise([random & 0xff, (random >>> 8) & 0xff]),
  ({ faults }, random) => faults.truncateNextResponse(1 + (random % 8)),
  ({ faults }, random) => faults.delayNextResponse(MASTER_TIMEOUT_MS + (random % 400)),
  ({ faults }, random) => faults.delayNextResponse(random % 4500),
  (line, random) => (line.damagedByteIndex = random % 8),
  (line, random) => {
    line.damagedByteIndex = random % 8;
    line.faults.delayNextResponse(MASTER_TIMEOUT_MS + (random % 400));
  },
];

/** Each is called before every request, with the index of that request. */
const FAULT_PATTERNS = {
  'all faults': (line, _, getRandom) => {
    if (getRandom() % 20 === 0) {
      FAULTS[getRandom() % FAULTS.length](line, getRandom());
    }
  },
  'lost responses': ({ faults }, index, getRandom) => {
    if (index > 10 && getRandom() % 50 === 0) {
      faults.dropNextResponse();
    }
  },
  'stacked delays': ({ faults }, index, getRandom) => {
    if (index % 200 >= 50 && index % 200 < 56) {
      faults.delayNextResponse(getRandom() % (index % 2 === 0 ? 1500 : 9000));
    }
  },
  'two minutes of delays': ({ faults }, index) => {
    if (index >= 50 && index < 64) {
      faults.delayNextResponse(9030);
    }
  },
  'lasting delays': ({ faults }, index) => {
    if (index % 200 >= 50 && index % 200 < 130) {
      faults.delayNextResponse(index % 200 === 50 ? 230 : 150 + Math.floor(index / 200) * 20);
    }
  },
};

/** Each resolves when the master sends its next request. */
const MASTERS = {
  'a fixed pace': ({ fakeClock }) => fakeClock.advanceTime(MASTER_TIMEOUT_MS),
  'no pauses': waitForResponse,
  'a pause per cycle': async (line, isCycleEnd) => {
    await waitForResponse(line);
    await line.fakeClock.advanceTime(isCycleEnd ? CYCLE_PAUSE_MS : 0);
  },
};

async function waitForResponse(line) {
  const stepMs = 20;
  line.receivedLength = 0;
  for (let elapsedMs = 0; elapsedMs < MASTER_TIMEOUT_MS; elapsedMs += stepMs) {
    const previousLength = line.receivedLength;
    await line.fakeClock.advanceTime(stepMs);
    if (previousLength > 0 && line.receivedLength === previousLength) {
      return;
    }
  }
}

async function runSoak({ framing, requests, waitForNextRequest, injectFault, hasNoise, seed }) {
  const { platform, profile, readingFeed, startListener } = await startListening(
    REGISTERS,
    framing,
  );
  const { fakeClock, serialPort } = platform;
  // Slave 1 ignores requests while it is busy. Slave 3 queues them, so its delays add up.
  const slaves = SLAVE_IDS.map((id) =>
    createSimpleSlave(id, { framing, queuesRequests: id === 3 }),
  );
  const randomNumbers = sample(nat(), { seed, numRuns: 4 * REQUEST_COUNT, unbiased: true });
  // With noise, the high words are alike, as three phase voltages are. The low word identifies the read.
  for (const address of hasNoise ? [0, 2, 4] : []) {
    slaves[1].holdingRegisters.addReadOnly(address, () => [0x4365 + (randomNumbers.pop() % 3)]);
  }
  const bus = new SimulatedBus(fakeClock, slaves);
  bus.recordsTraffic = false;
  const line = { fakeClock, faults: bus.faults, damagedByteIndex: -1, receivedLength: 0 };
  const openPort = (onData) =>
    bus.openPort({ config: DEFAULT_SERIAL_CONFIG, latencyTimerMs: 16, packetSize: 64, onData });
  const masterPort = openPort((bytes) => (line.receivedLength += bytes.length));
  openPort((bytes) =>
    serialPort.receiveBytes(bytes.map((byte) => (line.damagedByteIndex-- === 0 ? byte ^ 4 : byte))),
  );

  const counts = { valueCount: 0, wrongValueCount: 0 };
  readingFeed.on('readings', (readings) => {
    for (const { registerId, raw } of readings.filter((reading) => reading.raw.length > 0)) {
      const { slaveId, address, label } = profile.registers.find(({ id }) => id === registerId);
      const isCorrect = raw[1] === getInitialValue(slaveId, 3, address + 1);
      counts[isCorrect && label !== 'split' ? 'valueCount' : 'wrongValueCount']++;
    }
  });
  await startListener();

  for (let index = 0; index < REQUEST_COUNT; index++) {
    injectFault(line, index, () => randomNumbers.pop());
    masterPort.write(encodeRequestFrame(requests[index % requests.length], framing).bytes);
    await waitForNextRequest(line, (index + 1) % requests.length === 0);
  }
  return counts;
}

it.each([
  ['rtu', 'mixed', 'a fixed pace', 'all faults', 1],
  ['ascii', 'mixed', 'no pauses', 'all faults', 2],
  ['rtu', 'equal', 'a fixed pace', 'stacked delays', 3],
  ['ascii', 'equal', 'a pause per cycle', 'stacked delays', 4],
  ['rtu', 'equal', 'a fixed pace', 'lasting delays', 5],
  ['rtu', 'equal', 'no pauses', 'lasting delays', 6],
  ['rtu', 'equal', 'no pauses', 'lost responses', 7],
  ['rtu', 'equal', 'no pauses', 'two minutes of delays', 9],
])(
  'shows no wrong value in %s, from %s requests with %s and %s',
  async (framing, cycle, master, faultPattern, seed) => {
    const { valueCount, wrongValueCount } = await runSoak({
      framing,
      requests: CYCLES[cycle],
      waitForNextRequest: MASTERS[master],
      injectFault: FAULT_PATTERNS[faultPattern],
      seed,
    });

    expect(wrongValueCount).toBe(0);
    // After delays, a slave can stay behind for as long as its master does not pause.
    const minValueRatio = faultPattern.endsWith('delays') ? 0.2 : 0.5;
    expect(valueCount).toBeGreaterThan(REQUEST_COUNT * minValueRatio);
  },
  120_000,
);

it('shows no wrong value from similar, noisy registers of a slave with lasting delays', async () => {
  const { wrongValueCount } = await runSoak({
    framing: 'rtu',
    requests: CYCLES.equal,
    waitForNextRequest: MASTERS['a fixed pace'],
    injectFault: FAULT_PATTERNS['lasting delays'],
    hasNoise: true,
    seed: 8,
  });

  expect(wrongValueCount).toBe(0);
}, 120_000);
