import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStore } from '../../hooks/useStore';
import { createEntryFilter, type LogFilter } from '../../models/terminal/logFilter';
import { EmptyState } from '../common/EmptyState';
import { AutoscrollList, type AutoscrollState } from './AutoscrollList';
import { LogRow } from './LogRow';

function EmptyLog({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { state } = useConnection();
  const { openConnect } = useOpenTab();
  if (isFiltered) {
    return (
      <EmptyState icon="magnify" title="No matching lines" hint="Change or close the filter." />
    );
  }
  return state === 'connected' ? (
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

interface Props {
  filter: LogFilter | null;
  autoscroll: AutoscrollState;
  onAutoscrollChange: (state: AutoscrollState) => void;
}

/** The only component that renders on traffic. */
export function LogList({ filter, autoscroll, onAutoscrollChange }: Props): ReactElement {
  const entries = useStore(useServices().trafficLog);
  const { addressNotation } = useSettings();
  const deferredFilter = useDeferredValue(filter);
  const filterEntries = useMemo(
    () => (deferredFilter ? createEntryFilter(deferredFilter, addressNotation) : undefined),
    [deferredFilter, addressNotation],
  );
  return (
    <AutoscrollList
      label="Log"
      items={entries}
      filterItems={filterEntries}
      renderRow={(entry) => <LogRow entry={entry} />}
      emptyState={<EmptyLog isFiltered={filter !== null && entries.length > 0} />}
      state={autoscroll}
      onStateChange={onAutoscrollChange}
    />
  );
}
