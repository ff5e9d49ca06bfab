import type { Diagnosis } from '../../modbus/pdu/result';
import {
  describeDiagnosis,
  describeException,
  getExceptionAdvice,
  LRC_ERROR_TITLE,
} from '../text/describeResult';
import { describeSlaves } from '../text/slaveText';
import type { ReadingStatus, RegisterReading } from './reading';

const READING_STATUS_NAMES: Record<ReadingStatus, string> = {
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
  observedTimeout: 'No response',
  otherSlave: 'Another slave answered',
  lateResponse: 'Late response',
  unreadableBytes: 'Unreadable bytes',
  truncated: 'Response cut short',
  badCrc: 'Damaged response',
  badLrc: 'Damaged response',
  swappedCrc: 'Swapped CRC',
  mismatch: 'Unexpected response',
  constantResponse: 'Needs register pairs',
  ambiguousResponse: 'Ambiguous response',
};

/** A failed result, or a reading that is not complete: it has one of the three fields. */
type Failure = Pick<RegisterReading, 'exceptionCode' | 'diagnosis' | 'unavailableCause'>;

/** The number of failures of one cause, and the latest of them. */
export interface FailureCount {
  failure: Failure;
  count: number;
}

export function describeReadingStatus({ status, diagnosis }: RegisterReading): string {
  return diagnosis?.cause === 'badLrc' ? LRC_ERROR_TITLE : READING_STATUS_NAMES[status];
}

/** Returns text such as "No response" or "Exception 02, illegal data address". */
export function describeFailureCause({
  exceptionCode = 0,
  diagnosis,
  unavailableCause,
}: Failure): string {
  if (unavailableCause === 'missingExponent') {
    return 'Scale not read';
  }
  return diagnosis ? CAUSE_NAMES[diagnosis.cause] : describeException(exceptionCode);
}

export function getFailureAdvice({
  exceptionCode = 0,
  diagnosis,
  unavailableCause,
}: Failure): string {
  if (unavailableCause === 'missingExponent') {
    return 'The read of a scale factor failed, or it kept changing. Check its address in the profile.';
  }
  return diagnosis ? describeDiagnosis(diagnosis) : getExceptionAdvice(exceptionCode);
}

function getCauseKey({
  exceptionCode,
  diagnosis,
  unavailableCause,
}: Failure): number | string | undefined {
  return exceptionCode ?? diagnosis?.cause ?? unavailableCause;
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

/** Returns a one-line title that names the slaves, and the advice for each cause, the most widespread first. */
export function describeFailures(
  failures: RegisterReading[],
  slaveIdsByRegisterId: ReadonlyMap<string, number>,
): { title: string; message: string } {
  const listSlaves = (readings: RegisterReading[]): string =>
    describeSlaves(
      readings.flatMap(({ registerId }) => slaveIdsByRegisterId.get(registerId) ?? []),
    );
  const causes = failures
    .reduce(addFailure, [])
    .map(({ failure, count }) => ({ failure, count, name: describeFailureCause(failure) }))
    .sort((first, second) => second.count - first.count || (first.name < second.name ? -1 : 1));
  if (causes.length === 1) {
    const [{ name, failure }] = causes;
    return { title: `${listSlaves(failures)}: ${name}`, message: getFailureAdvice(failure) };
  }
  const paragraphs = causes.map(({ name, failure }) => {
    const readings = failures.filter((reading) => getCauseKey(reading) === getCauseKey(failure));
    return `${listSlaves(readings)}: ${name}. ${getFailureAdvice(failure)}`;
  });
  return {
    title: `${listSlaves(failures)}: ${failures.length} registers failing`,
    message: paragraphs.join('\n\n'),
  };
}
