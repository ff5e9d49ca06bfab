import { openFakeLink } from '../../../dev/fakes/connectFakeBus';
import { createEnergyMeter } from '../../../dev/simulator/devices/energyMeter';
import { createSensor } from '../../../dev/simulator/devices/sensor';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { getTemplateProfile } from '../../../test/helpers/data/profiles';
import {
  connectCommissioning,
  interruptAtRequest,
  INTERRUPTIONS,
} from '../../../test/helpers/services/commissioning';
import { createLinkValues } from '../../models/commissioning/linkDraft';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';

const METER_PROFILE = getTemplateProfile('eastron-sdm630');
const SENSOR_PROFILE = getTemplateProfile('xy-md02');
const FACTORY_LINK = { ...DEFAULT_SERIAL_CONFIG, framing: 'rtu', slaveId: 1 };
const FAST_CONFIG = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };
const NEW_SETTINGS = { slaveId: 5, baudRate: 19200 };

const createFactorySensor = () => createSensor(1, DEFAULT_SERIAL_CONFIG);

async function connectDevices(profile, ...slaves) {
  const services = await connectCommissioning(profile, slaves);
  const { linkChanger, savedData, runTask } = services;
  const getChange = () => savedData.linkChanges.getState().at(-1);

  async function changeLink(settings = NEW_SETTINGS, previousChange = undefined) {
    const values = createLinkValues(profile, FACTORY_LINK, { ...FACTORY_LINK, ...settings }).value;
    const request = { profileSlaveId: 1, slaveId: 1, values, previousChange };
    return (await runTask(linkChanger.changeLink(profile, request))).failure;
  }

  const recheckChange = () => runTask(linkChanger.recheckChange(profile, getChange()));
  return { ...services, getChange, changeLink, recheckChange };
}

it.each(['afterResponse', 'beforeResponse'])(
  'changes the link of a meter that applies each write %s',
  async (linkChangeTime) => {
    const meter = createEnergyMeter(1);
    meter.options.linkChangeTime = linkChangeTime;
    const { changeLink, getChange, writes, connection } = await connectDevices(
      METER_PROFILE,
      meter,
    );

    expect(await changeLink({ ...NEW_SETTINGS, parity: 'even' })).toBeNull();

    expect(writes).toEqual(['1:20=16544,0', '5:28=16448,0', '5:18=16256,0']);
    expect(getChange()).toMatchObject({ result: 'changed', serialNumber: '21034567' });
    expect(meter.options.serialConfig).toEqual({ ...FAST_CONFIG, parity: 'even' });
    expect(connection.getState().config).toEqual(DEFAULT_SERIAL_CONFIG);
  },
);

it('restores the old baud rate after checking the new one', async () => {
  const { changeLink, getChange } = await connectDevices(METER_PROFILE, createEnergyMeter(1));

  await changeLink({ baudRate: 19200 });

  expect(getChange().result).toBe('changed');
});

it('keeps the result of a change over BLE when it is checked over USB', async () => {
  const sensor = createFactorySensor();
  const { changeLink, recheckChange, getChange, platform, connection } = await connectDevices(
    SENSOR_PROFILE,
    sensor,
  );
  await openFakeLink(platform, connection, { transport: 'ble' });
  await changeLink({ slaveId: 5 });
  // The record does not know the baud rate of the BLE module.
  sensor.options.serialConfig = FAST_CONFIG;
  await openFakeLink(platform, connection, FAST_CONFIG);

  const { failure } = await recheckChange();

  expect([getChange().result, failure?.reason]).toEqual(['needsRestart', 'otherTransport']);
});

it('does not identify a meter with another serial number as the changed one', async () => {
  const { changeLink, recheckChange, getChange, platform } = await connectDevices(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  await changeLink({ slaveId: 5 });
  platform.bus.slaves = [createEnergyMeter(5, 1)];

  await recheckChange();

  expect(getChange().result).toBe('notFound');
});

it('does not write to an earlier sensor that has the old ID at the new baud rate', async () => {
  const earlierSensor = createSensor(1, FAST_CONFIG);
  const { changeLink, getChange } = await connectDevices(
    SENSOR_PROFILE,
    createFactorySensor(),
    earlierSensor,
  );

  await changeLink();

  expect(getChange()).toMatchObject({ result: 'needsRestart', foundLink: FACTORY_LINK });
  expect(earlierSensor.holdingRegisters.getValue(257)).toBe(1);
});

it('changes the link of a meter whose registers are write-only', async () => {
  const registers = METER_PROFILE.registers.map((item) =>
    item.isWritable ? { ...item, readMode: 'never' } : item,
  );
  const { changeLink, getChange } = await connectDevices(
    { ...METER_PROFILE, registers },
    createEnergyMeter(1),
  );

  await changeLink();

  expect(getChange().result).toBe('changed');
});

it('reports needsRestart until the sensor restarts, without repeating a write', async () => {
  const sensor = createFactorySensor();
  const { changeLink, recheckChange, getChange, writes } = await connectDevices(
    SENSOR_PROFILE,
    sensor,
  );

  await changeLink();
  await recheckChange();
  expect(getChange().result).toBe('needsRestart');
  sensor.applyStoredLink();
  await recheckChange();

  expect(getChange().result).toBe('changed');
  expect(writes).toEqual(['1:257=5', '1:258=19200']);
});

it('does not write a value that the device already holds', async () => {
  const { changeLink, getChange, writes } = await connectDevices(
    SENSOR_PROFILE,
    createFactorySensor(),
  );

  await changeLink({ slaveId: 5 });
  await changeLink();

  expect(writes).toEqual(['1:257=5', '1:258=19200']);
  expect(getChange().result).toBe('needsRestart');
});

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
  const { changeLink, writes } = await connectDevices(
    METER_PROFILE,
    createEnergyMeter(1),
    createSimpleSlave(5, options),
  );

  expect(await changeLink()).toMatchObject({ cause: 'linkConflict', link: options.serialConfig });
  expect(writes).toEqual([]);
});

it('rejects a baud rate at which another sensor has the same ID', async () => {
  const { changeLink } = await connectDevices(
    SENSOR_PROFILE,
    createFactorySensor(),
    createSensor(1, FAST_CONFIG),
  );

  expect(await changeLink({ baudRate: 19200 })).toMatchObject({ cause: 'linkConflict' });
});

it('reports no ID conflict for a sensor that answers at any baud rate', async () => {
  const { changeLink, writes } = await connectDevices(SENSOR_PROFILE, createSensor(1, null));

  expect(await changeLink({ baudRate: 19200 })).toBeNull();
  expect(writes).toEqual(['1:258=19200']);
});

it('continues after a lost acknowledgement if the value reads back', async () => {
  const { changeLink, getChange, writes, runOnWrite, faults } = await connectDevices(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  runOnWrite(1, () => faults.dropNextResponse());

  expect(await changeLink()).toBeNull();
  expect(writes).toHaveLength(2);
  expect(getChange().result).toBe('changed');
});

it('reports the current link of a meter that accepts the ID and rejects the baud rate', async () => {
  const { changeLink, getChange, runOnWrite, faults } = await connectDevices(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  runOnWrite(2, () => faults.rejectNextRequest(3));

  expect(await changeLink()).toMatchObject({ cause: 'writeFailed' });
  expect(getChange()).toMatchObject({
    result: 'incomplete',
    foundLink: { slaveId: 5, baudRate: 9600 },
    writes: [{ status: 'written' }, { status: 'notWritten' }],
  });
});

it('sends no second write to a device that has stopped responding', async () => {
  const meter = createEnergyMeter(1);
  const { changeLink, getChange, writes, runOnWrite } = await connectDevices(METER_PROFILE, meter);
  runOnWrite(1, () => (meter.isSilent = true));

  await changeLink();

  expect(writes).toHaveLength(1);
  expect(getChange()).toMatchObject({
    result: 'notFound',
    writes: [{ status: 'unconfirmed' }, { status: 'notWritten' }],
  });
});

it('rejects the previous sensor while it awaits its restart', async () => {
  const { changeLink, getChange, writes } = await connectDevices(
    SENSOR_PROFILE,
    createFactorySensor(),
  );
  await changeLink({ baudRate: 19200 });

  expect(await changeLink(NEW_SETTINGS, getChange())).toEqual({ cause: 'previousDevice' });
  expect(writes).toHaveLength(1);
});

it('writes nothing while two meters share the factory ID', async () => {
  const { changeLink, writes } = await connectDevices(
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
  const { changeLink, writes } = await connectDevices(SENSOR_PROFILE, sensor);

  expect(await changeLink()).toMatchObject({ cause: 'unexpectedValue' });
  expect(writes).toEqual([]);
});

it('writes no baud rate that the adapter rejects', async () => {
  const { changeLink, writes, platform } = await connectDevices(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  jest.spyOn(platform.serialPort, 'setConfig').mockRejectedValue(new Error('unsupported baudRate'));

  expect(await changeLink()).toEqual({ cause: 'stopped', reason: 'configRejected' });
  expect(writes).toEqual([]);
});

it.each(Object.entries(INTERRUPTIONS))(
  'reports the actual state and sends no further write after %s at any request',
  async (_, interrupt) => {
    for (let requestNumber = 1; ; requestNumber++) {
      const meter = createEnergyMeter(1);
      const services = await connectDevices(METER_PROFILE, meter);
      const interruption = interruptAtRequest(services, requestNumber, interrupt);

      const failure = await services.changeLink();
      await services.platform.fakeClock.advanceTime(5000);
      if (interruption.writeCount === null) {
        expect(requestNumber).toBeGreaterThan(15);
        return;
      }

      expect(failure).toMatchObject({ cause: 'stopped' });
      expect(services.writes).toHaveLength(interruption.writeCount);
      expect(services.connection.getState().config).toEqual(DEFAULT_SERIAL_CONFIG);
      [meter.id === 5, meter.options.serialConfig.baudRate === 19200].forEach(
        (isApplied, index) => {
          const status = services.getChange()?.writes[index].status ?? 'notWritten';
          expect(status).not.toBe(isApplied ? 'notWritten' : 'written');
        },
      );
    }
  },
);
