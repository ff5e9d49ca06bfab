import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local time as HH:mm:ss. */
export function formatTime(epochMs: number): string {
  return lightFormat(epochMs, 'HH:mm:ss');
}

/** Returns the local time as HH:mm:ss.SSS. */
export function formatTimestamp(epochMs: number): string {
  return lightFormat(epochMs, 'HH:mm:ss.SSS');
}

/** Returns the local date and time as yyyy-MM-dd HH:mm:ss. */
export function formatDateTime(epochMs: number): string {
  return lightFormat(epochMs, 'yyyy-MM-dd HH:mm:ss');
}
