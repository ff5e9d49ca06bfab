import { removeRepeatedLinks } from '../../models/commissioning/deviceLink';
import {
  findUnexpectedValue,
  hasGeneralAddress,
  hasStoredSetting,
  isOwnSlaveId,
  isPreviousDevice,
  type DeviceLocation,
} from '../../models/commissioning/linkChange';
import type { LinkDraft } from '../../models/commissioning/linkDraft';
import type { LinkValue } from '../../models/commissioning/linkValues';
import type { TaskFailure } from '../../models/commissioning/taskFailure';
import type { LinkChange } from '../../models/schema/linkChange';
import type { DeviceLocator } from './DeviceLocator';

interface PreconditionOptions extends Pick<LinkDraft, 'previousChange'> {
  /** The values that the device does not hold yet. */
  pendingValues: LinkValue[];
  listedChanges: LinkChange[];
  /** listedChanges spans all profiles, and each model stores its ID in another register. */
  createListedLocator: (listedChange: LinkChange) => DeviceLocator;
}

/** A device of listedChanges that awaits its restart stores the new ID, but does not answer at it. */
async function findPendingConflict(
  { oldLink, newLink }: LinkChange,
  listedChanges: LinkChange[],
  createListedLocator: PreconditionOptions['createListedLocator'],
): Promise<TaskFailure | null> {
  const pendingChanges = listedChanges
    .filter((listed) => listed.result !== 'changed' && listed.newLink.slaveId === newLink.slaveId)
    .filter(({ oldLink: link }) => link.slaveId !== oldLink.slaveId && !hasGeneralAddress(link));
  for (const listed of pendingChanges) {
    const locator = createListedLocator(listed);
    const { slaveId } = listed.oldLink;
    for (const link of removeRepeatedLinks([
      { ...oldLink, slaveId },
      { ...newLink, slaveId },
    ])) {
      const { readings } = await locator.readDevice(link);
      if (hasStoredSetting(locator.device, readings, 'slaveId', newLink)) {
        return { cause: 'pendingSlaveId', slaveId, newSlaveId: newLink.slaveId };
      }
    }
  }
  return null;
}

/** Resolves to the reason why change must not be written to the device at location. It only reads. */
export async function findPreconditionFailure(
  locator: DeviceLocator,
  change: LinkChange,
  location: DeviceLocation,
  { pendingValues, previousChange, listedChanges, createListedLocator }: PreconditionOptions,
): Promise<TaskFailure | null> {
  const reading = locator.findFailedReading(location);
  if (reading) {
    return { cause: 'readFailed', slaveId: location.link.slaveId, reading };
  }
  if (previousChange && isPreviousDevice(locator.device, location.readings, previousChange)) {
    return { cause: 'previousDevice' };
  }
  if (isOwnSlaveId(change)) {
    return { cause: 'ownSlaveId', slaveId: change.newLink.slaveId };
  }
  return (
    findUnexpectedValue(locator.device, location, pendingValues) ??
    (await locator.findConflict(change, location.readings)) ??
    findPendingConflict(change, listedChanges, createListedLocator)
  );
}
