import { format } from 'date-fns/format';

/**
 * Returns a formatter for a date-fns pattern that contains SSS. Formatting a date costs more than
 * the rest of a log line, so it reuses all but the milliseconds while the second stays the same.
 */
export function createTimestampFormatter(pattern: string): (epochMs: number) => string {
  let cachedSecond = NaN;
  let prefix = '';
  let suffix = '';
  return (epochMs) => {
    const second = Math.floor(epochMs / 1000);
    if (second !== cachedSecond) {
      cachedSecond = second;
      [prefix, suffix] = format(epochMs, pattern.replace('SSS', '|')).split('|');
    }
    return prefix + String(epochMs % 1000).padStart(3, '0') + suffix;
  };
}
