/** A spreadsheet takes a cell that starts with one of these for a formula. The apostrophe is the escape itself. */
const ESCAPED_START_PATTERN = /^[\s=+\-@']/;

/** Returns text as a CSV cell that a spreadsheet cannot run as a formula. */
export function escapeSpreadsheetText(text: string): string {
  return ESCAPED_START_PATTERN.test(text) ? `'${text}` : text;
}

/** Reverses escapeSpreadsheetText. */
export function unescapeSpreadsheetText(cell: string): string {
  return cell.startsWith("'") ? cell.slice(1) : cell;
}
