import { CODECS } from '../../modbus/values/codecs';
import {
  getRegisterCount,
  isIntegerType,
  WORD_ORDERS,
  type DataType,
  type WordOrder,
} from '../../modbus/values/dataTypes';
import { decodeValue, reorderWords, type NumericDataType } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';
import { normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import {
  listPairStarts,
  sliceConsecutiveRegisters,
  type ScannedRegister,
  type ScannedTable,
} from './registerScan';

const SEARCH_SCALES = [1, 0.1, 0.01, 0.001];
/** In units of the last digit. The excess over 0.5 keeps a tie such as 23.45 despite floating-point error. */
const ROUNDING_TOLERANCE = 0.5005;

export type MatchFormat = Pick<RegisterDef, 'dataType' | 'wordOrder' | 'scale'>;

/** A reading of consecutive registers that gives the searched value. */
interface ValueMatch {
  format: MatchFormat;
  registers: ScannedRegister[];
}

interface MatchCandidate extends ValueMatch {
  /** Of overlapping candidates, the one with the lowest rank is taken. */
  rank: number;
  isWholePair: boolean;
  /** False for a float that would match only if its low word were zero. */
  isWithinTolerance: boolean;
}

export interface SearchValue {
  value: number;
  /** Half a unit of the last typed digit, because a display rounds. */
  tolerance: number;
}

/** The most common first, which is their rank. */
const SEARCH_TYPES: NumericDataType[] = [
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

/** Devices rarely swap the bytes of an integer, so those orders would only add false matches. */
function listSearchOrders(dataType: DataType): readonly WordOrder[] {
  if (!isIntegerType(dataType)) {
    return WORD_ORDERS;
  }
  return getRegisterCount({ dataType }) === 1 ? ['AB_CD'] : ['AB_CD', 'CD_AB'];
}

const SEARCH_FORMATS = SEARCH_TYPES.flatMap((dataType) =>
  listSearchOrders(dataType).flatMap((wordOrder) =>
    (isIntegerType(dataType) ? SEARCH_SCALES : [1]).map((scale) => ({
      dataType,
      wordOrder,
      scale,
    })),
  ),
);

/** After the floats in the two usual word orders, and before those with swapped bytes. */
const ROUNDED_INTEGER_RANK =
  SEARCH_FORMATS.findIndex(({ wordOrder }) => wordOrder === 'BA_DC') - 0.5;

export function parseSearchValue(text: string): ParseResult<SearchValue> {
  const { value, error } = normalizeNumberText(text);
  if (error !== undefined) {
    return { error };
  }
  const [mantissa, exponent = 0] = value.split(/e/i);
  const decimalCount = mantissa.split('.').at(1)?.length ?? 0;
  const tolerance = ROUNDING_TOLERANCE * 10 ** (Number(exponent) - decimalCount);
  return { value: { value: Number(value), tolerance } };
}

/** True if the highest word only pads or extends the sign, so that a shorter type has the same value. */
function hasRedundantWord(words: number[]): boolean {
  const [highWord, nextWord] = words;
  return words.length > 1 && (highWord === 0 || (highWord === 0xffff && nextWord >= 0x8000));
}

/** Returns each most significant word, in the order AB_CD, that a match in format can have. */
function listHighWords(
  { dataType, scale }: (typeof SEARCH_FORMATS)[number],
  { value, tolerance }: SearchValue,
): number[] {
  // Half of all float32 bit patterns round to 0, and 0x8000 is 0 in sign-magnitude.
  if (value === 0) {
    return dataType === 'int16' && scale === 1 ? [0] : [];
  }
  const codec = CODECS[dataType];
  let min = (value - tolerance) / scale;
  let max = (value + tolerance) / scale;
  if (codec.kind !== 'float') {
    min = Math.max(Math.ceil(min), Number(codec.limits.min));
    max = Math.min(Math.floor(max), Number(codec.limits.max));
  }
  if (!(min <= max)) {
    return [];
  }
  // Both bounds have one sign, and every encoding is monotonic among the values of one sign.
  const [first, last] = [min, max].map((bound) => codec.encode(bound)[0]).sort((a, b) => a - b);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index).filter(
    (word) => word !== 0 || codec.registerCount === 1,
  );
}

/** Returns the indices in SEARCH_FORMATS by high word, so that most registers need no decoding. */
function indexFormats(searchValue: SearchValue): Map<number, number[]> {
  const formatIndices = new Map<number, number[]>();
  SEARCH_FORMATS.forEach((format, formatIndex) => {
    for (const word of reorderWords(listHighWords(format, searchValue), format.wordOrder)) {
      formatIndices.set(word, [...(formatIndices.get(word) ?? []), formatIndex]);
    }
  });
  return formatIndices;
}

/**
 * Returns the readings whose high word is registers[highIndex]. The high word of a float such as 42.5
 * matches with either neighbour, so then both sides compete, even if one is just out of tolerance.
 */
function listCandidates(
  { registers, pairStarts }: { registers: readonly ScannedRegister[]; pairStarts: boolean[] },
  highIndex: number,
  formatIndices: number[],
  { value, tolerance }: SearchValue,
): MatchCandidate[] {
  const candidates = formatIndices.flatMap((formatIndex) => {
    const format = SEARCH_FORMATS[formatIndex];
    const { dataType, wordOrder, scale } = format;
    const count = getRegisterCount(format);
    const index =
      wordOrder === 'AB_CD' || wordOrder === 'BA_DC' ? highIndex : highIndex - count + 1;
    const slice = sliceConsecutiveRegisters(registers, index, count);
    if (slice === null) {
      return [];
    }
    const words = reorderWords(
      slice.map((register) => register.value),
      wordOrder,
    );
    const isMatch = (orderedWords: number[]): boolean =>
      Math.abs(Number(CODECS[dataType].decode(orderedWords)) * scale - value) <= tolerance;
    const isWithinTolerance = isMatch(words);
    const isCandidate = isIntegerType(dataType)
      ? isWithinTolerance && !hasRedundantWord(words)
      : isWithinTolerance || isMatch([words[0], 0]);
    const isWholePair = count === 2 && pairStarts[index];
    // With more decimals than were typed, an integer matches many words, also halves of the float.
    const formatRank =
      count === 1 && scale < tolerance ? Math.max(formatIndex, ROUNDED_INTEGER_RANK) : formatIndex;
    const rank = formatRank + (count === 2 && !isWholePair ? SEARCH_FORMATS.length : 0);
    return isCandidate ? { format, registers: slice, rank, isWholePair, isWithinTolerance } : [];
  });
  return candidates.some(({ isWithinTolerance }) => isWithinTolerance) ? candidates : [];
}

/**
 * True for a float32 AB_CD at an even distance from an odd firstAddress. Its high word also belongs
 * to a CD_AB float at an even address, and the words cannot show which of them the device means.
 */
function isOddAlignedFloat(
  { format, registers, isWithinTolerance }: MatchCandidate,
  table: ScannedTable,
): boolean {
  const offset = registers[0].address - table.firstAddress;
  const isInFirstRun = table.registers[offset] === registers[0];
  const isOddAligned = isInFirstRun && table.firstAddress % 2 === 1 && offset % 2 === 0;
  return (
    isOddAligned &&
    isWithinTolerance &&
    format.dataType === 'float32' &&
    format.wordOrder === 'AB_CD'
  );
}

/**
 * Returns the matches in order of address. The device can read each by itself, and only an
 * odd-aligned float can share a register with another.
 */
export function findValueMatches(table: ScannedTable, searchValue: SearchValue): ValueMatch[] {
  const { registers, requiresPairs } = table;
  const formatIndicesByWord = indexFormats(searchValue);
  const layout = { registers, pairStarts: listPairStarts(table) };
  const usedRegisters = new Set<ScannedRegister>();
  const matches: ValueMatch[] = [];
  const candidates = registers
    .flatMap(({ value }, index) => {
      const formatIndices = formatIndicesByWord.get(value);
      return formatIndices ? listCandidates(layout, index, formatIndices, searchValue) : [];
    })
    .filter(({ isWholePair }) => isWholePair || !requiresPairs)
    .sort((first, second) => first.rank - second.rank);
  for (const candidate of candidates) {
    const hasConflict = isOddAlignedFloat(candidate, table)
      ? matches.some((match) => match.registers[0] === candidate.registers[0])
      : candidate.registers.some((register) => usedRegisters.has(register));
    if (!hasConflict) {
      candidate.registers.forEach((register) => usedRegisters.add(register));
      matches.push(candidate);
    }
  }
  return matches.sort((first, second) => first.registers[0].address - second.registers[0].address);
}

/** Returns format with the scale at which words give the searched value, or null if there is none. */
export function findScaledFormat(
  format: MatchFormat,
  words: number[],
  { value, tolerance }: SearchValue,
): MatchFormat | null {
  const rawValue = Number(decodeValue(words, format.dataType, format.wordOrder));
  const scales = isIntegerType(format.dataType) && value !== 0 ? SEARCH_SCALES : [1];
  const scale = scales.find((factor) => Math.abs(rawValue * factor - value) <= tolerance);
  return scale === undefined ? null : { ...format, scale };
}
