import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectEvents, sumEvents, type MonitorEvent } from '../../models/events/monitorEvent';
import { describePauses } from '../../models/recording/availability';
import type { RecordingSummary } from '../../models/recording/recordingSummary';
import { formatDateTime, formatDuration } from '../../models/text/timeText';
import type { FileInfo } from '../../platform/FileStore';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { StatTiles } from '../common/StatTiles';
import { EventRows } from '../events/EventRows';
import { AvailabilityCard } from './AvailabilityCard';
import { ColumnChartCard } from './ColumnChartCard';

interface Props {
  file: FileInfo;
  summary: RecordingSummary;
}

export function RecordingView({ file, summary }: Props): ReactElement {
  const navigation = useNavigation();
  const { profileName, startMs, endMs, columns, events } = summary;
  const outageCount = sumEvents(selectEvents(events, 'outage')).occurrenceCount;
  const pauseText = describePauses(summary);
  const openEvent = (event: MonitorEvent): void =>
    navigation.navigate('RecordingEvent', { file, summary, event });
  return (
    <EventRows events={events} profileName={profileName} onPressEvent={openEvent}>
      <View>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {profileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDateTime(startMs)} to ${formatDateTime(endMs)}`}
        </AppText>
      </View>
      {summary.wasInterrupted && (
        <Banner
          severity="warning"
          title="This recording ended early"
          message="Twinlead was closed, or the phone’s storage was full."
        />
      )}
      <StatTiles
        stats={[
          { label: 'Duration', value: formatDuration(endMs - startMs) },
          { label: 'Outages', value: outageCount, color: outageCount > 0 ? 'error' : 'success' },
          { label: 'Events', value: events.length },
        ]}
      />
      <View>
        <AppText variant="strong" role="heading">
          Availability
        </AppText>
        {pauseText !== '' && (
          <AppText variant="detail" color="warning">
            {pauseText}
          </AppText>
        )}
        {summary.hasDerivedEvents && (
          <AppText variant="detail" color="textSecondary">
            No events were saved with this recording, so its empty cells count as outages.
          </AppText>
        )}
      </View>
      <AvailabilityCard summary={summary} onPressEvent={openEvent} />
      <ColumnChartCard file={file} columns={columns} span={summary} />
    </EventRows>
  );
}
