import type { RegisterDef } from '../schema/register';
import { describeAddress, type AddressNotation } from '../text/address';
import { formatRegisterValue, formatScaledValue } from './registerValue';

/** Returns the label, or the address of a register that has none. */
export function getRegisterName(register: RegisterDef, notation: AddressNotation): string {
  return register.label || describeAddress(register, notation);
}

/** Returns the text of a value, and its unit unless the text is a label. */
export function getValueDisplay(
  register: RegisterDef,
  words: number[],
): { text: string; unit: string } {
  const text = formatRegisterValue(register, words);
  return { text, unit: text === formatScaledValue(register, words) ? register.unit : '' };
}

/** Returns text such as "42.5 Hz" or "Running". */
export function formatValueWithUnit(register: RegisterDef, words: number[]): string {
  const { text, unit } = getValueDisplay(register, words);
  return unit ? `${text} ${unit}` : text;
}

/** Returns the register's name with its own slave ID, if any, as two slaves can use one label. */
export function getQualifiedName(register: RegisterDef, notation: AddressNotation): string {
  const name = getRegisterName(register, notation);
  return register.slaveId === null ? name : `Slave ${register.slaveId}: ${name}`;
}
