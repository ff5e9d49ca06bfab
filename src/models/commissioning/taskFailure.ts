import { createCancelledResult, type CancelReason } from '../../modbus/pdu/result';
import { describeWrite } from '../monitor/describeWrite';
import { isFailedReading, type Readings, type RegisterReading } from '../monitor/reading';
import { getFailureAdvice } from '../monitor/readingProblems';
import type { WriteResult } from '../monitor/registerWrite';
import { describeRegister } from '../profiles/describeRegister';
import type { DeviceLink } from '../schema/linkChange';
import { createRegister, type RegisterDef } from '../schema/register';
import type { AddressNotation } from '../text/address';
import { formatCount } from '../text/countText';
import { describeOutcome } from '../text/describeResult';
import { formatValueWithUnit, getRegisterName } from '../values/registerDisplay';
import { describeDeviceLink } from './deviceLink';
import type { RegisterMismatch } from './snapshotValues';
import { getWriteStatus } from './writeStatus';

export type TaskStopReason =
  CancelReason | 'profileChanged' | 'configRejected' | 'otherConnection' | 'ambiguousDevice';

/** Why a commissioning task ended early. */
export type TaskFailure =
  | { cause: 'stopped'; reason: TaskStopReason }
  | { cause: 'readFailed'; slaveId: number; reading: RegisterReading }
  | { cause: 'writeFailed'; register: RegisterDef; write: WriteResult }
  | { cause: 'mismatch'; mismatches: RegisterMismatch[] }
  | { cause: 'staleComparison' }
  | { cause: 'previousDevice' }
  | { cause: 'ownSlaveId'; slaveId: number }
  | { cause: 'pendingSlaveId'; slaveId: number; newSlaveId: number }
  | { cause: 'unexpectedValue'; register: RegisterDef; reading: RegisterReading }
  /** isCertain is false if no valid response came, as after noise or a collision. */
  | { cause: 'linkConflict'; link: DeviceLink; isOverBle: boolean; isCertain: boolean };

const WRITABLE_REGISTER = createRegister({ id: 'saved', isWritable: true });

/** Returns a failure if every one of readings failed. */
export function findTotalFailure(slaveId: number, readings: Readings): TaskFailure | null {
  const items = [...readings.values()];
  return items.length > 0 && items.every(isFailedReading)
    ? { cause: 'readFailed', slaveId, reading: items[0] }
    : null;
}

function describeStopReason(reason: TaskStopReason): string {
  switch (reason) {
    case 'disconnected':
      return 'The connection closed.';
    case 'profileChanged':
      return 'The profile was edited or deleted meanwhile.';
    case 'configRejected':
      return 'The adapter cannot use these serial settings.';
    case 'otherConnection':
      return 'Not checked. Use the same connection type and Modbus mode as for this change.';
    case 'ambiguousDevice':
      return 'Not checked. The device that answers may be one that you connected later.';
    default:
      return `${describeOutcome(createCancelledResult(reason, false)).advice}`;
  }
}

function describeFailedWrite(write: WriteResult): string {
  if (getWriteStatus(write) === 'written') {
    return 'The acknowledgement was lost, but the device reads back the new value.';
  }
  const { title, message } = describeWrite(write);
  return `${title}. ${message}`;
}

export function describeTaskFailure(failure: TaskFailure, notation: AddressNotation): string {
  switch (failure.cause) {
    case 'stopped':
      return describeStopReason(failure.reason);
    case 'readFailed':
      return `Slave ${failure.slaveId} could not be read. ${getFailureAdvice(failure.reading)}`;
    case 'writeFailed':
      return `${getRegisterName(failure.register, notation)}: ${describeFailedWrite(failure.write)}`;
    case 'mismatch':
      return `The snapshot and this profile differ in ${formatCount(failure.mismatches.length, 'register')}. Use the profile that it was saved with.`;
    case 'staleComparison':
      return 'The device or the connection has changed since the comparison.';
    case 'previousDevice':
      return 'The previous device still answers at the factory settings. Restart or disconnect it first.';
    case 'ownSlaveId':
      return `This device already has ID ${failure.slaveId}.`;
    case 'pendingSlaveId':
      return `Slave ${failure.slaveId} takes ID ${failure.newSlaveId} when it restarts. Choose another ID.`;
    case 'unexpectedValue': {
      const { register, reading } = failure;
      return `${getRegisterName(register, notation)} reads ${formatValueWithUnit(register, reading, 'exact')}, which is not what the device uses. If this device was changed before, restart it. If not, the profile does not fit it.`;
    }
    case 'linkConflict': {
      const linkText = describeDeviceLink(failure.link, failure.isOverBle);
      return failure.isCertain
        ? `A device already answers as ${linkText}. Choose another ID.`
        : `Unexpected bytes came back for ${linkText}, so that ID may be in use. Check the wiring, or choose another ID.`;
    }
  }
}

/** Returns one line for the snapshot and one for the profile. */
export function describeMismatch(
  { saved, register }: RegisterMismatch,
  notation: AddressNotation,
): string {
  const profileText = register
    ? `${getRegisterName(register, notation)} · ${describeRegister(register, notation)}`
    : 'missing';
  return `Saved: ${describeRegister({ ...WRITABLE_REGISTER, ...saved }, notation)}\nProfile: ${profileText}`;
}
