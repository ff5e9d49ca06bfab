import { isReadOnlyRequest, type ModbusRequest } from '../../modbus/pdu/request';
import {
  createCancelledResult,
  diagnoseAsLate,
  isFailedResult,
  type CancelReason,
} from '../../modbus/pdu/result';
import { describeLink, getProfileSettings } from '../../models/connection/connectionState';
import { findStepsError } from '../../models/quick/messageLimits';
import { describeQuickRun, type QuickRun, type StepOutcome } from '../../models/quick/quickRun';
import {
  encodeRawStep,
  getStepRequest,
  type QuickMessage,
  type QuickStep,
} from '../../models/schema/quickMessage';
import type { Settings } from '../../models/schema/settings';
import { MAX_PAYLOAD_LENGTH } from '../../models/text/rawPayload';
import { sendRequest } from '../builder/sendRequest';
import type { CoreServices } from '../CoreServices';
import { Store } from '../Store';
import { waitForDelay } from '../timers';

type UntimedOutcome = Omit<StepOutcome, 'epochMs'>;

/** React Native's AbortSignal carries no reason. */
interface Cancellation {
  controller: AbortController;
  reason: CancelReason | null;
  /** True if the run leaves the state when it ends. */
  removesRun?: boolean;
}

/** Copies a request, because a late response is matched to its object, which duplicated messages share. */
function getStepPayload(step: QuickStep): ModbusRequest | Uint8Array {
  const payload = step.modbus ? { ...step.modbus } : encodeRawStep(step).value;
  if (payload === undefined) {
    throw new RangeError(`a raw step must have at most ${MAX_PAYLOAD_LENGTH} bytes`);
  }
  return payload;
}

function isFirstSlice(slice: Uint8Array, payload: Uint8Array): boolean {
  return slice.buffer === payload.buffer && slice.byteOffset === payload.byteOffset;
}

/**
 * Sends the steps of quick messages. A disconnection, a lock on the bus and the background stop
 * every run. Its state is the active runs, and those that have ended since the last start on
 * the same device.
 */
export class QuickMessageRunner {
  private readonly store = new Store<QuickRun[]>([]);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  /** One per active run, keyed by message ID. */
  private readonly cancellations = new Map<string, Cancellation>();

  constructor(
    private readonly services: Pick<
      CoreServices,
      'clock' | 'connection' | 'requestQueue' | 'trafficLog'
    >,
  ) {
    services.connection.on('deviceChange', () => this.store.setState([]));
    services.requestQueue.on('interrupted', (reason) =>
      this.getState().forEach(({ message }) => this.stopRun(message.id, reason)),
    );
    services.requestQueue.on('receive', (frame) => {
      if (frame.kind === 'lateResponse') {
        this.handleLateResponse(frame.request, frame.lateByMs);
      }
    });
  }

  /** Stops each run that uses a slave ID that is no longer allowed. */
  applySettings({ allowReservedSlaveIds }: Pick<Settings, 'allowReservedSlaveIds'>): void {
    this.getState()
      .filter(
        ({ message, isRunning }) =>
          isRunning && findStepsError(message.steps, allowReservedSlaveIds),
      )
      .forEach(({ message }) => this.stopRun(message.id));
  }

  isRunning(messageId: string): boolean {
    return this.cancellations.has(messageId);
  }

  /** Does nothing while the message is running. A screen calls it through useSendQuickMessage. */
  async runMessage(message: QuickMessage): Promise<void> {
    if (this.isRunning(message.id)) {
      return;
    }
    const cancellation: Cancellation = { controller: new AbortController(), reason: null };
    this.cancellations.set(message.id, cancellation);
    const activeRuns = this.getState().filter(({ isRunning }) => isRunning);
    const connectionState = this.services.connection.getState();
    const runFields = {
      message,
      linkText: describeLink(connectionState),
      profileSettings: getProfileSettings(connectionState),
    };
    this.store.setState([...activeRuns, { ...runFields, isRunning: true, outcomes: [] }]);

    await this.sendSteps(message, cancellation);
    this.cancellations.delete(message.id);
    const run = { ...runFields, isRunning: false, outcomes: this.getOutcomes(message) };
    this.updateRun(message, run);
    const { status, title, advice } = describeQuickRun(run);
    if (status !== 'succeeded') {
      this.services.trafficLog.addInfo(`${message.name}: ${title}. ${advice}`);
    }
    if (cancellation.removesRun) {
      this.removeRun(message.id);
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

  /** Removes the message's run from the state. An active run is stopped, and removed once it has ended. */
  removeRun(messageId: string): void {
    const cancellation = this.cancellations.get(messageId);
    if (cancellation) {
      cancellation.removesRun = true;
      this.stopRun(messageId);
    } else {
      this.store.setState(this.getState().filter(({ message }) => message.id !== messageId));
    }
  }

  private async sendSteps(message: QuickMessage, cancellation: Cancellation): Promise<void> {
    const { clock } = this.services;
    const { signal } = cancellation.controller;
    const addOutcome = (outcome: UntimedOutcome): void =>
      this.updateRun(message, {
        outcomes: [...this.getOutcomes(message), { ...outcome, epochMs: clock.getEpochMs() }],
      });
    let dueMs = -Infinity;
    for (const step of message.steps) {
      const request = getStepRequest(step);
      const isRead = request !== null && isReadOnlyRequest(request);
      if (!isRead && this.getOutcomes(message).some(({ result }) => isFailedResult(result))) {
        return;
      }
      await waitForDelay(clock, dueMs - clock.getMonotonicMs(), signal);
      if (cancellation.reason !== null) {
        addOutcome({ result: createCancelledResult(cancellation.reason, false), objects: [] });
        return;
      }
      const { outcome, transmittedAtMs } = await this.sendStep(step, signal);
      addOutcome(outcome);
      if (outcome.result.status === 'cancelled') {
        return;
      }
      dueMs = transmittedAtMs + step.delayAfterMs;
    }
  }

  /** transmittedAtMs excludes the time that the step spent in the queue. */
  private async sendStep(
    step: QuickStep,
    signal: AbortSignal,
  ): Promise<{ outcome: UntimedOutcome; transmittedAtMs: number }> {
    const { clock, requestQueue } = this.services;
    const payload = getStepPayload(step);
    let transmittedAtMs = clock.getMonotonicMs();
    let transmittedRequest: ModbusRequest | undefined;
    const unsubscribe = requestQueue.on('transmit', (bytes, request) => {
      if ('fc' in payload ? payload === request : isFirstSlice(bytes, payload)) {
        transmittedRequest = request ?? undefined;
        transmittedAtMs = clock.getMonotonicMs();
      }
    });
    const outcome =
      'fc' in payload
        ? await sendRequest(requestQueue, payload, signal)
        : { result: await requestQueue.sendRaw(payload, { signal }), objects: [] };
    unsubscribe();
    return { outcome: { request: transmittedRequest, ...outcome }, transmittedAtMs };
  }

  private handleLateResponse(request: ModbusRequest, lateByMs: number | null): void {
    const isAffected = (outcome: StepOutcome): boolean => outcome.request === request;
    const run = this.getState().find(({ outcomes }) => outcomes.some(isAffected));
    if (run) {
      const outcomes = run.outcomes.map((outcome) =>
        isAffected(outcome)
          ? { ...outcome, result: diagnoseAsLate(outcome.result, lateByMs) }
          : outcome,
      );
      this.updateRun(run.message, { outcomes });
    }
  }

  private getOutcomes(message: QuickMessage): StepOutcome[] {
    return this.getState().find((run) => run.message === message)?.outcomes ?? [];
  }

  private updateRun(message: QuickMessage, changes: Partial<QuickRun>): void {
    this.store.setState(
      this.getState().map((run) => (run.message === message ? { ...run, ...changes } : run)),
    );
  }
}
