export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_UNPACKED_WORKBOOK_SIZE_MB = 20;
export const MAX_IMPORT_ROW_COUNT = 20_000;
/** The largest map of the mbmap library has 21,530 registers. */
export const MAX_JSON_REGISTER_COUNT = 30_000;
/** Includes empty lines and the line breaks inside cells. */
export const MAX_IMPORT_LINE_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;

export const ROW_LIMIT_ERROR = `This file has more than ${MAX_IMPORT_ROW_COUNT} rows. Split it into smaller files.`;
