import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useSavedSnapshots } from '../../hooks/useSavedSnapshots';
import { useSnapshot } from '../../hooks/useStore';
import type { Profile } from '../../models/schema/profile';
import { listMatchingSnapshots } from '../../models/slave/valueSources';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { SnapshotChoiceDialog } from './SnapshotChoiceDialog';

export function SlaveMenu({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const { readingFeed, slaveValueStore } = useServices();
  const { snapshots } = useSavedSnapshots();
  const confirmSave = useConfirmSave('slaveValues');
  const [isChoosingSnapshot, setIsChoosingSnapshot] = useState(false);
  const hasReadings = useSnapshot(
    readingFeed.statistics.subscribe,
    () => slaveValueStore.listLastReadings(profile).length > 0,
  );
  const matchingSnapshots = useMemo(
    () => listMatchingSnapshots(profile, snapshots),
    [profile, snapshots],
  );
  const actions: MenuAction[] = [
    {
      label: 'Edit profile',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
    },
    {
      label: 'Use the last readings',
      icon: 'gauge',
      disabled: !hasReadings,
      onPress: () => {
        slaveValueStore.loadLastReadings(profile);
        confirmSave('Values set from the last readings.');
      },
    },
    {
      label: 'Use a snapshot…',
      icon: 'content-save-cog-outline',
      disabled: matchingSnapshots.length === 0,
      onPress: () => setIsChoosingSnapshot(true),
    },
  ];
  return (
    <>
      <OverflowMenu label="Act as device menu" actions={actions} />
      {isChoosingSnapshot && (
        <SnapshotChoiceDialog
          snapshots={matchingSnapshots}
          onChoose={(snapshot) => {
            setIsChoosingSnapshot(false);
            slaveValueStore.loadSnapshot(profile, snapshot);
            confirmSave('Values set from the snapshot.');
          }}
          onDismiss={() => setIsChoosingSnapshot(false)}
        />
      )}
    </>
  );
}
