import { z } from 'zod';

import {
  DEFAULT_SAVED_DATA,
  FORMAT_VERSION,
  savedDataSchema,
  type SavedData,
} from '../../models/schema/savedData';
import type { FileStore } from '../../platform/FileStore';
import { Store } from '../Store';
import { DurableFile } from './DurableFile';
import { getSavedData, type SavedDataStores } from './savedDataStores';

export type SavedDataKey = keyof SavedData;

export interface StorageState {
  /** backupName is null if the file could not be renamed either. */
  unreadableFiles: { key: SavedDataKey; backupName: string | null }[];
  /** The data whose latest save failed. */
  unsavedKeys: SavedDataKey[];
}

interface SavedFile {
  key: SavedDataKey;
  file: DurableFile<Partial<SavedData>>;
  /** Throws if text is not a valid file for key. */
  parseText: (text: string) => Partial<SavedData>;
}

function formatFileText(key: SavedDataKey, value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, [key]: value });
}

/** Of a list, returns the items that storedValue lacks. Any other value is returned whole. */
function omitStoredItems(value: unknown, storedValue: unknown): unknown {
  if (!Array.isArray(value) || !Array.isArray(storedValue)) {
    return value;
  }
  const storedItems = new Set(storedValue);
  return value.filter((item) => !storedItems.has(item));
}

/** Keeps profiles, quick messages and settings in one JSON file each: { "version": 1, KEY: data }. */
export class SavedDataStorage {
  private readonly store = new Store<StorageState>({ unreadableFiles: [], unsavedKeys: [] });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly files: SavedFile[];
  private storedData = DEFAULT_SAVED_DATA;
  private loadPromise: Promise<void> | null = null;
  private pendingSave = Promise.resolve();

  constructor(
    fileStore: FileStore,
    private readonly stores: SavedDataStores,
  ) {
    this.files = savedDataSchema.keyof().options.map((key) => {
      // A compiled schema checks registers about eight times as fast.
      const schema = z.compile(
        z.object({ version: z.literal(FORMAT_VERSION), [key]: savedDataSchema.shape[key] }),
      );
      const parseText = (text: string): Partial<SavedData> => ({
        [key]: schema.parse(JSON.parse(text))[key],
      });
      return { key, parseText, file: new DurableFile(fileStore, `${key}.json`, parseText) };
    });
  }

  /** Call before the first save. Only the first call reads the files. */
  load(): Promise<void> {
    this.loadPromise ??= this.readFiles();
    return this.loadPromise;
  }

  /** A missing or unreadable file loads as defaults. */
  private async readFiles(): Promise<void> {
    const unreadableFiles: StorageState['unreadableFiles'] = [];
    for (const { key, file } of this.files) {
      const loaded = await file.load().catch(() => null);
      this.storedData = { ...this.storedData, ...loaded?.content };
      if (loaded === null || loaded.backupName !== null) {
        unreadableFiles.push({ key, backupName: loaded?.backupName ?? null });
      }
    }
    this.store.updateState({ unreadableFiles });
    this.stores.profiles.setState(this.storedData.profiles);
    this.stores.quickMessages.setState(this.storedData.quickMessages);
    this.stores.settings.setState(this.storedData.settings);
    Object.values(this.stores).forEach((store) => store.subscribe(() => void this.retrySave()));
  }

  retrySave(): Promise<void> {
    this.pendingSave = this.pendingSave.then(() => this.writeChangedFiles());
    return this.pendingSave;
  }

  dismissUnreadableFiles(): void {
    this.store.updateState({ unreadableFiles: [] });
  }

  private async writeChangedFiles(): Promise<void> {
    const data = getSavedData(this.stores);
    const unsavedKeys: SavedDataKey[] = [];
    // After a failed save, the file may hold either version, so it is written even if data reverted.
    const changedFiles = this.files.filter(
      ({ key }) => data[key] !== this.storedData[key] || this.getState().unsavedKeys.includes(key),
    );
    for (const { key, file, parseText } of changedFiles) {
      try {
        // One invalid item would make the whole file unreadable. Stored items have been validated.
        parseText(formatFileText(key, omitStoredItems(data[key], this.storedData[key])));
        await file.save(formatFileText(key, data[key]));
        this.storedData = { ...this.storedData, [key]: data[key] };
      } catch {
        unsavedKeys.push(key);
      }
    }
    if (unsavedKeys.length > 0 || this.getState().unsavedKeys.length > 0) {
      this.store.updateState({ unsavedKeys });
    }
  }
}
