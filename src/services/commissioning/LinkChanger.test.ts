import { openFakeLink } from '../../../dev/fakes/connectFakeBus';
import { createEnergyMeter } from '../../../dev/simulator/devices/energyMeter';
import { createSensor } from '../../../dev/simulator/devices/sensor';
import { interruptAtRequest, INTERRUPTIONS } from '../../../test/helpers/services/commissioning';
import {
  connectLinkChanger,
  createFactorySensor,
  FACTORY_LINK,
  FAST_CONFIG,
  METER_PROFILE,
  NEW_SETTINGS,
  SENSOR_PROFILE,
} from '../../../test/helpers/services/linkChange';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';

it.each(['afterResponse', 'beforeResponse'])(
  'changes the link of a meter that applies each write %s',
  async (linkChangeTime) => {
    const meter = createEnergyMeter(1);
    meter.options.linkChangeTime = linkChangeTime;
    const { changeLink, getChange, writes, connection } = await connectLinkChanger(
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
  const { changeLink, getChange } = await connectLinkChanger(METER_PROFILE, createEnergyMeter(1));

  await changeLink({ baudRate: 19200 });

  expect(getChange().result).toBe('changed');
});

it('keeps the result of a change over BLE when it is checked over USB', async () => {
  const sensor = createFactorySensor();
  const { changeLink, recheckChange, getChange, platform, connection } = await connectLinkChanger(
    SENSOR_PROFILE,
    sensor,
  );
  await openFakeLink(platform, connection, { transport: 'ble' });
  await changeLink({ slaveId: 5 });
  // The record does not know the baud rate of the BLE module.
  sensor.options.serialConfig = FAST_CONFIG;
  await openFakeLink(platform, connection, FAST_CONFIG);

  const { failure } = await recheckChange();

  expect([getChange().result, failure?.reason]).toEqual(['needsRestart', 'otherConnection']);
});

it('does not identify a meter with another serial number as the changed one', async () => {
  const { changeLink, recheckChange, getChange, platform } = await connectLinkChanger(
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
  const { changeLink, getChange } = await connectLinkChanger(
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
  const { changeLink, getChange } = await connectLinkChanger(
    { ...METER_PROFILE, registers },
    createEnergyMeter(1),
  );

  await changeLink();

  expect(getChange().result).toBe('changed');
});

describe('with a sensor that needs a restart', () => {
  async function changeAndCheckLink() {
    const sensor = createFactorySensor();
    const fixture = await connectLinkChanger(SENSOR_PROFILE, sensor);
    await fixture.changeLink();
    await fixture.recheckChange();
    return { ...fixture, sensor };
  }

  it('reports needsRestart before the restart', async () => {
    const { getChange } = await changeAndCheckLink();

    expect(getChange().result).toBe('needsRestart');
  });

  it('reports changed after the restart, without repeating a write', async () => {
    const { sensor, recheckChange, getChange, writes } = await changeAndCheckLink();

    sensor.applyStoredLink();
    await recheckChange();

    expect(getChange().result).toBe('changed');
    expect(writes).toEqual(['1:257=5', '1:258=19200']);
  });
});

it('does not write a value that the device already holds', async () => {
  const { changeLink, getChange, writes } = await connectLinkChanger(
    SENSOR_PROFILE,
    createFactorySensor(),
  );

  await changeLink({ slaveId: 5 });
  await changeLink();

  expect(writes).toEqual(['1:257=5', '1:258=19200']);
  expect(getChange().result).toBe('needsRestart');
});

it.each([
  ['damaged', (faults) => faults.corruptNextCrc()],
  ['busy', (faults) => faults.rejectNextRequest(6)],
])('finds the device although one response of the search is %s', async (_name, addFault) => {
  const { changeLink, getChange, linkChanger, faults } = await connectLinkChanger(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  const unsubscribe = linkChanger.subscribe(() => {
    if (linkChanger.getState().step === 'searching') {
      unsubscribe();
      addFault(faults);
    }
  });

  await changeLink();

  expect(getChange().result).toBe('changed');
});

it('continues after a lost acknowledgement if the value reads back', async () => {
  const { changeLink, getChange, writes, runOnWrite, faults } = await connectLinkChanger(
    METER_PROFILE,
    createEnergyMeter(1),
  );
  runOnWrite(1, () => faults.dropNextResponse());

  expect(await changeLink()).toBeNull();
  expect(writes).toHaveLength(2);
  expect(getChange().result).toBe('changed');
});

it('reports the current link of a meter that accepts the ID and rejects the baud rate', async () => {
  const { changeLink, getChange, runOnWrite, faults } = await connectLinkChanger(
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
  const { changeLink, getChange, writes, runOnWrite } = await connectLinkChanger(
    METER_PROFILE,
    meter,
  );
  runOnWrite(1, () => (meter.isSilent = true));

  await changeLink();

  expect(writes).toHaveLength(1);
  expect(getChange()).toMatchObject({
    result: 'notFound',
    writes: [{ status: 'unconfirmed' }, { status: 'notWritten' }],
  });
});

it.each(Object.entries(INTERRUPTIONS))(
  'reports the actual state and sends no further write after %s at any request',
  async (_, interrupt) => {
    for (let requestNumber = 1; ; requestNumber++) {
      const meter = createEnergyMeter(1);
      const services = await connectLinkChanger(METER_PROFILE, meter);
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
