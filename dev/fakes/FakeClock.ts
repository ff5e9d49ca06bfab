// Jest's fake timers replace the global setImmediate, but not this one.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { CancelTimer, Clock } from '../../src/platform/Clock';

const DEFAULT_EPOCH_MS = Date.UTC(2026, 0, 15, 12);
const DEFAULT_SETTLE_TIMEOUT_MS = 24 * 60 * 60 * 1000;

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock for Node that moves only in advanceTime() and runUntilSettled(). Monotonic time starts at 0. */
export class FakeClock implements Clock {
  private nowMs = 0;
  /** Sorted by dueMs, then by creation. */
  private readonly timers: Timer[] = [];

  constructor(private epochOffsetMs = DEFAULT_EPOCH_MS) {}

  getEpochMs(): number {
    return Math.round(this.epochOffsetMs + this.nowMs);
  }

  getMonotonicMs(): number {
    return this.nowMs;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.nowMs + Math.max(delayMs, 0), callback };
    const previousIndex = this.timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs);
    this.timers.splice(previousIndex + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index !== -1) {
        this.timers.splice(index, 1);
      }
    };
  }

  /** Changes the epoch time without affecting monotonic time or timers. */
  setEpochMs(epochMs: number): void {
    this.epochOffsetMs = epochMs - this.nowMs;
  }

  getPendingTimerCount(): number {
    return this.timers.length;
  }

  /** Runs the timers due within durationMs in order. Promise chains settle before and after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await flushMicrotasks();
    while (this.hasTimerDueBy(endMs)) {
      this.runNextTimer();
      await flushMicrotasks();
    }
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Runs timers until promise settles and returns its result. Rejects if it outlasts timeoutMs of fake time. */
  async runUntilSettled<Result>(
    promise: Promise<Result>,
    timeoutMs = DEFAULT_SETTLE_TIMEOUT_MS,
  ): Promise<Result> {
    const deadlineMs = this.nowMs + timeoutMs;
    let isSettled = false;
    const markSettled = (): void => {
      isSettled = true;
    };
    promise.then(markSettled, markSettled);
    await flushMicrotasks();
    while (!isSettled) {
      if (!this.hasTimerDueBy(deadlineMs)) {
        throw new Error(
          `promise is pending at ${this.nowMs} ms and no timer is due within timeoutMs=${timeoutMs}`,
        );
      }
      this.runNextTimer();
      await flushMicrotasks();
    }
    return promise;
  }

  private hasTimerDueBy(timeMs: number): boolean {
    return this.timers.length > 0 && this.timers[0].dueMs <= timeMs;
  }

  private runNextTimer(): void {
    const [timer] = this.timers.splice(0, 1);
    this.nowMs = Math.max(this.nowMs, timer.dueMs);
    timer.callback();
  }
}
