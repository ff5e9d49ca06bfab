import isEqual from 'fast-deep-equal';

import { createUniqueName, removeNameSuffix } from '../profiles/uniqueName';
import { createId } from './id';
import type { Settings } from './settings';

/** The fields that may differ between an item and its restored copy, besides the name's suffix. */
const IGNORED_FIELDS = {
  id: '',
  name: '',
  createdAt: 0,
  updatedAt: 0,
  order: 0,
  monitorLayout: null,
};

const DEVICE_SETTING_NAMES = [
  'lastConfigByDevice',
  'controlLinesByDevice',
  'framingByDevice',
  'characteristicsByDevice',
] satisfies (keyof Settings)[];

interface NamedItem {
  id: string;
  name: string;
}

function hasSameContent(first: NamedItem, second: NamedItem): boolean {
  return (
    removeNameSuffix(first.name) === removeNameSuffix(second.name) &&
    isEqual({ ...first, ...IGNORED_FIELDS }, { ...second, ...IGNORED_FIELDS })
  );
}

/**
 * Returns the items of backupItems that currentItems lacks, each with a new ID and an unused name.
 * Items are matched by content, so restoring twice adds nothing.
 */
export function findMissingItems<Item extends NamedItem>(
  currentItems: Item[],
  backupItems: Item[],
): Item[] {
  const unmatchedItems = new Set(currentItems);

  function removeMatch(item: Item, needsSameName: boolean): boolean {
    const match = [...unmatchedItems].find(
      (current) => (!needsSameName || current.name === item.name) && hasSameContent(current, item),
    );
    return match !== undefined && unmatchedItems.delete(match);
  }

  const missingItems: Item[] = [];
  // Equal names are matched first, so that a copy is not taken for its deleted original.
  for (const item of backupItems.filter((candidate) => !removeMatch(candidate, true))) {
    if (!removeMatch(item, false)) {
      // A copy must not take the name of another item in backupItems.
      const otherItems = backupItems.filter((other) => other.name !== item.name);
      const name = createUniqueName(item.name, [...currentItems, ...missingItems, ...otherItems]);
      missingItems.push({ ...item, id: createId(), name });
    }
  }
  return missingItems;
}

/**
 * A device with any setting in current gets none from backup. A missing entry stands for a default,
 * such as RTU, so merging the entries singly would change a device that works.
 */
export function mergeSettings(current: Settings, backup: Settings, usesBackup: boolean): Settings {
  const knownDeviceKeys = DEVICE_SETTING_NAMES.flatMap((name) => Object.keys(current[name]));
  const deviceSettings = DEVICE_SETTING_NAMES.map((name) => {
    const newEntries = Object.entries(backup[name]).filter(
      ([deviceKey]) => !knownDeviceKeys.includes(deviceKey),
    );
    return [name, { ...Object.fromEntries(newEntries), ...current[name] }];
  });
  return { ...(usesBackup ? backup : current), ...Object.fromEntries(deviceSettings) };
}

/** Compares everything but the settings of single adapters. */
export function hasSameAppSettings(first: Settings, second: Settings): boolean {
  return isEqual(mergeSettings(first, second, true), mergeSettings(first, second, false));
}
