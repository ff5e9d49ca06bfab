import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import type { Autoscroll } from '../../hooks/useAutoscroll';
import { AppButton } from '../common/AppButton';
import { AnchoredList, type ListAnchor, type RowListProps } from './AnchoredList';
import { InvertedList } from './InvertedList';

interface Props<Item> extends RowListProps<Item> {
  autoscroll: Autoscroll<Item>;
  emptyState: ReactElement;
  /** How many rows have arrived since the list was frozen. */
  newRowCount?: number;
  /** A frozen list scrolls to this row whenever layoutKey changes. */
  anchor?: ListAnchor | null;
  /** Identifies all that decides the rows of a frozen list and their heights. */
  layoutKey?: string;
  isTallRow?: (item: Item) => boolean;
}

/** A log that follows its newest row until the user scrolls away or pauses it. */
export function AutoscrollList<Item extends { id: number }>({
  autoscroll: { state, setState },
  emptyState,
  newRowCount = 0,
  anchor,
  layoutKey,
  isTallRow,
  ...listProps
}: Props<Item>): ReactElement {
  const isLive = state === 'live';

  function handleScroll(isAtNewest: boolean): void {
    if (state !== 'paused' && isAtNewest !== isLive) {
      setState(isAtNewest ? 'live' : 'scrolled');
    }
  }

  // An InvertedList cannot jump to a row whose height it has not measured.
  const list = anchor ? (
    <AnchoredList key={layoutKey} {...listProps} anchor={anchor} isTallRow={isTallRow} />
  ) : (
    <InvertedList {...listProps} isLive={isLive} onScroll={handleScroll} />
  );
  return (
    <View style={styles.container}>
      {listProps.rows.length === 0 ? emptyState : list}
      {!isLive && (
        <AppButton
          variant="pill"
          icon="arrow-down"
          label={newRowCount > 0 ? `${newRowCount} new` : 'Newest'}
          accessibilityLabel="Go to newest"
          onPress={() => setState('live')}
          style={styles.newestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.terminal },
  newestButton: { position: 'absolute', right: 12, bottom: 8 },
});
