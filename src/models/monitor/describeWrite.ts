import { COIL_OFF, COIL_ON, type WriteRequest } from '../../modbus/pdu/request';
import { describeOutcome, describeResult } from '../text/describeResult';
import { formatHexNumber } from '../text/hex';
import { formatValueWithUnit } from '../values/registerDisplay';
import {
  isSentWrite,
  type FailedRead,
  type RegisterWrite,
  type UnsentWrite,
  type WriteResult,
} from './registerWrite';

interface WriteDescription {
  severity: 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

interface WriteValueTexts {
  oldText: string | null;
  newText: string;
  readBackText: string | null;
}

/** Returns the values as they go on the wire, such as "4234 0000 (FC16)". */
export function formatRawWords({ fc, values }: WriteRequest): string {
  const words = fc === 5 ? [values[0] ? COIL_ON : COIL_OFF] : values;
  const hexWords = words.map((word) => formatHexNumber(word, fc === 15 ? 2 : 4));
  return `${hexWords.join(' ')} (FC${String(fc).padStart(2, '0')})`;
}

/** The values keep every digit, so that two that differ never look the same. An unknown one is null. */
export function formatWrittenValues({
  register,
  oldSample,
  newSample,
  readBack,
}: RegisterWrite): WriteValueTexts {
  return {
    oldText: oldSample && formatValueWithUnit(register, oldSample, 'exact'),
    newText: formatValueWithUnit(register, newSample, 'exact'),
    readBackText:
      readBack?.status === 'ok' ? formatValueWithUnit(register, readBack.sample, 'exact') : null,
  };
}

/** Returns text such as "Timeout. Nothing came back. Check the A/B wiring…". */
export function describeFailedRead(result: FailedRead): string {
  const { title, advice } = describeOutcome(result);
  return `${title}. ${advice}`;
}

function describeUnsentCause(write: UnsentWrite): string {
  switch (write.outcome) {
    case 'cancelled':
      return `${describeOutcome(write.result).advice}`;
    case 'readFailed':
      return `The register has to be read first. ${describeFailedRead(write.result)}`;
    case 'invalidValue':
      return `${write.error}.`;
  }
}

export function describeWrite(write: WriteResult): WriteDescription {
  if (!isSentWrite(write)) {
    return { severity: 'error', title: 'Not sent', message: describeUnsentCause(write) };
  }
  const { newText, readBackText } = formatWrittenValues(write);
  switch (write.outcome) {
    case 'written':
      return {
        severity: 'success',
        title: 'Written',
        message: `The device reads back ${readBackText}.`,
      };
    case 'accepted':
      return { severity: 'success', title: 'Accepted', message: `The device accepted ${newText}.` };
    case 'differs':
      return {
        severity: 'warning',
        title: 'The device holds another value',
        message: `It accepted ${newText}, but reads back ${readBackText}.`,
      };
    case 'notReadBack':
      return {
        severity: 'warning',
        title: 'Written, but not read back',
        message: `The device accepted ${newText}. Read-back: ${describeFailedRead(write.readBack as FailedRead)}`,
      };
    case 'rejected':
    case 'unconfirmed': {
      const { title, advice } = describeResult(write.request, write.result);
      const suffix = readBackText === null ? '' : ` The device now reads ${readBackText}.`;
      return { severity: 'error', title, message: `${advice}${suffix}` };
    }
  }
}
