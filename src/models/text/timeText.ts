import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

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
    return prefix + String(Math.floor(epochMs) % 1000).padStart(3, '0') + suffix;
  };
}

/** Returns the local time as HH:mm:ss. */
export function formatTime(epochMs: number): string {
  return lightFormat(epochMs, 'HH:mm:ss');
}

/** Returns the local time as HH:mm:ss.SSS. */
export const formatTimestamp = createTimestampFormatter('HH:mm:ss.SSS');

/** Every line of a recording or a capture starts with this time, which has the UTC offset. */
export const formatIsoTime = createTimestampFormatter("yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/** Returns the local date and time as yyyy-MM-dd HH:mm:ss. */
export function formatDateTime(epochMs: number): string {
  return lightFormat(epochMs, 'yyyy-MM-dd HH:mm:ss');
}

/** Returns text such as "0.4 s", "45 s", "2 min 5 s" or "26 h 3 min". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 60) {
    return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  }
  if (minutes > 0) {
    return `${minutes} min ${seconds % 60} s`;
  }
  return `${durationMs < 1000 ? Math.round(durationMs / 100) / 10 : seconds} s`;
}
