import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SnapshotLoadView } from '../components/commissioning/SnapshotLoadView';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { useSavedProfile } from '../hooks/useSavedProfile';
import { useSavedSnapshots } from '../hooks/useSavedSnapshots';

type Props = StaticScreenProps<{ profileId: string; snapshotId: string }>;

/** The caller starts the comparison, so that mounting this screen again transmits nothing. */
export function CompareSnapshotScreen({ route: { params } }: Props): ReactElement {
  const profile = useSavedProfile(params.profileId);
  const snapshot = useSavedSnapshots().snapshots.find(({ id }) => id === params.snapshotId);
  return (
    <Screen title="Compare">
      {profile && snapshot ? (
        <SnapshotLoadView profile={profile} snapshot={snapshot} />
      ) : (
        <DeletedProfileState />
      )}
    </Screen>
  );
}
