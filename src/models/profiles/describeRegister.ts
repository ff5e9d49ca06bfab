import type { RegisterDef } from '../schema/register';
import { describeAddress, type AddressNotation } from '../text/address';
import { formatDataType, formatWordOrder } from '../text/dataTypeText';

function describeBitField(bitOffset: number, bitCount: number): string {
  return bitCount === 1 ? `bit ${bitOffset}` : `bits ${bitOffset}–${bitOffset + bitCount - 1}`;
}

/** Returns one line with the address, the type and each field that is not at its default. */
export function describeRegister(register: RegisterDef, notation: AddressNotation): string {
  const { slaveId, dataType, wordOrder, bitOffset, bitCount, scale, offset } = register;
  const parts = [
    slaveId !== null && `Slave ${slaveId}`,
    describeAddress(register, notation),
    formatDataType(dataType),
    wordOrder !== 'AB_CD' && formatWordOrder(wordOrder),
    bitOffset !== null && bitCount !== null && describeBitField(bitOffset, bitCount),
    scale !== 1 && `× ${scale}`,
    offset !== 0 && `${offset < 0 ? '−' : '+'} ${Math.abs(offset)}`,
    register.unit,
    register.isWritable && 'writable',
  ];
  return parts.filter(Boolean).join(' · ');
}
