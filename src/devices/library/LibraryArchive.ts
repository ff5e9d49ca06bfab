import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { convertAllRows, isProblem } from '../../import/importSource';
import { MAX_IMPORT_SIZE_MB } from '../../import/limits';
import { parseImportFile } from '../../import/parseImportFile';
import { isZipArchive } from '../../import/workbook';
import { isJsonObject, type JsonObject } from '../../models/schema/json';
import type { Profile } from '../../models/schema/profile';
import { findFileSizeError } from '../../models/text/fileSize';
import type { ParseResult } from '../../models/text/parseResult';
import { LIBRARY_INDEX_VERSION, libraryIndexSchema, type LibraryMap } from './libraryIndex';

/** About four times the size of the library in January 2027. */
export const MAX_LIBRARY_SIZE_MB = 50;
export const MAX_UNPACKED_LIBRARY_SIZE_MB = 400;

/** GitHub's ZIP puts the repository in one directory. */
const INDEX_PATH_PATTERN = /^([^/]+\/)?index\.json$/;
/** Unpacking this much of the archive takes about one display frame. */
const STREAM_CHUNK_SIZE_BYTES = 16 * 1024;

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

/** Returns the stated unpacked size of each entry, by its path. */
function listEntrySizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

/** Returns null if the entry's data is invalid. fflate never inflates past the stated size. */
function unpackEntry(bytes: Uint8Array, path: string): Uint8Array | null {
  try {
    return unzipSync(bytes, { filter: ({ name }) => name === path })[path];
  } catch {
    return null;
  }
}

/** The ZIP of the mbmap library. Opening it unpacks only the index. */
export class LibraryArchive {
  private constructor(
    private readonly bytes: Uint8Array,
    /** The directory of the index, with its slash, or the empty string. */
    private readonly rootPath: string,
    private readonly entrySizes: Map<string, number>,
    readonly maps: LibraryMap[],
  ) {}

  static open(bytes: Uint8Array): OpenResult {
    if (findFileSizeError(bytes.length, MAX_LIBRARY_SIZE_MB)) {
      return { errorCause: 'tooLarge' };
    }
    if (!isZipArchive(bytes)) {
      return { errorCause: 'notZip' };
    }
    let entrySizes;
    try {
      entrySizes = listEntrySizes(bytes);
    } catch {
      return { errorCause: 'damaged' };
    }
    const indexPath = [...entrySizes.keys()].find((path) => INDEX_PATH_PATTERN.test(path));
    if (indexPath === undefined) {
      return { errorCause: 'notLibrary' };
    }
    const unpackedSizeBytes = [...entrySizes.values()].reduce((sum, size) => sum + size, 0);
    if (
      findFileSizeError(unpackedSizeBytes, MAX_UNPACKED_LIBRARY_SIZE_MB) ||
      findFileSizeError(entrySizes.get(indexPath) ?? 0, MAX_IMPORT_SIZE_MB)
    ) {
      return { errorCause: 'tooLargeUnpacked' };
    }
    const indexBytes = unpackEntry(bytes, indexPath);
    const index = indexBytes && decodeJsonObject(indexBytes);
    if (index !== null && index.mbmap_index !== LIBRARY_INDEX_VERSION) {
      return { errorCause: 'mbmap_index' in index ? 'newerVersion' : 'notLibrary' };
    }
    const rootPath = indexPath.slice(0, indexPath.lastIndexOf('/') + 1);
    const maps = libraryIndexSchema.safeParse(index).data?.maps;
    return maps?.every(({ path }) => entrySizes.has(rootPath + path))
      ? { archive: new LibraryArchive(bytes, rootPath, entrySizes, maps) }
      : { errorCause: 'damaged' };
  }

  /** Returns the map's file. fflate checks no CRC, so it is compared with the index's SHA-256. */
  unpackMap(map: LibraryMap): ParseResult<Uint8Array> {
    const path = this.rootPath + map.path;
    const sizeError = findFileSizeError(this.entrySizes.get(path) ?? 0, MAX_IMPORT_SIZE_MB);
    if (sizeError) {
      return { error: sizeError };
    }
    const bytes = unpackEntry(this.bytes, path);
    return bytes && (!map.sha256 || toHex(sha256(bytes)) === map.sha256)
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
   * the progress, from 0 to 1, after each step, so that the caller can let other work run.
   */
  *streamMaps(visitMap: (map: LibraryMap, file: JsonObject) => void): Generator<number> {
    const mapsByPath = new Map(this.maps.map((map) => [this.rootPath + map.path, map]));
    let unpackedSizeBytes = 0;
    const unzip = new Unzip((entry) => {
      const map = mapsByPath.get(entry.name);
      const sizeBytes = this.entrySizes.get(entry.name) ?? 0;
      if (map === undefined || findFileSizeError(sizeBytes, MAX_IMPORT_SIZE_MB)) {
        return;
      }
      const bytes = new Uint8Array(sizeBytes);
      let offset = 0;
      entry.ondata = (error, chunk, isFinal) => {
        unpackedSizeBytes += chunk?.length ?? 0;
        if (error || offset + chunk.length > sizeBytes) {
          return;
        }
        bytes.set(chunk, offset);
        offset += chunk.length;
        const file = isFinal && decodeJsonObject(bytes);
        if (file) {
          visitMap(map, file);
        }
      };
      entry.start();
    });
    unzip.register(UnzipInflate);
    // An entry can understate its size, so the limit is checked again on the real output.
    for (let offset = 0; offset < this.bytes.length; offset += STREAM_CHUNK_SIZE_BYTES) {
      if (findFileSizeError(unpackedSizeBytes, MAX_UNPACKED_LIBRARY_SIZE_MB)) {
        return;
      }
      try {
        unzip.push(this.bytes.subarray(offset, offset + STREAM_CHUNK_SIZE_BYTES));
      } catch {
        // Nothing after a damaged entry header can be found.
        return;
      }
      yield offset / this.bytes.length;
    }
  }
}
