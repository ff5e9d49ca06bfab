import {
  compareSnapshot,
  findRescaledDifference,
  isComparisonCurrent,
  type Comparison,
  type Difference,
} from '../../models/commissioning/comparison';
import { isSerialNumber, listSnapshotRegisters } from '../../models/commissioning/deviceProfile';
import { listRescaledRegisters } from '../../models/commissioning/sharedWords';
import { findMismatches, findSnapshotSlaveId } from '../../models/commissioning/snapshotValues';
import { findTotalFailure, type TaskFailure } from '../../models/commissioning/taskFailure';
import { sortForWriting, type WriteSeries } from '../../models/commissioning/writeSeries';
import { getWriteStatus } from '../../models/commissioning/writeStatus';
import { isFailedReading } from '../../models/monitor/reading';
import { extractSlave } from '../../models/profiles/busLocation';
import type { Profile } from '../../models/schema/profile';
import type { Snapshot } from '../../models/schema/snapshot';
import type { MonitorServices } from '../BusServices';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import type { RegisterWriter } from '../writes/RegisterWriter';
import type { LinkChanger } from './LinkChanger';
import { TaskRunner } from './TaskRunner';

interface ComparedState {
  status: 'compared';
  slaveId: number;
  comparison: Comparison;
  profile: Profile;
  profileSlaveId: number;
}

type LoaderState =
  | { status: 'idle' }
  | { status: 'comparing'; slaveId: number; progress: number }
  | { status: 'failed'; slaveId: number; failure: TaskFailure }
  | ComparedState
  | WriteSeries;

/** Compares a snapshot with a device, and writes the chosen differences. A comparison is written at most once. */
export class SnapshotLoader implements ReadableStore<LoaderState> {
  private readonly store: ThrottledStore<LoaderState>;
  private readonly runner: TaskRunner;
  readonly getState: ReadableStore<LoaderState>['getState'];
  readonly subscribe: ReadableStore<LoaderState>['subscribe'];

  constructor(
    private readonly services: MonitorServices,
    private readonly writer: RegisterWriter,
    private readonly linkChanger: LinkChanger,
  ) {
    this.store = new ThrottledStore<LoaderState>(services.clock, { status: 'idle' });
    this.runner = new TaskRunner(services);
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
    services.connection.on('closed', () => this.discardComparison());
    services.connection.on('configChange', () => this.discardComparison());
  }

  /** Only reads. slaveId need not be in profile, as a replacement may still have its factory ID. */
  async compareDevice(profile: Profile, snapshot: Snapshot, slaveId: number): Promise<void> {
    const { runner, store } = this;
    while (runner.isRunning() || this.linkChanger.getState().status === 'running') {
      await this.stop();
    }
    const profileSlaveId = findSnapshotSlaveId(profile, snapshot, slaveId);
    const device = { ...extractSlave(profile, profileSlaveId), slaveId };
    const mismatches = findMismatches(snapshot.values, device.registers);
    if (mismatches.length > 0) {
      store.resetState({ status: 'failed', slaveId, failure: { cause: 'mismatch', mismatches } });
      return;
    }

    const registers = listSnapshotRegisters(device);
    store.resetState({ status: 'comparing', slaveId, progress: 0 });
    await runner.runTask(profile, async () => {
      const readings = await runner.readRegisters(device, registers, (progress) =>
        store.changeState(() => ({ status: 'comparing', slaveId, progress })),
      );
      const failure = runner.findStopFailure() ?? findTotalFailure(slaveId, readings);
      if (failure !== null) {
        store.resetState({ status: 'failed', slaveId, failure });
        return;
      }
      const isOverBle = this.services.connection.getState().transport === 'ble';
      const comparison = compareSnapshot(snapshot, device, readings, isOverBle);
      store.resetState({ status: 'compared', slaveId, comparison, profile, profileSlaveId });
    });
  }

  /**
   * Writes the differences of registerIds, each once, until one fails. Writes nothing if an exponent
   * in registerIds would change a value outside it.
   */
  async writeDifferences(registerIds: ReadonlySet<string>): Promise<void> {
    const state = this.getState();
    if (state.status !== 'compared' || findRescaledDifference(state.comparison, registerIds)) {
      return;
    }
    const { comparison, profile, slaveId } = state;
    const differences = sortForWriting(
      comparison.differences.filter(({ register }) => registerIds.has(register.id)),
    );
    this.store.resetState({
      status: 'writing',
      slaveId,
      differences,
      writeStatuses: [],
      linkChangeId: null,
      failure: null,
    });
    await this.runner.runTask(profile, async () => {
      const failure =
        (await this.checkComparison(comparison, differences)) ??
        (await this.writePlainValues(comparison.device, differences)) ??
        (await this.writeLinkValues(state, differences));
      this.updateSeries(() => ({ status: 'ended', failure }));
      this.store.resetState(this.getState());
    });
  }

  /** A write that is already on the wire is still read back. */
  async stop(): Promise<void> {
    await Promise.all([this.runner.stop(), this.linkChanger.stop()]);
  }

  /** Reads the values again, because the user agreed to replace those that the comparison showed. */
  private async checkComparison(
    comparison: Comparison,
    differences: Difference[],
  ): Promise<TaskFailure | null> {
    const { device, serialNumber } = comparison;
    const writtenRegisters = differences.map(({ register }) => register);
    const registers = new Set([
      ...writtenRegisters,
      ...listRescaledRegisters(device, writtenRegisters),
      ...(serialNumber === null ? [] : device.registers.filter(isSerialNumber)),
    ]);
    const readings = await this.runner.readRegisters(device, [...registers]);
    const reading = [...readings.values()].find(isFailedReading);
    return (
      this.runner.findStopFailure() ??
      (reading && { cause: 'readFailed', slaveId: device.slaveId, reading }) ??
      (isComparisonCurrent(comparison, differences, readings) ? null : { cause: 'staleComparison' })
    );
  }

  private async writePlainValues(
    device: Profile,
    differences: Difference[],
  ): Promise<TaskFailure | null> {
    for (const { register, valueText } of differences.filter(({ linkValue }) => !linkValue)) {
      const write = await this.writer.writeRegister(
        device,
        register,
        valueText,
        this.runner.signal,
      );
      this.updateSeries(({ writeStatuses }) => ({
        writeStatuses: writeStatuses.concat(getWriteStatus(write)),
      }));
      if (write.outcome !== 'written' && write.outcome !== 'accepted') {
        return this.runner.findStopFailure() ?? { cause: 'writeFailed', register, write };
      }
    }
    return null;
  }

  private async writeLinkValues(
    { profile, profileSlaveId, slaveId }: ComparedState,
    differences: Difference[],
  ): Promise<TaskFailure | null> {
    const values = differences.flatMap(({ linkValue }) => linkValue ?? []);
    if (values.length === 0) {
      return null;
    }
    if (this.runner.signal.aborted) {
      return this.runner.findStopFailure();
    }
    const { changeId, failure } = await this.linkChanger.changeLink(profile, {
      profileSlaveId,
      slaveId,
      values,
    });
    this.updateSeries(() => ({ linkChangeId: changeId }));
    return failure;
  }

  private updateSeries(getChanges: (series: WriteSeries) => Partial<WriteSeries>): void {
    this.store.changeState((state) =>
      state.status === 'writing' ? { ...state, ...getChanges(state) } : state,
    );
  }

  private discardComparison(): void {
    const state = this.getState();
    if (state.status === 'compared') {
      this.store.resetState({
        status: 'failed',
        slaveId: state.slaveId,
        failure: { cause: 'staleComparison' },
      });
    }
  }
}
