import { parseSnapshotFile } from '../../src/models/schema/snapshot';
import { buildProfile } from '../helpers/data/profiles';
import { addCommissioningServices } from '../helpers/services/commissioning';
import { runCleanupSteps } from './cleanup';
import { connectToPymodbus } from './connectToPymodbus';

afterAll(runCleanupSteps);

it('loads a snapshot file into pymodbus', async () => {
  const profile = buildProfile(
    [
      { address: 60, dataType: 'int16', scale: 0.1 },
      { address: 61, dataType: 'float32', wordOrder: 'CD_AB' },
      { address: 63, bitOffset: 4, bitCount: 4 },
      { fc: 1, address: 20, dataType: 'bool' },
    ].map((fields) => ({ ...fields, isWritable: true })),
  );
  const values = ['-21.5', '230.1', '9', '1'].map((value, index) => ({
    ...profile.registers[index],
    value,
  }));
  const file = JSON.stringify({ name: 'Pump', savedAt: 0, slaveId: 1, values });
  const snapshot = parseSnapshotFile(new TextEncoder().encode(file)).value;
  const { snapshotLoader, requestQueue } = addCommissioningServices(
    await connectToPymodbus(),
    profile,
  );

  await snapshotLoader.compareDevice(profile, snapshot, 1);
  await snapshotLoader.writeDifferences(new Set(['r0', 'r1', 'r2', 'r3']));

  const readTable = async (fc, address, quantity) =>
    (await requestQueue.send({ slaveId: 1, fc, address, quantity, values: null })).data;
  expect(snapshotLoader.getState().writeStatuses).toEqual(new Array(4).fill('written'));
  expect(await readTable(3, 60, 4)).toEqual([0xff29, 0x199a, 0x4366, 0x0090]);
  expect(await readTable(1, 20, 1)).toEqual([1]);
});
