import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type { FileMirror } from '../fakes/FakeFileStore';

interface FileDatabase extends DBSchema {
  /** One record for each write or append, so that an append does not rewrite the file. */
  chunks: { key: [name: string, offset: number]; value: Uint8Array<ArrayBuffer> };
}

function getChunkRange(name: string): IDBKeyRange {
  return IDBKeyRange.bound([name, 0], [name, Infinity]);
}

/**
 * Keeps one directory in a database of the same name. IndexedDB runs transactions in the order of
 * their creation, so no change waits for the previous one.
 */
export class IndexedDbMirror implements FileMirror {
  private readonly database: Promise<IDBPDatabase<FileDatabase>>;

  constructor(private readonly directoryName: string) {
    this.database = openDB<FileDatabase>(directoryName, 1, {
      upgrade: (database) => database.createObjectStore('chunks'),
    });
  }

  async loadFiles(): Promise<Map<string, Uint8Array>> {
    await this.moveLocalStorageFiles();
    const database = await this.database;
    const keys = await database.getAllKeys('chunks');
    const contents = new Map<string, Uint8Array>();
    for (const name of new Set(keys.map(([keyName]) => keyName))) {
      const file = new Blob(await database.getAll('chunks', getChunkRange(name)));
      contents.set(name, new Uint8Array(await file.arrayBuffer()));
    }
    return contents;
  }

  storeBytes(name: string, offset: number, bytes: Uint8Array): void {
    void this.putChunk(name, offset, bytes.slice());
  }

  deleteFile(name: string): void {
    void this.database.then((database) => database.delete('chunks', getChunkRange(name)));
  }

  private async putChunk(
    name: string,
    offset: number,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<void> {
    const { store, done } = (await this.database).transaction('chunks', 'readwrite');
    await Promise.all([
      offset === 0 && store.delete(getChunkRange(name)),
      store.put(bytes, [name, offset]),
      done,
    ]);
  }

  /** The dev app of release 1.0 kept each file in localStorage, under DIRECTORY/NAME. */
  private async moveLocalStorageFiles(): Promise<void> {
    const keyPrefix = `${this.directoryName}/`;
    for (const [key, text] of Object.entries<string>(localStorage)) {
      if (key.startsWith(keyPrefix)) {
        await this.putChunk(key.slice(keyPrefix.length), 0, new TextEncoder().encode(text));
        localStorage.removeItem(key);
      }
    }
  }
}
