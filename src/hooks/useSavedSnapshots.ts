import { useServices } from '../context/ServicesContext';
import type { Snapshot } from '../models/schema/snapshot';
import { useStore } from './useStore';

interface SnapshotCollection {
  /** Oldest first. */
  snapshots: Snapshot[];
  addSnapshots: (snapshots: Snapshot[]) => void;
  deleteSnapshot: (id: string) => void;
}

export function useSavedSnapshots(): SnapshotCollection {
  const store = useServices().savedData.snapshots;
  return {
    snapshots: useStore(store),
    addSnapshots: (snapshots) => store.setState([...store.getState(), ...snapshots]),
    deleteSnapshot: (id) => store.setState(store.getState().filter((item) => item.id !== id)),
  };
}
