import { isPossibleRefusal, type ReadResult } from '../modbus/readResult';
import { describeFailureCause } from './readingProblems';

const TRIAL_CAUSE = 'Refused while finding the reads that the device accepts';

export interface RequestCounts {
  /** Includes a request that is outstanding, or was interrupted or repeated. */
  sentCount: number;
  goodCount: number;
  errorCount: number;
}

export interface SlaveStatistics extends RequestCounts {
  slaveId: number;
  /** Round-trip times of the good responses; null before the first. */
  responseTimes: { minMs: number; averageMs: number; maxMs: number } | null;
  /** Keyed by the cause in the user's words. */
  errorCountsByCause: Record<string, number>;
}

export interface LinkStatistics extends RequestCounts {
  /** The duration of the latest cycle; null before the first has ended. */
  cycleMs: number | null;
  /** A cycle without any timeout has taken longer than the poll interval. */
  hasOverrun: boolean;
  slaves: SlaveStatistics[];
}

const ZERO_COUNTS: RequestCounts = { sentCount: 0, goodCount: 0, errorCount: 0 };

export const EMPTY_LINK_STATISTICS: LinkStatistics = {
  ...ZERO_COUNTS,
  cycleMs: null,
  hasOverrun: false,
  slaves: [],
};

/** Increments one counter in the total and for slaveId, and applies getChanges to that slave. */
function incrementCount(
  statistics: LinkStatistics,
  slaveId: number,
  counter: keyof RequestCounts,
  getChanges?: (slave: SlaveStatistics) => Partial<SlaveStatistics>,
): LinkStatistics {
  const slaves = statistics.slaves.some((slave) => slave.slaveId === slaveId)
    ? statistics.slaves
    : [
        ...statistics.slaves,
        { ...ZERO_COUNTS, slaveId, responseTimes: null, errorCountsByCause: {} },
      ];
  return {
    ...statistics,
    [counter]: statistics[counter] + 1,
    slaves: slaves.map((slave) =>
      slave.slaveId === slaveId
        ? { ...slave, ...getChanges?.(slave), [counter]: slave[counter] + 1 }
        : slave,
    ),
  };
}

export function countTransmission(statistics: LinkStatistics, slaveId: number): LinkStatistics {
  return incrementCount(statistics, slaveId, 'sentCount');
}

/** isTrial marks a read that only tested what the slave accepts. */
export function countResult(
  statistics: LinkStatistics,
  slaveId: number,
  result: ReadResult,
  isTrial: boolean,
): LinkStatistics {
  if (result.status === 'ok') {
    const { rttMs } = result;
    return incrementCount(statistics, slaveId, 'goodCount', ({ responseTimes, goodCount }) => {
      const { minMs = rttMs, averageMs = rttMs, maxMs = rttMs } = responseTimes ?? {};
      return {
        responseTimes: {
          minMs: Math.min(minMs, rttMs),
          averageMs: averageMs + (rttMs - averageMs) / (goodCount + 1),
          maxMs: Math.max(maxMs, rttMs),
        },
      };
    });
  }
  const cause = isTrial && isPossibleRefusal(result) ? TRIAL_CAUSE : describeFailureCause(result);
  return incrementCount(statistics, slaveId, 'errorCount', ({ errorCountsByCause }) => ({
    errorCountsByCause: { ...errorCountsByCause, [cause]: (errorCountsByCause[cause] ?? 0) + 1 },
  }));
}
