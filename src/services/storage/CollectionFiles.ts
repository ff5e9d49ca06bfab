import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { upsertById } from '../../models/lists/itemLists';
import type {
  CollectionKey,
  DataProblem,
  ItemTypes,
  LoadResult,
} from '../../models/schema/savedData';
import { getItemContentType } from '../../models/schema/storedFile';
import type { FileStore } from '../../platform/FileStore';
import type { Store } from '../Store';
import { DurableFile, removeCopySuffix } from './DurableFile';
import { Format1ListFile } from './Format1ListFile';
import type { CollectionStores } from './savedDataStores';

const orderSchema = z.object({ ids: z.array(z.string()) });

/**
 * Keeps each item of a collection in KEY-ID.json, so an edit writes that file alone. The item files
 * decide which items exist; KEY.order.json only sorts them. Calls must not overlap.
 */
export class CollectionFiles<Key extends CollectionKey> {
  private readonly store: Store<ItemTypes[Key][]>;
  private readonly itemFiles = new Map<string, DurableFile<ItemTypes[Key]>>();
  private readonly orderFile: DurableFile<z.infer<typeof orderSchema>>;
  private readonly format1File: Format1ListFile<Key>;
  /** What each item's file holds. After a failed save it may hold either version, which is null here. */
  private readonly savedItems = new Map<string, ItemTypes[Key] | null>();
  /** What the order file holds, or null after a failed save. */
  private savedIds: string[] | null = [];
  /** False while a new order file would drop the positions of items that were not loaded. */
  private canSaveOrder = false;
  private isDirectoryListed = false;

  constructor(
    private readonly files: FileStore,
    stores: CollectionStores,
    private readonly key: Key,
  ) {
    this.store = stores[key];
    this.orderFile = new DurableFile(files, `${key}.order.json`, {
      part: { key, scope: 'order' },
      schema: orderSchema,
    });
    this.format1File = new Format1ListFile(files, key);
  }

  /** Adds the stored items to the store. A later call adds those that could not be read before. */
  async load(): Promise<DataProblem[]> {
    const storedIds = await this.listStoredIds().catch(() => null);
    if (storedIds === null) {
      return [{ key: this.key, scope: 'all', cause: 'readError' }];
    }
    this.isDirectoryListed = true;
    const order = await this.orderFile.load();
    const format1Items = await this.format1File.load();
    const items = await this.loadItems(storedIds);

    // After an interrupted migration an item is in both formats, and its own file is the newer one.
    const allItems = [...format1Items.content, ...this.store.getState(), ...items.content];
    const itemsById = new Map(allItems.map((item) => [item.id, item]));
    this.savedIds = (order.content?.ids ?? []).filter((id) => itemsById.has(id));
    this.canSaveOrder = !this.orderFile.isProtected();
    const sortedIds = new Set([...this.savedIds, ...itemsById.keys()]);
    this.store.setState([...sortedIds].flatMap((id) => itemsById.get(id) ?? []));
    return [...order.problems, ...format1Items.problems, ...items.problems];
  }

  /** Writes what differs from the store. A file that fails does not block the others. */
  async save(): Promise<DataProblem[]> {
    const items = this.store.getState();
    const ids = items.map(({ id }) => id);
    await this.format1File.markDeletedItems(new Set(ids));
    const problems = [
      // Deletions come first, because they free space for the writes.
      ...(await this.deleteOtherItems(new Set(ids))),
      ...(await this.saveOrder(ids)),
      ...(await this.saveChangedItems(items)),
    ];
    return problems.length > 0 ? problems : this.format1File.remove();
  }

  private getItemFile(id: string): DurableFile<ItemTypes[Key]> {
    const name = `${this.key}-${encodeURIComponent(id)}.json`;
    const file =
      this.itemFiles.get(id) ?? new DurableFile(this.files, name, getItemContentType(this.key));
    this.itemFiles.set(id, file);
    return file;
  }

  private async listStoredIds(): Promise<string[]> {
    const namePattern = new RegExp(`^${this.key}-(.+)\\.json$`);
    const encodedIds = (await this.files.listFiles()).flatMap(
      ({ name }) => namePattern.exec(removeCopySuffix(name))?.[1] ?? [],
    );
    return [...new Set(encodedIds)].map(decodeURIComponent);
  }

  private async loadItems(ids: string[]): Promise<LoadResult<ItemTypes[Key][]>> {
    const result: LoadResult<ItemTypes[Key][]> = { content: [], problems: [] };
    const unloadedIds = ids.filter((id) => this.itemFiles.get(id)?.isProtected() ?? true);
    for (const id of unloadedIds) {
      const { content, problems } = await this.getItemFile(id).load();
      result.problems.push(...problems);
      if (content !== null) {
        const item = { ...content, id };
        result.content.push(item);
        this.savedItems.set(id, item);
      }
    }
    return result;
  }

  /**
   * Without a listing, an item that seems new can have a file. This loads such a file into the
   * store, which starts another save, and resolves to true if it did.
   */
  private async loadUnlistedItem(id: string): Promise<boolean> {
    const { content } = await this.loadItems([id]);
    content.forEach((item) => this.store.setState(upsertById(this.store.getState(), item)));
    return content.length > 0;
  }

  private async deleteOtherItems(keptIds: Set<string>): Promise<DataProblem[]> {
    const problems: DataProblem[] = [];
    for (const id of [...this.savedItems.keys()].filter((savedId) => !keptIds.has(savedId))) {
      const fileProblems = await this.getItemFile(id).delete();
      if (fileProblems.length === 0) {
        this.savedItems.delete(id);
      } else {
        this.savedItems.set(id, null);
      }
      problems.push(...fileProblems);
    }
    return problems;
  }

  private async saveOrder(ids: string[]): Promise<DataProblem[]> {
    if (!this.canSaveOrder || isEqual(ids, this.savedIds)) {
      return [];
    }
    const problems = await this.orderFile.save({ ids });
    this.savedIds = problems.length === 0 ? ids : null;
    return problems;
  }

  private async saveChangedItems(items: ItemTypes[Key][]): Promise<DataProblem[]> {
    const problems: DataProblem[] = [];
    const changedItems = items.filter((item) => item !== this.savedItems.get(item.id));
    for (const item of changedItems) {
      if (!this.isDirectoryListed && (await this.loadUnlistedItem(item.id))) {
        continue;
      }
      const fileProblems = await this.getItemFile(item.id).save(item);
      this.savedItems.set(item.id, fileProblems.length === 0 ? item : null);
      problems.push(...fileProblems);
    }
    return problems;
  }
}
