// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule asks for.
import { useSyncExternalStore } from 'react';

import type { ReadableStore, Subscribe } from '../services/Store';
import { useSubscribeWhileVisible } from './useSubscribeWhileVisible';

/**
 * A useSyncExternalStore that causes no render on a hidden screen or in the background, and catches
 * up on return. subscribe must be memoised.
 */
export function useSnapshot<Snapshot>(subscribe: Subscribe, getSnapshot: () => Snapshot): Snapshot {
  return useSyncExternalStore(useSubscribeWhileVisible(subscribe), getSnapshot);
}

export function useStore<State>(store: ReadableStore<State>): State {
  return useSnapshot(store.subscribe, store.getState);
}
