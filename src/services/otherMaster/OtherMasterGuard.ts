import type { Clock } from '../../platform/Clock';
import type { RequestQueue } from '../bus/RequestQueue';
import type { Connection } from '../connection/Connection';
import { Store } from '../Store';
import { waitForDelay } from '../timers';
import { OtherMasterDetector, type OtherMasterEvidence } from './OtherMasterDetector';

const CHECK_INTERVAL_MS = 100;
/** After this long, the user who answers may no longer know that a write is waiting. */
const MAX_HOLD_DURATION_MS = 60_000;

interface QueueControls {
  /** Cancels every queued job, which ends the wait, and stops every sender. */
  interruptSenders(): void;
  /** Cancels every queued job. Polling continues with its next cycle. */
  cancelJobs(): void;
}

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
  /** The evidence that the user has accepted. acceptedEvidence exceeds it only while isUnattended. */
  private consentedEvidence: OtherMasterEvidence | null = null;
  private isUnattended = false;
  private waitController: AbortController | null = null;
  /** The signal of the sender that is being held back. */
  private waitingSignal: AbortSignal | undefined;
  private readonly declinedSignals = new WeakSet<AbortSignal>();

  constructor(
    private readonly queue: Pick<RequestQueue, 'on' | 'lockPurpose'>,
    connection: Connection,
    private readonly clock: Clock,
    private readonly controls: QueueControls,
  ) {
    this.detector = new OtherMasterDetector(clock);
    queue.on('transmit', (bytes, request) => {
      // The requests that follow a response are not its echo, and must count as another master's.
      if (queue.lockPurpose.getState() !== 'slave') {
        this.detector.addTransmission(bytes, request);
      }
    });
    queue.on('receive', (frame) => this.detector.addFrame(frame, connection.getTiming().silenceMs));
    queue.lockPurpose.subscribe(() => this.revokeConsent());
    connection.on('closed', () => this.revokeConsent());
    connection.on('deviceChange', () => (this.detector = new OtherMasterDetector(clock)));
  }

  /** True if the user has stopped the sender that owns signal, which therefore must not ask again. */
  isDeclined(signal: AbortSignal | undefined): boolean {
    return signal !== undefined && this.declinedSignals.has(signal);
  }

  /** The user's answer to stop. */
  readonly stopSenders = (): void => {
    if (this.waitingSignal) {
      this.declinedSignals.add(this.waitingSignal);
    }
    this.controls.interruptSenders();
  };

  /** The user's answer to transmit anyway. It lasts until revokeConsent(). */
  grantConsent(): void {
    this.acceptedEvidence = this.consentedEvidence = this.getState() ?? this.consentedEvidence;
    this.endWait();
  }

  /** Called when a tool starts or ends, so that an answer given for one tool does not cover the next. */
  revokeConsent(): void {
    this.acceptedEvidence = this.consentedEvidence = null;
    this.detector.resetSuspicionThreshold();
  }

  /**
   * While nobody may be there to answer, noise that starts later holds nothing back, and a question
   * is withdrawn when the other master has gone.
   */
  setUnattended(isUnattended: boolean): void {
    this.isUnattended = isUnattended;
    if (!isUnattended) {
      this.acceptedEvidence = this.consentedEvidence;
    }
  }

  /** Resolves when the next request may be transmitted, or at endWait(). Calls must not overlap. */
  async waitForClearance(senderSignal: AbortSignal | undefined): Promise<void> {
    const isScan = this.queue.lockPurpose.getState() !== null;
    const listenEndMs =
      this.acceptedEvidence === null ? this.detector.getListenEndMs(isScan) : -Infinity;
    if (listenEndMs > this.clock.getMonotonicMs() || this.findEvidence(isScan) !== null) {
      this.waitController = new AbortController();
      const { signal } = this.waitController;
      this.waitingSignal = senderSignal;
      await this.listenUntil(listenEndMs, isScan, signal);
      await this.askUser(isScan, signal);
      this.waitingSignal = undefined;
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

  /**
   * Does nothing without evidence. The held jobs are cancelled if the question is withdrawn or
   * answered late, so that no write is transmitted at a time that the user did not choose.
   */
  private async askUser(isScan: boolean, signal: AbortSignal): Promise<void> {
    const deadlineMs = this.clock.getMonotonicMs() + MAX_HOLD_DURATION_MS;
    let evidence = this.findEvidence(isScan);
    while (!signal.aborted && evidence !== null) {
      if (evidence !== this.getState()) {
        this.store.setState(evidence);
      }
      await waitForDelay(this.clock, CHECK_INTERVAL_MS, signal);
      evidence = this.findEvidence(isScan) ?? (this.isUnattended ? null : evidence);
    }
    const isWithdrawn = !signal.aborted && this.getState() !== null;
    const isExpired = isWithdrawn || this.clock.getMonotonicMs() > deadlineMs;
    // The holder of a lock cannot write.
    if (isExpired && this.queue.lockPurpose.getState() === null) {
      this.controls.cancelJobs();
    }
    this.store.setState(null);
  }
}
