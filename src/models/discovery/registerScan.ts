import { isBitFunctionCode, type ReadFunctionCode } from '../../modbus/pdu/request';
import { formatRegisterValue } from '../values/registerValue';

const MAX_SCAN_ADDRESS_COUNT = 10_000;

export interface RegisterScanTarget {
  slaveId: number;
  fc: ReadFunctionCode;
  firstAddress: number;
  lastAddress: number;
}

export interface ScannedRegister {
  address: number;
  value: number;
  /** The value of the read before the latest; null after the first. */
  previousValue: number | null;
  /** True if the latest read has not reached this address, or failed there. */
  isStale: boolean;
}

/** What a scan has found in one table. */
export interface ScannedTable {
  /** The first address that was tried. */
  firstAddress: number;
  /** Sorted by address. */
  registers: readonly ScannedRegister[];
  /** True if the device gives real values only for whole pairs of registers. */
  requiresPairs: boolean;
}

/** Returns count registers from index, or null unless they all exist and their addresses are consecutive. */
export function sliceConsecutiveRegisters(
  registers: readonly ScannedRegister[],
  index: number,
  count: number,
): ScannedRegister[] | null {
  const slice = index < 0 ? [] : registers.slice(index, index + count);
  const isWhole =
    slice.length === count && slice[count - 1].address === slice[0].address + count - 1;
  return isWhole ? slice : null;
}

/**
 * Returns, by index, whether a 32-bit value is likely to start at that register: at an even distance
 * from the start of its run of addresses or, if the scan began inside that run, at an even address.
 */
export function listPairStarts({
  firstAddress,
  registers,
  requiresPairs,
}: ScannedTable): boolean[] {
  let originAddress = requiresPairs ? firstAddress : 0;
  let nextAddress = firstAddress;
  return registers.map(({ address }) => {
    originAddress = address === nextAddress ? originAddress : address;
    nextAddress = address + 1;
    return (address - originAddress) % 2 === 0;
  });
}

/** Returns what is wrong with lastAddress, in the user's words, or null. */
export function findScanRangeError({
  firstAddress,
  lastAddress,
}: RegisterScanTarget): string | null {
  if (lastAddress < firstAddress) {
    return 'The last address is before the first';
  }
  return lastAddress - firstAddress >= MAX_SCAN_ADDRESS_COUNT
    ? `Scan at most ${MAX_SCAN_ADDRESS_COUNT} addresses at a time`
    : null;
}

/** Returns ON or OFF for a bit, and the unsigned value for a register. */
export function formatTableValue(fc: ReadFunctionCode, value: number): string {
  const dataType = isBitFunctionCode(fc) ? 'bool' : 'uint16';
  return formatRegisterValue({ dataType, wordOrder: 'AB_CD' }, [value]);
}

export function hasChanged({ value, previousValue }: ScannedRegister): boolean {
  return previousValue !== null && previousValue !== value;
}
