import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '../platform/EventSource';

export type Subscribe = (listener: () => void) => Unsubscribe;

/** The two functions that useSyncExternalStore takes; neither depends on `this`. */
export interface ReadableStore<State> {
  getState: () => State;
  subscribe: Subscribe;
}

/** Holds immutable state and notifies on every change. */
export class Store<State> implements ReadableStore<State> {
  private readonly events = createNanoEvents<{ change(): void }>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): Unsubscribe => this.events.on('change', listener);

  setState(state: State): void {
    this.state = state;
    this.events.emit('change');
  }

  updateState(changes: Partial<State>): void {
    this.setState({ ...this.state, ...changes });
  }
}

/** Resolves as soon as the state of store satisfies isExpected. */
export function waitForState<State>(
  store: ReadableStore<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const checkState = (): void => {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
