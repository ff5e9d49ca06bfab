import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { TrendView } from '../components/trend/TrendView';
import { useSettings } from '../context/SettingsContext';
import { useMonitoredProfile } from '../hooks/useMonitoredProfile';
import { getQualifiedName } from '../models/values/registerDisplay';

type Props = StaticScreenProps<{ profileId: string; registerId: string }>;

export function TrendScreen({ route }: Props): ReactElement {
  const { profileId, registerId } = route.params;
  const { addressNotation } = useSettings();
  const profile = useMonitoredProfile(profileId);
  const register = profile?.registers.find(({ id }) => id === registerId);
  return profile && register ? (
    <Screen title={getQualifiedName(register, addressNotation)}>
      <TrendView key={registerId} profile={profile} register={register} />
    </Screen>
  ) : (
    <Screen title="Trend">
      <DeletedProfileState />
    </Screen>
  );
}
