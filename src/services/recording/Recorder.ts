import { isSameExceptAlarmLimits } from '../../models/monitor/alarm';
import { formatRecordingHeader, formatRecordingRow } from '../../models/monitor/readingCsv';
import type { Profile } from '../../models/schema/profile';
import type { AddressNotation } from '../../models/text/address';
import type { CoreServices } from '../CoreServices';
import type { Poller } from '../monitor/Poller';
import { Store } from '../Store';
import { END_REASON_TEXT, type EndReason } from './recordingEnd';
import type { RecordingStorage } from './RecordingStorage';
import { RowWriter } from './RowWriter';

const KEEP_AWAKE_TAG = 'recording';

interface RecorderState {
  isRecording: boolean;
  /** Why the last recording ended, until the user dismisses it. */
  endReason: EndReason | null;
}

/** Writes one row for each cycle of the poller. */
export class Recorder {
  private readonly store = new Store<RecorderState>({ isRecording: false, endReason: null });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private session: { profile: Profile; writer: RowWriter } | null = null;

  constructor(
    private readonly services: Pick<CoreServices, 'clock' | 'platform' | 'trafficLog'>,
    private readonly poller: Poller,
    private readonly storage: RecordingStorage,
  ) {
    poller.on('cycle', (_readings, _durationMs, polledIds) => this.addRow(polledIds));
    poller.on('pause', () => {
      this.addRow(new Set());
      // Timers stop in the background, where Android may also end the process.
      this.session?.writer.flushRows();
    });
    poller.on('stop', (reason) => this.stop(reason));
    poller.on('profileChange', (profile) => {
      if (this.session && !isSameExceptAlarmLimits(this.session.profile, profile)) {
        this.stop('profileEdited');
      }
    });
  }

  /** Records the profile that is being polled. Does nothing if there is none, or it is being recorded. */
  start(notation: AddressNotation): void {
    const { status, profile } = this.poller.getState();
    if (this.session !== null || status === 'stopped' || profile === null) {
      return;
    }
    const { clock, platform, trafficLog } = this.services;
    const createdName = this.storage.createRecording(
      { profileName: profile.name, startedAt: clock.getEpochMs() },
      formatRecordingHeader(profile.registers, notation),
    );
    const writer: RowWriter = new RowWriter(clock, this.storage, createdName, (failure) =>
      // The last write can fail after its session has ended.
      this.session?.writer === writer ? this.stop(failure) : this.reportEnd(failure),
    );
    this.session = { profile, writer };
    void platform.display.setKeepAwake(KEEP_AWAKE_TAG, true);
    trafficLog.addInfo(`Recording ${profile.name}`);
    this.store.setState({ isRecording: true, endReason: null });
  }

  stop(reason: EndReason = 'requested'): void {
    if (this.session !== null) {
      void this.session.writer.closeFile();
      this.session = null;
      void this.services.platform.display.setKeepAwake(KEEP_AWAKE_TAG, false);
      this.reportEnd(reason);
    }
  }

  dismissEndReason(): void {
    this.store.updateState({ endReason: null });
  }

  private reportEnd(endReason: EndReason): void {
    const { title, message } = END_REASON_TEXT[endReason];
    this.services.trafficLog.addInfo(message === null ? title : `${title}. ${message}`);
    this.store.setState({ isRecording: this.session !== null, endReason });
  }

  private addRow(polledIds: ReadonlySet<string>): void {
    this.session?.writer.addRow(
      formatRecordingRow(this.services.clock.getEpochMs(), this.session.profile.registers, (id) =>
        polledIds.has(id) ? this.poller.readings.getEntry(id).reading : null,
      ),
    );
  }
}
