import { sortDistinctNumbers } from '../lists/numberLists';
import { getSlaveStatistics, type SlaveStatistics } from '../monitor/linkStatistics';
import { describeFailureCount } from '../monitor/readingProblems';
import type { Report } from './report';
import { countWrites } from './writeHistory';
import { isBroadcast } from './writeRecord';

/** The requests to one slave. readCount + writeCount equals successCount + errorCount. */
export interface LinkStatisticsRow extends Pick<SlaveStatistics, 'slaveId' | 'responseTimes'> {
  readCount: number;
  writeCount: number;
  successCount: number;
  errorCount: number;
  /** Texts such as "3 × No response", whose counts sum to errorCount. */
  causes: string[];
}

/** Adds the listed writes to the statistics of the reads. A broadcast has no response, so it is in no row. */
export function createLinkRows({ statistics, writeHistory }: Report): LinkStatisticsRow[] {
  const records = writeHistory.records.filter((record) => !isBroadcast(record));
  const slaveIds = sortDistinctNumbers(
    [...statistics.slaves, ...records].map(({ slaveId }) => slaveId),
  );
  return slaveIds.map((slaveId) => {
    const reads = getSlaveStatistics(statistics, slaveId);
    const writes = records.filter((record) => record.slaveId === slaveId);
    const countByError = (errorText: string | null): number =>
      countWrites(writes.filter((record) => record.errorText === errorText));
    const errorTexts = [...new Set(writes.flatMap(({ errorText }) => errorText ?? []))];
    const writeCount = countWrites(writes);
    const acknowledgedCount = countByError(null);
    return {
      slaveId,
      responseTimes: reads.responseTimes,
      readCount: reads.sentCount,
      writeCount,
      successCount: reads.successCount + acknowledgedCount,
      errorCount: reads.errorCount + writeCount - acknowledgedCount,
      causes: [
        ...reads.failureCounts.map(describeFailureCount),
        ...errorTexts.map((text) => `${countByError(text)} × ${text} (write)`),
      ],
    };
  });
}
