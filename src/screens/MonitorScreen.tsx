import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OverflowMenu, type MenuAction } from '../components/common/ActionMenu';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { MonitorView } from '../components/monitor/MonitorView';
import { useMonitoredProfile } from '../hooks/useMonitoredProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function MonitorScreen({ route }: Props): ReactElement {
  const { profileId } = route.params;
  const navigation = useNavigation();
  const profile = useMonitoredProfile(profileId);
  const openEditor = (): void => navigation.navigate('ProfileEditor', { profileId });
  const menuActions: MenuAction[] = [
    {
      label: 'Report',
      icon: 'file-pdf-box',
      onPress: () => navigation.navigate('Report', { profileId }),
    },
    {
      label: 'Recordings',
      icon: 'file-delimited-outline',
      onPress: () => navigation.navigate('Recordings'),
    },
    { label: 'Edit profile', icon: 'pencil', onPress: openEditor },
  ];

  if (profile === null) {
    return (
      <Screen title="Monitor">
        <DeletedProfileState />
      </Screen>
    );
  }
  return (
    <Screen
      title="Monitor"
      headerAction={<OverflowMenu label="Monitor menu" actions={menuActions} />}
    >
      {profile.registers.length > 0 ? (
        <MonitorView key={profileId} profile={profile} />
      ) : (
        <EmptyState
          icon="gauge-empty"
          title="Nothing to monitor yet"
          hint={`${profile.name} has no registers.`}
          action={{ label: 'Add registers', onPress: openEditor }}
        />
      )}
    </Screen>
  );
}
