import type { RegisterReading } from '../../models/monitor/reading';
import { formatRecordingHeader, formatRecordingRow } from '../../models/monitor/readingCsv';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { AddressNotation } from '../../models/text/address';
import type { Unsubscribe } from '../../platform/EventSource';
import { AscendingClock } from '../AscendingClock';
import type { CoreServices } from '../CoreServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { Store } from '../Store';
import { END_REASON_TEXT, type EndReason } from './recordingEnd';
import type { RecordingStorage } from './RecordingStorage';
import { RowWriter } from './RowWriter';

/** Which registers get a column. starred means those that have a star when the recording starts. */
export type RecordingScope = 'all' | 'starred';

interface RecordingSession {
  scope: RecordingScope;
  registers: RegisterDef[];
  rowClock: AscendingClock;
  writer: RowWriter;
  withdrawDemand: Unsubscribe;
}

interface RecorderState {
  isRecording: boolean;
  /** The profile of the current or the last recording. */
  profileId: string | null;
  /** Why the last recording ended, until the user dismisses it. */
  endReason: EndReason | null;
}

function hasSameColumns(
  { scope, registers }: RecordingSession,
  editedProfile: Profile,
  unchangedIds: ReadonlySet<string>,
): boolean {
  const hasNewColumn = scope === 'all' && editedProfile.registers.length > registers.length;
  return !hasNewColumn && registers.every(({ id }) => unchangedIds.has(id));
}

/** Writes one row for each cycle of the feed. */
export class Recorder {
  private readonly store = new Store<RecorderState>({
    isRecording: false,
    profileId: null,
    endReason: null,
  });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private session: RecordingSession | null = null;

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
    feed.on('profileChange', (profile, unchangedIds) => {
      if (this.session && !hasSameColumns(this.session, profile, unchangedIds)) {
        this.stop('profileEdited');
      }
    });
  }

  /** Records the profile that is being polled. Does nothing if there is none, or it is being recorded. */
  start(notation: AddressNotation, scope: RecordingScope = 'all'): void {
    const profile = this.feed.getProfile();
    if (this.session !== null || this.feed.getActiveId() === null || profile === null) {
      return;
    }
    const { clock, trafficLog } = this.services;
    const registers = profile.registers.filter(({ isStarred }) => isStarred || scope === 'all');
    const rowClock = new AscendingClock(clock);
    const createdName = this.storage.createRecording(
      { profileName: profile.name, startedAt: rowClock.readEpochMs() },
      formatRecordingHeader(registers, notation),
    );
    const writer: RowWriter = new RowWriter(clock, this.storage, createdName, (failure) =>
      // The last write can fail after its session has ended.
      this.session?.writer === writer ? this.stop(failure) : this.reportEnd(failure),
    );
    const withdrawDemand = this.feed.demand.addRegisters('recorded', profile.id, registers);
    this.session = { scope, registers, rowClock, writer, withdrawDemand };
    trafficLog.addInfo(`Recording ${profile.name}`);
    this.store.setState({ isRecording: true, profileId: profile.id, endReason: null });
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
    this.store.updateState({ isRecording: this.session !== null, endReason });
  }

  private addRow(readings: ReadonlyMap<string, RegisterReading>): void {
    this.session?.writer.addRow(
      formatRecordingRow(
        this.session.rowClock.readEpochMs(),
        this.session.registers,
        (id) => readings.get(id) ?? null,
      ),
    );
  }
}
