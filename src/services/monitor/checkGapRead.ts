import { containsRange, sliceWords, type AddressRange } from '../../modbus/pdu/addressRange';
import { packWords, unpackWords } from '../../modbus/pdu/packing';
import type { PlannedRead } from '../../modbus/pdu/readPlan';
import type { ReadResult } from '../../modbus/pdu/readResult';
import type { OkResult } from '../../modbus/pdu/result';
import { joinWords } from '../../modbus/values/codecs';
import { reorderWords } from '../../modbus/values/values';
import type { PolledValue } from '../../models/monitor/pollPlan';
import { joinEvenPairs } from './locateRejection';
import { sendWithRetries } from './sendWithRetries';

const WORD_VALUE_COUNT = 0x10000;
/** Two series of this many samples of the same noise fail to overlap less than once in 10^8 checks. */
const MAX_SAMPLE_COUNT = 16;
/** A sample with a lower distance ratio cannot be told from noise. */
const MIN_DISTANCE_RATIO = 2;
/** Noise reaches this product of distance ratios about once in as many checks. */
const MIN_RATIO_PRODUCT = MIN_DISTANCE_RATIO ** MAX_SAMPLE_COUNT;
const MAX_CHECKED_PART_COUNT = 3;

type GapRead = PlannedRead<PolledValue>;

type GapCheck =
  /** result is that of the latest merged read. */
  | { status: 'passed'; result: OkResult }
  /** inconclusive: the values move too much, or the bus fails too often, to decide. */
  | { status: 'mismatch' | 'inconclusive' }
  /** A read of the check failed, so it showed nothing. */
  | { status: 'interrupted'; failure: ReadResult };

interface GapCheckOptions {
  /** If true, the check passes only if it also rules out byte addresses. */
  needsAddressingProof: boolean;
  sendRead: (range: AddressRange) => Promise<ReadResult>;
}

/** The words of one part of a merged read, if the slave counts addresses in words or in bytes. */
interface Interpretations {
  byWord: number[];
  byByte: number[];
}

function getInterpretations(
  read: AddressRange,
  data: number[],
  part: AddressRange,
): Interpretations {
  const bytes = Uint8Array.from(packWords(data));
  return {
    byWord: sliceWords(data, read.address, part),
    byByte: unpackWords(bytes, part.address - read.address, part.quantity),
  };
}

/** Wraps around, because a signed value passes from 0 to 65535. */
function getDistance(firstWord: number, secondWord: number): number {
  const difference = Math.abs(firstWord - secondWord);
  return Math.min(difference, WORD_VALUE_COUNT - difference);
}

function sumDistances({ byWord, byByte }: Interpretations): number {
  return byWord.reduce((sum, word, index) => sum + getDistance(word, byByte[index]), 0);
}

/** False if data gives the same values whether the slave counts addresses in words or in bytes. */
export function dependsOnAddressing(read: GapRead, data: number[]): boolean {
  return read.parts.some((part) => sumDistances(getInterpretations(read, data, part)) > 0);
}

/** Joins the words of a part that is one value, because the low word of a moving value is no measure of it. */
function joinValueWords({ values }: GapRead, part: AddressRange, words: number[]): bigint[] {
  const value = values.find((candidate) => containsRange(candidate, part));
  return value ? [joinWords(reorderWords(words, value.register.wordOrder))] : words.map(BigInt);
}

/** Each sample is the values of one part. True if, for every value, the ranges of the two series overlap. */
function haveOverlappingRanges(firstSamples: bigint[][], secondSamples: bigint[][]): boolean {
  return firstSamples[0].every((_, index) => {
    const isBelow = (lowSamples: bigint[][], highSamples: bigint[][]): boolean =>
      lowSamples.every((low) => highSamples.every((high) => low[index] < high[index]));
    return !isBelow(firstSamples, secondSamples) && !isBelow(secondSamples, firstSamples);
  });
}

/** Returns how many times nearer every byWord is than any byByte to its adjacent separate sample, in the best word. */
function getDistanceRatio(mergedSamples: Interpretations[], separateSamples: number[][]): number {
  const ratios = separateSamples[0].map((_, wordIndex) => {
    const listDistances = (key: keyof Interpretations): number[] =>
      mergedSamples.map((sample, index) => {
        const separateWords = separateSamples[index] ?? separateSamples[index - 1];
        return 1 + getDistance(separateWords[wordIndex], sample[key][wordIndex]);
      });
    return Math.min(...listDistances('byByte')) / Math.max(...listDistances('byWord'));
  });
  return Math.max(...ratios);
}

/**
 * Returns the parts that are least likely to match by chance: those whose interpretations differ most,
 * and among equals the last that are not zero. The first part is right on any device.
 */
function selectCheckedParts(read: GapRead, data: number[]): AddressRange[] {
  return joinEvenPairs(read.parts)
    .slice(1)
    .map((part) => {
      const interpretations = getInterpretations(read, data, part);
      const isZero = interpretations.byWord.every((word) => word === 0);
      return { part, rank: 2 * sumDistances(interpretations) + (isZero ? 0 : 1) };
    })
    .sort((first, second) => second.rank - first.rank || second.part.address - first.part.address)
    .slice(0, MAX_CHECKED_PART_COUNT)
    .map(({ part }) => part);
}

/**
 * Reads part alone and merged in turn, until the two series overlap, which they soon do even if the
 * value moves. Resolves to null if the slave gives part only in a merged read.
 */
async function checkPart(
  read: GapRead,
  firstResult: OkResult,
  part: AddressRange,
  { needsAddressingProof, sendRead }: GapCheckOptions,
): Promise<GapCheck | null> {
  let mergedResult = firstResult;
  const mergedSamples = [getInterpretations(read, firstResult.data, part)];
  const separateSamples: number[][] = [];
  while (separateSamples.length < MAX_SAMPLE_COUNT) {
    const isSeparate = separateSamples.length < mergedSamples.length;
    const { result, isRejected } = await sendWithRetries(isSeparate ? part : read, read, sendRead);
    if (result.status !== 'ok') {
      return isRejected && separateSamples.length === 0
        ? null
        : { status: 'interrupted', failure: result };
    }
    if (isSeparate) {
      separateSamples.push(result.data);
    } else {
      mergedResult = result;
      mergedSamples.push(getInterpretations(read, result.data, part));
    }
    const mergedValues = mergedSamples.map(({ byWord }) => joinValueWords(read, part, byWord));
    const separateValues = separateSamples.map((words) => joinValueWords(read, part, words));
    if (haveOverlappingRanges(mergedValues, separateValues)) {
      const ratio = getDistanceRatio(mergedSamples, separateSamples);
      if (!needsAddressingProof || ratio ** mergedSamples.length >= MIN_RATIO_PRODUCT) {
        return { status: 'passed', result: mergedResult };
      }
      if (ratio < MIN_DISTANCE_RATIO) {
        return { status: 'inconclusive' };
      }
    }
  }
  return { status: 'mismatch' };
}

/** Like checkPart, but a meter's constant response to a one-register read is no mismatch if the pair matches. */
async function checkPartOrPair(
  read: GapRead,
  result: OkResult,
  part: AddressRange,
  options: GapCheckOptions,
): Promise<GapCheck | null> {
  const check = await checkPart(read, result, part, options);
  const pair = { address: part.address - (part.address % 2), quantity: 2 };
  if (check?.status !== 'mismatch' || part.quantity > 1 || !containsRange(read, pair)) {
    return check;
  }
  return (await checkPart(read, result, pair, options)) ?? check;
}

/**
 * Checks that a read across gaps, which had this result, holds the same values as separate reads. On a
 * device that counts addresses in bytes it does not.
 */
export async function checkGapRead(
  read: GapRead,
  result: OkResult,
  options: GapCheckOptions,
): Promise<GapCheck> {
  let isInconclusive = false;
  for (const part of selectCheckedParts(read, result.data)) {
    const check = await checkPartOrPair(read, result, part, options);
    if (check !== null && check.status !== 'inconclusive') {
      return check;
    }
    isInconclusive ||= check !== null;
  }
  if (isInconclusive) {
    return { status: 'inconclusive' };
  }
  // The slave rejects the parts alone. If it counts bytes, it still accepts the word after the first part.
  const nextWord = { address: read.address + 2 * read.parts[0].quantity, quantity: 1 };
  const shouldCheckNextWord = options.needsAddressingProof && containsRange(read, nextWord);
  const check = shouldCheckNextWord ? await checkPart(read, result, nextWord, options) : null;
  return check ?? { status: 'passed', result };
}
