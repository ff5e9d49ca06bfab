import { useState, type ReactElement } from 'react';

import { REGISTER_LIMIT_MESSAGE } from '../../constants/messages';
import { useProfiles } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import type { Template } from '../../devices/templates';
import { useAddProfile } from '../../hooks/useAddProfile';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { updateAutomaticName } from '../../models/profiles/automaticName';
import { applyLocation, extractSlave, type BusLocation } from '../../models/profiles/busLocation';
import { joinProfiles } from '../../models/profiles/joinProfiles';
import {
  listSlaveIds,
  MAX_PROFILE_REGISTER_COUNT,
  type Profile,
} from '../../models/schema/profile';
import { AppButton } from '../common/AppButton';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { createSlaveOptions } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { SlaveIdListRow } from '../form/SlaveIdListRow';
import { ProfileSelectRow } from '../profiles/ProfileSelectRow';
import { JoinWarnings } from './JoinWarnings';

export interface DeviceSource {
  profile: Profile;
  /** Undefined if profile is a saved one. */
  template?: Template;
}

interface Props extends DeviceSource {
  /** Where a scan found the devices. */
  location?: BusLocation;
  onDismiss: () => void;
}

function describeFactorySlaveId({ hasFactorySlaveId, profile }: Template): string {
  return hasFactorySlaveId
    ? `The factory setting is ${profile.slaveId}.`
    : 'This device has no fixed factory ID.';
}

/** Copies a template, or one slave of a saved profile, to a new or an existing profile, once for each slave ID. */
export function AddDeviceDialog({ profile, template, location, onDismiss }: Props): ReactElement {
  const profiles = useProfiles();
  const { recordingGuard } = useServices();
  const saveProfile = useSaveProfile();
  const addProfile = useAddProfile();
  const { openMonitor } = useOpenTab();
  const connection = useConnection();
  const needsSlaveId = template?.hasFactorySlaveId === false && location === undefined;
  const sourceIds = listSlaveIds(profile);
  const [sourceId, setSourceId] = useState(sourceIds[0]);
  const [slaveIds, setSlaveIds] = useState(location?.slaveIds ?? (needsSlaveId ? [] : sourceIds));
  const [targetId, setTargetId] = useState<string | null>(null);

  // A location has no settings over BLE, but its devices have answered in the connection's framing.
  const { framing } = location ? connection : profile;
  const source = { ...extractSlave(profile, sourceId), framing };
  const chosenLocation = { slaveIds, config: location?.config ?? null };
  const target = profiles.find(({ id }) => id === targetId);
  const registerCount = (target?.registers.length ?? 0) + source.registers.length * slaveIds.length;
  const isOverLimit = registerCount > MAX_PROFILE_REGISTER_COUNT;

  function saveDevices(): void {
    const devices = updateAutomaticName(profile, applyLocation(source, chosenLocation), profiles);
    onDismiss();
    if (target) {
      const joinedProfile = joinProfiles(target, devices);
      recordingGuard.confirmEdit(joinedProfile, () => {
        saveProfile(joinedProfile);
        openMonitor(target.id);
      });
    } else {
      openMonitor(addProfile(devices).id);
    }
  }

  const saveAction = {
    label: target ? 'Add to profile' : 'Create profile',
    disabled: slaveIds.length === 0 || isOverLimit,
    onPress: saveDevices,
  };
  return (
    <AppDialog title={profile.name} onDismiss={onDismiss} actions={[saveAction]}>
      <RowGroup>
        {sourceIds.length > 1 && (
          <SelectRow
            label="Copy from"
            value={sourceId}
            options={createSlaveOptions(sourceIds)}
            onChange={setSourceId}
          />
        )}
        {profiles.length > 0 && (
          <ProfileSelectRow
            label="Add to"
            newProfileLabel="A new profile"
            profileId={targetId}
            error={null}
            onChange={setTargetId}
          />
        )}
        <SlaveIdListRow
          slaveIds={slaveIds}
          onChange={setSlaveIds}
          hint={template && !location ? describeFactorySlaveId(template) : undefined}
        />
      </RowGroup>
      {needsSlaveId && (
        <AppButton
          variant="outlined"
          label={`Only one on the bus? Use ${profile.slaveId}`}
          onPress={() => setSlaveIds([profile.slaveId])}
        />
      )}
      {isOverLimit && (
        <Banner
          severity="error"
          message={`${REGISTER_LIMIT_MESSAGE}, and this one would have ${registerCount}.`}
        />
      )}
      {target && <JoinWarnings target={target} device={source} location={chosenLocation} />}
      {profile.note ? (
        <AppText variant="hint" color="textSecondary">
          {profile.note}
        </AppText>
      ) : null}
    </AppDialog>
  );
}
