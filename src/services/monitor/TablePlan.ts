import {
  containsRange,
  getGapLength,
  planReads,
  type AddressRange,
  type PlannedRead,
  type ReadLimits,
} from '../../modbus/pdu/readPlan';
import type { ReadFunctionCode } from '../../modbus/pdu/request';
import type { PolledTable, PolledValue } from '../../models/monitor/pollPlan';
import type { Refusal } from './locateRefusal';

/** A read that was accepted before is split only after this many consecutive refusals. */
const MAX_REFUSAL_COUNT = 3;
/** This many refusals of one cause, with no counterexample, become a limit for the whole table. */
const RULE_REFUSAL_COUNT = 3;

export type PolledRead = PlannedRead<PolledValue>;

interface ConfirmedRefusal extends Refusal {
  /** The slave refused by silence, so each attempt costs a timeout. */
  isSilent: boolean;
  expiresAtMs: number;
}

export function getRangeKey({ address, quantity }: AddressRange): string {
  return `${address}+${quantity}`;
}

/** The reads of one table: the cheapest plan that avoids everything the slave is known to refuse. */
export class TablePlan {
  readonly fc: ReadFunctionCode;
  /** Sent in every cycle. A value that gets an exception has a read of its own, at the end. */
  reads: PolledRead[] = [];
  /** One for each value that the slave does not answer. */
  ignoredReads: PolledRead[] = [];

  /** Both maps are keyed by getRangeKey. */
  private readonly refusals = new Map<string, ConfirmedRefusal>();
  /** For each read that was ever accepted, its refusals since then. */
  private readonly refusalCounts = new Map<string, number>();
  private longestMergedQuantity = 0;
  private hasAcceptedGap = false;

  constructor(private readonly table: PolledTable) {
    this.fc = table.fc;
    this.updateReads();
  }

  wasAccepted(read: PolledRead): boolean {
    return this.refusalCounts.has(getRangeKey(read));
  }

  isKnownRefusal(read: PolledRead): boolean {
    return this.refusals.has(getRangeKey(read));
  }

  /** range is read, or a part of it. */
  recordAcceptance(read: PolledRead, range: AddressRange = read): void {
    const key = getRangeKey(range);
    if (!this.refusalCounts.has(key)) {
      const parts = read.parts.filter((part) => containsRange(range, part));
      if (parts.length > 1) {
        this.longestMergedQuantity = Math.max(this.longestMergedQuantity, range.quantity);
        this.hasAcceptedGap ||= parts
          .slice(1)
          .some((part, index) => getGapLength(parts[index], part) > 0);
      }
    }
    this.refusalCounts.set(key, 0);
    if (this.refusals.delete(key)) {
      this.updateReads();
    }
  }

  /** Returns true if the cause should be located now. */
  countRefusal(read: PolledRead): boolean {
    const key = getRangeKey(read);
    const count = this.refusalCounts.get(key);
    if (count === undefined) {
      return !this.refusals.has(key);
    }
    this.refusalCounts.set(key, count + 1);
    return count + 1 >= MAX_REFUSAL_COUNT;
  }

  /** refusal explains why read was refused. */
  addRefusal(read: PolledRead, refusal: ConfirmedRefusal): void {
    this.refusalCounts.delete(getRangeKey(read));
    this.refusalCounts.delete(getRangeKey(refusal));
    this.refusals.set(getRangeKey(refusal), refusal);
    this.updateReads();
  }

  removeExpiredRefusals(nowMs: number): void {
    const expired = [...this.refusals.values()].filter(({ expiresAtMs }) => expiresAtMs <= nowMs);
    if (expired.length > 0) {
      expired.forEach((refusal) => this.refusals.delete(getRangeKey(refusal)));
      this.updateReads();
    }
  }

  private getLimits(): ReadLimits {
    const { limits } = this.table;
    const refusals = [...this.refusals.values()];
    const silentGaps = refusals.filter(({ cause, isSilent }) => cause === 'gap' && isSilent);
    const refusesGaps = !this.hasAcceptedGap && silentGaps.length >= RULE_REFUSAL_COUNT;
    const longPairs = refusals.filter(
      ({ cause, quantity }) => cause === 'boundary' && quantity > this.longestMergedQuantity,
    );
    const tooLongRanges = [
      ...refusals.filter(({ cause }) => cause === 'length'),
      ...(longPairs.length >= RULE_REFUSAL_COUNT ? longPairs : []),
    ];
    // The next lower even quantity, for meters that refuse an odd one.
    const quantityLimits = tooLongRanges.map(({ quantity }) => quantity - 2 + (quantity % 2));
    return {
      maxQuantity: Math.min(limits.maxQuantity, ...quantityLimits),
      readAcrossGaps: limits.readAcrossGaps && !refusesGaps,
      refusedRanges: refusals.map(({ splitAddress, ...range }) =>
        splitAddress === undefined ? range : { address: splitAddress - 1, quantity: 2 },
      ),
    };
  }

  private updateReads(): void {
    const refusedReads = new Map<string, PolledRead & { isSilent: boolean }>();
    for (const [key, refusal] of this.refusals) {
      if (refusal.cause === 'value') {
        refusedReads.set(key, { ...refusal, parts: [refusal], values: [] });
      }
    }
    const readableValues: PolledValue[] = [];
    for (const value of this.table.values) {
      const refusedRead = refusedReads.get(getRangeKey(value));
      if (refusedRead) {
        refusedRead.values.push(value);
      } else {
        readableValues.push(value);
      }
    }
    const separateReads = [...refusedReads.values()];
    this.reads = [
      ...planReads(readableValues, this.getLimits(), this.table.cost),
      ...separateReads.filter(({ isSilent }) => !isSilent),
    ];
    this.ignoredReads = separateReads.filter(({ isSilent }) => isSilent);
  }
}
