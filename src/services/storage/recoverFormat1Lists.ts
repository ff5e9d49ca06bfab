import { findMissingItems } from '../../models/schema/restore';
import type { ItemTypes } from '../../models/schema/savedData';
import { getItemContentType, parseContent, parseStoredFile } from '../../models/schema/storedFile';
import type { FileStore } from '../../platform/FileStore';
import type { Store } from '../Store';
import { getListContentType } from './Format1ListFile';
import type { CollectionStores } from './savedDataStores';

/**
 * Release 1.0 renamed a whole list to KEY.json.bak after one failed read, or for one damaged item.
 * This adds the valid items of such a list that the collection lacks. It passes the name of
 * each such list to onRecover. It rejects on an I/O error.
 */
export async function recoverFormat1Lists<Key extends 'profiles' | 'quickMessages'>(
  files: FileStore,
  stores: CollectionStores,
  key: Key,
  onRecover: (listName: string) => void,
): Promise<void> {
  const store: Store<ItemTypes[Key][]> = stores[key];
  const namePattern = new RegExp(`^${key}\\.json(\\.\\d+)?\\.bak$`);
  for (const { name } of (await files.listFiles()).filter((file) => namePattern.test(file.name))) {
    const { content } = parseStoredFile(getListContentType(key), await files.readText(name));
    const items = (content?.[key] ?? []).flatMap(
      (input) => parseContent(getItemContentType(key), input).content ?? [],
    );
    if (items.length > 0) {
      store.setState([...store.getState(), ...findMissingItems(store.getState(), items)]);
      onRecover(name);
    }
  }
}
