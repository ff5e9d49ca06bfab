import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useSavedSnapshots } from '../../hooks/useSavedSnapshots';
import { useSnapshot } from '../../hooks/useStore';
import type { Profile } from '../../models/schema/profile';
import type { Snapshot } from '../../models/schema/snapshot';
import { listMatchingSnapshots } from '../../models/slave/snapshotMatching';
import { describeAddress } from '../../models/text/address';
import { formatList } from '../../models/text/countText';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { SnapshotChoiceDialog } from './SnapshotChoiceDialog';

export function SlaveMenu({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const { readingFeed, slaveValueStore } = useServices();
  const { addressNotation } = useSettings();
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

  function loadSnapshot(snapshot: Snapshot): void {
    setIsChoosingSnapshot(false);
    const skippedNames = slaveValueStore
      .loadSnapshot(profile, snapshot)
      .map((saved) => saved.label || describeAddress(saved, addressNotation));
    const suffix = skippedNames.length > 0 ? ` Did not fit: ${formatList(skippedNames)}.` : '';
    confirmSave(`Values set from the snapshot.${suffix}`);
  }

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
          onChoose={loadSnapshot}
          onDismiss={() => setIsChoosingSnapshot(false)}
        />
      )}
    </>
  );
}
