export const SAMPLE_SIZE = 200;

/** Returns evenly spread row indices, so that detection takes the same time for any rowCount. */
export function getSampleIndices(rowCount: number): number[] {
  const length = Math.min(rowCount, SAMPLE_SIZE);
  return Array.from({ length }, (_, index) => Math.floor((index * rowCount) / length));
}
