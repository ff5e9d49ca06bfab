import {
  COLLECTION_KEYS,
  type DataProblem,
  type SavedDataKey,
} from '../../models/schema/savedData';
import type { FileStore } from '../../platform/FileStore';
import { Store, type ReadableStore } from '../Store';
import { CollectionFiles } from './CollectionFiles';
import { recoverFormat1Lists } from './recoverFormat1Lists';
import type { SavedDataStores } from './savedDataStores';
import { SettingsFile } from './SettingsFile';

const UNREAD_CAUSES: DataProblem['cause'][] = ['readError', 'newerVersion'];

/** The files behind one store. */
interface StoreFiles {
  load(): Promise<DataProblem[]>;
  save(): Promise<DataProblem[]>;
}

/** Fills the stores from their files, and then writes every change. One load or save runs at a time. */
export class SavedDataStorage {
  private readonly problemStore = new Store<DataProblem[]>([]);
  /** A problem stays until it is solved or dismissed. */
  readonly problems: ReadableStore<DataProblem[]> = this.problemStore;

  private readonly storeFiles: StoreFiles[];
  private firstLoad: Promise<void> | null = null;
  private lastTask = Promise.resolve();
  private isSaveQueued = false;
  private lastLoadProblems: DataProblem[] = [];
  private lastSaveProblems: DataProblem[] = [];
  /** By file name, the collection of each format 1 list whose recovered items are not saved yet. */
  private readonly recoveredLists = new Map<string, SavedDataKey>();

  constructor(
    private readonly files: FileStore,
    private readonly stores: SavedDataStores,
  ) {
    this.storeFiles = [
      ...COLLECTION_KEYS.map((key) => new CollectionFiles(files, stores, key)),
      new SettingsFile(files, stores.settings),
    ];
  }

  /** Only the first call reads the files. The stores must not be changed before it. */
  load(): Promise<void> {
    if (this.firstLoad === null) {
      this.firstLoad = this.loadUnreadFiles().then(() => this.recoverLists());
      Object.values(this.stores).forEach((store) => store.subscribe(() => this.saveChanges()));
    }
    return this.firstLoad;
  }

  /** Does not wait for the save that follows, which moves any data of format 1 to its new files. */
  loadUnreadFiles(): Promise<void> {
    const load = this.enqueueTask(async () => {
      this.lastLoadProblems = await this.runOnAllFiles('load');
      this.replaceProblems(UNREAD_CAUSES, this.lastLoadProblems);
    });
    this.saveChanges();
    return load;
  }

  /** Writes whatever is unsaved. Changes that are made before that save starts share it. */
  saveChanges(): void {
    if (this.isSaveQueued) {
      return;
    }
    this.isSaveQueued = true;
    void this.enqueueTask(async () => {
      this.isSaveQueued = false;
      this.lastSaveProblems = await this.runOnAllFiles('save');
      this.replaceProblems(['writeError'], this.lastSaveProblems);
      await this.renameRecoveredLists();
    });
  }

  /** Resolves to true if every change so far is in the files: those of key, or without it, all. */
  async waitUntilSaved(key?: SavedDataKey): Promise<boolean> {
    await this.lastTask;
    return !this.hasSaveProblem(key);
  }

  /** Returns a problem, dismissed or not, for each file with items or settings that the stores lack. */
  getUnreadProblems(): DataProblem[] {
    return this.lastLoadProblems.filter(
      ({ cause, scope }) => UNREAD_CAUSES.includes(cause) && scope !== 'order',
    );
  }

  /** A dismissed problem returns when it blocks a save. */
  dismissProblems(problems: DataProblem[]): void {
    this.problemStore.setState(
      this.problems.getState().filter((problem) => !problems.includes(problem)),
    );
  }

  /** Skips a collection that did not load completely, because a recovered item could duplicate one of it. */
  private async recoverLists(): Promise<void> {
    for (const key of ['profiles', 'quickMessages'] as const) {
      if (!this.problems.getState().some((problem) => problem.key === key)) {
        await recoverFormat1Lists(this.files, this.stores, key, (name) =>
          this.recoveredLists.set(name, key),
        )
          // The list keeps its name, so the next start tries again.
          .catch(() => undefined);
      }
    }
    if (this.recoveredLists.size > 0) {
      await this.lastTask;
    }
  }

  /** Renames each list whose collection is saved to NAME.recovered. The next save repeats a failed rename. */
  private async renameRecoveredLists(): Promise<void> {
    for (const [name, key] of this.recoveredLists) {
      if (!this.isSaveQueued && !this.hasSaveProblem(key)) {
        await this.files.renameFile(name, `${name}.recovered`).then(
          () => this.recoveredLists.delete(name),
          () => undefined,
        );
      }
    }
  }

  private hasSaveProblem(key?: SavedDataKey): boolean {
    return this.lastSaveProblems.some((problem) => key === undefined || problem.key === key);
  }

  private enqueueTask(runTask: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(runTask);
    return this.lastTask;
  }

  private async runOnAllFiles(operation: keyof StoreFiles): Promise<DataProblem[]> {
    const problems: DataProblem[] = [];
    for (const files of this.storeFiles) {
      problems.push(...(await files[operation]()));
    }
    return problems;
  }

  private replaceProblems(causes: DataProblem['cause'][], newProblems: DataProblem[]): void {
    const oldProblems = this.problems.getState();
    if (oldProblems.length > 0 || newProblems.length > 0) {
      const keptProblems = oldProblems.filter(({ cause }) => !causes.includes(cause));
      this.problemStore.setState([...new Set([...keptProblems, ...newProblems])]);
    }
  }
}
