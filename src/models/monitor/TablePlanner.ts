import {
  containsRange,
  getRangeKey,
  hasUnlistedGap,
  planReads,
  type AddressRange,
  type PlannedRead,
  type ReadLimits,
} from '../../modbus/pdu/readPlan';
import { isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { Refusal } from './locateRefusal';
import type { PolledTable, PolledValue } from './pollPlan';

/** A read that was accepted before is split only after this many consecutive refusals. */
const MAX_REFUSAL_COUNT = 3;
/** Such a read is tried whole again after this time, because the cause was probably temporary. */
const TEMPORARY_REFUSAL_LIFETIME_MS = 60000;
/** This many refusals of one cause, with no counterexample, become a limit for the whole table. */
const RULE_REFUSAL_COUNT = 3;
/** An exception costs no timeout, so more gaps are worth trying on a slave that refuses with one. */
const GAP_RULE_EXCEPTION_COUNT = 10;

interface ConfirmedRefusal extends Refusal {
  /** An exception, or a timeout if the slave refuses by silence. */
  result: ReadResult;
  expiresAtMs: number;
}

export interface PolledRead extends PlannedRead<PolledValue> {
  table: PolledTable;
  /** If this is the read of one value that the slave is known to refuse, how it refused. */
  knownRefusal: ReadResult | null;
}

/** True if read is that of a value which the slave is known to refuse by silence. */
export function isIgnoredRead({ knownRefusal }: PolledRead): boolean {
  return knownRefusal !== null && isUnanswered(knownRefusal);
}

/** Remembers what one table of a slave accepts and refuses, and plans reads accordingly. */
export class TablePlanner {
  /** Both maps are keyed by getRangeKey. */
  private readonly refusals = new Map<string, ConfirmedRefusal>();
  /** For each read that was ever accepted, its refusals since then. */
  private readonly refusalCounts = new Map<string, number>();
  private longestMergedQuantity = 0;
  private hasAcceptedGap = false;

  /** Returns the cheapest reads that avoid every known refusal, and then one for each refused value. */
  planReads(table: PolledTable, nowMs: number): PolledRead[] {
    const refusedReads = new Map<ConfirmedRefusal, PolledRead>();
    const readableValues: PolledValue[] = [];
    for (const value of table.values) {
      const refusal = this.refusals.get(getRangeKey(value));
      if (refusal?.cause === 'value') {
        const { address, quantity, result: knownRefusal } = refusal;
        const values = [...(refusedReads.get(refusal)?.values ?? []), value];
        refusedReads.set(refusal, {
          address,
          quantity,
          parts: [value],
          values,
          table,
          knownRefusal,
        });
      } else {
        readableValues.push(value);
      }
    }
    const reads = planReads(readableValues, this.restrictLimits(table.limits, nowMs), table.cost);
    return [
      ...reads.map((read) => ({ ...read, table, knownRefusal: null })),
      ...refusedReads.values(),
    ];
  }

  /** True if the slave is known neither to accept read nor to refuse it. */
  isUntried(read: PolledRead): boolean {
    return read.knownRefusal === null && !this.refusalCounts.has(getRangeKey(read));
  }

  /** range is read, or a part of it. */
  recordAcceptance(read: PolledRead, range: AddressRange = read): void {
    const key = getRangeKey(range);
    if (!this.refusalCounts.has(key)) {
      const parts = read.parts.filter((part) => containsRange(range, part));
      if (parts.length > 1) {
        this.longestMergedQuantity = Math.max(this.longestMergedQuantity, range.quantity);
        this.hasAcceptedGap ||= hasUnlistedGap(parts, read.table.limits);
      }
    }
    this.refusalCounts.set(key, 0);
    this.refusals.delete(key);
  }

  countRefusal(read: PolledRead): void {
    const key = getRangeKey(read);
    const count = this.refusalCounts.get(key);
    if (count !== undefined) {
      this.refusalCounts.set(key, count + 1);
    }
  }

  /** True if read, which was just refused, should be searched for the cause. */
  needsSearch(read: PolledRead): boolean {
    const refusalCount = this.refusalCounts.get(getRangeKey(read)) ?? 0;
    return this.isUntried(read) || refusalCount >= MAX_REFUSAL_COUNT;
  }

  /** refusal explains why read was refused, and result is that of reading its range. */
  addRefusal(read: PolledRead, refusal: Refusal, result: ReadResult, nowMs: number): void {
    // A refused value needs no expiry, because its own read shows when it is accepted again.
    const isPermanent = refusal.cause === 'value' || this.isUntried(read);
    const expiresAtMs = isPermanent ? Infinity : nowMs + TEMPORARY_REFUSAL_LIFETIME_MS;
    this.refusalCounts.delete(getRangeKey(read));
    this.refusalCounts.delete(getRangeKey(refusal));
    this.refusals.set(getRangeKey(refusal), { ...refusal, result, expiresAtMs });
  }

  private restrictLimits(limits: ReadLimits, nowMs: number): ReadLimits {
    const refusals = [...this.refusals.values()].filter(({ expiresAtMs }) => expiresAtMs > nowMs);
    const gaps = refusals.filter(({ cause }) => cause === 'gap');
    const silentGaps = gaps.filter(({ result }) => isUnanswered(result));
    const refusesGaps =
      !this.hasAcceptedGap &&
      (silentGaps.length >= RULE_REFUSAL_COUNT || gaps.length >= GAP_RULE_EXCEPTION_COUNT);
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
      ...limits,
      maxQuantity: Math.min(limits.maxQuantity, ...quantityLimits),
      readAcrossGaps: limits.readAcrossGaps && !refusesGaps,
      refusedRanges: refusals.map((refusal) =>
        refusal.splitAddress === undefined
          ? refusal
          : { address: refusal.splitAddress - 1, quantity: 2 },
      ),
    };
  }
}
