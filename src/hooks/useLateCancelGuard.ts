import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { BarBounds } from '../services/DoubleTapFilter';

interface LateCancelGuard {
  /** For the View around the bar. */
  barProps: { ref: RefObject<View | null>; onLayout: () => void };
  /** Call it when other controls replace the bar without a tap on it. It is memoised. */
  ignoreLateTaps: () => void;
}

/** Keeps a tap that was meant for a Cancel bar from pressing whatever has replaced the bar. */
export function useLateCancelGuard(isBarVisible: boolean): LateCancelGuard {
  const { doubleTapFilter } = useServices();
  const barRef = useRef<View>(null);
  const bounds = useRef<BarBounds | null>(null);
  const onBarReplaced = useRef<((bounds: BarBounds | null) => void) | null>(null);
  const [replacementCount, setReplacementCount] = useState(0);

  useEffect(() => {
    if (isBarVisible) {
      onBarReplaced.current = doubleTapFilter.trackCancelBar();
    }
  }, [doubleTapFilter, isBarVisible]);

  // The bar is visible until its replacement has rendered, which is slow for a new screen.
  useEffect(() => {
    if (replacementCount > 0) {
      onBarReplaced.current?.(bounds.current);
    }
  }, [replacementCount]);

  function measureBar(): void {
    barRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      bounds.current = { top: pageY, bottom: pageY + height };
    });
  }

  const ignoreLateTaps = useCallback(() => setReplacementCount((count) => count + 1), []);
  return { barProps: { ref: barRef, onLayout: measureBar }, ignoreLateTaps };
}
