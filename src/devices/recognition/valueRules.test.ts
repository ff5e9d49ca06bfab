import { recognizeSlave } from '../../../dev/fakes/recognizeSlave';
import { createAsciiDrive } from '../../../dev/simulator/devices/asciiDrive';
import { createBattery } from '../../../dev/simulator/devices/battery';
import { createDrive } from '../../../dev/simulator/devices/drive';
import { createEnergyMeter } from '../../../dev/simulator/devices/energyMeter';
import { createRelayBoard } from '../../../dev/simulator/devices/relayBoard';
import { createSensor } from '../../../dev/simulator/devices/sensor';
import {
  createProfileSlave,
  fillUnmappedAddresses,
  setRawValue,
} from '../../../dev/simulator/profileSlave';
import { getInitialValue } from '../../../dev/simulator/simpleSlave';
import { SimulatedSlave } from '../../../dev/simulator/SimulatedSlave';
import { loadTemplates } from '../templates';

const templates = loadTemplates();

/** Returns slave 1 with the template's registers, which are 0 except for rawValues. */
function createDevice(templateId, rawValues) {
  const { registers, readAcrossGaps } = templates.find(
    ({ profile }) => profile.id === templateId,
  ).profile;
  const slave = createProfileSlave(1, registers);
  slave.inputRegisters.setValues(0, new Array(readAcrossGaps ? 80 : 0).fill(0));
  for (const register of registers) {
    const rawValue = { 'slave-id': 1, ...rawValues }[register.id];
    if (rawValue !== undefined) {
      setRawValue(slave, register, rawValue);
    }
  }
  return slave;
}

async function listMatches(slave) {
  const { candidates } = await recognizeSlave(slave);
  return candidates.map(({ profile }) => profile.id);
}

/** The PZEM values are those of the responses published in Tasmota's drivers. */
const TYPICAL_RAW_VALUES = {
  'eastron-sdm120': { voltage: 231, current: 2, power: 440, frequency: 50, 'power-factor': 0.95 },
  'chint-dtsu666': { 'voltage-l1': 2301, 'voltage-l2': 2290, frequency: 4999, 'power-factor': 980 },
  'pzem-004t-v3': {
    voltage: 2257,
    current: 108,
    power: 244,
    energy: 38,
    frequency: 500,
    'power-factor': 100,
  },
  'pzem-017': { voltage: 1344, current: 10, power: 13, energy: 2 },
  'waveshare-relay-8': { 'firmware-version': 200, 'baud-rate': 1 },
  'epever-tracer': { 'battery-voltage': 1310, 'battery-charge': 80, 'panel-voltage': 3520 },
  'renogy-rover': { 'battery-voltage': 131, 'battery-charge': 100, 'charging-stage': 2 },
  'siemens-sinamics-v20': { 'dc-bus-voltage': 565, status: 0x31 },
};

const DEVICES = [
  ['the energy meter', () => createEnergyMeter(1), ['eastron-sdm630']],
  ['the sensor', () => createSensor(1, null), ['xy-md02']],
  // Its ID and baud rate lie where a Renogy has its battery voltage and charging current.
  ['the sensor with ID 130', () => createSensor(130, null), ['xy-md02']],
  ['the ASCII drive', () => createAsciiDrive(1), ['delta-vfd-e']],
  ['the relay board', () => createRelayBoard(1), []],
  ['the drive', () => createDrive(1), []],
  ['the battery', createBattery, []],
  ...Object.entries(TYPICAL_RAW_VALUES).map(([id, rawValues]) => [
    id,
    () => createDevice(id, rawValues),
    [id],
  ]),
];

describe.each(DEVICES)('%s', (_name, createSlave, expectedIds) => {
  it('matches no template but its own', async () => {
    expect(await listMatches(createSlave())).toEqual(expectedIds);
  });

  it('returns the same matches if its unused addresses read as 0', async () => {
    const slave = createSlave();
    const filledSlave = new SimulatedSlave(slave.id, slave.options);
    for (const fc of [1, 2, 3, 4]) {
      const getValue = (address, timeMs) => slave.getTable(fc).getValue(address, timeMs) ?? 0;
      filledSlave.getTable(fc).addRange({ firstAddress: 0, lastAddress: 65535, getValue });
    }

    expect(await listMatches(filledSlave)).toEqual(expectedIds);
  });
});

it.each([
  ...[0, 1, 49, 100, 500, 0x4248, 0xffff].map((word) => [`the constant ${word}`, () => word]),
  ['the address', (address) => address],
  ['noise', (address) => getInitialValue(1, 3, address)],
])('matches nothing on a device that answers every read with %s', async (_name, getWord) => {
  expect(await listMatches(fillUnmappedAddresses(new SimulatedSlave(100), getWord))).toEqual([]);
});

it('identifies an SDM630 that is wired to one phase', async () => {
  const meter = createEnergyMeter(1);
  meter.inputRegisters.setValues(2, [0, 0, 0, 0]);

  expect(await listMatches(meter)).toEqual(['eastron-sdm630']);
});

it('does not match a temperature and a humidity to the voltage and current of a PZEM-017', async () => {
  expect(await listMatches(createDevice('pzem-017', { voltage: 253, current: 482 }))).toEqual([]);
});

it('never rates a match by values as certain', async () => {
  const { candidates } = await recognizeSlave(createEnergyMeter(1));

  expect(candidates).toMatchObject([{ source: 'template', isCertain: false }]);
});

it.each(['renogy-rover', 'siemens-sinamics-v20'])(
  'rejects the values of %s inside a controller’s block of 1,000 registers',
  async (id) => {
    const slave = createDevice(id, TYPICAL_RAW_VALUES[id]);
    slave.holdingRegisters.addRange({ firstAddress: 0, lastAddress: 999, getValue: () => 7 });

    expect(await listMatches(slave)).toEqual([]);
  },
);
