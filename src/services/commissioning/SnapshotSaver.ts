import { findSerialNumber, listSnapshotRegisters } from '../../models/commissioning/deviceProfile';
import { createSavedRegister } from '../../models/commissioning/snapshotValues';
import { findTotalFailure, type TaskFailure } from '../../models/commissioning/taskFailure';
import { extractSlave } from '../../models/profiles/busLocation';
import { createUniqueName } from '../../models/profiles/uniqueName';
import { createId } from '../../models/schema/id';
import type { Profile } from '../../models/schema/profile';
import type { Snapshot } from '../../models/schema/snapshot';
import type { MonitorServices } from '../BusServices';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { TaskRunner } from './TaskRunner';

type SaverState = { status: 'idle' } | { status: 'running'; progress: number };

/** Reads the writable registers of one slave, and adds their values to the saved snapshots. */
export class SnapshotSaver implements ReadableStore<SaverState> {
  private readonly store: ThrottledStore<SaverState>;
  private readonly runner: TaskRunner;
  readonly getState: ReadableStore<SaverState>['getState'];
  readonly subscribe: ReadableStore<SaverState>['subscribe'];

  constructor(private readonly services: MonitorServices) {
    this.store = new ThrottledStore<SaverState>(services.clock, { status: 'idle' });
    this.runner = new TaskRunner(services);
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
  }

  /** A failure saves nothing. Resolves to null if another snapshot is being saved. */
  async saveSnapshot(
    profile: Profile,
    slaveId: number,
    name: string,
  ): Promise<Snapshot | TaskFailure | null> {
    const { runner, store } = this;
    if (runner.isRunning()) {
      return null;
    }
    const device = extractSlave(profile, slaveId);
    const registers = listSnapshotRegisters(device);
    store.resetState({ status: 'running', progress: 0 });
    const readings = await runner.runTask(profile, () =>
      runner.readRegisters(device, registers, (progress) =>
        store.changeState(() => ({ status: 'running', progress })),
      ),
    );
    store.resetState({ status: 'idle' });
    const failure = runner.findStopFailure() ?? findTotalFailure(slaveId, readings);
    if (failure !== null) {
      return failure;
    }

    const { snapshots } = this.services.savedData;
    const snapshot = {
      id: createId(),
      name: createUniqueName(name, snapshots.getState()),
      savedAt: this.services.clock.getEpochMs(),
      profileName: profile.name,
      slaveId,
      serialNumber: findSerialNumber(device, readings),
      values: registers
        .filter(({ isWritable }) => isWritable)
        .map((register) => createSavedRegister(register, readings.get(register.id))),
    };
    snapshots.setState([...snapshots.getState(), snapshot]);
    return snapshot;
  }

  stop(): Promise<void> {
    return this.runner.stop();
  }
}
