import type { AddressRange } from '../../modbus/pdu/addressRange';
import { ILLEGAL_REQUEST_CODES } from '../../modbus/pdu/exceptions';
import type { ReadResult } from '../../modbus/pdu/readResult';
import { hasExceptionCode, isSilence } from '../../modbus/pdu/result';

/** A rejection can verify a slave permanently, so bus faults must rarely pass for one. */
const MAX_ATTEMPT_COUNT = 3;

/** Resolves to true if readCount reads of range in a row succeed. */
async function repeatRead<Range>(
  range: Range,
  readCount: number,
  sendRead: (range: Range) => Promise<ReadResult>,
): Promise<boolean> {
  for (let index = 0; index < readCount; index++) {
    if ((await sendRead(range)).status !== 'ok') {
      return false;
    }
  }
  return true;
}

/**
 * Sends one read of a check, and tells a rejection from a fault. A failure other than exception 01 to 03
 * counts as a rejection only if it recurs, and reads of controlRange succeed after each attempt.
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
    // Another master's periodic requests could collide with evenly spaced attempts, and with no control read.
    const readCount = isSilence(result) ? 1 : attemptCount ** 2;
    if (result.status === 'ok' || !(await repeatRead(controlRange, readCount, sendRead))) {
      return { result, isRejected: false };
    }
    if (attemptCount === MAX_ATTEMPT_COUNT) {
      return { result, isRejected: true };
    }
  }
}
