/** Replaces the element that has item's id, or appends item. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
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
