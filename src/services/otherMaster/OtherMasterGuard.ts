import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ReceivedFrame } from '../../models/bus/trafficEvents';
import type { Clock } from '../../platform/Clock';
import type { Connection } from '../connection/Connection';
import { Store } from '../Store';
import { waitForDelay } from '../timers';
import { OtherMasterDetector, type OtherMasterEvidence } from './OtherMasterDetector';

const CHECK_INTERVAL_MS = 100;

/**
 * Holds back the RequestQueue while another master seems to use the bus, until the user has decided.
 * Its state is the evidence that the user is being asked about, or null.
 */
export class OtherMasterGuard {
  private readonly store = new Store<OtherMasterEvidence | null>(null);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private detector: OtherMasterDetector;
  /** The strongest evidence in spite of which the app may transmit. */
  private acceptedEvidence: OtherMasterEvidence | null = null;
  private isUnattended = false;
  private waitController: AbortController | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
    /** The user's answer to stop. It cancels everything in the queue, which ends the wait. */
    readonly stopSenders: () => void,
  ) {
    this.detector = new OtherMasterDetector(clock);
    connection.on('closed', () => this.revokeConsent());
    connection.on('deviceChange', () => (this.detector = new OtherMasterDetector(clock)));
  }

  addTransmission(bytes: Uint8Array, request: ModbusRequest | null): void {
    this.detector.addTransmission(bytes, request);
  }

  addFrame(frame: ReceivedFrame): void {
    this.detector.addFrame(frame, this.connection.getTiming().silenceMs);
  }

  /** The user's answer to transmit anyway. It lasts until revokeConsent(). */
  grantConsent(): void {
    this.acceptedEvidence = this.getState() ?? this.acceptedEvidence;
    this.endWait();
  }

  /** Called when a tool starts or ends, so that an answer given for one tool does not cover the next. */
  revokeConsent(): void {
    this.acceptedEvidence = null;
    this.detector.resetSuspicionThreshold();
  }

  /**
   * While nobody may be there to answer, noise that starts later holds nothing back, and a question
   * is withdrawn when the other master has gone.
   */
  setUnattended(isUnattended: boolean): void {
    this.isUnattended = isUnattended;
  }

  /** Resolves when the next request may be transmitted, or at endWait(). Calls must not overlap. */
  async waitForClearance(isScan: boolean): Promise<void> {
    const listenEndMs =
      this.acceptedEvidence === null ? this.detector.getListenEndMs(isScan) : -Infinity;
    if (listenEndMs > this.clock.getMonotonicMs() || this.findEvidence(isScan) !== null) {
      this.waitController = new AbortController();
      const { signal } = this.waitController;
      await this.listenUntil(listenEndMs, isScan, signal);
      await this.askUser(isScan, signal);
    } else if (this.isUnattended) {
      this.acceptedEvidence ??= 'unexplainedBytes';
    }
  }

  endWait(): void {
    this.waitController?.abort();
  }

  private findEvidence(isScan: boolean): OtherMasterEvidence | null {
    const { acceptedEvidence } = this;
    const evidence = acceptedEvidence === 'requests' ? null : this.detector.findEvidence(isScan);
    return evidence === acceptedEvidence ? null : evidence;
  }

  private async listenUntil(endMs: number, isScan: boolean, signal: AbortSignal): Promise<void> {
    while (!signal.aborted && this.findEvidence(isScan) === null) {
      if (this.clock.getMonotonicMs() >= endMs) {
        this.detector.raiseSuspicionThreshold();
        return;
      }
      await waitForDelay(this.clock, CHECK_INTERVAL_MS, signal);
    }
  }

  /** Does nothing without evidence. */
  private async askUser(isScan: boolean, signal: AbortSignal): Promise<void> {
    let evidence = this.findEvidence(isScan);
    while (!signal.aborted && evidence !== null) {
      if (evidence !== this.getState()) {
        this.store.setState(evidence);
      }
      await waitForDelay(this.clock, CHECK_INTERVAL_MS, signal);
      evidence = this.findEvidence(isScan) ?? (this.isUnattended ? null : evidence);
    }
    this.store.setState(null);
  }
}
