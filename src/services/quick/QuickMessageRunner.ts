import { isReadOnlyRequest } from '../../modbus/pdu/request';
import type { CancelReason } from '../../modbus/pdu/result';
import {
  describeQuickRun,
  isFailedResult,
  type QuickRun,
  type StepOutcome,
} from '../../models/quick/quickRun';
import { encodeRawStep, type QuickMessage, type QuickStep } from '../../models/schema/quickMessage';
import { sendRequest } from '../bus/sendRequest';
import type { CoreServices } from '../CoreServices';
import { Store } from '../Store';
import { waitForDelay } from '../timers';

/** React Native's AbortSignal carries no reason. */
interface Cancellation {
  controller: AbortController;
  reason: CancelReason | null;
}

/**
 * Sends the steps of quick messages. A disconnection, a lock on the bus and the background stop
 * every run. Its state is the active runs, and those that have ended since the last start.
 */
export class QuickMessageRunner {
  private readonly store = new Store<QuickRun[]>([]);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  /** One per active run, keyed by message ID. */
  private readonly cancellations = new Map<string, Cancellation>();

  constructor(
    private readonly services: Pick<CoreServices, 'clock' | 'requestQueue' | 'trafficLog'>,
  ) {
    services.requestQueue.on('interrupted', (reason) =>
      this.getState().forEach(({ message }) => this.stopRun(message.id, reason)),
    );
  }

  /** Does nothing while the message is running. */
  async runMessage(message: QuickMessage): Promise<void> {
    if (this.cancellations.has(message.id)) {
      return;
    }
    const cancellation: Cancellation = { controller: new AbortController(), reason: null };
    this.cancellations.set(message.id, cancellation);
    const activeRuns = this.getState().filter(({ isRunning }) => isRunning);
    this.store.setState([...activeRuns, { message, isRunning: true, outcomes: [] }]);

    const run = {
      message,
      isRunning: false,
      outcomes: await this.sendSteps(message, cancellation),
    };
    this.cancellations.delete(message.id);
    this.updateRun(run);
    const { status, title, advice } = describeQuickRun(run);
    if (status !== 'succeeded') {
      this.services.trafficLog.addInfo(`${message.name}: ${title}. ${advice}`);
    }
  }

  /** A request that is already on the wire still gets its result. */
  stopRun(messageId: string, reason: CancelReason = 'aborted'): void {
    const cancellation = this.cancellations.get(messageId);
    if (cancellation) {
      cancellation.reason ??= reason;
      cancellation.controller.abort();
    }
  }

  /** Stops the message's run and removes it from the state. */
  removeRun(messageId: string): void {
    this.stopRun(messageId);
    this.store.setState(this.getState().filter(({ message }) => message.id !== messageId));
  }

  private async sendSteps(
    message: QuickMessage,
    cancellation: Cancellation,
  ): Promise<StepOutcome[]> {
    const { clock } = this.services;
    const { signal } = cancellation.controller;
    let outcomes: StepOutcome[] = [];
    let dueMs = -Infinity;
    for (const step of message.steps) {
      const isRead = step.modbus !== null && isReadOnlyRequest(step.modbus);
      if (!isRead && outcomes.some(({ result }) => isFailedResult(result))) {
        break;
      }
      await waitForDelay(clock, dueMs - clock.getMonotonicMs(), signal);
      const { reason } = cancellation;
      if (reason !== null) {
        const result = { status: 'cancelled', reason, wasTransmitted: false } as const;
        return [...outcomes, { result, objects: [] }];
      }
      const { outcome, transmittedAtMs } = await this.sendStep(step, signal);
      outcomes = [...outcomes, outcome];
      if (outcome.result.status === 'cancelled') {
        break;
      }
      this.updateRun({ message, isRunning: true, outcomes });
      dueMs = transmittedAtMs + step.delayAfterMs;
    }
    return outcomes;
  }

  /** transmittedAtMs excludes the time that the step spent in the queue. */
  private async sendStep(
    step: QuickStep,
    signal: AbortSignal,
  ): Promise<{ outcome: StepOutcome; transmittedAtMs: number }> {
    const { clock, requestQueue } = this.services;
    const payload = step.modbus ?? encodeRawStep(step);
    let transmittedAtMs = clock.getMonotonicMs();
    const unsubscribe = requestQueue.on('transmit', (bytes, request) => {
      if (payload === (request ?? bytes)) {
        transmittedAtMs = clock.getMonotonicMs();
      }
    });
    const outcome =
      'fc' in payload
        ? await sendRequest(requestQueue, payload, signal)
        : { result: await requestQueue.sendRaw(payload, { signal }), objects: [] };
    unsubscribe();
    return { outcome, transmittedAtMs };
  }

  private updateRun(run: QuickRun): void {
    this.store.setState(
      this.getState().map((existing) => (existing.message === run.message ? run : existing)),
    );
  }
}
