import {
  decodeRequestFrame,
  encodeRequestFrame,
  FRAME_CODECS,
  type RequestFrame,
} from '../../modbus/framing/framing';
import { isReadOnlyRequest, type ModbusRequest } from '../../modbus/pdu/request';
import {
  createCancelledResult,
  type CancelledResult,
  type CancelReason,
  type ModbusResult,
} from '../../modbus/pdu/result';
import type { TrafficEvents } from '../../models/bus/trafficEvents';
import type { WriteOrigin } from '../../models/monitor/registerWrite';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { Clock } from '../../platform/Clock';
import { EventEmitter } from '../../platform/EventSource';
import type { Platform } from '../../platform/Platform';
import type { Connection } from '../connection/Connection';
import { OtherMasterGuard } from '../otherMaster/OtherMasterGuard';
import { Store, type ReadableStore } from '../Store';
import { BusLine, type RunOptions } from './BusLine';
import type { BusLock, LockPurpose } from './BusLock';
import { JobQueue, type JobOptions } from './JobQueue';
import { RequestRunner } from './RequestRunner';
import type { SendOptions } from './sendOptions';

interface RequestQueueEvents extends TrafficEvents {
  /** origin is that of the transaction to which request belongs, if it has one. */
  result(request: ModbusRequest, result: ModbusResult, origin?: WriteOrigin): void;
  /** Everything queued was cancelled. A sender that is waiting between two sends should stop too. */
  interrupted(reason: CancelReason): void;
}

type QueueOptions = SendOptions & JobOptions & { lock?: BusLock };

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
  private readonly jobs = new JobQueue(() => this.otherMasterGuard.endWait());
  private readonly clock: Clock;
  private readonly lifecycle: AppLifecycle;
  private settings: Pick<Settings, 'interFrameMs' | 'responseTimeoutMs'> = DEFAULT_SETTINGS;
  private lock: BusLock | null = null;
  private lockPrecondition: Promise<unknown> | null = null;
  private backgroundSignal: AbortSignal | null = null;

  constructor(
    private readonly connection: Connection,
    { clock, lifecycle }: Pick<Platform, 'clock' | 'lifecycle'>,
  ) {
    super();
    this.clock = clock;
    this.lifecycle = lifecycle;
    this.line = new BusLine(connection, clock, {
      transmit: (...details) => this.events.emit('transmit', ...details),
      receive: (frame) => this.events.emit('receive', frame),
    });
    this.otherMasterGuard = new OtherMasterGuard(this, connection, clock, {
      interruptSenders: () => this.interruptSenders('otherMaster'),
      cancelJobs: () => this.jobs.cancelJobs('otherMaster'),
    });
    lifecycle.on('background', () => this.interruptSenders('background'));
    connection.on('closed', () => {
      this.interruptSenders('disconnected');
      this.lock?.release();
    });
    connection.on('configChangeStart', () => this.handleConfigChange());
    connection.on('configChange', () => this.handleConfigChange());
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
    const runsInBackground = (): boolean =>
      isReadOnlyRequest(request) && options.signal === this.backgroundSignal;
    return this.enqueueFrame(this.encodeFrame(request), { ...options, runsInBackground });
  }

  /** A Modbus frame with a valid checksum is run like any request. Other bytes are only written. */
  sendRaw(bytes: Uint8Array, options: SendOptions = {}): Promise<ModbusResult> {
    const frame = decodeRequestFrame(bytes);
    return frame === null
      ? this.enqueueJob(options, (runOptions) => this.line.sendSlices(bytes, runOptions))
      : this.enqueueFrame(frame, options);
  }

  /**
   * Runs several requests, writes included, with no other request between them. sendRequests must
   * await each result before it sends again. options apply to each request.
   */
  runTransaction<Result>(
    sendRequests: (send: (request: ModbusRequest) => Promise<ModbusResult>) => Promise<Result>,
    { origin, ...options }: SendOptions & { origin?: WriteOrigin } = {},
  ): Promise<Result | CancelledResult> {
    return this.enqueueRequests({ ...options, acceptsEarlierRead: false }, (runOptions) =>
      sendRequests((request) => this.runFrame(this.encodeFrame(request), runOptions, origin)),
    );
  }

  /**
   * Makes acquireLock wait for completion. It is for a task that a lock interrupts, and that must
   * restore the serial settings before the lock's holder reads them.
   */
  deferLocksUntil(completion: Promise<unknown>): void {
    this.lockPrecondition = completion.finally(() => (this.lockPrecondition = null));
  }

  /** Resolves once the outstanding request has ended; to null if the bus is locked or unavailable. */
  async acquireLock(purpose: LockPurpose): Promise<BusLock | null> {
    if (this.findCancelReason({}) !== null) {
      return null;
    }
    const lock: BusLock = {
      send: (request, options) =>
        this.enqueueFrame(this.encodeFrame(request), { ...options, lock }),
      sendProbe: (request, options) =>
        this.enqueueRequests({ ...options, lock }, (runOptions) =>
          this.line.sendProbe(this.encodeFrame(request), runOptions),
        ),
      sendResponse: (response, signal, deadlineMs) => {
        const bytes = FRAME_CODECS[this.connection.getState().framing].encodeFrame(response);
        return this.enqueueJob({ lock, signal, runsInBackground: () => true }, (runOptions) =>
          this.line.sendBytes(bytes, {
            ...runOptions,
            gapMs: 0,
            getCancelReason: () =>
              this.clock.getMonotonicMs() > deadlineMs ? 'aborted' : runOptions.getCancelReason(),
          }),
        );
      },
      release: () => {
        if (this.lock === lock) {
          this.lock = null;
          this.jobs.cancelJobs('aborted');
          this.lockStore.setState(null);
        }
      },
    };
    this.lock = lock;
    this.interruptSenders('locked');
    this.lockStore.setState(purpose);
    if (this.lockPrecondition !== null) {
      await this.lockPrecondition;
    }
    const { status } = await this.enqueueJob({ lock }, () => Promise.resolve({ status: 'idle' }));
    if (status === 'cancelled') {
      lock.release();
    }
    return this.lock === lock ? lock : null;
  }

  private encodeFrame(request: ModbusRequest): RequestFrame {
    return encodeRequestFrame(request, this.connection.getState().framing);
  }

  private async runFrame(
    frame: RequestFrame,
    options: RunOptions,
    origin?: WriteOrigin,
  ): Promise<ModbusResult> {
    const result = await new RequestRunner(this.line, frame, options).runRequest();
    this.events.emit('result', frame.request, result, origin);
    return result;
  }

  private enqueueFrame(frame: RequestFrame, options: QueueOptions): Promise<ModbusResult> {
    return this.enqueueRequests(options, (runOptions) => this.runFrame(frame, runOptions));
  }

  /** The guard is consulted once per job, so that it never delays the write of a read-modify-write. */
  private enqueueRequests<Result>(
    options: QueueOptions,
    runJob: (options: RunOptions) => Promise<Result>,
  ): Promise<Result | CancelledResult> {
    if (this.otherMasterGuard.isDeclined(options.signal)) {
      return Promise.resolve(createCancelledResult('otherMaster', false));
    }
    return this.enqueueJob(options, async (runOptions) => {
      await this.otherMasterGuard.waitForClearance(options.signal);
      return runJob(runOptions);
    });
  }

  private enqueueJob<Result>(
    options: QueueOptions,
    runJob: (options: RunOptions) => Promise<Result>,
  ): Promise<Result | CancelledResult> {
    const cancelReason = options.signal?.aborted ? 'aborted' : this.findCancelReason(options);
    if (cancelReason !== null) {
      return Promise.resolve(createCancelledResult(cancelReason, false));
    }
    return this.jobs.addJob(options, (getCancelReason) =>
      runJob({
        timeoutMs: options.timeoutMs ?? this.settings.responseTimeoutMs,
        gapMs: Math.max(options.gapMs ?? 0, this.settings.interFrameMs),
        acceptsEarlierRead: options.acceptsEarlierRead,
        getCancelReason,
      }),
    );
  }

  private findCancelReason({ lock, runsInBackground }: QueueOptions): CancelReason | null {
    if (!this.connection.isConnected()) {
      return 'disconnected';
    }
    if ((lock ?? null) !== this.lock) {
      return 'locked';
    }
    return this.lifecycle.isInForeground() || runsInBackground?.() ? null : 'background';
  }

  /** At other settings, a slave ID can belong to another device. A lock's holder expects that. */
  private handleConfigChange(): void {
    if (this.lock === null) {
      this.interruptSenders('aborted');
    }
  }

  private interruptSenders(reason: CancelReason): void {
    this.jobs.cancelJobs(reason);
    this.events.emit('interrupted', reason);
  }
}
