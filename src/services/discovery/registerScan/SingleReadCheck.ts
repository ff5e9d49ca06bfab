/** Bounds the extra requests to a device that rejects every half of a 32-bit value. */
const MAX_CHECK_COUNT = 64;
/** One register may have changed between the two reads. */
const MIN_CONTRADICTION_COUNT = 2;

/**
 * Decides whether a table can be read one register at a time. Some meters reject half of a 32-bit
 * value, and some, such as Eastron's, answer every one-register read with the same constant, at any
 * address. A check is a one-register read of an address whose blockValue a longer read has given.
 */
export class SingleReadCheck {
  private readonly addresses = new Set<number>();
  private readonly values = new Set<number>();
  private hasFailedRead = false;
  private checkCount = 0;
  private contradictionCount = 0;

  /** value is null if the read failed. blockValue is given for a check. */
  addResult(address: number, value: number | null, blockValue?: number): void {
    if (value === null) {
      this.hasFailedRead = true;
    } else {
      this.addresses.add(address);
      this.values.add(value);
    }
    if (blockValue !== undefined) {
      this.checkCount++;
      this.contradictionCount += value !== null && value !== blockValue ? 1 : 0;
    }
  }

  /** True if a check of an address that holds blockValue can change the classification. */
  needsCheck(blockValue: number): boolean {
    return (
      this.values.size < 2 &&
      !this.values.has(blockValue) &&
      this.contradictionCount < MIN_CONTRADICTION_COUNT &&
      this.checkCount < MAX_CHECK_COUNT
    );
  }

  /** Returns the only address read so far, if its value could be the constant. */
  findUnverifiedAddress(): number | undefined {
    return this.getClassification() === 'undecided' ? [...this.addresses].at(0) : undefined;
  }

  getClassification(): 'real' | 'undecided' | 'constant' | 'unsupported' {
    const { values, checkCount, contradictionCount } = this;
    if (values.size === 0) {
      return checkCount > 0 ? 'unsupported' : 'undecided';
    }
    if (values.size === 1 && contradictionCount >= MIN_CONTRADICTION_COUNT) {
      return 'constant';
    }
    // Unused registers read as zero, so equal zeros do not indicate a constant.
    if (values.size > 1 || values.has(0) || this.hasFailedRead || checkCount > contradictionCount) {
      return 'real';
    }
    return this.addresses.size > 1 ? 'constant' : 'undecided';
  }
}
