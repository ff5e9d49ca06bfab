import type { DataProblem, LoadResult } from '../../models/schema/savedData';
import {
  formatStoredFile,
  parseStoredFile,
  type ContentType,
} from '../../models/schema/storedFile';
import type { FileStore } from '../../platform/FileStore';

/** Returns NAME for NAME.tmp and NAME.prev, which may be all that an interrupted save has left. */
export function removeCopySuffix(fileName: string): string {
  return fileName.replace(/\.(tmp|prev)$/, '');
}

/**
 * A JSON file that holds its old or its new content after a crash at any step of a save. The file
 * system has no atomic replace, so a save goes through NAME.tmp and NAME.prev. No method rejects:
 * each resolves to its problems. Calls must not overlap.
 */
export class DurableFile<Content extends object> {
  private readonly temporaryName: string;
  private readonly previousName: string;
  /** The read error or newer version that the last load met. */
  private blockingProblem: DataProblem | undefined;

  constructor(
    private readonly files: FileStore,
    private readonly name: string,
    private readonly contentType: ContentType<Content>,
  ) {
    this.temporaryName = `${name}.tmp`;
    this.previousName = `${name}.prev`;
  }

  /** True if the file may hold valid data that was not loaded. It is then never written or deleted. */
  isProtected(): boolean {
    return this.blockingProblem !== undefined;
  }

  /** Completes an interrupted save, and renames a damaged file to NAME.bak. A missing file is no problem. */
  async load(): Promise<LoadResult<Content | null>> {
    const result = await this.recoverContent().catch((): LoadResult<null> => ({
      content: null,
      problems: [{ ...this.contentType.part, cause: 'readError' }],
    }));
    this.blockingProblem = result.problems.find(({ cause }) => cause !== 'damaged');
    return result;
  }

  /** Keeps the old content if the write fails, or if content could not be loaded again. */
  save(content: Content): Promise<DataProblem[]> {
    return this.changeFile(async () => {
      const text = formatStoredFile(this.contentType, content);
      if (parseStoredFile(this.contentType, text).content === null) {
        throw new Error(`content for ${this.name} does not match its schema`);
      }
      await this.writeTemporaryCopy(text);
      await this.replaceWithTemporaryCopy();
    });
  }

  delete(): Promise<DataProblem[]> {
    return this.changeFile(async () => {
      // NAME is deleted last, so that a crash cannot leave an older copy in its place.
      for (const name of [this.temporaryName, this.previousName, this.name]) {
        await this.files.deleteFile(name);
      }
    });
  }

  private async changeFile(applyChange: () => Promise<void>): Promise<DataProblem[]> {
    if (this.blockingProblem) {
      return [this.blockingProblem];
    }
    try {
      await applyChange();
      return [];
    } catch {
      return [{ ...this.contentType.part, cause: 'writeError' }];
    }
  }

  private async writeTemporaryCopy(text: string): Promise<void> {
    const { files, temporaryName } = this;
    try {
      await files.writeText(temporaryName, text);
      if ((await files.readText(temporaryName)) !== text) {
        throw new Error(
          `${temporaryName} differs from the ${text.length} characters that were written`,
        );
      }
    } catch (error) {
      // On a full disk, the partial copy would take the space that a smaller save could use.
      await files.deleteFile(temporaryName);
      throw error;
    }
  }

  private async replaceWithTemporaryCopy(): Promise<void> {
    const { files, name, temporaryName, previousName } = this;
    if (await files.hasFile(name)) {
      await files.deleteFile(previousName);
      await files.renameFile(name, previousName);
    }
    await files.renameFile(temporaryName, name);
    await files.deleteFile(previousName);
  }

  /** Loads the first valid one of NAME, NAME.tmp and NAME.prev. Rejects on an I/O error. */
  private async recoverContent(): Promise<LoadResult<Content | null>> {
    const { files, name, temporaryName, previousName } = this;
    const problems: DataProblem[] = [];
    for (const copyName of [name, temporaryName, previousName]) {
      if (!(await files.hasFile(copyName))) {
        continue;
      }
      const copy = parseStoredFile(this.contentType, await files.readText(copyName));
      if (copy.content !== null) {
        if (copyName !== name) {
          await files.renameFile(copyName, name);
        }
        return { content: copy.content, problems };
      }
      const [problem] = copy.problems;
      if (problem.cause === 'newerVersion') {
        return { content: null, problems: [...problems, problem] };
      }
      if (copyName === temporaryName) {
        // A save was interrupted while it wrote this copy.
        await files.deleteFile(copyName);
      } else {
        problems.push({ ...problem, backupName: await this.renameToBackup(copyName) });
      }
    }
    return { content: null, problems };
  }

  /** Resolves to the new name: the first unused one of NAME.bak, NAME.2.bak and so on. */
  private async renameToBackup(copyName: string): Promise<string> {
    let backupName = `${this.name}.bak`;
    for (let index = 2; await this.files.hasFile(backupName); index++) {
      backupName = `${this.name}.${index}.bak`;
    }
    await this.files.renameFile(copyName, backupName);
    return backupName;
  }
}
