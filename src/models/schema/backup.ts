import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { z } from 'zod';

import { createUniqueName, removeNameSuffix } from '../profiles/uniqueName';
import type { ParseResult } from '../text/parseResult';
import { createId } from './id';
import { describeSchemaError, parseJsonObject } from './json';
import { findVersionError, FORMAT_VERSION, savedDataSchema, type SavedData } from './savedData';
import type { Settings } from './settings';

/** A profile of 2000 registers takes about 0.7 MB. */
export const MAX_BACKUP_SIZE_MB = 50;

interface NamedItem {
  id: string;
  name: string;
}

export function formatBackup(data: SavedData): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...data });
}

export function parseBackup(bytes: Uint8Array): ParseResult<SavedData> {
  const { value: file } = parseJsonObject(legacyHookDecode(bytes, 'utf-8'));
  if (!file || !('profiles' in file)) {
    return {
      error:
        'This file is not a complete Twinlead backup. To add a profile or a register map, tap + on the Profiles tab.',
    };
  }
  const versionError = findVersionError(file);
  if (versionError) {
    return { error: versionError };
  }
  const { data, error } = z.compile(savedDataSchema).safeParse(file);
  return error
    ? { error: `This backup is damaged. ${describeSchemaError(error)}` }
    : { value: data };
}

/** Ignores what a restore itself changes, so that restoring twice adds nothing. */
function getContentKey(item: NamedItem): string {
  const ignoredFields = { id: '', createdAt: 0, updatedAt: 0, order: 0 };
  return JSON.stringify({ ...item, ...ignoredFields, name: removeNameSuffix(item.name) });
}

/** Returns the items of backupItems that currentItems lacks, each with a new ID and an unused name. */
export function findMissingItems<Item extends NamedItem>(
  currentItems: Item[],
  backupItems: Item[],
): Item[] {
  const unmatchedKeys = currentItems.map(getContentKey);
  const missingItems: Item[] = [];
  for (const item of backupItems) {
    const matchIndex = unmatchedKeys.indexOf(getContentKey(item));
    if (matchIndex >= 0) {
      unmatchedKeys.splice(matchIndex, 1);
    } else {
      const name = createUniqueName(item.name, [...currentItems, ...missingItems]);
      missingItems.push({ ...item, id: createId(), name });
    }
  }
  return missingItems;
}

/** For an adapter that has settings in both, those of current take precedence. */
export function mergeSettings(current: Settings, backup: Settings, usesBackup: boolean): Settings {
  return {
    ...(usesBackup ? backup : current),
    lastConfigByDevice: { ...backup.lastConfigByDevice, ...current.lastConfigByDevice },
    controlLinesByDevice: { ...backup.controlLinesByDevice, ...current.controlLinesByDevice },
  };
}

/** Compares everything but the settings of single adapters. */
export function hasSameAppSettings(first: Settings, second: Settings): boolean {
  const [firstKey, secondKey] = [first, second].map((settings) =>
    JSON.stringify({ ...settings, lastConfigByDevice: {}, controlLinesByDevice: {} }),
  );
  return firstKey === secondKey;
}
