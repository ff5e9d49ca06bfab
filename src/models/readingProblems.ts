import type { Diagnosis } from '../modbus/result';
import { describeException } from './describeResult';
import type { ReadingStatus, RegisterReading } from './reading';

export const READING_STATUS_NAMES: Record<ReadingStatus, string> = {
  ok: 'ok',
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

/** Returns text such as "No response" or "Exception 02, illegal data address". */
export function describeFailureCause({ exceptionCode = 0, diagnosis }: Failure): string {
  return diagnosis ? CAUSE_NAMES[diagnosis.cause] : describeException(exceptionCode);
}
