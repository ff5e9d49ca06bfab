import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createDriveProfile } from '../../../dev/samples/driveProfile';
import { createSensorBusProfile } from '../../../dev/samples/sensorBusProfile';
import { createDrive } from '../../../dev/simulator/devices/drive';
import { createSensorBus } from '../../../dev/simulator/devices/sensor';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { createSequence } from '../../../test/helpers/services/polling';
import { createSavedDataStores } from '../storage/savedDataStores';
import { ProfileReader } from './ProfileReader';

async function createReader(profile, slaves = [createSimpleSlave(1)]) {
  const services = { ...(await connectFakeBus({ slaves })), savedData: createSavedDataStores() };
  const reader = new ProfileReader(services, profile);
  const { bus, fakeClock, serialPort } = services.platform;
  const readRegisters = async (registers = profile.registers) => {
    const readings = await fakeClock.runUntilSettled(reader.readRegisters(registers));
    return registers.flatMap(({ id }) => readings.get(id) ?? []);
  };
  return { bus, fakeClock, serialPort, readRegisters };
}

it.each([
  ['drive', createDriveProfile(), [createDrive(3)]],
  ['sensor bus', createSensorBusProfile(), createSensorBus()],
])('reads every register of the simulated %s', async (_name, profile, slaves) => {
  const { readRegisters } = await createReader(profile, slaves);

  const readings = await readRegisters();

  expect(readings.filter(({ status }) => status === 'ok')).toHaveLength(profile.registers.length);
});

it('fails only the unmapped registers, regardless of the search duration', async () => {
  const ranges = createSequence(6, 3).map((address) => [address, address + 1]);
  const slave = createSimpleSlave(1, { ranges, ignoresUnmappedAddresses: true });
  const { readRegisters } = await createReader(buildProfile(createSequence(18)), [slave]);

  const failedIds = (await readRegisters())
    .filter(({ status }) => status !== 'ok')
    .map(({ registerId }) => registerId);

  expect(failedIds).toEqual(['r2', 'r5', 'r8', 'r11', 'r14', 'r17']);
});

it('resolves to the readings so far after an unplug', async () => {
  const { readRegisters, fakeClock, serialPort } = await createReader(buildProfile([0, 50, 100]));
  fakeClock.setTimer(() => serialPort.unplugAdapter(), 40);

  expect(await readRegisters()).toMatchObject([{ registerId: 'r0', status: 'ok' }]);
});

describe('a value with a scale factor', () => {
  const POWER = { address: 0, scaleFactorAddress: 3 };

  function createInverter(ranges = [[0, 3]]) {
    const slave = createSimpleSlave(1, { ranges });
    slave.holdingRegisters.setValues(0, [24500]);
    return slave;
  }

  it.each([
    ['in its request if the addresses between are listed', [POWER, 1, 2], 1],
    ['in requests before and after the value if they are not', [POWER], 4],
  ])('gets its exponent %s', async (_name, registers, requestCount) => {
    const profile = buildProfile(registers);
    const slave = createInverter();
    slave.holdingRegisters.setValues(3, [-2]);
    const { readRegisters, bus } = await createReader(profile, [slave]);

    expect(await readRegisters([profile.registers[0]])).toMatchObject([{ value: 245 }]);
    expect(bus.getRequests()).toHaveLength(requestCount);
  });

  it('needs only two requests once its exponent is known', async () => {
    const { readRegisters, bus } = await createReader(buildProfile([POWER]), [createInverter()]);
    await readRegisters();
    const previousCount = bus.getRequests().length;

    await readRegisters();

    expect(bus.getRequests()).toHaveLength(previousCount + 2);
  });

  it.each([
    ['after', 0, 90],
    ['before', 90, 0],
  ])('stays correct while an exponent %s it changes', async (_, address, scaleFactorAddress) => {
    const slave = createSimpleSlave(1);
    const getExponent = (timeMs) => Math.floor(timeMs / 410) % 2;
    slave.holdingRegisters.addReadOnly(address, (timeMs) => [5000 / 10 ** getExponent(timeMs)]);
    slave.holdingRegisters.addReadOnly(scaleFactorAddress, (timeMs) => [getExponent(timeMs)]);
    const profile = buildProfile([{ address, scaleFactorAddress }]);
    const { readRegisters } = await createReader(profile, [slave]);

    for (let index = 0; index < 50; index++) {
      expect(await readRegisters()).toMatchObject([{ value: 5000 }]);
    }
  });

  it('stays correct if a varying exponent returns to its word of the previous cycle', async () => {
    const slave = createInverter();
    const setPower = (exponent) =>
      slave.holdingRegisters.setValues(0, [5000 / 10 ** exponent, 0, 0, exponent]);
    const { readRegisters, fakeClock } = await createReader(buildProfile([POWER]), [slave]);
    for (const exponent of [1, 0]) {
      setPower(exponent);
      await readRegisters();
    }

    setPower(1);
    // The value has been read by then, and its exponent has not.
    fakeClock.setTimer(() => setPower(0), 35);

    expect(await readRegisters()).toMatchObject([{ value: 5000 }]);
  });

  it('is unavailable if its exponent differs at each read', async () => {
    const slave = createInverter();
    let exponent = 0;
    slave.holdingRegisters.addReadOnly(3, () => [exponent++]);
    const { readRegisters } = await createReader(buildProfile([POWER]), [slave]);

    expect(await readRegisters()).toMatchObject([{ unavailableCause: 'missingExponent' }]);
  });

  it('is unavailable if the device rejects the exponent', async () => {
    const { readRegisters } = await createReader(buildProfile([POWER]), [createInverter([[0, 2]])]);

    expect(await readRegisters()).toMatchObject([{ status: 'unavailable', value: null }]);
  });

  it('does not reuse the exponent of an earlier read', async () => {
    const slave = createInverter();
    slave.holdingRegisters.setValues(3, [-2]);
    const { readRegisters, bus } = await createReader(buildProfile([POWER]), [slave]);
    await readRegisters();

    bus.faults.replaceNextResponse((response) => [response]);
    bus.faults.corruptNextCrc();

    expect(await readRegisters()).toMatchObject([{ status: 'unavailable', raw: [24500] }]);
  });
});
