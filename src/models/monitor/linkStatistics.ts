import type { ReadResult } from '../../modbus/pdu/readResult';
import { describeFailureCause } from './readingProblems';

export interface RequestCounts {
  /** Includes a request that is outstanding, or was interrupted or repeated. */
  sentCount: number;
  successCount: number;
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
  /** Reads that a slave refused while the poller was learning what it accepts. No other count has them. */
  refusedTrialCount: number;
  slaves: SlaveStatistics[];
}

const ZERO_COUNTS: RequestCounts = { sentCount: 0, successCount: 0, errorCount: 0 };

export const EMPTY_LINK_STATISTICS: LinkStatistics = {
  ...ZERO_COUNTS,
  cycleMs: null,
  hasOverrun: false,
  refusedTrialCount: 0,
  slaves: [],
};

/** Adds amount to one counter in the total and for slaveId, and applies getChanges to that slave. */
function addToCount(
  statistics: LinkStatistics,
  slaveId: number,
  counter: keyof RequestCounts,
  amount: number,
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
    [counter]: statistics[counter] + amount,
    slaves: slaves.map((slave) =>
      slave.slaveId === slaveId
        ? { ...slave, ...getChanges?.(slave), [counter]: slave[counter] + amount }
        : slave,
    ),
  };
}

export function countTransmission(statistics: LinkStatistics, slaveId: number): LinkStatistics {
  return addToCount(statistics, slaveId, 'sentCount', 1);
}

/** Moves amount transmissions from sentCount to refusedTrialCount; a negative amount moves them back. */
export function countRefusedTrials(
  statistics: LinkStatistics,
  slaveId: number,
  amount: number,
): LinkStatistics {
  return {
    ...addToCount(statistics, slaveId, 'sentCount', -amount),
    refusedTrialCount: statistics.refusedTrialCount + amount,
  };
}

export function countResult(
  statistics: LinkStatistics,
  slaveId: number,
  result: ReadResult,
): LinkStatistics {
  if (result.status === 'ok') {
    const { rttMs } = result;
    return addToCount(statistics, slaveId, 'successCount', 1, ({ responseTimes, successCount }) => {
      const { minMs = rttMs, averageMs = rttMs, maxMs = rttMs } = responseTimes ?? {};
      return {
        responseTimes: {
          minMs: Math.min(minMs, rttMs),
          averageMs: averageMs + (rttMs - averageMs) / (successCount + 1),
          maxMs: Math.max(maxMs, rttMs),
        },
      };
    });
  }
  const cause = describeFailureCause(result);
  return addToCount(statistics, slaveId, 'errorCount', 1, ({ errorCountsByCause }) => ({
    errorCountsByCause: { ...errorCountsByCause, [cause]: (errorCountsByCause[cause] ?? 0) + 1 },
  }));
}
