import { CODECS } from '../../modbus/values/codecs';
import {
  getRegisterCount,
  isIntegerType,
  WORD_ORDERS,
  type DataType,
  type WordOrder,
} from '../../modbus/values/dataTypes';
import { decodeValue, reorderWords } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';
import { normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import type { ScannedRegister } from './registerScan';

const SEARCH_SCALES = [1, 0.1, 0.01, 0.001];

export type MatchFormat = Pick<RegisterDef, 'dataType' | 'wordOrder' | 'scale'>;

type SearchFormat = Omit<MatchFormat, 'scale'>;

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

/** The most common first, because an address gets only its first match. */
const SEARCH_TYPES: DataType[] = [
  'int16',
  'uint16',
  'float32',
  'int32',
  'uint32',
  'signMagnitude16',
  'bcd16',
  'mod10k32',
  'bcd32',
  'signMagnitude32',
  'int48',
  'uint48',
];
const MAX_WORD_COUNT = Math.max(...SEARCH_TYPES.map((dataType) => getRegisterCount({ dataType })));

/** Devices rarely swap the bytes of an integer, so those orders would only add false matches. */
function listSearchOrders(dataType: DataType): readonly WordOrder[] {
  if (!isIntegerType(dataType)) {
    return WORD_ORDERS;
  }
  return getRegisterCount({ dataType }) === 1 ? ['AB_CD'] : ['AB_CD', 'CD_AB'];
}

const SEARCH_FORMATS = SEARCH_TYPES.flatMap((dataType) =>
  listSearchOrders(dataType).map((wordOrder) => ({ dataType, wordOrder })),
);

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

/** True if the highest word only pads or extends the sign, so that a shorter type has the same value. */
function hasRedundantWord(words: number[], wordOrder: WordOrder): boolean {
  const [highWord, nextWord] = reorderWords(words, wordOrder);
  return words.length > 1 && (highWord === 0 || (highWord === 0xffff && nextWord >= 0x8000));
}

/** False if format cannot give a match for the searched value, whatever the words are. */
function canMatch({ dataType }: SearchFormat, { value, tolerance }: SearchValue): boolean {
  // Half of all float32 bit patterns round to 0, and 0x8000 is 0 in sign-magnitude.
  if (value === 0) {
    return dataType === 'int16';
  }
  const codec = CODECS[dataType];
  if (codec.kind !== 'integer') {
    return true;
  }
  const { min, max } = codec.limits;
  const extremeRawValue = (value + Math.sign(value) * tolerance) / Math.min(...SEARCH_SCALES);
  const rawValue = Math.min(Math.max(Math.round(extremeRawValue), Number(min)), Number(max));
  return !hasRedundantWord(codec.encode(rawValue), 'AB_CD');
}

function findMatch(
  availableWords: number[],
  formats: SearchFormat[],
  { value, tolerance }: SearchValue,
): ValueMatch | null {
  for (const { dataType, wordOrder } of formats) {
    const wordCount = getRegisterCount({ dataType });
    if (wordCount > availableWords.length) {
      continue;
    }
    const words = availableWords.slice(0, wordCount);
    const isInteger = isIntegerType(dataType);
    const rawValue = Number(decodeValue(words, dataType, wordOrder));
    const scales = isInteger && value !== 0 ? SEARCH_SCALES : [1];
    const scale = scales.find((candidate) => Math.abs(rawValue * candidate - value) <= tolerance);
    if (scale !== undefined && !(isInteger && hasRedundantWord(words, wordOrder))) {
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
  const formats = SEARCH_FORMATS.filter((format) => canMatch(format, searchValue));
  const matches = new Map<number, ValueMatch>();
  registers.forEach(({ address }, index) => {
    const consecutiveWords = registers
      .slice(index, index + MAX_WORD_COUNT)
      .filter((register, offset) => register.address === address + offset)
      .map(({ value }) => value);
    const match = findMatch(consecutiveWords, formats, searchValue);
    if (match !== null) {
      matches.set(address, match);
    }
  });
  return matches;
}
