import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { findFileSizeError } from '../text/fileSize';
import type { ParseResult } from '../text/parseResult';
import { migrateFormat1 } from './format1';
import { findVersionError, FORMAT_VERSION } from './formatVersion';
import { parseJsonObject, type JsonObject } from './json';
import { omitDefaults } from './omitDefaults';
import { parseHandEditedFields } from './parseFields';
import {
  ITEM_SCHEMAS,
  type CollectionKey,
  type Collections,
  type DataPart,
  type DataProblem,
  type ItemTypes,
  type LoadResult,
  type SavedData,
} from './savedData';
import { settingsSchema, type Settings } from './settings';
import { getItemContentType, parseContent, type ContentType } from './storedFile';

/** The limit of both Back up and Restore. A profile of 2,000 registers takes about 0.4 MB. */
export const MAX_BACKUP_SIZE_MB = 150;

const BACKUP_KEYS = ['profiles', 'quickMessages', 'snapshots'] satisfies CollectionKey[];

const SETTINGS_CONTENT_TYPE: ContentType<Settings> = {
  part: { key: 'settings', scope: 'all' },
  schema: settingsSchema,
};

export interface Backup extends Pick<Collections, (typeof BACKUP_KEYS)[number]> {
  /** null if they are damaged. */
  settings: Settings | null;
  /** One for each damaged part, which is left out. */
  problems: DataProblem[];
}

/** Is awaited before each item. progress runs from 0 to 1 within each collection. */
export type ProgressCallback = (progress: number) => Promise<void>;

export function isBackupContent({ key }: DataPart): boolean {
  return ['settings', ...BACKUP_KEYS].includes(key);
}

/** Returns one JSON object in chunks, so that no write to the phone's file system holds all of it. */
export async function encodeBackup(
  data: SavedData,
  reportProgress?: ProgressCallback,
  maxSizeMb = MAX_BACKUP_SIZE_MB,
): Promise<ParseResult<Uint8Array[]>> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const addChunk = (text: string): number => chunks.push(encoder.encode(text));
  addChunk(`{"version":${FORMAT_VERSION},"settings":${JSON.stringify(data.settings)}`);
  for (const key of BACKUP_KEYS) {
    addChunk(`,\n"${key}":[`);
    for (const [index, item] of data[key].entries()) {
      await reportProgress?.(index / data[key].length);
      const [fields] = omitDefaults(ITEM_SCHEMAS[key], [item]);
      addChunk(`${index === 0 ? '' : ','}\n${JSON.stringify(fields)}`);
    }
    addChunk('\n]');
  }
  addChunk('}\n');
  const sizeBytes = chunks.reduce((sum, { length }) => sum + length, 0);
  return findFileSizeError(sizeBytes, maxSizeMb) === null
    ? { value: chunks }
    : {
        error: `Your data is larger than the ${maxSizeMb} MB that Restore can read. Share and delete some large profiles, then back up again.`,
      };
}

/** A backup from before a collection existed has no list for it. */
async function parseItems<Key extends CollectionKey>(
  file: JsonObject,
  key: Key,
  reportProgress?: ProgressCallback,
): Promise<LoadResult<ItemTypes[Key][]>> {
  const inputs = [file[key] ?? []].flat();
  const results: LoadResult<ItemTypes[Key] | null>[] = [];
  for (const input of inputs) {
    await reportProgress?.(results.length / inputs.length);
    results.push(parseContent(getItemContentType(key), input, parseHandEditedFields));
  }
  return {
    content: results.flatMap(({ content }) => content ?? []),
    problems: results.flatMap(({ problems }) => problems),
  };
}

export async function parseBackup(
  bytes: Uint8Array,
  reportProgress?: ProgressCallback,
): Promise<ParseResult<Backup>> {
  const { value: file = {} } = parseJsonObject(legacyHookDecode(bytes, 'utf-8'));
  if (!('profiles' in file)) {
    return {
      error:
        'This file is not a complete Twinlead backup. To add a profile or a register map, tap + on the Profiles tab.',
    };
  }
  const versionError = findVersionError(file);
  if (versionError) {
    return { error: versionError };
  }
  migrateFormat1(file);
  const profiles = await parseItems(file, 'profiles', reportProgress);
  const quickMessages = await parseItems(file, 'quickMessages', reportProgress);
  const snapshots = await parseItems(file, 'snapshots', reportProgress);
  const settings = parseContent(SETTINGS_CONTENT_TYPE, file.settings, parseHandEditedFields);
  return {
    value: {
      profiles: profiles.content,
      quickMessages: quickMessages.content,
      snapshots: snapshots.content,
      settings: settings.content,
      problems: [profiles, quickMessages, snapshots, settings].flatMap(({ problems }) => problems),
    },
  };
}
