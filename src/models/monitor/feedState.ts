import type { ReadResult } from '../../modbus/pdu/readResult';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import type { ConnectionState } from '../connection/connectionState';
import type { PauseReason } from '../events/monitorEvent';
import type { Profile } from '../schema/profile';
import type { RegisterReading } from './reading';
import type { SlaveHealth } from './slaveHealth';

export type StopReason = 'requested' | 'disconnected' | 'locked' | 'otherMaster';

/** poller: the app asks for the values. listener: another master does, and the app sends nothing. */
export type FeedSource = 'poller' | 'listener';

export interface FeedState {
  status: 'stopped' | 'running' | 'paused';
  /** null unless status is paused. */
  pauseReason: PauseReason | null;
  /** The saved profile that the readings and statistics belong to. It stays after a stop. */
  profileId: string | null;
  /** It also stays after a stop. */
  source: FeedSource;
  /** The connection as it was when the readings were made. */
  connection: ConnectionState | null;
}

export const EMPTY_FEED_STATE: FeedState = {
  status: 'stopped',
  pauseReason: null,
  profileId: null,
  source: 'poller',
  connection: null,
};

export interface FeedEvents {
  start(profile: Profile): void;
  stop(reason: StopReason): void;
  /** The pause began ageMs ago. It is raised again, with no resume between, if its reason changes. */
  pause(reason: PauseReason, ageMs: number): void;
  resume(reason: PauseReason): void;
  /** The other master stopped or resumed its reads of one slave ageMs ago. It repeats without a change. */
  slavePause(slaveId: number, isPaused: boolean, ageMs: number): void;
  /** A read's result is about to take effect, so an undetected suspension must be reported now. */
  beforeResult(): void;
  /** A read has ended. It was sent ageMs ago. */
  result(slaveId: number, result: ReadResult, ageMs: number): void;
  /** The slave has answered another master, but it is not known which request. */
  uncertainResponse(slaveId: number): void;
  /** A recording is about to start, pause, resume or end, so buffered cycles and events are due now. */
  flush(): void;
  /** A request that may change a slave was transmitted. */
  write(request: ModbusRequest, result: ModbusResult): void;
  /** The profile was edited. Earlier readings remain only for unchangedIds. */
  profileChange(profile: Profile, unchangedIds: ReadonlySet<string>): void;
  /** Live readings have arrived. */
  readings(readings: RegisterReading[]): void;
  /** Readings have been stored, live or not, such as the read-back of a write after a stop. */
  readingsStored(): void;
  /** Some readings have stopped being live. */
  expiry(): void;
  /** Several expected readings of registerIds have not arrived. */
  overdue(registerIds: string[]): void;
  /** A cycle ended ageMs ago. readings has those that were made in it, by register ID. */
  cycle(readings: ReadonlyMap<string, RegisterReading>, ageMs: number): void;
  healthChange(
    slaveId: number,
    status: SlaveHealth['status'],
    previous: SlaveHealth['status'],
  ): void;
}
