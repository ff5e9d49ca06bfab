import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { isZipArchive } from '../../import/formats/workbook';
import { convertAllRows, isProblem } from '../../import/importSource';
import { MAX_IMPORT_SIZE_MB } from '../../import/limits';
import { parseImportFile } from '../../import/parseImportFile';
import { isJsonObject, type JsonObject } from '../../models/schema/json';
import type { Profile } from '../../models/schema/profile';
import { findFileSizeError } from '../../models/text/fileSize';
import type { ParseResult } from '../../models/text/parseResult';
import { LIBRARY_INDEX_VERSION, libraryIndexSchema, type LibraryMap } from './libraryIndex';
import { listZipEntries, unpackEntry, unpackEntryInSteps, type ZipEntry } from './zipEntries';

/** The limits are about four times the size of the library in January 2027. */
export const MAX_LIBRARY_SIZE_MB = 50;
export const MAX_UNPACKED_LIBRARY_SIZE_MB = 400;

/** GitHub's ZIP puts the repository in one directory. */
const INDEX_PATH_PATTERN = /^([^/]+\/)?index\.json$/;
/** Unpacking and parsing this much takes about one display frame. */
const STEP_SIZE_BYTES = 96 * 1024;
/** Parsing cannot be split, so a larger map is parsed in a step of its own. */
const MAX_INLINE_PARSE_SIZE_BYTES = 1024 * 1024;

export type ArchiveErrorCause =
  'tooLarge' | 'tooLargeUnpacked' | 'notZip' | 'notLibrary' | 'newerVersion' | 'damaged';

type OpenResult =
  | { archive: LibraryArchive; errorCause?: undefined }
  | { archive?: undefined; errorCause: ArchiveErrorCause };

/** Returns null if bytes hold anything but a JSON object. */
function decodeJsonObject(bytes: Uint8Array): JsonObject | null {
  try {
    const value: unknown = JSON.parse(legacyHookDecode(bytes, 'utf-8'));
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** The ZIP of the mbmap library. Opening it unpacks only the index. */
export class LibraryArchive {
  private constructor(
    /** It is keyed by the path of each map. */
    private readonly entries: Map<string, ZipEntry>,
    readonly maps: LibraryMap[],
  ) {}

  static open(bytes: Uint8Array): OpenResult {
    if (findFileSizeError(bytes.length, MAX_LIBRARY_SIZE_MB)) {
      return { errorCause: 'tooLarge' };
    }
    if (!isZipArchive(bytes)) {
      return { errorCause: 'notZip' };
    }
    let entries;
    try {
      entries = listZipEntries(bytes);
    } catch {
      return { errorCause: 'damaged' };
    }
    const [indexPath, indexEntry] =
      [...entries].find(([path]) => INDEX_PATH_PATTERN.test(path)) ?? [];
    if (indexPath === undefined || indexEntry === undefined) {
      return { errorCause: 'notLibrary' };
    }
    const unpackedSizeBytes = [...entries.values()].reduce(
      (sum, entry) => sum + entry.sizeBytes,
      0,
    );
    if (
      findFileSizeError(unpackedSizeBytes, MAX_UNPACKED_LIBRARY_SIZE_MB) ||
      findFileSizeError(indexEntry.sizeBytes, MAX_IMPORT_SIZE_MB)
    ) {
      return { errorCause: 'tooLargeUnpacked' };
    }
    const indexBytes = unpackEntry(indexEntry);
    const index = indexBytes && decodeJsonObject(indexBytes);
    if (index !== null && index.mbmap_index !== LIBRARY_INDEX_VERSION) {
      return { errorCause: 'mbmap_index' in index ? 'newerVersion' : 'notLibrary' };
    }
    const rootPath = indexPath.slice(0, indexPath.lastIndexOf('/') + 1);
    const maps = libraryIndexSchema.safeParse(index).data?.maps;
    const mapEntries = new Map(
      maps?.flatMap(({ path }) => {
        const entry = entries.get(rootPath + path);
        return entry ? [[path, entry] as const] : [];
      }),
    );
    return mapEntries.size === maps?.length
      ? { archive: new LibraryArchive(mapEntries, maps) }
      : { errorCause: 'damaged' };
  }

  /** Returns the map's file. */
  unpackMap(map: LibraryMap): ParseResult<Uint8Array> {
    const entry = this.entries.get(map.path);
    const sizeError = findFileSizeError(entry?.sizeBytes ?? 0, MAX_IMPORT_SIZE_MB);
    if (sizeError) {
      return { error: sizeError };
    }
    const bytes = entry && unpackEntry(entry);
    return bytes
      ? { value: bytes }
      : { error: 'This map is damaged. Download the library again, and replace it.' };
  }

  /** Returns the map with every register that imports, which can be more than a profile may hold. */
  readProfile(map: LibraryMap): ParseResult<Profile> {
    const file = this.unpackMap(map);
    const source = file.error === undefined ? parseImportFile(file.value, map.path) : file;
    if (source.error !== undefined) {
      return { error: source.error };
    }
    const rows = convertAllRows(source.value.createConverter({}));
    const registers = rows.flatMap((row) => (isProblem(row) ? [] : row.register));
    return { value: { ...source.value.profile, registers } };
  }

  /**
   * Unpacks the whole archive in small steps, and passes each map that parses to visitMap. It yields
   * the progress, from 0 to 1, after each step, so that the caller can let other work run. It returns
   * false at the first damaged map.
   */
  *streamMaps(visitMap: (map: LibraryMap, file: JsonObject) => void): Generator<number, boolean> {
    let stepSizeBytes = 0;
    for (const [index, map] of this.maps.entries()) {
      const entry = this.entries.get(map.path);
      if (entry === undefined || findFileSizeError(entry.sizeBytes, MAX_IMPORT_SIZE_MB)) {
        continue;
      }
      const chunks = unpackEntryInSteps(entry);
      let chunk = chunks.next();
      for (; !chunk.done; chunk = chunks.next()) {
        stepSizeBytes += chunk.value;
        if (stepSizeBytes >= STEP_SIZE_BYTES) {
          stepSizeBytes = 0;
          yield index / this.maps.length;
        }
      }
      if (chunk.value === null) {
        return false;
      }
      if (entry.sizeBytes > MAX_INLINE_PARSE_SIZE_BYTES) {
        yield index / this.maps.length;
        stepSizeBytes = STEP_SIZE_BYTES;
      }
      const file = decodeJsonObject(chunk.value);
      if (file) {
        visitMap(map, file);
      }
    }
    return true;
  }
}
