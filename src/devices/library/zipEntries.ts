import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

// fflate's own unzip functions neither check nor report an entry's CRC-32, so the directory is read
// here. The offsets are those of sections 4.3.7, 4.3.12 and 4.3.16 of PKWARE's APPNOTE.TXT.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE_BYTES = 22;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const DIRECTORY_RECORD_SIZE_BYTES = 46;
const LOCAL_HEADER_SIZE_BYTES = 30;
const PACKED_CHUNK_SIZE_BYTES = 4096;

export interface ZipEntry {
  isCompressed: boolean;
  /** It is a signed 32-bit integer, as fflate returns it. */
  crc: number;
  /** The stated size after unpacking. */
  sizeBytes: number;
  packedBytes: Uint8Array;
}

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_SIZE_BYTES;
  for (let offset = lastOffset; offset >= lastOffset - MAX_COMMENT_SIZE_BYTES; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new RangeError('the archive has no end of central directory record');
}

/** Returns the entries by path. Throws RangeError if the directory is missing or points outside bytes. */
export function listZipEntries(bytes: Uint8Array): Map<string, ZipEntry> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const endOffset = findEndRecordOffset(view);
  const entries = new Map<string, ZipEntry>();
  let offset = readUint32(endOffset + 16);
  for (let remainingCount = readUint16(endOffset + 10); remainingCount > 0; remainingCount--) {
    const headerOffset = readUint32(offset + 42);
    const dataOffset =
      headerOffset +
      LOCAL_HEADER_SIZE_BYTES +
      readUint16(headerOffset + 26) +
      readUint16(headerOffset + 28);
    const pathOffset = offset + DIRECTORY_RECORD_SIZE_BYTES;
    const pathEndOffset = pathOffset + readUint16(offset + 28);
    entries.set(strFromU8(bytes.subarray(pathOffset, pathEndOffset)), {
      isCompressed: readUint16(offset + 10) !== 0,
      crc: view.getInt32(offset + 16, true),
      sizeBytes: readUint32(offset + 24),
      packedBytes: bytes.subarray(dataOffset, dataOffset + readUint32(offset + 20)),
    });
    offset = pathEndOffset + readUint16(offset + 30) + readUint16(offset + 32);
  }
  return entries;
}

/**
 * Yields the number of bytes processed after each small chunk. Returns the unpacked bytes, or null
 * if they do not have the stated size and CRC-32.
 */
export function* unpackEntryInSteps(entry: ZipEntry): Generator<number, Uint8Array | null> {
  const { isCompressed, packedBytes } = entry;
  const bytes = new Uint8Array(entry.sizeBytes);
  let byteCount = 0;
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => undefined;
  function addChunk(chunk: Uint8Array): void {
    // This throws RangeError if the entry understates its size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    checksum.push(chunk);
  }
  const decoder = isCompressed ? new Inflate(addChunk) : { push: addChunk };
  for (let offset = 0; offset < packedBytes.length; offset += PACKED_CHUNK_SIZE_BYTES) {
    const previousByteCount = byteCount;
    const chunk = packedBytes.subarray(offset, offset + PACKED_CHUNK_SIZE_BYTES);
    try {
      decoder.push(chunk, offset + chunk.length === packedBytes.length);
    } catch {
      return null;
    }
    yield chunk.length + byteCount - previousByteCount;
  }
  checksum.push(new Uint8Array(), true);
  return byteCount === bytes.length && checksum.crc === entry.crc ? bytes : null;
}

/** Returns null if the entry is damaged. */
export function unpackEntry(entry: ZipEntry): Uint8Array | null {
  const steps = unpackEntryInSteps(entry);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
