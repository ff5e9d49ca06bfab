import { useRetainedState } from './useRetainedState';

/**
 * Calls applyParam once for each new value of a route parameter, and not again when Android
 * recreates the activity. It runs during the render, so it may only set the caller's own state.
 */
export function useApplyParam<Param>(
  name: string,
  param: Param | undefined,
  applyParam: (param: Param) => void,
): void {
  const [appliedParam, setAppliedParam] = useRetainedState<Param | undefined>(
    `applied:${name}`,
    undefined,
  );
  if (param !== undefined && param !== appliedParam) {
    setAppliedParam(param);
    applyParam(param);
  }
}
