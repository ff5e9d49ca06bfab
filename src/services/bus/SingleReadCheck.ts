import {
  getTableRangeKey,
  type AddressRange,
  type TableRange,
} from '../../modbus/pdu/addressRange';

/** Bounds the extra requests to a device that rejects every half of a 32-bit value. */
const MAX_COMPARED_WORD_COUNT = 64;
/** A word that changes at random passes this many comparisons about once in a million checks. */
const COMPARISON_COUNT = 10;
/** Unused registers hold one of these, so equal ones do not indicate a constant. */
const FILLER_WORDS = [0, 0xffff];

/**
 * rejected: the slave does not accept range. possiblyRejected: a timeout or an exception such as 04,
 * which a fault causes too. failed: a fault or a cancellation, which proves nothing.
 */
type WordsOutcome = number[] | 'rejected' | 'possiblyRejected' | 'failed';

export type ReadWords = (range: TableRange) => Promise<WordsOutcome>;

/**
 * Decides whether a slave can be read one register at a time. Some meters reject half of a 32-bit
 * value, and some, such as Eastron's, answer every one-register read with the same constant, at any
 * address.
 */
export class SingleReadCheck {
  private firstRead: { range: TableRange; word: number } | null = null;
  private readonly singleReadKeys = new Set<string>();
  private hasOtherWord = false;
  private hasRejection = false;
  private possibleRejectionCount = 0;
  /** Excludes the comparisons that a failed read has ended. */
  private comparedWordCount = 0;
  /** Consecutive one-register reads that differed from their block. A failed read does not reset it. */
  private differenceCount = 0;
  /** How the one-register reads compare with longer reads of the same addresses. */
  private comparison: 'none' | 'equal' | 'different' = 'none';

  constructor(private readonly onContradiction?: () => void) {}

  hasSingleRead(): boolean {
    return this.firstRead !== null;
  }

  /** True if the slave has done what one that sends a constant cannot. */
  isVerified(): boolean {
    const isSelective = this.hasRejection && this.hasSingleRead();
    return this.hasOtherWord || (isSelective && !this.isContradicted());
  }

  /** True if a longer read has repeatedly given another word than a one-register read of the same address. */
  isContradicted(): boolean {
    return this.comparison === 'different';
  }

  /** constant includes equal words at two addresses, which is evidence only where every address is read. */
  getClassification(): 'real' | 'undecided' | 'constant' | 'unsupported' {
    const { firstRead, comparison } = this;
    if (firstRead === null) {
      return this.comparedWordCount > 0 ? 'unsupported' : 'undecided';
    }
    const isFiller = comparison === 'none' && FILLER_WORDS.includes(firstRead.word);
    // Faults make only a few reads of a constant look rejected.
    const isLikelySelective =
      comparison === 'none' && this.possibleRejectionCount > this.singleReadKeys.size;
    if (this.isVerified() || comparison === 'equal' || isFiller || isLikelySelective) {
      return 'real';
    }
    return this.isContradicted() || this.singleReadKeys.size > 1 ? 'constant' : 'undecided';
  }

  /** Returns the only address read alone so far, if its word could be the constant. */
  findUnverifiedAddress(): number | undefined {
    return this.getClassification() === 'undecided' ? this.firstRead?.range.address : undefined;
  }

  addRejection({ quantity }: AddressRange): void {
    this.hasRejection ||= quantity === 1;
  }

  /** Takes a one-register read whose outcome was possiblyRejected. */
  addPossibleRejection(): void {
    this.possibleRejectionCount++;
  }

  /**
   * Takes the words of any register read. Those of a longer read are read alone too, as far as that can
   * change the classification. Resolves to false if one of these reads failed.
   */
  async addRead(range: TableRange, words: number[], readWords: ReadWords): Promise<boolean> {
    if (range.quantity === 1) {
      this.addSingleRead(range, words[0]);
      return true;
    }
    for (const [index, word] of words.entries()) {
      if (this.needsComparison(word, index === words.length - 1)) {
        if (!(await this.compareWord(range, index, word, readWords))) {
          return false;
        }
        this.comparedWordCount++;
      }
    }
    if (this.comparison === 'none' && words.every((word) => word === this.firstRead?.word)) {
      this.comparison = 'equal';
    }
    return true;
  }

  private addSingleRead(range: TableRange, word: number): void {
    this.firstRead ??= { range, word };
    this.singleReadKeys.add(getTableRangeKey(range));
    this.hasOtherWord ||= word !== this.firstRead.word;
  }

  /** Past the limit, one word of each block is still tried, since 16-bit registers may follow. */
  private needsComparison(blockWord: number, isLastWord: boolean): boolean {
    return (
      !this.isVerified() &&
      blockWord !== this.firstRead?.word &&
      !this.isContradicted() &&
      (this.comparedWordCount < MAX_COMPARED_WORD_COUNT || (isLastWord && !this.hasSingleRead()))
    );
  }

  /** Reads the word at index of block alone and in block, in turn. Resolves to false if a read failed. */
  private async compareWord(
    block: TableRange,
    index: number,
    firstBlockWord: number,
    readWords: ReadWords,
  ): Promise<boolean> {
    const range = { fc: block.fc, address: block.address + index, quantity: 1 };
    let blockWord = firstBlockWord;
    while (this.differenceCount < COMPARISON_COUNT) {
      const words = await readWords(range);
      if (words === 'failed') {
        return false;
      }
      if (!Array.isArray(words)) {
        this.hasRejection ||= words === 'rejected';
        return true;
      }
      this.addSingleRead(range, words[0]);
      if (this.hasOtherWord || words[0] === blockWord) {
        this.comparison = 'equal';
        this.differenceCount = 0;
        return true;
      }
      const blockWords = await readWords(block);
      if (!Array.isArray(blockWords)) {
        return false;
      }
      blockWord = blockWords[index];
      this.differenceCount++;
    }
    this.comparison = 'different';
    this.onContradiction?.();
    return true;
  }
}
