import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** A shorter movement, such as that of a resting finger, has no direction. */
const MIN_SCROLL_DISTANCE = 24;
/** Nearer to its end, a list that grew by the height of a bar would scroll back and show the bar again. */
const MIN_REMAINING_DISTANCE = 100;

interface HideOnScroll {
  isHidden: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Hides a bar under a list when the list scrolls down, and shows it when the list scrolls up. */
export function useHideOnScroll(): HideOnScroll {
  const [isHidden, setIsHidden] = useState(false);
  const previousOffsetRef = useRef(0);

  const handleScroll: HideOnScroll['handleScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentOffset.y - previousOffsetRef.current;
    if (Math.abs(distance) >= MIN_SCROLL_DISTANCE) {
      previousOffsetRef.current = contentOffset.y;
      const remainingDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      setIsHidden(distance > 0 && (isHidden || remainingDistance >= MIN_REMAINING_DISTANCE));
    }
  };

  return { isHidden, handleScroll };
}
