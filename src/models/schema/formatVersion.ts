import type { JsonObject } from './json';

/**
 * The "version" field of every file that the app writes as JSON. Format 2 only adds fields that have
 * defaults, so the current schemas also read the content of format 1. See also migrateFormat1.
 */
export const FORMAT_VERSION = 2;

/** A hand-written file may have its version in quotes, or have none. */
export function readVersion({ version }: JsonObject): number {
  return Number(version ?? FORMAT_VERSION);
}

export function hasNewerVersion(file: JsonObject): boolean {
  return readVersion(file) > FORMAT_VERSION;
}

/** Returns the error of a file whose format this version of the app does not know, or null. */
export function findVersionError(file: JsonObject): string | null {
  if (hasNewerVersion(file)) {
    return `This file is from a newer version of Twinlead (format version ${readVersion(file)}). Update the app to open it.`;
  }
  return readVersion(file) >= 1
    ? null
    : `This file has the unknown format version ${JSON.stringify(file.version)}.`;
}
