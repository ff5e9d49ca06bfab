import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppIconButton } from '../components/common/AppIconButton';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { RegisterView } from '../components/register/RegisterView';
import { useSettings } from '../context/SettingsContext';
import { useSavedProfile } from '../hooks/useSavedProfile';
import { useSaveProfile } from '../hooks/useSaveProfile';
import { updateRegisters } from '../models/profiles/updateRegisters';
import { getRegisterName } from '../models/values/registerDisplay';

type Props = StaticScreenProps<{ profileId: string; registerId: string }>;

export function RegisterScreen({ route }: Props): ReactElement {
  const { profileId, registerId } = route.params;
  const { addressNotation } = useSettings();
  const saveProfile = useSaveProfile();
  const profile = useSavedProfile(profileId);
  const register = profile?.registers.find(({ id }) => id === registerId);
  if (!profile || !register) {
    return (
      <Screen title="Register">
        <DeletedProfileState />
      </Screen>
    );
  }
  const { isStarred } = register;
  return (
    <Screen
      title={getRegisterName(register, addressNotation)}
      headerAction={
        <AppIconButton
          icon={isStarred ? 'star' : 'star-outline'}
          color={isStarred ? 'warning' : 'textPrimary'}
          label={isStarred ? 'Remove star' : 'Star'}
          onPress={() =>
            saveProfile(updateRegisters(profile, [register], { isStarred: !isStarred }))
          }
        />
      }
    >
      <RegisterView key={registerId} profile={profile} register={register} />
    </Screen>
  );
}
