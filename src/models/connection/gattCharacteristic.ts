import type { CharacteristicId } from '../schema/settings';

/** A discovered characteristic. UUIDs are lowercase, of 128 bits. */
export interface GattCharacteristic extends CharacteristicId {
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
  isNotifiable: boolean;
  isIndicatable: boolean;
}

const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';
/** Generic Access and Generic Attribute carry no data, and a write there can rename the device. */
const GENERIC_SERVICE_UUIDS = ['1800', '1801'].map(expandUuid);

export function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}${BASE_UUID_SUFFIX}` : uuid;
}

/** Returns the form that data sheets use: "FFE1" for a 16-bit UUID, otherwise all of it. */
export function formatUuid(uuid: string): string {
  const shortUuid = uuid.slice(4, 8);
  return (expandUuid(shortUuid) === uuid ? shortUuid : uuid).toUpperCase();
}

export function isSameCharacteristic(first: CharacteristicId, second: CharacteristicId): boolean {
  return first.serviceUUID === second.serviceUUID && first.uuid === second.uuid;
}

export function canWrite(characteristic: GattCharacteristic): boolean {
  return characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse;
}

export function canNotify({ isNotifiable, isIndicatable }: GattCharacteristic): boolean {
  return isNotifiable || isIndicatable;
}

export function isDataCharacteristic({ serviceUUID }: GattCharacteristic): boolean {
  return !GENERIC_SERVICE_UUIDS.includes(serviceUUID);
}

export function describeGattProperties(characteristic: GattCharacteristic): string {
  const names = [
    characteristic.isWritableWithResponse && 'Write',
    characteristic.isWritableWithoutResponse && 'Write without response',
    characteristic.isNotifiable && 'Notify',
    characteristic.isIndicatable && 'Indicate',
  ];
  return names.filter(Boolean).join(', ');
}
