import {
  containsRange,
  getEndAddress,
  getGapLength,
  joinRanges,
  type AddressRange,
} from '../../modbus/pdu/addressRange';

/** How many of a read's widest gaps are tried before the general search. */
const CANDIDATE_GAP_COUNT = 3;

/** A short range that a slave rejects, and the cause of the rejection. */
export interface Rejection extends AddressRange {
  /** gap and boundary: two neighbours that it accepts separately, with or without addresses between. */
  cause: 'value' | 'gap' | 'boundary' | 'length';
  /** For gap and boundary: the end address of the first neighbour. No merged read should cross it. */
  splitAddress?: number;
}

type RejectionPredicate = (range: AddressRange) => Promise<boolean>;

/**
 * Returns the neighbours around the widest gaps, which are the most likely to be unmapped. The
 * narrowest gap comes first, because it shows whether the slave accepts any gap.
 */
function selectCandidatePairs(parts: AddressRange[]): AddressRange[][] {
  const pairs = parts
    .slice(1)
    .map((part, index) => ({ pair: [parts[index], part], gap: getGapLength(parts[index], part) }))
    .filter(({ gap }) => gap > 0)
    .sort((first, second) => second.gap - first.gap)
    .map(({ pair }) => pair);
  return [...pairs.slice(-1), ...pairs.slice(0, -1).slice(0, CANDIDATE_GAP_COUNT)];
}

/** Joins one-register parts at addresses 2n and 2n + 1, because some meters reject an odd address or quantity. */
export function joinEvenPairs(parts: AddressRange[]): AddressRange[] {
  const units: AddressRange[] = [];
  for (const part of parts) {
    const joined = joinRanges([units.at(-1) ?? part, part]);
    if (part.quantity === 1 && joined.quantity === 2 && joined.address % 2 === 0) {
      units[units.length - 1] = joined;
    } else {
      units.push(part);
    }
  }
  return units;
}

/** Grows from the short end, because an accepted read is quick and a rejected one may cost a timeout. */
async function findShortestRejectedPrefix(
  parts: AddressRange[],
  isRejected: RejectionPredicate,
): Promise<AddressRange[]> {
  let acceptedCount = 0;
  let rejectedCount = parts.length;
  while (rejectedCount - acceptedCount > 1) {
    const middleCount = Math.floor((acceptedCount + rejectedCount) / 2);
    const count = Math.min(Math.max(1, 2 * acceptedCount), middleCount);
    if (await isRejected(joinRanges(parts.slice(0, count)))) {
      rejectedCount = count;
    } else {
      acceptedCount = count;
    }
  }
  return parts.slice(0, rejectedCount);
}

async function searchParts(
  parts: AddressRange[],
  isRejected: RejectionPredicate,
): Promise<Rejection> {
  const prefix = await findShortestRejectedPrefix(parts, isRejected);
  const lastRange = joinRanges(prefix.slice(-1));
  if (prefix.length === 1 || (await isRejected(lastRange))) {
    return { ...lastRange, cause: 'value' };
  }
  const [first, second] = prefix.slice(-2);
  const pairRange = joinRanges([first, second]);
  if (prefix.length === 2 || (await isRejected(pairRange))) {
    const cause = getGapLength(first, second) > 0 ? 'gap' : 'boundary';
    return { ...pairRange, cause, splitAddress: getEndAddress(first) };
  }
  return { ...joinRanges(prefix), cause: 'length' };
}

/** Finds one reason why the read of parts was rejected. It only tests whole values inside that read. */
export async function locateRejection(
  parts: AddressRange[],
  isRejected: RejectionPredicate,
): Promise<Rejection> {
  let candidates = joinEvenPairs(parts);
  for (const pair of candidates.length > 2 ? selectCandidatePairs(candidates) : []) {
    if (await isRejected(joinRanges(pair))) {
      candidates = pair;
      break;
    }
  }
  const rejection = await searchParts(candidates, isRejected);
  if (rejection.cause !== 'value') {
    return rejection;
  }
  // The rejected unit may be two values that joinEvenPairs joined.
  return searchParts(
    parts.filter((part) => containsRange(rejection, part)),
    isRejected,
  );
}
