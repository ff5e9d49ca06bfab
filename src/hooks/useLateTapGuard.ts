import { useEffect, useId } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * For a Stop button that turns into Start when its task ends. The returned function calls startTask,
 * unless the tap was meant for Stop.
 */
export function useLateTapGuard(isRunning: boolean): (startTask: () => void) => void {
  const { doubleTapFilter } = useServices();
  const controlId = useId();

  useEffect(
    () => (isRunning ? doubleTapFilter.trackStopAction(controlId) : undefined),
    [doubleTapFilter, isRunning, controlId],
  );

  return (startTask) => {
    if (!doubleTapFilter.isLateTap(controlId)) {
      startTask();
    }
  };
}
