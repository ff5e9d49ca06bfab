import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import type { SavedDataKey } from '../models/schema/savedData';

/**
 * Returns a function to call after a dispatch. It shows text once the data under key, or without key
 * all data, is in its files. If the save fails, only StorageBanner reports it.
 */
export function useConfirmSave(key?: SavedDataKey): (text: string) => void {
  const { storage } = useServices();
  const showNotice = useShowNotice();
  return (text) => void storage.waitUntilSaved(key).then((isSaved) => isSaved && showNotice(text));
}
