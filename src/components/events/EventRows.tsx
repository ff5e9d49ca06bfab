import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useShare } from '../../hooks/useShare';
import { EVENT_KINDS } from '../../models/events/describeEvent';
import { formatEventCsv } from '../../models/events/eventCsv';
import { selectEvents, type EventKind, type MonitorEvent } from '../../models/events/monitorEvent';
import { createFileName } from '../../models/text/fileName';
import { AppIconButton } from '../common/AppIconButton';
import { CardList } from '../common/CardList';
import { CountedHeading } from '../common/CountedHeading';
import { Select } from '../form/Select';
import { EventRow } from './EventRow';

const KIND_LABELS: Record<EventKind | 'all', string> = {
  all: 'All',
  outage: 'Outages',
  error: 'Errors',
  alarm: 'Alarms',
  write: 'Writes',
  pause: 'Pauses',
  configChange: 'Serial settings',
};

/** children go above the heading, and scroll with the rows. */
interface Props extends PropsWithChildren {
  /** Oldest first. */
  events: MonitorEvent[];
  /** Names the shared file. */
  profileName: string;
  onPressEvent?: (event: MonitorEvent) => void;
}

/** A list of events, newest first, that can be filtered by kind and shared. */
export function EventRows({ events, profileName, onPressEvent, children }: Props): ReactElement {
  const { shareText } = useShare();
  const [kind, setKind] = useState<EventKind | 'all'>('all');
  const presentKinds = EVENT_KINDS.filter((item) => selectEvents(events, item).length > 0);
  const shownEvents = useMemo(
    () => (kind === 'all' ? [...events] : selectEvents(events, kind)).reverse(),
    [events, kind],
  );

  function shareEvents(): void {
    const fileName = createFileName(`Events ${profileName}`, events[0].startMs, 'csv');
    void shareText(fileName, formatEventCsv(events), 'text/csv');
  }

  return (
    <CardList
      data={shownEvents}
      keyExtractor={({ id }) => String(id)}
      header={
        <>
          {children}
          {events.length > 0 && (
            <CountedHeading title="Events" count={shownEvents.length}>
              {(presentKinds.length > 1 || kind !== 'all') && (
                <Select
                  label="Kind of event"
                  value={kind}
                  options={['all' as const, ...presentKinds].map((value) => ({
                    value,
                    label: KIND_LABELS[value],
                  }))}
                  onChange={setKind}
                />
              )}
              <AppIconButton
                isRound
                icon="share-variant"
                label="Share events"
                onPress={shareEvents}
              />
            </CountedHeading>
          )}
        </>
      }
      renderCard={(event) => <EventRow event={event} onPress={onPressEvent} />}
    />
  );
}
