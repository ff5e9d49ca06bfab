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

/** The fraction of addProgress for checking the maps. The rest is for storing the file. */
const CHECK_PROGRESS_RATIO = 0.9;

/** loadError and removeError concern the stored library; the others, a file that was not added. */
export type LibraryErrorCause =
  ArchiveErrorCause | 'readError' | 'writeError' | 'loadError' | 'removeError';

export interface LibraryState {
  isLoaded: boolean;
  /** While a file is being added, this is already its archive, so that it can be searched. */
  archive: LibraryArchive | null;
  /** From 0 to 1 while a file is being added. */
  addProgress: number | null;
  /** The failure of the latest operation. */
  errorCause: LibraryErrorCause | null;
}

/** The mbmap library that the user has added. It reads no file until it is first used, and no method rejects. */
export class DeviceLibrary implements ReadableStore<LibraryState> {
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
  private adding: Promise<void> | undefined;
  private storedArchive: LibraryArchive | null = null;
  /** The identities of the maps in storedArchive. */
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

  /** Resolves to the identity of each serial map that states one. It waits for a file that is being added. */
  async loadIdentities(): Promise<MapIdentity[]> {
    await this.loadArchive();
    await this.adding;
    const archive = this.storedArchive;
    return archive ? (this.identities ??= this.readIdentities(archive)) : [];
  }

  /** Replaces the library with file once all its maps are checked. A failure or cancelAdding keeps the old one. */
  addFile(file: PickedFile): Promise<void> {
    this.cancelAdding();
    const { signal } = (this.addController = new AbortController());
    this.store.updateState({ addProgress: 0 });
    this.adding = this.storeFile(file, signal).then((errorCause) => {
      if (!signal.aborted) {
        this.publishStoredArchive(errorCause);
      }
    });
    return this.adding;
  }

  cancelAdding(): void {
    this.addController?.abort();
    this.publishStoredArchive(null);
  }

  async removeArchive(): Promise<void> {
    try {
      await this.runFileOperation(async () => {
        await this.files.deleteArchive();
        this.setStoredArchive(null);
      });
    } catch {
      this.store.updateState({ errorCause: 'removeError' });
    }
  }

  clearError(): void {
    this.store.updateState({ errorCause: null });
  }

  private setStoredArchive(archive: LibraryArchive | null): void {
    this.storedArchive = archive;
    this.identities = undefined;
    this.store.updateState({ archive, errorCause: null });
  }

  private publishStoredArchive(errorCause: LibraryErrorCause | null): void {
    this.store.updateState({ archive: this.storedArchive, addProgress: null, errorCause });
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
      this.storedArchive = archive;
      this.store.updateState({ isLoaded: true, archive, errorCause });
    } catch {
      this.store.updateState({ isLoaded: true, errorCause: 'loadError' });
    }
  }

  /** Its result has no meaning once signal is aborted. */
  private async storeFile(
    file: PickedFile,
    signal: AbortSignal,
  ): Promise<LibraryErrorCause | null> {
    await this.loadArchive();
    if (findFileSizeError(file.sizeBytes, MAX_LIBRARY_SIZE_MB)) {
      return 'tooLarge';
    }
    const bytes = await file.readBytes().catch(() => null);
    if (bytes === null || signal.aborted) {
      return 'readError';
    }
    const { archive, errorCause } = LibraryArchive.open(bytes);
    if (errorCause !== undefined) {
      return errorCause;
    }
    this.store.updateState({ archive });
    const reportProgress = async (progress: number): Promise<void> => {
      await yieldToEventLoop(this.clock);
      if (signal.aborted) {
        throw new Error('adding was cancelled');
      }
      const addProgress = Math.floor(100 * progress) / 100;
      if (addProgress !== this.getState().addProgress) {
        this.store.updateState({ addProgress });
      }
    };
    try {
      const excerpts = await extractIdentities(archive, (progress) =>
        reportProgress(CHECK_PROGRESS_RATIO * progress),
      );
      if (excerpts === null) {
        return 'damaged';
      }
      await this.runFileOperation(async () => {
        await this.files.writeArchive(bytes, (progress) =>
          reportProgress(CHECK_PROGRESS_RATIO + (1 - CHECK_PROGRESS_RATIO) * progress),
        );
        this.setStoredArchive(archive);
      });
      await this.storeIdentities(archive, excerpts);
      return null;
    } catch {
      return 'writeError';
    }
  }

  private async readIdentities(archive: LibraryArchive): Promise<MapIdentity[]> {
    let excerpts = await this.runFileOperation(() => this.files.readIdentities());
    if (excerpts === null) {
      excerpts = (await extractIdentities(archive, () => yieldToEventLoop(this.clock))) ?? {};
      await this.storeIdentities(archive, excerpts);
    }
    return parseIdentities(archive.maps, excerpts);
  }

  /** If this fails, readIdentities extracts them again. */
  private async storeIdentities(
    archive: LibraryArchive,
    excerpts: IdentityExcerpts,
  ): Promise<void> {
    await this.runFileOperation(
      async () => archive === this.storedArchive && this.files.writeIdentities(excerpts),
    ).catch(() => undefined);
  }
}

/** Unpacks every map, because the index states no identities. Resolves to null if one is damaged. */
async function extractIdentities(
  archive: LibraryArchive,
  onProgress: (progress: number) => Promise<void>,
): Promise<IdentityExcerpts | null> {
  const excerpts: IdentityExcerpts = {};
  const steps = archive.streamMaps((map, file) => {
    excerpts[map.path] = extractIdentityExcerpt(map, file) ?? undefined;
  });
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    await onProgress(step.value);
  }
  return step.value ? excerpts : null;
}
