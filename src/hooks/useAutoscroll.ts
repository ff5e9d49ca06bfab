import { useState } from 'react';

/** scrolled ends when the user scrolls back to the newest row; paused does not. */
type AutoscrollState = 'live' | 'scrolled' | 'paused';

export interface Autoscroll<Item> {
  state: AutoscrollState;
  setState: (state: AutoscrollState) => void;
  /** What the list shows in place of the live items; null while state is live. */
  heldItems: readonly Item[] | null;
  holdItems: (items: readonly Item[]) => void;
}

/** The state of an AutoscrollList. Leaving live holds the result of getItems, so the rows keep still. */
export function useAutoscroll<Item>(getItems: () => readonly Item[]): Autoscroll<Item> {
  const [{ state, heldItems }, setHold] = useState<Pick<Autoscroll<Item>, 'state' | 'heldItems'>>({
    state: 'live',
    heldItems: null,
  });
  return {
    state,
    heldItems,
    setState: (nextState) =>
      setHold({
        state: nextState,
        heldItems: nextState === 'live' ? null : (heldItems ?? getItems()),
      }),
    holdItems: (items) => setHold({ state: 'paused', heldItems: items }),
  };
}
