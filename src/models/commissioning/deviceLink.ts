import { removeDuplicates } from '../lists/itemLists';
import type { DeviceLink, LinkRole } from '../schema/linkChange';
import { formatBusConfig, isSameBusConfig, type BusConfig } from '../schema/serialConfig';

export function getLinkConfig({
  baudRate,
  dataBits,
  parity,
  stopBits,
  framing,
}: DeviceLink): BusConfig {
  return { baudRate, dataBits, parity, stopBits, framing };
}

export function isSameLink(first: DeviceLink, second: DeviceLink): boolean {
  // A draft's slaveId can be NaN, which must not hide its serial settings.
  return Object.is(first.slaveId, second.slaveId) && isSameBusConfig(first, second);
}

/** A UART samples only the first stop bit, so a device answers at both links or at neither. */
export function isEquivalentLink(first: DeviceLink, second: DeviceLink): boolean {
  return isSameLink(first, { ...second, stopBits: first.stopBits });
}

export function hasLinkSetting(link: DeviceLink, setting: Partial<DeviceLink>): boolean {
  return isSameLink(link, { ...link, ...setting });
}

/** Returns the part of link that the register with this role decides. */
export function getLinkSetting(
  { slaveId, baudRate, ...characterFormat }: DeviceLink,
  role: LinkRole,
): Partial<DeviceLink> {
  return { slaveId: { slaveId }, baudRate: { baudRate }, parity: characterFormat }[role];
}

/** Returns text such as "slave 5 at 19200 8N1". */
export function describeDeviceLink(link: DeviceLink, isOverBle: boolean): string {
  return `slave ${link.slaveId}${isOverBle ? '' : ` at ${formatBusConfig(link)}`}`;
}

export function removeRepeatedLinks(links: DeviceLink[]): DeviceLink[] {
  return removeDuplicates(links, isSameLink);
}

/**
 * Returns every link at which a device can be after the writes of roles, since it may apply each
 * at once or after a restart. The link with all of them applied is first.
 */
export function listPossibleLinks(
  oldLink: DeviceLink,
  newLink: DeviceLink,
  roles: LinkRole[],
): DeviceLink[] {
  let links = [oldLink];
  for (const role of roles) {
    links = links.flatMap((link) => [{ ...link, ...getLinkSetting(newLink, role) }, link]);
  }
  return removeRepeatedLinks(links);
}
