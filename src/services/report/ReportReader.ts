import type { ReadResult } from '../../modbus/pdu/readResult';
import type { TaskFailure } from '../../models/commissioning/taskFailure';
import type { ConnectionState } from '../../models/connection/connectionState';
import type { Readings } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { MonitorServices } from '../BusServices';
import { TaskRunner } from '../commissioning/TaskRunner';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';

/** One complete read of a report's registers. */
export interface ReportRead {
  profile: Profile;
  connection: ConnectionState;
  readings: Readings;
  /** One for each request, for the link statistics. */
  results: { slaveId: number; result: ReadResult }[];
}

interface ReaderState {
  /** From 0 to 1; null unless a read is running. */
  progress: number | null;
  lastRead: ReportRead | null;
  /** Why the latest read ended early. */
  failure: TaskFailure | null;
}

/** Reads the registers of a report anew, whether or not Monitor is polling. */
export class ReportReader implements ReadableStore<ReaderState> {
  private readonly store: ThrottledStore<ReaderState>;
  private readonly runner: TaskRunner;
  readonly getState: ReadableStore<ReaderState>['getState'];
  readonly subscribe: ReadableStore<ReaderState>['subscribe'];

  constructor(private readonly services: MonitorServices) {
    const initialState = { progress: null, lastRead: null, failure: null };
    this.store = new ThrottledStore<ReaderState>(services.clock, initialState);
    this.runner = new TaskRunner(services);
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
  }

  /** Resolves to false if the read was interrupted, or another one is running. */
  async readRegisters(profile: Profile, registers: RegisterDef[]): Promise<boolean> {
    const { runner, store } = this;
    if (runner.isRunning()) {
      return false;
    }
    const results: ReportRead['results'] = [];
    store.resetState({ ...store.getState(), progress: 0, failure: null });
    const readings = await runner.runTask(profile, () =>
      runner.readRegisters(
        profile,
        registers,
        (progress) => store.changeState((state) => ({ ...state, progress })),
        (slaveId, result) => results.push({ slaveId, result }),
      ),
    );
    const failure = runner.findStopFailure();
    const read = { profile, connection: this.services.connection.getState(), readings, results };
    const lastRead = failure === null ? read : store.getState().lastRead;
    store.resetState({ progress: null, lastRead, failure });
    return failure === null;
  }

  stop(): void {
    void this.runner.stop();
  }
}
