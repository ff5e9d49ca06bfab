import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import {
  createRegisterSections,
  filterSections,
  type RegisterFilter,
  type RegisterSection,
} from '../models/monitor/registerSections';
import type { Profile } from '../models/schema/profile';
import { isReadableRegister } from '../models/schema/register';
import { useIsMonitored } from './useActiveProfileId';
import { useHasListened } from './useIsListening';
import { useSnapshot } from './useStore';

/** Returns the registers that pass filter. Alarms and failures cause a render only if it asks for them. */
export function useRegisterSections(
  profile: Profile,
  filter: RegisterFilter | null,
): RegisterSection[] {
  const { alarmTracker, readingFeed } = useServices();
  const { addressNotation } = useSettings();
  const isMonitored = useIsMonitored(profile.id);
  const hasListened = useHasListened(profile.id);
  const liveSubset = isMonitored ? filter?.subset : null;
  const alarmIds = useSnapshot(alarmTracker.alarmIds.subscribe, () =>
    liveSubset === 'alarm' ? alarmTracker.alarmIds.getState() : null,
  );
  const failures = useSnapshot(readingFeed.readings.failures.subscribe, () =>
    liveSubset === 'failing' ? readingFeed.readings.failures.getState() : null,
  );
  const { unrequestedIds } = readingFeed.readings;
  const excludedIds = useSnapshot(unrequestedIds.subscribe, () =>
    hasListened && filter?.subset === 'requested' ? unrequestedIds.getState() : null,
  );
  const sections = useMemo(() => createRegisterSections(profile), [profile]);
  return useMemo(() => {
    const requestedIds =
      excludedIds &&
      profile.registers
        .filter(isReadableRegister)
        .map(({ id }) => id)
        .filter((id) => !excludedIds.has(id))
        // A register that was added or edited after the stop has not been compared with any traffic.
        .filter((id) => isMonitored || readingFeed.readings.getEntry(id).reading !== null);
    const subsetIds = new Set(
      alarmIds ?? requestedIds ?? failures?.map(({ registerId }) => registerId),
    );
    return filter ? filterSections(sections, filter, subsetIds, addressNotation) : sections;
  }, [
    profile,
    sections,
    filter,
    isMonitored,
    readingFeed,
    alarmIds,
    excludedIds,
    failures,
    addressNotation,
  ]);
}
