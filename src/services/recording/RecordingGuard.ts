import type { Profile } from '../../models/schema/profile';
import type { Connection } from '../connection/Connection';
import { Store } from '../Store';
import type { LogCapture } from '../terminal/LogCapture';
import type { Recorder } from './Recorder';

interface PendingAction {
  runAction: () => void;
  endsRecording: boolean;
  endsCapture?: boolean;
}

/**
 * Holds back an action that would end the recording or the Terminal's capture until the user
 * agrees. Its state is that action.
 */
export class RecordingGuard {
  private readonly store = new Store<PendingAction | null>(null);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(
    private readonly recorder: Recorder,
    private readonly logCapture: LogCapture,
    private readonly connection: Connection,
  ) {
    recorder.subscribe(() => this.cancelAction());
    logCapture.subscribe(() => this.cancelAction());
  }

  /** Calls runAction at once if nothing is being recorded, and otherwise after the user has ended it. */
  confirmEnd(runAction: () => void): void {
    this.runOrDeferAction({ runAction, endsRecording: this.recorder.getState().isRecording });
  }

  /** Asks only if saving editedProfile would change a recorded column. */
  confirmEdit(editedProfile: Profile, runAction: () => void): void {
    this.runOrDeferAction({ runAction, endsRecording: this.recorder.isEndedByEdit(editedProfile) });
  }

  /** Asks only if profile is being recorded. */
  confirmDelete(profile: Profile, runAction: () => void): void {
    this.confirmEdit({ ...profile, registers: [] }, runAction);
  }

  /** For an action that closes the connection, which also ends a capture. */
  confirmDisconnect(runAction: () => void): void {
    this.runOrDeferAction({
      runAction,
      endsRecording: this.recorder.getState().isRecording,
      endsCapture: this.logCapture.getState().isCapturing,
    });
  }

  /** Does not ask for the last device, because a recording or a capture resumes on it. */
  confirmConnect(deviceId: string, runAction: () => void): void {
    if (this.connection.isLastDevice(deviceId)) {
      runAction();
    } else {
      this.confirmDisconnect(runAction);
    }
  }

  acceptAction(): void {
    const action = this.getState();
    this.recorder.stop();
    if (action?.endsCapture) {
      this.logCapture.stop();
    }
    action?.runAction();
  }

  cancelAction(): void {
    this.store.setState(null);
  }

  private runOrDeferAction(action: PendingAction): void {
    if (action.endsRecording || action.endsCapture) {
      this.store.setState(action);
    } else {
      action.runAction();
    }
  }
}
