import { ILLEGAL_DATA_ADDRESS } from '../../modbus/pdu/exceptions';
import { mayChangeSlave, type ModbusRequest } from '../../modbus/pdu/request';
import {
  isUnconfirmed,
  type CancelReason,
  type Diagnosis,
  type ModbusResult,
} from '../../modbus/pdu/result';
import { formatHexNumber } from './hex';

/** What the user reads about a result. */
export interface ResultDescription {
  title: string;
  /** What to try; null for a plain success. */
  advice: string | null;
}

const EXCEPTIONS: Record<number, { name: string; advice: string } | undefined> = {
  0x01: { name: 'illegal function', advice: 'The device does not support this function code.' },
  0x02: {
    name: 'illegal data address',
    advice:
      'The device has nothing at this address. Check the address, the quantity and the function code.',
  },
  0x03: { name: 'illegal data value', advice: 'The device refused the value or the quantity.' },
  0x04: { name: 'device failure', advice: 'The device could not carry out the request.' },
  0x05: {
    name: 'acknowledge',
    advice: 'The device accepted the request and is still working on it.',
  },
  0x06: { name: 'device busy', advice: 'Try again in a moment.' },
  0x07: { name: 'negative acknowledge', advice: 'The device cannot do this in its present state.' },
  0x08: { name: 'memory parity error', advice: 'The device found an error in its memory.' },
  0x0a: { name: 'gateway path unavailable', advice: 'Check the routing settings of the gateway.' },
  0x0b: {
    name: 'gateway target failed to respond',
    advice: 'Check the device behind the gateway.',
  },
};

const FAILURE_TITLES = { timeout: 'Timeout', crc: 'CRC error', mismatch: 'Unexpected response' };
export const LRC_ERROR_TITLE = 'LRC error';
/** These replace the title of the status. */
const CAUSE_TITLES: Partial<Record<Diagnosis['cause'], string>> = {
  badLrc: LRC_ERROR_TITLE,
  ambiguousResponse: 'Ambiguous response',
};

const CANCEL_ADVICE: Record<CancelReason, string> = {
  aborted: 'Sending was stopped.',
  disconnected: 'The connection is closed.',
  locked: 'A scan, Listen or Act as device is using the bus.',
  background: 'The app went to the background.',
  otherMaster: 'Another master is using the bus.',
};

const AMBIGUOUS_LENGTH_ADVICE =
  'A 00 followed this response, and the CRC is valid with and without it. If it is no stray byte, the data continues into the bytes marked as CRC. Check the length in the manual.';
const ILLEGAL_WRITE_ADDRESS_ADVICE =
  'This address is read-only, or the device does not have it. Check the address, the quantity and the function code.';
const UNCONFIRMED_WRITE_ADVICE = 'The write may or may not have taken effect.';

/** Returns text such as "Exception 02, illegal data address". */
export function describeException(exceptionCode: number): string {
  const title = `Exception ${formatHexNumber(exceptionCode, 2)}`;
  const name = EXCEPTIONS[exceptionCode]?.name;
  return name ? `${title}, ${name}` : title;
}

export function getExceptionAdvice(exceptionCode: number): string {
  return EXCEPTIONS[exceptionCode]?.advice ?? 'Look up this code in the device’s manual.';
}

export function describeDiagnosis(diagnosis: Diagnosis): string {
  switch (diagnosis.cause) {
    case 'silence':
      return 'Nothing came back. Check the A/B wiring, the power and the slave ID.';
    case 'echoOnly':
      return 'Only the adapter’s echo came back. Check the A/B wiring, the power and the slave ID.';
    case 'observedTimeout':
      return 'No readable response came in time. Listen shows late responses and unreadable bytes. If there are none, check the slave’s wiring, power and ID.';
    case 'otherSlave':
      return `A frame with slave ID ${diagnosis.slaveId} came instead. Check the slave ID, and that no other master is on the bus.`;
    case 'lateResponse':
      return diagnosis.lateByMs === null
        ? 'A response came after the timeout. Raise the response timeout.'
        : `The response came ${diagnosis.lateByMs} ms after the timeout. Raise the response timeout.`;
    case 'unreadableBytes':
      return 'Unreadable bytes came back. Check the baud rate and the parity.';
    case 'truncated':
      return 'The response was cut short. Check the wiring and the termination.';
    case 'badCrc':
    case 'badLrc':
      return 'The response was damaged. Check the wiring and the termination, and that no two devices share this ID.';
    case 'swappedCrc':
      return 'The device sends its CRC bytes swapped. Look for a CRC order setting on the device.';
    case 'mismatch':
      return 'The response does not fit the request. Check the manual, and that no other master is on the bus.';
    case 'constantResponse':
      return 'Every register that is read alone gives the same number, which some meters send instead of the value. Add this register’s neighbour to the profile, to make a pair that starts at an even 0-based address.';
    case 'ambiguousResponse':
      return 'The response could be an echo, or belong to an earlier request that timed out. Only another read can confirm the value.';
  }
}

export function describeOutcome(result: ModbusResult): ResultDescription {
  switch (result.status) {
    case 'ok':
      return { title: 'OK', advice: result.isLengthAmbiguous ? AMBIGUOUS_LENGTH_ADVICE : null };
    case 'sent':
      return { title: 'Sent', advice: null };
    case 'exception':
      return {
        title: describeException(result.exceptionCode),
        advice: getExceptionAdvice(result.exceptionCode),
      };
    case 'cancelled':
      return {
        title: result.wasTransmitted ? 'Interrupted' : 'Not sent',
        advice: CANCEL_ADVICE[result.reason],
      };
    default:
      return {
        title: CAUSE_TITLES[result.diagnosis.cause] ?? FAILURE_TITLES[result.status],
        advice: describeDiagnosis(result.diagnosis),
      };
  }
}

export function describeResult(request: ModbusRequest, result: ModbusResult): ResultDescription {
  const { title, advice } = describeOutcome(result);
  if (!mayChangeSlave(request)) {
    return { title, advice };
  }
  if (result.status === 'exception' && result.exceptionCode === ILLEGAL_DATA_ADDRESS) {
    return { title, advice: ILLEGAL_WRITE_ADDRESS_ADVICE };
  }
  return isUnconfirmed(result)
    ? { title, advice: `${UNCONFIRMED_WRITE_ADVICE} ${advice}` }
    : { title, advice };
}
