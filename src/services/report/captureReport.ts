import { EMPTY_LINK_STATISTICS } from '../../models/monitor/linkStatistics';
import { EMPTY_READING_ENTRY } from '../../models/monitor/liveness';
import { checkReading, type Report } from '../../models/report/report';
import type { Profile } from '../../models/schema/profile';
import type { Clock } from '../../platform/Clock';
import type { RegisterWriter } from '../monitor/RegisterWriter';
import type { ReadingFeed } from '../readings/ReadingFeed';

interface ReportSources {
  clock: Clock;
  readingFeed: ReadingFeed;
  registerWriter: RegisterWriter;
}

/** The report has no readings unless profile is the saved version of the feed's profile. */
export function captureReport(
  { clock, readingFeed, registerWriter }: ReportSources,
  profile: Profile,
): Report {
  const wasPolled = readingFeed.getProfile() === profile;
  const connection = wasPolled ? readingFeed.getState().connection : null;
  const statistics = wasPolled ? readingFeed.statistics.getState() : EMPTY_LINK_STATISTICS;
  return {
    createdAt: clock.getEpochMs(),
    profile,
    isPolling: wasPolled && readingFeed.getState().status === 'running',
    link: connection && {
      adapter: `${connection.name} (${connection.transport?.toUpperCase()})`,
      serialConfig: connection.transport === 'usb' ? connection.config : null,
    },
    checks: profile.registers.map((register) => {
      const { reading, isLive } = wasPolled
        ? readingFeed.readings.getEntry(register.id)
        : EMPTY_READING_ENTRY;
      return { register, reading, ...checkReading(register, reading, isLive) };
    }),
    writes: wasPolled ? registerWriter.writes.getState() : [],
    statistics,
  };
}
