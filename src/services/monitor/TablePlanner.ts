import {
  containsRange,
  getRangeKey,
  type AddressRange,
  type TableRange,
} from '../../modbus/pdu/addressRange';
import { ILLEGAL_REQUEST_CODES } from '../../modbus/pdu/exceptions';
import {
  hasUnlistedGap,
  planReads,
  type PlannedRead,
  type ReadLimits,
} from '../../modbus/pdu/readPlan';
import {
  isPossibleRejection,
  isSameRejection,
  isUnanswered,
  type ReadResult,
} from '../../modbus/pdu/readResult';
import { hasExceptionCode } from '../../modbus/pdu/result';
import type { PolledTable, PolledValue } from '../../models/monitor/pollPlan';
import type { Rejection } from './locateRejection';

/** A read that was accepted before is split only after this many consecutive rejections. */
const MAX_REJECTION_COUNT = 3;
/** Such a read is tried whole again after this time, because the cause was probably temporary. */
const TEMPORARY_REJECTION_LIFETIME_MS = 60000;
/** This many rejections of one cause, with no counterexample, become a limit for the whole table. */
const RULE_REJECTION_COUNT = 3;
/** An exception costs no timeout, so more gaps are tried on a slave that rejects with one. */
const GAP_RULE_EXCEPTION_COUNT = 10;

interface ConfirmedRejection extends Rejection {
  /** An exception, or a timeout if the slave rejects by silence. */
  result: ReadResult;
  expiresAtMs: number;
}

export interface PolledRead extends PlannedRead<PolledValue> {
  table: PolledTable;
  /** If this is the read of one value that the slave is known to reject, how it rejected. */
  knownRejection: ReadResult | null;
}

/** range is read, or a part of it. */
export function getTableRange(read: PolledRead, range: AddressRange = read): TableRange {
  return { fc: read.table.fc, address: range.address, quantity: range.quantity };
}

/** True if read is that of a value which the slave is known to reject by silence. */
export function isSilentlyRejectedRead({ knownRejection }: PolledRead): boolean {
  return knownRejection !== null && isUnanswered(knownRejection);
}

/** True for an exception of the slave, such as 04, that does not blame the request. */
function isDeviceFailure(rejection: ReadResult): boolean {
  return !isUnanswered(rejection) && !hasExceptionCode(rejection, ILLEGAL_REQUEST_CODES);
}

/** Remembers what one table of a slave accepts and rejects, and plans reads accordingly. */
export class TablePlanner {
  /** Both maps are keyed by getRangeKey. */
  private readonly rejections = new Map<string, ConfirmedRejection>();
  /** For each read that was ever accepted, its rejections since then. */
  private readonly rejectionCounts = new Map<string, number>();
  private longestMergedQuantity = 0;
  private hasAcceptedGap = false;

  /** Returns the cheapest reads that avoid every known rejection, and then one for each rejected value. */
  planReads(table: PolledTable, nowMs: number): PolledRead[] {
    const rejectedReads = new Map<ConfirmedRejection, PolledRead>();
    const readableValues: PolledValue[] = [];
    for (const value of table.values) {
      const rejection = this.rejections.get(getRangeKey(value));
      if (rejection?.cause === 'value') {
        const { address, quantity, result: knownRejection } = rejection;
        const values = [...(rejectedReads.get(rejection)?.values ?? []), value];
        rejectedReads.set(rejection, {
          address,
          quantity,
          parts: [value],
          values,
          table,
          knownRejection,
        });
      } else {
        readableValues.push(value);
      }
    }
    const reads = planReads(readableValues, this.restrictLimits(table.limits, nowMs), table.cost);
    return [
      ...reads.map((read) => ({ ...read, table, knownRejection: null })),
      ...rejectedReads.values(),
    ];
  }

  /** True if the slave is known neither to accept read nor to reject it. */
  isUntried(read: PolledRead): boolean {
    return read.knownRejection === null && !this.rejectionCounts.has(getRangeKey(read));
  }

  /** range is read, or a part of it. */
  recordAcceptance(read: PolledRead, range: AddressRange = read): void {
    const key = getRangeKey(range);
    if (!this.rejectionCounts.has(key)) {
      const parts = read.parts.filter((part) => containsRange(range, part));
      if (parts.length > 1) {
        this.longestMergedQuantity = Math.max(this.longestMergedQuantity, range.quantity);
        this.hasAcceptedGap ||= hasUnlistedGap(parts, read.table.limits);
      }
    }
    this.rejectionCounts.set(key, 0);
    this.rejections.delete(key);
  }

  /**
   * If result differs from the known rejection of read, a lost response or a device failure may have
   * misled the search, so its value is planned like any other again.
   */
  recordRejection(read: PolledRead, result: ReadResult): void {
    const { knownRejection } = read;
    const key = getRangeKey(read);
    const count = this.rejectionCounts.get(key);
    if (count !== undefined) {
      this.rejectionCounts.set(key, count + 1);
    }
    if (knownRejection && isPossibleRejection(result) && !isSameRejection(knownRejection, result)) {
      this.rejections.delete(key);
    }
    if (
      knownRejection &&
      isDeviceFailure(knownRejection) &&
      hasExceptionCode(result, ILLEGAL_REQUEST_CODES)
    ) {
      this.clearDeviceFailures();
    }
  }

  /** True if read, which was just rejected, should be searched for the cause. */
  needsSearch(read: PolledRead): boolean {
    const rejectionCount = this.rejectionCounts.get(getRangeKey(read)) ?? 0;
    return this.isUntried(read) || rejectionCount >= MAX_REJECTION_COUNT;
  }

  /** rejection explains why read was rejected, and result is that of reading its range. */
  addRejection(read: PolledRead, rejection: Rejection, result: ReadResult, nowMs: number): void {
    // A rejected value needs no expiry, because its own read shows when it is accepted again.
    const isPermanent = rejection.cause === 'value' || this.isUntried(read);
    const expiresAtMs = isPermanent ? Infinity : nowMs + TEMPORARY_REJECTION_LIFETIME_MS;
    this.rejectionCounts.delete(getRangeKey(read));
    this.rejectionCounts.delete(getRangeKey(rejection));
    this.rejections.set(getRangeKey(rejection), { ...rejection, result, expiresAtMs });
  }

  /** They are cleared together, because a value may be readable only with a neighbour that is due later. */
  private clearDeviceFailures(): void {
    for (const [key, { result }] of this.rejections) {
      if (isDeviceFailure(result)) {
        this.rejections.delete(key);
      }
    }
  }

  private restrictLimits(limits: ReadLimits, nowMs: number): ReadLimits {
    const rejections = [...this.rejections.values()].filter(
      ({ expiresAtMs }) => expiresAtMs > nowMs,
    );
    const gaps = rejections.filter(({ cause }) => cause === 'gap');
    const silentGaps = gaps.filter(({ result }) => isUnanswered(result));
    const rejectsGaps =
      !this.hasAcceptedGap &&
      (silentGaps.length >= RULE_REJECTION_COUNT || gaps.length >= GAP_RULE_EXCEPTION_COUNT);
    const longPairs = rejections.filter(
      ({ cause, quantity }) => cause === 'boundary' && quantity > this.longestMergedQuantity,
    );
    const tooLongRanges = [
      ...rejections.filter(({ cause }) => cause === 'length'),
      ...(longPairs.length >= RULE_REJECTION_COUNT ? longPairs : []),
    ];
    // The next lower even quantity, for meters that reject an odd one.
    const quantityLimits = tooLongRanges.map(({ quantity }) => quantity - 2 + (quantity % 2));
    return {
      ...limits,
      maxQuantity: Math.min(limits.maxQuantity, ...quantityLimits),
      readAcrossGaps: limits.readAcrossGaps && !rejectsGaps,
      rejectedRanges: rejections.map((rejection) =>
        rejection.splitAddress === undefined
          ? rejection
          : { address: rejection.splitAddress - 1, quantity: 2 },
      ),
    };
  }
}
