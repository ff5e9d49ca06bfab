import type { TableRange } from '../../modbus/pdu/addressRange';
import { planReads } from '../../modbus/pdu/readPlan';
import { isBitFunctionCode, READ_FUNCTION_CODES } from '../../modbus/pdu/request';
import { getRegisterRange, type RegisterDef } from '../../models/schema/register';

/** The device that is being recognised. Reading a range again costs no request. */
export interface DeviceReader {
  readonly slaveId: number;
  /** Resolves to null if the device rejects or ignores the read. */
  readRange(range: TableRange): Promise<number[] | null>;
}

/** What devices return for an address that they do not use. */
const FILLER_WORDS = [0x0000, 0x8000, 0xffff];
/** They are far apart and in no common register block. They are even, since many meters reject odd ones. */
const ARBITRARY_ADDRESSES = [0x3a76, 0x6d52, 0xb7e4];
/** Noise can be filler for a word or two by chance, but not for this many. */
const LONG_PROBE_QUANTITY = 14;

/** Returns the fewest ranges that cover registers, by table and address. */
export function planRanges(
  registers: RegisterDef[],
  maxQuantity: number,
  readAcrossGaps = false,
): TableRange[] {
  const limits = { maxQuantity, readAcrossGaps, isListed: () => false, rejectedRanges: [] };
  return READ_FUNCTION_CODES.flatMap((fc) => {
    const values = registers.filter((register) => register.fc === fc).map(getRegisterRange);
    const reads = planReads(values, limits, { requestMs: 1, addressMs: 0 });
    return reads.map(({ address, quantity }) => ({ fc, address, quantity }));
  });
}

/** True if words hold more than filler. */
export function hasData(words: number[] | null): boolean {
  return words?.some((word) => !FILLER_WORDS.includes(word)) ?? false;
}

/**
 * True if reads like range return data wherever they point: a constant, the address or noise. A
 * match in such data is chance. The quantity matters, because an Eastron meter answers every
 * one-register read with a constant.
 */
export async function answersAnyAddress(
  reader: DeviceReader,
  { fc, quantity }: TableRange,
): Promise<boolean> {
  let dataCount = 0;
  for (const address of isBitFunctionCode(fc) ? [] : ARBITRARY_ADDRESSES) {
    let words = await reader.readRange({ fc, address, quantity: Math.min(quantity, 2) });
    if (words !== null && !hasData(words)) {
      words = await reader.readRange({ fc, address, quantity: LONG_PROBE_QUANTITY });
    }
    dataCount += Number(hasData(words));
  }
  return dataCount > 1;
}
