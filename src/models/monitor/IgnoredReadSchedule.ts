import { getTableRangeKey } from '../../modbus/pdu/addressRange';
import { POLL_INTERVAL_RANGE_MS } from '../schema/profile';
import { getTableRange, type PolledRead } from './TablePlanner';

const RETRY_INTERVAL_MS = 30000;

function getPolledReadKey(read: PolledRead): string {
  return getTableRangeKey(getTableRange(read));
}

/**
 * Schedules the retries of the reads that one slave rejects by silence. Each costs a timeout, so one
 * is sent per interval: the least retried of any table, even if a cycle reaches others first.
 */
export class IgnoredReadSchedule {
  private readonly retryCounts = new Map<string, number>();
  private dueMs = -Infinity;

  /** Returns the one of reads to send now, if any. */
  selectRetry(reads: PolledRead[], nowMs: number): PolledRead | undefined {
    if (nowMs > this.dueMs + POLL_INTERVAL_RANGE_MS.max) {
      // The least retried read is no longer polled, as after an edit, and must not block the others.
      this.retryCounts.clear();
    }
    reads.forEach((read) => this.retryCounts.set(getPolledReadKey(read), this.getRetryCount(read)));
    if (nowMs < this.dueMs) {
      return undefined;
    }
    const minCount = Math.min(...this.retryCounts.values());
    return reads.find((read) => this.getRetryCount(read) === minCount);
  }

  postponeRetries(nowMs: number): void {
    this.dueMs = nowMs + RETRY_INTERVAL_MS;
  }

  recordFailedRetry(read: PolledRead, nowMs: number): void {
    this.retryCounts.set(getPolledReadKey(read), this.getRetryCount(read) + 1);
    this.postponeRetries(nowMs);
  }

  removeRead(read: PolledRead): void {
    this.retryCounts.delete(getPolledReadKey(read));
  }

  private getRetryCount(read: PolledRead): number {
    return this.retryCounts.get(getPolledReadKey(read)) ?? 0;
  }
}
