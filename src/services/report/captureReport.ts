import { countResult, EMPTY_LINK_STATISTICS } from '../../models/monitor/linkStatistics';
import { EMPTY_READING_ENTRY, type ReadingEntry } from '../../models/monitor/liveness';
import { describeFailureCause } from '../../models/monitor/readingProblems';
import { checkReading, type RegisterCheck, type Report } from '../../models/report/report';
import { FULL_SCOPE, selectRegisters } from '../../models/report/reportScope';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import type { BusServices } from '../BusServices';
import type { EventLog } from '../events/EventLog';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { ReportRead } from './ReportReader';
import type { WriteHistoryStore } from './WriteHistoryStore';

interface ReportSources extends Pick<BusServices, 'clock' | 'connection' | 'requestQueue'> {
  readingFeed: ReadingFeed;
  eventLog: EventLog;
  writeHistoryStore: WriteHistoryStore;
}

type Entry = Pick<ReadingEntry, 'reading' | 'isLive'>;

/** Returns the newer entry, unless only the older one is live. That never hides a newer failed check. */
function selectEntry(register: RegisterDef, first: Entry, second: Entry): Entry {
  if (first.reading === null || second.reading === null) {
    return first.reading === null ? second : first;
  }
  const [older, newer] = first.reading.ts > second.reading.ts ? [second, first] : [first, second];
  const { outcome } = checkReading(register, newer.reading, newer.isLive);
  return older.isLive && !newer.isLive && outcome !== 'fail' ? older : newer;
}

/** True if checks has a reading that Monitor made after read, possibly at other serial settings. */
function hasNewerReading(checks: RegisterCheck[], read: ReportRead): boolean {
  const readEndMs = Math.max(...[...read.readings.values()].map(({ ts }) => ts));
  return checks.some(({ reading }) => reading !== null && reading.ts > readEndMs);
}

/** Monitor's readings and lastRead are used only if they are of this version of profile. */
export function captureReport(
  { clock, connection, requestQueue, readingFeed, eventLog, writeHistoryStore }: ReportSources,
  profile: Profile,
  scope = FULL_SCOPE,
  lastRead: ReportRead | null = null,
): Report {
  const feed = readingFeed.getProfile() === profile ? readingFeed : null;
  const read = lastRead?.profile === profile ? lastRead : null;
  // Under a bus lock the registers cannot be read anew, so lastRead may be of any age.
  const isReadLive =
    read?.connection === connection.getState() && requestQueue.lockPurpose.getState() === null;
  const isFeedLive = feed?.getState().status === 'running';
  const isListening = feed?.getState().source === 'listener';
  const registers = selectRegisters(profile, scope);
  const isScopeRead = registers
    .filter(isReadableRegister)
    .every(({ id }) => read?.readings.has(id));
  const checks = registers.map((register): RegisterCheck => {
    const { reading, isLive } = selectEntry(
      register,
      feed?.readings.getEntry(register.id) ?? EMPTY_READING_ENTRY,
      { reading: read?.readings.get(register.id) ?? null, isLive: isReadLive },
    );
    // A response that only the listener cannot attribute is not a failure of the slave.
    if (isListening && reading?.diagnosis?.cause === 'ambiguousResponse') {
      return { register, reading, outcome: 'unchecked', reason: describeFailureCause(reading) };
    }
    return { register, reading, ...checkReading(register, reading, isLive) };
  });
  const feedLink = isFeedLive ? connection.getState() : (feed?.getState().connection ?? null);
  const link = read && !isFeedLive && !hasNewerReading(checks, read) ? read.connection : feedLink;
  return {
    createdAt: clock.getEpochMs(),
    profile,
    scope,
    isLive: isFeedLive || (isReadLive && isScopeRead),
    isListening,
    hasOwnReads: read !== null,
    link: link && {
      adapter: `${link.name} (${link.transport?.toUpperCase()})`,
      serialConfig: link.transport === 'usb' ? link.config : null,
      framing: link.framing,
    },
    checks,
    writeHistory: writeHistoryStore.getHistory(profile.id),
    statistics: (read?.results ?? []).reduce(
      (statistics, { slaveId, result }) => countResult(statistics, slaveId, result),
      feed?.statistics.getState() ?? EMPTY_LINK_STATISTICS,
    ),
    events: feed && eventLog.list.getState(),
  };
}
