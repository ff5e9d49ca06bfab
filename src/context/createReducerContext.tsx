import { useReducer, type Dispatch, type PropsWithChildren, type ReactElement } from 'react';

import { createRequiredContext } from './createRequiredContext';

type ProviderProps<State> = PropsWithChildren<{ initialState: State }>;

type ReducerContext<State, Action> = [
  Provider: (props: ProviderProps<State>) => ReactElement,
  useState: () => State,
  useDispatch: () => Dispatch<Action>,
];

/** State and dispatch have separate contexts, so a component that only dispatches does not re-render. */
export function createReducerContext<State, Action>(
  name: string,
  reducer: (state: State, action: Action) => State,
): ReducerContext<State, Action> {
  const [StateContext, useStateContext] = createRequiredContext<State>(name);
  const [DispatchContext, useDispatchContext] = createRequiredContext<Dispatch<Action>>(name);

  function Provider({ initialState, children }: ProviderProps<State>): ReactElement {
    const [state, dispatch] = useReducer(reducer, initialState);
    return (
      <StateContext value={state}>
        <DispatchContext value={dispatch}>{children}</DispatchContext>
      </StateContext>
    );
  }

  return [Provider, useStateContext, useDispatchContext];
}
