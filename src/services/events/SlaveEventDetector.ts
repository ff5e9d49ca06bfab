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

  constructor(
    private readonly clock: Clock,
    private readonly slaveId: number,
    private readonly publishChange: (change: EventChange) => void,
  ) {}

  addResult(result: ReadResult, timeoutMs: number): void {
    const nowMs = this.clock.getMonotonicMs();
    if (!isUnanswered(result)) {
      this.answeredAtMs = nowMs;
      this.pauseEndMs = Infinity;
      this.flushMissedResponses();
      if (result.status === 'exception') {
        this.publishError(result.exceptionCode);
      } else if (result.status !== 'ok') {
        this.publishError(result.diagnosis.cause === 'badLrc' ? 'lrc' : result.status);
      }
    } else if (this.isUnresponsive) {
      // This has an effect only after a pause or an edit has interrupted the outage.
      this.publishOutage('started', 'notAnswering', nowMs - this.resumedAtMs);
    } else {
      // A read and its repeat are reported together, when each has waited for timeoutMs.
      const sentAtMs = Math.max(nowMs - ++this.missedCount * timeoutMs, this.answeredAtMs);
      this.firstMissMs = Math.min(this.firstMissMs, sentAtMs, this.pauseEndMs);
    }
  }

  setHealth(status: SlaveHealth['status'], previous: SlaveHealth['status']): void {
    this.isUnresponsive = isUnresponsiveStatus(status);
    const cause = previous === 'responding' ? 'stoppedAnswering' : 'notAnswering';
    if (this.isUnresponsive) {
      const ageMs = Math.max(0, this.clock.getMonotonicMs() - this.firstMissMs);
      this.publishOutage('started', cause, ageMs);
      this.missedCount = 0;
      this.firstMissMs = Infinity;
    } else {
      this.publishOutage('ended', cause, 0);
    }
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

  flushMissedResponses(): void {
    for (; this.missedCount > 0; this.missedCount--) {
      this.publishError('timeout');
    }
    this.firstMissMs = Infinity;
  }

  private publishError(cause: 'timeout' | 'crc' | 'lrc' | 'mismatch' | number): void {
    this.publishChange({
      phase: 'instant',
      details: { kind: 'error', slaveId: this.slaveId, cause },
    });
  }

  private publishOutage(
    phase: 'started' | 'ended',
    cause: 'stoppedAnswering' | 'notAnswering',
    ageMs: number,
  ): void {
    this.publishChange({ phase, details: { kind: 'outage', slaveId: this.slaveId, cause }, ageMs });
  }
}
