import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import type { Readings } from '../monitor/reading';
import { createId } from '../schema/id';
import type { DeviceLink, LinkChange, LinkRole, WriteStatus } from '../schema/linkChange';
import { listSlaveIds, type Profile } from '../schema/profile';
import { isSameBusConfig } from '../schema/serialConfig';
import { getLabelWithoutSlave } from '../values/registerDisplay';
import { getLinkSetting, hasLinkSetting, isEquivalentLink, isSameLink } from './deviceLink';
import { findSerialNumber } from './deviceProfile';
import { decodeLinkValue, findLinkRegister, listLinkValues, type LinkValue } from './linkValues';
import type { TaskFailure } from './taskFailure';

/** Where a device answered, and what it held there. */
export interface DeviceLocation {
  link: DeviceLink;
  readings: Readings;
}

/** True if the register with this role holds its part of link; null if it was not read. */
export function hasStoredSetting(
  device: Profile,
  readings: Readings,
  role: LinkRole,
  link: DeviceLink,
): boolean | null {
  const register = findLinkRegister(device, role);
  const reading = register && readings.get(register.id);
  if (register === undefined || reading === undefined) {
    return null;
  }
  const value = reading.status === 'ok' ? decodeLinkValue(register, reading) : null;
  if (value === null || !hasLinkSetting(link, value.setting)) {
    return false;
  }
  // "None" fits 8N2 too, but does not mean it if the register also takes "None, 2 stop bits".
  const fieldCount = Object.keys(value.setting).length;
  return !listLinkValues(register).some(
    ({ setting }) => hasLinkSetting(link, setting) && Object.keys(setting).length > fieldCount,
  );
}

/** True if the device holds the new setting of role, and an unchanged device at oldLink would not. */
function hasNewSetting(
  device: Profile,
  readings: Readings,
  role: LinkRole,
  { oldLink, newLink }: Pick<LinkChange, 'oldLink' | 'newLink'>,
): boolean {
  return (
    !isEquivalentLink(oldLink, { ...oldLink, ...getLinkSetting(newLink, role) }) &&
    hasStoredSetting(device, readings, role, newLink) === true
  );
}

/** A value that the device already holds, as after an interrupted attempt, starts as written. */
export function createLinkChange(
  device: Profile,
  { link, readings }: DeviceLocation,
  values: LinkValue[],
  fields: Pick<LinkChange, 'ts' | 'profileSlaveId' | 'isOverBle'>,
): LinkChange {
  const newLink = values.reduce((result, { setting }) => ({ ...result, ...setting }), link);
  return {
    ...fields,
    id: createId(),
    profileId: device.id,
    profileName: device.name,
    serialNumber: findSerialNumber(device, readings),
    oldLink: link,
    newLink,
    foundLink: link,
    writes: values.map(({ role }) => ({
      role,
      status: hasNewSetting(device, readings, role, { oldLink: link, newLink })
        ? 'written'
        : 'notWritten',
    })),
    result: 'interrupted',
  };
}

/** Some devices answer a reserved ID as well as their own. */
export function hasGeneralAddress({ slaveId }: DeviceLink): boolean {
  return slaveId > MAX_SLAVE_ID;
}

/** True if the device was reached at a general address, and its own ID is already the new one. */
export function isOwnSlaveId({ oldLink, writes }: LinkChange): boolean {
  return (
    hasGeneralAddress(oldLink) &&
    writes.some(({ role, status }) => role === 'slaveId' && status === 'written')
  );
}

/**
 * A register that is about to be written must hold the setting at which the device answers. If it
 * does not, an earlier change awaits a restart, or the register means something else on this device.
 */
export function findUnexpectedValue(
  device: Profile,
  { link, readings }: DeviceLocation,
  values: LinkValue[],
): TaskFailure | null {
  for (const { role, register } of values) {
    const reading = readings.get(register.id);
    // A UART samples only the first stop bit, so a response does not show how many the device uses.
    const isExpected = ([1, 2] as const).some((stopBits) =>
      hasStoredSetting(device, readings, role, { ...link, stopBits }),
    );
    if (reading && !isExpected && !(role === 'slaveId' && hasGeneralAddress(link))) {
      return { cause: 'unexpectedValue', register, reading };
    }
  }
  return null;
}

/** Without a serial number, the previous device is known by its new values, which a fresh one lacks. */
export function isPreviousDevice(
  device: Profile,
  readings: Readings,
  previous: LinkChange,
): boolean {
  const serialNumber = findSerialNumber(device, readings);
  return serialNumber === null
    ? previous.writes.some(({ role }) => hasNewSetting(device, readings, role, previous))
    : serialNumber === previous.serialNumber;
}

/** The new ID was free. The old ID at other serial settings was not checked, and may be another device's. */
export function isChangedDevice(
  change: LinkChange,
  device: Profile,
  { link, readings }: DeviceLocation,
): boolean {
  const { serialNumber, oldLink, newLink } = change;
  return (
    (serialNumber === null || findSerialNumber(device, readings) === serialNumber) &&
    (isSameLink(link, oldLink) ||
      link.slaveId === newLink.slaveId ||
      hasStoredSetting(device, readings, 'slaveId', newLink) === true)
  );
}

/**
 * The devices of a series start at the same link, and may end at the same one. Only a serial number,
 * or a stored ID that no later device was given, tells them apart. changes is oldest first.
 */
export function mayBeLaterDevice(
  { id, serialNumber, oldLink, newLink }: LinkChange,
  changes: LinkChange[],
  device: Profile,
  { link, readings }: DeviceLocation,
): boolean {
  const hasNewId =
    newLink.slaveId !== oldLink.slaveId && hasStoredSetting(device, readings, 'slaveId', newLink);
  const index = changes.findIndex((change) => change.id === id);
  const laterChanges = index < 0 ? [] : changes.slice(index + 1);
  return (
    serialNumber === null &&
    laterChanges.some(
      (later) =>
        (isSameLink(link, later.oldLink) || isSameLink(link, later.newLink)) &&
        (!hasNewId || later.newLink.slaveId === newLink.slaveId),
    )
  );
}

export function setWriteStatus(
  change: LinkChange,
  role: LinkRole,
  status: WriteStatus,
): LinkChange {
  return {
    ...change,
    writes: change.writes.map((write) => (write.role === role ? { role, status } : write)),
  };
}

/** Returns change with the result of a complete search. location is null if the search found nothing. */
export function applySearchResult(
  change: LinkChange,
  device: Profile,
  location: DeviceLocation | null,
): LinkChange {
  if (location === null) {
    return { ...change, foundLink: null, result: 'notFound' };
  }
  const { link, readings } = location;
  const { newLink } = change;
  const writes = change.writes.map(({ role, status }): LinkChange['writes'][number] => {
    const isInUse = status !== 'notWritten' && hasLinkSetting(link, getLinkSetting(newLink, role));
    const isStored =
      hasStoredSetting(device, readings, role, newLink) ?? (status === 'written' || isInUse);
    const statusIfMissing = status === 'written' ? 'unconfirmed' : status;
    return { role, status: isStored ? 'written' : statusIfMissing };
  });
  const resultIfStored = isSameLink(link, newLink) ? 'changed' : 'needsRestart';
  const result = writes.every(({ status }) => status === 'written') ? resultIfStored : 'incomplete';
  return { ...change, writes, foundLink: link, result };
}

/** Returns profile as it must be to reach the device where it was found, or null if it needs no edit. */
export function updateProfileLink(profile: Profile, change: LinkChange): Profile | null {
  const { foundLink, oldLink, profileSlaveId } = change;
  if (foundLink === null || isSameLink(foundLink, oldLink)) {
    return null;
  }
  const { slaveId, framing, ...serialConfig } = foundLink;
  const slaveIds = listSlaveIds(profile);
  // In a profile of several slaves, a device that only used a slave's register definitions does not replace that slave.
  const movesSlave =
    slaveIds.includes(profileSlaveId) &&
    !slaveIds.includes(slaveId) &&
    (slaveIds.length === 1 || oldLink.slaveId === profileSlaveId);
  const profileConfig = { ...(profile.serialConfig ?? oldLink), framing: profile.framing };
  const movesConfig = !change.isOverBle && !isSameBusConfig(profileConfig, foundLink);
  if (!movesSlave && !movesConfig) {
    return null;
  }
  const isMoved = (item: { slaveId: number | null }): boolean =>
    movesSlave && item.slaveId === profileSlaveId;
  return {
    ...profile,
    ...(isMoved(profile) && { slaveId }),
    ...(movesConfig && { serialConfig, framing }),
    registers: profile.registers.map((register) =>
      isMoved(register)
        ? { ...register, label: getLabelWithoutSlave(register), slaveId }
        : register,
    ),
  };
}
