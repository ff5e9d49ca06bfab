import {
  LibraryArchive,
  MAX_LIBRARY_SIZE_MB,
  type ArchiveErrorCause,
} from '../../devices/library/LibraryArchive';
import {
  extractIdentityExcerpt,
  parseIdentities,
  type IdentityExcerpts,
  type MapIdentity,
} from '../../devices/library/mapIdentity';
import { findFileSizeError } from '../../models/text/fileSize';
import type { Clock } from '../../platform/Clock';
import type { FileStore } from '../../platform/FileStore';
import type { PickedFile } from '../../platform/Platform';
import { Store, type ReadableStore } from '../Store';
import { yieldToEventLoop } from '../timers';
import { LibraryFiles } from './LibraryFiles';

/** loadError and removeError concern the stored library; the others, a file that was not added. */
export type LibraryErrorCause =
  ArchiveErrorCause | 'readError' | 'writeError' | 'loadError' | 'removeError';

export interface LibraryState {
  isLoaded: boolean;
  archive: LibraryArchive | null;
  /** From 0 to 1 while a file is being added. */
  addProgress: number | null;
  /** The failure of the latest operation. */
  errorCause: LibraryErrorCause | null;
}

/** The mbmap library that the user has added. It reads no file until it is first used, and no method rejects. */
export class DeviceLibrary implements ReadableStore<LibraryState> {
  /** From 0 to 1 while loadIdentities unpacks the archive, and null otherwise. */
  readonly identityProgress = new Store<number | null>(null);

  private readonly store = new Store<LibraryState>({
    isLoaded: false,
    archive: null,
    addProgress: null,
    errorCause: null,
  });
  private readonly files: LibraryFiles;
  private lastFileOperation: Promise<unknown> = Promise.resolve();
  private loading: Promise<void> | undefined;
  private addController: AbortController | undefined;
  private identities: Promise<MapIdentity[]> | undefined;

  constructor(
    files: FileStore,
    private readonly clock: Clock,
  ) {
    this.files = new LibraryFiles(files);
  }

  getState = this.store.getState;
  subscribe = this.store.subscribe;

  /** Resolves to null if there is no library. Only the first call reads the stored one. */
  async loadArchive(): Promise<LibraryArchive | null> {
    await (this.loading ??= this.readStoredArchive());
    return this.getState().archive;
  }

  /**
   * Resolves to the identity of each serial map that states one. The index lacks them, so the whole
   * archive is unpacked once, in the background after it is added, and the result is stored.
   */
  async loadIdentities(): Promise<MapIdentity[]> {
    const archive = await this.loadArchive();
    return archive ? (this.identities ??= this.readIdentities(archive)) : [];
  }

  /** Replaces the library with file. A failure or cancelAdding keeps the old library. */
  async addFile(file: PickedFile): Promise<void> {
    this.addController?.abort();
    const { signal } = (this.addController = new AbortController());
    this.store.updateState({ addProgress: 0, errorCause: null });
    await this.loadArchive();
    const errorCause = await this.storeFile(file, signal);
    if (!signal.aborted) {
      this.store.updateState({ addProgress: null, errorCause });
    }
  }

  cancelAdding(): void {
    this.addController?.abort();
    this.store.updateState({ addProgress: null });
  }

  async removeArchive(): Promise<void> {
    try {
      await this.runFileOperation(async () => {
        await this.files.deleteArchive();
        this.setArchive(null);
      });
    } catch {
      this.store.updateState({ errorCause: 'removeError' });
    }
  }

  clearError(): void {
    this.store.updateState({ errorCause: null });
  }

  private setArchive(archive: LibraryArchive | null): void {
    this.identities = undefined;
    this.identityProgress.setState(null);
    this.store.updateState({ archive, errorCause: null });
  }

  /** Starts operation after all earlier ones have ended. */
  private runFileOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastFileOperation.then(operation);
    this.lastFileOperation = result.catch(() => undefined);
    return result;
  }

  private async readStoredArchive(): Promise<void> {
    try {
      const bytes = await this.runFileOperation(() => this.files.readArchive());
      const archive = (bytes && LibraryArchive.open(bytes).archive) ?? null;
      const errorCause = bytes && !archive ? 'loadError' : null;
      this.store.updateState({ isLoaded: true, archive, errorCause });
    } catch {
      this.store.updateState({ isLoaded: true, errorCause: 'loadError' });
    }
  }

  private async storeFile(
    file: PickedFile,
    signal: AbortSignal,
  ): Promise<LibraryErrorCause | null> {
    if (findFileSizeError(file.sizeBytes, MAX_LIBRARY_SIZE_MB)) {
      return 'tooLarge';
    }
    const bytes = await file.readBytes().catch(() => null);
    if (bytes === null) {
      return 'readError';
    }
    const { archive, errorCause } = LibraryArchive.open(bytes);
    if (errorCause !== undefined) {
      return errorCause;
    }
    const reportProgress = async (addProgress: number): Promise<void> => {
      await yieldToEventLoop(this.clock);
      if (signal.aborted) {
        throw new Error('adding was cancelled');
      }
      this.store.updateState({ addProgress });
    };
    try {
      await this.runFileOperation(async () => {
        await this.files.writeArchive(bytes, reportProgress);
        this.setArchive(archive);
      });
    } catch {
      return 'writeError';
    }
    void this.loadIdentities();
    return null;
  }

  private async readIdentities(archive: LibraryArchive): Promise<MapIdentity[]> {
    const excerpts =
      (await this.runFileOperation(() => this.files.readIdentities())) ??
      (await this.extractIdentities(archive));
    return archive === this.getState().archive
      ? parseIdentities(archive.maps, excerpts)
      : this.loadIdentities();
  }

  /** Stops early, and stores nothing, if archive is replaced or removed meanwhile. */
  private async extractIdentities(archive: LibraryArchive): Promise<IdentityExcerpts> {
    const isCurrent = (): boolean => archive === this.getState().archive;
    const excerpts: IdentityExcerpts = {};
    const steps = archive.streamMaps((map, file) => {
      excerpts[map.path] = extractIdentityExcerpt(file) ?? undefined;
    });
    for (const progress of steps) {
      await yieldToEventLoop(this.clock);
      if (!isCurrent()) {
        return excerpts;
      }
      this.identityProgress.setState(Math.floor(100 * progress) / 100);
    }
    this.identityProgress.setState(null);
    // If this write fails, the identities are extracted again after the next start.
    await this.runFileOperation(
      async () => isCurrent() && this.files.writeIdentities(excerpts),
    ).catch(() => undefined);
    return excerpts;
  }
}
