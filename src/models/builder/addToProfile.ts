import { overlapsRange } from '../../modbus/pdu/addressRange';
import type { DataType } from '../../modbus/values/dataTypes';
import { createId } from '../schema/id';
import { getSlaveId, type Profile } from '../schema/profile';
import { createRegister, getRegisterRange, type RegisterDef } from '../schema/register';
import type { ValueBlock } from '../values/valueBlock';
import type { DisplayFormat } from './displayFormat';
import { getValueLength } from './responseValues';

/** Returns a register of profile that already reads part of the block's first value. */
export function findRegisterOfFirstValue(
  profile: Profile,
  block: ValueBlock,
  dataType: DataType,
): RegisterDef | undefined {
  const range = { address: block.address, quantity: getValueLength(block, dataType) };
  return profile.registers.find(
    (register) =>
      getSlaveId(profile, register) === block.slaveId &&
      register.fc === block.fc &&
      overlapsRange(getRegisterRange(register), range),
  );
}

/** Returns profile with one more register, which reads the block's first value from the block's slave. */
export function appendRegister(
  profile: Profile,
  block: ValueBlock,
  { dataType, wordOrder }: DisplayFormat,
  label: string,
): Profile {
  const register = createRegister({
    id: createId(),
    label,
    fc: block.fc,
    address: block.address,
    dataType,
    wordOrder,
    slaveId: block.slaveId === profile.slaveId ? null : block.slaveId,
    registerCount: dataType === 'string' ? block.values.length : null,
  });
  return { ...profile, registers: [...profile.registers, register] };
}
