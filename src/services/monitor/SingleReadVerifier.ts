import {
  containsRange,
  getRangeKey,
  sliceWords,
  type TableRange,
} from '../../modbus/pdu/addressRange';
import { isPossibleRejection, isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  SingleReadCheck,
  type ReadWords,
  type WordsOutcome,
} from '../../models/bus/SingleReadCheck';
import { getAllowedReads, type AllowedReads } from '../../models/monitor/allowedReads';
import type { Profile } from '../../models/schema/profile';

/** These limit the extra requests to a slave whose registers all hold the same word. */
const MAX_SINGLE_COUNT = 8;
const MAX_PAIR_COUNT = 2;
/** A rejection verifies the slave for good, so lost responses must rarely pass for one. */
const IGNORED_READ_COUNT = 3;
const CONSTANT_FAILURE: ReadResult = {
  status: 'mismatch',
  diagnosis: { cause: 'constantResponse' },
};

interface VerifiedSlave {
  profile: Profile;
  slaveId: number;
  sendRead: (range: TableRange) => Promise<ReadResult>;
}

function getReadKey(range: TableRange): string {
  return `${range.fc}:${getRangeKey(range)}`;
}

/** Timeouts count as a rejection only if the slave answers controlRange after each. */
async function sendCheckRead(
  range: TableRange,
  controlRange: TableRange,
  { sendRead }: VerifiedSlave,
): Promise<{ result: ReadResult; words: WordsOutcome }> {
  for (let attemptCount = 1; ; attemptCount++) {
    const result = await sendRead(range);
    if (result.status === 'ok') {
      return { result, words: result.data };
    }
    const isSlaveSilent = isUnanswered(result) && isUnanswered(await sendRead(controlRange));
    if (isSlaveSilent || !isPossibleRejection(result)) {
      return { result, words: 'failed' };
    }
    if (!isUnanswered(result) || attemptCount === IGNORED_READ_COUNT) {
      return { result, words: 'rejected' };
    }
  }
}

/** Runs a SingleReadCheck on one slave, for polling and writes. It reads only what the profile allows. */
export class SingleReadVerifier {
  private readonly check = new SingleReadCheck();
  private readonly checkedReadKeys = new Set<string>();
  private hasRejectedOwnPair = false;
  private allowedReads: (AllowedReads & { profile: Profile }) | null = null;

  /**
   * Resolves to result, that of any read of range, unless it may be a constant. Then it reads the even
   * pair that contains range. If the profile forbids that, it fails for a slave that is classified as constant.
   */
  async verifyResult(
    range: TableRange,
    result: ReadResult,
    slave: VerifiedSlave,
  ): Promise<ReadResult> {
    const { check, checkedReadKeys } = this;
    const isRelevant = range.quantity === 1 || check.hasSingleRead();
    if (
      result.status !== 'ok' ||
      isBitFunctionCode(range.fc) ||
      check.isVerified() ||
      !isRelevant
    ) {
      return result;
    }
    let latestResult: ReadResult = result;
    const readWords: ReadWords = async (checkRange) => {
      const outcome = await sendCheckRead(checkRange, range, slave);
      latestResult = outcome.result;
      return outcome.words;
    };
    await check.addRead(range, result.data, readWords);
    if (range.quantity > 1) {
      return result;
    }
    checkedReadKeys.add(getReadKey(range));
    const { singles, pairs } = this.getAllowedReads(slave);
    const checkRanges = [...singles.slice(0, MAX_SINGLE_COUNT), ...pairs.slice(0, MAX_PAIR_COUNT)];
    if (!(await this.readUntilVerified(checkRanges, readWords))) {
      return latestResult;
    }
    const isConstant = check.getClassification() === 'constant';
    if (check.isVerified() || (this.hasRejectedOwnPair && !isConstant)) {
      return result;
    }
    const ownPair = pairs.find(
      (pair) => pair.fc === range.fc && pair.address % 2 === 0 && containsRange(pair, range),
    );
    if (ownPair === undefined) {
      return isConstant ? CONSTANT_FAILURE : result;
    }
    const pairWords = await readWords(ownPair);
    if (Array.isArray(pairWords)) {
      await check.addRead(ownPair, pairWords, readWords);
      return { ...result, data: sliceWords(pairWords, ownPair.address, range) };
    }
    this.hasRejectedOwnPair ||= pairWords === 'rejected';
    return pairWords === 'rejected' && !isConstant ? result : latestResult;
  }

  /** Adds each of ranges to the check once. Resolves to false if a read failed. */
  private async readUntilVerified(ranges: TableRange[], readWords: ReadWords): Promise<boolean> {
    const { check, checkedReadKeys } = this;
    for (const range of ranges) {
      if (check.isVerified() || checkedReadKeys.has(getReadKey(range))) {
        continue;
      }
      const words = await readWords(range);
      if (words === 'rejected') {
        check.addRejection(range);
      } else if (words === 'failed' || !(await check.addRead(range, words, readWords))) {
        return false;
      }
      checkedReadKeys.add(getReadKey(range));
    }
    return true;
  }

  private getAllowedReads({ profile, slaveId }: VerifiedSlave): AllowedReads {
    if (this.allowedReads?.profile !== profile) {
      this.allowedReads = { ...getAllowedReads(profile, slaveId), profile };
    }
    return this.allowedReads;
  }
}
