import isEqual from 'fast-deep-equal';

import { overlapsRange } from '../../modbus/pdu/addressRange';
import { isReservedSlaveId } from '../schema/slaveId';
import {
  MAX_WRITE_RECORD_COUNT,
  type WriteHistory,
  type WriteRecord,
} from '../schema/writeHistory';

/** After a longer interval, an identical write gets a record, and so a date, of its own. */
const MAX_REPEAT_INTERVAL_MS = 5 * 60_000;
/** How many of the newest records a write may repeat: a quick message has up to 100 steps. */
const MAX_REPEAT_DISTANCE = 100;

export function countWrites(records: WriteRecord[]): number {
  return records.reduce((sum, { count }) => sum + count, 0);
}

/** Drops the oldest records beyond MAX_WRITE_RECORD_COUNT. */
export function appendRecord(history: WriteHistory, record: WriteRecord): WriteHistory {
  const records = history.records.concat(record);
  const droppedRecords = records.splice(0, Math.max(0, records.length - MAX_WRITE_RECORD_COUNT));
  return { ...history, records, droppedCount: history.droppedCount + countWrites(droppedRecords) };
}

/** A reserved slave ID can stand for any slave. A custom function code overlaps only another one. */
function haveOverlappingTargets(first: WriteRecord, second: WriteRecord): boolean {
  const slaveIds = [first.slaveId, second.slaveId];
  if (first.slaveId !== second.slaveId && !slaveIds.some(isReservedSlaveId)) {
    return false;
  }
  if (first.target === null || second.target === null) {
    return first.target === second.target;
  }
  return (
    first.target.fc === second.target.fc &&
    overlapsRange(
      { address: first.target.address, quantity: first.values.length },
      { address: second.target.address, quantity: second.values.length },
    )
  );
}

/** Returns -1 if another value was written in between, so that the records keep the order of the values. */
function findRepeatedIndex(records: WriteRecord[], record: WriteRecord): number {
  const firstIndex = Math.max(0, records.length - MAX_REPEAT_DISTANCE);
  for (let index = records.length - 1; index >= firstIndex; index--) {
    const { values, newText, ts, lastTs, count } = records[index];
    if (!haveOverlappingTargets(records[index], record)) {
      continue;
    }
    // newText abbreviates a long list, and values is empty for a custom function code.
    if (!isEqual(values, record.values) || newText !== record.newText) {
      return -1;
    }
    const isRecent = Math.abs(record.ts - lastTs) <= MAX_REPEAT_INTERVAL_MS;
    if (isRecent && isEqual(records[index], { ...record, ts, lastTs, count })) {
      return index;
    }
  }
  return -1;
}

/** Counts a repeated write in its earlier record, so that a long Repeat displaces no other write. */
export function mergeRecord(history: WriteHistory, record: WriteRecord): WriteHistory {
  const index = findRepeatedIndex(history.records, record);
  if (index < 0) {
    return appendRecord(history, record);
  }
  const records = history.records.slice();
  records[index] = { ...records[index], lastTs: record.ts, count: records[index].count + 1 };
  return { ...history, records };
}
