import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsListening } from '../../hooks/useIsListening';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import { useStore } from '../../hooks/useStore';
import { hasAlarmLimits } from '../../models/monitor/alarm';
import type { RegisterFilter } from '../../models/monitor/registerSections';
import type { Profile } from '../../models/schema/profile';
import { EmptyState } from '../common/EmptyState';

interface Props {
  profile: Profile;
  filter: RegisterFilter;
}

/** Says why no register passes filter. */
export function NoMatchState({ profile, filter }: Props): ReactElement {
  const isPolled = usePolledProfileId() === profile.id;
  const { readingFeed } = useServices();
  const isPaused = useStore(readingFeed).status === 'paused';
  const failedIds = new Set(useStore(readingFeed.readings.failures).map((item) => item.registerId));
  const activity = useIsListening(profile.id) ? 'listening' : 'polling';
  const { query, group, subset } = filter;
  const needsReadings = subset === 'alarm' || subset === 'failing';
  if (needsReadings && !isPolled) {
    return (
      <EmptyState
        icon="sync-off"
        title={`Not ${activity}`}
        hint={`Start ${activity} to find alarms and failures.`}
      />
    );
  }
  if (needsReadings && isPaused) {
    return (
      <EmptyState
        icon="pause"
        title="Paused"
        hint="Alarms and failures are unknown until the readings resume."
      />
    );
  }
  if (subset === null || group !== null || query.trim() !== '') {
    return (
      <EmptyState
        icon="magnify"
        title="No register matches"
        hint={
          subset === null && group === null
            ? 'Search by label, address or description.'
            : 'Try fewer words or fewer filters.'
        }
      />
    );
  }
  if (subset === 'requested') {
    return (
      <EmptyState
        icon="ear-hearing"
        title="The master reads none of these"
        hint="Check the slave ID, or choose another device with Show as… in Listen."
      />
    );
  }
  if (
    subset === 'alarm' &&
    profile.registers.some((register) => hasAlarmLimits(register) && failedIds.has(register.id))
  ) {
    return (
      <EmptyState
        icon="sync-off"
        title="Alarms unknown"
        hint="Some registers with limits cannot be read. Failing lists them."
      />
    );
  }
  return subset === 'starred' ? (
    <EmptyState
      icon="star-outline"
      title="No stars yet"
      hint="Tap a register, then the star. Starred values are listed first and read first."
    />
  ) : (
    <EmptyState
      icon="check-circle-outline"
      title={subset === 'alarm' ? 'No alarms' : 'No register is failing'}
    />
  );
}
