/** The last chunk is shorter if chunkLength does not divide items.length. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
