export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const ROW_LIMIT_ERROR = `This file has more than ${MAX_IMPORT_ROW_COUNT} rows. Split it into smaller files.`;
