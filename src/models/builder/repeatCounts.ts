import { isFailedResult } from '../../modbus/pdu/result';
import type { RecordedOutcome } from './requestOutcome';

type TimedResult = Pick<RecordedOutcome, 'result' | 'epochMs'>;

/** The results of one repeat. A broadcast and an interrupted request count only as sent. */
export interface RepeatCounts {
  sentCount: number;
  successCount: number;
  failedCount: number;
  lastFailure: TimedResult | null;
}

export const EMPTY_REPEAT_COUNTS: RepeatCounts = {
  sentCount: 0,
  successCount: 0,
  failedCount: 0,
  lastFailure: null,
};

export function countRepeatResult(
  repeatCounts: RepeatCounts,
  { result, epochMs }: TimedResult,
): RepeatCounts {
  const isFailure = isFailedResult(result);
  return {
    sentCount: repeatCounts.sentCount + 1,
    successCount: repeatCounts.successCount + Number(result.status === 'ok'),
    failedCount: repeatCounts.failedCount + Number(isFailure),
    lastFailure: isFailure ? { result, epochMs } : repeatCounts.lastFailure,
  };
}
