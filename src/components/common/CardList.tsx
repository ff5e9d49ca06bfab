import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, layout } from '../../constants/layout';

interface Props<Item> extends Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'getItemType'> {
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
  renderCard: (item: Item, index: number) => ReactElement;
}

/** A virtualised column of cards that scrolls clear of an AddButton. Cards are recycled, so they must not hold state. */
export function CardList<Item>({ header, renderCard, ...listProps }: Props<Item>): ReactElement {
  return (
    <FlashList
      {...listProps}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderCard(item, index)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: layout.gutter, paddingBottom: 80 },
  cell: {
    ...contentColumn,
    gap: 12,
    paddingHorizontal: layout.gutter,
    paddingBottom: 12,
  },
});
