import type { ReadResult } from '../../modbus/pdu/readResult';
import { addFailure, type FailureCount } from './readingProblems';
import { isUnresponsiveStatus, type SlaveHealth } from './slaveHealth';

/** A request is counted once, when its result is known, so sentCount is always the sum of the others. */
interface RequestCounts {
  sentCount: number;
  successCount: number;
  errorCount: number;
}

export interface SlaveStatistics extends RequestCounts {
  slaveId: number;
  health: SlaveHealth['status'];
  /** A read across gaps gave other values than separate reads, so the slave gets no more of them. */
  hasGapMismatch: boolean;
  /** Round-trip times of the good responses; null before the first. */
  responseTimes: { minMs: number; averageMs: number; maxMs: number } | null;
  /** One for each cause of errorCount. */
  failureCounts: FailureCount[];
}

export interface LinkStatistics extends RequestCounts {
  /** The duration of the latest cycle; null before the first has ended. */
  cycleMs: number | null;
  /** Reading every register of the responding slaves takes longer than the poll interval. */
  hasOverrun: boolean;
  /** Reads that a slave rejected while the poller was learning what it accepts. No other count has them. */
  rejectedTrialCount: number;
  slaves: SlaveStatistics[];
}

const ZERO_COUNTS: RequestCounts = { sentCount: 0, successCount: 0, errorCount: 0 };

const EMPTY_SLAVE_STATISTICS: Omit<SlaveStatistics, 'slaveId'> = {
  ...ZERO_COUNTS,
  health: 'unknown',
  hasGapMismatch: false,
  responseTimes: null,
  failureCounts: [],
};

export const EMPTY_LINK_STATISTICS: LinkStatistics = {
  ...ZERO_COUNTS,
  cycleMs: null,
  hasOverrun: false,
  rejectedTrialCount: 0,
  slaves: [],
};

export function getSlaveStatistics({ slaves }: LinkStatistics, slaveId: number): SlaveStatistics {
  return (
    slaves.find((slave) => slave.slaveId === slaveId) ?? { ...EMPTY_SLAVE_STATISTICS, slaveId }
  );
}

/** The slaves of the result ascend by ID. */
export function updateSlaveStatistics(
  statistics: LinkStatistics,
  slaveId: number,
  changes: Partial<SlaveStatistics>,
): LinkStatistics {
  const slaves = [
    ...statistics.slaves.filter((slave) => slave.slaveId < slaveId),
    { ...getSlaveStatistics(statistics, slaveId), ...changes },
    ...statistics.slaves.filter((slave) => slave.slaveId > slaveId),
  ];
  return { ...statistics, slaves };
}

function addToCounts(counts: RequestCounts, { status }: ReadResult): RequestCounts {
  return {
    sentCount: counts.sentCount + 1,
    successCount: counts.successCount + (status === 'ok' ? 1 : 0),
    errorCount: counts.errorCount + (status === 'ok' ? 0 : 1),
  };
}

function addResponseTime(slave: SlaveStatistics, rttMs: number): SlaveStatistics['responseTimes'] {
  const { minMs = rttMs, averageMs = rttMs, maxMs = rttMs } = slave.responseTimes ?? {};
  return {
    minMs: Math.min(minMs, rttMs),
    averageMs: averageMs + (rttMs - averageMs) / (slave.successCount + 1),
    maxMs: Math.max(maxMs, rttMs),
  };
}

export function countResult(
  statistics: LinkStatistics,
  slaveId: number,
  result: ReadResult,
): LinkStatistics {
  const slave = getSlaveStatistics(statistics, slaveId);
  const details =
    result.status === 'ok'
      ? { responseTimes: addResponseTime(slave, result.rttMs) }
      : { failureCounts: addFailure(slave.failureCounts, result) };
  return {
    ...updateSlaveStatistics(statistics, slaveId, { ...addToCounts(slave, result), ...details }),
    ...addToCounts(statistics, result),
  };
}

export function isUnresponsiveSlave({ health }: SlaveStatistics): boolean {
  return isUnresponsiveStatus(health);
}

/** Sorts those that do not answer first, and then by the fraction of errors. Ties keep their order. */
export function sortByErrorSeverity(slaves: SlaveStatistics[]): SlaveStatistics[] {
  const getErrorRatio = ({ errorCount, sentCount }: SlaveStatistics): number =>
    errorCount / Math.max(sentCount, 1);
  return [...slaves].sort(
    (first, second) =>
      Number(isUnresponsiveSlave(second)) - Number(isUnresponsiveSlave(first)) ||
      getErrorRatio(second) - getErrorRatio(first),
  );
}
