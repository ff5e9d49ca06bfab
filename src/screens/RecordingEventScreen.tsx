import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CardList } from '../components/common/CardList';
import { CountedHeading } from '../components/common/CountedHeading';
import { Screen } from '../components/common/Screen';
import { EventRow } from '../components/events/EventRow';
import { Segments } from '../components/form/Segments';
import { ColumnChartCard } from '../components/recording/ColumnChartCard';
import type { MonitorEvent } from '../models/events/monitorEvent';
import {
  findEventColumnIndex,
  getEventSpans,
  overlapsSpan,
  type RecordingSummary,
} from '../models/recording/recordingSummary';
import type { FileInfo } from '../platform/FileStore';

const SPAN_OPTIONS = [
  { value: 0, label: 'Around its start' },
  { value: 1, label: 'Around its end' },
];

type Props = StaticScreenProps<{ file: FileInfo; summary: RecordingSummary; event: MonitorEvent }>;

/** The minutes around one event of a recording: a chart, and what else happened then. */
export function RecordingEventScreen({ route }: Props): ReactElement {
  const { file, summary, event } = route.params;
  const [spanIndex, setSpanIndex] = useState(0);
  const spans = getEventSpans(event, summary);
  const span = spans[spanIndex];
  const otherEvents = summary.events
    .filter((other) => other.id !== event.id && overlapsSpan(other, span))
    .reverse();
  return (
    <Screen title="Event">
      <CardList
        data={otherEvents}
        keyExtractor={({ id }) => String(id)}
        header={
          <>
            <EventRow event={event} />
            {spans.length > 1 && (
              <Segments
                label="Time span"
                value={spanIndex}
                options={SPAN_OPTIONS}
                onChange={setSpanIndex}
              />
            )}
            <ColumnChartCard
              file={file}
              columns={summary.columns}
              initialColumnIndex={findEventColumnIndex(summary.columns, event)}
              span={span}
            />
            {otherEvents.length > 0 && (
              <CountedHeading title="Other events in these minutes" count={otherEvents.length} />
            )}
          </>
        }
        renderCard={(other) => <EventRow event={other} />}
      />
    </Screen>
  );
}
