import { useState, type ReactElement } from 'react';

import { useProfiles, useProfilesDispatch } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useAddProfile } from '../../hooks/useAddProfile';
import { useOpenTab } from '../../hooks/useOpenTab';
import { MAX_PROFILE_REGISTER_COUNT, type Profile } from '../../models/profile';
import { joinProfiles } from '../../models/profiles/joinProfiles';
import type { Template } from '../../models/profiles/templates';
import { AppButton } from '../common/AppButton';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { SlaveIdRow } from '../form/SlaveIdRow';
import { JoinWarnings } from './JoinWarnings';

const NEW_PROFILE_OPTION = { value: '', label: 'A new profile' };

interface Props {
  template: Template;
  onDismiss: () => void;
}

export function TemplateDialog({ template, onDismiss }: Props): ReactElement {
  const { profile, hasFactorySlaveId } = template;
  const profiles = useProfiles();
  const dispatch = useProfilesDispatch();
  const addProfile = useAddProfile();
  const { openMonitor } = useOpenTab();
  const { clock } = useServices().platform;
  const [slaveId, setSlaveId] = useState(hasFactorySlaveId ? profile.slaveId : NaN);
  const [targetId, setTargetId] = useState(NEW_PROFILE_OPTION.value);

  const device = { ...profile, slaveId };
  const target = profiles.find(({ id }) => id === targetId);
  const isOverLimit =
    (target?.registers.length ?? 0) + device.registers.length > MAX_PROFILE_REGISTER_COUNT;

  function saveProfile(): Profile {
    if (!target) {
      return addProfile(device);
    }
    const joinedProfile = { ...joinProfiles(target, device), updatedAt: clock.getEpochMs() };
    dispatch({ type: 'save', profile: joinedProfile });
    return joinedProfile;
  }

  const saveAction = {
    label: target ? 'Add to profile' : 'Create profile',
    disabled: Number.isNaN(slaveId) || isOverLimit,
    onPress: (): void => {
      onDismiss();
      openMonitor(saveProfile().id);
    },
  };
  return (
    <AppDialog title={profile.name} onDismiss={onDismiss} actions={[saveAction]}>
      <RowGroup>
        {profiles.length > 0 && (
          <SelectRow
            label="Add to"
            value={targetId}
            options={[
              NEW_PROFILE_OPTION,
              ...profiles.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={setTargetId}
            error={
              isOverLimit ? `A profile holds at most ${MAX_PROFILE_REGISTER_COUNT} registers` : null
            }
          />
        )}
        <SlaveIdRow
          slaveId={slaveId}
          onChange={setSlaveId}
          hint={
            hasFactorySlaveId
              ? `The factory setting is ${profile.slaveId}.`
              : 'This device has no fixed factory ID.'
          }
        />
      </RowGroup>
      {!hasFactorySlaveId && (
        <AppButton
          variant="outlined"
          label={`Only one on the bus? Use ${profile.slaveId}`}
          onPress={() => setSlaveId(profile.slaveId)}
        />
      )}
      {target && <JoinWarnings target={target} device={device} />}
      <AppText variant="hint" color="textSecondary">
        {profile.note}
      </AppText>
    </AppDialog>
  );
}
