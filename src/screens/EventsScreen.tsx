import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { EventRows } from '../components/events/EventRows';
import { useServices } from '../context/ServicesContext';
import { useSavedProfile } from '../hooks/useSavedProfile';
import { useStore } from '../hooks/useStore';

type Props = StaticScreenProps<{ profileId: string }>;

/** The events of a profile since polling last started. */
export function EventsScreen({ route: { params } }: Props): ReactElement {
  const { eventLog, readingFeed } = useServices();
  const profile = useSavedProfile(params.profileId);
  const events = useStore(eventLog.list);
  const hasEvents = useStore(readingFeed).profileId === params.profileId && events.length > 0;
  return (
    <Screen title="Events">
      {profile && hasEvents ? (
        <EventRows events={events} profileName={profile.name} />
      ) : (
        <EmptyState
          icon="timeline-check-outline"
          title="No events"
          hint="Outages, errors, alarms, writes and pauses appear here while you poll or listen. Tap Record on Monitor to keep them."
        />
      )}
    </Screen>
  );
}
