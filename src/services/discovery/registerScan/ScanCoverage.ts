import { groupConsecutiveIntegers, sortDistinctNumbers } from '../../../models/lists/numberLists';
import type { Range } from '../../../models/schema/range';

/** Up to this many addresses, a second pass over the missing ones takes about a minute at 9600 baud. */
const MAX_AUTOMATIC_CONFIRMATION_COUNT = 300;

/**
 * Tracks which addresses a scan has still to read. A timeout can be a lost response, so it takes a
 * timeout in a second pass to confirm that an address is missing. In a long scan, that pass waits
 * for requireConfirmation.
 */
export class ScanCoverage {
  /** True once every pass has run, even if addresses remain. */
  isFinished = false;

  /** It includes unconfirmedAddresses. */
  private readonly pendingAddresses: Set<number>;
  private readonly unconfirmedAddresses = new Set<number>();
  private readonly addressCount: number;
  private requiresConfirmation: boolean;

  constructor(addresses: number[]) {
    this.pendingAddresses = new Set(addresses);
    this.addressCount = addresses.length;
    this.requiresConfirmation = addresses.length <= MAX_AUTOMATIC_CONFIRMATION_COUNT;
  }

  /** isConclusive is true for a value or an exception that rejects the address. */
  addResult(address: number, isConclusive: boolean): void {
    const isSecondResult = this.unconfirmedAddresses.delete(address);
    if (isConclusive || isSecondResult) {
      this.pendingAddresses.delete(address);
    } else {
      this.unconfirmedAddresses.add(address);
    }
  }

  discardResults(addresses: number[]): void {
    addresses.forEach((address) => this.pendingAddresses.add(address));
  }

  requireConfirmation(): void {
    this.requiresConfirmation = true;
  }

  /** Counts the addresses that wait for requireConfirmation. */
  getUnconfirmedCount(): number {
    return this.requiresConfirmation ? 0 : this.unconfirmedAddresses.size;
  }

  getUncheckedCount(): number {
    return this.pendingAddresses.size - this.getUnconfirmedCount();
  }

  /** From 0 to 1. An address that is due for its second pass counts as half. */
  getProgress(): number {
    const halfCheckedCount = this.unconfirmedAddresses.size - this.getUnconfirmedCount();
    return 1 - (this.getUncheckedCount() - halfCheckedCount / 2) / Math.max(1, this.addressCount);
  }

  listUncheckedRanges(): Range[] {
    const addresses = [...this.pendingAddresses].filter(
      (address) => this.requiresConfirmation || !this.unconfirmedAddresses.has(address),
    );
    return groupConsecutiveIntegers(sortDistinctNumbers(addresses));
  }
}
