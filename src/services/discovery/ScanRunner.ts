import type { BusLock } from '../bus/BusLock';
import type { BusServices } from '../BusServices';
import { restoreConfig, restoreConfigOnClose } from '../connection/restoreConfig';

export type ScanEndReason = 'finished' | 'stopped' | 'disconnected' | 'background' | 'otherMaster';

export interface ScanContext extends BusServices {
  lock: BusLock;
  /** Aborted by stop(), a disconnection and the background. */
  signal: AbortSignal;
}

/** Runs one scan at a time under the bus lock, and restores the serial settings however it ends. */
export class ScanRunner<StopReason extends string = never> {
  private controller: AbortController | null = null;
  private end: ScanEndReason | StopReason = 'finished';
  private completion: Promise<void> = Promise.resolve();

  constructor(private readonly services: BusServices) {}

  /** Calls neither function if a scan is running or the bus is unavailable. */
  runScan(
    runSteps: (context: ScanContext) => Promise<void>,
    onEnd?: (end: ScanEndReason | StopReason) => void,
  ): Promise<void> {
    if (this.controller === null) {
      this.controller = new AbortController();
      this.end = 'finished';
      this.completion = this.runLocked(runSteps, this.controller.signal).then((hasRun) =>
        hasRun ? onEnd?.(this.end) : undefined,
      );
    }
    return this.completion;
  }

  /** Resolves once the settings are restored and the lock is released. The first reason is kept. */
  stop(reason: ScanEndReason | StopReason = 'stopped'): Promise<void> {
    if (this.controller?.signal.aborted === false) {
      this.end = reason;
      this.controller.abort();
    }
    return this.completion;
  }

  private async runLocked(
    runSteps: (context: ScanContext) => Promise<void>,
    signal: AbortSignal,
  ): Promise<boolean> {
    const { connection, requestQueue } = this.services;
    const lock = await requestQueue.acquireLock('scan');
    const previous = connection.getState();
    const unsubscribeClosed = restoreConfigOnClose(connection, previous);
    const unsubscribeInterrupted = requestQueue.on('interrupted', (reason) => {
      void this.stop(reason === 'background' || reason === 'otherMaster' ? reason : 'disconnected');
    });
    try {
      if (lock !== null) {
        await runSteps({ ...this.services, lock, signal });
      }
      return lock !== null;
    } finally {
      unsubscribeInterrupted();
      await restoreConfig(connection, previous);
      unsubscribeClosed();
      lock?.release();
      this.controller = null;
    }
  }
}
