import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useProfiles } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { appendRegister, findRegisterOfFirstValue } from '../../models/builder/addToProfile';
import type { Interpretation } from '../../models/builder/interpretations';
import type { RecordedOutcome } from '../../models/builder/requestOutcome';
import { getProfileSettings } from '../../models/connection/connectionState';
import { createUniqueName } from '../../models/profiles/uniqueName';
import { createId } from '../../models/schema/id';
import {
  createProfile,
  MAX_PROFILE_REGISTER_COUNT,
  type Profile,
} from '../../models/schema/profile';
import type { ValueBlock } from '../../models/values/valueBlock';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { RowGroup } from '../form/RowGroup';
import { TextRow } from '../form/TextRow';
import { ProfileSelectRow } from '../profiles/ProfileSelectRow';

interface Props {
  block: ValueBlock;
  interpretation: Interpretation;
  initialLabel: string;
  /** The settings at which block was read. The default is those of the connection. */
  profileSettings?: RecordedOutcome['profileSettings'];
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
  profileSettings,
  onAdded,
  onDismiss,
}: Props): ReactElement {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const saveProfile = useSaveProfile();
  const confirmSave = useConfirmSave('profiles');
  const { clock, connection } = useServices();
  const { slaveId } = block;
  const [label, setLabel] = useState(initialLabel);
  const [profileId, setProfileId] = useState(findLatestProfile(profiles, slaveId)?.id ?? null);
  const profile = profiles.find(({ id }) => id === profileId);
  const isFull = profile?.registers.length === MAX_PROFILE_REGISTER_COUNT;
  const duplicate = profile && findRegisterOfFirstValue(profile, block, interpretation.dataType);

  function addRegister(): void {
    const registerLabel = label.trim() || initialLabel;
    onAdded();
    if (profile) {
      saveProfile(appendRegister(profile, block, interpretation, registerLabel));
      confirmSave(`Added to ${profile.name}.`);
    } else {
      const name = createUniqueName(`Slave ${slaveId}`, profiles);
      const emptyProfile = createProfile({
        id: createId(),
        createdAt: clock.getEpochMs(),
        name,
        slaveId,
        ...(profileSettings ?? getProfileSettings(connection.getState())),
      });
      const draft = appendRegister(emptyProfile, block, interpretation, registerLabel);
      navigation.navigate('ProfileEditor', { draft });
    }
  }

  return (
    <AppDialog
      title="Add to a profile"
      onDismiss={onDismiss}
      actions={[
        { label: duplicate ? 'Add anyway' : 'Add', disabled: isFull, onPress: addRegister },
      ]}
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
        <ProfileSelectRow
          label="Profile"
          newProfileLabel="New profile"
          profileId={profileId}
          error={isFull ? `This profile already has ${MAX_PROFILE_REGISTER_COUNT} registers` : null}
          onChange={setProfileId}
        />
      </RowGroup>
      {duplicate && (
        <Banner
          severity="warning"
          message={`${profile.name} already reads this address, as “${duplicate.label}”.`}
        />
      )}
    </AppDialog>
  );
}
