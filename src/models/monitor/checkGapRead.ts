import { sliceWords, type AddressRange } from '../../modbus/pdu/addressRange';
import type { PlannedRead } from '../../modbus/pdu/readPlan';
import { isPossibleRejection, type ReadResult } from '../../modbus/pdu/readResult';
import { joinEvenPairs } from './locateRejection';

/** Two series of 12 samples of the same noise fail to overlap less than once in a million checks. */
const MAX_SAMPLE_COUNT = 12;

/** interrupted: a read of the check failed, so it showed nothing. */
type GapCheck = { status: 'passed' | 'mismatch' } | { status: 'interrupted'; failure: ReadResult };

/** Each sample is the words of one value. True if, for every word, the ranges of the two series overlap. */
function haveOverlappingRanges(firstSamples: number[][], secondSamples: number[][]): boolean {
  return firstSamples[0].every((_, wordIndex) => {
    const first = firstSamples.map((words) => words[wordIndex]);
    const second = secondSamples.map((words) => words[wordIndex]);
    return Math.min(...first) <= Math.max(...second) && Math.min(...second) <= Math.max(...first);
  });
}

/**
 * Returns the part that is least likely to match by chance. A device that counts bytes has each value at
 * half its offset, so that is the part which differs most from the words there. Among equals it is the
 * last one that is not zero. The first part is right on any device.
 */
function selectCheckedPart(read: PlannedRead<AddressRange>, data: number[]): AddressRange {
  const candidates = joinEvenPairs(read.parts)
    .slice(1)
    .map((part) => {
      const words = sliceWords(data, read.address, part);
      const halfOffset = Math.floor((part.address - read.address) / 2);
      const difference = words.reduce(
        (sum, word, index) => sum + Math.abs(word - data[halfOffset + index]),
        0,
      );
      return { part, rank: 2 * difference + (words.some((word) => word !== 0) ? 1 : 0) };
    });
  return candidates.reduce((best, other) => (other.rank >= best.rank ? other : best)).part;
}

/**
 * Checks that a read across gaps, which returned data, holds the same values as separate reads. On a
 * device that counts addresses in bytes it does not. One value is read alone and merged in turn,
 * until the two series overlap, which they soon do even if the value moves.
 */
export async function checkGapRead(
  read: PlannedRead<AddressRange>,
  data: number[],
  sendRead: (range: AddressRange) => Promise<ReadResult>,
): Promise<GapCheck> {
  const value = selectCheckedPart(read, data);
  const mergedSamples = [sliceWords(data, read.address, value)];
  const separateSamples: number[][] = [];
  while (separateSamples.length < MAX_SAMPLE_COUNT) {
    const isSeparate = separateSamples.length < mergedSamples.length;
    const result = await sendRead(isSeparate ? value : read);
    if (result.status !== 'ok') {
      // A value that the device rejects to give alone can only be read merged.
      const isOnlyMerged =
        isSeparate && result.status === 'exception' && isPossibleRejection(result);
      return isOnlyMerged && separateSamples.length === 0
        ? { status: 'passed' }
        : { status: 'interrupted', failure: result };
    }
    if (isSeparate) {
      separateSamples.push(result.data);
    } else {
      mergedSamples.push(sliceWords(result.data, read.address, value));
    }
    if (haveOverlappingRanges(mergedSamples, separateSamples)) {
      return { status: 'passed' };
    }
  }
  return { status: 'mismatch' };
}
