import type { ModbusRequest } from '../../modbus/pdu/request';
import { diagnoseAsLate, wasTransmitted } from '../../modbus/pdu/result';
import type { RequestOutcome } from '../../models/builder/requestOutcome';
import type { RepeatedSend } from '../bus/Repeater';
import { sendRequest } from '../bus/sendRequest';
import type { BusServices } from '../BusServices';
import { Store } from '../Store';
import { throttleNotification } from '../timers';

export interface BuilderOutcome extends RequestOutcome {
  /** Its identity distinguishes one single send, or one repeat, from the next. */
  firstRequest: ModbusRequest;
  epochMs: number;
}

interface BuilderState {
  /** True while a single send waits for its result. */
  isWaiting: boolean;
  outcome: BuilderOutcome | null;
}

/** Sends the Builder's requests and holds the latest outcome. */
export class BuilderSender {
  private readonly store = new Store<BuilderState>({ isWaiting: false, outcome: null });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly scheduleNotification: () => void;
  private outcome: BuilderOutcome | null = null;

  constructor(private readonly services: Pick<BusServices, 'clock' | 'requestQueue'>) {
    this.scheduleNotification = throttleNotification(services.clock, () =>
      this.store.updateState({ outcome: this.outcome }),
    );
    services.requestQueue.on('receive', (frame) => {
      const { outcome } = this;
      if (frame.kind === 'lateResponse' && outcome?.request === frame.request) {
        this.outcome = { ...outcome, result: diagnoseAsLate(outcome.result, frame.lateByMs) };
        this.scheduleNotification();
      }
    });
  }

  /** Does nothing while a result is due. */
  async sendOnce(request: ModbusRequest): Promise<void> {
    if (this.getState().isWaiting) {
      return;
    }
    this.store.updateState({ isWaiting: true });
    this.outcome = await this.fetchOutcome({ ...request });
    this.store.setState({ isWaiting: false, outcome: this.outcome });
  }

  /** Returns the function for a Repeater. A send that is cancelled before transmission keeps the previous outcome. */
  createRepeatedSend(request: ModbusRequest): RepeatedSend {
    const firstRequest = { ...request };
    return async (signal) => {
      const outcome = await this.fetchOutcome(firstRequest, signal);
      const { result } = outcome;
      if (wasTransmitted(result)) {
        this.outcome = outcome;
        this.scheduleNotification();
      }
      return result;
    };
  }

  clearOutcome(): void {
    this.outcome = null;
    this.store.updateState({ outcome: null });
  }

  private async fetchOutcome(
    firstRequest: ModbusRequest,
    signal?: AbortSignal,
  ): Promise<BuilderOutcome> {
    const { clock, requestQueue } = this.services;
    const outcome = await sendRequest(requestQueue, firstRequest, signal);
    return { ...outcome, firstRequest, epochMs: clock.getEpochMs() };
  }
}
