import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, type ScrollViewProps } from 'react-native';

import { layout } from '../../constants/layout';
import { useRegisterSections } from '../../hooks/useRegisterSections';
import { useVisibleRegisters } from '../../hooks/useVisibleRegisters';
import {
  createSectionItems,
  createTableItems,
  type MonitorItem,
} from '../../models/monitor/monitorItems';
import type { RegisterFilter } from '../../models/monitor/registerSections';
import type { SlaveTable } from '../../models/monitor/slaveTables';
import type { MonitorLayout, Profile } from '../../models/schema/profile';
import { NoMatchState } from './NoMatchState';
import { CARD_GAP, ReadingListItem, type ItemActions } from './ReadingListItem';
import { MIN_TABLE_COLUMN_WIDTH, SLAVE_COLUMN_WIDTH } from './SlaveTableRows';

const MIN_CARD_WIDTH = 160;
/** A row that is visible for less time than this, during a scroll, is not polled with priority. */
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

interface Props extends ItemActions {
  profile: Profile;
  monitorLayout: MonitorLayout;
  tables: SlaveTable[];
  filter: RegisterFilter | null;
  width: number;
  /** Scrolls with the values. */
  header: ReactElement | null;
  onRefresh?: () => void;
  onScroll: ScrollViewProps['onScroll'];
}

function countColumns(width: number, minColumnWidth: number): number {
  return Math.max(1, Math.floor((width - 2 * layout.gutter) / minColumnWidth));
}

/** The values of a profile as cards, rows or tables. Those in view are read in every cycle. */
export function ReadingList({
  profile,
  monitorLayout,
  tables,
  filter,
  width,
  header,
  onRefresh,
  onScroll,
  ...actions
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cardColumnCount = countColumns(width + CARD_GAP, MIN_CARD_WIDTH * fontScale + CARD_GAP);
  const tableColumnCount = countColumns(
    width - SLAVE_COLUMN_WIDTH,
    MIN_TABLE_COLUMN_WIDTH * fontScale,
  );
  const sections = useRegisterSections(profile, filter);
  // A table has only some of the registers, so search results replace it with rows.
  const showsTables = monitorLayout === 'table' && filter === null;
  const items = useMemo(() => {
    if (showsTables) {
      return createTableItems(tables, tableColumnCount);
    }
    return monitorLayout === 'cards'
      ? createSectionItems(sections, 'cards', cardColumnCount)
      : createSectionItems(sections, 'row', 1);
  }, [showsTables, monitorLayout, tables, sections, tableColumnCount, cardColumnCount]);
  const tableHeaderIndices = useMemo(
    () => items.flatMap(({ type }, index) => (type === 'tableHeader' ? index : [])),
    [items],
  );

  // FlashList reports only a change of the visible indices, and a filter changes the items at them.
  const [visibleIndices, setVisibleIndices] = useState<number[]>([]);
  const visibleRegisters = useMemo(
    () =>
      visibleIndices
        .map((index) => items.at(index))
        .flatMap((item) => (item && 'registers' in item ? item.registers : [])),
    [visibleIndices, items],
  );
  useVisibleRegisters(profile.id, visibleRegisters);

  const listRef = useRef<FlashListRef<MonitorItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [filter]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      stickyHeaderIndices={tableHeaderIndices}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? []))
      }
      refreshing={false}
      onRefresh={onRefresh}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={filter && <NoMatchState profile={profile} filter={filter} />}
      renderItem={({ item }) => (
        <ReadingListItem
          profile={profile}
          item={item}
          cardColumnCount={cardColumnCount}
          {...actions}
        />
      )}
    />
  );
}
