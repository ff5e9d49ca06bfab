import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../data/profiles';
import { connectCommissioning } from './commissioning';

/** Connects to slaves, and saves the snapshot "Pump" of the one with slaveId. */
export async function saveSnapshot(profile, slaves, slaveId = profile.slaveId) {
  const services = await connectCommissioning(profile, slaves);
  const { snapshotSaver, snapshotLoader, runTask } = services;
  const snapshot = await runTask(snapshotSaver.saveSnapshot(profile, slaveId, 'Pump'));

  async function compareDevice(deviceSlaveId = slaveId) {
    await runTask(snapshotLoader.compareDevice(profile, snapshot, deviceSlaveId));
    return snapshotLoader.getState().comparison;
  }

  async function writeAllDifferences() {
    await runTask(snapshotLoader.writeDifferences(new Set(profile.registers.map(({ id }) => id))));
    return snapshotLoader.getState();
  }

  return { ...services, snapshot, compareDevice, writeAllDifferences };
}

/** Saves a slave that holds savedWords from address 0, gives it deviceWords, and compares. */
export async function compareWords(registers, savedWords, deviceWords) {
  const slave = createSimpleSlave(1, { ranges: [[0, 9]] });
  const table = slave.holdingRegisters;
  table.setValues(0, savedWords);
  const profile = buildProfile(registers.map((fields) => ({ isWritable: true, ...fields })));
  const services = await saveSnapshot(profile, [slave]);
  table.setValues(0, deviceWords);
  return { ...services, table, comparison: await services.compareDevice() };
}
