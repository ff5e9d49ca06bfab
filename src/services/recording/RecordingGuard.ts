import type { Profile } from '../../models/schema/profile';
import { Store } from '../Store';
import type { Recorder } from './Recorder';

/** Holds back an action that would end the recording until the user agrees. Its state is that action. */
export class RecordingGuard {
  private readonly store = new Store<{ runAction: () => void } | null>(null);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(private readonly recorder: Recorder) {
    recorder.subscribe(() => this.cancelAction());
  }

  /** Calls runAction at once if nothing is being recorded, and otherwise after the user has ended it. */
  confirmEnd(runAction: () => void): void {
    this.holdAction(this.recorder.getState().isRecording, runAction);
  }

  /** Asks only if saving editedProfile would change a recorded column. */
  confirmEdit(editedProfile: Profile, saveProfile: () => void): void {
    this.holdAction(this.recorder.isEndedByEdit(editedProfile), saveProfile);
  }

  /** Asks only if profile is being recorded. */
  confirmDelete(profile: Profile, deleteProfile: () => void): void {
    this.confirmEdit({ ...profile, registers: [] }, deleteProfile);
  }

  /** Asks only if another adapter or module than deviceKey is being recorded. */
  confirmConnect(deviceKey: string, connectDevice: () => void): void {
    this.holdAction(this.recorder.isEndedByDevice(deviceKey), connectDevice);
  }

  acceptAction(): void {
    const pending = this.getState();
    this.recorder.stop();
    pending?.runAction();
  }

  cancelAction(): void {
    this.store.setState(null);
  }

  private holdAction(endsRecording: boolean, runAction: () => void): void {
    if (endsRecording) {
      this.store.setState({ runAction });
    } else {
      runAction();
    }
  }
}
