import type { IdentityExcerpts } from '../../devices/library/mapIdentity';
import type { FileStore } from '../../platform/FileStore';

const ARCHIVE_NAME = 'library.zip';
/** A copy that is still being written. */
const PARTIAL_COPY_NAME = 'library.zip.tmp';
/** A whole copy that has yet to replace the archive. */
const COMPLETE_COPY_NAME = 'library.zip.new';
const IDENTITIES_NAME = 'library.identities.json';
const WRITE_CHUNK_SIZE_BYTES = 1024 * 1024;

/**
 * The stored archive, and the identities that were found in it. After a crash at any step it holds
 * the old archive or the new one. Calls must not overlap, and they reject on an I/O error.
 */
export class LibraryFiles {
  constructor(private readonly files: FileStore) {}

  /** Resolves to null if there is no archive. */
  async readArchive(): Promise<Uint8Array | null> {
    await this.files.deleteFile(PARTIAL_COPY_NAME);
    await this.completeReplacement();
    const file = (await this.files.listFiles()).find(({ name }) => name === ARCHIVE_NAME);
    return file ? this.files.readBytes(ARCHIVE_NAME, 0, file.sizeBytes) : null;
  }

  /** onProgress gets a value from 0 to 1 after each chunk. If it rejects, the old archive stays. */
  async writeArchive(
    bytes: Uint8Array,
    onProgress: (progress: number) => Promise<void>,
  ): Promise<void> {
    const { files } = this;
    await this.completeReplacement();
    try {
      await files.writeText(PARTIAL_COPY_NAME, '');
      for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_SIZE_BYTES) {
        const chunk = bytes.slice(offset, offset + WRITE_CHUNK_SIZE_BYTES);
        await files.appendBytes(PARTIAL_COPY_NAME, chunk);
        await onProgress((offset + chunk.length) / bytes.length);
      }
      const copy = (await files.listFiles()).find(({ name }) => name === PARTIAL_COPY_NAME);
      if (copy?.sizeBytes !== bytes.length) {
        throw new Error(`the copy has ${copy?.sizeBytes} bytes, expected ${bytes.length}`);
      }
      await files.renameFile(PARTIAL_COPY_NAME, COMPLETE_COPY_NAME);
    } finally {
      await files.deleteFile(PARTIAL_COPY_NAME);
    }
    await this.completeReplacement();
  }

  async deleteArchive(): Promise<void> {
    for (const name of [COMPLETE_COPY_NAME, IDENTITIES_NAME, ARCHIVE_NAME]) {
      await this.files.deleteFile(name);
    }
  }

  /** Resolves to null if the file is missing or truncated. It can be built again from the archive. */
  async readIdentities(): Promise<IdentityExcerpts | null> {
    try {
      return JSON.parse(await this.files.readText(IDENTITIES_NAME)) as IdentityExcerpts;
    } catch {
      return null;
    }
  }

  writeIdentities(excerpts: IdentityExcerpts): Promise<void> {
    return this.files.writeText(IDENTITIES_NAME, JSON.stringify(excerpts));
  }

  private async completeReplacement(): Promise<void> {
    if (await this.files.hasFile(COMPLETE_COPY_NAME)) {
      await this.files.deleteFile(IDENTITIES_NAME);
      await this.files.deleteFile(ARCHIVE_NAME);
      await this.files.renameFile(COMPLETE_COPY_NAME, ARCHIVE_NAME);
    }
  }
}
