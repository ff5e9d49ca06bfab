import type { LinkChange, WriteStatus } from '../schema/linkChange';
import { formatCount } from '../text/countText';
import type { Difference } from './comparison';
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
