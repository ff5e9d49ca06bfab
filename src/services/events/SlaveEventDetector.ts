import { isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { EventChange } from '../../models/events/EventList';
import { isUnresponsiveStatus, type SlaveHealth } from '../../models/monitor/slaveHealth';
import type { AscendingClock } from '../AscendingClock';

/**
 * Turns the results and the health of one slave into outages and errors. An unanswered request is
 * held back until it is known to be either the start of an outage or a single missed response.
 * Times are epoch times, because monotonic time stops while the phone sleeps.
 */
export class SlaveEventDetector {
  private isUnresponsive = false;
  private isMonitored = true;
  /** The time at which the latest answered request was sent. */
  private answeredAtMs = -Infinity;
  /** The time at which monitoring resumed, until the slave answers or an outage starts. */
  private resumedAtMs: number | null = null;
  private missedCount = 0;
  /** The time at which the first of the missedCount requests was sent. */
  private firstMissMs = Infinity;
  /** The time at which the latest unanswered request was sent. */
  private lastMissMs = -Infinity;

  constructor(
    private readonly clock: AscendingClock,
    private readonly slaveId: number,
    private readonly publishChange: (change: EventChange) => void,
  ) {}

  /** The request was sent ageMs ago. A miss can be reported after the answer to a later request. */
  addResult(result: ReadResult, ageMs: number): void {
    if (isUnanswered(result)) {
      this.addMiss(this.clock.readEpochMs() - ageMs);
      return;
    }
    this.markAnswer(ageMs);
    if (result.status === 'exception') {
      this.publishError(result.exceptionCode);
    } else if (result.status !== 'ok') {
      this.publishError(result.diagnosis.cause === 'badLrc' ? 'lrc' : result.status);
    }
  }

  markAnswer(ageMs = 0): void {
    this.answeredAtMs = Math.max(this.answeredAtMs, this.clock.readEpochMs() - ageMs);
    this.resumedAtMs = null;
    this.flushMissedResponses();
  }

  setHealth(status: SlaveHealth['status'], previous: SlaveHealth['status']): void {
    this.isUnresponsive = isUnresponsiveStatus(status);
    const cause = previous === 'responding' ? 'stoppedAnswering' : 'notAnswering';
    if (this.isUnresponsive) {
      this.startOutage(cause);
    } else {
      const details = { kind: 'outage', slaveId: this.slaveId, cause } as const;
      this.publishChange({ phase: 'ended', details });
    }
  }

  getLastMissMs(): number {
    return this.lastMissMs;
  }

  /**
   * isMonitored is false during a pause, and while the profile does not read the slave. The slave may
   * fail in that time, so an outage before its next answer starts when isMonitored becomes true.
   */
  setMonitored(isMonitored: boolean): void {
    if (isMonitored !== this.isMonitored) {
      this.isMonitored = isMonitored;
      this.resumedAtMs = isMonitored ? this.clock.readEpochMs() : null;
    }
  }

  /**
   * If the slave was out before a pause and no request to it has ended since, that time is neither an
   * outage nor available. Returns the change that starts a pause for it, and otherwise null.
   */
  createUnknownStateStart(): EventChange | null {
    const details = { kind: 'pause', reason: 'stateUnknown', slaveId: this.slaveId } as const;
    return this.isUnresponsive && this.resumedAtMs !== null
      ? { phase: 'started', details, ageMs: this.getAgeMs(this.resumedAtMs) }
      : null;
  }

  /** All but the first get the time of the last. */
  flushMissedResponses(): void {
    for (let index = 0; index < this.missedCount; index++) {
      this.publishError('timeout', index === 0 ? this.firstMissMs : this.lastMissMs);
    }
    this.missedCount = 0;
    this.firstMissMs = Infinity;
  }

  private addMiss(sentAtMs: number): void {
    this.lastMissMs = Math.max(this.lastMissMs, sentAtMs);
    if (this.isUnresponsive) {
      if (this.resumedAtMs !== null) {
        this.startOutage('notAnswering');
      }
    } else if (sentAtMs < this.answeredAtMs) {
      this.publishError('timeout', sentAtMs);
    } else {
      this.missedCount++;
      this.firstMissMs = Math.min(this.firstMissMs, sentAtMs);
    }
  }

  private publishError(
    cause: 'timeout' | 'crc' | 'lrc' | 'mismatch' | number,
    timeMs?: number,
  ): void {
    const details = { kind: 'error', slaveId: this.slaveId, cause } as const;
    this.publishChange({ phase: 'instant', details, ageMs: this.getAgeMs(timeMs) });
  }

  private startOutage(cause: 'stoppedAnswering' | 'notAnswering'): void {
    const details = { kind: 'outage', slaveId: this.slaveId, cause } as const;
    const ageMs = this.getAgeMs(this.resumedAtMs ?? this.firstMissMs);
    const isContinuation = cause === 'notAnswering';
    this.publishChange({ phase: 'started', details, ageMs, isContinuation });
    this.resumedAtMs = null;
    this.missedCount = 0;
    this.firstMissMs = Infinity;
  }

  /** Returns 0 if timeMs is omitted or in the future. */
  private getAgeMs(timeMs = Infinity): number {
    return Math.max(0, this.clock.readEpochMs() - timeMs);
  }
}
