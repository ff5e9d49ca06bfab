import { getTableRangeKey } from '../../modbus/pdu/addressRange';
import { POLL_INTERVAL_RANGE_MS } from '../../models/schema/profile';
import { getTableRange, type PolledRead } from './TablePlanner';

const RETRY_INTERVAL_MS = 30000;

function getPolledReadKey(read: PolledRead): string {
  return getTableRangeKey(getTableRange(read));
}

/**
 * Schedules the retries of the reads that one slave rejects by silence. Each costs a timeout, so one
 * is sent per interval: the least recently retried of any table, even if a cycle reaches others first.
 */
export class IgnoredReadSchedule {
  private readonly retryTimesMs = new Map<string, number>();
  private dueMs = -Infinity;
  /** Until this time, a due retry is reserved for the least recently retried read. */
  private reservedUntilMs = Infinity;

  /** Returns the one of reads to send now, if any. */
  selectRetry(reads: PolledRead[], nowMs: number): PolledRead | undefined {
    if (nowMs > this.reservedUntilMs) {
      // That read is no longer polled, as after an edit, and must not block the others.
      this.retryTimesMs.clear();
    }
    reads.forEach((read) => this.retryTimesMs.set(getPolledReadKey(read), this.getRetryMs(read)));
    if (reads.length === 0 || nowMs < this.dueMs) {
      return undefined;
    }
    this.reservedUntilMs = Math.min(this.reservedUntilMs, nowMs + POLL_INTERVAL_RANGE_MS.max);
    const oldestRetryMs = Math.min(...this.retryTimesMs.values());
    return reads.find((read) => this.getRetryMs(read) === oldestRetryMs);
  }

  postponeRetries(nowMs: number): void {
    this.dueMs = nowMs + RETRY_INTERVAL_MS;
    this.reservedUntilMs = Infinity;
  }

  recordFailedRetry(read: PolledRead, nowMs: number): void {
    this.retryTimesMs.set(getPolledReadKey(read), nowMs);
    this.postponeRetries(nowMs);
  }

  removeRead(read: PolledRead): void {
    this.retryTimesMs.delete(getPolledReadKey(read));
  }

  private getRetryMs(read: PolledRead): number {
    return this.retryTimesMs.get(getPolledReadKey(read)) ?? -Infinity;
  }
}
