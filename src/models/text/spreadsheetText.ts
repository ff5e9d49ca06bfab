/** Excel reads a CSV file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell that starts with one of these as a formula. The apostrophe is the escape itself. */
const ESCAPED_START_PATTERN = /^[\s=+\-@']/;

/** Returns text as a CSV cell that a spreadsheet cannot run as a formula. */
export function escapeSpreadsheetText(text: string): string {
  return ESCAPED_START_PATTERN.test(text) ? `'${text}` : text;
}

/** Reverses escapeSpreadsheetText. */
export function unescapeSpreadsheetText(cell: string): string {
  return cell.startsWith("'") ? cell.slice(1) : cell;
}
