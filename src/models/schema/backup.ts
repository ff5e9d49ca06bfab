import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { findFileSizeError } from '../text/fileSize';
import type { ParseResult } from '../text/parseResult';
import { findVersionError, FORMAT_VERSION } from './formatVersion';
import { parseJsonObject, type JsonObject } from './json';
import { omitDefaults } from './omitDefaults';
import { parseHandEditedFields } from './parseFields';
import {
  ITEM_SCHEMAS,
  type CollectionKey,
  type Collections,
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

/** Yields one JSON object in pieces, with one item a line. */
function* formatPieces(data: SavedData): Generator<string> {
  yield `{"version":${FORMAT_VERSION},"settings":${JSON.stringify(data.settings)}`;
  for (const key of BACKUP_KEYS) {
    yield `,\n"${key}":[`;
    for (const [index, item] of data[key].entries()) {
      const [fields] = omitDefaults(ITEM_SCHEMAS[key], [item]);
      yield `${index === 0 ? '' : ','}\n${JSON.stringify(fields)}`;
    }
    yield '\n]';
  }
  yield '}\n';
}

/** Returns the file in chunks, so that no write to the phone's file system holds all of it. */
export function encodeBackup(
  data: SavedData,
  maxSizeMb = MAX_BACKUP_SIZE_MB,
): ParseResult<Uint8Array[]> {
  const encoder = new TextEncoder();
  const chunks = Array.from(formatPieces(data), (text) => encoder.encode(text));
  const sizeBytes = chunks.reduce((sum, { length }) => sum + length, 0);
  return findFileSizeError(sizeBytes, maxSizeMb) === null
    ? { value: chunks }
    : {
        error: `Your data is larger than the ${maxSizeMb} MB that Restore can read. Share and delete some large profiles, then back up again.`,
      };
}

/** A backup from before a collection existed has no list for it. */
function parseItems<Key extends CollectionKey>(
  file: JsonObject,
  key: Key,
): LoadResult<ItemTypes[Key][]> {
  const results = [file[key] ?? []]
    .flat()
    .map((input) => parseContent(getItemContentType(key), input, parseHandEditedFields));
  return {
    content: results.flatMap(({ content }) => content ?? []),
    problems: results.flatMap(({ problems }) => problems),
  };
}

export function parseBackup(bytes: Uint8Array): ParseResult<Backup> {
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
  const profiles = parseItems(file, 'profiles');
  const quickMessages = parseItems(file, 'quickMessages');
  const snapshots = parseItems(file, 'snapshots');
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
