import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ImportSnapshotButton } from '../components/commissioning/ImportSnapshotButton';
import { SnapshotList } from '../components/commissioning/SnapshotList';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { useSavedProfile } from '../hooks/useSavedProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function SnapshotsScreen({ route }: Props): ReactElement {
  const profile = useSavedProfile(route.params.profileId);
  return (
    <Screen title="Snapshots" headerAction={<ImportSnapshotButton />}>
      {profile ? <SnapshotList profile={profile} /> : <DeletedProfileState />}
    </Screen>
  );
}
