import { connectFakeBus } from '../../../../dev/fakes/connectFakeBus';
import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { createFakeLibrary, recognizeSlave } from '../../../../dev/fakes/recognizeSlave';
import { createSampleLibrary } from '../../../../dev/samples/library';
import { createAsciiDrive } from '../../../../dev/simulator/devices/asciiDrive';
import { createDrive } from '../../../../dev/simulator/devices/drive';
import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { createInverter } from '../../../../dev/simulator/devices/inverter';
import { createSensor } from '../../../../dev/simulator/devices/sensor';
import { SimulatedSlave } from '../../../../dev/simulator/SimulatedSlave';
import { DeviceRecognizer } from './DeviceRecognizer';

/** True for the header of the simulated inverter's model 101. */
function isModelHeaderRead({ address }) {
  return address === 40069;
}

function getNames({ candidates }) {
  return candidates.map(({ profile }) => profile.name);
}

async function createFixture(slave = createEnergyMeter(1)) {
  const services = await connectFakeBus({ slaves: [slave] });
  const recognizer = new DeviceRecognizer(services, await createFakeLibrary());
  return { ...services, ...services.platform, recognizer };
}

it('sends only reads, FC17 and FC43', async () => {
  const library = await createFakeLibrary(createSampleLibrary());

  const recognition = await recognizeSlave(createDrive(3), library);

  expect(getNames(recognition)).toEqual(['Twinlead Simulated drive']);
  expect(new Set(recognition.functionCodes)).toEqual(new Set([3, 4, 17, 43]));
});

it('reports the identification of a device although no map matches', async () => {
  const slave = new SimulatedSlave(1, {
    identification: ['Acme', 'X-1', '2.0'],
    serverId: [0x01, 0xff, 0x50, 0x75, 0x6d, 0x70],
  });

  expect(await recognizeSlave(slave)).toMatchObject({
    candidates: [],
    properties: [
      { name: 'Vendor', text: 'Acme' },
      { name: 'Product code', text: 'X-1' },
      { name: 'Revision', text: '2.0' },
      { name: 'ID text', text: 'Pump' },
      { name: 'ID bytes', text: '01 FF 50 75 6D 70' },
    ],
  });
});

it('reports a slave that never answers', async () => {
  const slave = Object.assign(new SimulatedSlave(9), { isSilent: true });

  expect(await recognizeSlave(slave)).toMatchObject({ status: 'finished', hasAnswered: false });
});

it.each([
  [
    '19200 baud',
    createSensor(37, null),
    { baudRate: 19200 },
    { slaveId: 37, serialConfig: { baudRate: 19200 } },
  ],
  ['Modbus ASCII', createAsciiDrive(4), {}, { framing: 'ascii', serialConfig: { dataBits: 8 } }],
  ['BLE', createSensor(1, null), { transport: 'ble' }, { serialConfig: null }],
])(
  'copies to the profile the settings of a connection with %s',
  async (_name, slave, options, profile) => {
    const { candidates } = await recognizeSlave(slave, undefined, options);

    expect(candidates).toMatchObject([{ profile }]);
  },
);

it.each([
  [
    'ignores unsupported requests',
    { ignoresUnmappedAddresses: true, ignoresUnknownFunctions: true },
  ],
  [
    'ignores unsupported requests and responds after 400 ms',
    { ignoresUnmappedAddresses: true, turnaroundMs: 400 },
  ],
  ['needs 60 ms between requests', { minRequestGapMs: 60 }],
])('recognises a meter that %s', async (_name, options) => {
  const meter = createEnergyMeter(1);
  Object.assign(meter.options, options);

  expect(getNames(await recognizeSlave(meter))).toEqual(['Eastron SDM630']);
});

it.each(['dropNextResponse', 'corruptNextCrc'])(
  'recognises a meter despite %s at every third request',
  async (fault) => {
    const { recognizer, requestQueue, bus, fakeClock } = await createFixture();
    let resultCount = 0;
    requestQueue.on('result', () => ++resultCount % 3 === 0 && bus.faults[fault]());

    await fakeClock.runUntilSettled(recognizer.start(1));

    expect(getNames(recognizer.getState())).toEqual(['Eastron SDM630']);
  },
);

describe.each([
  ['Eastron SDM630 (20)', () => createEnergyMeter(1)],
  ['Twinlead SIM-PV-5000 (30)', () => createInverter(1, new FakeClock())],
])('a fault after any of the first 15 requests to %s', (expectedSummary, createSlave) => {
  /** Returns the distinct outcomes, each with its status and its candidates' register counts. */
  async function listOutcomes(injectFault) {
    const outcomes = new Set();
    for (let requestNumber = 1; requestNumber <= 15; requestNumber++) {
      const { recognizer, requestQueue, bus, fakeClock } = await createFixture(createSlave());
      let resultCount = 0;
      requestQueue.on('result', () => ++resultCount === requestNumber && injectFault(bus.faults));
      await fakeClock.runUntilSettled(recognizer.start(1));
      const { status, candidates } = recognizer.getState();
      const summaries = candidates.map(
        ({ profile }) => `${profile.name} (${profile.registers.length})`,
      );
      outcomes.add([status, ...summaries].join());
    }
    return [...outcomes];
  }

  it.each([
    ['a late response', (faults) => faults.delayNextResponse(1300)],
    ['exception 04', (faults) => faults.rejectNextRequest(4)],
    ['exception 06', (faults) => faults.rejectNextRequest(6)],
  ])('does not change the result if it is %s', async (_name, injectFault) => {
    expect(await listOutcomes(injectFault)).toEqual([`finished,${expectedSummary}`]);
  });

  it('ends the run without a partial match if the slave stays silent', async () => {
    expect(await listOutcomes((faults) => (faults.isSilent = true))).toEqual([
      'noResponse',
      `noResponse,${expectedSummary}`,
    ]);
  });
});

it.each([
  [
    2,
    'a SunSpec header',
    createInverter(1, new FakeClock()),
    isModelHeaderRead,
    { hasFailedRequest: false, candidates: [{ profile: { registers: { length: 30 } } }] },
  ],
  [
    3,
    'a SunSpec header',
    createInverter(1, new FakeClock()),
    isModelHeaderRead,
    { hasFailedRequest: true },
  ],
  [
    2,
    'the first FC04 read',
    createEnergyMeter(1),
    ({ fc }) => fc === 4,
    { hasFailedRequest: true },
  ],
])(
  'does not take %i lost responses to %s for a rejection',
  async (lossCount, _name, slave, isAffected, expectedState) => {
    const { recognizer, requestQueue, bus, fakeClock } = await createFixture(slave);
    let attemptCount = 0;
    requestQueue.on('transmit', (_, request) => {
      if (isAffected(request) && ++attemptCount <= lossCount) {
        bus.faults.dropNextResponse();
      }
    });

    await fakeClock.runUntilSettled(recognizer.start(1));

    expect(recognizer.getState()).toMatchObject({ status: 'finished', ...expectedState });
  },
);

it.each([
  [0x04, { status: 'finished', hasAnswered: true }],
  [0x06, { status: 'noResponse' }],
  [0x0b, { status: 'finished', hasAnswered: false }],
])('with exception %i for every request, ends with %j', async (exceptionCode, expectedState) => {
  const { recognizer, requestQueue, bus, fakeClock } = await createFixture();
  requestQueue.on('transmit', () => bus.faults.rejectNextRequest(exceptionCode));

  await fakeClock.runUntilSettled(recognizer.start(1));

  expect(recognizer.getState()).toMatchObject(expectedState);
});

it('keeps a candidate that was listed before Stop', async () => {
  const { recognizer, requestQueue, fakeClock } = await createFixture();
  void recognizer.start(1);
  await fakeClock.advanceTime(1000);

  await fakeClock.runUntilSettled(recognizer.stop());

  expect(recognizer.getState().status).toBe('stopped');
  expect(getNames(recognizer.getState())).toEqual(['Eastron SDM630']);
  expect(requestQueue.lockPurpose.getState()).toBeNull();
});

it('clears its results when the serial settings change', async () => {
  const { recognizer, connection, fakeClock } = await createFixture();
  await fakeClock.runUntilSettled(recognizer.start(1));

  connection.setFraming('ascii');

  expect(recognizer.getState()).toMatchObject({ status: 'idle', candidates: [] });
});
