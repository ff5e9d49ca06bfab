const DEFAULT_MAX_ITEM_COUNT = 8;

/** Returns text such as "1 register" or "2 registers". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns text such as "1, 2, 3". Beyond maxCount items, it ends with the number left out. */
export function formatList(items: (string | number)[], maxCount = DEFAULT_MAX_ITEM_COUNT): string {
  const omittedCount = items.length - maxCount;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return items.slice(0, maxCount).join(', ') + suffix;
}
