import {
  containsRange,
  overlapsRange,
  type AddressRange,
  type SlaveRange,
} from '../../modbus/pdu/addressRange';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { getPolledValues } from '../monitor/pollPlan';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { isReservedSlaveId } from '../schema/slaveId';
import { getWrittenRange } from '../values/valueBlock';

/** Returns the registers that have a word of their value, or their exponent, in range. A broadcast matches every slave. */
export function findOverlappingRegisters(profile: Profile, range: SlaveRange): RegisterDef[] {
  return profile.registers.filter(
    (register) =>
      register.fc === range.fc &&
      (range.slaveId === BROADCAST_SLAVE_ID || range.slaveId === getSlaveId(profile, register)) &&
      getPolledValues(register).some((value) => overlapsRange(value, range)),
  );
}

/** Returns the registers that request may change. A reserved slave ID, on either side, can stand for any slave. */
export function findWrittenRegisters(profile: Profile, request: ModbusRequest): RegisterDef[] {
  const range = getWrittenRange(request);
  if (range === null) {
    return [];
  }
  const registers = findOverlappingRegisters(profile, { ...range, slaveId: BROADCAST_SLAVE_ID });
  return registers.filter((register) => {
    const slaveId = getSlaveId(profile, register);
    return slaveId === range.slaveId || [slaveId, range.slaveId].some(isReservedSlaveId);
  });
}

/** True if range has every word of register, and its exponent. */
export function containsRegister(range: AddressRange, register: RegisterDef): boolean {
  return getPolledValues(register).every((value) => containsRange(range, value));
}
