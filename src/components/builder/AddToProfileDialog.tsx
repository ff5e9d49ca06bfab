import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useShowNotice } from '../../context/NoticeContext';
import { useProfiles, useProfilesDispatch } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import {
  appendRegister,
  type Interpretation,
  type ValueBlock,
} from '../../models/builder/responseValues';
import { createId } from '../../models/id';
import { createProfile, MAX_PROFILE_REGISTER_COUNT, type Profile } from '../../models/profile';
import { createUniqueName } from '../../models/profiles/uniqueName';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { TextRow } from '../form/TextRow';

/** No profile has an empty ID. */
const NEW_PROFILE_OPTION = { value: '', label: 'New profile' };

interface Props {
  block: ValueBlock;
  interpretation: Interpretation;
  initialLabel: string;
  onAdded: () => void;
  onDismiss: () => void;
}

function findLatestProfile(profiles: Profile[], slaveId: number): Profile | undefined {
  return profiles
    .filter((profile) => profile.slaveId === slaveId)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Saves the register in an existing profile, or opens a new profile with it in the editor. */
export function AddToProfileDialog({
  block,
  interpretation,
  initialLabel,
  onAdded,
  onDismiss,
}: Props): ReactElement {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const dispatch = useProfilesDispatch();
  const showNotice = useShowNotice();
  const { clock } = useServices();
  const { slaveId } = block;
  const [label, setLabel] = useState(initialLabel);
  const [profileId, setProfileId] = useState(
    findLatestProfile(profiles, slaveId)?.id ?? NEW_PROFILE_OPTION.value,
  );
  const profile = profiles.find(({ id }) => id === profileId);
  const isFull = profile?.registers.length === MAX_PROFILE_REGISTER_COUNT;

  function addRegister(): void {
    const epochMs = clock.getEpochMs();
    const extendProfile = (target: Profile): Profile =>
      appendRegister(
        { ...target, updatedAt: epochMs },
        block,
        interpretation,
        label.trim() || initialLabel,
      );
    onAdded();
    if (profile) {
      dispatch({ type: 'save', profile: extendProfile(profile) });
      showNotice(`Added to ${profile.name}.`);
    } else {
      const name = createUniqueName(`Slave ${slaveId}`, profiles);
      const draft = extendProfile(
        createProfile({ id: createId(), createdAt: epochMs, name, slaveId }),
      );
      navigation.navigate('ProfileEditor', { draft });
    }
  }

  return (
    <AppDialog
      title="Add to a profile"
      onDismiss={onDismiss}
      actions={[{ label: 'Add', disabled: isFull, onPress: addRegister }]}
    >
      <AppText color="textSecondary">{`Slave ${slaveId}, ${interpretation.formatName}: ${interpretation.text}`}</AppText>
      <RowGroup>
        <TextRow
          label="Label"
          defaultValue={initialLabel}
          autoCapitalize="sentences"
          selectTextOnFocus
          onChangeText={setLabel}
        />
        <SelectRow
          label="Profile"
          value={profileId}
          options={[
            NEW_PROFILE_OPTION,
            ...profiles.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          error={isFull ? `This profile already has ${MAX_PROFILE_REGISTER_COUNT} registers` : null}
          onChange={setProfileId}
        />
      </RowGroup>
    </AppDialog>
  );
}
