import type { TableRange } from '../../../modbus/pdu/addressRange';
import type { ReadWords } from '../../bus/SingleReadCheck';

/** A JK BMS counts bytes: the second word of a read from address 0 has address 2. */
export type AddressUnit = 'register' | 'byte';

/** A smaller difference between two pairs of words can be noise. */
const MIN_DIFFERENCE = 16;
/** A pair indicates bytes if it is this many times nearer to that prediction than to the other. */
const MIN_DISTANCE_RATIO = 4;
/** A word that flips between two values passes this many comparisons about once in a million. */
const COMPARISON_COUNT = 10;

function getDistance(pair: number[], words: number[], index: number): number {
  return Math.abs(pair[0] - words[index]) + Math.abs(pair[1] - words[index + 1]);
}

/** Returns the even offset at which the two units predict the most different pairs, if any differ enough. */
function findDecisiveOffset(words: number[]): number | null {
  let decisiveOffset = null;
  let maxDifference = MIN_DIFFERENCE - 1;
  for (let offset = 2; offset + 2 <= words.length; offset += 2) {
    const difference = getDistance(words.slice(offset, offset + 2), words, offset / 2);
    if (difference > maxDifference) {
      decisiveOffset = offset;
      maxDifference = difference;
    }
  }
  return decisiveOffset;
}

/**
 * Reads a pair inside block, and finds it in blockWords. A slave that counts registers usually
 * gets one request. Resolves to null if the words are too similar to decide.
 */
export async function detectAddressUnit(
  block: TableRange,
  blockWords: number[],
  readWords: ReadWords,
): Promise<AddressUnit | 'failed' | null> {
  for (let count = 0; count < COMPARISON_COUNT; count++) {
    const words = count === 0 ? blockWords : await readWords(block);
    if (!Array.isArray(words)) {
      return 'failed';
    }
    const offset = findDecisiveOffset(words);
    if (offset === null) {
      return null;
    }
    const pair = await readWords({ fc: block.fc, address: block.address + offset, quantity: 2 });
    if (!Array.isArray(pair)) {
      return pair === 'rejected' ? 'register' : 'failed';
    }
    const byteDistance = getDistance(pair, words, offset / 2);
    const registerDistance = getDistance(pair, words, offset);
    if (MIN_DISTANCE_RATIO * byteDistance >= registerDistance) {
      return registerDistance <= byteDistance ? 'register' : null;
    }
  }
  return 'byte';
}
