/** Replaces the element that has item's id, or appends item. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

/** Returns a copy that has item at index. */
export function insertElement<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns a copy in which items[index] has moved by offset, but not past either end. */
export function moveElement<Item>(items: readonly Item[], index: number, offset: number): Item[] {
  const movedItems = [...items];
  const removedItems = movedItems.splice(index, 1);
  movedItems.splice(Math.max(0, index + offset), 0, ...removedItems);
  return movedItems;
}

/** The last chunk is shorter if chunkLength does not divide items.length. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** The groups are in the order of their first items, and each keeps the order of items. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Keeps the first of several equal items. It compares every pair, so items must be few. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  areEqual: (first: Item, second: Item) => boolean,
): Item[] {
  return items.filter((item, index) => items.findIndex((other) => areEqual(item, other)) === index);
}

/** Returns set without keys if it has all of them, and otherwise with them. */
export function toggleKeys<Key>(set: ReadonlySet<Key>, keys: Key[]): Set<Key> {
  const result = new Set(set);
  const hasAll = keys.every((key) => set.has(key));
  keys.forEach((key) => (hasAll ? result.delete(key) : result.add(key)));
  return result;
}
