import {
  GATEWAY_EXCEPTION_CODES,
  ILLEGAL_REQUEST_CODES,
  TRANSIENT_EXCEPTION_CODES,
} from './exceptions';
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

/** True if the slave has rejected the function code, the addresses or the quantity of the read. */
export function isCertainRejection(result: ReadResult): boolean {
  return hasExceptionCode(result, ILLEGAL_REQUEST_CODES);
}
