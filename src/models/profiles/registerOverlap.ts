import {
  containsRange,
  overlapsRange,
  type AddressRange,
  type SlaveRange,
} from '../../modbus/pdu/addressRange';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { getPolledValues } from '../monitor/pollPlan';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';

/** Returns the registers that have a word of their value, or their exponent, in range. A broadcast matches every slave. */
export function findOverlappingRegisters(profile: Profile, range: SlaveRange): RegisterDef[] {
  return profile.registers.filter(
    (register) =>
      register.fc === range.fc &&
      (range.slaveId === BROADCAST_SLAVE_ID || range.slaveId === getSlaveId(profile, register)) &&
      getPolledValues(register).some((value) => overlapsRange(value, range)),
  );
}

/** True if range has every word of register, and its exponent. */
export function containsRegister(range: AddressRange, register: RegisterDef): boolean {
  return getPolledValues(register).every((value) => containsRange(range, value));
}
