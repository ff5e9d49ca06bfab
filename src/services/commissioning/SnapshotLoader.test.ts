import { createDriveProfile } from '../../../dev/samples/driveProfile';
import { createDrive, createFactoryDrive } from '../../../dev/simulator/devices/drive';
import { createSensor } from '../../../dev/simulator/devices/sensor';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile, getTemplateProfile } from '../../../test/helpers/data/profiles';
import { interruptAtRequest, INTERRUPTIONS } from '../../../test/helpers/services/commissioning';
import { compareWords, saveSnapshot } from '../../../test/helpers/services/snapshots';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';

const THREE_REGISTERS = [{ address: 0 }, { address: 1 }, { address: 2 }];

it('copies the 1,900 parameters of a drive to one with factory settings', async () => {
  const { platform, snapshot, compareDevice, writeAllDifferences, writes } = await saveSnapshot(
    createDriveProfile(),
    [createDrive(3)],
  );
  platform.bus.slaves = [createFactoryDrive(1, 1)];

  await compareDevice(1);
  await writeAllDifferences();

  expect(snapshot.serialNumber).toBe('VFD-204817');
  expect(new Set(writes).size).toBe(writes.length);
  expect(writes).toContain('1:2301=200');
  expect(await compareDevice(1)).toMatchObject({ serialNumber: 'VFD-204818', equalCount: 1901 });
});

it('saves and loads only one slave of a profile', async () => {
  const slaves = [createSimpleSlave(1), createSimpleSlave(2)];
  slaves[1].holdingRegisters.setValues(0, [22]);
  const profile = buildProfile([1, 2].map((slaveId) => ({ slaveId, isWritable: true })));
  const { compareDevice, writeAllDifferences, writes } = await saveSnapshot(profile, slaves, 2);

  await compareDevice(1);
  await writeAllDifferences();

  expect(writes).toEqual(['1:0=22']);
});

it('writes the slave ID last, and detects that it needs a restart', async () => {
  const sensor = createSensor(7, DEFAULT_SERIAL_CONFIG);
  sensor.holdingRegisters.setValues(259, [15]);
  const profile = { ...getTemplateProfile('xy-md02'), slaveId: 7 };
  const { platform, savedData, compareDevice, writeAllDifferences, writes } = await saveSnapshot(
    profile,
    [sensor],
  );
  platform.bus.slaves = [createSensor(1, DEFAULT_SERIAL_CONFIG)];

  await compareDevice(1);
  const { linkChangeId } = await writeAllDifferences();

  expect(writes).toEqual(['1:259=15', '1:257=7']);
  expect(savedData.linkChanges.getState()).toMatchObject([
    { id: linkChangeId, result: 'needsRestart' },
  ]);
});

it.each([
  ['a value', [9, 100]],
  ['the serial number', [0, 101]],
])('writes nothing if %s has changed since the comparison', async (_, laterWords) => {
  const registers = [{}, { address: 1, isWritable: false, role: 'serialNumber' }];
  const { table, writeAllDifferences, writes } = await compareWords(registers, [1, 99], [0, 100]);
  table.setValues(0, laterWords);

  expect((await writeAllDifferences()).failure).toEqual({ cause: 'staleComparison' });
  expect(writes).toEqual([]);
});

it.each([
  [
    'an edit of the profile',
    ({ savedData, profile }) => savedData.profiles.setState([{ ...profile, slaveId: 2 }]),
  ],
  [
    'a change of the baud rate',
    ({ connection }) => connection.setConfig({ ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 }),
  ],
])('writes nothing after %s', async (_, applyChange) => {
  const services = await compareWords(THREE_REGISTERS, [1, 2, 3], [0, 0, 0]);
  await applyChange(services);

  expect((await services.writeAllDifferences()).failure).not.toBeNull();
  expect(services.writes).toEqual([]);
});

it('reports the replaced value as the old one, not that of an earlier poll', async () => {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.setValues(0, [200]);
  const profile = buildProfile([{ isWritable: true }], { pollMs: 60_000 });
  const services = await saveSnapshot(profile, [slave]);
  const oldSamples = [];
  services.registerWriter.on('write', (_, { oldSample }) => oldSamples.push(oldSample));
  services.poller.start(profile.id);
  await services.platform.fakeClock.advanceTime(10_000);
  slave.holdingRegisters.setValues(0, [100]);

  await services.compareDevice();
  await services.writeAllDifferences();

  expect(oldSamples).toEqual([{ raw: [100] }]);
});

it('writes a comparison only once', async () => {
  const { snapshotLoader, writeAllDifferences, writes, runTask } = await compareWords(
    [{}],
    [1],
    [0],
  );

  await runTask(Promise.all([1, 2].map(() => snapshotLoader.writeDifferences(new Set(['r0'])))));
  await writeAllDifferences();

  expect(writes).toEqual(['1:0=1']);
});

it.each([
  ['an exception', ({ faults }) => faults.rejectNextRequest(3), 'notWritten'],
  ['a lost acknowledgement', ({ faults }) => faults.dropNextResponse(), 'written'],
  ['a timeout', ({ faults }) => (faults.isSilent = true), 'unconfirmed'],
])('sends no further write after %s', async (_, addFault, expectedStatus) => {
  const services = await compareWords(THREE_REGISTERS, [1, 2, 3], [0, 0, 0]);
  services.runOnWrite(2, () => addFault(services));

  expect((await services.writeAllDifferences()).writeStatuses).toEqual(['written', expectedStatus]);
  expect(services.writes).toEqual(['1:0=1', '1:1=2']);
});

describe.each(Object.entries(INTERRUPTIONS))('after %s', (_, interrupt) => {
  it('reports the actual state and sends no further write, at any request of a series', async () => {
    for (let requestNumber = 1; ; requestNumber++) {
      const registers = [{}, { address: 1, bitOffset: 0, bitCount: 8 }, { address: 2 }];
      const services = await compareWords(registers, [1, 1, 1], [0, 0, 0]);
      const interruption = interruptAtRequest(services, requestNumber, interrupt);

      const { writeStatuses } = await services.writeAllDifferences();
      await services.platform.fakeClock.advanceTime(5000);
      if (interruption.writeCount === null) {
        expect(requestNumber).toBeGreaterThan(8);
        return;
      }

      expect(services.writes).toHaveLength(interruption.writeCount);
      services.table.getValues(0, 3).forEach((word, index) => {
        expect(writeStatuses[index] ?? 'notWritten').not.toBe(
          word === 1 ? 'notWritten' : 'written',
        );
      });
    }
  });
});

it('reports a damaged response before the writes as a failed read, not as a changed device', async () => {
  const { faults, writeAllDifferences, writes } = await compareWords(
    [{ address: 0 }, { address: 2 }],
    [1, 0, 2],
    [3, 0, 4],
  );
  faults.corruptNextCrc();

  const { failure } = await writeAllDifferences();

  expect([failure.cause, writes]).toEqual(['readFailed', []]);
});
