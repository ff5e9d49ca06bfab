import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';

import { colors } from '../../constants/colors';
import { AppButton } from '../common/AppButton';

/** A smaller scroll offset counts as being at the newest row. */
const PAUSE_OFFSET = 8;
/** In viewports. Every mounted row renders on each update, so few are mounted until a pause. */
const LIVE_WINDOW_SIZE = 1.5;
const PAUSED_WINDOW_SIZE = 9;

/** scrolled ends when the user scrolls back to the newest row; paused does not. */
export type AutoscrollState = 'live' | 'scrolled' | 'paused';

interface Props<Item> {
  /** For a screen reader. */
  label: string;
  /** Oldest first. The array must not be mutated. */
  items: readonly Item[];
  /** Applied after a pause has frozen items, so that a paused list can be searched. */
  filterItems?: (items: readonly Item[]) => readonly Item[];
  /** Rows are keyed by index: a mounted row receives another item on each update. */
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  state: AutoscrollState;
  onStateChange: (state: AutoscrollState) => void;
}

/**
 * A log that shows its newest row at the bottom, and keeps its rows still unless state is live.
 * It is inverted (which FlashList 2.0 cannot be), so following new rows takes no scrolling and its
 * cost does not depend on the number of items.
 */
export function AutoscrollList<Item>({
  label,
  items,
  filterItems,
  renderRow,
  emptyState,
  state,
  onStateChange,
}: Props<Item>): ReactElement {
  const listRef = useRef<VirtualizedList<Item>>(null);
  const isLive = state === 'live';
  const [frozenItems, setFrozenItems] = useState<readonly Item[] | null>(null);
  if (isLive !== (frozenItems === null)) {
    setFrozenItems(isLive ? null : items);
  }
  const sourceItems = frozenItems ?? items;
  const rows = useMemo(() => filterItems?.(sourceItems) ?? sourceItems, [filterItems, sourceItems]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterItems]);

  useEffect(() => {
    if (isLive) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isLive]);

  function handleScroll(offset: number): void {
    const isAtNewest = offset < PAUSE_OFFSET;
    if (state !== 'paused' && isAtNewest !== isLive) {
      onStateChange(isAtNewest ? 'live' : 'scrolled');
    }
  }

  return (
    <View style={styles.container}>
      {rows.length === 0 ? (
        emptyState
      ) : (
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
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      {!isLive && (
        <AppButton
          variant="pill"
          icon="arrow-down"
          label="Newest"
          accessibilityLabel="Go to newest"
          onPress={() => onStateChange('live')}
          style={styles.newestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.terminal },
  // In an inverted list, flex-end puts a short log at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 },
  newestButton: { position: 'absolute', right: 12, bottom: 8 },
});
