import type { ModbusRequest } from '../../modbus/pdu/request';
import { diagnoseAsLate, wasTransmitted } from '../../modbus/pdu/result';
import { countRepeatResult, EMPTY_REPEAT_COUNTS } from '../../models/builder/repeatCounts';
import type { RecordedOutcome } from '../../models/builder/requestOutcome';
import type { WriteFormat } from '../../models/builder/writeValues';
import { describeLink, getProfileSettings } from '../../models/connection/connectionState';
import type { RepeatedSend } from '../bus/Repeater';
import type { BusServices } from '../BusServices';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { sendRequest } from './sendRequest';

interface BuilderOutcome extends RecordedOutcome {
  /** Each single send has its own, and all outcomes of one repeat share one. */
  sendId: number;
}

interface BuilderState {
  /** True while a single send waits for its result. */
  isWaiting: boolean;
  outcome: BuilderOutcome | null;
}

/** Sends the Builder's requests, and holds the latest outcome until another device connects. */
export class BuilderSender implements ReadableStore<BuilderState> {
  private readonly store: ThrottledStore<BuilderState>;
  readonly getState: ReadableStore<BuilderState>['getState'];
  readonly subscribe: ReadableStore<BuilderState>['subscribe'];
  private nextSendId = 0;

  constructor(
    private readonly services: Pick<BusServices, 'clock' | 'connection' | 'requestQueue'>,
  ) {
    this.store = new ThrottledStore<BuilderState>(services.clock, {
      isWaiting: false,
      outcome: null,
    });
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
    services.connection.on('deviceChange', () => this.clearOutcome());
    services.requestQueue.on('receive', (frame) => {
      const { outcome } = this.getState();
      if (frame.kind === 'lateResponse' && outcome?.request === frame.request) {
        this.setOutcome({ ...outcome, result: diagnoseAsLate(outcome.result, frame.lateByMs) });
      }
    });
  }

  /** Does nothing while a result is due. */
  async sendOnce(request: ModbusRequest, writeFormat?: WriteFormat): Promise<void> {
    if (this.getState().isWaiting) {
      return;
    }
    this.store.updateState({ isWaiting: true });
    const outcome = await this.fetchOutcome(this.nextSendId++, { ...request }, writeFormat);
    this.store.resetState({ isWaiting: false, outcome });
  }

  /** Returns the function for a Repeater. A send that is cancelled before transmission keeps the previous outcome. */
  createRepeatedSend(request: ModbusRequest, writeFormat?: WriteFormat): RepeatedSend {
    const sendId = this.nextSendId++;
    const requestCopy = { ...request };
    let repeatCounts = EMPTY_REPEAT_COUNTS;
    return async (signal) => {
      const outcome = await this.fetchOutcome(sendId, requestCopy, writeFormat, signal);
      if (wasTransmitted(outcome.result)) {
        repeatCounts = countRepeatResult(repeatCounts, outcome);
        this.setOutcome({ ...outcome, repeatCounts });
      }
      return outcome.result;
    };
  }

  clearOutcome(): void {
    this.store.updateState({ outcome: null });
  }

  private setOutcome(outcome: BuilderOutcome): void {
    this.store.changeState((state) => ({ ...state, outcome }));
  }

  /** No other sendId may share the request object, because a late response is matched to it. */
  private async fetchOutcome(
    sendId: number,
    request: ModbusRequest,
    writeFormat?: WriteFormat,
    signal?: AbortSignal,
  ): Promise<BuilderOutcome> {
    const { clock, connection, requestQueue } = this.services;
    const linkText = describeLink(connection.getState());
    const profileSettings = getProfileSettings(connection.getState());
    const outcome = await sendRequest(requestQueue, request, signal);
    return {
      ...outcome,
      sendId,
      writeFormat,
      linkText,
      profileSettings,
      epochMs: clock.getEpochMs(),
    };
  }
}
