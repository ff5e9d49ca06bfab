import {
  findUnexpectedValue,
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
}

/** Resolves to the reason why change must not be written to the device at location. It only reads. */
export async function findPreconditionFailure(
  locator: DeviceLocator,
  change: LinkChange,
  location: DeviceLocation,
  { pendingValues, previousChange }: PreconditionOptions,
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
    locator.findConflict(change, location.readings)
  );
}
