import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, VirtualizedList } from 'react-native';

import type { RowListProps } from './AnchoredList';

/** A smaller scroll offset counts as being at the newest row. */
const PAUSE_OFFSET = 8;
/** The unit is one viewport. Every mounted row renders on each update, so few are mounted until a pause. */
const LIVE_WINDOW_SIZE = 1.5;
const PAUSED_WINDOW_SIZE = 9;
/** A row is viewable if it is whole, or fills half of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50 };

interface Props<Item> extends RowListProps<Item> {
  isLive: boolean;
  onScroll: (isAtNewest: boolean) => void;
}

/**
 * Shows the newest row at the bottom. It is inverted (which FlashList 2.0 cannot be), so following
 * new rows takes no scrolling and its cost does not depend on the number of rows.
 */
export function InvertedList<Item extends { id: number }>({
  ref,
  label,
  rows,
  renderRow,
  isLive,
  onScroll,
}: Props<Item>): ReactElement {
  const listRef = useRef<VirtualizedList<Item>>(null);
  /** Like every index of the list, it counts from the newest row. */
  const topIndex = useRef(0);

  useImperativeHandle(ref, () => ({
    getAnchor: () => ({ id: (rows.at(-1 - topIndex.current) ?? rows[0]).id, isSelected: false }),
  }));

  useEffect(() => {
    if (isLive) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isLive]);

  return (
    <VirtualizedList<Item>
      ref={listRef}
      aria-label={label}
      inverted
      data={rows}
      getItemCount={(data: Item[]) => data.length}
      getItem={(data: Item[], index) => data[data.length - 1 - index]}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => renderRow(item)}
      windowSize={isLive ? LIVE_WINDOW_SIZE : PAUSED_WINDOW_SIZE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => {
        topIndex.current = viewableItems.at(-1)?.index ?? topIndex.current;
      }}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y < PAUSE_OFFSET)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end puts a short log at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 },
});
