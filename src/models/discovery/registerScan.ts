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
