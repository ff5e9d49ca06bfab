import type { AddressRange } from '../../modbus/pdu/addressRange';
import { ILLEGAL_REQUEST_CODES } from '../../modbus/pdu/exceptions';
import type { ReadResult } from '../../modbus/pdu/readResult';
import { hasExceptionCode } from '../../modbus/pdu/result';

/** A rejection can verify a slave permanently, so bus faults must rarely pass for one. */
const MAX_ATTEMPT_COUNT = 3;

/**
 * Sends one read of a check, and tells a rejection from a fault. A failure other than exception 01 to 03
 * counts as a rejection only if it recurs, and a read of controlRange succeeds after each attempt.
 */
export async function sendWithRetries<Range extends AddressRange>(
  range: Range,
  controlRange: Range,
  sendRead: (range: Range) => Promise<ReadResult>,
): Promise<{ result: ReadResult; isRejected: boolean }> {
  for (let attemptCount = 1; ; attemptCount++) {
    const result = await sendRead(range);
    if (hasExceptionCode(result, ILLEGAL_REQUEST_CODES)) {
      return { result, isRejected: true };
    }
    if (result.status === 'ok' || (await sendRead(controlRange)).status !== 'ok') {
      return { result, isRejected: false };
    }
    if (attemptCount === MAX_ATTEMPT_COUNT) {
      return { result, isRejected: true };
    }
  }
}
