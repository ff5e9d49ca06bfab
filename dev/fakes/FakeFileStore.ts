import type { FileInfo, FileStore } from '../../src/platform/FileStore';

/** An in-memory directory. */
export class FakeFileStore implements FileStore {
  /** While true, writeText leaves an empty file and appendText adds nothing; both reject. */
  isDiskFull = false;
  private operationsUntilCrash = Infinity;

  /** files maps each name to its text; tests may read and change it directly. */
  constructor(
    private readonly directoryName = 'documents',
    readonly files = new Map<string, string>(),
  ) {}

  async listFiles(): Promise<FileInfo[]> {
    this.throwIfCrashed();
    return Array.from(this.files, ([name, text]) => ({
      name,
      sizeBytes: new TextEncoder().encode(text).length,
    }));
  }

  async hasFile(name: string): Promise<boolean> {
    this.throwIfCrashed();
    return this.files.has(name);
  }

  async readText(name: string): Promise<string> {
    this.throwIfCrashed();
    return this.getText(name);
  }

  async readBytes(name: string, offset: number, length: number): Promise<Uint8Array> {
    return new TextEncoder().encode(await this.readText(name)).slice(offset, offset + length);
  }

  async writeText(name: string, text: string): Promise<void> {
    this.storeText(name, '', text);
  }

  async appendText(name: string, text: string): Promise<void> {
    this.storeText(name, this.files.get(name) ?? '', text);
  }

  appendBytes(name: string, bytes: Uint8Array): Promise<void> {
    return this.appendText(name, new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes));
  }

  async renameFile(name: string, newName: string): Promise<void> {
    this.operationsUntilCrash--;
    this.throwIfCrashed();
    if (this.files.has(newName)) {
      throw new Error(`EEXIST: file ${newName} already exists`);
    }
    // Deleting first needs no extra space, which matters when files is backed by localStorage.
    const text = this.getText(name);
    this.files.delete(name);
    this.files.set(newName, text);
  }

  async deleteFile(name: string): Promise<void> {
    this.operationsUntilCrash--;
    this.throwIfCrashed();
    this.files.delete(name);
  }

  getFileUri(name: string): string {
    return `file:///${this.directoryName}/${encodeURIComponent(name)}`;
  }

  /**
   * Crashes in the operationNumber-th write, append, rename or delete from now, counting from 1.
   * A write or append stores half of its text, and a rename or delete has no effect. That call and
   * every later one reject until recoverFromCrash().
   */
  crashAtOperation(operationNumber: number): void {
    this.operationsUntilCrash = operationNumber;
  }

  hasCrashed(): boolean {
    return this.operationsUntilCrash <= 0;
  }

  recoverFromCrash(): void {
    this.operationsUntilCrash = Infinity;
  }

  private getText(name: string): string {
    const text = this.files.get(name);
    if (text === undefined) {
      throw new Error(`ENOENT: file ${name} does not exist`);
    }
    return text;
  }

  private storeText(name: string, keptText: string, addedText: string): void {
    this.throwIfCrashed();
    this.operationsUntilCrash--;
    if (this.isDiskFull) {
      this.files.set(name, keptText);
      throw new Error(`ENOSPC: no space left on device for file ${name}`);
    }
    const storedText = this.hasCrashed() ? addedText.slice(0, addedText.length / 2) : addedText;
    this.files.set(name, keptText + storedText);
    this.throwIfCrashed();
  }

  private throwIfCrashed(): void {
    if (this.hasCrashed()) {
      throw new Error('injected crash');
    }
  }
}

/** Returns the file whose URI is uri in one of stores. */
export function resolveFileUri(
  stores: FakeFileStore[],
  uri: string,
): { name: string; text: string } {
  for (const store of stores) {
    for (const [name, text] of store.files) {
      if (store.getFileUri(name) === uri) {
        return { name, text };
      }
    }
  }
  throw new Error(`ENOENT: no file has uri ${uri}`);
}
