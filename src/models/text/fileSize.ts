const BYTES_PER_MB = 1024 * 1024;

/** Returns the error, in the user's words, or null if sizeBytes is within maxSizeMb. */
export function findFileSizeError(sizeBytes: number, maxSizeMb: number): string | null {
  return sizeBytes > maxSizeMb * BYTES_PER_MB
    ? `This file is larger than the limit of ${maxSizeMb} MB.`
    : null;
}
