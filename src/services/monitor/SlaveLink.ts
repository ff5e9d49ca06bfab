import { createReadRequest, type SlaveRange, type TableRange } from '../../modbus/pdu/addressRange';
import { isPossibleRejection, isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import {
  getHealthAfterSilence,
  selectProbe,
  type SlaveHealth,
} from '../../models/monitor/slaveHealth';
import type { SendOptions } from '../bus/sendOptions';
import type { BusServices } from '../BusServices';
import type { ReadObserver } from '../readings/readObserver';

/** A response this recent belongs to the same series of requests. */
const RECENT_RESPONSE_MS = 100;
/** For this long after a slave has missed a read and answered the next, its link counts as lossy. */
const LOSSY_LINK_MS = 60000;
/** On a lossy link, a long cycle is likely to lose three responses in a row although the slave is there. */
const LOSSY_CONTROL_READ_COUNT = 4;

/** Unwinds a series of reads when one of them is cancelled. */
export class ReadInterruptedError extends Error {}

/** Sends reads to one slave and tracks its health. Every send rejects with ReadInterruptedError if it is cancelled. */
export class SlaveLink {
  private health: SlaveHealth = { status: 'unknown' };
  /** The latest read that was answered. Repeating it shows whether the slave still responds. */
  private controlRead: SlaveRange | null = null;
  private answeredAtMs = -Infinity;
  private hasMissedLastRead = false;
  private lossyUntilMs = -Infinity;
  private probeCount = 0;
  /** The monotonic time at which each result's request was sent, since it may be counted much later. */
  private readonly sendTimesMs = new WeakMap<ReadResult, number>();

  constructor(
    private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>,
    readonly slaveId: number,
    private readonly observer: ReadObserver,
  ) {}

  getHealth(): SlaveHealth {
    return this.health;
  }

  hasJustAnswered(): boolean {
    return this.services.clock.getMonotonicMs() - this.answeredAtMs <= RECENT_RESPONSE_MS;
  }

  /** The caller passes the result to countResult once it knows whether the read was a trial. */
  async sendUncountedRead(range: TableRange, options: SendOptions): Promise<ReadResult> {
    const { clock, requestQueue } = this.services;
    const request = createReadRequest(this.slaveId, range);
    const queuedAtMs = clock.getMonotonicMs();
    const result = await requestQueue.send(request, options);
    if (options.signal?.aborted || result.status === 'cancelled' || result.status === 'sent') {
      throw new ReadInterruptedError();
    }
    const durationMs = 'rttMs' in result ? result.rttMs : (options.timeoutMs ?? 0);
    this.sendTimesMs.set(result, Math.max(queuedAtMs, clock.getMonotonicMs() - durationMs));
    if (!isUnanswered(result)) {
      this.recordAnswer(request);
    }
    this.hasMissedLastRead = isUnanswered(result);
    return result;
  }

  /** A trial tests what the slave accepts, so its rejection is not an error. */
  countResult(result: ReadResult, isTrial: boolean): void {
    if (isTrial && isPossibleRejection(result)) {
      this.observer.countRejectedTrial?.();
    } else {
      const nowMs = this.services.clock.getMonotonicMs();
      const ageMs = nowMs - (this.sendTimesMs.get(result) ?? nowMs);
      this.observer.countResult?.(this.slaveId, result, ageMs);
    }
  }

  async sendRead(range: TableRange, options: SendOptions, isTrial = false): Promise<ReadResult> {
    const result = await this.sendUncountedRead(range, options);
    this.countResult(result, isTrial);
    return result;
  }

  /** Sends a read that should get an answer, so that silence is an error and an exception is not. */
  async sendCheckRead(range: TableRange, options: SendOptions): Promise<ReadResult> {
    const result = await this.sendUncountedRead(range, options);
    this.countResult(result, result.status === 'exception');
    return result;
  }

  /** Resolves to true if the slave answers a read that it has answered before. */
  async sendControlRead(options: SendOptions): Promise<boolean> {
    const range = this.controlRead;
    const isLossy = this.services.clock.getMonotonicMs() < this.lossyUntilMs;
    const attemptCount = isLossy ? LOSSY_CONTROL_READ_COUNT : 1;
    for (let attempt = 0; range !== null && attempt < attemptCount; attempt++) {
      if (!isUnanswered(await this.sendCheckRead(range, options))) {
        return true;
      }
    }
    return false;
  }

  /** Has no effect unless isRestricted returns true for the control read. */
  clearControlRead(isRestricted: (range: SlaveRange) => boolean): void {
    if (this.controlRead !== null && isRestricted(this.controlRead)) {
      this.controlRead = null;
    }
  }

  /** Sends one read to an unresponsive slave: the control read, or one of values. */
  async sendProbe(values: TableRange[], options: SendOptions): Promise<void> {
    const range = selectProbe(this.probeCount++, this.controlRead, values);
    const result = await this.sendRead(range, options);
    if (isUnanswered(result)) {
      this.recordSilence(result);
    }
  }

  recordSilence(failure: ReadResult): void {
    this.setHealth(
      getHealthAfterSilence(this.health, failure, this.services.clock.getMonotonicMs()),
    );
  }

  private recordAnswer(range: SlaveRange): void {
    this.controlRead = range;
    this.answeredAtMs = this.services.clock.getMonotonicMs();
    this.probeCount = 0;
    if (this.health.status !== 'responding') {
      this.setHealth({ status: 'responding' });
    } else if (this.hasMissedLastRead) {
      this.lossyUntilMs = this.answeredAtMs + LOSSY_LINK_MS;
    }
  }

  private setHealth(health: SlaveHealth): void {
    this.health = health;
    this.observer.setSlaveHealth?.(this.slaveId, health);
  }
}
