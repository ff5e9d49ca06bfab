import { formatCount } from '../text/countText';
import type { LogEntry } from './logEntry';

/** Joins an earlier and a later state of one log. A warning stands for the lines that neither has. */
export function joinEntries(
  earlierEntries: readonly LogEntry[],
  laterEntries: readonly LogEntry[],
): readonly LogEntry[] {
  const firstLater = laterEntries.at(0);
  if (firstLater === undefined) {
    return earlierEntries;
  }
  const prefix = earlierEntries.filter(({ id }) => id < firstLater.id);
  const lastEarlier = prefix.at(-1);
  if (lastEarlier && lastEarlier.id + 1 < firstLater.id) {
    prefix.push({
      id: firstLater.id - 1,
      ts: lastEarlier.ts,
      dir: 'info',
      bytes: '',
      note: `The log limit dropped ${formatCount(firstLater.id - lastEarlier.id - 1, 'line')} here`,
      isWarning: true,
      isGap: true,
    });
  }
  return prefix.concat(laterEntries);
}
