import { useMemo, type ReactElement } from 'react';

import { useAutoscroll } from '../../hooks/useAutoscroll';
import { getEntrySlaveId } from '../../models/discovery/busTraffic';
import type { SnifferState } from '../../services/discovery/sniffer/Sniffer';
import { EmptyState } from '../common/EmptyState';
import { AutoscrollList } from '../terminal/AutoscrollList';
import { TrafficRow } from './TrafficRow';
import { TrafficSummary } from './TrafficSummary';

export type TrafficViewName = 'traffic' | 'summary';

interface Props extends Pick<SnifferState, 'status' | 'entries' | 'slaves' | 'writes'> {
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

export function TrafficView({
  view,
  status,
  entries,
  slaves,
  writes,
  slaveFilter,
}: Props): ReactElement {
  const autoscroll = useAutoscroll(() => entries);
  const shownEntries = autoscroll.frozenItems ?? entries;
  const rows = useMemo(
    () =>
      slaveFilter === 'all'
        ? shownEntries
        : shownEntries.filter((entry) => getEntrySlaveId(entry) === slaveFilter),
    [shownEntries, slaveFilter],
  );
  if (entries.length === 0 && autoscroll.state !== 'live') {
    autoscroll.setState('live');
  }

  const emptyState = (
    <EmptyState icon="ear-hearing" {...(status === 'stopped' ? STOPPED_TEXT : WAITING_TEXT)} />
  );
  if (view === 'summary') {
    return slaves.length + writes.length > 0 ? (
      <TrafficSummary slaves={slaves} writes={writes} />
    ) : (
      emptyState
    );
  }
  return (
    <AutoscrollList
      // Another filter starts at its newest row.
      key={slaveFilter}
      label="Bus traffic"
      rows={rows}
      renderRow={(entry) => <TrafficRow entry={entry} />}
      emptyState={emptyState}
      autoscroll={autoscroll}
    />
  );
}
