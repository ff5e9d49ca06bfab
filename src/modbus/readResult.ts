import type { ExceptionResult, FailedResult, OkResult } from './result';

/** The outcome of a read that was not cancelled. */
export type ReadResult = OkResult | ExceptionResult | FailedResult;

/** Acknowledge, device busy and the two gateway exceptions say nothing about the addresses. */
const TRANSIENT_EXCEPTION_CODES = [0x05, 0x06, 0x0a, 0x0b];

/** True if nothing came back that could be the slave's response, even a damaged one. */
export function isUnanswered(result: ReadResult): boolean {
  return result.status === 'timeout' && result.diagnosis.cause !== 'truncated';
}

/** True if the slave may object to the addresses or the quantity of the read. */
export function isPossibleRefusal(result: ReadResult): boolean {
  return result.status === 'exception'
    ? !TRANSIENT_EXCEPTION_CODES.includes(result.exceptionCode)
    : isUnanswered(result);
}
