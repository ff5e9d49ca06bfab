import { MAX_ADDRESS } from '../../modbus/pdu/limits';
import {
  isBitFunctionCode,
  READ_FUNCTION_CODES,
  type ReadFunctionCode,
} from '../../modbus/pdu/request';
import { ADDRESS_RANGE } from '../schema/register';
import type { Settings } from '../schema/settings';
import { formatCount } from './countText';
import { formatHexNumber } from './hex';
import { parseInteger } from './numberText';
import type { ParseResult } from './parseResult';

export type AddressNotation = Settings['addressNotation'];

/** An address in the table that fc reads. */
export interface TableAddress {
  fc: ReadFunctionCode;
  address: number;
}

export const TABLE_NAMES: Record<ReadFunctionCode, string> = {
  1: 'coil',
  2: 'discrete input',
  3: 'holding register',
  4: 'input register',
};

export const ADDRESS_NOTATION_NAMES: Record<AddressNotation, string> = {
  zeroBased: '0-based',
  hex: 'Hex',
  modicon: 'Modicon',
};

const MODICON_PREFIXES: Record<ReadFunctionCode, string> = { 1: '0', 2: '1', 3: '4', 4: '3' };
/** Captures the table prefix and the 1-based number. */
const MODICON_REFERENCE_PATTERN = /^(\d)(\d{4,5})$/;
const HEX_ADDRESS_PATTERN = /^(?:0x)?0*([0-9a-f]{1,4})h?$/i;

/** Returns the function code that reads the table that fc reads or writes. */
export function getTableFunctionCode(fc: number): ReadFunctionCode {
  if (fc === 2 || fc === 4) {
    return fc;
  }
  return isBitFunctionCode(fc) ? 1 : 3;
}

/** Returns "100", "0x0064" or "40101". A Modicon reference has six digits from address 9999. */
export function formatAddress(
  { fc, address }: { fc: number; address: number },
  notation: AddressNotation,
): string {
  switch (notation) {
    case 'zeroBased':
      return String(address);
    case 'hex':
      return `0x${formatHexNumber(address, 4)}`;
    case 'modicon':
      return MODICON_PREFIXES[getTableFunctionCode(fc)] + String(address + 1).padStart(4, '0');
  }
}

/** Returns text such as "Holding register 100". */
export function describeAddress(tableAddress: TableAddress, notation: AddressNotation): string {
  const tableName = TABLE_NAMES[tableAddress.fc];
  return `${tableName[0].toUpperCase()}${tableName.slice(1)} ${formatAddress(tableAddress, notation)}`;
}

/** Parses a five-digit or six-digit Modicon reference, such as 40001 or 400001. */
export function parseModiconReference(text: string): TableAddress | null {
  const [, prefix, number] = MODICON_REFERENCE_PATTERN.exec(text.trim()) ?? [];
  const fc = READ_FUNCTION_CODES.find((code) => MODICON_PREFIXES[code] === prefix);
  const address = Number(number) - 1;
  return fc !== undefined && address >= 0 && address <= MAX_ADDRESS ? { fc, address } : null;
}

/** Parses text strictly in notation; it never guesses that another notation was meant. */
export function parseAddress(
  text: string,
  fc: number,
  notation: AddressNotation,
): ParseResult<number> {
  if (notation === 'zeroBased') {
    return parseInteger(text, ADDRESS_RANGE);
  }
  if (notation === 'hex') {
    const [, digits] = HEX_ADDRESS_PATTERN.exec(text.trim()) ?? [];
    return digits
      ? { value: parseInt(digits, 16) }
      : { error: 'Enter a hex address from 0x0000 to 0xFFFF' };
  }
  const reference = parseModiconReference(text);
  const tableFc = getTableFunctionCode(fc);
  return reference?.fc === tableFc
    ? { value: reference.address }
    : {
        error: `References of ${TABLE_NAMES[tableFc]}s start at ${formatAddress({ fc, address: 0 }, notation)}`,
      };
}

/** Returns text such as "2 input registers at 1". */
export function describeAddressRange(
  start: { fc: number; address: number },
  count: number,
  notation: AddressNotation,
): string {
  const tableName = TABLE_NAMES[getTableFunctionCode(start.fc)];
  return `${formatCount(count, tableName)} at ${formatAddress(start, notation)}`;
}
