export interface FileInfo {
  name: string;
  sizeBytes: number;
}

/**
 * The files of one directory; text is UTF-8. No operation is atomic: a crash during a write leaves a
 * truncated file. Every method rejects on an I/O error, such as a full disk.
 */
export interface FileStore {
  listFiles(): Promise<FileInfo[]>;
  hasFile(name: string): Promise<boolean>;
  /** Rejects if the file is missing. Keeps a byte order mark. */
  readText(name: string): Promise<string>;
  /** Returns up to length bytes from offset. Rejects if the file is missing. */
  readBytes(name: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or truncates the file. */
  writeText(name: string, text: string): Promise<void>;
  /** Creates the file if it is missing. */
  appendText(name: string, text: string): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if newName exists. */
  renameFile(name: string, newName: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(name: string): Promise<void>;
  /** Returns the URI that ShareSheet takes. */
  getFileUri(name: string): string;
}
