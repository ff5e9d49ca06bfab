import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { CancelTimer, Clock } from '../../src/platform/Clock';
import type { FakeForegroundService } from './FakeForegroundService';

const DISPLAY_FRAME_MS = 1000 / 60;
/** Keeps a due time that is on a frame boundary from rounding to either side of it. */
const ROUNDING_TOLERANCE_MS = 1e-6;

interface Timer {
  dueMs: number;
  isOverdue: boolean;
  callback: () => void;
}

/**
 * A view of baseClock with the timers of React Native on Android: unless foregroundService runs,
 * they stop in the background and fire together on return. With hasFrameTimers, each also waits for
 * the next 60 Hz display frame.
 */
export class PhoneClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(
    private readonly baseClock: Clock,
    private readonly lifecycle: AppLifecycle,
    private readonly options: {
      hasFrameTimers?: boolean;
      foregroundService?: FakeForegroundService;
    } = {},
  ) {
    // Subscribing before the app does gives the harder order: timers first, then the event.
    lifecycle.on('foreground', () => this.runOverdueTimers());
  }

  getEpochMs(): number {
    return this.baseClock.getEpochMs();
  }

  getMonotonicMs(): number {
    return this.baseClock.getMonotonicMs();
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const nowMs = this.getMonotonicMs();
    const timer = { dueMs: nowMs + delayMs, isOverdue: false, callback };
    this.timers.add(timer);
    const cancelBaseTimer = this.baseClock.setTimer(
      () => this.runTimer(timer),
      this.options.hasFrameTimers ? roundDelayToFrame(nowMs, delayMs) : delayMs,
    );
    return () => {
      this.timers.delete(timer);
      cancelBaseTimer();
    };
  }

  /** Counts only the timers set through this view, not those of the simulated devices. */
  getPendingTimerCount(): number {
    return this.timers.size;
  }

  private runTimer(timer: Timer): void {
    if (!this.lifecycle.isInForeground() && !this.options.foregroundService?.isRunning()) {
      timer.isOverdue = true;
    } else if (this.timers.delete(timer)) {
      timer.callback();
    }
  }

  private runOverdueTimers(): void {
    [...this.timers]
      .filter((timer) => timer.isOverdue)
      .sort((first, second) => first.dueMs - second.dueMs)
      .forEach((timer) => this.runTimer(timer));
  }
}

function roundDelayToFrame(nowMs: number, delayMs: number): number {
  const nextFrameIndex = Math.floor((nowMs + ROUNDING_TOLERANCE_MS) / DISPLAY_FRAME_MS) + 1;
  const dueFrameIndex = Math.ceil((nowMs + delayMs - ROUNDING_TOLERANCE_MS) / DISPLAY_FRAME_MS);
  return Math.max(delayMs, Math.max(nextFrameIndex, dueFrameIndex) * DISPLAY_FRAME_MS - nowMs);
}
