import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useActiveProfileId } from '../../hooks/useActiveProfileId';
import { useBootloaderGuard } from '../../hooks/useBootloaderGuard';
import { useConnection } from '../../hooks/useConnection';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import { getLinkSetting } from '../../models/commissioning/deviceLink';
import { findSlaveIds, selectSlaveId } from '../../models/commissioning/deviceProfile';
import {
  createLinkValues,
  findLinkValue,
  SERIAL_ROLES,
  type LinkDraft,
} from '../../models/commissioning/linkDraft';
import {
  findLinkRegister,
  isLinkRegister,
  listLinkValues,
  type LinkValue,
} from '../../models/commissioning/linkValues';
import { getBusConfig } from '../../models/connection/connectionState';
import { extractSlave } from '../../models/profiles/busLocation';
import type { DeviceLink } from '../../models/schema/linkChange';
import type { Profile } from '../../models/schema/profile';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { getSlaveIdRange } from '../../models/schema/slaveId';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { NumberRow } from '../form/NumberRow';
import { RowGroup } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { ProfileSlaveRow } from './ProfileSlaveRow';

const SERIAL_LABELS = { baudRate: 'New baud rate', parity: 'New parity' };

interface Props {
  profile: Profile;
  initialDraft: LinkDraft;
  onSubmit: (draft: LinkDraft, values: LinkValue[]) => void;
  onDismiss: () => void;
}

export function LinkDialog({ profile, initialDraft, onSubmit, onDismiss }: Props): ReactElement {
  const { allowReservedSlaveIds } = useSettings();
  const connection = useConnection();
  const disabledReason = useSendDisabledReason();
  const isPolling = useActiveProfileId() !== null;
  const { confirmChange, confirmDialog } = useBootloaderGuard();
  const [draft, setDraft] = useState(initialDraft);
  const { profileSlaveId, slaveId, newSettings } = draft;
  const [isDeviceChosen, setIsDeviceChosen] = useState(profileSlaveId !== slaveId);

  const slaveIds = findSlaveIds(profile, isLinkRegister);
  const isOverBle = connection.transport === 'ble';
  const device = extractSlave(profile, profileSlaveId);
  const oldLink = { ...getBusConfig(connection), slaveId };
  const newLink = { ...oldLink, ...newSettings };
  const { value: values = [], error } = createLinkValues(
    device,
    oldLink,
    isOverBle ? { ...oldLink, slaveId: newLink.slaveId } : newLink,
  );
  const changeNewLink = (setting: Partial<DeviceLink>): void =>
    setDraft({ ...draft, newSettings: { ...newSettings, ...setting } });
  const notes = [
    draft.previousChange && 'Connect the next device first.',
    isOverBle
      ? 'A BLE module cannot follow a new baud rate, so only the ID can change.'
      : `The adapter is at ${formatBusConfig(oldLink)}.`,
    isPolling && 'This stops polling.',
  ];

  function chooseDevice(id: number): void {
    setIsDeviceChosen(true);
    setDraft({ profileSlaveId: id, slaveId: id, newSettings: {} });
  }

  /** A chosen profileSlaveId stays, because a replacement's factory ID can be that of another slave. */
  function changeSlaveId(id: number): void {
    const preferredIds = isDeviceChosen ? [profileSlaveId] : [id, initialDraft.profileSlaveId];
    setDraft({ ...draft, slaveId: id, profileSlaveId: selectSlaveId(slaveIds, preferredIds) });
  }

  function renderSerialRow(role: (typeof SERIAL_ROLES)[number]): ReactElement | null {
    const register = findLinkRegister(device, role);
    if (register === undefined || isOverBle) {
      return null;
    }
    const choices = listLinkValues(register);
    const selectedText = findLinkValue(register, newLink)?.valueText;
    return (
      <SelectRow
        key={role}
        label={SERIAL_LABELS[role]}
        hint={choices.length === 0 ? `Give “${register.label}” value labels first.` : undefined}
        disabled={choices.length === 0}
        value={choices.find(({ valueText }) => valueText === selectedText) ?? null}
        options={choices.map((value) => ({ value, label: value.label }))}
        onChange={({ setting }) => changeNewLink({ ...getLinkSetting(oldLink, role), ...setting })}
      />
    );
  }

  return (
    <AppDialog
      title={draft.previousChange ? 'Next device' : 'Change ID or baud rate'}
      onDismiss={onDismiss}
      actions={[
        {
          label: 'Change',
          disabled: values.length === 0 || Number.isNaN(slaveId) || disabledReason !== null,
          onPress: () => confirmChange([newLink], () => onSubmit(draft, values)),
        },
      ]}
    >
      <RowGroup>
        <ProfileSlaveRow slaveIds={slaveIds} slaveId={profileSlaveId} onChange={chooseDevice} />
        <NumberRow
          label="Slave ID now"
          range={getSlaveIdRange(true)}
          value={slaveId}
          onChange={changeSlaveId}
        />
        {findLinkRegister(device, 'slaveId') && (
          <NumberRow
            label="New slave ID"
            range={getSlaveIdRange(allowReservedSlaveIds || slaveId > MAX_SLAVE_ID)}
            value={newLink.slaveId}
            error={error}
            onChange={(id) => changeNewLink({ slaveId: id })}
          />
        )}
        {SERIAL_ROLES.map(renderSerialRow)}
      </RowGroup>
      <AppText variant="hint" color="textSecondary">
        {disabledReason ?? notes.filter(Boolean).join(' ')}
      </AppText>
      {confirmDialog}
    </AppDialog>
  );
}
