import { TRANSIENT_EXCEPTION_CODES } from './exceptions';
import type { ExceptionResult, FailedResult, OkResult } from './result';

/** The outcome of a read that was not cancelled. */
export type ReadResult = OkResult | ExceptionResult | FailedResult;

/** True if no received bytes could be the slave's response, even a corrupt one. */
export function isUnanswered(result: ReadResult): boolean {
  return result.status === 'timeout' && result.diagnosis.cause !== 'truncated';
}

/** True if the slave may have rejected the addresses or the quantity of the read. */
export function isPossibleRejection(result: ReadResult): boolean {
  return result.status === 'exception'
    ? !TRANSIENT_EXCEPTION_CODES.includes(result.exceptionCode)
    : isUnanswered(result);
}
