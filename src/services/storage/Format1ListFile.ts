import { z } from 'zod';

import { createId } from '../../models/schema/id';
import type { JsonObject } from '../../models/schema/json';
import type {
  CollectionKey,
  DataProblem,
  ItemTypes,
  LoadResult,
} from '../../models/schema/savedData';
import { getItemContentType, parseContent, type ContentType } from '../../models/schema/storedFile';
import type { FileStore } from '../../platform/FileStore';
import { DurableFile } from './DurableFile';

const uncheckedItemSchema = z.record(z.string(), z.unknown());

export function getListContentType(key: CollectionKey): ContentType<Record<string, JsonObject[]>> {
  return { part: { key, scope: 'all' }, schema: z.object({ [key]: z.array(uncheckedItemSchema) }) };
}

/**
 * Format 1 kept a whole collection in KEY.json, as { "version": 1, KEY: [items] }. That file is never
 * written again. It is loaded at every start until each of its items has a file of its own. Until
 * then, an empty KEY-ID.deleted marks a deleted item, because it can be created on a full disk.
 */
export class Format1ListFile<Key extends CollectionKey> {
  private readonly file: DurableFile<Record<string, JsonObject[]>>;
  /** It is keyed by the name of the backup file that each item will get. */
  private readonly damagedItems = new Map<string, JsonObject>();
  /** The IDs of the valid items that the file may hold, including the deleted ones. */
  private readonly listedIds = new Set<string>();
  private needsRemoval = false;

  constructor(
    private readonly files: FileStore,
    private readonly key: Key,
  ) {
    this.file = new DurableFile(files, `${key}.json`, getListContentType(key));
  }

  /** Resolves to the valid items and a problem for each damaged one, unless it has done so before. */
  async load(): Promise<LoadResult<ItemTypes[Key][]>> {
    const items: ItemTypes[Key][] = [];
    if (this.needsRemoval) {
      return { content: items, problems: [] };
    }
    const { content, problems } = await this.file.load();
    this.needsRemoval = content !== null;
    for (const input of content?.[this.key] ?? []) {
      const item = parseContent(getItemContentType(this.key), input);
      if (item.content === null) {
        const backupName = `${this.key}-${createId()}.json.bak`;
        this.damagedItems.set(backupName, input);
        problems.push({ ...item.problems[0], backupName });
      } else {
        this.listedIds.add(item.content.id);
        if (!(await this.isMarkedAsDeleted(item.content.id))) {
          items.push(item.content);
        }
      }
    }
    return { content: items, problems };
  }

  /** Marks each listed item that keptIds lacks as deleted. */
  async markDeletedItems(keptIds: Set<string>): Promise<void> {
    if (this.file.isProtected()) {
      // A list that was not loaded can hold any item.
      keptIds.forEach((id) => this.listedIds.add(id));
    }
    const deletedIds = [...this.listedIds].filter((id) => !keptIds.has(id));
    // A failure needs no problem of its own: the save has one for as long as the list remains.
    await Promise.allSettled(
      deletedIds.map((id) => this.files.writeText(this.getMarkerName(id), '')),
    );
  }

  /** Copies each damaged item to a file, and deletes the list. Call it once every valid item is saved. */
  async remove(): Promise<DataProblem[]> {
    if (!this.needsRemoval) {
      return [];
    }
    const contentType = { ...getItemContentType(this.key), schema: uncheckedItemSchema };
    for (const [backupName, item] of this.damagedItems) {
      const copyProblems = await new DurableFile(this.files, backupName, contentType).save(item);
      if (copyProblems.length > 0) {
        return copyProblems;
      }
    }
    const problems = await this.file.delete();
    this.needsRemoval = problems.length > 0;
    if (!this.needsRemoval) {
      await this.deleteMarkers();
    }
    return problems;
  }

  private getMarkerName(id: string): string {
    return `${this.key}-${encodeURIComponent(id)}.deleted`;
  }

  private isMarkedAsDeleted(id: string): Promise<boolean> {
    return this.files.hasFile(this.getMarkerName(id)).catch(() => false);
  }

  /** A marker that remains has no effect without the list. */
  private async deleteMarkers(): Promise<void> {
    await Promise.allSettled(
      [...this.listedIds].map((id) => this.files.deleteFile(this.getMarkerName(id))),
    );
    this.listedIds.clear();
  }
}
