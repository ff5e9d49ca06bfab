import {
  DEFAULT_SAVED_DATA,
  type CollectionKey,
  type ItemTypes,
  type SavedData,
} from '../../models/schema/savedData';
import type { Settings } from '../../models/schema/settings';
import { Store, type ReadableStore } from '../Store';

export type CollectionStores = { [Key in CollectionKey]: Store<ItemTypes[Key][]> };

/**
 * The only copy of the saved data in memory. Screens reach it through the reducer contexts, services
 * subscribe to it, and SavedDataStorage synchronises the files with it.
 */
export type SavedDataStores = CollectionStores & { settings: Store<Settings> };

export function createSavedDataStores(): SavedDataStores {
  return {
    profiles: new Store(DEFAULT_SAVED_DATA.profiles),
    quickMessages: new Store(DEFAULT_SAVED_DATA.quickMessages),
    snapshots: new Store(DEFAULT_SAVED_DATA.snapshots),
    linkChanges: new Store(DEFAULT_SAVED_DATA.linkChanges),
    slaveValues: new Store(DEFAULT_SAVED_DATA.slaveValues),
    writeHistories: new Store(DEFAULT_SAVED_DATA.writeHistories),
    settings: new Store(DEFAULT_SAVED_DATA.settings),
  };
}

export function getSavedData(stores: SavedDataStores): SavedData {
  return {
    profiles: stores.profiles.getState(),
    quickMessages: stores.quickMessages.getState(),
    snapshots: stores.snapshots.getState(),
    linkChanges: stores.linkChanges.getState(),
    slaveValues: stores.slaveValues.getState(),
    writeHistories: stores.writeHistories.getState(),
    settings: stores.settings.getState(),
  };
}

/** Calls onDelete with the ID of each item that is removed from store. */
export function subscribeToDeletions(
  store: ReadableStore<{ id: string }[]>,
  onDelete: (id: string) => void,
): void {
  let previousItems = store.getState();
  store.subscribe(() => {
    const ids = new Set(store.getState().map(({ id }) => id));
    const deletedItems = previousItems.filter(({ id }) => !ids.has(id));
    previousItems = store.getState();
    deletedItems.forEach(({ id }) => onDelete(id));
  });
}

/**
 * Returns the setter of store for the one service that changes it. Any other new item comes from a
 * file, which can be read long after the start and then replaces the item with its ID. onLoad
 * receives such items, and the state before them, so that the service can merge the two.
 */
export function createItemsSetter<Item>(
  store: Store<Item[]>,
  onLoad: (loadedItems: Item[], previousItems: Item[]) => void,
): (items: Item[]) => void {
  let knownItems = store.getState();
  store.subscribe(() => {
    const previousItems = knownItems;
    knownItems = store.getState();
    if (knownItems !== previousItems) {
      onLoad(
        knownItems.filter((item) => !previousItems.includes(item)),
        previousItems,
      );
    }
  });
  return (items) => {
    knownItems = items;
    store.setState(items);
  };
}
