import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { DeviceIdObject } from '../../modbus/pdu/deviceIdentification';
import { describeDeviceIdObject } from '../../models/builder/describeDeviceIdObject';
import { formatHex } from '../../models/text/hex';

/** A device's responses to FC43 and FC17. Each is empty if the device lacks the function. */
export interface SelfDescription {
  objects: DeviceIdObject[];
  /** The bytes after the byte count. Their meaning is the maker's choice. */
  serverId: Uint8Array;
}

/** One thing that a device says about itself, in the user's words. */
export interface DeviceProperty {
  name: string;
  text: string;
}

/** Shorter runs of printable characters are common in binary data. */
const PRINTABLE_RUN_PATTERN = /[ -~]{4,}/g;

export function listDeviceProperties({ objects, serverId }: SelfDescription): DeviceProperty[] {
  const serverTexts = latin1toString(serverId).match(PRINTABLE_RUN_PATTERN) ?? [];
  return [
    ...objects.map(describeDeviceIdObject),
    { name: 'ID text', text: serverTexts.join(' ').trim() },
    { name: 'ID bytes', text: formatHex(serverId) },
  ].filter(({ text }) => text !== '');
}
