import { useCallback, useState, type ReactElement } from 'react';

import { getEntrySlaveId, type TrafficEntry } from '../../models/discovery/busTraffic';
import type { SnifferState } from '../../services/discovery/sniffer/Sniffer';
import { EmptyState } from '../common/EmptyState';
import { AutoscrollList, type AutoscrollState } from '../terminal/AutoscrollList';
import { TrafficRow } from './TrafficRow';
import { TrafficSummary } from './TrafficSummary';

export type TrafficViewName = 'traffic' | 'summary';

interface Props extends Pick<SnifferState, 'status' | 'entries' | 'slaves'> {
  view: TrafficViewName;
  /** Filters entries; slaves is already filtered. */
  slaveFilter: number | 'all';
}

const STOPPED_TEXT = {
  title: 'Watch another master',
  hint: 'Shows what a PLC or logger asks, and what each slave answers. The app sends nothing while it listens.',
};
const WAITING_TEXT = {
  title: 'Waiting for requests',
  hint: 'If none appear, check the A/B wiring and that the master is running.',
};

export function TrafficView({ view, status, entries, slaves, slaveFilter }: Props): ReactElement {
  const [scrollState, setScrollState] = useState<AutoscrollState>('live');
  const filterEntries = useCallback(
    (items: readonly TrafficEntry[]) =>
      slaveFilter === 'all'
        ? items
        : items.filter((entry) => getEntrySlaveId(entry) === slaveFilter),
    [slaveFilter],
  );
  if (entries.length === 0 && scrollState !== 'live') {
    setScrollState('live');
  }

  const emptyState = (
    <EmptyState icon="ear-hearing" {...(status === 'stopped' ? STOPPED_TEXT : WAITING_TEXT)} />
  );
  if (view === 'summary') {
    return slaves.length > 0 ? <TrafficSummary slaves={slaves} /> : emptyState;
  }
  return (
    <AutoscrollList
      label="Bus traffic"
      items={entries}
      filterItems={filterEntries}
      renderRow={(entry) => <TrafficRow entry={entry} />}
      emptyState={emptyState}
      state={scrollState}
      onStateChange={setScrollState}
    />
  );
}
