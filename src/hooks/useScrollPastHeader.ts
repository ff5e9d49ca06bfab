import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useServices } from '../context/ServicesContext';

/** A scroll is clamped to the content's size, so it waits until the new rows have been laid out. */
export const LAYOUT_DELAY_MS = 100;

/**
 * Scrolls to the content below a list's header whenever contentKey changes to a defined value.
 * Returns the header's onLayout handler.
 */
export function useScrollPastHeader<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  contentKey: unknown,
): (event: LayoutChangeEvent) => void {
  const { clock } = useServices();
  const headerHeightRef = useRef(0);
  useEffect(() => {
    if (contentKey === undefined) {
      return undefined;
    }
    return clock.setTimer(
      () => listRef.current?.scrollToOffset({ offset: headerHeightRef.current, animated: true }),
      LAYOUT_DELAY_MS,
    );
  }, [clock, listRef, contentKey]);
  return ({ nativeEvent }) => {
    headerHeightRef.current = nativeEvent.layout.height;
  };
}
