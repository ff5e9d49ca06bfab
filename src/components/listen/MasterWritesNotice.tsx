import { useMemo, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useStore } from '../../hooks/useStore';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { describeWrittenValues } from '../../models/listen/observedValues';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { AppDialog } from '../common/AppDialog';
import { NoticeLine } from '../common/NoticeLine';
import { WriteCard } from './WriteCard';

/** Listen's Summary lists the older writes. */
const MAX_LISTED_WRITE_COUNT = 20;

/**
 * The master's newest write to the slaves of profile, which must be the profile of the feed, and after
 * a tap the latest write to each range.
 */
export function MasterWritesNotice({ profile }: { profile: Profile }): ReactElement | null {
  const { profileListener, sniffer } = useServices();
  const { addressNotation } = useSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const slaveIds = useMemo(() => new Set(listSlaveIds(profile)).add(BROADCAST_SLAVE_ID), [profile]);
  const writes = useStore(sniffer)
    .writes.filter(
      ({ slaveId, latestEntry }) =>
        slaveIds.has(slaveId) && profileListener.includesEntry(latestEntry),
    )
    .sort((first, second) => second.firstEntryId - first.firstEntryId)
    .slice(0, MAX_LISTED_WRITE_COUNT);
  if (writes.length === 0) {
    return null;
  }
  const hasFailed = !['ok', 'broadcast'].includes(writes[0].latestEntry.status);
  return (
    <>
      <NoticeLine
        severity={hasFailed ? 'warning' : 'info'}
        icon="pencil-outline"
        title={`Master ${hasFailed ? 'tried' : 'set'} ${describeWrittenValues(profile, writes[0], addressNotation)}`}
        mainAction={{
          label: 'All',
          accessibilityLabel: 'All writes of the master',
          onPress: () => setIsDialogOpen(true),
        }}
      />
      {isDialogOpen && (
        <AppDialog
          title="The master’s writes"
          dismissLabel="Close"
          onDismiss={() => setIsDialogOpen(false)}
        >
          {writes.map((write, index) => (
            <WriteCard
              key={index}
              write={write}
              profile={profile}
              title={write.slaveId === BROADCAST_SLAVE_ID ? 'Broadcast' : `Slave ${write.slaveId}`}
            />
          ))}
        </AppDialog>
      )}
    </>
  );
}
