import type { Clock } from '../../platform/Clock';
import type { Connection } from '../connection/Connection';

/** A request is transmitted after this long even if bytes keep arriving. */
export const MAX_SILENCE_WAIT_MS = 1000;

/** Tracks when the line was last busy, and waits for times that depend on it. Waits must not overlap. */
export class LineTimer {
  /** The monotonic time at which the last written byte leaves the wire. */
  transmitEndMs = -Infinity;
  /** The monotonic time at which the last received chunk arrived. */
  lastChunkAtMs = -Infinity;

  private resumeWait: (() => void) | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
  ) {}

  /** Waits until the line has been silent for gapMs. */
  waitForSilence(gapMs: number): Promise<void> {
    const limitMs =
      Math.max(this.clock.getMonotonicMs(), this.getGapEndMs(gapMs)) + MAX_SILENCE_WAIT_MS;
    return this.waitUntil(() => Math.min(this.getGapEndMs(gapMs), limitMs));
  }

  /** Waits until the last transmission has left the wire and gapMs has passed. Received text does not extend it. */
  waitForGap(gapMs: number): Promise<void> {
    const endMs = this.getGapEndMs(gapMs);
    return this.waitUntil(() => endMs);
  }

  /** Waits until getEndMs(), which received bytes may move, or until the connection closes. */
  async waitUntil(getEndMs: () => number): Promise<void> {
    const { clock } = this;
    let reachedMs = clock.getMonotonicMs();
    while (getEndMs() > reachedMs && this.connection.isConnected()) {
      const endMs = getEndMs();
      reachedMs = await new Promise<number>((resolve) => {
        const cancelTimer = clock.setTimer(() => resolve(endMs), endMs - clock.getMonotonicMs());
        this.resumeWait = () => {
          cancelTimer();
          resolve(clock.getMonotonicMs());
        };
      });
      this.resumeWait = null;
    }
  }

  /** Makes the current wait evaluate its end time and the connection's state again. */
  updateWait(): void {
    this.resumeWait?.();
  }

  private getGapEndMs(gapMs: number): number {
    return (
      Math.max(this.transmitEndMs, this.lastChunkAtMs) +
      Math.max(gapMs, this.connection.getTiming().frameGapMs)
    );
  }
}
