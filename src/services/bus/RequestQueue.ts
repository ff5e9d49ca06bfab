import {
  decodeRequestFrame,
  encodeRequestFrame,
  FRAME_CODECS,
  type RequestFrame,
} from '../../modbus/framing/framing';
import type { Message } from '../../modbus/pdu/message';
import {
  isReadOnlyRequest,
  type DeviceIdRequest,
  type ModbusRequest,
  type ReadRequest,
  type ServerIdRequest,
} from '../../modbus/pdu/request';
import {
  createCancelledResult,
  type CancelledResult,
  type CancelReason,
  type ModbusResult,
} from '../../modbus/pdu/result';
import type { TrafficEvents } from '../../models/bus/trafficEvents';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import { EventEmitter } from '../../platform/EventSource';
import type { Platform } from '../../platform/Platform';
import type { Connection } from '../connection/Connection';
import { OtherMasterGuard } from '../otherMaster/OtherMasterGuard';
import { Store, type ReadableStore } from '../Store';
import { BusLine } from './BusLine';
import { RequestRunner, type RunOptions } from './RequestRunner';

export interface SendOptions {
  /** Excludes the wire time. The default is the responseTimeoutMs setting. */
  timeoutMs?: number;
  /** The silence before the request, if it is longer than the interFrameMs setting. */
  gapMs?: number;
  /** Prevents transmission. A request that is already on the wire still gets its result. */
  signal?: AbortSignal;
}

export type LockPurpose = 'scan' | 'listen' | 'slave';

/** Exclusive use of the bus. It cannot send a write request. */
export interface BusLock {
  send(
    request: ReadRequest | DeviceIdRequest | ServerIdRequest,
    options?: SendOptions,
  ): Promise<ModbusResult>;
  /** Resolves once the request is written; the holder reads responses from the Connection itself. */
  sendProbe(request: ReadRequest, options?: SendOptions): Promise<ModbusResult>;
  /** Writes a slave's response after the frame gap, in the background too. */
  sendResponse(response: Message, signal: AbortSignal): Promise<ModbusResult>;
  /** Does nothing if the lock is already released. A disconnection also releases it. */
  release(): void;
}

interface RequestQueueEvents extends TrafficEvents {
  result(request: ModbusRequest, result: ModbusResult): void;
  /** Everything queued was cancelled. A sender that is waiting between two sends should stop too. */
  interrupted(reason: CancelReason): void;
}

interface JobOptions extends SendOptions {
  /** The job is one request that cannot change a slave. */
  isSingleRead?: boolean;
  isResponse?: boolean;
}

interface Job {
  options: JobOptions;
  run(): Promise<void>;
  cancel(reason: CancelReason): void;
}

/**
 * The only writer to the Connection: first in, first out, with one request outstanding. Bus
 * outcomes are results, never rejections. A disconnection, a lock, the background and a change of
 * the serial settings each cancel everything that has not been transmitted; the background spares
 * only responses and the reads of setBackgroundReader. On a bus with another master, every Modbus
 * request waits for the user's answer to otherMasterGuard.
 */
export class RequestQueue extends EventEmitter<RequestQueueEvents> {
  private readonly lockStore = new Store<LockPurpose | null>(null);
  readonly lockPurpose: ReadableStore<LockPurpose | null> = this.lockStore;
  readonly otherMasterGuard: OtherMasterGuard;

  private readonly line: BusLine;
  private readonly lifecycle: AppLifecycle;
  private settings: Pick<Settings, 'interFrameMs' | 'responseTimeoutMs'> = DEFAULT_SETTINGS;
  private currentJob: Job | undefined;
  private waitingJobs: Job[] = [];
  private lock: BusLock | null = null;
  /** Of the senders that the user stopped because of another master. They do not ask again. */
  private readonly declinedSignals = new WeakSet<AbortSignal>();
  private backgroundSignal: AbortSignal | null = null;

  constructor(
    private readonly connection: Connection,
    { clock, lifecycle }: Pick<Platform, 'clock' | 'lifecycle'>,
  ) {
    super();
    this.lifecycle = lifecycle;
    this.line = new BusLine(connection, clock, {
      transmit: (...details) => this.events.emit('transmit', ...details),
      receive: (frame) => this.events.emit('receive', frame),
    });
    this.otherMasterGuard = new OtherMasterGuard(connection, clock, () =>
      this.interruptSenders('otherMaster'),
    );
    this.on('transmit', (bytes, request) => {
      // The requests that follow a response are not its echo, and must count as another master's.
      if (this.lockStore.getState() !== 'slave') {
        this.otherMasterGuard.addTransmission(bytes, request);
      }
    });
    this.on('receive', (frame) => this.otherMasterGuard.addFrame(frame));
    this.lockStore.subscribe(() => this.otherMasterGuard.revokeConsent());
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

  /** Reads that are passed to send() with this signal go on in the background. Nothing else does. */
  setBackgroundReader(signal: AbortSignal | null): void {
    this.backgroundSignal = signal;
  }

  /** Throws RangeError if the request exceeds a protocol limit. */
  send(request: ModbusRequest, options: SendOptions = {}): Promise<ModbusResult> {
    const isSingleRead = isReadOnlyRequest(request);
    return this.enqueueFrame(null, this.encodeFrame(request), { ...options, isSingleRead });
  }

  /** A Modbus frame with a valid checksum is run like any request. Other bytes are only written. */
  sendRaw(bytes: Uint8Array, options: SendOptions = {}): Promise<ModbusResult> {
    const frame = decodeRequestFrame(bytes);
    return frame === null
      ? this.enqueueJob(null, options, (runOptions) =>
          this.runWrite(runOptions, () => this.line.writeBytes(bytes, null)),
        )
      : this.enqueueFrame(null, frame, options);
  }

  /**
   * Runs several requests, writes included, with no other request between them. sendRequests must
   * await each result before it sends again. options apply to each request.
   */
  runTransaction<Result>(
    sendRequests: (send: (request: ModbusRequest) => Promise<ModbusResult>) => Promise<Result>,
    options: SendOptions = {},
  ): Promise<Result | CancelledResult> {
    return this.enqueueRequests(null, options, (runOptions) =>
      sendRequests((request) => this.runFrame(this.encodeFrame(request), runOptions)),
    );
  }

  /** Resolves once the outstanding request has ended; to null if the bus is locked or unavailable. */
  async acquireLock(purpose: LockPurpose): Promise<BusLock | null> {
    if (this.findCancelReason(null, {}) !== null) {
      return null;
    }
    const lock: BusLock = {
      send: (request, options = {}) => this.enqueueFrame(lock, this.encodeFrame(request), options),
      sendProbe: (request, options = {}) =>
        this.enqueueRequests(lock, options, (runOptions) => this.runProbe(request, runOptions)),
      sendResponse: (response, signal) =>
        this.enqueueJob(lock, { signal, isResponse: true }, (runOptions) =>
          this.runResponse(response, runOptions),
        ),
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

  private encodeFrame(request: ModbusRequest): RequestFrame {
    return encodeRequestFrame(request, this.connection.getState().framing);
  }

  private async runFrame(frame: RequestFrame, options: RunOptions): Promise<ModbusResult> {
    const result = await new RequestRunner(this.line, frame, options).runRequest();
    this.events.emit('result', frame.request, result);
    return result;
  }

  private enqueueFrame(
    lock: BusLock | null,
    frame: RequestFrame,
    options: JobOptions,
  ): Promise<ModbusResult> {
    return this.enqueueRequests(lock, options, (runOptions) => this.runFrame(frame, runOptions));
  }

  private runProbe(request: ReadRequest, options: RunOptions): Promise<ModbusResult> {
    return this.runWrite(options, async () => {
      const exchange = await this.line.startExchange(this.encodeFrame(request), options.timeoutMs);
      exchange.abandonResponse();
    });
  }

  /** The interFrameMs setting is for requests. A response waits only for the standard's frame gap. */
  private runResponse(response: Message, options: RunOptions): Promise<ModbusResult> {
    const bytes = FRAME_CODECS[this.connection.getState().framing].encodeFrame(response);
    return this.runWrite({ ...options, gapMs: 0 }, () => this.line.writeBytes(bytes, null));
  }

  /** Runs a write that waits for no response. */
  private async runWrite(
    options: RunOptions,
    write: () => Promise<unknown>,
  ): Promise<ModbusResult> {
    await this.line.waitForGap(options.gapMs);
    const reason = options.getCancelReason();
    if (reason !== null) {
      return createCancelledResult(reason, false);
    }
    await write();
    return this.connection.isConnected()
      ? { status: 'sent' }
      : createCancelledResult('disconnected', true);
  }

  /** The guard is consulted once per job, so that it never delays the write of a read-modify-write. */
  private enqueueRequests<Result>(
    lock: BusLock | null,
    options: JobOptions,
    runJob: (options: RunOptions) => Promise<Result>,
  ): Promise<Result | CancelledResult> {
    const { signal } = options;
    if (signal && this.declinedSignals.has(signal)) {
      return Promise.resolve(createCancelledResult('otherMaster', false));
    }
    return this.enqueueJob(lock, options, async (runOptions) => {
      await this.otherMasterGuard.waitForClearance(lock !== null);
      if (signal && runOptions.getCancelReason() === 'otherMaster') {
        this.declinedSignals.add(signal);
      }
      return runJob(runOptions);
    });
  }

  private enqueueJob<Result>(
    lock: BusLock | null,
    options: JobOptions,
    runJob: (options: RunOptions) => Promise<Result>,
  ): Promise<Result | CancelledResult> {
    const { timeoutMs, gapMs = 0, signal } = options;
    const initialCancelReason = signal?.aborted ? 'aborted' : this.findCancelReason(lock, options);
    if (initialCancelReason !== null) {
      return Promise.resolve(createCancelledResult(initialCancelReason, false));
    }
    return new Promise((resolve, reject) => {
      let cancelReason: CancelReason | null = null;
      const abortJob = (): void => job.cancel('aborted');
      const job: Job = {
        options,
        run: async () => {
          await runJob({
            timeoutMs: timeoutMs ?? this.settings.responseTimeoutMs,
            gapMs: Math.max(gapMs, this.settings.interFrameMs),
            getCancelReason: () => cancelReason,
          }).then(resolve, reject);
          signal?.removeEventListener('abort', abortJob);
        },
        cancel: (reason) => {
          cancelReason ??= reason;
          if (job === this.currentJob) {
            this.otherMasterGuard.endWait();
          } else {
            signal?.removeEventListener('abort', abortJob);
            this.waitingJobs = this.waitingJobs.filter((other) => other !== job);
            resolve(createCancelledResult(reason, false));
          }
        },
      };
      signal?.addEventListener('abort', abortJob);
      this.waitingJobs.push(job);
      if (this.currentJob === undefined) {
        void this.runJobs();
      }
    });
  }

  private async runJobs(): Promise<void> {
    while ((this.currentJob = this.waitingJobs.shift())) {
      await this.currentJob.run();
    }
  }

  private findCancelReason(lock: BusLock | null, options: JobOptions): CancelReason | null {
    if (!this.connection.isConnected()) {
      return 'disconnected';
    }
    if (lock !== this.lock) {
      return 'locked';
    }
    return this.lifecycle.isInForeground() || this.runsInBackground(options) ? null : 'background';
  }

  private runsInBackground({
    isSingleRead = false,
    isResponse = false,
    signal,
  }: JobOptions): boolean {
    return isResponse || (isSingleRead && signal === this.backgroundSignal);
  }

  private cancelJobs(reason: CancelReason): void {
    for (const job of [this.currentJob, ...this.waitingJobs]) {
      if (job && !(reason === 'background' && this.runsInBackground(job.options))) {
        job.cancel(reason);
      }
    }
  }

  private interruptSenders(reason: CancelReason): void {
    this.cancelJobs(reason);
    this.events.emit('interrupted', reason);
  }
}
