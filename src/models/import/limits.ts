export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_IMPORT_ROW_COUNT = 20_000;

const BYTES_PER_MB = 1024 * 1024;

export const ROW_LIMIT_ERROR = `This file has more than ${MAX_IMPORT_ROW_COUNT} rows. Split it into smaller files.`;

/** Returns the refusal, in the user's words, or null if sizeBytes is within maxSizeMb. */
export function findFileSizeError(sizeBytes: number, maxSizeMb: number): string | null {
  return sizeBytes > maxSizeMb * BYTES_PER_MB
    ? `This file is larger than the limit of ${maxSizeMb} MB.`
    : null;
}
