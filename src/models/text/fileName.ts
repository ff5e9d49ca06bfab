import { lightFormat } from 'date-fns/lightFormat';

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
