import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { AppIconButton } from '../components/common/AppIconButton';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { RegisterView } from '../components/register/RegisterView';
import { useSettings } from '../context/SettingsContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useSavedProfile } from '../hooks/useSavedProfile';
import { useSaveProfile } from '../hooks/useSaveProfile';
import { qualifyRepeatedLabels } from '../models/profiles/repeatedLabels';
import { updateRegisters } from '../models/profiles/updateRegisters';
import { getQualifiedName, getRegisterName } from '../models/values/registerDisplay';

type Props = StaticScreenProps<{ profileId: string; registerId: string }>;

export function RegisterScreen({ route }: Props): ReactElement {
  const { profileId, registerId } = route.params;
  const { addressNotation } = useSettings();
  // The one-line summary of landscape has no room for the slave ID, so the title includes it.
  const getTitle = useIsLandscape() ? getQualifiedName : getRegisterName;
  const saveProfile = useSaveProfile();
  const profile = useSavedProfile(profileId);
  const register = useMemo(
    () => profile && qualifyRepeatedLabels(profile).find(({ id }) => id === registerId),
    [profile, registerId],
  );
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
      title={getTitle(register, addressNotation)}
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
