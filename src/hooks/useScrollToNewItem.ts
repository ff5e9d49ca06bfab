import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import { useServices } from '../context/ServicesContext';
import { LAYOUT_DELAY_MS } from './useScrollPastHeader';

/**
 * Returns the ref of a list, and scrolls the list to an added item once its screen is visible.
 * initialNewId identifies an item that was added before the list mounted.
 */
export function useScrollToNewItem<Item extends { id: string }>(
  items: Item[],
  initialNewId: string | null,
): RefObject<FlashListRef<Item> | null> {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Item>>(null);
  const shownItemsRef = useRef(items.filter(({ id }) => id !== initialNewId));
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const shownIds = new Set(shownItemsRef.current.map(({ id }) => id));
    const index = items.findLastIndex(({ id }) => !shownIds.has(id));
    shownItemsRef.current = items;
    // scrollToIndex stops before the list's bottom padding, which leaves the last item under the Add button.
    const scrollToItem = (): void =>
      index === items.length - 1
        ? listRef.current?.scrollToEnd({ animated: true })
        : void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    return index === -1 ? undefined : clock.setTimer(scrollToItem, LAYOUT_DELAY_MS);
  }, [clock, isFocused, items]);
  return listRef;
}
