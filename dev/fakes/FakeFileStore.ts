import type { FileInfo, FileStore } from '../../src/platform/FileStore';

const NO_BYTES = new Uint8Array();
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** A copy of the files that outlasts the process. */
export interface FileMirror {
  loadFiles(): Promise<Map<string, Uint8Array>>;
  /** An offset of 0 replaces the file. Any other offset is the size of the file. */
  storeBytes(name: string, offset: number, bytes: Uint8Array): void;
  deleteFile(name: string): void;
}

/** content starts its own buffer, which doubles when it is full, so an append rarely copies it. */
function appendToContent(content: Uint8Array, bytes: Uint8Array): Uint8Array {
  const sizeBytes = content.length + bytes.length;
  let buffer = new Uint8Array(content.buffer);
  if (sizeBytes > buffer.length) {
    buffer = new Uint8Array(Math.max(sizeBytes, 2 * buffer.length));
    buffer.set(content);
  }
  buffer.set(bytes, content.length);
  return buffer.subarray(0, sizeBytes);
}

/** An in-memory directory. An append or a range read costs only the bytes that it touches. */
export class FakeFileStore implements FileStore {
  /** While true, a write leaves an empty file and an append adds nothing; both reject. */
  isDiskFull = false;
  /** A write or an append that would exceed this total size stores what fits, and rejects. */
  capacityBytes = Infinity;
  /** While true, a write or an append stores only half of its bytes, and resolves. */
  truncatesSilently = false;
  /** A read of one of these files rejects with an I/O error. */
  readonly unreadableNames = new Set<string>();

  private contents = new Map<string, Uint8Array>();
  private operationsUntilCrash = Infinity;
  private readonly mirrorLoad: Promise<unknown> | undefined;

  constructor(
    private readonly directoryName = 'documents',
    private readonly mirror?: FileMirror,
  ) {
    this.mirrorLoad = mirror?.loadFiles().then((contents) => (this.contents = contents));
  }

  async listFiles(): Promise<FileInfo[]> {
    await this.beginAccess();
    return Array.from(this.contents, ([name, { length }]) => ({ name, sizeBytes: length }));
  }

  async hasFile(name: string): Promise<boolean> {
    await this.beginAccess();
    return this.contents.has(name);
  }

  async readText(name: string): Promise<string> {
    return textDecoder.decode(await this.readContent(name));
  }

  async readBytes(name: string, offset: number, length: number): Promise<Uint8Array> {
    return (await this.readContent(name)).slice(offset, offset + length);
  }

  async writeText(name: string, text: string): Promise<void> {
    await this.beginAccess();
    this.storeBytes(name, NO_BYTES, textEncoder.encode(text));
  }

  appendText(name: string, text: string): Promise<void> {
    return this.appendBytes(name, textEncoder.encode(text));
  }

  async appendBytes(name: string, bytes: Uint8Array): Promise<void> {
    await this.beginAccess();
    this.storeBytes(name, this.contents.get(name) ?? NO_BYTES, bytes);
  }

  async renameFile(name: string, newName: string): Promise<void> {
    await this.beginAccess();
    this.operationsUntilCrash--;
    this.throwIfCrashed();
    if (this.contents.has(newName)) {
      throw new Error(`EEXIST: file ${newName} already exists`);
    }
    const content = this.getContent(name);
    this.contents.set(newName, content);
    this.contents.delete(name);
    this.mirror?.storeBytes(newName, 0, content);
    this.mirror?.deleteFile(name);
  }

  async deleteFile(name: string): Promise<void> {
    await this.beginAccess();
    this.operationsUntilCrash--;
    this.throwIfCrashed();
    if (this.contents.delete(name)) {
      this.mirror?.deleteFile(name);
    }
  }

  getFileUri(name: string): string {
    return `file:///${this.directoryName}/${encodeURIComponent(name)}`;
  }

  /** Returns the text of every file by its name, whatever faults are injected. */
  getTexts(): Record<string, string> {
    return Object.fromEntries(
      Array.from(this.contents, ([name, content]) => [name, textDecoder.decode(content)]),
    );
  }

  findFileByUri(uri: string): StoredFile | undefined {
    const name = [...this.contents.keys()].find((candidate) => this.getFileUri(candidate) === uri);
    if (name === undefined) {
      return undefined;
    }
    const bytes = this.getContent(name).slice();
    return { name, bytes, text: textDecoder.decode(bytes) };
  }

  /**
   * Crashes in the operationNumber-th write, append, rename or delete from now, counting from 1.
   * A write or append stores half of its bytes, and a rename or delete has no effect. That call and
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

  private async beginAccess(): Promise<void> {
    await this.mirrorLoad;
    this.throwIfCrashed();
  }

  private async readContent(name: string): Promise<Uint8Array> {
    await this.beginAccess();
    if (this.unreadableNames.has(name)) {
      throw new Error(`EIO: injected read error for file ${name}`);
    }
    return this.getContent(name);
  }

  private getContent(name: string): Uint8Array {
    const content = this.contents.get(name);
    if (content === undefined) {
      throw new Error(`ENOENT: file ${name} does not exist`);
    }
    return content;
  }

  private getFreeBytes(): number {
    if (this.isDiskFull) {
      return 0;
    }
    if (this.capacityBytes === Infinity) {
      return Infinity;
    }
    const usedBytes = [...this.contents.values()].reduce((sum, { length }) => sum + length, 0);
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  private storeBytes(name: string, keptContent: Uint8Array, bytes: Uint8Array): void {
    this.operationsUntilCrash--;
    this.contents.set(name, keptContent);
    const freeBytes = this.getFreeBytes();
    const length = this.hasCrashed() || this.truncatesSilently ? bytes.length / 2 : bytes.length;
    const storedBytes = bytes.subarray(0, Math.min(length, freeBytes));
    this.contents.set(name, appendToContent(keptContent, storedBytes));
    this.mirror?.storeBytes(name, keptContent.length, storedBytes);
    if (freeBytes === 0 || bytes.length > freeBytes) {
      throw new Error(`ENOSPC: no space left on device for file ${name}`);
    }
    this.throwIfCrashed();
  }

  private throwIfCrashed(): void {
    if (this.hasCrashed()) {
      throw new Error('injected crash');
    }
  }
}

interface StoredFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  text: string;
}

/** Returns the file whose URI is uri in one of stores. */
export function resolveFileUri(stores: FakeFileStore[], uri: string): StoredFile {
  const [file] = stores.flatMap((store) => store.findFileByUri(uri) ?? []);
  if (file === undefined) {
    throw new Error(`ENOENT: no file has uri ${uri}`);
  }
  return file;
}
