import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';

/** The row that a list keeps at its top. A selected row is marked, and has the previous row above it. */
export interface ListAnchor {
  id: number;
  isSelected: boolean;
}

export interface ListHandle {
  /** Returns the row that the user is reading. */
  getAnchor(): ListAnchor;
}

export interface RowListProps<Item> {
  ref?: Ref<ListHandle>;
  /** Only a screen reader uses it. */
  label: string;
  /** The rows must ascend by id, and the array must not be mutated. */
  rows: readonly Item[];
  /** Rows are recycled: a mounted row can receive another item at any update. */
  renderRow: (item: Item) => ReactElement;
}

interface Props<Item> extends RowListProps<Item> {
  anchor: ListAnchor;
  /** True for a row that could push the next one out of view. */
  isTallRow?: (item: Item) => boolean;
}

/** A list of frozen rows. It mounts at anchor, or at the next row if rows lacks that one. */
export function AnchoredList<Item extends { id: number }>({
  ref,
  label,
  rows,
  renderRow,
  anchor,
  isTallRow,
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const nextIndex = rows.findIndex(({ id }) => id >= anchor.id);
  const index = nextIndex === -1 ? rows.length - 1 : nextIndex;
  const hasLeadingRow = anchor.isSelected && index > 0 && !isTallRow?.(rows[index - 1]);

  useImperativeHandle(ref, () => ({
    getAnchor() {
      const { startIndex = -1, endIndex = -1 } = listRef.current?.computeVisibleIndices() ?? {};
      const hasScrolledAway = startIndex >= 0 && (index < startIndex || index > endIndex);
      // The first visible row is usually cut off.
      const topIndex = Math.min(startIndex + 1, endIndex);
      return hasScrolledAway ? { id: rows[topIndex].id, isSelected: false } : anchor;
    },
  }));

  return (
    <FlashList
      ref={listRef}
      aria-label={label}
      data={rows}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => {
        const isSelected = anchor.isSelected && item.id === anchor.id;
        return (
          <View aria-selected={isSelected} style={isSelected && styles.selected}>
            {renderRow(item)}
          </View>
        );
      }}
      initialScrollIndex={hasLeadingRow ? index - 1 : index}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.accentContainer },
  // The last row can scroll clear of the Newest button.
  content: { paddingBottom: 60 },
});
