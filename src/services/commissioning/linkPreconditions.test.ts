import { createEnergyMeter } from '../../../dev/simulator/devices/energyMeter';
import { createSensor } from '../../../dev/simulator/devices/sensor';
import { encodeFloat32 } from '../../../dev/simulator/devices/signals';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import {
  connectLinkChanger,
  createFactorySensor,
  FACTORY_LINK,
  FAST_CONFIG,
  METER_PROFILE,
  NEW_SETTINGS,
  SENSOR_PROFILE,
} from '../../../test/helpers/services/linkChange';
import { createLinkValues } from '../../models/commissioning/linkDraft';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';

it.each([
  ['the old baud rate', { serialConfig: DEFAULT_SERIAL_CONFIG }],
  ['the new baud rate', { serialConfig: FAST_CONFIG }],
  [
    'the new baud rate by a device that rejects the read',
    { serialConfig: FAST_CONFIG, ranges: [] },
  ],
  [
    'the new baud rate by a device that ignores the read',
    { serialConfig: FAST_CONFIG, ranges: [[0, 3]], ignoresUnmappedAddresses: true },
  ],
])('rejects an ID that is in use at %s', async (_, options) => {
  const { changeLink, writes } = await connectLinkChanger(
    METER_PROFILE,
    createEnergyMeter(1),
    createSimpleSlave(5, options),
  );

  expect(await changeLink()).toMatchObject({ cause: 'linkConflict', link: options.serialConfig });
  expect(writes).toEqual([]);
});

it('rejects a baud rate at which another sensor has the same ID', async () => {
  const { changeLink } = await connectLinkChanger(
    SENSOR_PROFILE,
    createFactorySensor(),
    createSensor(1, FAST_CONFIG),
  );

  expect(await changeLink({ baudRate: 19200 })).toMatchObject({ cause: 'linkConflict' });
});

it('rejects the ID of an equal sensor if only the baud rate register can be read', async () => {
  const registers = SENSOR_PROFILE.registers.map((register) =>
    register.role === 'slaveId' ? { ...register, readMode: 'never' } : register,
  );
  const { changeLink, writes } = await connectLinkChanger(
    { ...SENSOR_PROFILE, registers },
    createFactorySensor(),
    createSensor(5, DEFAULT_SERIAL_CONFIG),
  );

  expect(await changeLink()).toMatchObject({ cause: 'linkConflict' });
  expect(writes).toEqual([]);
});

it('reports no ID conflict if only the stop bits of a write-only register change', async () => {
  const valueLabels = { 0: '8N1', 1: '8N2' };
  const { changeLink, writes } = await connectLinkChanger(
    buildProfile([
      {},
      { address: 9, isWritable: true, readMode: 'never', role: 'parity', valueLabels },
    ]),
    createSimpleSlave(1, { serialConfig: DEFAULT_SERIAL_CONFIG }),
  );

  expect(await changeLink({ stopBits: 2 })).toBeNull();
  expect(writes).toEqual(['1:9=1']);
});

describe('a meter without a serial number that uses 8N2 and answers at 8N1', () => {
  function createMeter() {
    const meter = createEnergyMeter(1);
    meter.holdingRegisters.addReadOnly(0xfc00, () => [0, 0]);
    meter.holdingRegisters.setValues(18, encodeFloat32(3));
    meter.applyStoredLink();
    return meter;
  }

  it('is sent the parity that its record lists as written', async () => {
    const { changeLink, writes } = await connectLinkChanger(METER_PROFILE, createMeter());

    await changeLink({ stopBits: 2 });

    expect(writes).toEqual([`1:18=${encodeFloat32(3)}`]);
  });

  it('is not taken for the previous meter of a series', async () => {
    const { changeLink, getChange, platform } = await connectLinkChanger(
      METER_PROFILE,
      createMeter(),
    );
    await changeLink({ slaveId: 5, stopBits: 2 });
    platform.bus.slaves = [createMeter()];

    expect(await changeLink({ slaveId: 6, stopBits: 2 }, getChange())).toBeNull();
  });
});

it('reports no ID conflict for a sensor that answers at any baud rate', async () => {
  const { changeLink, writes } = await connectLinkChanger(SENSOR_PROFILE, createSensor(1, null));

  expect(await changeLink({ baudRate: 19200 })).toBeNull();
  expect(writes).toEqual(['1:258=19200']);
});

it('rejects the previous sensor while it awaits its restart', async () => {
  const { changeLink, getChange, writes } = await connectLinkChanger(
    SENSOR_PROFILE,
    createFactorySensor(),
  );
  await changeLink({ baudRate: 19200 });

  expect(await changeLink(NEW_SETTINGS, getChange())).toEqual({ cause: 'previousDevice' });
  expect(writes).toHaveLength(1);
});

describe('an ID that a listed sensor takes at its restart', () => {
  let services;
  let listedSensor;

  async function changeOtherSensor() {
    const oldLink = { ...FACTORY_LINK, slaveId: 2 };
    const values = createLinkValues(SENSOR_PROFILE, oldLink, { ...oldLink, slaveId: 5 }).value;
    const request = { profileSlaveId: 1, slaveId: 2, values };
    const { linkChanger, runTask } = services;
    return (await runTask(linkChanger.changeLink(SENSOR_PROFILE, request))).failure;
  }

  beforeEach(async () => {
    listedSensor = createFactorySensor();
    const otherSensor = createSensor(2, DEFAULT_SERIAL_CONFIG);
    services = await connectLinkChanger(SENSOR_PROFILE, listedSensor, otherSensor);
    await services.changeLink({ slaveId: 5 });
  });

  it('is not written to another sensor', async () => {
    expect(await changeOtherSensor()).toEqual({
      cause: 'pendingSlaveId',
      slaveId: 1,
      newSlaveId: 5,
    });
    expect(services.writes).toEqual(['1:257=5']);
  });

  it('is free on a bus without that sensor', async () => {
    listedSensor.isSilent = true;

    expect(await changeOtherSensor()).toBeNull();
  });

  it('is free once that sensor stores another ID', async () => {
    listedSensor.holdingRegisters.setValues(257, [6]);

    expect(await changeOtherSensor()).toBeNull();
  });

  it('is accepted in a further change of that sensor', async () => {
    expect(await services.changeLink(NEW_SETTINGS)).toBeNull();
  });
});

it.each([
  ['old', { baudCode: 2, oldBaudRate: 9600, newBaudRate: 19200 }],
  ['new', { baudCode: 3, oldBaudRate: 19200, newBaudRate: 9600 }],
])(
  'rejects the pending ID of a unit of another profile at the %s baud rate',
  async (_, { baudCode, oldBaudRate, newBaudRate }) => {
    const meter = createEnergyMeter(2);
    meter.holdingRegisters.setValues(28, encodeFloat32(baudCode));
    meter.applyStoredLink();
    const services = await connectLinkChanger(SENSOR_PROFILE, createFactorySensor(), meter);
    const { connection, linkChanger, savedData, runTask, writes } = services;
    savedData.profiles.setState([SENSOR_PROFILE, METER_PROFILE]);
    await services.changeLink({ slaveId: 5 });
    await runTask(connection.setConfig({ ...DEFAULT_SERIAL_CONFIG, baudRate: oldBaudRate }));
    const oldLink = { ...FACTORY_LINK, slaveId: 2, baudRate: oldBaudRate };
    const newLink = { ...FACTORY_LINK, slaveId: 5, baudRate: newBaudRate };
    const values = createLinkValues(METER_PROFILE, oldLink, newLink).value;

    const { failure } = await runTask(
      linkChanger.changeLink(METER_PROFILE, { profileSlaveId: 1, slaveId: 2, values }),
    );

    expect(failure).toEqual({ cause: 'pendingSlaveId', slaveId: 1, newSlaveId: 5 });
    expect(writes).toEqual(['1:257=5']);
  },
);

it('writes nothing while two meters share the factory ID', async () => {
  const { changeLink, writes } = await connectLinkChanger(
    METER_PROFILE,
    createEnergyMeter(1),
    createEnergyMeter(1, 1),
  );

  expect(await changeLink()).toMatchObject({ cause: 'readFailed' });
  expect(writes).toEqual([]);
});

it('rejects a sensor that stores a code where the profile expects the baud rate', async () => {
  const sensor = createFactorySensor();
  sensor.holdingRegisters.setValues(258, [0]);
  const { changeLink, writes } = await connectLinkChanger(SENSOR_PROFILE, sensor);

  expect(await changeLink()).toMatchObject({ cause: 'unexpectedValue' });
  expect(writes).toEqual([]);
});

it('writes no baud rate that the adapter rejects', async () => {
  const { changeLink, writes, platform } = await connectLinkChanger(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  jest.spyOn(platform.serialPort, 'setConfig').mockRejectedValue(new Error('unsupported baudRate'));

  expect(await changeLink()).toEqual({ cause: 'stopped', reason: 'configRejected' });
  expect(writes).toEqual([]);
});
