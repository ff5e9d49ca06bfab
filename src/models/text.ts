import { lightFormat } from 'date-fns/lightFormat';

/** Returns text such as "1 register" or "2 registers". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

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

const MAX_FILE_TITLE_LENGTH = 40;

/** Returns a name that any file system takes, such as "Boiler-room-2027-01-07-142501.csv". */
export function createFileName(title: string, epochMs: number, extension: string): string {
  const words =
    [...title]
      .slice(0, MAX_FILE_TITLE_LENGTH)
      .join('')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...words, lightFormat(epochMs, 'yyyy-MM-dd-HHmmss')].join('-')}.${extension}`;
}
