import { isFailedResult } from '../../modbus/pdu/result';
import type { RecordedOutcome } from './requestOutcome';

type TimedResult = Pick<RecordedOutcome, 'result' | 'epochMs'>;

/** The results of one repeat. A broadcast and an interrupted request are neither good nor failed. */
export interface RepeatTally {
  sentCount: number;
  goodCount: number;
  failedCount: number;
  lastFailure: TimedResult | null;
}

export const EMPTY_TALLY: RepeatTally = {
  sentCount: 0,
  goodCount: 0,
  failedCount: 0,
  lastFailure: null,
};

export function addToTally(tally: RepeatTally, { result, epochMs }: TimedResult): RepeatTally {
  const isFailure = isFailedResult(result);
  return {
    sentCount: tally.sentCount + 1,
    goodCount: tally.goodCount + Number(result.status === 'ok'),
    failedCount: tally.failedCount + Number(isFailure),
    lastFailure: isFailure ? { result, epochMs } : tally.lastFailure,
  };
}
