import { COIL_OFF, COIL_ON, type ReadRequest, type WriteRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { describeResult } from '../text/describeResult';
import { formatHexNumber } from '../text/hex';
import { formatValueWithUnit } from '../values/registerDisplay';
import { formatRegisterValue, formatScaledValue } from '../values/registerValue';
import { parseValueInput } from '../values/valueInput';

/** One write from Monitor. The new words are request.values. */
export interface RegisterWrite {
  /** The definition at the time of the write. */
  register: RegisterDef;
  /** Epoch time, in ms. */
  ts: number;
  /** The words of the last good reading; null if there was none. */
  oldWords: number[] | null;
  request: WriteRequest;
  result: ModbusResult;
  /** null if the write was refused or interrupted. */
  readBack: ModbusResult | null;
}

interface WriteDescription {
  severity: 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

export function createWriteRequest(
  profile: Profile,
  register: RegisterDef,
  values: number[],
): WriteRequest {
  const registerFc = values.length === 1 ? 6 : 16;
  return {
    slaveId: getSlaveId(profile, register),
    fc: register.writeFc ?? (register.fc === 1 ? 5 : registerFc),
    address: register.address,
    quantity: values.length,
    values,
  };
}

export function createReadBackRequest(
  { fc }: RegisterDef,
  { slaveId, address, values }: WriteRequest,
): ReadRequest {
  return { slaveId, fc, address, quantity: values.length, values: null };
}

/** Returns the values as they go on the wire, such as "4234 0000 (FC16)". */
export function formatRawWords({ fc, values }: WriteRequest): string {
  const words = fc === 5 ? [values[0] ? COIL_ON : COIL_OFF] : values;
  const hexWords = words.map((word) => formatHexNumber(word, fc === 15 ? 2 : 4));
  return `${hexWords.join(' ')} (FC${String(fc).padStart(2, '0')})`;
}

/** Returns text such as "From 0 to 50", or null if register has no write limits. */
export function describeWriteLimits({ minValue, maxValue }: RegisterDef): string | null {
  if (minValue === null) {
    return maxValue === null ? null : `At most ${maxValue}`;
  }
  return maxValue === null ? `At least ${minValue}` : `From ${minValue} to ${maxValue}`;
}

/** Returns the named values of register. Each value is the text that the user could type for it. */
export function getValueChoices(register: RegisterDef): { label: string; value: string }[] {
  const { dataType, wordOrder, valueLabels } = register;
  const rawTexts = dataType === 'bool' ? ['0', '1'] : Object.keys(valueLabels);
  return rawTexts.flatMap((rawText) => {
    const words = parseValueInput(rawText, { dataType, wordOrder }).value;
    return words
      ? { label: formatRegisterValue(register, words), value: formatScaledValue(register, words) }
      : [];
  });
}

export function describeWrite({
  register,
  request,
  result,
  readBack,
}: RegisterWrite): WriteDescription {
  const newText = formatValueWithUnit(register, request.values);
  const readWords = readBack?.status === 'ok' ? readBack.data : null;
  const readText = readWords && formatValueWithUnit(register, readWords);
  if (result.status !== 'ok' || readBack === null) {
    const { title, advice } = describeResult(request, result);
    const message = readText === null ? `${advice}` : `${advice} The device now reads ${readText}.`;
    return { severity: 'error', title, message };
  }
  if (readWords === null) {
    const { title, advice } = describeResult(createReadBackRequest(register, request), readBack);
    return {
      severity: 'warning',
      title: 'Written, but not read back',
      message: `The device accepted ${newText}. Read-back: ${title}. ${advice}`,
    };
  }
  return readWords.every((word, index) => word === request.values[index])
    ? { severity: 'success', title: 'Written', message: `The device reads back ${readText}.` }
    : {
        severity: 'warning',
        title: 'The device holds another value',
        message: `It accepted ${newText}, but reads back ${readText}.`,
      };
}
