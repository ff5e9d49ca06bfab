import { groupConsecutiveIntegers, sortDistinctNumbers } from '../lists/numberLists';

/** Returns text such as "1–8, 12". slaveIds may be unordered and have repeats. */
export function formatSlaveIds(slaveIds: number[]): string {
  const ranges = groupConsecutiveIntegers(sortDistinctNumbers(slaveIds));
  const rangeTexts = ranges.map(({ min, max }) => (min === max ? min : `${min}–${max}`));
  return rangeTexts.join(', ');
}

/** Returns text such as "Slave 3" or "Slaves 1–8, 12". */
export function describeSlaves(slaveIds: number[]): string {
  return `${new Set(slaveIds).size === 1 ? 'Slave' : 'Slaves'} ${formatSlaveIds(slaveIds)}`;
}

/** Returns text such as "Acting as slave 1". If the IDs are too long for the status bar, it gives their count. */
export function describeServedSlaves(slaveIds: number[]): string {
  const isShort = formatSlaveIds(slaveIds).length <= '100–200'.length;
  return `Acting as ${isShort ? describeSlaves(slaveIds).toLowerCase() : `${slaveIds.length} slaves`}`;
}
