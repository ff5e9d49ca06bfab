import { containsRange, getEndAddress, joinRanges, type AddressRange } from './addressRange';

/** One request. Its parts ascend, and none contains another. */
export interface PlannedRead<Value> extends AddressRange {
  parts: AddressRange[];
  values: Value[];
}

export interface ReadLimits {
  /** A single value that is longer is still read whole. */
  maxQuantity: number;
  /** If false, a read crosses a gap between two values only if all its addresses are listed. */
  readAcrossGaps: boolean;
  isListed(address: number): boolean;
  /** No merged read contains the whole of one of these. */
  rejectedRanges: readonly AddressRange[];
}

/** A read takes requestMs + quantity × addressMs. */
export interface ReadCost {
  requestMs: number;
  addressMs: number;
}

/** Absorbs rounding, so that among plans of equal cost the one with the longest first read wins. */
const COST_TOLERANCE_MS = 1e-6;

/** True if an address between two of the ascending parts is not listed. */
export function hasUnlistedGap(parts: readonly AddressRange[], limits: ReadLimits): boolean {
  for (let index = 1; index < parts.length; index++) {
    for (let address = getEndAddress(parts[index - 1]); address < parts[index].address; address++) {
      if (!limits.isListed(address)) {
        return true;
      }
    }
  }
  return false;
}

/** Sorts values, and groups each one that lies inside another with that one. */
function groupNestedValues<Value extends AddressRange>(values: readonly Value[]): Value[][] {
  const sortedValues = [...values].sort(
    (first, second) => first.address - second.address || second.quantity - first.quantity,
  );
  const groups: Value[][] = [];
  for (const value of sortedValues) {
    const group = groups.at(-1);
    if (group && containsRange(group[0], value)) {
      group.push(value);
    } else {
      groups.push([value]);
    }
  }
  return groups;
}

/** Returns, for each part, the highest end address of a merged read that starts with it. */
function getEndLimits(parts: AddressRange[], limits: ReadLimits): number[] {
  const rejectedRanges = [...limits.rejectedRanges].sort(
    (first, second) => second.address - first.address,
  );
  const endLimits = new Array<number>(parts.length);
  let rejectedIndex = 0;
  let endLimit = Infinity;
  for (let index = parts.length - 1; index >= 0; index--) {
    const part = parts[index];
    while (rejectedRanges[rejectedIndex]?.address >= part.address) {
      endLimit = Math.min(endLimit, getEndAddress(rejectedRanges[rejectedIndex]) - 1);
      rejectedIndex++;
    }
    if (!limits.readAcrossGaps && hasUnlistedGap(parts.slice(index, index + 2), limits)) {
      endLimit = Math.min(endLimit, getEndAddress(part));
    }
    endLimits[index] = Math.min(endLimit, part.address + limits.maxQuantity);
  }
  return endLimits;
}

/**
 * Returns, for each part, the index of the last part in the first read of the cheapest plan from
 * there on. Dynamic programming from the end, in linear time through a sliding-window minimum.
 */
function findLastIndices(parts: AddressRange[], limits: ReadLimits, cost: ReadCost): number[] {
  const endLimits = getEndLimits(parts, limits);
  const lastIndices = new Array<number>(parts.length);
  // costMs is that of a read from address 0 to the end of parts[index], plus the plan after it.
  // From headIndex on, index descends and costMs ascends.
  const candidates: { index: number; costMs: number }[] = [];
  let headIndex = 0;
  let remainingMs = 0;
  for (let index = parts.length - 1; index >= 0; index--) {
    const costMs = getEndAddress(parts[index]) * cost.addressMs + remainingMs;
    while (
      candidates.length > headIndex &&
      candidates[candidates.length - 1].costMs > costMs + COST_TOLERANCE_MS
    ) {
      candidates.pop();
    }
    candidates.push({ index, costMs });
    while (
      candidates[headIndex].index > index &&
      getEndAddress(parts[candidates[headIndex].index]) > endLimits[index]
    ) {
      headIndex++;
    }
    const best = candidates[headIndex];
    lastIndices[index] = best.index;
    remainingMs = cost.requestMs + best.costMs - parts[index].address * cost.addressMs;
  }
  return lastIndices;
}

/** Returns the cheapest reads for the values of one table, in ascending order. No value is split. */
export function planReads<Value extends AddressRange>(
  values: readonly Value[],
  limits: ReadLimits,
  cost: ReadCost,
): PlannedRead<Value>[] {
  const groups = groupNestedValues(values);
  const allParts = groups.map(([outerValue]) => outerValue);
  const lastIndices = findLastIndices(allParts, limits, cost);
  const reads: PlannedRead<Value>[] = [];
  for (let index = 0; index < groups.length; index = lastIndices[index] + 1) {
    const endIndex = lastIndices[index] + 1;
    const parts = allParts.slice(index, endIndex);
    const { address, quantity } = joinRanges(parts);
    reads.push({ address, quantity, parts, values: groups.slice(index, endIndex).flat() });
  }
  return reads;
}
