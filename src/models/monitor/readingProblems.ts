import type { Diagnosis } from '../../modbus/pdu/result';
import { formatCount } from '../text/countText';
import { describeDiagnosis, describeException, getExceptionAdvice } from '../text/describeResult';
import type { ReadingStatus, RegisterReading } from './reading';

export const READING_STATUS_NAMES: Record<ReadingStatus, string> = {
  ok: 'ok',
  unavailable: 'unavailable',
  timeout: 'timeout',
  exception: 'exception',
  crc: 'CRC error',
  mismatch: 'mismatch',
};

const CAUSE_NAMES: Record<Diagnosis['cause'], string> = {
  silence: 'No response',
  echoOnly: 'Only an echo',
  otherSlave: 'Another slave answered',
  lateResponse: 'Late response',
  unreadableBytes: 'Unreadable bytes',
  truncated: 'Response cut short',
  badCrc: 'Damaged response',
  swappedCrc: 'Swapped CRC',
  mismatch: 'Unexpected response',
  ambiguousResponse: 'Ambiguous response',
};

/** A failed reading or result: it has one of the two fields. */
type Failure = Pick<RegisterReading, 'exceptionCode' | 'diagnosis'>;

/** The number of failures of one cause, and the latest of them. */
export interface FailureCount {
  failure: Failure;
  count: number;
}

/** What the user reads about all the readings that failed for one cause. */
interface ReadingProblem {
  title: string;
  advice: string;
}

/** Returns text such as "No response" or "Exception 02, illegal data address". */
export function describeFailureCause({ exceptionCode = 0, diagnosis }: Failure): string {
  return diagnosis ? CAUSE_NAMES[diagnosis.cause] : describeException(exceptionCode);
}

function getFailureAdvice({ exceptionCode = 0, diagnosis }: Failure): string {
  return diagnosis ? describeDiagnosis(diagnosis) : getExceptionAdvice(exceptionCode);
}

function getCauseKey({ exceptionCode, diagnosis }: Failure): number | string | undefined {
  return exceptionCode ?? diagnosis?.cause;
}

/** Returns counts with one more failure of this cause. */
export function addFailure(counts: FailureCount[], failure: Failure): FailureCount[] {
  const previous = counts.find((item) => getCauseKey(item.failure) === getCauseKey(failure));
  return previous
    ? counts.map((item) => (item === previous ? { failure, count: item.count + 1 } : item))
    : [...counts, { failure, count: 1 }];
}

/** Returns text such as "3 × No response". */
export function describeFailureCount({ failure, count }: FailureCount): string {
  return `${count} × ${describeFailureCause(failure)}`;
}

/** Returns one problem for each cause, the most widespread first. */
export function groupFailures(failures: Failure[]): ReadingProblem[] {
  return failures
    .reduce(addFailure, [])
    .map(({ failure, count }) => ({ failure, count, cause: describeFailureCause(failure) }))
    .sort((first, second) => second.count - first.count || (first.cause < second.cause ? -1 : 1))
    .map(({ failure, count, cause }) => ({
      title: `${cause} (${formatCount(count, 'register')})`,
      advice: getFailureAdvice(failure),
    }));
}
