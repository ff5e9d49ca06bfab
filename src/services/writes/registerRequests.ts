import { createReadRequest, type TableRange } from '../../modbus/pdu/addressRange';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import {
  createWriteRequest,
  type RegisterWrite,
  type SampleResult,
  type UnsentWrite,
} from '../../models/monitor/registerWrite';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import {
  getRegisterRange,
  isReadableRegister,
  type RegisterDef,
} from '../../models/schema/register';
import { createSample } from '../../models/values/registerSample';
import { needsReadBeforeWrite, parseWriteInput } from '../../models/values/writeInput';

type SendRequest = (request: ModbusRequest) => Promise<ModbusResult>;

type WriteTransmission = Pick<RegisterWrite, 'oldSample' | 'newSample' | 'request' | 'result'>;

/** Reads the exponent of register, if it has one, and then its words, unless it is write-only. */
export async function readSample(
  send: SendRequest,
  profile: Profile,
  register: RegisterDef,
): Promise<SampleResult> {
  const { fc, scaleFactorAddress } = register;
  const readWords = (range: TableRange): Promise<ModbusResult> =>
    send(createReadRequest(getSlaveId(profile, register), range));

  let exponentWord: number | null = null;
  if (scaleFactorAddress !== null) {
    const exponentResult = await readWords({ fc, address: scaleFactorAddress, quantity: 1 });
    if (exponentResult.status !== 'ok') {
      return exponentResult;
    }
    [exponentWord] = exponentResult.data;
  }
  if (!isReadableRegister(register)) {
    return { status: 'ok', sample: createSample([], exponentWord) };
  }
  const result = await readWords(getRegisterRange(register));
  return result.status === 'ok'
    ? { status: 'ok', sample: createSample(result.data, exponentWord) }
    : result;
}

/** Reads what the new words depend on, encodes valueText, and sends the write once. */
export async function transmitWrite(
  send: SendRequest,
  profile: Profile,
  register: RegisterDef,
  valueText: string,
): Promise<WriteTransmission | UnsentWrite> {
  const current = needsReadBeforeWrite(register) ? await readSample(send, profile, register) : null;
  if (current !== null && current.status !== 'ok') {
    return current.status === 'cancelled'
      ? { outcome: 'cancelled', result: current }
      : { outcome: 'readFailed', result: current };
  }
  const words = parseWriteInput(valueText, register, current?.sample);
  if (words.error !== undefined) {
    return { outcome: 'invalidValue', error: words.error };
  }
  const request = createWriteRequest(profile, register, words.value);
  const result = await send(request);
  if (result.status === 'cancelled' && !result.wasTransmitted) {
    return { outcome: 'cancelled', result };
  }
  return {
    oldSample: current !== null && isReadableRegister(register) ? current.sample : null,
    newSample: { ...current?.sample, raw: words.value },
    request,
    result,
  };
}
