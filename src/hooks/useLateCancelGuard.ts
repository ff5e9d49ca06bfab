import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { BarBounds } from '../services/DoubleTapFilter';

interface LateCancelGuard {
  /** For the View around the bar. */
  barProps: { ref: RefObject<View | null>; onLayout: () => void };
  /** Call it when the task starts, and the returned function if the task ends by itself. */
  trackTask: () => () => void;
}

/** Keeps a tap that was meant for a Cancel bar from pressing whatever has replaced the bar. */
export function useLateCancelGuard(): LateCancelGuard {
  const { doubleTapFilter } = useServices();
  const barRef = useRef<View>(null);
  const bounds = useRef<BarBounds | null>(null);
  const [endedTask, setEndedTask] = useState<{ ignoreLateTaps: () => void } | null>(null);

  // The bar is visible until its replacement has rendered, which is slow for a new screen.
  useEffect(() => endedTask?.ignoreLateTaps(), [endedTask]);

  function measureBar(): void {
    barRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      bounds.current = { top: pageY, bottom: pageY + height };
    });
  }

  function trackTask(): () => void {
    const guardBounds = doubleTapFilter.trackCancelBar();
    return () => setEndedTask({ ignoreLateTaps: () => guardBounds(bounds.current) });
  }

  return { barProps: { ref: barRef, onLayout: measureBar }, trackTask };
}
