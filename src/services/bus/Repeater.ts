import type { ModbusResult } from '../../modbus/pdu/result';
import type { Range } from '../../models/schema/range';
import type { RepeatStopCause } from '../../models/text/describeRepeatStop';
import type { BusServices } from '../BusServices';
import { Store, type ReadableStore } from '../Store';
import { waitForDelay } from '../timers';

export const REPEAT_INTERVAL_RANGE_MS: Range = { min: 50, max: 60000 };
export const DEFAULT_REPEAT_INTERVAL_MS = 1000;

/** Passes signal to the RequestQueue, so that Stop also cancels a queued send. */
export type RepeatedSend = (signal: AbortSignal) => Promise<ModbusResult>;

/**
 * Sends at a fixed interval until it is stopped or the RequestQueue raises interrupted. Its state
 * is whether it is running.
 */
export class Repeater {
  private readonly store = new Store(false);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly stopCauseStore = new Store<RepeatStopCause | null>(null);
  /** null unless the latest repeat stopped by itself. */
  readonly stopCause: ReadableStore<RepeatStopCause | null> = this.stopCauseStore;

  private controller: AbortController | null = null;

  constructor(private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>) {}

  /** Does nothing while it is running. */
  start(send: RepeatedSend, intervalMs: number): void {
    if (this.controller !== null) {
      return;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    const unsubscribe = this.services.requestQueue.on('interrupted', (reason) => this.stop(reason));
    signal.addEventListener('abort', unsubscribe);
    this.clearStopCause();
    this.store.setState(true);
    void this.runLoop(send, intervalMs, signal);
  }

  /** Does nothing unless it is running. */
  stop(cause: RepeatStopCause | null = null): void {
    if (this.controller !== null) {
      this.controller.abort();
      this.controller = null;
      this.stopCauseStore.setState(cause);
      this.store.setState(false);
    }
  }

  clearStopCause(): void {
    this.stopCauseStore.setState(null);
  }

  private async runLoop(
    send: RepeatedSend,
    intervalMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock, requestQueue } = this.services;
    let dueMs = clock.getMonotonicMs();
    let sentAtMs = -Infinity;
    const unsubscribe = requestQueue.on('transmit', () => (sentAtMs = clock.getMonotonicMs()));
    while (!signal.aborted) {
      const result = await send(signal);
      if (result.status === 'cancelled' && !signal.aborted) {
        this.stop(result.reason);
      }
      // Counting from the previous due time prevents drift; a slow send skips the missed intervals.
      // One that the queue has held back is not followed directly by the next.
      dueMs = Math.max(dueMs + intervalMs, sentAtMs + intervalMs / 2, clock.getMonotonicMs());
      await waitForDelay(clock, dueMs - clock.getMonotonicMs(), signal);
    }
    unsubscribe();
  }
}
