import { useSyncExternalStore } from 'react';

import type { ReadableStore } from '../services/Store';

export function useStore<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
