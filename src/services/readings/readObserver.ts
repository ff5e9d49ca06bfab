import { getSlaveStatistics, updateSlaveStatistics } from '../../models/monitor/linkStatistics';
import { getPolledValues } from '../../models/monitor/pollPlan';
import type { ReadingFeed } from './ReadingFeed';

/** Receives the reports of a series of reads. */
export interface ReadObserver extends Partial<
  Pick<ReadingFeed, 'addReadings' | 'countResult' | 'setSlaveHealth'>
> {
  countRejectedTrial?(): void;
  /** A read across a gap gave other values than the reads of its parts. */
  reportGapMismatch?(slaveId: number): void;
  /** Withdraws reportGapMismatch, because the slave's reads across gaps are tried again. */
  clearGapMismatch?(slaveId: number): void;
  /** The slave answers one-register reads with a constant. */
  reportConstantResponse?(slaveId: number): void;
}

/** Returns an observer that applies every report to feed. */
export function createFeedObserver(feed: ReadingFeed): Required<ReadObserver> {
  const setGapMismatch = (slaveId: number, hasGapMismatch: boolean): void =>
    feed.changeStatistics((state) =>
      getSlaveStatistics(state, slaveId).hasGapMismatch === hasGapMismatch
        ? state
        : updateSlaveStatistics(state, slaveId, { hasGapMismatch }),
    );
  return {
    addReadings: (readings, isCurrent) => feed.addReadings(readings, isCurrent),
    countResult: (slaveId, result, ageMs) => feed.countResult(slaveId, result, ageMs),
    setSlaveHealth: (slaveId, health) => feed.setSlaveHealth(slaveId, health),
    countRejectedTrial: () =>
      feed.changeStatistics((state) => ({
        ...state,
        rejectedTrialCount: state.rejectedTrialCount + 1,
      })),
    reportGapMismatch: (slaveId) => {
      // The slave's earlier values may have come from such a read.
      feed.expireValues((_register, registerSlaveId) => registerSlaveId === slaveId);
      setGapMismatch(slaveId, true);
    },
    clearGapMismatch: (slaveId) => setGapMismatch(slaveId, false),
    // An earlier one-register read may have given the constant, and no cycle repeats that of a once register.
    reportConstantResponse: (slaveId) =>
      feed.expireValues(
        (register, registerSlaveId) =>
          registerSlaveId === slaveId &&
          register.readMode === 'once' &&
          getPolledValues(register).some(({ quantity }) => quantity === 1),
      ),
  };
}
