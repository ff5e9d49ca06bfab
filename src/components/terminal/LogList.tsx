import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import type { LogView } from '../../hooks/useLogView';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStore } from '../../hooks/useStore';
import { isConnectionActive } from '../../models/connection/connectionState';
import { joinEntries } from '../../models/terminal/joinEntries';
import type { LogEntry } from '../../models/terminal/logEntry';
import { createEntryFilter, type LogFilter } from '../../models/terminal/logFilter';
import { EmptyState } from '../common/EmptyState';
import { AutoscrollList } from './AutoscrollList';
import { LogRow } from './LogRow';

function EmptyLog({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const isActive = isConnectionActive(useConnection());
  const { openConnect } = useOpenTab();
  if (isFiltered) {
    return (
      <EmptyState icon="magnify" title="No matching lines" hint="Change or close the filter." />
    );
  }
  return isActive ? (
    <EmptyState
      icon="console"
      title="No traffic yet"
      hint="Everything sent and received appears here."
    />
  ) : (
    <EmptyState
      icon="console"
      title="No traffic yet"
      action={{ label: 'Connect a device', onPress: openConnect }}
    />
  );
}

/** In displayMode 'both', a line of more bytes than this fills most of a small phone's log. */
const TALL_ROW_LENGTH = 80;
const NO_ENTRIES: readonly LogEntry[] = [];

function useMatches(entries: readonly LogEntry[], filter: LogFilter | null): readonly LogEntry[] {
  const { addressNotation } = useSettings();
  const filterEntries = useMemo(
    () => filter && createEntryFilter(filter, addressNotation),
    [filter, addressNotation],
  );
  return useMemo(() => filterEntries?.(entries) ?? entries, [filterEntries, entries]);
}

/** The last frozen line may have been incomplete, and counts as new if it has grown since. */
function countNewRows(rows: readonly LogEntry[], frozenEntries: readonly LogEntry[]): number {
  const { id: lastId = -1, bytes: lastBytes } = frozenEntries.at(-1) ?? {};
  const lastFrozenIndex = rows.findLastIndex(
    ({ id, bytes }) => id < lastId || (id === lastId && bytes === lastBytes),
  );
  return rows.length - 1 - lastFrozenIndex;
}

/** The only component that renders on traffic. */
export function LogList({ view }: { view: LogView }): ReactElement {
  const { listRef, autoscroll, anchor, revealEntry } = view;
  const { frozenItems, freezeItems } = autoscroll;
  const { displayMode, showsTimestamps, showsLineEndings } = useSettings();
  const { width } = useWindowDimensions();
  const entries = useStore(useServices().trafficLog);
  // Typing is deferred, but closing the filter is not.
  const deferredFilter = useNextFrameValue(view.filter);
  const filter = view.filter && deferredFilter;
  const liveRows = useMatches(entries, filter);
  const frozenRows = useMatches(frozenItems ?? NO_ENTRIES, filter);
  const newRowCount = frozenItems ? countNewRows(liveRows, frozenItems) : 0;

  // A frozen list without rows has no scroll position to preserve, so the newer lines are added to it.
  useLayoutEffect(() => {
    if (frozenItems !== null && frozenRows.length === 0 && newRowCount > 0) {
      freezeItems(joinEntries(frozenItems, entries));
    }
  });

  return (
    <AutoscrollList
      ref={listRef}
      label="Log"
      rows={frozenItems ? frozenRows : liveRows}
      renderRow={(entry) => <LogRow entry={entry} onPress={filter ? revealEntry : undefined} />}
      emptyState={<EmptyLog isFiltered={filter !== null && entries.length > 0} />}
      autoscroll={autoscroll}
      newRowCount={newRowCount}
      anchor={anchor}
      isTallRow={({ bytes }) => bytes.length > TALL_ROW_LENGTH}
      layoutKey={JSON.stringify([filter, displayMode, showsTimestamps, showsLineEndings, width])}
    />
  );
}
