import isEqual from 'fast-deep-equal';

import { encodeResponse } from '../../modbus/pdu/encodeResponse';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { Message } from '../../modbus/pdu/message';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResponse } from '../../modbus/pdu/result';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import {
  countRequest,
  EMPTY_REQUEST_STATISTICS,
  type ServeOutcome,
  type RequestStatistics,
} from '../../models/slave/requestStatistics';
import { serveBroadcast, serveRequest } from '../../models/slave/serveRequest';
import { NO_FAULTS } from '../../models/slave/slaveFaults';
import type { SlaveMemory } from '../../models/slave/SlaveMemory';
import { EventEmitter } from '../../platform/EventSource';
import type { BusLock } from '../bus/BusLock';
import type { BusServices } from '../BusServices';
import { Store, type ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { waitForDelay } from '../timers';
import { EchoFilter } from './EchoFilter';
import { RequestReader, type BusFrame } from './RequestReader';

/** Holds two cycles of a master that polls once a second. */
const LISTEN_DURATION_MS = 2500;
/** A copy of a write that follows it sooner than this is a confirmation, not the master's retry. */
const MIN_RETRY_DELAY_MS = 75;
/**
 * A response that is overdue by more than this, as after a suspension of the timers, is dropped: the
 * master has timed out, and could take it for the response to its next request.
 */
const MAX_RESPONSE_LATENESS_MS = 1000;

type SlaveStopCause = { cause: 'disconnected' } | { cause: 'occupied'; slaveId: number };

interface SlaveServerState {
  /** listening: it checks that no device answers at slaveIds, and transmits nothing. */
  status: 'stopped' | 'listening' | 'serving';
  /** profileId and slaveIds outlast a stop. */
  profileId: string | null;
  slaveIds: number[];
  /** null unless it stopped by itself. */
  stopCause: SlaveStopCause | null;
}

interface SlaveServerEvents {
  /** Raised for each broadcast and each request to a served slave, once its outcome is known. */
  request(request: ModbusRequest, outcome: ServeOutcome): void;
}

/** Answers another master as the slaves of a profile. It holds the bus lock, so nothing else is sent. */
export class SlaveServer extends EventEmitter<SlaveServerEvents> {
  private readonly store = new Store<SlaveServerState>({
    status: 'stopped',
    profileId: null,
    slaveIds: [],
    stopCause: null,
  });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;
  /** A stop resets them, so that a fault that was left enabled does not affect the next run. */
  readonly faults = new Store(NO_FAULTS);
  /** The requests since the last start. */
  readonly statistics: ThrottledStore<RequestStatistics>;

  private lock: BusLock | null = null;
  /** Aborting it closes the RequestReader. */
  private readerController: AbortController | null = null;
  /** Aborting it drops the latest response, unless that has been transmitted. */
  private responseController: AbortController | null = null;
  private isDelayingResponse = false;
  /** It outlasts a RequestReader, because the next one can receive the echo of the last response. */
  private echoFilter = new EchoFilter();

  constructor(
    private readonly services: BusServices,
    private readonly profiles: ReadableStore<Profile[]>,
    private readonly getMemory: (profile: Profile) => SlaveMemory,
  ) {
    super();
    this.statistics = new ThrottledStore(services.clock, EMPTY_REQUEST_STATISTICS);
    services.connection.on('closed', () => {
      // The next connection may be to another bus.
      this.clearOccupiedCause();
      this.stop({ cause: 'disconnected' });
    });
    // At other serial settings another device may answer, so the check is repeated.
    services.connection.on('configChange', () => void this.startServingAfterCheck());
    // A delayed response must not be sent after the user has turned the delay off, or silence on.
    this.faults.subscribe(() => this.isDelayingResponse && this.responseController?.abort());
    profiles.subscribe(() => {
      const profile = this.findProfile();
      if (!profile || !isEqual(listSlaveIds(profile), this.getState().slaveIds)) {
        this.clearOccupiedCause();
        void this.startServingAfterCheck();
      }
    });
  }

  /** Resolves when the listening has ended. Does nothing if the bus is unavailable. */
  async start(profileId: string): Promise<void> {
    const lock = await this.services.requestQueue.acquireLock('slave');
    if (lock !== null) {
      this.lock = lock;
      this.echoFilter = new EchoFilter();
      this.statistics.resetState(EMPTY_REQUEST_STATISTICS);
      this.store.updateState({ profileId, stopCause: null });
      await this.startServingAfterCheck();
    }
  }

  stop(stopCause: SlaveStopCause | null = null): void {
    const { lock } = this;
    if (lock !== null) {
      this.lock = null;
      this.closeReader();
      lock.release();
      this.faults.setState(NO_FAULTS);
      this.store.updateState({ status: 'stopped', stopCause });
    }
  }

  private findProfile(): Profile | undefined {
    return this.profiles.getState().find(({ id }) => id === this.getState().profileId);
  }

  private clearOccupiedCause(): void {
    if (this.getState().stopCause?.cause === 'occupied') {
      this.store.updateState({ stopCause: null });
    }
  }

  private closeReader(): void {
    this.readerController?.abort();
    this.responseController?.abort();
  }

  private async startServingAfterCheck(): Promise<void> {
    const profile = this.findProfile();
    const slaveIds = profile ? listSlaveIds(profile) : [];
    if (this.lock === null || slaveIds.length === 0) {
      return this.stop();
    }
    this.closeReader();
    this.readerController = new AbortController();
    const { signal } = this.readerController;
    const reader = new RequestReader(this.services, slaveIds, this.echoFilter, (frame) => {
      // Handling a frame can close the reader, which must not happen inside its splitter.
      queueMicrotask(() => !signal.aborted && this.handleFrame(frame));
    });
    signal.addEventListener('abort', () => reader.close());
    this.store.updateState({ status: 'listening', slaveIds });
    await waitForDelay(this.services.clock, LISTEN_DURATION_MS, signal);
    if (!signal.aborted) {
      this.store.updateState({ status: 'serving' });
    }
  }

  private isResponseOfOtherDevice({ request, responseTimeMs }: BusFrame): boolean {
    return this.getState().status === 'listening'
      ? request === null || (responseTimeMs !== null && responseTimeMs < MIN_RETRY_DELAY_MS)
      : request === null && responseTimeMs !== null;
  }

  private handleFrame(frame: BusFrame): void {
    const { slaveId, request } = frame;
    const { status, slaveIds } = this.getState();
    const isOwnId = slaveIds.includes(slaveId);
    if (isOwnId && this.isResponseOfOtherDevice(frame)) {
      return this.stop({ cause: 'occupied', slaveId });
    }
    // The master has sent another request, and would take the pending response for the answer to it.
    if (!this.isDelayingResponse) {
      this.responseController?.abort();
    }
    if (status === 'serving' && request !== null && (isOwnId || slaveId === BROADCAST_SLAVE_ID)) {
      void this.answerRequest(request, frame.endMs).then((outcome) => {
        const { clock } = this.services;
        const time = { nowMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() };
        this.statistics.changeState((statistics) =>
          countRequest(statistics, request, outcome, time),
        );
        this.events.emit('request', request, outcome);
      });
    }
  }

  private async answerRequest(request: ModbusRequest, requestEndMs: number): Promise<ServeOutcome> {
    const { slaveId } = request;
    const { isSilent, delayMs, exceptionCode } = this.faults.getState();
    const profile = this.findProfile();
    // Like a real slow device, it misses the requests that arrive before its delayed response.
    if (isSilent || this.isDelayingResponse || profile === undefined) {
      return { status: 'unanswered' };
    }
    if (slaveId === BROADCAST_SLAVE_ID) {
      if (exceptionCode === null) {
        serveBroadcast(this.getMemory(profile), request);
      }
      return { status: 'broadcast' };
    }
    const response: ModbusResponse =
      exceptionCode === null
        ? serveRequest(this.getMemory(profile), request)
        : { status: 'exception', slaveId, exceptionCode };
    const deadlineMs = requestEndMs + delayMs + MAX_RESPONSE_LATENESS_MS;
    if (!(await this.sendResponse(encodeResponse(request, response), delayMs, deadlineMs))) {
      return { status: 'unanswered' };
    }
    return response.status === 'ok'
      ? { status: 'ok' }
      : { status: 'exception', exceptionCode: response.exceptionCode };
  }

  /** Resolves to true if the response was transmitted. */
  private async sendResponse(
    response: Message,
    delayMs: number,
    deadlineMs: number,
  ): Promise<boolean> {
    this.responseController = new AbortController();
    const { signal } = this.responseController;
    this.isDelayingResponse = delayMs > 0;
    await waitForDelay(this.services.clock, delayMs, signal);
    this.isDelayingResponse = false;
    const result = await this.lock?.sendResponse(response, signal, deadlineMs);
    return result?.status === 'sent';
  }
}
