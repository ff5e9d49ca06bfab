import { DEFAULT_SAVED_DATA, type SavedData } from '../../models/schema/savedData';
import { Store } from '../Store';

/**
 * The only copy of the saved data in memory. Screens reach it through the reducer contexts, services
 * subscribe to it, and SavedDataStorage keeps the files in step with it.
 */
export type SavedDataStores = { [Key in keyof SavedData]: Store<SavedData[Key]> };

export function createSavedDataStores(): SavedDataStores {
  return {
    profiles: new Store(DEFAULT_SAVED_DATA.profiles),
    quickMessages: new Store(DEFAULT_SAVED_DATA.quickMessages),
    settings: new Store(DEFAULT_SAVED_DATA.settings),
  };
}

export function getSavedData(stores: SavedDataStores): SavedData {
  return {
    profiles: stores.profiles.getState(),
    quickMessages: stores.quickMessages.getState(),
    settings: stores.settings.getState(),
  };
}
