import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import type { DeviceLink, LinkChange } from '../schema/linkChange';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { ParseResult } from '../text/parseResult';
import { parseWriteInput } from '../values/writeInput';
import { getLinkSetting, hasLinkSetting } from './deviceLink';
import { findSlaveIds, selectSlaveId } from './deviceProfile';
import {
  decodeLinkValue,
  findLinkRegister,
  isLinkRegister,
  listLinkValues,
  type LinkValue,
} from './linkValues';

export const SERIAL_ROLES = ['baudRate', 'parity'] as const;

/** The form for a change. A slave ID is NaN while its text is invalid. */
export interface LinkDraft {
  /** The slave of the profile whose registers describe the device. */
  profileSlaveId: number;
  /** The ID at which the device answers now, at the adapter's serial settings. */
  slaveId: number;
  /** Only what the user has chosen. The rest follows slaveId and the adapter, and is not written. */
  newSettings: Partial<DeviceLink>;
  /** Set by Next device, so that the device of this change is not changed again by mistake. */
  previousChange?: LinkChange;
}

/** Returns the slave of profile that describes the device of change, also after the profile has followed it. */
export function findProfileSlaveId(profile: Profile, change: LinkChange): number {
  return selectSlaveId(findSlaveIds(profile, isLinkRegister), [
    change.profileSlaveId,
    change.newLink.slaveId,
  ]);
}

export function createLinkDraft(profile: Profile): LinkDraft {
  const slaveId = selectSlaveId(findSlaveIds(profile, isLinkRegister), [profile.slaveId]);
  return { profileSlaveId: slaveId, slaveId, newSettings: {} };
}

/**
 * The next device starts where the previous one did. It gets the same writes, with the next ID that
 * no device in changes has.
 */
export function createNextDraft(
  profile: Profile,
  previousChange: LinkChange,
  changes: LinkChange[],
): LinkDraft {
  const { oldLink, newLink, writes } = previousChange;
  const usedIds = new Set([oldLink.slaveId, ...changes.map((change) => change.newLink.slaveId)]);
  let nextId = newLink.slaveId;
  while (usedIds.has(nextId)) {
    nextId++;
  }
  return {
    profileSlaveId: findProfileSlaveId(profile, previousChange),
    slaveId: oldLink.slaveId,
    newSettings: {
      ...writes.reduce(
        (settings, { role }) => ({ ...settings, ...getLinkSetting(newLink, role) }),
        {},
      ),
      slaveId: nextId <= MAX_SLAVE_ID ? nextId : NaN,
    },
    previousChange,
  };
}

/** Of "None" and "None, 2 stop bits", which both fit 8N2, it returns the more specific. */
export function findLinkValue(register: RegisterDef, link: DeviceLink): LinkValue | undefined {
  return listLinkValues(register)
    .sort((first, second) => Object.keys(second.setting).length - Object.keys(first.setting).length)
    .find(({ setting }) => hasLinkSetting(link, setting));
}

/** Returns the writes that take device from oldLink to newLink, or why its ID register rejects the new ID. */
export function createLinkValues(
  device: Profile,
  oldLink: DeviceLink,
  newLink: DeviceLink,
): ParseResult<LinkValue[]> {
  const serialValues = SERIAL_ROLES.flatMap((role) => findLinkRegister(device, role) ?? [])
    .flatMap((register) => findLinkValue(register, newLink) ?? [])
    .filter(({ setting }) => !hasLinkSetting(oldLink, setting));
  const idRegister = findLinkRegister(device, 'slaveId');
  if (idRegister === undefined || newLink.slaveId === oldLink.slaveId) {
    return { value: serialValues };
  }
  const words = parseWriteInput(String(newLink.slaveId), idRegister);
  const idValue = words.value && decodeLinkValue(idRegister, { raw: words.value });
  return idValue
    ? { value: [idValue, ...serialValues] }
    : { error: words.error ?? 'This device cannot use this ID' };
}
