import isEqual from 'fast-deep-equal';

import { createReadRequest, type TableRange } from '../../modbus/pdu/addressRange';
import type { ReadResult } from '../../modbus/pdu/readResult';
import type { ModbusRequest, WriteRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import type { FailedRead, SampleResult } from '../../models/monitor/registerWrite';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import {
  getRegisterRange,
  isReadableRegister,
  type RegisterDef,
} from '../../models/schema/register';
import { createSample, type RegisterSample } from '../../models/values/registerSample';
import type { SingleReadVerifier } from '../monitor/SingleReadVerifier';

/** If the exponent changes during each of this many reads of a value, the sample has none. */
const MAX_VALUE_READ_COUNT = 3;

/** verifier belongs to the slave that send reaches. */
export interface SlaveAccess {
  send: (request: ModbusRequest) => Promise<ModbusResult>;
  verifier: SingleReadVerifier;
  /** A write that the slave has just acknowledged. A read that returns its values needs no check. */
  acknowledgedWrite?: WriteRequest;
}

/** Unwinds the reads of one sample. */
class FailedReadError extends Error {
  constructor(readonly result: FailedRead) {
    super(`a read ended with status ${result.status}`);
  }
}

/** An exponent can change between two requests, so it counts only if it is equal before and after the value. */
async function readWithExponent(
  register: RegisterDef,
  readWords: (range: TableRange) => Promise<number[]>,
): Promise<RegisterSample> {
  const { fc, scaleFactorAddress: address } = register;
  const readExponentWord = async (): Promise<number | null> =>
    address === null ? null : (await readWords({ fc, address, quantity: 1 }))[0];
  let exponentWord = await readExponentWord();
  if (!isReadableRegister(register)) {
    return createSample([], exponentWord);
  }
  for (let readCount = 1; ; readCount++) {
    const previousExponentWord = exponentWord;
    const words = await readWords(getRegisterRange(register));
    exponentWord = await readExponentWord();
    if (exponentWord === previousExponentWord) {
      return createSample(words, exponentWord);
    }
    if (readCount === MAX_VALUE_READ_COUNT) {
      return createSample(words, null);
    }
  }
}

/** Reads the exponent of register, if it has one, and its words, unless it is write-only. */
export async function readSample(
  { send, verifier, acknowledgedWrite }: SlaveAccess,
  profile: Profile,
  register: RegisterDef,
): Promise<SampleResult> {
  const slaveId = getSlaveId(profile, register);
  const sendRead = async (range: TableRange): Promise<ReadResult> => {
    const result = await send(createReadRequest(slaveId, range));
    if (result.status === 'cancelled' || result.status === 'sent') {
      throw new FailedReadError(result);
    }
    return result;
  };
  const readWords = async (range: TableRange): Promise<number[]> => {
    const firstResult = await sendRead(range);
    const isAsWritten =
      firstResult.status === 'ok' &&
      range.address === acknowledgedWrite?.address &&
      isEqual(firstResult.data, acknowledgedWrite.values);
    const result = isAsWritten
      ? firstResult
      : await verifier.verifyResult(range, firstResult, { profile, slaveId, sendRead });
    if (result.status !== 'ok') {
      throw new FailedReadError(result);
    }
    return result.data;
  };
  try {
    return { status: 'ok', sample: await readWithExponent(register, readWords) };
  } catch (error) {
    if (error instanceof FailedReadError) {
      return error.result;
    }
    throw error;
  }
}
