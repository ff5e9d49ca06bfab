import type { AddressNotation } from '../address';
import { getRegisterName } from '../monitor/registerDisplay';
import type { RegisterDef } from '../register';

/** Returns the register's name with its own slave ID, if any, as two slaves can use one label. */
export function getQualifiedName(register: RegisterDef, notation: AddressNotation): string {
  const name = getRegisterName(register, notation);
  return register.slaveId === null ? name : `Slave ${register.slaveId}: ${name}`;
}
