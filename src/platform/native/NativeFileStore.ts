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
    this.createDirectory();
    this.getFile(name).write(text);
  }

  async appendText(name: string, text: string): Promise<void> {
    this.createDirectory();
    this.getFile(name).write(text, { append: true });
  }

  async appendBytes(name: string, bytes: Uint8Array): Promise<void> {
    this.createDirectory();
    this.getFile(name).write(bytes, { append: true });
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

  private createDirectory(): void {
    this.directory.create({ intermediates: true, idempotent: true });
  }
}
