import type { FileStore } from '../../platform/FileStore';

interface LoadedFile<Content> {
  /** null if no readable version exists. */
  content: Content | null;
  /** The name under which an unreadable file was kept. */
  backupName: string | null;
}

/**
 * A text file that holds its old or its new content after a crash at any step of a save. The file
 * system has no atomic replace, so a save goes through NAME.tmp and NAME.prev. Calls must not overlap.
 */
export class DurableFile<Content> {
  private readonly temporaryName: string;
  private readonly previousName: string;
  /** False until NAME is known to be missing or to hold the newest readable content. */
  private isRecovered = false;
  /** False while the file may hold content that the caller has never received. */
  private canOverwrite = false;

  /** parseText throws if the text is not valid content. */
  constructor(
    private readonly files: FileStore,
    private readonly name: string,
    private readonly parseText: (text: string) => Content,
  ) {
    this.temporaryName = `${name}.tmp`;
    this.previousName = `${name}.prev`;
  }

  /** Completes an interrupted save and renames an unreadable file to NAME.bak. Rejects if it cannot rename a file. */
  async load(): Promise<LoadedFile<Content>> {
    const loadedFile = await this.recoverFile();
    this.canOverwrite = true;
    return loadedFile;
  }

  /** text must be valid for parseText. Rejects, and keeps the old content, if the write fails. */
  async save(text: string): Promise<void> {
    const { files, name, temporaryName, previousName } = this;
    if (!this.isRecovered) {
      await this.recoverFile();
    }
    if (!this.canOverwrite && (await files.hasFile(name))) {
      await files.renameFile(name, await this.findUnusedBackupName());
    }
    this.canOverwrite = true;
    this.isRecovered = false;
    await files.writeText(temporaryName, text);
    if ((await files.readText(temporaryName)) !== text) {
      throw new Error(
        `${temporaryName} differs from the ${text.length} characters that were written`,
      );
    }
    if (await files.hasFile(name)) {
      await files.deleteFile(previousName);
      await files.renameFile(name, previousName);
    }
    await files.renameFile(temporaryName, name);
    await files.deleteFile(previousName);
    this.isRecovered = true;
  }

  private async recoverFile(): Promise<LoadedFile<Content>> {
    const { files, name } = this;
    let content = await this.readContent(name);
    let backupName: string | null = null;
    if (content === null && (await files.hasFile(name))) {
      backupName = await this.findUnusedBackupName();
      await files.renameFile(name, backupName);
    }
    content ??= await this.restoreCopy(this.temporaryName);
    content ??= await this.restoreCopy(this.previousName);
    this.isRecovered = true;
    return { content, backupName };
  }

  /** If copyName has valid content, renames it to NAME and resolves to that content. */
  private async restoreCopy(copyName: string): Promise<Content | null> {
    const content = await this.readContent(copyName);
    if (content !== null) {
      await this.files.renameFile(copyName, this.name);
    }
    return content;
  }

  /** Resolves to null if the file is missing, unreadable or invalid. */
  private async readContent(name: string): Promise<Content | null> {
    try {
      return this.parseText(await this.files.readText(name));
    } catch {
      return null;
    }
  }

  private async findUnusedBackupName(): Promise<string> {
    let backupName = `${this.name}.bak`;
    for (let index = 2; await this.files.hasFile(backupName); index++) {
      backupName = `${this.name}.${index}.bak`;
    }
    return backupName;
  }
}
