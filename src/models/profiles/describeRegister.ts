import type { RegisterDef } from '../schema/register';
import { describeAddress, formatAddress, type AddressNotation } from '../text/address';
import { formatDataType, formatWordOrder } from '../text/dataTypeText';

/** Returns text such as "bit 3" or "bits 4–5", or null if the register is not a bit field. */
export function describeBitField({ bitOffset, bitCount }: RegisterDef): string | null {
  if (bitOffset === null || bitCount === null) {
    return null;
  }
  return bitCount === 1 ? `bit ${bitOffset}` : `bits ${bitOffset}–${bitOffset + bitCount - 1}`;
}

/** Returns how the words become a value, as "int16 · × 0.1". */
export function describeEncoding(register: RegisterDef, notation: AddressNotation): string {
  const { dataType, fc, wordOrder, scaleFactorAddress, scale, offset } = register;
  const parts = [
    formatDataType(dataType),
    wordOrder !== 'AB_CD' && formatWordOrder(wordOrder),
    describeBitField(register),
    scaleFactorAddress !== null &&
      `scale factor at ${formatAddress({ fc, address: scaleFactorAddress }, notation)}`,
    scale !== 1 && `× ${scale}`,
    offset !== 0 && `${offset < 0 ? '−' : '+'} ${Math.abs(offset)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns one line with the address, the type and each field that is not at its default. */
export function describeRegister(register: RegisterDef, notation: AddressNotation): string {
  const { slaveId, readMode } = register;
  const parts = [
    slaveId !== null && `Slave ${slaveId}`,
    describeAddress(register, notation),
    describeEncoding(register, notation),
    register.unit,
    register.isWritable && 'writable',
    readMode === 'once' && 'read once',
    readMode === 'never' && 'never read',
  ];
  return parts.filter(Boolean).join(' · ');
}
