import { sortDistinctNumbers } from '../lists/numberLists';
import { parseSlaveId } from '../schema/slaveId';
import type { ParseResult } from '../text/parseResult';

const SYNTAX_ERROR = 'Enter one ID, or several such as 1-8, 12';

/** Parses text such as "1-8, 12" to distinct IDs in ascending order. */
export function parseSlaveIdList(text: string, allowsReservedIds: boolean): ParseResult<number[]> {
  const items = text.replace(/\s*[-–−]\s*/g, '-').match(/[^\s,;]+/g) ?? [];
  const slaveIds = new Set<number>();
  for (const item of items) {
    const [, firstText, lastText = firstText] = /^(\w+)(?:-(\w+))?$/.exec(item) ?? [];
    if (firstText === undefined) {
      return { error: SYNTAX_ERROR };
    }
    const first = parseSlaveId(firstText, allowsReservedIds);
    const last = parseSlaveId(lastText, allowsReservedIds);
    if (first.error !== undefined) {
      return first;
    }
    if (last.error !== undefined) {
      return last;
    }
    if (first.value > last.value) {
      return { error: `Write the lower ID first: ${last.value}-${first.value}` };
    }
    for (let slaveId = first.value; slaveId <= last.value; slaveId++) {
      slaveIds.add(slaveId);
    }
  }
  return slaveIds.size > 0 ? { value: sortDistinctNumbers(slaveIds) } : { error: SYNTAX_ERROR };
}
