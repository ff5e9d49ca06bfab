import { playTraffic, startListening } from '../../../test/helpers/services/listening';
import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { snapshotSchema } from '../../models/schema/snapshot';
import { decodeSample } from '../../models/values/registerSample';

function getValues({ slaveValueStore, profile }) {
  const memory = slaveValueStore.openMemory(profile);
  return profile.registers.map(
    (register) => decodeSample(register, memory.getSample(register)).value,
  );
}

function startAnswering({ platform, slaveServer, profile }) {
  return platform.fakeClock.runUntilSettled(slaveServer.start(profile.id));
}

it('saves the last readings when it starts during polling', async () => {
  const services = await startMonitorServices([0]);
  await services.pollWords(7);
  getValues(services);
  await services.pollWords(8);

  await startAnswering(services);

  expect(services.savedData.slaveValues.getState()).toMatchObject([{ values: [{ raw: [8] }] }]);
});

it('starts from a value that was read after polling stopped', async () => {
  const services = await startMonitorServices([0]);
  const { platform, poller, registerWriter, profile, slaves } = services;
  await services.pollWords(7);
  poller.stop();
  getValues(services);
  slaves[0].holdingRegisters.setValues(0, [8]);

  await platform.fakeClock.runUntilSettled(
    registerWriter.readRegister(profile, profile.registers[0]),
  );

  expect(getValues(services)).toEqual([8]);
});

it('starts from a sentinel that was read before the device stopped responding', async () => {
  const services = await startMonitorServices([{ sentinelLabels: { 65535: 'No sensor' } }]);
  const { slaveValueStore, profile, slaves } = services;
  await services.pollWords(7, 0xffff);

  slaves[0].isSilent = true;
  await services.pollWords(0, 0);

  expect(slaveValueStore.openMemory(profile).getSample(profile.registers[0]).raw).toEqual([0xffff]);
});

it('does not load a snapshot that is restored while it answers', async () => {
  const services = await startMonitorServices([{ label: 'Limit' }]);
  await startAnswering(services);
  const values = [{ ...services.profile.registers[0], value: '25' }];

  services.savedData.snapshots.setState([
    snapshotSchema.parse({ id: 'restored', name: '', savedAt: 0, slaveId: 1, values }),
  ]);

  expect(getValues(services)).toEqual([0]);
});

describe('values that share a scale factor', () => {
  /** Address 0 holds 2300, and the exponent at address 1 is -1. */
  const FIRST_READ = ['01 03 00 00 00 02', '01 03 04 08 FC FF FF', 500];
  /** The exponent is now -2, and address 2 holds 23150. */
  const SECOND_READ = ['01 03 00 01 00 02', '01 03 04 FF FE 5A 6E', 500];

  async function listenToReads(...steps) {
    const services = await startListening([
      { address: 0, scaleFactorAddress: 1 },
      { address: 1, dataType: 'int16' },
      { address: 2, scaleFactorAddress: 1 },
    ]);
    await services.startListener();
    await playTraffic(services.platform, steps);
    return services;
  }

  it('keep their magnitude if they were read with different exponents', async () => {
    const services = await listenToReads(...FIRST_READ, ...SECOND_READ);
    expect(getValues(services)).toEqual([230, -2, 231.5]);
  });

  it('are rounded if one of them does not fit the smaller exponent', async () => {
    const largeValueRead = ['01 03 00 00 00 02', '01 03 04 08 FC 00 00', 500];
    const services = await listenToReads(...largeValueRead, ...SECOND_READ);
    expect(getValues(services)).toEqual([2300, 0, 232]);
  });

  it('keep their magnitude if the last readings have only some of them', async () => {
    const services = await listenToReads(...SECOND_READ);
    const { slaveValueStore, profile } = services;
    const sample = { raw: [240], exponent: 0 };
    const [register] = profile.registers;
    slaveValueStore.setValue(profile, register, [{ register, sample }]);

    slaveValueStore.loadLastReadings(profile);

    expect(getValues(services)).toEqual([240, -2, 231.5]);
  });
});
