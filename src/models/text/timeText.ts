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
