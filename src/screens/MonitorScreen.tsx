import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppIconButton } from '../components/common/AppIconButton';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { MonitorView } from '../components/monitor/MonitorView';
import { useMonitoredProfile } from '../hooks/useMonitoredProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function MonitorScreen({ route }: Props): ReactElement {
  const { profileId } = route.params;
  const navigation = useNavigation();
  const profile = useMonitoredProfile(profileId);
  const openEditor = (): void => navigation.navigate('ProfileEditor', { profileId });

  if (profile === null) {
    return (
      <Screen title="Monitor">
        <EmptyState
          icon="gauge-empty"
          title="This profile was deleted"
          action={{ label: 'Back to profiles', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Monitor"
      headerAction={<AppIconButton icon="pencil" label="Edit profile" onPress={openEditor} />}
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
