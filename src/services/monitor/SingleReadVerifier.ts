import {
  containsRange,
  getTableRangeKey,
  sliceWords,
  type TableRange,
} from '../../modbus/pdu/addressRange';
import type { ReadResult } from '../../modbus/pdu/readResult';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getAllowedReads, type AllowedReads } from '../../models/monitor/allowedReads';
import type { Profile } from '../../models/schema/profile';
import { SingleReadCheck, type ReadWords } from '../bus/SingleReadCheck';
import { sendWithRetries } from './sendWithRetries';

/** These limit the extra requests to a slave whose registers all hold the same word. */
const INITIAL_SINGLE_COUNT = 8;
const INITIAL_PAIR_COUNT = 2;
const CONSTANT_FAILURE: ReadResult = {
  status: 'mismatch',
  diagnosis: { cause: 'constantResponse' },
};

interface VerifiedSlave {
  profile: Profile;
  slaveId: number;
  sendRead: (range: TableRange) => Promise<ReadResult>;
}

/** Runs a SingleReadCheck on one slave, for polling and writes. It reads only what the profile allows. */
export class SingleReadVerifier {
  private readonly check: SingleReadCheck;
  private readonly checkedReadKeys = new Set<string>();
  private hasRejectedOwnPair = false;
  private allowedReads: (AllowedReads & { profile: Profile }) | null = null;

  constructor(onContradiction?: () => void) {
    this.check = new SingleReadCheck(onContradiction);
  }

  /**
   * Resolves to result, that of any read of range, unless it may be a constant. Then it reads the even
   * pair that contains range. If it cannot, it fails only if a longer read has contradicted the word.
   */
  async verifyResult(
    range: TableRange,
    result: ReadResult,
    slave: VerifiedSlave,
  ): Promise<ReadResult> {
    const { check, checkedReadKeys } = this;
    const isRelevant =
      !isBitFunctionCode(range.fc) && (range.quantity === 1 || check.hasSingleRead());
    if (result.status !== 'ok' || check.isVerified() || !isRelevant) {
      return result;
    }
    let latestResult: ReadResult = result;
    const readWords: ReadWords = async (checkRange) => {
      const outcome = await sendWithRetries(checkRange, range, slave.sendRead);
      latestResult = outcome.result;
      if (latestResult.status === 'ok') {
        return latestResult.data;
      }
      return outcome.isRejected ? 'rejected' : 'failed';
    };
    await check.addRead(range, result.data, readWords);
    if (range.quantity > 1) {
      return result;
    }
    checkedReadKeys.add(getTableRangeKey(range));
    const { singles, pairs } = this.getAllowedReads(slave);
    if (pairs.length > 0 && !(await this.sendCheckReads({ singles, pairs }, readWords))) {
      return latestResult;
    }
    const isConstant = check.isContradicted();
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

  /**
   * Adds each read to the check once, until it has a result. singles come first, because they verify an
   * ordinary slave with one request. Resolves to false if a read failed.
   */
  private async sendCheckReads(reads: AllowedReads, readWords: ReadWords): Promise<boolean> {
    const { check, checkedReadKeys } = this;
    const singles = reads.singles.slice(0, INITIAL_SINGLE_COUNT);
    for (const [index, range] of [...singles, ...reads.pairs].entries()) {
      const isInitial = index < singles.length + INITIAL_PAIR_COUNT;
      const isReal = isInitial ? check.isVerified() : check.getClassification() === 'real';
      if (isReal || check.isContradicted()) {
        break;
      }
      if (checkedReadKeys.has(getTableRangeKey(range))) {
        continue;
      }
      const words = await readWords(range);
      if (words === 'rejected') {
        check.addRejection(range);
      } else if (!Array.isArray(words) || !(await check.addRead(range, words, readWords))) {
        return false;
      }
      checkedReadKeys.add(getTableRangeKey(range));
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
