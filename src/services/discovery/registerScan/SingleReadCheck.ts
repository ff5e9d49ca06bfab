/**
 * Some meters, such as Eastron's, answer every one-register read with the same constant, at any
 * address. This detects such a constant from the results of one-register reads.
 */
export class SingleReadCheck {
  private readonly addresses = new Set<number>();
  /** The value of every one-register read so far; null once they are known to be real. */
  private constant: number | null | undefined;

  /** value is null if the read was refused. */
  addResult(address: number, value: number | null): void {
    this.addresses.add(address);
    // Unused registers read as zero, so equal zeros do not indicate a constant.
    const isConstant = value !== 0 && (this.constant === undefined || this.constant === value);
    this.constant = isConstant ? value : null;
  }

  /** Returns the value of the only address read so far, if it could be the constant. */
  getUnverifiedValue(): number | null {
    return this.addresses.size === 1 ? (this.constant ?? null) : null;
  }

  /** undecided: only one address has been read. */
  getClassification(): 'real' | 'undecided' | 'constant' {
    if (this.constant === null) {
      return 'real';
    }
    return this.addresses.size > 1 ? 'constant' : 'undecided';
  }
}
