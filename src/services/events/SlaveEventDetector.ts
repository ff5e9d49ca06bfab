import { isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { EventChange } from '../../models/events/EventList';
import { isUnresponsiveStatus, type SlaveHealth } from '../../models/monitor/slaveHealth';
import type { Clock } from '../../platform/Clock';

/**
 * Turns the results and the health of one slave into outages and errors. An unanswered request is
 * held back until it is known to be either the start of an outage or a single missed response.
 */
export class SlaveEventDetector {
  private isUnresponsive = false;
  private answeredAtMs = -Infinity;
  private resumedAtMs = 0;
  /** The monotonic time at which the last pause ended, until the slave answers again. */
  private pauseEndMs = Infinity;
  private missedCount = 0;
  /** The monotonic time at which the first of the missedCount requests was sent. */
  private firstMissMs = Infinity;
  /** The monotonic time at which the latest unanswered request was sent. */
  private lastMissMs = Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly slaveId: number,
    private readonly publishChange: (change: EventChange) => void,
  ) {}

  addResult(result: ReadResult, timeoutMs: number, ageMs?: number): void {
    if (isUnanswered(result)) {
      this.addMiss('rttMs' in result ? result.rttMs : timeoutMs, ageMs);
      return;
    }
    this.markAnswer();
    if (result.status === 'exception') {
      this.publishError(result.exceptionCode);
    } else if (result.status !== 'ok') {
      this.publishError(result.diagnosis.cause === 'badLrc' ? 'lrc' : result.status);
    }
  }

  markAnswer(): void {
    this.answeredAtMs = this.clock.getMonotonicMs();
    this.pauseEndMs = Infinity;
    this.flushMissedResponses();
  }

  setHealth(status: SlaveHealth['status'], previous: SlaveHealth['status']): void {
    this.isUnresponsive = isUnresponsiveStatus(status);
    const cause = previous === 'responding' ? 'stoppedAnswering' : 'notAnswering';
    if (this.isUnresponsive) {
      const startMs = Math.min(this.firstMissMs, this.pauseEndMs);
      const ageMs = Math.max(0, this.clock.getMonotonicMs() - startMs);
      this.publishOutage(cause, { phase: 'started', ageMs });
      this.missedCount = 0;
      this.firstMissMs = Infinity;
    } else {
      this.publishOutage(cause, { phase: 'ended' });
    }
  }

  getLastMissMs(): number {
    return this.lastMissMs;
  }

  /** An interrupted outage continues from now, unless the slave answers its next request. */
  markResumption(): void {
    this.resumedAtMs = this.clock.getMonotonicMs();
  }

  /** The slave may have failed during the pause, so an outage before its next answer starts now. */
  markPauseEnd(): void {
    this.markResumption();
    this.pauseEndMs = this.resumedAtMs;
  }

  /** All but the first get the time of the last. */
  flushMissedResponses(): void {
    const nowMs = this.clock.getMonotonicMs();
    for (let index = 0; index < this.missedCount; index++) {
      this.publishError('timeout', nowMs - (index === 0 ? this.firstMissMs : this.lastMissMs));
    }
    this.missedCount = 0;
    this.firstMissMs = Infinity;
  }

  private addMiss(durationMs: number, ageMs?: number): void {
    const nowMs = this.clock.getMonotonicMs();
    this.lastMissMs = nowMs - (ageMs ?? durationMs);
    if (this.isUnresponsive) {
      // This has an effect only after a pause or an edit has interrupted the outage.
      this.publishOutage('notAnswering', { phase: 'started', ageMs: nowMs - this.resumedAtMs });
      return;
    }
    this.missedCount++;
    // Polling reports a read and its repeat together, when each has taken durationMs.
    const sentAtMs = nowMs - (ageMs ?? this.missedCount * durationMs);
    this.firstMissMs = Math.min(this.firstMissMs, Math.max(sentAtMs, this.answeredAtMs));
  }

  private publishError(cause: 'timeout' | 'crc' | 'lrc' | 'mismatch' | number, ageMs = 0): void {
    this.publishChange({
      phase: 'instant',
      details: { kind: 'error', slaveId: this.slaveId, cause },
      ageMs,
    });
  }

  private publishOutage(
    cause: 'stoppedAnswering' | 'notAnswering',
    change: Omit<EventChange, 'details'>,
  ): void {
    this.publishChange({ ...change, details: { kind: 'outage', slaveId: this.slaveId, cause } });
  }
}
