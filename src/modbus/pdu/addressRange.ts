import type { ReadFunctionCode, ReadRequest } from './request';

/** Consecutive addresses of one table. */
export interface AddressRange {
  address: number;
  quantity: number;
}

/** Consecutive addresses of the table that fc reads. */
export interface TableRange extends AddressRange {
  fc: ReadFunctionCode;
}

export interface SlaveRange extends TableRange {
  slaveId: number;
}

/** Returns the first address after range. */
export function getEndAddress({ address, quantity }: AddressRange): number {
  return address + quantity;
}

export function listAddresses({ address, quantity }: AddressRange): number[] {
  return Array.from({ length: quantity }, (_, index) => address + index);
}

export function containsAddress(range: AddressRange, address: number): boolean {
  return range.address <= address && address < getEndAddress(range);
}

export function containsRange(outer: AddressRange, inner: AddressRange): boolean {
  return outer.address <= inner.address && getEndAddress(inner) <= getEndAddress(outer);
}

export function overlapsRange(first: AddressRange, second: AddressRange): boolean {
  return first.address < getEndAddress(second) && second.address < getEndAddress(first);
}

/** ranges must ascend, and must not be empty. */
export function joinRanges(ranges: readonly AddressRange[]): AddressRange {
  const { address } = ranges[0];
  return { address, quantity: getEndAddress(ranges[ranges.length - 1]) - address };
}

/** Returns the number of addresses between two ascending ranges; 0 if they touch or overlap. */
export function getGapLength(first: AddressRange, second: AddressRange): number {
  return Math.max(0, second.address - getEndAddress(first));
}

export function getRangeKey({ address, quantity }: AddressRange): string {
  return `${address}+${quantity}`;
}

export function getTableRangeKey(range: TableRange): string {
  return `${range.fc}:${getRangeKey(range)}`;
}

export function getSlaveRangeKey({ slaveId, fc, address, quantity }: SlaveRange): string {
  return `${slaveId}:${fc}:${address}:${quantity}`;
}

/** Returns the words of range. words starts at startAddress, and must contain range. */
export function sliceWords(words: number[], startAddress: number, range: AddressRange): number[] {
  return words.slice(range.address - startAddress, getEndAddress(range) - startAddress);
}

export function createReadRequest(
  slaveId: number,
  { fc, address, quantity }: TableRange,
): ReadRequest {
  return { slaveId, fc, address, quantity, values: null };
}
