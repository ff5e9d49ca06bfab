import { useState } from 'react';

/** The state 'scrolled' returns to 'live' when the user scrolls to the newest row, and 'paused' does not. */
type AutoscrollState = 'live' | 'scrolled' | 'paused';

export interface Autoscroll<Item> {
  state: AutoscrollState;
  setState: (state: AutoscrollState) => void;
  /** What the list shows in place of the live items; null while state is live. */
  frozenItems: readonly Item[] | null;
  freezeItems: (items: readonly Item[]) => void;
}

/** The state of an AutoscrollList. Leaving 'live' freezes the result of getItems, so the rows do not move. */
export function useAutoscroll<Item>(getItems: () => readonly Item[]): Autoscroll<Item> {
  const [{ state, frozenItems }, setScrollState] = useState<
    Pick<Autoscroll<Item>, 'state' | 'frozenItems'>
  >({
    state: 'live',
    frozenItems: null,
  });
  return {
    state,
    frozenItems,
    setState: (nextState) =>
      setScrollState({
        state: nextState,
        frozenItems: nextState === 'live' ? null : (frozenItems ?? getItems()),
      }),
    freezeItems: (items) => setScrollState({ state: 'paused', frozenItems: items }),
  };
}
