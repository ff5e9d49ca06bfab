import { containsRange, sliceWords, type TableRange } from '../../modbus/pdu/addressRange';
import { isPossibleRejection, isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { OkResult } from '../../modbus/pdu/result';
import type { Clock } from '../../platform/Clock';
import type { SendOptions } from '../bus/sendOptions';
import type { SlaveLink } from './SlaveLink';

/** A word that changes at random passes this many comparisons less than once in a million checks. */
const COMPARISON_COUNT = 10;
const UNDECIDED_RETRY_MS = 60000;
/** Some slaves answer half of a 32-bit value with one of these, and a 16-bit value correctly. */
const FILLER_WORDS = [0, 0xffff];
const CONSTANT_FAILURE: ReadResult = {
  status: 'mismatch',
  diagnosis: { cause: 'constantResponse' },
};

/** Detects a slave that answers every one-register read with the same word, as some meters do. */
export class SingleReadVerifier {
  private status: 'undecided' | 'varying' | 'constant' = 'undecided';
  private firstWord: number | null = null;
  private checkDueMs = -Infinity;

  constructor(
    private readonly link: SlaveLink,
    private readonly clock: Clock,
  ) {}

  /**
   * Resolves to result, the response to the one-register read of range, unless that is a constant.
   * Then it reads the pair that contains range, or fails if listedPairs lacks that pair. It reads no
   * address outside listedPairs.
   */
  async verifyResult(
    range: TableRange,
    result: OkResult,
    listedPairs: readonly TableRange[],
    options: SendOptions,
  ): Promise<ReadResult> {
    const [word] = result.data;
    this.firstWord ??= word;
    if (this.status === 'varying' || word !== this.firstWord) {
      this.status = 'varying';
      return result;
    }
    const ownPair = listedPairs.find((pair) => pair.fc === range.fc && containsRange(pair, range));
    const pair = ownPair ?? (FILLER_WORDS.includes(word) ? undefined : listedPairs.at(0));
    if (pair === undefined) {
      return result;
    }
    const isCheckDue =
      this.status === 'undecided' && this.clock.getMonotonicMs() >= this.checkDueMs;
    const failure = isCheckDue ? await this.checkPair(pair, range, options) : null;
    if (this.status !== 'constant') {
      return failure ?? result;
    }
    if (ownPair === undefined) {
      return CONSTANT_FAILURE;
    }
    const pairResult = await this.sendRead(ownPair, options, false);
    return pairResult.status === 'ok'
      ? { ...pairResult, data: sliceWords(pairResult.data, ownPair.address, range) }
      : pairResult;
  }

  /**
   * Updates status by reading, in turn, one word of pair and the whole of it. range has just returned
   * firstWord. Resolves to the failure that interrupted the check, if any.
   */
  private async checkPair(
    pair: TableRange,
    range: TableRange,
    options: SendOptions,
  ): Promise<ReadResult | null> {
    let wordIndex = pair.address === range.address ? 1 : 0;
    for (let readIndex = 0; readIndex < 2 * COMPARISON_COUNT; readIndex++) {
      const isSingle = readIndex % 2 === 0;
      const wordRange = { ...pair, address: pair.address + wordIndex, quantity: 1 };
      const result = await this.sendRead(isSingle ? wordRange : pair, options, true);
      if (result.status !== 'ok') {
        return this.handleFailure(result, isSingle, options);
      }
      const differingIndex = result.data.findIndex((word) => word !== this.firstWord);
      if (isSingle && differingIndex >= 0) {
        this.status = 'varying';
        return null;
      }
      if (!isSingle && differingIndex < 0) {
        this.postponeCheck();
        return null;
      }
      wordIndex = isSingle ? wordIndex : differingIndex;
    }
    this.status = 'constant';
    return null;
  }

  /** Resolves to failure unless it is a rejection. A rejected one-register read is not a constant. */
  private async handleFailure(
    failure: ReadResult,
    isSingle: boolean,
    options: SendOptions,
  ): Promise<ReadResult | null> {
    const isSlaveSilent = isUnanswered(failure) && !(await this.link.sendControlRead(options));
    if (isSlaveSilent || !isPossibleRejection(failure)) {
      return failure;
    }
    if (isSingle) {
      this.status = 'varying';
    } else {
      this.postponeCheck();
    }
    return null;
  }

  private postponeCheck(): void {
    this.checkDueMs = this.clock.getMonotonicMs() + UNDECIDED_RETRY_MS;
  }

  /** Repeats an unanswered read once, because its response may have been lost. */
  private async sendRead(
    range: TableRange,
    options: SendOptions,
    isTrial: boolean,
  ): Promise<ReadResult> {
    const result = await this.link.sendRead(range, options, isTrial);
    return isUnanswered(result)
      ? this.link.sendRead(range, { ...options, acceptsEarlierRead: true }, isTrial)
      : result;
  }
}
