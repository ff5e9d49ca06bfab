import type { DeviceIdObject } from '../../modbus/pdu/deviceIdentification';
import { formatHex, formatHexNumber } from '../text/hex';

/** Indexed by object ID. */
const OBJECT_NAMES = [
  'Vendor',
  'Product code',
  'Revision',
  'Vendor URL',
  'Product name',
  'Model',
  'Application',
];

/** A control character, or the replacement for invalid UTF-8. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\ufffd]/u;

/** Returns the object's name, and its value as text or, if it is binary, as hex. */
export function describeDeviceIdObject({ id, bytes }: DeviceIdObject): {
  name: string;
  text: string;
} {
  const text = new TextDecoder().decode(bytes).replace(/\0+$/, '');
  return {
    name: OBJECT_NAMES[id] ?? `Object 0x${formatHexNumber(id, 2)}`,
    text: text === '' || UNPRINTABLE_PATTERN.test(text) ? formatHex(bytes) : text,
  };
}
