import { z } from 'zod';

import { linkChangeSchema, type LinkChange } from './linkChange';
import { profileSchema, type Profile } from './profile';
import { quickMessageSchema, type QuickMessage } from './quickMessage';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { slaveValuesSchema, type SlaveValues } from './slaveValues';
import { snapshotSchema, type Snapshot } from './snapshot';
import { writeHistorySchema, type WriteHistory } from './writeHistory';

/** The item type of each collection. A collection is an ordered list with one file per item. */
export interface ItemTypes {
  profiles: Profile;
  quickMessages: QuickMessage;
  snapshots: Snapshot;
  linkChanges: LinkChange;
  slaveValues: SlaveValues;
  writeHistories: WriteHistory;
}
export type CollectionKey = keyof ItemTypes;
export type Collections = { [Key in CollectionKey]: ItemTypes[Key][] };

export const ITEM_SCHEMAS: { [Key in CollectionKey]: z.ZodType<ItemTypes[Key]> } = {
  // A compiled schema checks registers about eight times as fast.
  profiles: z.compile(profileSchema),
  quickMessages: quickMessageSchema,
  snapshots: z.compile(snapshotSchema),
  linkChanges: linkChangeSchema,
  slaveValues: z.compile(slaveValuesSchema),
  writeHistories: z.compile(writeHistorySchema),
};
export const COLLECTION_KEYS = Object.keys(ITEM_SCHEMAS) as CollectionKey[];

export interface SavedData extends Collections {
  settings: Settings;
}
export type SavedDataKey = keyof SavedData;

export const DEFAULT_SAVED_DATA: SavedData = {
  profiles: [],
  quickMessages: [],
  snapshots: [],
  linkChanges: [],
  slaveValues: [],
  writeHistories: [],
  settings: DEFAULT_SETTINGS,
};

/** Which part of the saved data a file or a problem is about. */
export interface DataPart {
  key: SavedDataKey;
  /** item is one item of a collection, and order is the order of its items. */
  scope: 'all' | 'item' | 'order';
}

/** Why a part of the saved data, or of a backup, was not loaded or not saved. */
export interface DataProblem extends DataPart {
  cause: 'writeError' | 'readError' | 'newerVersion' | 'damaged';
  itemName?: string;
  /** The invalid field of damaged data, in the user's words. */
  detail?: string;
  /** The name of the file in which damaged data was kept. */
  backupName?: string;
}

/** content holds whatever could be loaded in spite of the problems. */
export interface LoadResult<Content> {
  content: Content;
  problems: DataProblem[];
}
