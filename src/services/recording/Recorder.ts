import { findUnchangedIds } from '../../models/monitor/liveness';
import {
  END_REASON_TEXT,
  isStorageFailure,
  type EndReason,
} from '../../models/recording/recordingEnd';
import type { Profile } from '../../models/schema/profile';
import type { AddressNotation } from '../../models/text/address';
import { Store } from '../Store';
import { RecordingSession, type RecordingServices } from './RecordingSession';

/** Which registers get a column: those that exist, or have a star, when the recording starts. */
export type RecordingScope = 'all' | 'starred';

interface RecorderState {
  isRecording: boolean;
  /** The profile of the current or the last recording. */
  profileId: string | null;
  /** Why the last recording ended, until the user dismisses it. */
  endReason: EndReason | null;
}

/** Starts and ends the recording of the feed's profile. */
export class Recorder {
  private readonly store = new Store<RecorderState>({
    isRecording: false,
    profileId: null,
    endReason: null,
  });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private session: RecordingSession | null = null;

  constructor(private readonly services: RecordingServices) {
    services.readingFeed.on('stop', (reason) => this.stop(reason));
    services.readingFeed.on('profileChange', (profile, unchangedIds) => {
      if (this.hasChangedColumn(profile, unchangedIds)) {
        this.stop('profileEdited');
      }
    });
  }

  /** Records the profile that is being polled. Does nothing if there is none, or it is being recorded. */
  start(notation: AddressNotation, scope: RecordingScope = 'all'): void {
    const { readingFeed, trafficLog } = this.services;
    const profile = readingFeed.getProfile();
    if (this.session !== null || readingFeed.getActiveId() === null || profile === null) {
      return;
    }
    const registers = profile.registers.filter(({ isStarred }) => isStarred || scope === 'all');
    const handleFailure = (failure: EndReason): void =>
      // The last write can fail after its session has ended.
      this.session === session ? this.stop(failure) : this.reportEnd(failure);
    const session = new RecordingSession(
      this.services,
      profile,
      registers,
      notation,
      handleFailure,
    );
    this.session = session;
    trafficLog.addInfo(`Recording ${profile.name}`);
    this.store.setState({ isRecording: true, profileId: profile.id, endReason: null });
  }

  stop(reason: EndReason = 'requested'): void {
    const { session } = this;
    if (session !== null) {
      this.session = null;
      void session.closeFiles();
      this.reportEnd(session.hasRows() || isStorageFailure(reason) ? reason : 'noRows');
    }
  }

  /** True if saving editedProfile would end the recording. */
  isEndedByEdit(editedProfile: Profile): boolean {
    const profile = this.services.readingFeed.getProfile();
    return (
      profile?.id === editedProfile.id &&
      this.hasChangedColumn(editedProfile, findUnchangedIds(profile, editedProfile))
    );
  }

  dismissEndReason(): void {
    this.store.updateState({ endReason: null });
  }

  /** A change of readMode keeps a reading valid, but the column gets no more values unless it is to cycle. */
  private hasChangedColumn(editedProfile: Profile, unchangedIds: ReadonlySet<string>): boolean {
    const readModesById = new Map(
      editedProfile.registers.map(({ id, readMode }) => [id, readMode]),
    );
    return (this.session?.registers ?? []).some(({ id, readMode }) => {
      const editedMode = readModesById.get(id);
      return !unchangedIds.has(id) || (editedMode !== readMode && editedMode !== 'cycle');
    });
  }

  private reportEnd(endReason: EndReason): void {
    const { title, message } = END_REASON_TEXT[endReason];
    this.services.trafficLog.addInfo(message === null ? title : `${title}. ${message}`);
    this.store.updateState({ isRecording: this.session !== null, endReason });
  }
}
