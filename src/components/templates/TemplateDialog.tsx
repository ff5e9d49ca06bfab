import { useState, type ReactElement } from 'react';

import { REGISTER_LIMIT_MESSAGE } from '../../constants/messages';
import { useProfiles } from '../../context/ProfilesContext';
import type { Template } from '../../devices/templates';
import { useAddProfile } from '../../hooks/useAddProfile';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { joinProfiles } from '../../models/profiles/joinProfiles';
import { MAX_PROFILE_REGISTER_COUNT } from '../../models/schema/profile';
import { AppButton } from '../common/AppButton';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { SlaveIdRow } from '../form/SlaveIdRow';
import { ProfileSelectRow } from '../profiles/ProfileSelectRow';
import { JoinWarnings } from './JoinWarnings';

interface Props {
  template: Template;
  onDismiss: () => void;
}

export function TemplateDialog({ template, onDismiss }: Props): ReactElement {
  const { profile, hasFactorySlaveId } = template;
  const profiles = useProfiles();
  const saveProfile = useSaveProfile();
  const addProfile = useAddProfile();
  const { openMonitor } = useOpenTab();
  const [slaveId, setSlaveId] = useState(hasFactorySlaveId ? profile.slaveId : NaN);
  const [targetId, setTargetId] = useState<string | null>(null);

  const device = { ...profile, slaveId };
  const target = profiles.find(({ id }) => id === targetId);
  const isOverLimit =
    (target?.registers.length ?? 0) + device.registers.length > MAX_PROFILE_REGISTER_COUNT;

  function saveDevice(): void {
    onDismiss();
    if (target) {
      saveProfile(joinProfiles(target, device));
      openMonitor(target.id);
    } else {
      openMonitor(addProfile(device).id);
    }
  }

  const saveAction = {
    label: target ? 'Add to profile' : 'Create profile',
    disabled: Number.isNaN(slaveId) || isOverLimit,
    onPress: saveDevice,
  };
  return (
    <AppDialog title={profile.name} onDismiss={onDismiss} actions={[saveAction]}>
      <RowGroup>
        {profiles.length > 0 && (
          <ProfileSelectRow
            label="Add to"
            newProfileLabel="A new profile"
            profileId={targetId}
            error={isOverLimit ? REGISTER_LIMIT_MESSAGE : null}
            onChange={setTargetId}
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
