import { connectFakeBus } from '../../../../dev/fakes/connectFakeBus';
import { createFakeLibrary, recognizeSlave } from '../../../../dev/fakes/recognizeSlave';
import { createSampleLibrary } from '../../../../dev/samples/library';
import { createAsciiDrive } from '../../../../dev/simulator/devices/asciiDrive';
import { createDrive } from '../../../../dev/simulator/devices/drive';
import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { createSensor } from '../../../../dev/simulator/devices/sensor';
import { SimulatedSlave } from '../../../../dev/simulator/SimulatedSlave';
import { DeviceRecognizer } from './DeviceRecognizer';

function getNames({ candidates }) {
  return candidates.map(({ profile }) => profile.name);
}

async function createFixture() {
  const services = await connectFakeBus({ slaves: [createEnergyMeter(1)] });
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
