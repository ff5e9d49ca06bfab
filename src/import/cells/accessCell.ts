import { hasUntranslatedWord, normalizeKeyword } from './cellText';

const READ_ONLY_PATTERN = /^(r|ro|read(only)?|lesen|lecture|lectura)$/;
const WRITABLE_PATTERN =
  /^(rw|wr|w|wo|(read(and)?)?write(only)?|write?able|(lesen(und)?)?schreiben|(lecture)?ecriture|(lectura)?escritura)$/;
/** Lecture/Écriture and Lesen/Schreiben. Without the slash, LE is a byte order. */
const INITIALS_PATTERN = /^L ?\/ ?[EÉS]$/i;

export const YES_PATTERN = /^(yes|y|true|1|x|ja|wahr)$/;
export const NO_PATTERN = /^(no|n|false|0|nein|falsch)$/;

export function isAccessCell(cell: string): boolean {
  const keyword = normalizeKeyword(cell);
  return (
    (READ_ONLY_PATTERN.test(keyword) || WRITABLE_PATTERN.test(keyword)) &&
    !hasUntranslatedWord(cell)
  );
}

/** W alone does not count, because some vendors write it for read and write. */
export function isWriteOnlyCell(cell: string): boolean {
  return /^(w\/?o|write[ _-]?only|只写)$/i.test(cell);
}

/** True only if cell says so. What "yes" means depends on headerKeyword. */
export function isWritableCell(cell: string, headerKeyword: string): boolean {
  const keyword = normalizeKeyword(cell);
  if (headerKeyword.includes('readonly')) {
    return NO_PATTERN.test(keyword);
  }
  return (
    (WRITABLE_PATTERN.test(keyword) && !hasUntranslatedWord(cell)) ||
    INITIALS_PATTERN.test(cell) ||
    (/^(is)?writ/.test(headerKeyword) && YES_PATTERN.test(keyword))
  );
}
