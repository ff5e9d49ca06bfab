import type { ModbusResult } from '../../modbus/pdu/result';
import type { Range } from '../../models/schema/range';
import type { BusServices } from '../BusServices';
import { Store } from '../Store';
import { waitForDelay } from '../timers';

export const REPEAT_INTERVAL_RANGE_MS: Range = { min: 50, max: 60000 };
export const DEFAULT_REPEAT_INTERVAL_MS = 1000;

/** Passes signal to the RequestQueue, so that Stop also cancels a queued send. */
export type RepeatedSend = (signal: AbortSignal) => Promise<Pick<ModbusResult, 'status'>>;

/**
 * Sends at a fixed interval until it is stopped or the RequestQueue raises interrupted. Its state
 * is whether it is running.
 */
export class Repeater {
  private readonly store = new Store(false);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private controller: AbortController | null = null;

  constructor(private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>) {}

  /** Does nothing while it is running. */
  start(send: RepeatedSend, intervalMs: number): void {
    if (this.controller !== null) {
      return;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    const unsubscribe = this.services.requestQueue.on('interrupted', () => this.stop());
    signal.addEventListener('abort', unsubscribe);
    this.store.setState(true);
    void this.runLoop(send, intervalMs, signal);
  }

  stop(): void {
    this.controller?.abort();
    this.controller = null;
    this.store.setState(false);
  }

  private async runLoop(
    send: RepeatedSend,
    intervalMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock } = this.services;
    let dueMs = clock.getMonotonicMs();
    while (!signal.aborted) {
      const { status } = await send(signal);
      if (status === 'cancelled' && !signal.aborted) {
        this.stop();
      }
      // Counting from the previous due time prevents drift; a slow send skips the missed intervals.
      dueMs = Math.max(dueMs + intervalMs, clock.getMonotonicMs());
      await waitForDelay(clock, dueMs - clock.getMonotonicMs(), signal);
    }
  }
}
