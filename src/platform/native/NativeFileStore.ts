import { Directory, File, FileMode } from 'expo-file-system';

import type { FileInfo, FileStore } from '../FileStore';

export class NativeFileStore implements FileStore {
  private readonly directory: Directory;

  /** directoryUri ends with a slash. The directory is created when a write finds it missing. */
  constructor(private readonly directoryUri: string) {
    this.directory = new Directory(directoryUri);
  }

  async listFiles(): Promise<FileInfo[]> {
    if (!this.directory.exists) return [];
    return this.directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, sizeBytes: file.size }));
  }

  async hasFile(name: string): Promise<boolean> {
    return this.getFile(name).exists;
  }

  async readText(name: string): Promise<string> {
    return this.getFile(name).text();
  }

  async readBytes(name: string, offset: number, length: number): Promise<Uint8Array> {
    const handle = this.getFile(name).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }

  async writeText(name: string, text: string): Promise<void> {
    this.writeBytes(name, new TextEncoder().encode(text), FileMode.Truncate);
  }

  async appendText(name: string, text: string): Promise<void> {
    this.writeBytes(name, new TextEncoder().encode(text), FileMode.Append);
  }

  async appendBytes(name: string, bytes: Uint8Array): Promise<void> {
    this.writeBytes(name, bytes, FileMode.Append);
  }

  async renameFile(name: string, newName: string): Promise<void> {
    // On Android 7, rename() copies and deletes; move() is a rename on every version.
    await this.getFile(name).move(this.getFile(newName));
  }

  async deleteFile(name: string): Promise<void> {
    const file = this.getFile(name);
    if (file.exists) file.delete();
  }

  getFileUri(name: string): string {
    // new File(directory, name) does not escape [, ] or |, which java.net.URI rejects.
    return this.directoryUri + encodeURIComponent(name);
  }

  private getFile(name: string): File {
    return new File(this.getFileUri(name));
  }

  /**
   * File.write() loses data without an error: it ends a string at its first NUL, and it ignores a
   * short write of bytes on a full disk. A handle writes every byte or throws.
   */
  private writeBytes(name: string, bytes: Uint8Array, mode: FileMode): void {
    const file = this.getFile(name);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(mode);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }
}
