import { groupByKey } from '../lists/itemLists';
import { LINK_ROLES, type LinkChange, type WriteStatus } from '../schema/linkChange';
import { formatCount } from '../text/countText';
import type { Difference } from './comparison';
import { getExponentKey, listAddressKeys } from './sharedWords';
import type { TaskFailure } from './taskFailure';

/** The statuses that need the user's attention come first. */
const STATUS_ORDER: WriteStatus[] = ['unconfirmed', 'notWritten', 'written'];

export interface WriteSeries {
  status: 'writing' | 'ended';
  slaveId: number;
  /** They are in the order in which they are written. */
  differences: Difference[];
  /** It has one status for each difference attempted so far. The LinkChange holds those of link values. */
  writeStatuses: WriteStatus[];
  /** The record of the writes of the slave ID and serial settings, if the series reached them. */
  linkChangeId: string | null;
  failure: TaskFailure | null;
}

interface WriteRow {
  difference: Difference;
  status: WriteStatus;
}

/**
 * An exponent directly precedes its values, which are encoded with it and are wrong in between.
 * Commands follow the plain values, on which they may act. The slave ID and serial settings come last.
 */
export function sortForWriting(differences: Difference[]): Difference[] {
  const valuesByExponentKey = groupByKey(
    differences.filter(({ linkValue }) => linkValue === null),
    ({ register }) => getExponentKey(register),
  );
  const listScaledValues = ({ register }: Difference): Difference[] =>
    listAddressKeys(register).flatMap((key) => valuesByExponentKey.get(key) ?? []);
  const scaledDifferences = new Set(differences.flatMap(listScaledValues));
  function getRank(difference: Difference): number {
    if (difference.linkValue !== null) {
      return 5 + LINK_ROLES.indexOf(difference.linkValue.role);
    }
    const scaledValues = listScaledValues(difference);
    if (scaledValues.length > 0) {
      return scaledValues.some(({ needsExplicitSelection }) => needsExplicitSelection) ? 2 : 0;
    }
    if (difference.needsExplicitSelection) {
      return 4;
    }
    // A scaled value ranks after every exponent, so its first occurrence below follows its own.
    return scaledDifferences.has(difference) ? 3 : 1;
  }
  const sortByRank = (items: Difference[]): Difference[] =>
    [...items].sort((first, second) => getRank(first) - getRank(second));
  const sequence = sortByRank(differences).flatMap((item) => [
    item,
    ...sortByRank(listScaledValues(item)),
  ]);
  return [...new Set(sequence)];
}

export function listWriteRows(series: WriteSeries, linkChange?: LinkChange): WriteRow[] {
  const rows = series.differences.map((difference, index) => {
    const linkWrite = linkChange?.writes.find(({ role }) => role === difference.linkValue?.role);
    return {
      difference,
      status: series.writeStatuses.at(index) ?? linkWrite?.status ?? 'notWritten',
    };
  });
  return series.status === 'writing'
    ? rows
    : STATUS_ORDER.flatMap((status) => rows.filter((row) => row.status === status));
}

/** Returns text such as "3 of 10 values written, 1 not confirmed". */
export function summarizeWrites(rows: WriteRow[]): string {
  const countRows = (status: WriteStatus): number =>
    rows.filter((row) => row.status === status).length;
  const unconfirmedCount = countRows('unconfirmed');
  const suffix = unconfirmedCount > 0 ? `, ${unconfirmedCount} not confirmed` : '';
  return `${countRows('written')} of ${formatCount(rows.length, 'value')} written${suffix}`;
}
