import { useCallback, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsMonitored } from '../../hooks/useActiveProfileId';
import { useIsListening } from '../../hooks/useIsListening';
import { useSnapshot, useStore } from '../../hooks/useStore';
import { findAlarm, hasAlarmLimits } from '../../models/monitor/alarm';
import type { ReadingEntry } from '../../models/monitor/liveness';
import { isCompleteReading } from '../../models/monitor/reading';
import type { RegisterFilter } from '../../models/monitor/registerSections';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import { EmptyState } from '../common/EmptyState';

interface Props {
  profile: Profile;
  filter: RegisterFilter;
}

/** Returns whether the feed's entry of each readable one of registers satisfies predicate. */
function useEveryEntry(
  registers: RegisterDef[],
  predicate: (entry: ReadingEntry, register: RegisterDef) => boolean,
): boolean {
  const { readingFeed } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        readingFeed.on('readings', listener),
        readingFeed.on('expiry', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [readingFeed],
  );
  return useSnapshot(subscribe, () =>
    registers
      .filter(isReadableRegister)
      .every((register) => predicate(readingFeed.readings.getEntry(register.id), register)),
  );
}

/** Only a live value inside its limits rules out an alarm. */
function NoAlarmState({ profile }: Pick<Props, 'profile'>): ReactElement {
  const checkedRegisters = profile.registers.filter(isReadableRegister).filter(hasAlarmLimits);
  const areAllInsideLimits = useEveryEntry(
    checkedRegisters,
    ({ reading, isLive }, register) =>
      isLive && reading?.status === 'ok' && findAlarm(register, reading) === null,
  );
  if (checkedRegisters.length === 0) {
    return (
      <EmptyState
        icon="bell-outline"
        title="No alarm limits yet"
        hint="Tap a register, then Alarm limits. It is listed here while its value is outside them."
      />
    );
  }
  return areAllInsideLimits ? (
    <EmptyState icon="check-circle-outline" title="No alarms" />
  ) : (
    <EmptyState
      icon="sync-off"
      title="Alarms unknown"
      hint="Some registers with limits have no live value."
    />
  );
}

/** A read counts as failed only after its timeout and retries, so an overdue value rules out no failure. */
function NoFailureState({ profile }: Pick<Props, 'profile'>): ReactElement {
  const areAllRead = useEveryEntry(
    profile.registers,
    ({ reading, isLive }) => isLive && reading !== null && isCompleteReading(reading),
  );
  return areAllRead ? (
    <EmptyState icon="check-circle-outline" title="No register is failing" />
  ) : (
    <EmptyState
      icon="timer-sand"
      title="Not all read yet"
      hint="Some registers have no live value. Each is listed here if its read fails."
    />
  );
}

/** Says why no register passes filter. */
export function NoMatchState({ profile, filter }: Props): ReactElement {
  const isMonitored = useIsMonitored(profile.id);
  const { readingFeed } = useServices();
  const isPaused = useStore(readingFeed).status === 'paused';
  const activity = useIsListening(profile.id) ? 'listening' : 'polling';
  const { query, group, subset } = filter;
  const needsReadings = subset === 'alarm' || subset === 'failing';
  if ((needsReadings || subset === 'requested') && !isMonitored) {
    return (
      <EmptyState
        icon="sync-off"
        title={`Not ${activity}`}
        hint={`Start ${activity} to ${needsReadings ? 'find alarms and failures' : 'see what the master reads'}.`}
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
        title="No reads of these seen so far"
        hint="If none come, check the slave ID, or choose another device with Show as… in Listen."
      />
    );
  }
  if (subset === 'starred') {
    return (
      <EmptyState
        icon="star-outline"
        title="No stars yet"
        hint="Tap a register, then the star. Starred values are listed first and read first."
      />
    );
  }
  return subset === 'alarm' ? (
    <NoAlarmState profile={profile} />
  ) : (
    <NoFailureState profile={profile} />
  );
}
