import { EMPTY_LINK_STATISTICS } from '../../models/monitor/linkStatistics';
import { checkReading, type Report } from '../../models/report/report';
import type { Profile } from '../../models/schema/profile';
import type { Clock } from '../../platform/Clock';
import type { Poller } from '../monitor/Poller';
import { EMPTY_READING_ENTRY } from '../monitor/ReadingStore';
import type { RegisterWriter } from '../monitor/RegisterWriter';

/** A reading is stale when it is older than both of these, as it is during a stalled cycle. */
const STALE_CYCLE_COUNT = 3;
const MIN_STALE_AGE_MS = 5000;

interface ReportSources {
  clock: Clock;
  poller: Poller;
  registerWriter: RegisterWriter;
}

/** The report has no readings unless profile is the poller's version. */
export function captureReport(
  { clock, poller, registerWriter }: ReportSources,
  profile: Profile,
): Report {
  const createdAt = clock.getEpochMs();
  const wasPolled = poller.getState().profile === profile;
  const connection = wasPolled ? poller.getPolledConnection() : null;
  const statistics = wasPolled ? poller.statistics.getState() : EMPTY_LINK_STATISTICS;
  const periodMs = Math.max(profile.pollMs, statistics.cycleMs ?? 0);
  const maxAgeMs = Math.max(STALE_CYCLE_COUNT * periodMs, MIN_STALE_AGE_MS);
  return {
    createdAt,
    profile,
    isPolling: wasPolled && poller.getState().status === 'polling',
    link: connection && {
      adapter: `${connection.name} (${connection.transport?.toUpperCase()})`,
      serialConfig: connection.transport === 'usb' ? connection.config : null,
    },
    checks: profile.registers.map((register) => {
      const { reading, isLive } = wasPolled
        ? poller.readings.getEntry(register.id)
        : EMPTY_READING_ENTRY;
      const isCurrent = isLive && reading !== null && createdAt - reading.ts <= maxAgeMs;
      return { register, reading, ...checkReading(register, reading, isCurrent) };
    }),
    writes: wasPolled ? registerWriter.writes.getState() : [],
    statistics,
  };
}
