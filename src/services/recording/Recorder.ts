import { isSameExceptAlarmLimits } from '../../models/monitor/alarm';
import type { RegisterReading } from '../../models/monitor/reading';
import { formatRecordingHeader, formatRecordingRow } from '../../models/monitor/readingCsv';
import type { Profile } from '../../models/schema/profile';
import type { AddressNotation } from '../../models/text/address';
import type { Unsubscribe } from '../../platform/EventSource';
import type { CoreServices } from '../CoreServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { Store } from '../Store';
import { END_REASON_TEXT, type EndReason } from './recordingEnd';
import type { RecordingStorage } from './RecordingStorage';
import { RowWriter } from './RowWriter';

interface RecorderState {
  isRecording: boolean;
  /** Why the last recording ended, until the user dismisses it. */
  endReason: EndReason | null;
}

/** Writes one row for each cycle of the feed. */
export class Recorder {
  private readonly store = new Store<RecorderState>({ isRecording: false, endReason: null });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private session: { profile: Profile; writer: RowWriter; withdrawDemand: Unsubscribe } | null =
    null;

  constructor(
    private readonly services: Pick<CoreServices, 'clock' | 'trafficLog'>,
    private readonly feed: ReadingFeed,
    private readonly storage: RecordingStorage,
  ) {
    feed.on('cycle', (readings) => this.addRow(readings));
    feed.on('pause', () => {
      this.addRow(new Map());
      // Timers stop in the background, where Android may also end the process.
      this.session?.writer.flushRows();
    });
    feed.on('stop', (reason) => this.stop(reason));
    feed.on('profileChange', (profile) => {
      if (this.session && !isSameExceptAlarmLimits(this.session.profile, profile)) {
        this.stop('profileEdited');
      }
    });
  }

  /** Records the profile that is being polled. Does nothing if there is none, or it is being recorded. */
  start(notation: AddressNotation): void {
    const profile = this.feed.getProfile();
    if (this.session !== null || this.feed.getActiveId() === null || profile === null) {
      return;
    }
    const { clock, trafficLog } = this.services;
    const createdName = this.storage.createRecording(
      { profileName: profile.name, startedAt: clock.getEpochMs() },
      formatRecordingHeader(profile.registers, notation),
    );
    const writer: RowWriter = new RowWriter(clock, this.storage, createdName, (failure) =>
      // The last write can fail after its session has ended.
      this.session?.writer === writer ? this.stop(failure) : this.reportEnd(failure),
    );
    const withdrawDemand = this.feed.demand.addRegisters('recorded', profile.id, profile.registers);
    this.session = { profile, writer, withdrawDemand };
    trafficLog.addInfo(`Recording ${profile.name}`);
    this.store.setState({ isRecording: true, endReason: null });
  }

  stop(reason: EndReason = 'requested'): void {
    if (this.session !== null) {
      void this.session.writer.closeFile();
      this.session.withdrawDemand();
      this.session = null;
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

  private addRow(readings: ReadonlyMap<string, RegisterReading>): void {
    this.session?.writer.addRow(
      formatRecordingRow(
        this.services.clock.getEpochMs(),
        this.session.profile.registers,
        (id) => readings.get(id) ?? null,
      ),
    );
  }
}
