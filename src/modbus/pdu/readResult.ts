import { GATEWAY_EXCEPTION_CODES, TRANSIENT_EXCEPTION_CODES } from './exceptions';
import { hasExceptionCode, type ExceptionResult, type FailedResult, type OkResult } from './result';

/** The outcome of a read that was not cancelled. */
export type ReadResult = OkResult | ExceptionResult | FailedResult;

/** True if no received bytes could be the slave's response, even a corrupt one. A gateway's exception is not. */
export function isUnanswered(result: ReadResult): boolean {
  return result.status === 'timeout'
    ? result.diagnosis.cause !== 'truncated'
    : hasExceptionCode(result, GATEWAY_EXCEPTION_CODES);
}

/** True if the slave may have rejected the addresses or the quantity of the read. */
export function isPossibleRejection(result: ReadResult): boolean {
  return result.status === 'exception'
    ? !TRANSIENT_EXCEPTION_CODES.includes(result.exceptionCode)
    : isUnanswered(result);
}

/** Both must be possible rejections. True if both are silence, or the same exception. */
export function isSameRejection(first: ReadResult, second: ReadResult): boolean {
  return first.status === 'exception' && !isUnanswered(first)
    ? hasExceptionCode(second, [first.exceptionCode])
    : isUnanswered(second);
}
