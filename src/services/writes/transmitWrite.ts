import {
  createWriteRequest,
  type RegisterWrite,
  type SampleResult,
  type UnsentWrite,
} from '../../models/monitor/registerWrite';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import {
  needsReadBeforeWrite,
  parseWriteInput,
  type WriteTarget,
} from '../../models/values/writeInput';
import { readSample, type SlaveAccess } from './readSample';

type WriteTransmission = Pick<RegisterWrite, 'oldSample' | 'newSample' | 'request' | 'result'>;

/** Reads a bit field again if checks followed its read, because its other bits can change meanwhile. */
async function readLatestSample(
  access: SlaveAccess,
  profile: Profile,
  register: RegisterDef,
): Promise<SampleResult> {
  let requestCount = 0;
  const send: SlaveAccess['send'] = (request) => {
    requestCount++;
    return access.send(request);
  };
  const result = await readSample({ ...access, send }, profile, register);
  return result.status === 'ok' && register.bitCount !== null && requestCount > 1
    ? readSample(access, profile, register)
    : result;
}

/** Encodes valueText, and sends the write once. A read that only shouldReadOldValue asks for may fail. */
export async function transmitWrite(
  access: SlaveAccess,
  profile: Profile,
  register: WriteTarget,
  valueText: string,
  shouldReadOldValue: boolean,
): Promise<WriteTransmission | UnsentWrite> {
  const isReadRequired = needsReadBeforeWrite(register);
  const current =
    isReadRequired || shouldReadOldValue ? await readLatestSample(access, profile, register) : null;
  if (current?.status === 'cancelled') {
    return { outcome: 'cancelled', result: current };
  }
  if (isReadRequired && current !== null && current.status !== 'ok') {
    return { outcome: 'readFailed', result: current };
  }
  const sample = current?.status === 'ok' ? current.sample : undefined;
  const words = parseWriteInput(valueText, register, sample);
  if (words.error !== undefined) {
    return { outcome: 'invalidValue', error: words.error };
  }
  const request = createWriteRequest(profile, register, words.value);
  const result = await access.send(request);
  if (result.status === 'cancelled' && !result.wasTransmitted) {
    return { outcome: 'cancelled', result };
  }
  return {
    oldSample: sample && isReadableRegister(register) ? sample : null,
    newSample: { ...sample, raw: words.value },
    request,
    result,
  };
}
