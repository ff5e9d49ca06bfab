import { useEffect, useState } from 'react';

/**
 * Returns value one frame late, so that a keystroke is committed before the list that it filters.
 * Unlike with useDeferredValue, React never discards that render. FlashList changes its layout state
 * while it renders, so after a discarded render it asks for rows that its data does not have.
 */
export function useNextFrameValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
