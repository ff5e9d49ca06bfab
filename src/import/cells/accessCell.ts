import { hasUntranslatedWord, normalizeKeyword } from './cellText';

/** The keywords of "R", "Read only" and "Lesen". */
const READ_ONLY_PATTERN = /^(r|ro|read(only)?|lesen|lecture|lectura)$/;
/** The keywords of "R/W", "Write only" and "Lesen und Schreiben". */
const WRITABLE_PATTERN =
  /^(rw|wr|w|wo|(read(and)?)?write(only)?|write?able|(lesen(und)?)?schreiben|(lecture)?ecriture|(lectura)?escritura)$/;
/** "L/E" for Lecture/Écriture, and "L/S" for Lesen/Schreiben. Without the slash, LE is a byte order. */
const INITIALS_PATTERN = /^L ?\/ ?[EÉS]$/i;

export const YES_PATTERN = /^(yes|y|true|1|x|ja|wahr)$/;
export const NO_PATTERN = /^(no|n|false|0|nein|falsch)$/;
/** "WO" and "Write only", but not "W", which some vendors write for read and write. */
const WRITE_ONLY_PATTERN = /^(w\/?o|write[ _-]?only|只写)$/i;
/** The keywords of "Write" and "Is writable". */
const WRITABLE_HEADER_PATTERN = /^(is)?writ/;

export function isAccessCell(cell: string): boolean {
  const keyword = normalizeKeyword(cell);
  return (
    (READ_ONLY_PATTERN.test(keyword) || WRITABLE_PATTERN.test(keyword)) &&
    !hasUntranslatedWord(cell)
  );
}

export function isWriteOnlyCell(cell: string): boolean {
  return WRITE_ONLY_PATTERN.test(cell);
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
    (WRITABLE_HEADER_PATTERN.test(headerKeyword) && YES_PATTERN.test(keyword))
  );
}
