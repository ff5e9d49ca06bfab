import { useCallback, type Dispatch, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useStore } from '../hooks/useStore';
import type { Store } from '../services/Store';
import { createRequiredContext } from './createRequiredContext';

type ProviderProps<State> = PropsWithChildren<{ store: Store<State> }>;

type ReducerContext<State, Action> = [
  Provider: (props: ProviderProps<State>) => ReactElement,
  useState: () => State,
  useDispatch: () => Dispatch<Action>,
];

/**
 * Exposes a store to the screens; the provider keeps no state of its own. State and dispatch have
 * separate contexts, so a component that only dispatches does not re-render.
 */
export function createReducerContext<State, Action>(
  name: string,
  reducer: (state: State, action: Action) => State,
): ReducerContext<State, Action> {
  const [StateContext, useStateContext] = createRequiredContext<State>(name);
  const [DispatchContext, useDispatchContext] = createRequiredContext<Dispatch<Action>>(name);

  function Provider({ store, children }: ProviderProps<State>): ReactElement {
    const state = useStore(store);
    const { showBoundary } = useErrorBoundary();
    const dispatch = useCallback(
      (action: Action) => {
        try {
          store.setState(reducer(store.getState(), action));
        } catch (error) {
          // A reducer throws on invalid data, and an error in an event handler would end the app.
          showBoundary(error);
        }
      },
      [store, showBoundary],
    );
    return (
      <StateContext value={state}>
        <DispatchContext value={dispatch}>{children}</DispatchContext>
      </StateContext>
    );
  }

  return [Provider, useStateContext, useDispatchContext];
}
