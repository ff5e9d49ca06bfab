import { encodeRequest } from '../../modbus/pdu/encodeRequest';
import type { DeviceIdRequest, ModbusRequest, ReadRequest } from '../../modbus/pdu/request';
import type { CancelledResult, CancelReason, ModbusResult } from '../../modbus/pdu/result';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import { EventEmitter } from '../../platform/EventSource';
import type { Platform } from '../../platform/Platform';
import type { Connection } from '../connection/Connection';
import { Store, type ReadableStore } from '../Store';
import { BusLine, type BusLineEvents } from './BusLine';
import { runRequest, runWrite, type RunOptions, type WriteResult } from './runRequest';

export interface SendOptions {
  /** Excludes the wire time. The default is the responseTimeoutMs setting. */
  timeoutMs?: number;
  /** The silence before the request, if it is longer than the interFrameMs setting. */
  gapMs?: number;
  /** Prevents transmission. A request that is already on the wire still gets its result. */
  signal?: AbortSignal;
}

export type LockPurpose = 'scan' | 'listen';

/** Exclusive use of the bus. It cannot send a write. */
export interface BusLock {
  send(request: ReadRequest | DeviceIdRequest, options?: SendOptions): Promise<ModbusResult>;
  /** Resolves once the request is written; the holder reads responses from the Connection itself. */
  sendProbe(request: ReadRequest, options?: SendOptions): Promise<WriteResult>;
  /** Does nothing if the lock is already released. A disconnection also releases it. */
  release(): void;
}

interface RequestQueueEvents extends BusLineEvents {
  result(request: ModbusRequest, result: ModbusResult): void;
  /** Everything queued was cancelled. A sender that is waiting between two sends should stop too. */
  interrupted(reason: CancelReason): void;
}

interface Job {
  run(): Promise<void>;
  cancel(reason: CancelReason): void;
}

/**
 * The only writer to the Connection: first in, first out, with one request outstanding. Bus
 * outcomes are results, never rejections. A disconnection, a lock, the background and a change of
 * the serial settings each cancel everything that has not been transmitted.
 */
export class RequestQueue extends EventEmitter<RequestQueueEvents> {
  private readonly lockStore = new Store<LockPurpose | null>(null);
  readonly lockPurpose: ReadableStore<LockPurpose | null> = this.lockStore;

  private readonly line: BusLine;
  private readonly lifecycle: AppLifecycle;
  private settings: Pick<Settings, 'interFrameMs' | 'responseTimeoutMs'> = DEFAULT_SETTINGS;
  /** The first job is running. */
  private jobs: Job[] = [];
  private lock: BusLock | null = null;

  constructor(
    private readonly connection: Connection,
    { clock, lifecycle }: Pick<Platform, 'clock' | 'lifecycle'>,
  ) {
    super();
    this.lifecycle = lifecycle;
    this.line = new BusLine(connection, clock);
    this.line.on('transmit', (...details) => this.events.emit('transmit', ...details));
    this.line.on('ignoredFrame', (...details) => this.events.emit('ignoredFrame', ...details));
    this.line.on('lateResponse', (...details) => this.events.emit('lateResponse', ...details));
    lifecycle.on('background', () => this.interruptSenders('background'));
    connection.on('closed', () => {
      this.interruptSenders('disconnected');
      this.lock?.release();
    });
    connection.on('configChange', () => {
      // At other settings, a slave ID can belong to another device. A lock's holder expects that.
      if (this.lock === null) {
        this.interruptSenders('aborted');
      }
    });
  }

  applySettings(settings: Pick<Settings, 'interFrameMs' | 'responseTimeoutMs'>): void {
    this.settings = settings;
  }

  /** Throws RangeError if the request exceeds a protocol limit. */
  send(request: ModbusRequest, options: SendOptions = {}): Promise<ModbusResult> {
    return this.enqueueRequest(null, request, options);
  }

  /** Resolves once the bytes are written. */
  sendRaw(bytes: Uint8Array, options: SendOptions = {}): Promise<WriteResult> {
    return this.enqueueWrite(null, bytes, null, options);
  }

  /** Resolves once the outstanding request has ended; to null if the bus is locked or unavailable. */
  async acquireLock(purpose: LockPurpose): Promise<BusLock | null> {
    if (this.findCancelReason(null) !== null) {
      return null;
    }
    const lock: BusLock = {
      send: (request, options = {}) => this.enqueueRequest(lock, request, options),
      sendProbe: (request, options) =>
        this.enqueueWrite(lock, encodeRequest(request), request, { timeoutMs: 0, ...options }),
      release: () => {
        if (this.lock === lock) {
          this.lock = null;
          this.cancelJobs('aborted');
          this.lockStore.setState(null);
        }
      },
    };
    this.lock = lock;
    this.interruptSenders('locked');
    this.lockStore.setState(purpose);
    const { status } = await this.enqueueJob(lock, {}, () =>
      Promise.resolve({ status: 'acquired' }),
    );
    if (status === 'cancelled') {
      lock.release();
    }
    return this.lock === lock ? lock : null;
  }

  private enqueueRequest(
    lock: BusLock | null,
    request: ModbusRequest,
    options: SendOptions,
  ): Promise<ModbusResult> {
    const frame = encodeRequest(request);
    return this.enqueueJob(lock, options, async (runOptions) => {
      const result = await runRequest(this.line, { request, frame }, runOptions);
      this.events.emit('result', request, result);
      return result;
    });
  }

  private enqueueWrite(
    lock: BusLock | null,
    bytes: Uint8Array,
    request: ModbusRequest | null,
    options: SendOptions,
  ): Promise<WriteResult> {
    return this.enqueueJob(lock, options, async ({ gapMs, timeoutMs, getCancelReason }) => {
      await this.line.waitForGap(gapMs);
      return runWrite(
        () => this.line.writeWithoutResponse(bytes, request, timeoutMs),
        getCancelReason(),
      );
    });
  }

  private enqueueJob<Result>(
    lock: BusLock | null,
    { timeoutMs, gapMs = 0, signal }: SendOptions,
    runJob: (options: RunOptions) => Promise<Result>,
  ): Promise<Result | CancelledResult> {
    const initialCancelReason = signal?.aborted ? 'aborted' : this.findCancelReason(lock);
    if (initialCancelReason !== null) {
      return Promise.resolve({
        status: 'cancelled',
        reason: initialCancelReason,
        wasTransmitted: false,
      });
    }
    return new Promise((resolve, reject) => {
      let cancelReason: CancelReason | null = null;
      const abortJob = (): void => job.cancel('aborted');
      const removeJob = (): void => {
        signal?.removeEventListener('abort', abortJob);
        this.jobs = this.jobs.filter((candidate) => candidate !== job);
      };
      const job: Job = {
        run: async () => {
          await runJob({
            timeoutMs: timeoutMs ?? this.settings.responseTimeoutMs,
            gapMs: Math.max(gapMs, this.settings.interFrameMs),
            getCancelReason: () => cancelReason,
          }).then(resolve, reject);
          removeJob();
          void this.jobs.at(0)?.run();
        },
        cancel: (reason) => {
          cancelReason ??= reason;
          if (job !== this.jobs[0]) {
            removeJob();
            resolve({ status: 'cancelled', reason, wasTransmitted: false });
          }
        },
      };
      signal?.addEventListener('abort', abortJob);
      this.jobs.push(job);
      if (this.jobs.length === 1) {
        void job.run();
      }
    });
  }

  private findCancelReason(lock: BusLock | null): CancelReason | null {
    if (!this.connection.isConnected()) {
      return 'disconnected';
    }
    if (lock !== this.lock) {
      return 'locked';
    }
    return this.lifecycle.isInForeground() ? null : 'background';
  }

  private cancelJobs(reason: CancelReason): void {
    for (const job of this.jobs) {
      job.cancel(reason);
    }
  }

  private interruptSenders(reason: CancelReason): void {
    this.cancelJobs(reason);
    this.events.emit('interrupted', reason);
  }
}
