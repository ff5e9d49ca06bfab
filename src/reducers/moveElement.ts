/** Returns a copy in which items[index] has moved by offset, but not past either end. */
export function moveElement<Item>(items: readonly Item[], index: number, offset: number): Item[] {
  const movedItems = [...items];
  const removedItems = movedItems.splice(index, 1);
  movedItems.splice(Math.max(0, index + offset), 0, ...removedItems);
  return movedItems;
}
