import {
  getEndAddress,
  listAddresses,
  overlapsRange,
  type SlaveRange,
} from '../../modbus/pdu/addressRange';
import { ILLEGAL_DATA_ADDRESS } from '../../modbus/pdu/exceptions';
import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { isBitFunctionCode, type ModbusRequest } from '../../modbus/pdu/request';
import { createId } from '../schema/id';
import { createProfile, getSlaveRange, type Profile } from '../schema/profile';
import { createRegister, supportsWriting, type RegisterDef } from '../schema/register';
import { allowsAccess, findExceptionCode, listAccesses } from './serveRequest';
import { SlaveMemory } from './SlaveMemory';

/** True if request gets exception 02, and extendProfile would end that. */
export function canExtendProfile(memory: SlaveMemory, request: ModbusRequest): boolean {
  return (
    memory.slaveIds.includes(request.slaveId) &&
    findExceptionCode(memory, request) === ILLEGAL_DATA_ADDRESS &&
    listAccesses(request).every((access) => getEndAddress(access) <= ADDRESS_COUNT)
  );
}

function addRange(profile: Profile, newRange: SlaveRange, isWritable: boolean): Profile {
  const { slaveId, fc } = newRange;
  const missingAddresses = new Set(listAddresses(newRange));
  const registers = profile.registers.map((register): RegisterDef => {
    const range = getSlaveRange(profile, register);
    if (range.slaveId !== slaveId || range.fc !== fc || !overlapsRange(range, newRange)) {
      return register;
    }
    listAddresses(range).forEach((address) => missingAddresses.delete(address));
    return isWritable && supportsWriting(register) ? { ...register, isWritable } : register;
  });
  const newRegisters = [...missingAddresses].map((address) =>
    createRegister({
      id: createId(),
      slaveId: slaveId === profile.slaveId ? null : slaveId,
      fc,
      address,
      dataType: isBitFunctionCode(fc) ? 'bool' : 'uint16',
      isWritable,
    }),
  );
  return { ...profile, registers: [...registers, ...newRegisters] };
}

/**
 * Returns profile with a register for each unlisted address that request accesses, and with the
 * written registers marked writable. The result may exceed MAX_PROFILE_REGISTER_COUNT.
 */
export function extendProfile(profile: Profile, request: ModbusRequest): Profile {
  const memory = new SlaveMemory(profile);
  // On an unrestricted slave, one writable register would make all others read-only.
  const isRestricted = memory.restrictedSlaveIds.has(request.slaveId);
  return listAccesses(request)
    .filter((access) => !allowsAccess(memory, access))
    .reduce(
      (result, access) => addRange(result, access, isRestricted && access.values !== null),
      profile,
    );
}

/**
 * Returns an unsaved profile with a register for each address of ranges. Equal ranges give equal
 * register IDs, by which a saved copy is recognised.
 */
export function createProfileForRanges(slaveId: number, ranges: SlaveRange[]): Profile {
  const profile = createProfile({
    id: createId(),
    createdAt: 0,
    name: `Slave ${slaveId}`,
    slaveId,
  });
  const { registers } = ranges.reduce((result, range) => addRange(result, range, false), profile);
  return {
    ...profile,
    registers: registers.map((register) => ({
      ...register,
      id: `${register.fc}-${register.address}`,
    })),
  };
}
