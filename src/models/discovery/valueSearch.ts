import { getRegisterCount, WORD_ORDERS } from '../../modbus/values/dataTypes';
import { decodeValue } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';
import { normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import type { ScannedRegister } from './registerScan';

const SEARCH_SCALES = [1, 0.1, 0.01, 0.001];

export type MatchFormat = Pick<RegisterDef, 'dataType' | 'wordOrder' | 'scale'>;

/** A reading of the registers at one address that gives the searched value. */
export interface ValueMatch {
  format: MatchFormat;
  words: number[];
}

interface SearchValue {
  value: number;
  /** Half a unit of the last typed digit, because a display rounds. */
  tolerance: number;
}

/** The simplest first. A 32-bit integer whose value fits 16 bits is matched as a 16-bit one. */
const SEARCH_TYPES: Omit<MatchFormat, 'scale'>[] = [
  { dataType: 'int16', wordOrder: 'AB_CD' },
  { dataType: 'uint16', wordOrder: 'AB_CD' },
  ...WORD_ORDERS.map((wordOrder) => ({ dataType: 'float32' as const, wordOrder })),
  { dataType: 'int32', wordOrder: 'AB_CD' },
  { dataType: 'int32', wordOrder: 'CD_AB' },
];

export function parseSearchValue(text: string): ParseResult<SearchValue> {
  const { value, error } = normalizeNumberText(text);
  if (error !== undefined) {
    return { error };
  }
  const [mantissa, exponent = 0] = value.split(/e/i);
  const decimalCount = mantissa.split('.').at(1)?.length ?? 0;
  return {
    value: { value: Number(value), tolerance: 10 ** (Number(exponent) - decimalCount) / 2 },
  };
}

function findMatch(availableWords: number[], { value, tolerance }: SearchValue): ValueMatch | null {
  for (const { dataType, wordOrder } of SEARCH_TYPES) {
    const wordCount = getRegisterCount({ dataType });
    // Half of all float32 bit patterns round to 0.
    if (wordCount > availableWords.length || (value === 0 && wordCount > 1)) {
      return null;
    }
    const words = availableWords.slice(0, wordCount);
    const rawValue = Number(decodeValue(words, dataType, wordOrder));
    const scales = dataType === 'float32' || value === 0 ? [1] : SEARCH_SCALES;
    const scale = scales.find((candidate) => Math.abs(rawValue * candidate - value) <= tolerance);
    const fits16Bits = rawValue >= -0x8000 && rawValue <= 0xffff;
    if (scale !== undefined && !(dataType === 'int32' && fits16Bits)) {
      return { format: { dataType, wordOrder, scale }, words };
    }
  }
  return null;
}

/** Returns the matches by their first address. registers is sorted by address. */
export function findValueMatches(
  registers: readonly ScannedRegister[],
  searchValue: SearchValue,
): Map<number, ValueMatch> {
  const matches = new Map<number, ValueMatch>();
  registers.forEach(({ address, value }, index) => {
    const next = registers.at(index + 1);
    const match = findMatch(
      next?.address === address + 1 ? [value, next.value] : [value],
      searchValue,
    );
    if (match !== null) {
      matches.set(address, match);
    }
  });
  return matches;
}
